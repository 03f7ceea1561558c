import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { StatusPill } from '~/components/cards/StatusPill';
import { Ring } from '~/components/charts/Ring';
import { AppText } from '~/components/primitives/AppText';
import { MS_PER_SEC } from '~/domain/time';
import { presentLiveReading, selectLiveReadingSource } from '~/features/today/liveReading';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNow } from '~/hooks/useNow';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';
import { SnoozeButton } from './SnoozeButton';

const RING_SIZE_DP = 132;
const RING_STROKE_DP = 11;

export function LiveReading() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { clock } = usePhoneRuntime().services;
  const source = usePhoneState(useShallow(selectLiveReadingSource));
  const now = useNow(clock, useIsFocused() ? MS_PER_SEC : null);
  const view = presentLiveReading(source, now, localizer);
  const spokenBpm = view.reading ? [t('common.bpmValue', { bpm: view.reading.bpm })] : [];
  const spokenLabel = [view.label, ...spokenBpm, view.headline, ...view.details].join('. ');

  return (
    <>
      <View accessible aria-label={spokenLabel} style={styles.row}>
        <Ring size={RING_SIZE_DP} strokeWidth={RING_STROKE_DP} {...view.ring}>
          <AppText variant="numeral" maxFontSizeMultiplier={1} style={styles.numeral}>
            {view.reading?.bpm ?? t('today.noValue')}
          </AppText>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {t('common.bpm')}
          </AppText>
        </Ring>
        <View style={styles.texts}>
          <StatusPill icon={view.icon} label={view.label} tone={view.tone} />
          <AppText variant="headline" style={styles.headline}>
            {view.headline}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {view.details.join('\n')}
          </AppText>
        </View>
      </View>
      {view.canSnooze && <SnoozeButton />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  numeral: { letterSpacing: -2, marginBottom: -spacing.xxs },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  headline: { paddingTop: 6 },
});
