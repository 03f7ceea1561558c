import type { MonitorEvent, RecoveryEpisode, Stored } from '~/domain/records';
import type { Localizer } from '~/i18n/localizer';
import { getEpisodeStartTime, isAcrossMidnight } from './episodeTimes';
import { hasAlertEvent, type EventGroup } from './eventGroups';
import { presentEvent, type EventRowView } from './eventPresentation';

export const BRIEF_CROSSING_STYLE = { icon: 'swap-vertical', tone: 'neutral' } as const;

export interface LogEntry extends EventRowView {
  /** The rate crossed the limit, but for too short a time to cause a nudge. */
  isBrief: boolean;
  /** Set when this one entry represents a whole episode. */
  episode: Stored<RecoveryEpisode> | null;
}

function markAsBrief(entry: LogEntry, { t }: Localizer): LogEntry {
  const label = t('log.briefCrossings', { count: 1 });
  return { ...entry, ...BRIEF_CROSSING_STYLE, label, isBrief: true };
}

function presentEpisodeEntry(
  episode: Stored<RecoveryEpisode>,
  { t, formatSeconds, formatTime }: Localizer,
): LogEntry {
  const { id, aboveSec, peakBpm } = episode;
  return {
    id,
    label: t(isAcrossMidnight(episode) ? 'log.aboveLimit' : 'log.aboveWhilePaused'),
    icon: 'arrow-up',
    tone: 'alert',
    time: formatTime(getEpisodeStartTime(episode)),
    detail: t('log.episodeDetail', { duration: formatSeconds(aboveSec), peakBpm }),
    isBrief: false,
    episode,
  };
}

function presentEventEntry(
  event: Stored<MonitorEvent>,
  isAfterAlert: boolean,
  localizer: Localizer,
): LogEntry {
  const entry = { ...presentEvent(event, localizer), isBrief: false, episode: null };
  if (event.type !== 'below' || isAfterAlert) return entry;

  const detail = event.bpm === null ? null : localizer.t('log.backUnderAt', { bpm: event.bpm });
  return markAsBrief({ ...entry, detail }, localizer);
}

/** Returns the entries of `group`, oldest first. An episode without an alert is a single entry. */
export function presentLogEntries(group: EventGroup, localizer: Localizer): LogEntry[] {
  const { episode, events } = group;
  const isContinued = episode !== null && isAcrossMidnight(episode);
  const eventEntries = events.map((event, index) => {
    const previousType = events[index - 1]?.type;
    const isAfterAlert = previousType ? ['nudge', 'alarm'].includes(previousType) : isContinued;
    return presentEventEntry(event, isAfterAlert, localizer);
  });
  if (episode === null || hasAlertEvent(group)) return eventEntries;
  if (isContinued && events.length > 0) return eventEntries;

  // A crossing logs `below` except during a snooze or quiet time.
  const episodeEntry = presentEpisodeEntry(episode, localizer);
  if (eventEntries[0]?.isBrief) return [markAsBrief(episodeEntry, localizer)];
  return [episodeEntry, ...eventEntries.filter((entry) => !entry.isBrief)];
}
