import type { SimulatedWatch } from '../simulatedWatch';
import { CheckboxControl } from './CheckboxControl';
import { SelectControl } from './SelectControl';

const SCREEN_STATES = { On: 'on', Ambient: 'ambient', Off: 'off' } as const;
const PERMISSION_STATUSES = {
  Granted: 'granted',
  Denied: 'denied',
  'Denied permanently': 'blocked',
} as const;

interface WatchControlsProps {
  watch: SimulatedWatch;
  onRestart: () => void;
}

export function WatchControls({ watch, onRestart }: WatchControlsProps) {
  const { display, permissions, alertOutput } = watch.services;
  return (
    <section>
      <h2>Watch</h2>
      <SelectControl
        label="Screen"
        options={SCREEN_STATES}
        value={display.getScreenState()}
        onChange={display.setScreenState}
      />
      <SelectControl
        label="Permission"
        options={PERMISSION_STATUSES}
        value={permissions.getStatuses().heartRate}
        onChange={(heartRate) => watch.setPermissions({ heartRate })}
      />
      <div className="row">
        <CheckboxControl
          label="Muted"
          isChecked={alertOutput.isMuted()}
          onChange={alertOutput.setMuted}
        />
        <div className="buttons">
          <button onClick={onRestart}>Restart watch</button>
        </div>
      </div>
    </section>
  );
}
