import { createTestPair } from '../../support/createTestPair';
import { holdMessages } from '../../support/sync/messageLog';

function createNudgingPair() {
  const pair = createTestPair({ limitBpm: 90 });
  pair.watch.simulateHeartRate({ bpm: 95, durationSec: 12 });
  return pair;
}

describe('a command', () => {
  it('runs on the watch and is confirmed', async () => {
    const { timeline, watch, phone } = createNudgingPair();

    const result = phone.runtime.sendCommand({ type: 'snooze' });
    timeline.advanceBy(0);

    expect(await result).toBe(true);
    expect(watch.getPhase()).toBe('snoozed');
  });

  it('is sent while the connection is still being checked', async () => {
    const { timeline, link, phone } = createNudgingPair();
    link.setStatus('checking');

    const result = phone.runtime.sendCommand({ type: 'snooze' });
    timeline.advanceBy(0);

    expect(await result).toBe(true);
  });

  it('is confirmed after 9.6 s on a slow link that also retries a settings change', async () => {
    const { timeline, link, phone } = createNudgingPair();
    link.setFaults({ delayMs: 2400 });
    phone.runtime.updateSettings({ snoozeMin: 20 });

    const result = phone.runtime.sendCommand({ type: 'snooze' });
    timeline.advanceBy(9600);

    expect(await result).toBe(true);
  });

  it('is not confirmed when the watch cannot rule out that it has expired', async () => {
    const { timeline, link, phone } = createNudgingPair();
    const deliverMessages = holdMessages(link, 'clock:stamp');
    const result = phone.runtime.sendCommand({ type: 'snooze' });
    timeline.advanceBy(6000);

    deliverMessages();
    timeline.advanceBy(4000);

    expect(await result).toBe(false);
  });

  it('fails while disconnected and is not queued', async () => {
    const { timeline, link, watch, phone } = createNudgingPair();
    link.setStatus('outOfRange');

    const isConfirmed = await phone.runtime.sendCommand({ type: 'snooze' });
    link.setStatus('connected');
    timeline.advanceBy(1000);

    expect(isConfirmed).toBe(false);
    expect(watch.getPhase()).toBe('nudging');
  });

  it.each(['clock:request', 'clock:stamp', 'command:run'])(
    'fails and does not run when %s arrives after the timeout',
    async (topic) => {
      const { timeline, link, watch, phone } = createNudgingPair();
      const deliverMessages = holdMessages(link, topic);
      const result = phone.runtime.sendCommand({ type: 'snooze' });
      timeline.advanceBy(10_000);

      deliverMessages();
      timeline.advanceBy(0);

      expect(await result).toBe(false);
      expect(watch.getPhase()).toBe('nudging');
    },
  );

  it('runs once when every message is duplicated', () => {
    const { timeline, link, watch, phone } = createTestPair();
    const requestPermission = jest.spyOn(watch.services.permissions, 'requestPermission');
    link.setFaults({ duplicateRate: 1 });

    void phone.runtime.sendCommand({ type: 'requestPermission', name: 'steps' });
    timeline.advanceBy(0);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
