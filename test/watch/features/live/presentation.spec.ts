import { DEFAULT_SETTINGS } from '~/domain/settings';
import { presentReadout } from '~watch/features/live/presentation';
import { createTestLocalizer } from '../../../support/createTestLocalizer';
import { createReading, WATCHING_MONITOR } from '../../../support/monitorFixtures';

describe('presentReadout', () => {
  const localizer = createTestLocalizer();
  const latestReading = createReading({ ts: 0, bpm: 82 });
  const source = {
    monitor: WATCHING_MONITOR,
    latestReading,
    settings: DEFAULT_SETTINGS,
    isStartBlocked: false,
  };

  it.each([
    [14_999, 'bpm · limit 100'],
    [15_000, '15 s ago · limit 100'],
    [240_000, '4 min ago · limit 100'],
  ])('describes a reading that is %i ms old as "%s"', (ts, expectedDetail) => {
    const readout = presentReadout(source, { ts, utcOffsetMin: 0 }, localizer);

    expect(readout.detail).toBe(expectedDetail);
  });

  it('shows neither the value nor the age of a stale reading', () => {
    const readout = presentReadout(source, { ts: 240_001, utcOffsetMin: 0 }, localizer);

    expect(readout).toMatchObject({
      reading: null,
      label: 'Out of date',
      detail: 'bpm · limit 100',
    });
  });

  it('says "No reading" under the countdown of a snooze', () => {
    const monitor = {
      ...WATCHING_MONITOR,
      phase: 'snoozed',
      snoozeUntil: 60_000,
      sensorStatus: 'offWrist',
    };

    const readout = presentReadout({ ...source, monitor }, latestReading, localizer);

    expect(readout).toMatchObject({ label: 'Snoozed 01:00', detail: 'No reading' });
  });

  it('asks for a tap when the system blocked a start from the background', () => {
    const readout = presentReadout({ ...source, isStartBlocked: true }, latestReading, localizer);

    expect(readout.detail).toBe('Tap Start to continue');
  });
});
