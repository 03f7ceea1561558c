import { StyleSheet, View } from 'react-native';
import type { EventRowProps } from '~/components/events/EventRow';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { getSpokenEventLabel } from '~/features/log/eventPresentation';
import { useColors } from '~/hooks/useColors';
import { MIN_TOUCH_TARGET_DP, spacing } from '~/theme/tokens';

/** One crossing of an expanded `FoldRow`, indented to the text of that row. */
export function FoldedEntryRow({ event, actionIcon }: EventRowProps) {
  const colors = useColors();
  return (
    <View
      accessible={!actionIcon}
      aria-label={actionIcon ? undefined : getSpokenEventLabel(event)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <AppText variant="secondary" style={styles.detail}>
        {event.detail}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {event.time}
      </AppText>
      {actionIcon && <Icon name={actionIcon} size={16} color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_DP,
    marginLeft: 48,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  detail: { flexGrow: 1, maxWidth: '100%' },
});
