import { StyleSheet, View } from 'react-native';
import { getSpokenEventLabel, type EventRowView } from '~/features/log/eventPresentation';
import { spacing } from '~/theme/tokens';
import { IconBadge } from '../lists/IconBadge';
import { AppText } from '../primitives/AppText';

/** One event with its time, which wraps under the label when the text is large. */
export function EventRow({ event }: { event: EventRowView }) {
  return (
    <View accessible aria-label={getSpokenEventLabel(event)} style={styles.row}>
      <IconBadge icon={event.icon} tone={event.tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText weight="semibold">{event.label}</AppText>
          {event.detail !== null && (
            <AppText variant="secondary" color="textMuted">
              {event.detail}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color="textMuted">
          {event.time}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxs,
    rowGap: 2,
  },
  texts: { flexGrow: 1, flexBasis: '64%', gap: 2 },
});
