import { replayTrace } from '../../../dev/replay/replayTrace';

const START_TS = Date.parse('2027-01-09T10:00:00Z');

function replayRows(bpm, ...offsetsSec) {
  const trace = offsetsSec.map((offsetSec) => ({
    ts: START_TS + offsetSec * 1000,
    bpm,
    stepCount: 0,
  }));
  return replayTrace(trace, { settings: {} });
}

describe('replayTrace', () => {
  it('reads at 1 Hz after a warm-up of 5 s', () => {
    expect(replayRows(72, 0, 60).days[0].readingCount).toBe(11);
  });

  it('counts the warm-up as sensor time', () => {
    expect(replayRows(72, 0, 60).sensorOnSec).toBe(15);
  });

  it('counts monitored time up to the last row', () => {
    expect(replayRows(72, 0, 5, 65).days[0].summary.minutesMonitored).toBe(1);
  });

  it('holds a row across a gap of 60 s', () => {
    expect(replayRows(110, 0, 5, 65).days[0].summary.minutesAbove).toBe(1);
  });

  it('treats a gap of 61 s as off the wrist from 1 s after its first row', () => {
    expect(replayRows(110, 0, 10, 71).days[0].summary.minutesAbove).toBe(0.1);
  });
});
