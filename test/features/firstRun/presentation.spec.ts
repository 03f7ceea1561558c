import { presentPermissionsStep } from '~/features/firstRun/presentation';
import { createFakePermissions } from '../../../dev/permissions-fake';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();
const grantedPermissions = createFakePermissions().getStatuses();

describe('presentPermissionsStep', () => {
  it('defers to the watch before its first report', () => {
    expect(presentPermissionsStep(null, localizer).body).toBe(
      'You can allow these later, in Lento on your watch.',
    );
  });

  it('is complete without the steps permission', () => {
    const { body } = presentPermissionsStep({ ...grantedPermissions, steps: 'denied' }, localizer);

    expect(body).toBe('Your watch has everything it needs.');
  });

  it.each([
    ['heartRate', true],
    ['notifications', false],
  ])('with %s blocked, sets isHeartRateMissing to %s', (name, isHeartRateMissing) => {
    const step = presentPermissionsStep({ ...grantedPermissions, [name]: 'blocked' }, localizer);

    expect(step).toEqual({
      body: 'You answer these on your watch. Only heart rate is needed to start.',
      isHeartRateMissing,
    });
  });
});
