import { StyleSheet, View } from 'react-native';
import { EventRow } from '~/components/events/EventRow';
import { Divider } from '~/components/lists/Divider';
import type { LogRow } from '~/features/log/logRows';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';
import { FoldedEntryRow } from './FoldedEntryRow';
import { FoldRow } from './FoldRow';

interface EventListCellProps {
  row: LogRow;
  isFirst: boolean;
  isLast: boolean;
  onToggleFold: (foldKey: string) => void;
}

/** One row with its own part of the section's card, because a virtualized list has no wrapper. */
export function EventListCell({ row, isFirst, isLast, onToggleFold }: EventListCellProps) {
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
      {!isFirst && row.type !== 'foldedEntry' && <Divider />}
      {row.type === 'entry' && <EventRow event={row.entry} />}
      {row.type === 'foldedEntry' && <FoldedEntryRow entry={row.entry} />}
      {row.type === 'fold' && (
        <FoldRow
          crossingCount={row.crossingCount}
          isExpanded={row.isExpanded}
          onToggle={() => onToggleFold(row.key)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.md },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.list, borderTopRightRadius: radii.list },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.list,
    borderBottomRightRadius: radii.list,
  },
});
