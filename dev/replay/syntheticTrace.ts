import { randomLcg } from 'd3-random';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import type { TraceRow } from './trace';

const ROW_INTERVAL_MS = 5 * MS_PER_SEC;

const WAKE_HOUR = 7.5;
const SLEEP_HOUR = 22.5;
const ASLEEP_BPM = 63;
const AWAKE_BPM = 76;
const STEPS_PER_ROW = 7;
/** The share of the distance to its target that the rate covers in one row. */
const RISE_RATE = 0.16;
const FALL_RATE = 0.035;
/** The share of the random variation that carries over to the next row. */
const NOISE_PERSISTENCE = 0.96;
const NOISE_RANGE_BPM = 4;

/** A period of effort. Times are offsets from midnight. */
interface Exertion {
  startMs: number;
  endMs: number;
  addedBpm: number;
  hasSteps: boolean;
}

function createExertions(getRandom: () => number): Exertion[] {
  const length = 8 + Math.floor(getRandom() * 12);
  return Array.from({ length }, () => {
    const startMs = (WAKE_HOUR + getRandom() * (SLEEP_HOUR - WAKE_HOUR)) * MS_PER_HOUR;
    return {
      startMs,
      endMs: startMs + (0.5 + getRandom() ** 2 * 6) * MS_PER_MIN,
      addedBpm: 14 + getRandom() ** 2 * 40,
      hasSteps: getRandom() < 0.75,
    };
  });
}

function getBaselineBpm(offsetMs: number): number {
  const hour = offsetMs / MS_PER_HOUR;
  const wakefulness = (Math.tanh(hour - WAKE_HOUR) - Math.tanh(hour - SLEEP_HOUR)) / 2;
  return ASLEEP_BPM + (AWAKE_BPM - ASLEEP_BPM) * wakefulness;
}

/**
 * Generates an invented day from `midnightTs`: sleep, rest, short exertions and one morning period
 * on the charger. The same `seed` gives the same day. It models no real person.
 */
export function createSyntheticDay(midnightTs: number, seed: number): TraceRow[] {
  // Neighbouring seeds start with nearly the same numbers unless they are spread out first.
  const getRandom = randomLcg((seed * Math.SQRT2) % 1);
  const exertions = createExertions(getRandom);
  const dayOffsetBpm = getRandom() * 6 - 3;
  const chargeStartMs = (8 + getRandom() * 2) * MS_PER_HOUR;
  const chargeEndMs = chargeStartMs + 50 * MS_PER_MIN;

  const rows: TraceRow[] = [];
  let addedBpm = 0;
  let noiseBpm = 0;
  for (let offsetMs = 0; offsetMs < MS_PER_DAY; offsetMs += ROW_INTERVAL_MS) {
    const exertion = exertions.find(
      ({ startMs, endMs }) => offsetMs >= startMs && offsetMs < endMs,
    );
    const distanceBpm = (exertion?.addedBpm ?? 0) - addedBpm;
    addedBpm += distanceBpm * (distanceBpm > 0 ? RISE_RATE : FALL_RATE);
    noiseBpm = noiseBpm * NOISE_PERSISTENCE + (getRandom() - 0.5) * NOISE_RANGE_BPM;
    if (offsetMs >= chargeStartMs && offsetMs < chargeEndMs) continue;

    rows.push({
      ts: midnightTs + offsetMs,
      bpm: Math.round(getBaselineBpm(offsetMs) + dayOffsetBpm + addedBpm + noiseBpm),
      stepCount: exertion?.hasSteps ? STEPS_PER_ROW : 0,
    });
  }
  return rows;
}
