import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '~/components/primitives/Icon';
import type { MonitorEvent, Stored } from '~/domain/records';
import { getSpokenEventLabel, presentEvent } from '~/features/log/eventPresentation';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { TONE_ROLES } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import { useScreenScale } from '../../hooks/useDiameter';

const ICON_SIZE_DP = 16;

export const EventChip = memo(function EventChip({ event }: { event: Stored<MonitorEvent> }) {
  const colors = useColors();
  const scale = useScreenScale();
  const view = presentEvent(event, useLocalizer());
  return (
    <View
      accessible
      aria-label={getSpokenEventLabel(view)}
      style={[styles.chip, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={view.icon} size={ICON_SIZE_DP * scale} color={TONE_ROLES[view.tone].text} />
      <View style={styles.texts}>
        <WatchText weight="semibold">{view.shortLabel}</WatchText>
        <WatchText variant="detail" color="textMuted">
          {view.time}
        </WatchText>
      </View>
      <WatchText variant="label">{view.bpm}</WatchText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: '8%',
    marginVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
