import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Ring } from '~/components/charts/Ring';
import { MS_PER_SEC } from '~/domain/time';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNow } from '~/hooks/useNow';
import { WatchText } from '../../components/WatchText';
import { presentReadout } from '../../features/live/presentation';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';
import { StatusLabel } from './StatusLabel';

const RING_SIZE_DP = 186;
const RING_STROKE_WIDTH_DP = 7;

/** The part of the dial that a reading changes. `children` follow it and do not render with it. */
export function LiveReadout({ children }: { children: ReactNode }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { clock } = useWatchRuntime().services;
  const scale = useScreenScale();
  const source = useVisibleState(
    useShallow(({ monitor, latestReading, settings, isStartBlocked }) => ({
      monitor,
      latestReading,
      settings,
      isStartBlocked,
    })),
  );
  const now = useNow(clock, source.monitor.phase === 'off' ? null : MS_PER_SEC);
  const readout = presentReadout(source, now, localizer);
  const { label, icon, tone, reading, ring, detail, quietEndTime } = readout;

  return (
    <Ring
      size={Math.floor(RING_SIZE_DP * scale)}
      strokeWidth={RING_STROKE_WIDTH_DP * scale}
      {...ring}
    >
      <View style={styles.readout}>
        <StatusLabel label={label} icon={icon} tone={tone} isQuiet={quietEndTime !== null} />
        <WatchText
          variant="numeral"
          color={reading ? 'text' : 'textMuted'}
          aria-label={reading ? t('common.bpmValue', { bpm: reading.bpm }) : t('watch.live.noBpm')}
          allowFontScaling={false}
          style={styles.numeral}
        >
          {reading ? reading.bpm : t('watch.live.bpmPlaceholder')}
        </WatchText>
        <WatchText variant="detail" color="textMuted">
          {detail}
        </WatchText>
        {children}
      </View>
    </Ring>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: 1, marginBottom: '18%' },
  // Digits leave the font's ascent and descent empty.
  numeral: { marginVertical: -8 },
});
