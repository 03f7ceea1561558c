import type { AlertKind } from '~/domain/monitor/output';

export interface AlertEffect {
  /** Alternating pause and vibration lengths, pause first. Empty for no vibration. */
  vibrationTimingsMs: readonly number[];
  /** The strength of the vibration, from 1 to 255. */
  vibrationAmplitude: number;
  tone: AlertKind | null;
}

/** Vibration and sound on the alarm channel. */
export interface AlertOutput {
  /** Also true when the watch has no speaker or its alarm volume is zero. */
  isMuted: () => boolean;
  /** Plays `effect` once. It does not end a loop. */
  playEffect: (effect: AlertEffect) => void;
  /** Plays `effect` every 2 s until `stopOutput`. It replaces the previous loop. */
  loopEffect: (effect: AlertEffect) => void;
  /** Silences the loop and any single effect. */
  stopOutput: () => void;
}
