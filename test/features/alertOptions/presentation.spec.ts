import { describeQuietHours, presentTimeStepper } from '~/features/alertOptions/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();
const QUIET_HOURS = { startMin: 1320, endMin: 420 };

describe('describeQuietHours', () => {
  it('states the times and the duration across midnight', () => {
    expect(describeQuietHours(QUIET_HOURS, localizer)).toBe('No alerts from 22:00 to 07:00 (9 h).');
  });
});

describe('presentTimeStepper', () => {
  it('follows a 12-hour clock', () => {
    const usLocalizer = createTestLocalizer({ languageTag: 'en-US', uses24HourClock: false });

    expect(presentTimeStepper(QUIET_HOURS, 'startMin', usLocalizer).valueText).toMatch(
      /^10:00\sPM$/,
    );
  });

  it.each([
    { startMin: 1425, stepCount: 1, expectedStartMin: 0 },
    { startMin: 0, stepCount: -1, expectedStartMin: 1425 },
  ])('steps from minute $startMin across midnight', ({ startMin, stepCount, expectedStartMin }) => {
    const { value, getQuietHours } = presentTimeStepper(
      { startMin, endMin: 420 },
      'startMin',
      localizer,
    );

    expect(getQuietHours(value + stepCount)).toEqual({ startMin: expectedStartMin, endMin: 420 });
  });

  it.each([
    ['startMin', 'min', 435],
    ['startMin', 'max', 405],
    ['endMin', 'min', 1335],
    ['endMin', 'max', 1305],
  ] as const)(
    'stops %s one step from the other boundary at its %s',
    (boundary, bound, expectedMin) => {
      const { range, getQuietHours } = presentTimeStepper(QUIET_HOURS, boundary, localizer);

      expect(getQuietHours(range[bound])[boundary]).toBe(expectedMin);
    },
  );
});
