import { getLocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { getEpisodeStartTime } from '../log/episodeTimes';
import { listTaggedEpisodes, type Period } from '../trends/period';

const MAX_EPISODE_COUNT = 8;

export function presentLongestEpisodes(period: Period, localizer: Localizer) {
  const { t, formatDate, formatTime, formatSeconds } = localizer;
  const episodes = listTaggedEpisodes(period).sort(
    (first, second) => second.aboveSec - first.aboveSec,
  );
  const rows = episodes.slice(0, MAX_EPISODE_COUNT).map((episode) => ({
    start: t('trends.recovery.episodeTime', {
      date: formatDate(getLocalDate(getEpisodeStartTime(episode)), 'short'),
      time: formatTime(getEpisodeStartTime(episode)),
    }),
    duration: formatSeconds(episode.aboveSec),
    peak: t('common.bpmValue', { bpm: episode.peakBpm }),
    tag: episode.tag && t(`annotations.tags.${episode.tag}`),
  }));
  const counts = { shownCount: rows.length, count: episodes.length };
  return {
    rows,
    caption: rows.length < episodes.length ? t('summary.page.episodes.caption', counts) : null,
  };
}
