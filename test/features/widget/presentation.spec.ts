import type { Reading } from '~/domain/records';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import type { MonitorState } from '~/domain/status';
import { presentWidget, type WidgetSource } from '~/features/widget/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();
const getTs = (time: string) => Date.parse(`2027-01-09T${time}:00Z`);

const READING: Reading = {
  ts: getTs('19:41'),
  utcOffsetMin: 0,
  bpm: 82,
  accuracy: 'high',
  continuous: false,
  activityActive: false,
  effectiveLimit: 100,
};
const WATCHING: MonitorState = {
  phase: 'watching',
  aboveSince: null,
  nudgeCount: 0,
  snoozeUntil: null,
  quietUntil: null,
  sensorStatus: 'valid',
  effectiveLimit: 100,
};
const LAST_READING_BODY = {
  type: 'message',
  title: 'Last reading 82 bpm',
  detail: '9 Jan at 19:41',
};

function presentTestWidget(changes: Partial<WidgetSource> = {}, time = '19:42') {
  const source = {
    monitor: WATCHING,
    latestReading: READING,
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
    const { content } = presentTestWidget({ monitor: { ...WATCHING, ...changes } }, time);

    expect(content).toMatchObject({ status: { label }, body: LAST_READING_BODY });
  });
});

describe('expiry', () => {
  it('replaces both the phase and the reading', () => {
    const { expiry } = presentTestWidget({ monitor: { ...WATCHING, phase: 'alarm' } });

    expect(expiry?.staleContent).toMatchObject({
      status: { label: 'Out of date', tone: 'neutral' },
      body: LAST_READING_BODY,
    });
  });

  it.each([
    ['10 min after the reading', {}, '19:51'],
    ['the end of an earlier snooze', { phase: 'snoozed', snoozeUntil: getTs('19:45') }, '19:45'],
    ['not postponed by a long snooze', { phase: 'snoozed', snoozeUntil: getTs('20:30') }, '19:51'],
    ['10 min after the last sync while measuring', { sensorStatus: 'acquiring' }, '19:52'],
  ] as const)('is %s', (_description, changes, expectedTime) => {
    const { expiry } = presentTestWidget({ monitor: { ...WATCHING, ...changes } });

    expect(expiry?.expiresAt).toBe(getTs(expectedTime));
  });

  it('is absent while monitoring is off', () => {
    expect(presentTestWidget({ monitor: { ...WATCHING, phase: 'off' } }).expiry).toBeNull();
  });
});

describe('quiet time', () => {
  const monitor = { ...WATCHING, quietUntil: getTs('19:45') };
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
      expiresAt: getTs('19:45'),
      staleContent: { status: { label: 'Out of date' } },
    });
  });
});
