import { BUCKET_COUNT, type Bucket } from '~/domain/dayLog';
import type { EventType, MonitorEvent } from '~/domain/records';
import { presentDayGraph, type DayGraphSource } from '~/features/log/dayGraph';
import { presentDayGraphReadout } from '~/features/log/dayGraphReadout';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();

function createSource(
  bucketsByIndex: Record<number, Partial<Bucket>>,
  overrides: Partial<DayGraphSource> = {},
): DayGraphSource {
  const buckets = Array.from({ length: BUCKET_COUNT }, (_, index) =>
    index in bucketsByIndex
      ? { minBpm: 70, maxBpm: 80, effectiveLimit: 100, ...bucketsByIndex[index] }
      : null,
  );
  return { buckets, events: [], limitBpm: 100, currentBucketIndex: null, ...overrides };
}

function createEvent(type: EventType, time: string): MonitorEvent {
  return {
    type,
    ts: Date.parse(`2027-01-09T${time}Z`),
    utcOffsetMin: 0,
    bpm: 110,
    effectiveLimit: 100,
  };
}

describe('presentDayGraph', () => {
  it('splits a bar at the limit', () => {
    const view = presentDayGraph(createSource({ 40: { maxBpm: 120 } }), localizer);

    expect(view.barsUnderLimit).toEqual([{ index: 40, min: 70, max: 100 }]);
    expect(view.barsAboveLimit).toEqual([{ index: 40, min: 100, max: 120 }]);
  });

  it('does not count a rate equal to the limit as above it', () => {
    const view = presentDayGraph(createSource({ 40: { maxBpm: 100 } }), localizer);

    expect(view.barsAboveLimit).toEqual([]);
  });

  it('compares a bucket with the limit of its own time', () => {
    const view = presentDayGraph(createSource({ 40: { maxBpm: 95 } }, { limitBpm: 90 }), localizer);

    expect(view.barsAboveLimit).toEqual([]);
  });

  it('steps the limit line to the current limit after the last reading', () => {
    const source = createSource({ 1: {}, 2: { effectiveLimit: 110 } }, { limitBpm: 90 });

    expect(presentDayGraph(source, localizer).limits.slice(0, 5)).toEqual([100, 100, 110, 90, 90]);
  });

  it.each([
    { name: 'the end of an earlier day', currentBucketIndex: null, expectedEnd: 96 },
    { name: 'the current bucket of today', currentBucketIndex: 50, expectedEnd: 50 },
  ])('marks unmonitored time until $name', ({ currentBucketIndex, expectedEnd }) => {
    const view = presentDayGraph(createSource({ 40: {} }, { currentBucketIndex }), localizer);

    expect(view.gaps).toEqual([
      { min: 0, max: 40 },
      { min: 41, max: expectedEnd },
    ]);
  });

  it('extends the axis to every reading', () => {
    const view = presentDayGraph(createSource({ 40: { minBpm: 38, maxBpm: 190 } }), localizer);

    expect(view.valueAxis.range).toEqual({ min: 34, max: 194 });
  });

  it('drops a tick that would overlap the tick of the limit', () => {
    const view = presentDayGraph(createSource({}, { limitBpm: 97 }), localizer);

    expect(view.valueAxis.ticks.map((tick) => tick.label)).toEqual(['60', '80', '120', '97']);
  });

  it('moves the limit label past a bar that would cross it', () => {
    const view = presentDayGraph(createSource({ 3: { maxBpm: 120 } }), localizer);

    expect(view.plotLabel).toEqual({ x: 4, y: 100, text: 'Limit' });
  });

  it('gives each type of marker its own shape', () => {
    const events = [
      createEvent('nudge', '08:00'),
      createEvent('snooze', '10:00'),
      createEvent('alarm', '12:00'),
    ];

    expect(presentDayGraph(createSource({}, { events }), localizer).markerGroups).toMatchObject([
      { type: 'nudge', shape: 'circle', bucketIndexes: [32] },
      { type: 'snooze', shape: 'diamond', bucketIndexes: [40] },
      { type: 'alarm', shape: 'triangle', bucketIndexes: [48] },
    ]);
  });

  it('keeps the alarm when its marker would overlap a nudge', () => {
    const events = [createEvent('nudge', '11:58'), createEvent('alarm', '12:01')];

    const view = presentDayGraph(createSource({}, { events }), localizer);

    expect(view.markerGroups).toMatchObject([{ type: 'alarm' }]);
  });

  it('speaks the range, the limit and the alerts', () => {
    const events = [
      createEvent('nudge', '10:00'),
      createEvent('nudge', '10:01'),
      createEvent('alarm', '10:02'),
    ];

    const view = presentDayGraph(createSource({ 40: { maxBpm: 120 } }, { events }), localizer);

    expect(view.spokenSummary).toBe(
      'Heart rate graph. From 70 to 120 bpm, with a limit of 100. 2 nudges, 1 alarm.',
    );
  });
});

describe('presentDayGraphReadout', () => {
  it('states the rate, time and alerts of the touched bucket', () => {
    const events = [createEvent('nudge', '10:05'), createEvent('alarm', '10:20')];

    const readout = presentDayGraphReadout(createSource({ 40: {} }, { events }), 40.2, localizer);

    expect(readout).toEqual({
      x: 40.5,
      value: '70 to 80 bpm',
      details: ['10:00 to 10:15', '1 nudge'],
    });
  });

  it('gives no value for unmonitored time', () => {
    expect(presentDayGraphReadout(createSource({ 40: {} }), 41, localizer).value).toBe(
      'No readings',
    );
  });

  it.each([
    { name: 'left of the plot', x: -3, expectedX: 0.5 },
    { name: 'in the future', x: 80, expectedX: 40.5 },
  ])('selects the nearest bucket for a touch $name', ({ x, expectedX }) => {
    const source = createSource({ 40: {} }, { currentBucketIndex: 40 });

    expect(presentDayGraphReadout(source, x, localizer).x).toBe(expectedX);
  });
});
