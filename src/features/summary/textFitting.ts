import { hasNote } from '~/domain/annotations';
import { addDays } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { describePemRuns, listPemRuns } from '../trends/pemDays';
import type { Period } from '../trends/period';
import { estimateLineCount } from './lineCount';

/** The area that the page reserves for a text. */
export interface TextArea {
  lineCount: number;
  lineWidthEm: number;
}

/** Lists the latest PEM days that fit `area` and counts the others. Returns null without any. */
export function fitPemDays(period: Period, area: TextArea, localizer: Localizer): string | null {
  const runs = listPemRuns(period, localizer);
  const candidates = runs.map((_, firstIndex) => {
    const { count } = describePemRuns(runs.slice(0, firstIndex));
    const { dates } = describePemRuns(runs.slice(firstIndex));
    return count === 0 ? dates : localizer.t('summary.page.crashDays.omitted', { count, dates });
  });
  return (
    candidates.find((text) => estimateLineCount(text, area.lineWidthEm) <= area.lineCount) ?? null
  );
}

/**
 * Returns the whole notes that fit `area`, newest first, and a caption if any are left out. Those of
 * PEM days have priority.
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
