import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { UiProvider } from '~/components/primitives/UiProvider';
import { watchColors } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import type { SimulatedWatch } from '../simulatedWatch';
import { useSurfaceContent } from './useSurfaceContent';

const GAUGE_WIDTH_DP = 112;
const GAUGE_HEIGHT_DP = 8;

/** Draws the fake tile's snapshot with the dimensions of `TileLayoutFactory.kt`. */
export function TilePreview({ watch }: { watch: SimulatedWatch }) {
  const { localizer } = watch.runtime;
  const content = useSurfaceContent(watch.services.surfaces.tile, watch.services.clock);
  if (content === null) return null;

  const { budgetFraction, quietNotice } = content;
  return (
    <UiProvider colors={watchColors} localizer={localizer}>
      <View accessible role="img" aria-label={content.description} style={styles.tile}>
        {quietNotice ? (
          <>
            <View style={styles.quietTitle}>
              <Icon name="notifications-off" size={14} color="info" />
              <AppText variant="secondary" weight="semibold" color="info">
                {quietNotice.title}
              </AppText>
            </View>
            <AppText variant="caption" color="info">
              {quietNotice.detail}
            </AppText>
          </>
        ) : (
          <AppText variant="caption" color="textMuted">
            {localizer.t('common.appName')}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText style={styles.bpm}>{content.bpmText}</AppText>
          <AppText variant="secondary" color="textMuted">{` ${content.unitText}`}</AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" weight="semibold" style={{ color: content.statusColor }}>
            {content.statusText}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {content.statusSuffix}
          </AppText>
        </View>
        {budgetFraction !== null && (
          <View style={[styles.bar, styles.track]}>
            {budgetFraction > 0 && (
              <View style={[styles.bar, styles.fill, { width: GAUGE_WIDTH_DP * budgetFraction }]} />
            )}
          </View>
        )}
        <AppText variant="secondary" weight="semibold" style={styles.footer}>
          {content.footerText}
        </AppText>
      </View>
    </UiProvider>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: watchColors.background,
  },
  quietTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  bpm: { fontSize: 48 },
  bar: { height: GAUGE_HEIGHT_DP, borderRadius: radii.round },
  track: {
    width: GAUGE_WIDTH_DP,
    marginTop: spacing.xs,
    backgroundColor: watchColors.surfaceMuted,
  },
  fill: { minWidth: GAUGE_HEIGHT_DP, backgroundColor: watchColors.accent },
  footer: { marginTop: spacing.xs },
});
