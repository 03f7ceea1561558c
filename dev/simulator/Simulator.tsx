import { useEffect, useState } from 'react';
import { MS_PER_DAY } from '~/domain/time';
import { getHostUtcOffsetMin } from '../clock-fake';
import { addSampleAnnotations } from '../sampleAnnotations';
import { iterateSampleDays } from '../sampleDays';
import { completeFirstRun, createSimulation } from '../simulation';
import { connectToBrowser } from './connectToBrowser';
import { Workbench } from './Workbench';

const SAMPLE_DAY_COUNT = 45;

function createInstall(startTs: number) {
  return { id: crypto.randomUUID(), simulation: createSimulation(startTs, getHostUtcOffsetMin) };
}

export function Simulator() {
  const [install, setInstall] = useState(() => createInstall(Date.now()));
  const [loadedDayCount, setLoadedDayCount] = useState<number | null>(null);
  const isLoading = loadedDayCount !== null;

  useEffect(() => connectToBrowser(install.simulation), [install]);

  async function loadSampleDays(): Promise<void> {
    const endTs = Date.now();
    const sampleInstall = createInstall(endTs - (SAMPLE_DAY_COUNT - 1) * MS_PER_DAY);
    completeFirstRun(sampleInstall.simulation);
    const days = iterateSampleDays(sampleInstall.simulation.watch, endTs);
    for (let dayCount = 1; !days.next().done; dayCount += 1) {
      setLoadedDayCount(dayCount);
      await new Promise((resolve) => setTimeout(resolve));
    }
    addSampleAnnotations(sampleInstall.simulation);
    setLoadedDayCount(null);
    setInstall(sampleInstall);
  }

  return (
    <div className="simulator">
      <header>
        <div>
          <h1>Lento simulator</h1>
          <p>
            The real watch and phone apps on a simulated wrist. Press Start, then raise the heart
            rate above the limit.
          </p>
        </div>
        <div className="buttons">
          <button disabled={isLoading} onClick={() => void loadSampleDays()}>
            {isLoading ? `Loading day ${loadedDayCount}…` : `Load ${SAMPLE_DAY_COUNT} sample days`}
          </button>
          <button disabled={isLoading} onClick={() => setInstall(createInstall(Date.now()))}>
            Reset
          </button>
        </div>
      </header>
      <Workbench key={install.id} simulation={install.simulation} />
    </div>
  );
}
