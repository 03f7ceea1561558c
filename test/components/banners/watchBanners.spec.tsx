import { screen } from '@testing-library/react-native';
import { createTestPair } from '../../support/createTestPair';
import { deliverMessages, pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

describe('ConnectionBanner', () => {
  it.each([
    ['connected', 'Watch connected'],
    ['checking', 'Looking for your watch'],
  ] as const)('is absent with status %s', async (status, title) => {
    const { phone, link } = createTestPair();
    link.setStatus(status);

    await renderPhone(phone);

    expect(screen.queryByText(title)).toBeNull();
  });

  it('shows the age of the last sync', async () => {
    const { phone, link, timeline } = createTestPair();
    link.setStatus('outOfRange');
    timeline.advanceBy(12 * 60_000);

    await renderPhone(phone);

    expect(screen.getByText(/^Last synced 12 min ago/)).toBeVisible();
  });

  it('opens the store listing on a watch without the app', async () => {
    const { phone, link } = createTestPair();
    link.setStatus('appMissing');
    await renderPhone(phone);

    await pressControl('button', 'Install on watch');

    expect(phone.services.remoteLauncher.openedScreens).toEqual(['storeListing']);
    expect(screen.getByText('Continue in the Play Store on your watch.')).toBeVisible();
  });
});

describe('WatchPermissionBanner', () => {
  it('is absent while heart rate is granted', async () => {
    await renderPhone(createTestPair().phone);

    expect(screen.queryByRole('button', { name: 'Grant access' })).toBeNull();
  });

  it('requests the heart-rate permission on the watch', async () => {
    const { phone, watch, timeline } = createTestPair({}, { isRunning: false });
    watch.setPermissions({ heartRate: 'denied' });
    timeline.advanceBy(1000);
    await renderPhone(phone);

    await pressControl('button', 'Grant access');
    await deliverMessages(timeline);

    expect(watch.services.permissions.getStatuses().heartRate).toBe('granted');
  });
});
