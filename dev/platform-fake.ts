import type { Logger } from '~/services/platform/logger';
import { createFakeClock, type TimeZone } from './clock-fake';
import { createFakeScheduler } from './scheduler-fake';
import { createFakeStorage } from './storage-fake';
import type { Timeline } from './timeline';

export function createFakeLogger(): Logger & { messages: string[] } {
  const messages: string[] = [];
  const recordMessage = (message: string) => {
    messages.push(message);
  };
  return { messages, logWarning: recordMessage, logError: recordMessage };
}

/** Creates the platform services of one device, except for its end of the link. */
export function createFakePlatform(timeline: Timeline, timeZone?: TimeZone) {
  const clock = createFakeClock(timeline, timeZone);
  return {
    clock,
    scheduler: createFakeScheduler(timeline, clock),
    idGenerator: { createUuid: (): string => crypto.randomUUID() },
    logger: createFakeLogger(),
    localeSource: {
      getLanguageTag: () => 'en-GB',
      uses24HourClock: () => true,
      getFirstWeekday: () => 1,
    },
    storage: createFakeStorage(),
  };
}
