import { StyleSheet, View } from 'react-native';
import { getSpokenEventLabel, type EventRowView } from '~/features/log/eventPresentation';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';
import { IconBadge } from '../lists/IconBadge';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

export interface EventRowProps {
  event: EventRowView;
  /** Set when the row fills a button, which then carries the spoken label. */
  actionIcon?: IconName;
}

/** One event with its time, which wraps under the label when the text is large. */
export function EventRow({ event, actionIcon }: EventRowProps) {
  const label = actionIcon ? undefined : getSpokenEventLabel(event);
  return (
    <View accessible={!actionIcon} aria-label={label} style={styles.row}>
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
      {actionIcon && <Icon name={actionIcon} size={16} color="textMuted" />}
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
