import { act, screen } from '@testing-library/react-native';
import { APP_STORE_ID } from '~/services/storage/valueStore';
import { createFakeLinkSource } from '../dev/link-source-fake';
import { createFreshPair, createTestPair } from './support/createTestPair';
import { pressAndroidBack, pressControl, setSlider } from './support/phoneActions';
import { renderPhone } from './support/renderPhone';

afterEach(() => jest.restoreAllMocks());

describe('tabs', () => {
  it.each(['Today', 'Log', 'Trends', 'Settings'] as const)('opens %s', async (tab) => {
    await renderPhone(createTestPair().phone, { tab });

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(tab);
    expect(screen.getByRole('heading', { name: tab })).toBeVisible();
  });

  it('returns to Today with the Android back button', async () => {
    await renderPhone(createTestPair().phone, { tab: 'Trends' });

    pressAndroidBack();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('deep links', () => {
  it.each([
    ['lento://today', 'Today'],
    ['lento://settings', 'Settings'],
    ['lento://privacy', 'Privacy'],
    ['lento://unknown', 'Trends'],
  ])('from Trends, %s shows %s', async (url, expectedTitle) => {
    const linkSource = createFakeLinkSource();
    await renderPhone(createTestPair().phone, { linkSource, tab: 'Trends' });

    await act(async () => linkSource.openUrl(url));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('opens the link that launched the app', async () => {
    const linkSource = createFakeLinkSource('lento://settings');

    await renderPhone(createTestPair().phone, { linkSource });

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('closes a screen that covers the linked tab', async () => {
    const linkSource = createFakeLinkSource('lento://privacy');
    await renderPhone(createTestPair().phone, { linkSource });

    await act(async () => linkSource.openUrl('lento://today'));

    expect(screen.queryByText('Privacy', { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    ['lento://settings', 'A quiet nudge when it’s time to rest'],
    ['lento://privacy', 'Privacy'],
  ])('before first run, %s shows "%s"', async (url, expectedTitle) => {
    await renderPhone(createFreshPair().phone, { linkSource: createFakeLinkSource(url) });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });
});

describe('storage problems', () => {
  async function failSettingsWrite() {
    const { phone } = createTestPair();
    await renderPhone(phone, { tab: 'Settings' });
    phone.services.storage.setWritesFailing(true);
    setSlider('Heart rate limit', 90);
  }

  it('reports a failed write', async () => {
    await failSettingsWrite();

    expect(screen.getByText('Couldn’t save on this phone')).toBeVisible();
  });

  it('can be dismissed', async () => {
    await failSettingsWrite();

    await pressControl('button', 'Dismiss');

    expect(screen.queryByText('Couldn’t save on this phone')).toBeNull();
  });

  it('reports unreadable data at launch', async () => {
    const { phone } = createTestPair();
    phone.services.storage.openStore(APP_STORE_ID).setString('settings', '{');
    phone.restartApp();

    await renderPhone(phone);

    expect(screen.getByText('Some data couldn’t be read')).toBeVisible();
  });
});

describe('a rendering error', () => {
  async function renderFailingPhone() {
    const { phone } = createTestPair();
    // React reports each error that a boundary catches on the console.
    jest.spyOn(console, 'error').mockImplementation();
    const formatDate = jest.spyOn(phone.runtime.localizer, 'formatDate').mockImplementation(() => {
      throw new RangeError('Invalid language tag');
    });
    await renderPhone(phone);
    return { phone, removeFault: () => formatDate.mockRestore() };
  }

  it('is shown', async () => {
    await renderFailingPhone();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  it('is logged', async () => {
    const { phone } = await renderFailingPhone();

    expect(phone.services.logger.messages).toContain('A phone screen failed to render');
  });

  it('is cleared by a retry', async () => {
    const { removeFault } = await renderFailingPhone();
    removeFault();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
});
