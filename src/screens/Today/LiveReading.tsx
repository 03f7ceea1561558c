import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { StatusPill } from '~/components/cards/StatusPill';
import { Ring } from '~/components/charts/Ring';
import { AppText } from '~/components/primitives/AppText';
import { MS_PER_SEC } from '~/domain/time';
import { presentLiveReading, selectLiveReadingSource } from '~/features/today/liveReading';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedState } from '~/state/useFocusedState';
import { usePhoneNow } from '~/state/usePhoneNow';
import { spacing } from '~/theme/tokens';
import { SnoozeButton } from './SnoozeButton';

const RING_SIZE_DP = 128;
const RING_STROKE_DP = 11;
/** The width that the text needs, as a multiple of the unit label, which grows with the text size. */
const TEXT_WIDTH_FACTOR = 5.5;

export function LiveReading() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const source = useFocusedState(useShallow(selectLiveReadingSource));
  const now = usePhoneNow(MS_PER_SEC);
  const view = presentLiveReading(source, now, localizer);

  const container = useLayoutWidth();
  const unitLabel = useLayoutWidth();
  const rowWidth = RING_SIZE_DP + spacing.md + unitLabel.width * TEXT_WIDTH_FACTOR;
  const isStacked = container.width > 0 && container.width < rowWidth;
  const layout = isStacked ? stackedStyles : rowStyles;

  return (
    <>
      {/* A stacked reading can be taller than the screen, so the button precedes it. */}
      {view.canSnooze && isStacked && <SnoozeButton />}
      <View
        accessible
        aria-label={view.spokenLabel}
        onLayout={container.onLayout}
        style={layout.container}
      >
        <Ring size={RING_SIZE_DP} strokeWidth={RING_STROKE_DP} {...view.ring}>
          <AppText
            variant="numeral"
            color={view.reading ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1}
            style={styles.numeral}
          >
            {view.reading?.bpm ?? t('today.noValue')}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.5}
            onLayout={unitLabel.onLayout}
          >
            {t('common.bpm')}
          </AppText>
        </Ring>
        <View style={layout.texts}>
          <View style={[styles.pills, layout.pills]}>
            {view.pills.map(({ icon, label, tone }) => (
              <StatusPill key={icon} icon={icon} label={label} tone={tone} />
            ))}
          </View>
          <AppText variant="headline" style={[styles.headline, layout.text]}>
            {view.headline}
          </AppText>
          <AppText variant="secondary" color="textMuted" style={layout.text}>
            {view.details.join('\n')}
          </AppText>
        </View>
      </View>
      {view.canSnooze && !isStacked && <SnoozeButton />}
    </>
  );
}

const styles = StyleSheet.create({
  numeral: { fontSize: 48, fontVariant: ['proportional-nums'], marginBottom: -spacing.xxs },
  pills: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  headline: { paddingTop: spacing.xs, paddingBottom: 2 },
});

const rowStyles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  pills: { justifyContent: 'flex-start' },
  text: { textAlign: 'auto' },
});

const stackedStyles = StyleSheet.create({
  container: { alignItems: 'center' },
  texts: { alignSelf: 'stretch', alignItems: 'center' },
  pills: { justifyContent: 'center' },
  text: { textAlign: 'center' },
});
