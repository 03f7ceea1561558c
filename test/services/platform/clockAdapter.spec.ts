import { createClock } from '~/services/platform/clockAdapter';

it.each([
  { utcOffsetMs: 0, utcOffsetMin: 0 },
  { utcOffsetMs: 20_700_000, utcOffsetMin: 345 },
  { utcOffsetMs: -28_800_000, utcOffsetMin: -480 },
])('reads both clocks and an offset of $utcOffsetMin min', ({ utcOffsetMs, utcOffsetMin }) => {
  const clock = createClock({
    readClocks: () => ({ epochMs: 1_799_500_000_000, utcOffsetMs, elapsedRealtimeMs: 5000 }),
  });

  expect(clock.getNow()).toEqual({ ts: 1_799_500_000_000, utcOffsetMin, monotonicMs: 5000 });
});

it('follows a time-zone change at the next read', () => {
  const clocks = { epochMs: 0, utcOffsetMs: 0, elapsedRealtimeMs: 0 };
  const clock = createClock({ readClocks: () => ({ ...clocks }) });
  clock.getNow();

  clocks.utcOffsetMs = 3_600_000;

  expect(clock.getNow().utcOffsetMin).toBe(60);
});
