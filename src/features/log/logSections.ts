import type { DayLog } from '~/domain/dayLog';
import type { MonitorEvent, RecoveryEpisode, Stored } from '~/domain/records';
import { getLocalDate, MS_PER_SEC, type ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { groupEvents, type EventGroup } from './eventGroups';
import { presentEvent, type EventRowView } from './eventPresentation';

type Episode = Stored<RecoveryEpisode>;

export const BRIEF_STYLE = { icon: 'swap-vertical', tone: 'neutral' } as const;

export interface LogEntry extends EventRowView {
  /** The rate crossed the limit, but for too short a time to cause a nudge. */
  isBrief: boolean;
  /** Set when this one entry stands for a whole episode. */
  episode: Episode | null;
}

/** One card of the list: an episode, or whatever happened between two episodes. */
interface LogSection {
  id: string;
  /** Null between episodes. */
  title: string | null;
  episode: Episode | null;
  /** Newest first. */
  entries: LogEntry[];
}

export function getStartTime({ startAbove, utcOffsetMin }: RecoveryEpisode): ZonedTime {
  return { ts: startAbove, utcOffsetMin };
}

/** Such an episode may have had its nudges on the previous day. */
function isAcrossMidnight(episode: Episode): boolean {
  const startTime = getStartTime(episode);
  return getLocalDate(startTime) !== getLocalDate({ ...startTime, ts: episode.backUnder });
}

function hasOwnSection({ episode, events }: EventGroup): boolean {
  if (episode && isAcrossMidnight(episode)) return true;
  return events.some(({ type }) => type === 'nudge' || type === 'alarm' || type === 'snooze');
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
  const startTime = getStartTime(episode);
  const lastAboveTs = episode.backUnder - episode.recoverySec * MS_PER_SEC;
  const belowTimes = events.filter(({ type }) => type === 'below').map(({ ts }) => ts);
  const endTime = { ...startTime, ts: Math.max(lastAboveTs, ...belowTimes) };
  const timeRange = formatTimeRange(startTime, endTime, localizer);
  return localizer.t('log.episodeTitle', { timeRange, peakBpm: episode.peakBpm });
}

/** Presents an episode that had no nudge. Outside a snooze, every crossing logs `below`. */
function presentEpisodeEntry(episode: Episode, isBrief: boolean, localizer: Localizer): LogEntry {
  const { t, formatSeconds, formatTime } = localizer;
  const { id, aboveSec, peakBpm } = episode;
  const detail = t('log.episodeDetail', { duration: formatSeconds(aboveSec), peakBpm });
  const entry = { id, time: formatTime(getStartTime(episode)), detail, isBrief, episode };
  if (isBrief) return { ...entry, ...BRIEF_STYLE, label: t('log.briefCrossings', { count: 1 }) };

  const label = t(isAcrossMidnight(episode) ? 'log.aboveLimit' : 'log.aboveWhileSnoozed');
  return { ...entry, label, icon: 'arrow-up', tone: 'alert' };
}

function presentEventEntry(
  event: Stored<MonitorEvent>,
  isBrief: boolean,
  localizer: Localizer,
): LogEntry {
  const { t } = localizer;
  const entry = { ...presentEvent(event, localizer), isBrief, episode: null };
  if (!isBrief) return entry;
  const detail = event.bpm === null ? null : t('log.backUnderAt', { bpm: event.bpm });
  return { ...entry, ...BRIEF_STYLE, label: t('log.briefCrossings', { count: 1 }), detail };
}

/** Returns the entries of `group`, oldest first. */
function presentEntries({ episode, events }: EventGroup, localizer: Localizer): LogEntry[] {
  const isContinued = episode !== null && isAcrossMidnight(episode);
  if (episode && events.length === 0) return [presentEpisodeEntry(episode, false, localizer)];
  if (episode && !isContinued && events.every(({ type }) => type === 'below')) {
    return [presentEpisodeEntry(episode, true, localizer)];
  }
  return events.map((event, index) => {
    const previousType = events[index - 1]?.type;
    const isAfterAlert = previousType ? ['nudge', 'alarm'].includes(previousType) : isContinued;
    return presentEventEntry(event, event.type === 'below' && !isAfterAlert, localizer);
  });
}

/** Presents a day's events by episode, newest first. */
export function presentLogSections(
  day: Pick<DayLog, 'events' | 'episodes'>,
  localizer: Localizer,
): LogSection[] {
  const sections: LogSection[] = [];
  for (const group of groupEvents(day)) {
    const { id, episode } = group;
    const entries = presentEntries(group, localizer).reverse();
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
