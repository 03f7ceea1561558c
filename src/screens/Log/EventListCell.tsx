import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow } from '~/components/events/EventRow';
import { Divider } from '~/components/lists/Divider';
import type { EpisodeTag } from '~/domain/annotations';
import type { AnnotatedLogRow } from '~/features/annotations/tagRows';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';
import { FoldedEntryRow } from './FoldedEntryRow';
import { FoldRow } from './FoldRow';
import { TagDisclosure } from './TagDisclosure';
import { TagPicker } from './TagPicker';

interface EventListCellProps {
  row: AnnotatedLogRow;
  isFirst: boolean;
  isLast: boolean;
  onToggleExpanded: (rowKey: string) => void;
  /** Returns whether the change was saved. */
  onToggleTag: (episodeId: string, tag: EpisodeTag) => boolean;
}

function hasDivider(row: AnnotatedLogRow): boolean {
  if (row.type === 'tags') return row.isFooter;
  if (row.type === 'tagDisclosure') return !row.isFolded;
  return row.type !== 'foldedEntry';
}

/** One row with its own part of the section's card, because a virtualized list has no wrapper. */
export const EventListCell = memo(function EventListCell(props: EventListCellProps) {
  const { row, isFirst, isLast, onToggleExpanded, onToggleTag } = props;
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && hasDivider(row) && <Divider />}
      {row.type === 'entry' && <EventRow event={row.entry} />}
      {row.type === 'foldedEntry' && <FoldedEntryRow event={row.entry} />}
      {row.type === 'fold' && (
        <FoldRow
          crossingCount={row.crossingCount}
          isExpanded={row.isExpanded}
          onToggle={() => onToggleExpanded(row.key)}
        />
      )}
      {row.type === 'tagDisclosure' && (
        <TagDisclosure
          entry={row.entry}
          isFolded={row.isFolded}
          isExpanded={row.isExpanded}
          onToggle={() => onToggleExpanded(row.key)}
        />
      )}
      {row.type === 'tags' && (
        <TagPicker
          episode={row.episode}
          selectedTag={row.selectedTag}
          onToggle={(tag) => onToggleTag(row.episode.id, tag)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.md },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.list, borderTopRightRadius: radii.list },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.list,
    borderBottomRightRadius: radii.list,
  },
});
