import { createSummary } from '~/domain/monitor/budget';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import type { MonitorState } from '~/domain/status';
import { presentComplication, presentTile } from '~watch/features/surfaces/presentation';
import type { SurfaceSource } from '~watch/features/surfaces/surfaceView';
import { createTestLocalizer } from '../../../support/createTestLocalizer';
import { createReading, WATCHING_MONITOR } from '../../../support/monitorFixtures';

const localizer = createTestLocalizer();
const getTs = (time: string) => Date.parse(`2027-01-09T${time}:00+01:00`);

const READING = createReading({ ts: getTs('19:41'), utcOffsetMin: 60, bpm: 82 });
const SOURCE: SurfaceSource = {
  monitor: WATCHING_MONITOR,
  latestReading: READING,
  settings: DEFAULT_SETTINGS,
  summary: { ...createSummary('2027-01-09', DEFAULT_SETTINGS, null), minutesAbove: 12 },
  isStartBlocked: false,
  now: { ts: getTs('19:42'), utcOffsetMin: 60 },
};

function createSource(monitor: Partial<MonitorState>): SurfaceSource {
  return { ...SOURCE, monitor: { ...SOURCE.monitor, ...monitor } };
}

describe('presentTile', () => {
  it('shows the rate, the state, the time of the reading and the budget', () => {
    expect(presentTile(SOURCE, localizer).current).toEqual({
      bpmText: '82',
      unitText: 'bpm',
      statusText: 'Watching',
      statusColor: '#7CC4B8',
      statusSuffix: ' · 19:41',
      budgetFraction: 0.6,
      footerText: '18 min left',
      description: 'Watching, 82 bpm at 19:41. 18 min left.',
    });
  });

  it('shows no rate, phase or budget in the stale version', () => {
    expect(presentTile(createSource({ phase: 'alarm' }), localizer).stale).toMatchObject({
      bpmText: '– –',
      unitText: '',
      statusText: 'Out of date',
      statusSuffix: '',
      budgetFraction: null,
      footerText: 'Tap to open',
    });
  });

  it('shows Off with a full budget in the stale version when monitoring is off', () => {
    expect(presentTile(createSource({ phase: 'off' }), localizer).stale).toMatchObject({
      statusText: 'Off',
      budgetFraction: 1,
      footerText: '30 min left',
    });
  });

  it('asks for a tap when the start is blocked', () => {
    const source = { ...createSource({ phase: 'off' }), isStartBlocked: true };

    expect(presentTile(source, localizer).current.statusText).toBe('Tap to resume');
  });

  it('does not count the minutes of an earlier date', () => {
    const source = { ...SOURCE, summary: { ...SOURCE.summary, date: '2027-01-08' } };

    expect(presentTile(source, localizer).current.footerText).toBe('30 min left');
  });

  it('shows an empty gauge for a budget of 0', () => {
    const settings = { ...DEFAULT_SETTINGS, dailyBudgetMin: 0 };
    const source = { ...SOURCE, settings, summary: createSummary('2027-01-09', settings, null) };

    expect(presentTile(source, localizer).current.budgetFraction).toBe(0);
  });

  it.each<[string, Partial<MonitorState>, string]>([
    ['10 min after the reading', {}, '19:51'],
    ['at the end of a short snooze', { phase: 'snoozed', snoozeUntil: getTs('19:45') }, '19:45'],
    [
      'with the reading in a long snooze',
      { phase: 'snoozed', snoozeUntil: getTs('20:30') },
      '19:51',
    ],
    ['after 10 min of waiting for a first reading', { sensorStatus: 'acquiring' }, '19:52'],
    ['at local midnight off the wrist', { sensorStatus: 'offWrist' }, '24:00'],
    ['at local midnight when monitoring is off', { phase: 'off' }, '24:00'],
  ])('expires %s', (_, monitor, expectedTime) => {
    expect(presentTile(createSource(monitor), localizer).expiryTs).toBe(getTs(expectedTime));
  });

  it('expires at local midnight when the reading would last longer', () => {
    const now = { ts: getTs('23:58'), utcOffsetMin: 60 };
    const source = { ...SOURCE, now, latestReading: { ...READING, ...now } };

    expect(presentTile(source, localizer).expiryTs).toBe(getTs('24:00'));
  });

  it('is not valid more than a minute before its reading', () => {
    expect(presentTile(SOURCE, localizer).validFromTs).toBe(getTs('19:40'));
  });
});

describe('presentComplication', () => {
  it('shows the rate within the range of the effective limit', () => {
    expect(presentComplication(createSource({ effectiveLimit: 110 }), localizer).current).toEqual({
      text: '82',
      rangeValue: 82,
      rangeMax: 110,
      description: 'Lento: Watching, 82 bpm at 19:41',
    });
  });

  it('clamps the ranged value to the limit, but not the text', () => {
    const source = { ...SOURCE, latestReading: { ...READING, bpm: 117 } };

    expect(presentComplication(source, localizer).current).toMatchObject({
      text: '117',
      rangeValue: 100,
    });
  });

  it.each(['current', 'stale'] as const)('says Off in the %s version', (version) => {
    const snapshot = presentComplication(createSource({ phase: 'off' }), localizer);

    expect(snapshot[version].text).toBe('Off');
  });

  it('shows no rate in the stale version', () => {
    expect(presentComplication(SOURCE, localizer).stale).toEqual({
      text: '– –',
      rangeValue: 0,
      rangeMax: 100,
      description: 'Lento: Out of date',
    });
  });
});

describe('quiet time', () => {
  const quietUntil = getTs('19:45');

  it.each([
    ['valid', 'Recording'],
    ['offWrist', 'No reading'],
  ] as const)('is on the tile when the sensor is %s', (sensorStatus, statusText) => {
    expect(
      presentTile(createSource({ quietUntil, sensorStatus }), localizer).current,
    ).toMatchObject({
      quietNotice: { title: 'Quiet', detail: 'until 19:45' },
      statusText,
    });
  });

  it('is the title of the complication', () => {
    expect(presentComplication(createSource({ quietUntil }), localizer).current).toMatchObject({
      quietTitle: 'Quiet',
      description: 'Lento: Quiet until 19:45. Recording, 82 bpm at 19:41',
    });
  });

  it('is absent from a snapshot from its end onward', () => {
    const { expiryTs, stale } = presentTile(createSource({ quietUntil }), localizer);

    expect(expiryTs).toBe(quietUntil);
    expect(stale.quietNotice).toBeUndefined();
  });
});
