import { DEFAULT_SETTINGS, type Settings } from '~/domain/settings';
import { getLimitSettingName, presentStepper } from '~watch/features/quickSettings/presentation';
import { createTestLocalizer } from '../../../support/createTestLocalizer';

describe('getLimitSettingName', () => {
  it.each([
    { isAdaptive: false, restingBpm: 62, expectedName: 'limitBpm' },
    { isAdaptive: true, restingBpm: null, expectedName: 'limitBpm' },
    { isAdaptive: true, restingBpm: 62, expectedName: 'adaptiveOffsetBpm' },
  ])(
    'selects $expectedName when isAdaptive is $isAdaptive and restingBpm is $restingBpm',
    ({ isAdaptive, restingBpm, expectedName }) => {
      expect(getLimitSettingName(isAdaptive, restingBpm)).toBe(expectedName);
    },
  );
});

describe('presentStepper', () => {
  const localizer = createTestLocalizer();
  const createSource = (settings: Partial<Settings>) => ({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    date: '2027-01-09',
    restingBpm: 62,
  });

  it('shows the adaptive offset with the limit that results from it', () => {
    const view = presentStepper(
      'adaptiveOffsetBpm',
      createSource({ adaptiveLimit: true }),
      localizer,
    );

    expect(view).toEqual({
      title: 'Limit',
      shownValue: 77,
      detail: 'rest + 15',
      spokenLabel: 'Limit, 77 bpm, your resting rate plus 15',
    });
  });

  it.each([
    { name: 'limitBpm', adaptiveLimit: false, shownValue: 90 },
    { name: 'adaptiveOffsetBpm', adaptiveLimit: true, shownValue: 67 },
  ] as const)('shows $name as $shownValue on a low day', ({ name, adaptiveLimit, shownValue }) => {
    const source = createSource({ adaptiveLimit, reducedLimitDate: '2027-01-09' });

    expect(presentStepper(name, source, localizer)).toMatchObject({
      shownValue,
      detail: 'low day',
    });
  });

  it('shows the snooze length with its unit', () => {
    const view = presentStepper('snoozeMin', createSource({ snoozeMin: 10 }), localizer);

    expect(view).toMatchObject({ title: 'Snooze', shownValue: 10, unit: 'min' });
  });
});
