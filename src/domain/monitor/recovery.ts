import type { RecoveryEpisode } from '../records';
import { isAlerting, type Phase } from '../status';
import { MS_PER_MIN, MS_PER_SEC, type Instant } from '../time';
import type { Observation } from './observation';

const RECOVERY_DURATION_MS = MS_PER_MIN;

/** An episode in progress. Its times are on the monotonic clock. */
export interface OpenEpisode {
  startMs: number;
  peakBpm: number;
  lastPeakMs: number;
  lastAboveMs: number;
  aboveDurationMs: number;
  hasNudge: boolean;
  /** The current period at or under the limit; null while the rate is above it. */
  under: { startMs: number; durationMs: number } | null;
}

interface RecoveryTransition {
  episode: OpenEpisode | null;
  completedEpisode?: RecoveryEpisode;
}

function roundToSeconds(durationMs: number): number {
  return Math.round(durationMs / MS_PER_SEC);
}

function addElapsedTime(episode: OpenEpisode, monitoredMs: number): OpenEpisode {
  const { under, aboveDurationMs } = episode;
  if (under === null) return { ...episode, aboveDurationMs: aboveDurationMs + monitoredMs };
  return {
    ...episode,
    under: { startMs: under.startMs, durationMs: under.durationMs + monitoredMs },
  };
}

function addAboveReading(
  episode: OpenEpisode | null,
  bpm: number,
  readingMs: number,
  phase: Phase,
): OpenEpisode {
  const isAtPeak = episode === null || bpm >= episode.peakBpm;
  return {
    startMs: episode?.startMs ?? readingMs,
    peakBpm: isAtPeak ? bpm : episode.peakBpm,
    lastPeakMs: isAtPeak ? readingMs : episode.lastPeakMs,
    lastAboveMs: readingMs,
    aboveDurationMs: episode?.aboveDurationMs ?? 0,
    hasNudge: episode?.hasNudge === true || isAlerting(phase),
    under: null,
  };
}

function completeEpisode(
  episode: OpenEpisode,
  underStartMs: number,
  now: Instant,
): RecoveryEpisode {
  return {
    startAbove: now.ts - (now.monotonicMs - episode.startMs),
    peakBpm: episode.peakBpm,
    backUnder: now.ts,
    utcOffsetMin: now.utcOffsetMin,
    recoverySec: roundToSeconds(now.monotonicMs - episode.lastAboveMs),
    peakRecoverySec: roundToSeconds(underStartMs - episode.lastPeakMs),
    aboveSec: roundToSeconds(episode.aboveDurationMs),
  };
}

/** An episode opens at the first reading above the limit and completes after 60 s under it. */
export function advanceRecovery(
  previous: OpenEpisode | null,
  phase: Phase,
  observation: Observation,
): RecoveryTransition {
  const { input, signal, heldBpm, effectiveLimit, monitoredMs, wasSignalLost } = observation;
  if (input.type === 'stop' || input.type === 'logDelete') return { episode: null };

  const episode = previous === null || wasSignalLost ? null : addElapsedTime(previous, monitoredMs);
  if (heldBpm !== null && heldBpm > effectiveLimit) {
    return { episode: addAboveReading(episode, heldBpm, signal.lastValidMs, phase) };
  }
  if (episode === null || signal.status !== 'valid') return { episode };
  if (episode.under === null) {
    return { episode: { ...episode, under: { startMs: input.now.monotonicMs, durationMs: 0 } } };
  }
  if (episode.under.durationMs < RECOVERY_DURATION_MS) return { episode };
  return {
    episode: null,
    completedEpisode: completeEpisode(episode, episode.under.startMs, input.now),
  };
}

/** Returns the time with a valid reading that remains until `episode` completes. */
export function getMsUntilRecovery(episode: OpenEpisode | null): number | null {
  return episode?.under ? RECOVERY_DURATION_MS - episode.under.durationMs : null;
}
