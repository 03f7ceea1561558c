import type { EventType, MonitorEvent, RecoveryEpisode, Stored } from '~/domain/records';

const RECOVERY_SEC = 61;

/** Parses `HH:mm:ss` on 2027-01-08, or a full local time, as UTC. */
function parseTime(time: string): number {
  return Date.parse(time.includes('T') ? `${time}Z` : `2027-01-08T${time}Z`);
}

export function createEvent(
  type: EventType,
  time: string,
  bpm: number | null = 110,
): Stored<MonitorEvent> {
  const ts = parseTime(time);
  return { id: `${type} ${time}`, ts, utcOffsetMin: 0, type, bpm, effectiveLimit: 100 };
}

export function createEpisode(
  firstAboveTime: string,
  lastAboveTime: string,
  peakBpm = 133,
): Stored<RecoveryEpisode> {
  const startAbove = parseTime(firstAboveTime);
  const lastAboveTs = parseTime(lastAboveTime);
  return {
    id: `episode ${firstAboveTime}`,
    startAbove,
    peakBpm,
    backUnder: lastAboveTs + RECOVERY_SEC * 1000,
    utcOffsetMin: 0,
    recoverySec: RECOVERY_SEC,
    peakRecoverySec: 30,
    aboveSec: (lastAboveTs - startAbove) / 1000 + 1,
  };
}
