import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { getSpokenEventLabel, type EventRowView } from '~/features/log/eventPresentation';
import { useColors } from '~/hooks/useColors';
import { spacing } from '~/theme/tokens';

/** One crossing of an expanded `FoldRow`, indented to the text of that row. */
export function FoldedEntryRow({ entry }: { entry: EventRowView }) {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={getSpokenEventLabel(entry)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <AppText variant="secondary" style={styles.detail}>
        {entry.detail}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {entry.time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginLeft: 48,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  detail: { flexGrow: 1, flexShrink: 1 },
});
