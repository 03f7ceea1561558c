import { MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import { presentLiveReading, selectLiveReadingSource } from '~/features/today/liveReading';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';

function presentPhoneReading({ phone: { runtime, services } }: Simulation) {
  const source = selectLiveReadingSource(runtime.store.getState());
  return presentLiveReading(source, services.clock.getNow(), runtime.localizer);
}

describe('presentLiveReading', () => {
  it('shows only the limit before the first reading', () => {
    const pair = createTestPair({ limitBpm: 90 }, { isRunning: false });

    expect(presentPhoneReading(pair)).toMatchObject({
      label: 'Off',
      headline: 'No reading yet',
      details: ['Limit 90'],
    });
  });

  it('shows the adaptive limit before Start on a new day', () => {
    const pair = createTestPair(
      { adaptiveLimit: true, samplingMode: 'saver' },
      { isScreenOn: false },
    );
    pair.timeline.advanceBy(600 * MS_PER_MIN);
    pair.watch.runtime.stopMonitoring();
    pair.timeline.advanceBy(720 * MS_PER_MIN);

    pair.watch.services.display.setScreenState('on');
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentPhoneReading(pair).details).toContain('Limit 87');
  });

  it.each([
    { bpm: 82, durationSec: 40, label: 'Watching', headline: '18 under your limit' },
    { bpm: 100, durationSec: 40, label: 'Watching', headline: 'At your limit' },
    { bpm: 104, durationSec: 5, label: 'Above', headline: '4 over your limit' },
    { bpm: 104, durationSec: 15, label: 'Nudging', headline: 'Time for a rest' },
    { bpm: 104, durationSec: 200, label: 'Alarm', headline: 'Stop and rest' },
  ])('says "$headline" after $durationSec s at $bpm bpm', ({ bpm, durationSec, ...expected }) => {
    const pair = createTestPair();

    pair.watch.simulateHeartRate({ bpm, durationSec });

    expect(presentPhoneReading(pair)).toMatchObject(expected);
  });

  it('states how long the rate has been above the limit', () => {
    const pair = createTestPair();

    pair.watch.simulateHeartRate({ bpm: 108, durationSec: 75 });

    expect(presentPhoneReading(pair).details).toContain('Above 100 for 1 min');
  });

  it('states the age of a current reading', () => {
    const pair = createTestPair();

    pair.link.setStatus('outOfRange');
    pair.timeline.advanceBy(2 * MS_PER_MIN);

    expect(presentPhoneReading(pair).details).toEqual(['Limit 100 · 2 min ago']);
  });

  it('shows a stale reading only as the last reading', () => {
    const pair = createTestPair();

    pair.link.setStatus('outOfRange');
    pair.timeline.advanceBy(5 * MS_PER_MIN);

    expect(presentPhoneReading(pair)).toMatchObject({
      reading: null,
      details: ['Limit 100', 'Last: 72 bpm, 5 min ago'],
    });
  });

  it('does not show a stale alarm as live', () => {
    const pair = createTestPair();
    pair.watch.simulateHeartRate({ bpm: 110, durationSec: 200 });

    pair.link.setStatus('outOfRange');
    pair.timeline.advanceBy(5 * MS_PER_MIN);

    expect(presentPhoneReading(pair)).toMatchObject({ label: 'Out of date', canSnooze: false });
  });

  it('says that the watch is off the wrist', () => {
    const pair = createTestPair();

    pair.watch.services.sensors.setWrist({ isWorn: false });
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentPhoneReading(pair)).toMatchObject({
      label: 'No reading',
      headline: 'Your watch is off your wrist',
    });
  });

  it('does not show the sensor status of a disconnected watch as live', () => {
    const pair = createTestPair();
    pair.watch.services.sensors.setWrist({ isWorn: false });
    pair.timeline.advanceBy(MS_PER_SEC);

    pair.link.setStatus('outOfRange');

    expect(presentPhoneReading(pair).label).toBe('Out of date');
  });

  it('shows Off once the watch has lost the heart-rate permission', () => {
    const pair = createTestPair();

    pair.watch.setPermissions({ heartRate: 'denied' });
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentPhoneReading(pair)).toMatchObject({ label: 'Off', reading: null });
  });
});

describe('presentLiveReading with optional settings', () => {
  it('shows the limit of a low day while monitoring is off', () => {
    const pair = createTestPair({ reducedLimitDate: '2027-01-09' }, { isRunning: false });

    expect(presentPhoneReading(pair).details).toEqual(['Limit 90']);
  });

  it('does not say above during a dip that hysteresis ignores', () => {
    const pair = createTestPair({ isHysteresisEnabled: true });
    pair.watch.simulateHeartRate({ bpm: 108, durationSec: 15 });

    pair.watch.simulateHeartRate({ bpm: 98, durationSec: 3 });

    expect(presentPhoneReading(pair)).toMatchObject({
      label: 'Settling',
      headline: 'Keep resting',
      details: ['Limit 100 · just now'],
    });
  });
});
