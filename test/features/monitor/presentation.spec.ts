import { DEFAULT_SETTINGS } from '~/domain/settings';
import { presentLiveView } from '~/features/monitor/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();
const NOW_TS = Date.parse('2027-01-09T10:00:00Z');

function createView({
  bpm = 82,
  ageSec = 0,
  surface = 'screen',
  isHysteresisEnabled = false,
  ...monitor
}) {
  const source = {
    monitor: {
      phase: 'watching',
      sensorStatus: 'valid',
      snoozeUntil: null,
      quietUntil: null,
      effectiveLimit: 100,
      ...monitor,
    },
    latestReading: { ts: NOW_TS - ageSec * 1000, bpm },
    settings: { ...DEFAULT_SETTINGS, isHysteresisEnabled },
    now: { ts: NOW_TS, utcOffsetMin: 0 },
    surface,
  };
  return presentLiveView(source, localizer);
}

describe('presentLiveView', () => {
  it.each([
    { bpm: 89, fraction: 0.89, tone: 'accent' },
    { bpm: 90, fraction: 0.9, tone: 'warning' },
    { bpm: 100, fraction: 1, tone: 'warning' },
    { bpm: 101, fraction: 1, tone: 'alert' },
  ])('fills the ring to $fraction in $tone at $bpm bpm', ({ bpm, ...expectedRing }) => {
    expect(createView({ bpm }).ring).toEqual(expectedRing);
  });

  it.each([
    [{ phase: 'off' }, 'Off'],
    [{ sensorStatus: 'acquiring' }, 'Measuring'],
    [{ phase: 'alarm', sensorStatus: 'offWrist' }, 'No reading'],
    [{ phase: 'alarm', ageSec: 241 }, 'Out of date'],
  ])('shows no rate for %j and says "%s"', (source, label) => {
    expect(createView(source)).toMatchObject({ reading: null, label });
  });

  it.each([
    { surface: 'screen', remainingSec: 552, expectedLabel: 'Snoozed 09:12' },
    { surface: 'snapshot', remainingSec: 552, expectedLabel: 'Snoozed' },
    { surface: 'screen', remainingSec: -60, expectedLabel: 'Out of date' },
  ])(
    'labels a snooze with $remainingSec s left on a $surface "$expectedLabel"',
    ({ surface, remainingSec, expectedLabel }) => {
      const view = createView({
        phase: 'snoozed',
        snoozeUntil: NOW_TS + remainingSec * 1000,
        surface,
      });

      expect(view.label).toBe(expectedLabel);
    },
  );
});

describe('quiet time', () => {
  const quietUntil = Date.parse('2027-01-09T12:00:00Z');

  it.each([
    [{}, 'quiet'],
    [{ sensorStatus: 'offWrist' }, 'noReading'],
    [{ phase: 'snoozed', snoozeUntil: NOW_TS + 1000 }, 'snoozed'],
  ])('states its end for %j with the status %s', (source, status) => {
    expect(createView({ ...source, quietUntil })).toMatchObject({ status, quietEndTime: '12:00' });
  });

  it.each([
    [{ quietUntil: NOW_TS }, 'watching'],
    [{ quietUntil, phase: 'off' }, 'off'],
  ])('is not shown for %j', (source, status) => {
    expect(createView(source)).toMatchObject({ status, quietEndTime: null });
  });
});

describe('hysteresis', () => {
  it.each([
    { phase: 'alarm', bpm: 100, expectedLabel: 'Settling' },
    { phase: 'alarm', bpm: 101, expectedLabel: 'Alarm' },
    { phase: 'watching', bpm: 98, expectedLabel: 'Watching' },
  ])('labels $phase at $bpm bpm "$expectedLabel"', ({ expectedLabel, ...source }) => {
    expect(createView({ ...source, isHysteresisEnabled: true }).label).toBe(expectedLabel);
  });
});
