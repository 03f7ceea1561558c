import type { SimulatedWatch } from '../simulatedWatch';
import { CheckboxControl } from './CheckboxControl';

export function WristControls({ watch }: { watch: SimulatedWatch }) {
  const { getWrist, setWrist, isHeartRateOn } = watch.services.sensors;
  const { bpm, isWalking, isWorn, accuracy } = getWrist();

  return (
    <section>
      <h2>
        Wrist <span>{isHeartRateOn() ? 'Sensor on' : 'Sensor off'}</span>
      </h2>
      <label className="heart-rate">
        <strong>{bpm} bpm</strong>
        <input
          type="range"
          aria-label="Heart rate"
          min={40}
          max={180}
          value={bpm}
          onChange={(event) => setWrist({ bpm: event.target.valueAsNumber })}
        />
      </label>
      <div className="row">
        <CheckboxControl
          label="Walking"
          isChecked={isWalking}
          onChange={(isChecked) => setWrist({ isWalking: isChecked })}
        />
        <CheckboxControl
          label="Off wrist"
          isChecked={!isWorn}
          onChange={(isChecked) => setWrist({ isWorn: !isChecked })}
        />
        <CheckboxControl
          label="Low accuracy"
          isChecked={accuracy === 'low'}
          onChange={(isChecked) => setWrist({ accuracy: isChecked ? 'low' : 'high' })}
        />
      </div>
    </section>
  );
}
