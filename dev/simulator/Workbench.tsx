import { useState } from 'react';
import type { Simulation } from '../simulation';
import { ControlPanel } from './ControlPanel';
import { SurfaceView } from './SurfaceView';
import { WatchFrame } from './WatchFrame';

export function Workbench({ simulation }: { simulation: Simulation }) {
  const [restartCount, setRestartCount] = useState(0);

  function restartWatch(): void {
    simulation.watch.rebootDevice();
    setRestartCount(restartCount + 1);
  }

  return (
    <main>
      <ControlPanel simulation={simulation} onRestartWatch={restartWatch} />
      <div className="watch-column">
        <WatchFrame key={restartCount} simulation={simulation} />
        {(['tile', 'complication', 'widget'] as const).map((surface) => (
          <figure key={surface}>
            <div className={`preview-${surface}`}>
              <SurfaceView surface={surface} simulation={simulation} />
            </div>
            <figcaption>{surface} preview</figcaption>
          </figure>
        ))}
      </div>
      <div className="phone-frame">
        <SurfaceView surface="phone" simulation={simulation} />
      </div>
    </main>
  );
}
