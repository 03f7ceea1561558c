import { createTimerScheduler } from '~/services/platform/timerSchedulerAdapter';

/** Creates a scheduler whose monotonic clock reads 10,000 ms. */
function createTestScheduler() {
  const scheduler = createTimerScheduler({
    getNow: () => ({ ts: 0, utcOffsetMin: 0, monotonicMs: 10_000 }),
  });
  const handleDeadline = jest.fn();
  scheduler.onDeadline(handleDeadline);
  return { scheduler, handleDeadline };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { elapsedMs: 4999, expectedCallCount: 0 },
  { elapsedMs: 5000, expectedCallCount: 1 },
])(
  'has fired a deadline 5 s ahead $expectedCallCount times after $elapsedMs ms',
  ({ elapsedMs, expectedCallCount }) => {
    const { scheduler, handleDeadline } = createTestScheduler();

    scheduler.setDeadline(15_000);
    jest.advanceTimersByTime(elapsedMs);

    expect(handleDeadline).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it.each([null, 60_000])('drops the previous deadline when %s replaces it', (nextDeadline) => {
  const { scheduler, handleDeadline } = createTestScheduler();
  scheduler.setDeadline(15_000);

  scheduler.setDeadline(nextDeadline);
  jest.advanceTimersByTime(5000);

  expect(handleDeadline).not.toHaveBeenCalled();
});

it('fires a past deadline only after setDeadline has returned', () => {
  const { scheduler, handleDeadline } = createTestScheduler();

  scheduler.setDeadline(1000);
  expect(handleDeadline).not.toHaveBeenCalled();
  jest.advanceTimersByTime(0);

  expect(handleDeadline).toHaveBeenCalledTimes(1);
});
