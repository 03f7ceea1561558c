import fc from 'fast-check';
import { isAlarmOn } from '~/domain/monitor/engineState';
import { createTestMonitor } from '../../support/createTestMonitor';

const RUN_OPTIONS = { seed: 20270109, numRuns: 300 };

const settingsArbitrary = fc.record({
  delaySec: fc.integer({ min: 3, max: 20 }),
  nudgeIntervalSec: fc.integer({ min: 15, max: 30 }),
  nudgesBeforeAlarm: fc.integer({ min: 1, max: 3 }),
  snoozeMin: fc.integer({ min: 1, max: 2 }),
  samplingMode: fc.constantFrom('saver', 'balanced', 'fastest'),
  activityAware: fc.boolean(),
});

function createReadingArbitrary(bpmRange, ...accuracies) {
  return fc.record({
    type: fc.constant('reading'),
    bpm: fc.integer(bpmRange),
    accuracy: fc.constantFrom(...accuracies),
  });
}

const actionArbitrary = fc.oneof(
  { weight: 24, arbitrary: createReadingArbitrary({ min: 101, max: 150 }, 'high') },
  { weight: 3, arbitrary: createReadingArbitrary({ min: 0, max: 260 }, 'low', 'medium') },
  { weight: 3, arbitrary: fc.constantFrom({ type: 'start' }, { type: 'wrist', isWorn: true }) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      { type: 'stop' },
      { type: 'snooze' },
      { type: 'wrist', isWorn: false },
      { type: 'steps', stepCount: 12 },
      { type: 'liveView', isVisible: true },
      { type: 'deadline' },
    ),
  },
);

const stepArbitrary = fc.record({
  action: actionArbitrary,
  delayMs: fc.oneof(
    { weight: 30, arbitrary: fc.nat(12_000) },
    { weight: 1, arbitrary: fc.nat(400_000) },
  ),
});

/** Random runs across midnight, as the list of the results of their inputs. */
const runArbitrary = fc
  .tuple(settingsArbitrary, fc.array(stepArbitrary, { minLength: 50, maxLength: 150 }))
  .map(([settings, steps]) => {
    const monitor = createTestMonitor(settings, '2027-01-09T23:55:00Z');
    const results = steps.map(({ action, delayMs }) => {
      monitor.clock.monotonicMs += delayMs;
      return { ...monitor.dispatchAction(action), action, deadlineMs: monitor.getNextDeadline() };
    });
    return { settings, results };
  });

function hasEvent({ records }, type) {
  return records.events.some((event) => event.type === type);
}

function hasOutput(result) {
  return isAlarmOn(result.state) || hasEvent(result, 'nudge');
}

function assertForAllRuns(assertRun) {
  fc.assert(fc.property(runArbitrary, assertRun), RUN_OPTIONS);
}

/** Returns, for each input that produced output, the results up to and including it. */
function listOutputHistories(results) {
  return results.flatMap((result, index) =>
    hasOutput(result) ? [results.slice(0, index + 1)] : [],
  );
}

describe('advanceMonitor on random inputs', () => {
  it('reaches the alarm in most runs', () => {
    const runs = fc.sample(runArbitrary, RUN_OPTIONS);

    const alarmRuns = runs.filter(({ results }) =>
      results.some((result) => hasEvent(result, 'alarm')),
    );

    expect(alarmRuns.length).toBeGreaterThan(150);
  });

  it('gives no output while off or snoozed', () => {
    assertForAllRuns(({ results }) => {
      for (const history of listOutputHistories(results)) {
        const events = history.flatMap(({ records }) => records.events);
        const lastControl = events.findLast(({ type }) =>
          ['start', 'stop', 'snooze', 'resume'].includes(type),
        );
        expect(['stop', 'snooze']).not.toContain(lastControl?.type);
      }
    });
  });

  it('gives no output without a reading above the limit from the last 30 s', () => {
    assertForAllRuns(({ results }) => {
      for (const history of listOutputHistories(results)) {
        const lastSensorResult = history.findLast(
          ({ action }) => action.type === 'reading' || action.isWorn === false,
        );
        const [reading] = lastSensorResult.records.readings;
        expect(reading.bpm).toBeGreaterThan(100);
        expect(history.at(-1).state.now.ts - reading.ts).toBeLessThan(30_000);
      }
    });
  });

  it('starts no alarm before the full nudge count', () => {
    assertForAllRuns(({ settings, results }) => {
      const types = results.flatMap(({ records }) => records.events.map(({ type }) => type));
      const fullEscalation = `${'nudge '.repeat(settings.nudgesBeforeAlarm)}alarm`;
      expect(types.join(' ').replaceAll(fullEscalation, '')).not.toContain('alarm');
    });
  });

  it('never counts more minutes above than monitored', () => {
    assertForAllRuns(({ results }) => {
      const summaries = results.flatMap(({ state, closedSummary }) => [
        state.summary,
        closedSummary ?? state.summary,
      ]);
      expect(
        summaries.filter((summary) => summary.minutesAbove > summary.minutesMonitored),
      ).toEqual([]);
    });
  });

  it('always asks for a later deadline while running', () => {
    assertForAllRuns(({ results }) => {
      const runningResults = results.filter(({ state }) => state.alert.phase !== 'off');
      expect(
        runningResults.filter(({ state, deadlineMs }) => !(deadlineMs > state.now.monotonicMs)),
      ).toEqual([]);
    });
  });
});
