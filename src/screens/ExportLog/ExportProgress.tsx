import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '~/components/controls/Button';
import { AppText } from '~/components/primitives/AppText';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';

export function ExportProgress({ percent, onCancel }: { percent: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('exportLog.writing')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityHint={t('exportLog.writingBody')}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText weight="semibold" style={styles.title}>
            {t('exportLog.writing')}
          </AppText>
          <AppText color="textMuted">{t('exportLog.percent', { percent })}</AppText>
        </View>
        <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
        <AppText variant="secondary" color="textMuted">
          {t('exportLog.writingBody')}
        </AppText>
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  title: { flex: 1 },
  track: { height: 10, borderRadius: radii.round },
});
