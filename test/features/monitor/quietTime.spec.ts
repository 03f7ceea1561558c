import { DEFAULT_SETTINGS, type Settings } from '~/domain/settings';
import { presentQuietTime } from '~/features/monitor/quietTime';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const getTs = (time: string) => Date.parse(`2027-01-09T${time}:00+01:00`);
const quietHours = { startMin: 22 * 60, endMin: 7 * 60 };

function presentAt(time: string, settings: Partial<Settings> = {}) {
  const now = { ts: getTs(time), utcOffsetMin: 60 };
  return presentQuietTime({ ...DEFAULT_SETTINGS, ...settings }, now, createTestLocalizer());
}

describe('muteOptions', () => {
  it.each([
    ['far from quiet hours', '10:00', ['11:00', '12:00', '14:00']],
    ['before quiet hours', '19:30', ['20:30', '21:30', '07:00']],
    ['early in quiet hours', '23:00', []],
    ['late in quiet hours', '05:30', ['07:30', '09:30']],
  ])('state when alerts resume %s', (_, time, expectedEndTimes) => {
    const { muteOptions } = presentAt(time, { quietHours });

    expect(muteOptions.map((option) => option.endTime)).toEqual(expectedEndTimes);
  });
});

describe('current', () => {
  it('is null after a mute has ended', () => {
    expect(presentAt('10:00', { alertsMutedUntil: getTs('09:59') }).current).toBeNull();
  });

  it('ends a mute without changing later quiet hours', () => {
    expect(presentAt('10:00', { quietHours, alertsMutedUntil: getTs('11:00') }).current).toEqual({
      endTime: '11:00',
      endLabel: 'End quiet time',
      endChanges: { alertsMutedUntil: null },
    });
  });

  it('ends quiet hours for one night only', () => {
    expect(presentAt('23:00', { quietHours }).current).toEqual({
      endTime: '07:00',
      endLabel: 'End quiet time',
      endChanges: { alertsMutedUntil: null, skippedQuietHoursDate: '2027-01-10' },
    });
  });
});
