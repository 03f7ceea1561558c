import type { DayLog } from '~/domain/dayLog';
import type { RecoveryEpisode, Stored } from '~/domain/records';
import { MS_PER_SEC, type ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { getEpisodeStartTime, isAcrossMidnight } from './episodeTimes';
import { groupEvents, hasAlertEvent, type EventGroup } from './eventGroups';
import { presentLogEntries, type LogEntry } from './logEntries';

/** One card of the list: an episode, or whatever happened between two episodes. */
interface LogSection {
  id: string;
  /** Null between episodes. */
  title: string | null;
  episode: Stored<RecoveryEpisode> | null;
  /** Newest first. */
  entries: LogEntry[];
}

function hasOwnSection(group: EventGroup): boolean {
  return hasAlertEvent(group) || (group.episode !== null && isAcrossMidnight(group.episode));
}

function formatTimeRange(first: ZonedTime, last: ZonedTime, { t, formatTime }: Localizer): string {
  const start = formatTime(first);
  const end = formatTime(last);
  return start === end ? start : t('log.timeRange', { start, end });
}

function formatTitle({ episode, events }: EventGroup, localizer: Localizer): string | null {
  if (episode === null) {
    const [firstEvent, lastEvent] = [events.at(0), events.at(-1)];
    return firstEvent && lastEvent ? formatTimeRange(firstEvent, lastEvent, localizer) : null;
  }
  const startTime = getEpisodeStartTime(episode);
  const lastAboveTs = episode.backUnder - episode.recoverySec * MS_PER_SEC;
  const belowTimes = events.filter(({ type }) => type === 'below').map(({ ts }) => ts);
  const endTime = { ...startTime, ts: Math.max(lastAboveTs, ...belowTimes) };
  const timeRange = formatTimeRange(startTime, endTime, localizer);
  return localizer.t('log.episodeTitle', { timeRange, peakBpm: episode.peakBpm });
}

/** Presents a day's events by episode, newest first. */
export function presentLogSections(
  day: Pick<DayLog, 'events' | 'episodes'>,
  localizer: Localizer,
): LogSection[] {
  const sections: LogSection[] = [];
  for (const group of groupEvents(day)) {
    const { id, episode } = group;
    const entries = presentLogEntries(group, localizer).reverse();
    const [newestSection] = sections;

    if (hasOwnSection(group)) {
      sections.unshift({ id, title: formatTitle(group, localizer), episode, entries });
    } else if (newestSection?.title === null) {
      newestSection.entries.unshift(...entries);
    } else {
      sections.unshift({ id, title: null, episode: null, entries });
    }
  }
  return sections;
}
