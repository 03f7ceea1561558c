import { scoreMonitor, scoreReplay } from '../../../dev/replay/scoreReplay';
import { createSyntheticDay } from '../../../dev/replay/syntheticTrace';

const MIDNIGHT_TS = Date.parse('2027-01-09');

/** Five minutes at 72 bpm with one run at 110. Balanced reads from second 5, 125 and 245. */
function createTrace(runStartSec: number, runEndSec: number) {
  return Array.from({ length: 300 }, (_, second) => ({
    ts: MIDNIGHT_TS + second * 1000,
    bpm: second >= runStartSec && second < runEndSec ? 110 : 72,
    stepCount: 0,
  }));
}

describe('scoreReplay', () => {
  it('counts the wait for the next window as lag', () => {
    const { runs } = scoreReplay(createTrace(100, 160), { settings: {} });

    expect(runs).toEqual([{ durationSec: 60, lagSec: 25 }]);
  });

  it.each([
    ['lies between two windows', 30, 90],
    ['ends as its nudge is due', 75, 135],
  ])('counts a run that %s as missed', (_, runStartSec, runEndSec) => {
    const { runs } = scoreReplay(createTrace(runStartSec, runEndSec), { settings: {} });

    expect(runs).toEqual([{ durationSec: 60, lagSec: null }]);
  });
});

describe('scoreMonitor', () => {
  it.each([false, true])('equals scoreReplay with triggered sampling %s', (isEnabled) => {
    const morning = createSyntheticDay(MIDNIGHT_TS, 1).slice(5000, 8000);
    const settings = { limitBpm: 90, isTriggeredSamplingEnabled: isEnabled };
    const options = { settings, warmUpMs: 10_000 };

    const score = scoreMonitor(morning, options);

    expect(score.runs).not.toHaveLength(0);
    expect(score).toEqual(scoreReplay(morning, options));
  });
});
