import type { Settings } from '~/domain/settings';
import type { WatchPermissions } from '~/domain/status';
import { MS_PER_SEC } from '~/domain/time';
import { createTestPair } from './createTestPair';
import { renderPhone } from './renderPhone';

/** Renders the Settings tab. `sentTopics` lists the messages that are sent after that. */
export async function renderSettings(
  settings: Partial<Settings> = {},
  permissions: Partial<WatchPermissions> = {},
) {
  const pair = createTestPair(settings, { isRunning: false });
  pair.watch.setPermissions(permissions);
  pair.timeline.advanceBy(MS_PER_SEC);
  await renderPhone(pair.phone, { tab: 'Settings' });

  const sentTopics: string[] = [];
  pair.link.onSend(({ topic }) => sentTopics.push(topic));
  return {
    ...pair,
    sentTopics,
    getSettings: () => pair.phone.runtime.store.getState().settings,
  };
}
