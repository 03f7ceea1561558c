import { DEFAULT_SETTINGS } from '~/domain/settings';
import type { MonitorState } from '~/domain/status';
import { presentWidget, type WidgetSource } from '~/features/widget/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createReading, WATCHING_MONITOR } from '../../support/monitorFixtures';

const localizer = createTestLocalizer();
const getTs = (time: string) => Date.parse(`2027-01-09T${time}:00Z`);

const LAST_READING_BODY = {
  type: 'message',
  title: 'Last reading 82 bpm',
  detail: '9 Jan at 19:41',
};

function presentTestWidget(changes: Partial<WidgetSource> = {}, time = '19:42') {
  const source = {
    monitor: WATCHING_MONITOR,
    latestReading: createReading({ ts: getTs('19:41'), bpm: 82 }),
    settings: DEFAULT_SETTINGS,
    lastSyncAt: getTs('19:42'),
    ...changes,
  };
  return presentWidget(source, { ts: getTs(time), utcOffsetMin: 0 }, localizer);
}

describe('content', () => {
  it('shows a current reading with its time and the state', () => {
    expect(presentTestWidget().content).toEqual({
      status: { label: 'Watching', icon: 'pulse', tone: 'accent' },
      body: { type: 'reading', bpm: '82', unit: 'bpm', time: 'at 19:41' },
      accessibilityLabel: 'Lento. Watching. 82 bpm at 19:41.',
    });
  });

  it('is empty before the watch has reported', () => {
    const { content } = presentTestWidget({ monitor: null, latestReading: null });

    expect(content.accessibilityLabel).toBe('Lento. Off. No readings yet. Tap to open Lento.');
  });

  it.each([
    ['Off', { phase: 'off' }, '19:42'],
    ['No reading', { sensorStatus: 'offWrist' }, '19:42'],
    ['Measuring', { sensorStatus: 'acquiring' }, '19:42'],
    ['Out of date', { phase: 'alarm' }, '19:52'],
  ] as const)('dates the last reading when the state is "%s"', (label, changes, time) => {
    const { content } = presentTestWidget({ monitor: { ...WATCHING_MONITOR, ...changes } }, time);

    expect(content).toMatchObject({ status: { label }, body: LAST_READING_BODY });
  });
});

describe('expiry', () => {
  it('replaces both the phase and the reading', () => {
    const { expiry } = presentTestWidget({ monitor: { ...WATCHING_MONITOR, phase: 'alarm' } });

    expect(expiry?.staleContent).toMatchObject({
      status: { label: 'Out of date', tone: 'neutral' },
      body: LAST_READING_BODY,
    });
  });

  it('counts from the last sync while measuring', () => {
    const monitor: MonitorState = { ...WATCHING_MONITOR, sensorStatus: 'acquiring' };

    const { expiry } = presentTestWidget({ monitor, lastSyncAt: getTs('19:35') });

    expect(expiry?.expiryTs).toBe(getTs('19:45'));
  });

  it('allows for a clock correction of up to a minute before the reading', () => {
    expect(presentTestWidget().expiry?.validFromTs).toBe(getTs('19:40'));
  });

  it('is absent while monitoring is off', () => {
    expect(presentTestWidget({ monitor: { ...WATCHING_MONITOR, phase: 'off' } }).expiry).toBeNull();
  });
});

describe('quiet time', () => {
  const monitor = { ...WATCHING_MONITOR, quietUntil: getTs('19:45') };
  const offWristMonitor: MonitorState = { ...monitor, sensorStatus: 'offWrist' };

  it.each([
    ['Quiet till 19:45', monitor],
    ['No reading · Quiet', offWristMonitor],
  ])('shows "%s" with the quiet icon', (label, quietMonitor) => {
    const { content } = presentTestWidget({ monitor: quietMonitor });

    expect(content.status).toEqual({ label, icon: 'notifications-off', tone: 'info' });
  });

  it.each([monitor, offWristMonitor])('expires at its end when $sensorStatus', (quietMonitor) => {
    expect(presentTestWidget({ monitor: quietMonitor }).expiry).toMatchObject({
      expiryTs: getTs('19:45'),
      staleContent: { status: { label: 'Out of date' } },
    });
  });
});
