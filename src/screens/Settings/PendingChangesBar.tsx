import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { useColors } from '~/hooks/useColors';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

/** Says that an unreachable watch still uses its previous settings. */
export function PendingChangesBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const isWaiting = usePhoneState(
    (state) => state.hasPendingSettings && state.connectionStatus !== 'connected',
  );
  if (!isWaiting) return null;

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.warningContainer }]}
    >
      <Icon name="time-outline" color="warningText" />
      <AppText variant="secondary" weight="semibold" color="warningText" style={styles.text}>
        {t('settings.sync.waiting')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
});
