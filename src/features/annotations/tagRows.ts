import type { DayAnnotation, EpisodeTag } from '~/domain/annotations';
import type { RecoveryEpisode, Stored } from '~/domain/records';
import type { LogRow } from '../log/logRows';
import type { LogEntry } from '../log/logEntries';

type Episode = Stored<RecoveryEpisode>;

export type AnnotatedLogRow =
  | LogRow
  | {
      type: 'tags';
      key: string;
      episode: Episode;
      selectedTag: EpisodeTag | null;
      isFooter: boolean;
    }
  | { type: 'tagDisclosure'; key: string; entry: LogEntry; isFolded: boolean; isExpanded: boolean };

/**
 * Adds a row of tags for each episode of one section. A brief crossing without a tag gets its row
 * only while its key is in `expandedKeys`, because a busy day has dozens of them.
 */
export function addTagRows(
  rows: readonly LogRow[],
  sectionEpisode: Episode | null,
  tags: DayAnnotation['tags'],
  expandedKeys: readonly string[],
): AnnotatedLogRow[] {
  const createTagRow = (episode: Episode): AnnotatedLogRow => ({
    type: 'tags',
    key: `tags:${episode.id}`,
    episode,
    selectedTag: tags[episode.id] ?? null,
    isFooter: episode === sectionEpisode,
  });
  if (sectionEpisode) return [...rows, createTagRow(sectionEpisode)];

  return rows.flatMap((row): AnnotatedLogRow[] => {
    if (row.type === 'fold' || row.entry.episode === null) return [row];
    const tagRow = createTagRow(row.entry.episode);
    if (!row.entry.isBrief || row.entry.episode.id in tags) return [row, tagRow];

    const isExpanded = expandedKeys.includes(row.key);
    const isFolded = row.type === 'foldedEntry';
    const disclosure: AnnotatedLogRow = { ...row, type: 'tagDisclosure', isFolded, isExpanded };
    return isExpanded ? [disclosure, tagRow] : [disclosure];
  });
}
