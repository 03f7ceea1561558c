import { listMissingPermissions } from '~/domain/permissions';
import { DEFAULT_SETTINGS } from '~/domain/settings';

const PERMISSIONS = {
  heartRate: 'granted',
  notifications: 'blocked',
  backgroundHeartRate: 'granted',
  exactAlarms: 'granted',
  steps: 'denied',
};

describe('listMissingPermissions', () => {
  it.each([
    [{}, ['notifications']],
    [{ activityAware: true }, ['notifications', 'steps']],
    [{ isTriggeredSamplingEnabled: true }, ['notifications', 'steps']],
  ])('with %j lists %j', (settings, expected) => {
    expect(listMissingPermissions(PERMISSIONS, { ...DEFAULT_SETTINGS, ...settings })).toEqual(
      expected,
    );
  });
});
