import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { presentEscalation, type EscalationSettings } from '~/features/settings/presentation';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { radii, spacing } from '~/theme/tokens';

/** A timeline with a dot for each nudge and a triangle for the alarm, as under the day graph. */
export function EscalationPreview(settings: EscalationSettings) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const colors = useColors();
  const { firstNudgeTime, alarmTime, summary } = presentEscalation(settings, localizer);

  return (
    <View accessible style={styles.preview}>
      <View style={styles.timeline}>
        {Array.from({ length: settings.nudgesBeforeAlarm }, (_, index) => (
          <View key={index} style={styles.interval}>
            <View style={[styles.nudge, { backgroundColor: colors.warning }]} />
            <View style={[styles.line, { backgroundColor: colors.border }]} />
          </View>
        ))}
        {settings.isAlarmEnabled ? (
          <Icon name="triangle" color="alert" />
        ) : (
          <Icon name="repeat" color="warning" />
        )}
      </View>
      <View style={styles.labels}>
        <View>
          <AppText variant="caption" color="textMuted">
            {t('settings.escalation.firstNudge')}
          </AppText>
          <AppText variant="secondary" weight="semibold">
            {firstNudgeTime}
          </AppText>
        </View>
        <View style={styles.alarmLabel}>
          <AppText variant="caption" color="textMuted">
            {t('settings.escalation.alarm')}
          </AppText>
          <AppText variant="secondary" weight="semibold">
            {alarmTime}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="textMuted">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  timeline: { flexDirection: 'row', alignItems: 'center' },
  interval: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  nudge: { width: 14, height: 14, borderRadius: radii.round },
  line: { flex: 1, height: 2, marginHorizontal: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  alarmLabel: { flexGrow: 1, alignItems: 'flex-end' },
});
