import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Touchable } from '~/components/primitives/Touchable';
import { listMissingPermissions } from '~/domain/permissions';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

export function MissingPermissions() {
  const { t } = useTranslation();
  const colors = useColors();
  const { requestPermission } = useWatchRuntime();
  const names = useVisibleState(
    useShallow((state) => listMissingPermissions(state.permissions, state.settings)),
  );
  if (names.length === 0) return null;

  return (
    <View style={styles.list}>
      <WatchText variant="detail" role="heading" color="textMuted">
        {t('watch.quickSettings.missingPermissions')}
      </WatchText>
      {names.map((name) => {
        const title = t(`permissions.${name}.title`);
        const reason = t(`permissions.${name}.reason`);
        return (
          <Touchable
            key={name}
            aria-label={t('watch.quickSettings.allowPermission', { title, reason })}
            onPress={() => void requestPermission(name)}
            style={[styles.card, { backgroundColor: colors.surfaceMuted }]}
          >
            <WatchText weight="semibold" color="accent">
              {title}
            </WatchText>
            <WatchText variant="detail">{reason}</WatchText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.card },
});
