import { hasNote } from '~/domain/annotations';
import { addDays, getLocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { getEpisodeStartTime } from '../log/episodeTimes';
import { describeCrashRuns, listCrashRuns } from '../trends/crashDays';
import { listTaggedEpisodes, type Period } from '../trends/period';
import { estimateLineCount } from './lineCount';

const MAX_EPISODE_COUNT = 8;

/** The room that the page has for a text. */
export interface TextArea {
  lineCount: number;
  lineWidthEm: number;
}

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

/** Lists the latest crash days that fit `area` and counts the others. Returns null without any. */
export function fitCrashDays(period: Period, area: TextArea, localizer: Localizer): string | null {
  const runs = listCrashRuns(period, localizer);
  const candidates = runs.map((_, firstIndex) => {
    const { count } = describeCrashRuns(runs.slice(0, firstIndex));
    const { dates } = describeCrashRuns(runs.slice(firstIndex));
    return count === 0 ? dates : localizer.t('summary.page.crashDays.omitted', { count, dates });
  });
  return (
    candidates.find((text) => estimateLineCount(text, area.lineWidthEm) <= area.lineCount) ?? null
  );
}

/**
 * Returns the whole notes that fit `area`, newest first, and a caption if any are left out. Those of
 * crash days get room first.
 */
export function fitNotes(
  { firstDate, annotations }: Period,
  area: TextArea,
  { t, formatDate }: Localizer,
) {
  const notes = annotations
    .map(({ note, hasPem }, index) => ({
      date: formatDate(addDays(firstDate, index), 'short'),
      note: note.trim().replace(/\s*[\r\n]\s*/g, '\n'),
      hasPem,
    }))
    .filter(hasNote)
    .reverse();

  const notesByPriority = [
    ...notes.filter((row) => row.hasPem),
    ...notes.filter((row) => !row.hasPem),
  ];
  const fittingNotes: typeof notes = [];
  let freeLineCount = area.lineCount;
  for (const row of notesByPriority) {
    const lineCount = estimateLineCount(row.note, area.lineWidthEm);
    if (lineCount > freeLineCount) continue;
    fittingNotes.push(row);
    freeLineCount -= lineCount;
  }
  const rows = notes.filter((row) => fittingNotes.includes(row));
  const counts = { shownCount: rows.length, count: notes.length };
  return {
    rows,
    isEmpty: notes.length === 0,
    caption: rows.length < notes.length ? t('summary.page.notes.omitted', counts) : null,
  };
}
