import { getLimitSetting, presentStepper } from '~watch/features/quickSettings/presentation';
import { createTestLocalizer } from '../../../support/createTestLocalizer';

describe('getLimitSetting', () => {
  it.each([
    { isAdaptive: false, restingBpm: 62, expectedName: 'limitBpm' },
    { isAdaptive: true, restingBpm: null, expectedName: 'limitBpm' },
    { isAdaptive: true, restingBpm: 62, expectedName: 'adaptiveOffsetBpm' },
  ])(
    'selects $expectedName when isAdaptive is $isAdaptive and restingBpm is $restingBpm',
    ({ isAdaptive, restingBpm, expectedName }) => {
      expect(getLimitSetting(isAdaptive, restingBpm).name).toBe(expectedName);
    },
  );
});

describe('presentStepper', () => {
  const localizer = createTestLocalizer();

  it('shows the adaptive offset with the limit that results from it', () => {
    const view = presentStepper({ name: 'adaptiveOffsetBpm', restingBpm: 62 }, 15, localizer);

    expect(view).toEqual({
      title: 'Limit',
      shownValue: 77,
      detail: 'rest + 15',
      spokenLabel: 'Limit, 77 bpm, your resting rate plus 15',
    });
  });

  it('shows the snooze length with its unit', () => {
    const view = presentStepper({ name: 'snoozeMin' }, 10, localizer);

    expect(view).toMatchObject({ title: 'Snooze', shownValue: 10, unit: 'min' });
  });
});
