import { useEffect, useState, useSyncExternalStore } from 'react';
import type { AlertEffect } from '~watch/services/alertOutput';
import type { Simulation } from '../simulation';
import { NotificationCard } from './NotificationCard';
import { SurfaceView } from './SurfaceView';

const PAGE_NAMES = ['Live', 'Day log', 'Quick settings'];
const EFFECT_DISPLAY_MS = 1500;

function describeEffect(effect: AlertEffect | null): string {
  if (effect === null) return 'No vibration or sound';
  if (effect.tone === null) return 'Vibrating';
  return effect.vibrationTimingsMs.length > 0 ? 'Vibrating and sounding' : 'Sounding';
}

/** A mouse cannot swipe, so buttons scroll the watch's pager. */
function scrollToPage(pageIndex: number): void {
  const pager = document.querySelector('[data-testid="watch-pager"]');
  pager?.scroll({ left: pageIndex * pager.clientWidth, behavior: 'smooth' });
}

export function WatchFrame({ simulation }: { simulation: Simulation }) {
  const { alertOutput, display } = simulation.watch.services;
  const loopingEffect = useSyncExternalStore(
    alertOutput.onLoopChange,
    alertOutput.getLoopingEffect,
  );
  const [singleEffect, setSingleEffect] = useState<AlertEffect | null>(null);
  const effect = loopingEffect ?? singleEffect;

  useEffect(() => alertOutput.onEffect(setSingleEffect), [alertOutput]);
  useEffect(() => {
    const timer = setTimeout(() => setSingleEffect(null), EFFECT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [singleEffect]);

  function wakeScreen(): void {
    if (display.getScreenState() !== 'on') display.setScreenState('on');
  }

  return (
    <div className="watch" data-playing={effect !== null}>
      <div className="watch-frame" onClick={wakeScreen}>
        <SurfaceView surface="watch" simulation={simulation} />
      </div>
      <output aria-label="Watch output">{describeEffect(effect)}</output>
      <div className="buttons">
        {PAGE_NAMES.map((pageName, pageIndex) => (
          <button key={pageName} onClick={() => scrollToPage(pageIndex)}>
            {pageName}
          </button>
        ))}
      </div>
      <NotificationCard watch={simulation.watch} />
    </div>
  );
}
