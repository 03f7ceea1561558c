import { StyleSheet, View } from 'react-native';
import { Ring } from '~/components/charts/Ring';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { UiProvider } from '~/components/primitives/UiProvider';
import { watchColors } from '~/theme/colors';
import { spacing } from '~/theme/tokens';
import type { SimulatedWatch } from '../simulatedWatch';
import { useSurfaceContent } from './useSurfaceContent';

const SLOT_SIZE_DP = 52;

/** Draws a watch face with the fake complication in a ranged-value and a short-text slot. */
export function ComplicationPreview({ watch }: { watch: SimulatedWatch }) {
  const { clock, surfaces } = watch.services;
  const { localizer } = watch.runtime;
  const content = useSurfaceContent(surfaces.complication, clock);
  if (content === null) return null;

  const isQuiet = content.quietTitle !== undefined;
  const text = (
    <>
      <AppText variant="secondary" weight="semibold">
        {content.text}
      </AppText>
      {isQuiet && (
        <AppText color="textMuted" style={styles.title}>
          {content.quietTitle}
        </AppText>
      )}
    </>
  );
  return (
    <UiProvider colors={watchColors} localizer={localizer}>
      <View accessible role="img" aria-label={content.description} style={styles.face}>
        <AppText variant="numeral" color="textMuted" style={styles.time}>
          {localizer.formatTime(clock.getNow())}
        </AppText>
        <View style={styles.slots}>
          <Ring
            size={SLOT_SIZE_DP}
            strokeWidth={4}
            fraction={content.rangeValue / content.rangeMax}
            tone="accent"
          >
            {text}
          </Ring>
          <View style={styles.shortTextSlot}>
            <Icon name={isQuiet ? 'notifications-off' : 'heart'} size={16} color="accent" />
            {text}
          </View>
        </View>
      </View>
    </UiProvider>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: watchColors.background,
  },
  time: { fontSize: 44 },
  title: { fontSize: 10, marginTop: -2 },
  slots: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shortTextSlot: { width: SLOT_SIZE_DP, alignItems: 'center' },
});
