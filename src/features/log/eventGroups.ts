import type { DayLog } from '~/domain/dayLog';
import type { MonitorEvent, RecoveryEpisode, Stored } from '~/domain/records';
import { NUMERIC_SETTINGS } from '~/domain/settings';
import { MS_PER_SEC } from '~/domain/time';

const MAX_NUDGE_INTERVAL_MS = NUMERIC_SETTINGS.nudgeIntervalSec.max * MS_PER_SEC;

type LoggedEvent = Stored<MonitorEvent>;

/** The events of one episode, or a single event outside any. `events` are oldest first. */
export interface EventGroup {
  id: string;
  startTs: number;
  /** Null outside an episode, and for one that is still running or was cut short. */
  episode: Stored<RecoveryEpisode> | null;
  events: LoggedEvent[];
}

export function hasAlertEvent({ events }: EventGroup): boolean {
  return events.some(({ type }) => type === 'nudge' || type === 'alarm' || type === 'snooze');
}

function isStartOrStop({ type }: LoggedEvent): boolean {
  return type === 'start' || type === 'stop';
}

/** Returns whether `event` continues the same unrecorded episode as `previous`. */
function isSameEpisode(previous: LoggedEvent, event: LoggedEvent): boolean {
  if (isStartOrStop(previous) || isStartOrStop(event)) return false;
  if (previous.type === 'snooze') return true;
  // The alarm has no time limit, and a nudge after it means that "No reading" ended it.
  if (previous.type === 'alarm') return event.type !== 'nudge';
  return event.ts - previous.ts <= MAX_NUDGE_INTERVAL_MS;
}

/** Groups a day's events by episode, oldest first. An episode without events has a group too. */
export function groupEvents({
  events,
  episodes,
}: Pick<DayLog, 'events' | 'episodes'>): EventGroup[] {
  const recordedGroups = episodes.map((episode): EventGroup => ({
    id: episode.id,
    startTs: episode.startAbove,
    episode,
    events: [],
  }));
  const otherGroups: EventGroup[] = [];

  events.forEach((event, index) => {
    const recordedGroup = recordedGroups.find(
      ({ episode }) => episode && episode.startAbove <= event.ts && event.ts <= episode.backUnder,
    );
    const openEvents = otherGroups.at(-1)?.events ?? [];
    const previous = events[index - 1];

    if (recordedGroup && !isStartOrStop(event)) {
      recordedGroup.events.push(event);
    } else if (previous && previous === openEvents.at(-1) && isSameEpisode(previous, event)) {
      openEvents.push(event);
    } else {
      otherGroups.push({ id: event.id, startTs: event.ts, episode: null, events: [event] });
    }
  });

  return [...otherGroups, ...recordedGroups].sort((a, b) => a.startTs - b.startTs);
}
