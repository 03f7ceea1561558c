import { useEffect, useReducer, useState } from 'react';
import { formatIsoTime, MS_PER_HOUR, MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import type { Simulation } from '../simulation';
import { PhoneControls } from './PhoneControls';
import { SelectControl } from './SelectControl';
import { WatchControls } from './WatchControls';
import { WristControls } from './WristControls';

const TICK_INTERVAL_MS = 200;
const CLOCK_SPEEDS = { Paused: 0, 'Real time': 1, '10×': 10, '60×': 60 };
const SKIP_DURATIONS_MS = {
  '10 s': 10 * MS_PER_SEC,
  '1 min': MS_PER_MIN,
  '10 min': 10 * MS_PER_MIN,
  '1 h': MS_PER_HOUR,
};

interface ControlPanelProps {
  simulation: Simulation;
  onRestartWatch: () => void;
}

/** Advances the timeline. The controls read the fakes directly, so it renders at each tick and change. */
export function ControlPanel({ simulation, onRestartWatch }: ControlPanelProps) {
  const { timeline, watch } = simulation;
  const [speed, setSpeed] = useState(1);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const localTime = formatIsoTime(watch.services.clock.getNow()).slice(
    0,
    'YYYY-MM-DDTHH:mm:ss'.length,
  );

  useEffect(() => {
    const timer = setInterval(() => {
      timeline.advanceBy(TICK_INTERVAL_MS * speed);
      requestRender();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timeline, speed]);

  return (
    <div className="controls" onChange={requestRender}>
      <WristControls watch={watch} />
      <section>
        <h2>
          Clock <time>{localTime.replace('T', ' ')}</time>
        </h2>
        <SelectControl label="Speed" options={CLOCK_SPEEDS} value={speed} onChange={setSpeed} />
        <div className="buttons">
          {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
            <button
              key={label}
              aria-label={`Skip ${label}`}
              onClick={() => timeline.advanceBy(durationMs)}
            >
              +{label}
            </button>
          ))}
        </div>
      </section>
      <WatchControls watch={watch} onRestart={onRestartWatch} />
      <PhoneControls simulation={simulation} />
    </div>
  );
}
