import { createTestPair } from '../../support/createTestPair';
import { holdMessages, recordMessages } from '../../support/sync/messageLog';

describe('state', () => {
  it('confirms a start from the phone together with the resulting phase', () => {
    const { timeline, phone } = createTestPair({}, { isRunning: false });
    const confirmedPhases = new Set<string | undefined>();
    phone.runtime.store.subscribe(({ isRunningPending, watchStatus }) => {
      if (!isRunningPending) confirmedPhases.add(watchStatus?.monitor.phase);
    });

    phone.runtime.setRunning(true);
    timeline.advanceBy(0);

    expect([...confirmedPhases]).toEqual(['watching']);
  });

  it.each([
    ['in the same session', false],
    ['from before a reboot', true],
  ])('ignores a delayed status %s', (_name, isRebooted) => {
    const { timeline, link, watch, phone } = createTestPair({ limitBpm: 90 });
    const messages = recordMessages(link, 'state:update');
    watch.simulateHeartRate({ bpm: 95, durationSec: 12 });
    const delayedMessages = [...messages];
    if (isRebooted) watch.rebootDevice();
    watch.runtime.stopMonitoring();
    timeline.advanceBy(0);

    delayedMessages.forEach((message) => link.deliverMessage(message));

    expect(phone.runtime.store.getState().watchStatus?.monitor.phase).toBe('off');
  });

  it('keeps a status that arrives before the first answer of a restarted watch', () => {
    const { timeline, link, watch, phone } = createTestPair();
    link.setFaults({ delayMs: 500 });
    watch.restartApp();
    timeline.advanceBy(1000);

    link.setFaults({});
    watch.services.sensors.setWrist({ isWorn: false });
    timeline.advanceBy(1000);

    expect(phone.runtime.store.getState().watchStatus?.monitor.sensorStatus).toBe('offWrist');
  });

  it('reports a change of the watch’s permissions', () => {
    const { timeline, watch, phone } = createTestPair();

    watch.setPermissions({ notifications: 'blocked' });
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().watchStatus?.permissions.notifications).toBe('blocked');
  });

  it('keeps a stop pending until the watch confirms it', () => {
    const { timeline, link, phone } = createTestPair();
    holdMessages(link, 'state:update');

    phone.runtime.setRunning(false);
    timeline.advanceBy(60_000);

    expect(phone.runtime.store.getState()).toMatchObject({
      running: false,
      isRunningPending: true,
    });
  });
});
