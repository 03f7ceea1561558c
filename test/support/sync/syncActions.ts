import fc from 'fast-check';
import { MS_PER_DAY, MS_PER_SEC } from '~/domain/time';

const MAX_DELAY_MS = 5 * MS_PER_SEC;
const MAX_JITTER_MS = 40 * MS_PER_SEC;
export const MAX_LATENCY_MS = MAX_DELAY_MS + MAX_JITTER_MS;

const deviceArbitrary = fc.constantFrom('watch', 'phone');
const faultRateArbitrary = fc.constantFrom(0, 0.2, 0.6);
const clockShiftArbitrary = fc
  .integer({ min: -MS_PER_DAY / MS_PER_SEC, max: MS_PER_DAY / MS_PER_SEC })
  .map((shiftSec) => shiftSec * MS_PER_SEC);

function defineAction<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) };
}

const actionArbitrary = fc.oneof(
  defineAction('measure', 20, {
    bpm: fc.constantFrom(70, 95, 110),
    durationSec: fc.constantFrom(1, 2, 7, 20, 70),
  }),
  defineAction('edit', 8, {
    device: deviceArbitrary,
    name: fc.constantFrom('nudgeIntervalSec', 'dailyBudgetMin'),
  }),
  defineAction('setRunning', 4, {
    device: deviceArbitrary,
    running: fc.constantFrom(true, true, false),
  }),
  defineAction('delete', 3, { scopeType: fc.constantFrom('all', 'firstDay', 'watchDay') }),
  defineAction('setLinkStatus', 6, {
    status: fc.constantFrom('connected', 'connected', 'outOfRange', 'checking'),
  }),
  defineAction('setLinkFaults', 4, {
    faults: fc.record({
      delayMs: fc.constantFrom(0, 300, MAX_DELAY_MS),
      jitterMs: fc.constantFrom(0, 2000, MAX_JITTER_MS),
      dropRate: faultRateArbitrary,
      duplicateRate: faultRateArbitrary,
      rejectRate: faultRateArbitrary,
    }),
  }),
  defineAction('failWrites', 3, { device: deviceArbitrary, afterWriteCount: fc.nat(20) }),
  defineAction('restoreWrites', 5, { device: deviceArbitrary }),
  defineAction('crash', 5, { device: deviceArbitrary, afterWriteCount: fc.nat(40) }),
  defineAction('restart', 3, { device: deviceArbitrary, isReboot: fc.boolean() }),
  defineAction('shiftClock', 1, { device: deviceArbitrary, shiftMs: clockShiftArbitrary }),
);

export const scheduleArbitrary = fc.record({
  linkSeed: fc.nat(),
  watchSkewMs: fc.oneof(fc.constant(0), clockShiftArbitrary),
  actions: fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
});

export type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer T> ? T : never;
export type SyncAction = Schedule['actions'][number];
