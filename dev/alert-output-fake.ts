import { createEmitter } from '~/services/platform/emitter';
import type { AlertEffect } from '~watch/services/alertOutput';

/** An `AlertOutput` that records what it is asked to play. */
export function createFakeAlertOutput() {
  const effects = createEmitter<AlertEffect>();
  const loopChanges = createEmitter();
  const playedEffects: AlertEffect[] = [];
  let loopingEffect: AlertEffect | null = null;
  let isMuted = false;

  function setLoopingEffect(effect: AlertEffect | null): void {
    loopingEffect = effect;
    loopChanges.emit();
  }

  return {
    isMuted: () => isMuted,
    playEffect: (effect: AlertEffect) => {
      playedEffects.push(effect);
      effects.emit(effect);
    },
    loopEffect: (effect: AlertEffect) => setLoopingEffect(effect),
    stopOutput: () => setLoopingEffect(null),
    setMuted: (nextIsMuted: boolean) => {
      isMuted = nextIsMuted;
    },
    playedEffects,
    getLoopingEffect: () => loopingEffect,
    onEffect: effects.subscribe,
    onLoopChange: loopChanges.subscribe,
  };
}
