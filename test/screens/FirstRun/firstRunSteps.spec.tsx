import { act, screen } from '@testing-library/react-native';
import type { Simulation } from '../../../dev/simulation';
import { createFreshPair } from '../../support/createTestPair';
import {
  deliverMessages,
  getSlider,
  pressAndroidBack,
  pressControl,
} from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const TO_WATCH_CHECK = ['I understand'];
const TO_PERMISSIONS = [...TO_WATCH_CHECK, 'Continue'];
const TO_LIMIT = [...TO_PERMISSIONS, 'Continue'];
const TO_END_WITHOUT_WATCH = ['I understand', 'Set up my watch later', 'Continue', 'Finish'];

async function renderFirstRun({ phone, timeline }: Simulation, buttonNames: string[] = []) {
  timeline.advanceBy(1000);
  await renderPhone(phone);
  for (const name of buttonNames) await pressControl('button', name);
}

describe('the disclaimer', () => {
  it('offers no way forward except accepting it', async () => {
    await renderFirstRun(createFreshPair());

    expect(screen.getByText('Lento is not a medical device or a supervised alarm.')).toBeVisible();
    expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
  });

  it('records when it was accepted', async () => {
    const pair = createFreshPair({ startTime: '2027-01-09T10:00:00Z' });

    await renderFirstRun(pair, TO_WATCH_CHECK);

    const { disclaimerAcceptedAt } = pair.phone.runtime.store.getState().settings;
    expect(disclaimerAcceptedAt).toBe(Date.parse('2027-01-09T10:00:01Z'));
  });
});

describe('the watch check', () => {
  it.each([
    ['checking', 'Looking for your watch'],
    ['connected', 'Watch connected'],
    ['outOfRange', 'Bring it closer and check Bluetooth.'],
    ['noWatch', 'Pair a Wear OS watch with this phone.'],
    ['appMissing', 'Install on watch'],
  ] as const)('follows the connection status %s', async (status, expectedText) => {
    const pair = createFreshPair();
    await renderFirstRun(pair, TO_WATCH_CHECK);

    act(() => pair.link.setStatus(status));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('the permissions', () => {
  async function renderWithHeartRateDenied() {
    const pair = createFreshPair();
    pair.watch.setPermissions({ heartRate: 'denied' });
    await renderFirstRun(pair, TO_PERMISSIONS);
    return pair;
  }

  it('shows the status of each', async () => {
    await renderWithHeartRateDenied();

    expect(screen.getAllByText('Not allowed')).toHaveLength(1);
    expect(screen.getAllByText('Allowed')).toHaveLength(3);
  });

  it('shows a permission as allowed once the watch has granted the request', async () => {
    const { watch, timeline } = await renderWithHeartRateDenied();

    await pressControl('button', 'Allow on watch: Heart rate');
    watch.services.display.setScreenState('on');
    await deliverMessages(timeline);
    await deliverMessages(timeline);

    expect(screen.getAllByText('Allowed')).toHaveLength(4);
  });

  it('says when a request does not reach the watch', async () => {
    const { link } = await renderWithHeartRateDenied();
    act(() => link.setStatus('outOfRange'));

    await pressControl('button', 'Allow on watch: Heart rate');

    expect(screen.getByText(/Couldn’t reach your watch/)).toBeVisible();
  });
});

describe('the limit', () => {
  it('shows a limit that has synced from the watch', async () => {
    const pair = createFreshPair();
    pair.watch.runtime.updateSettings({ limitBpm: 85 });

    await renderFirstRun(pair, TO_LIMIT);

    expect(getSlider('Heart rate limit')).toHaveAccessibilityValue({ text: '85 bpm' });
  });

  it('does not overwrite the limit of a disconnected watch when left unchanged', async () => {
    const pair = createFreshPair();
    pair.link.setStatus('outOfRange');
    pair.watch.runtime.updateSettings({ limitBpm: 85 });
    await renderFirstRun(pair, TO_END_WITHOUT_WATCH);

    act(() => pair.link.setStatus('connected'));
    await deliverMessages(pair.timeline);

    expect(pair.watch.getState().settings.limitBpm).toBe(85);
  });
});

describe('navigation', () => {
  it('reaches Today without a watch', async () => {
    const pair = createFreshPair();
    pair.link.setStatus('noWatch');

    await renderFirstRun(pair, TO_END_WITHOUT_WATCH);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('steps back with the Android back button', async () => {
    await renderFirstRun(createFreshPair(), TO_LIMIT);

    pressAndroidBack();

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 3 of 4');
  });

  it('steps back with the arrow', async () => {
    await renderFirstRun(createFreshPair(), TO_PERMISSIONS);

    await pressControl('button', 'Back');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 2 of 4');
  });
});
