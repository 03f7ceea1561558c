import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BrandMark } from '~/components/brand/BrandMark';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { useColors } from '~/hooks/useColors';
import { useNow } from '~/hooks/useNow';
import { TONE_ROLES } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import type { SimulatedPhone } from '../simulatedPhone';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Draws the fake widget's snapshot with the dimensions of `home_widget.xml`. */
export function WidgetPreview({ phone }: { phone: SimulatedPhone }) {
  const { clock, homeWidget } = phone.services;
  const colors = useColors();
  const now = useNow(clock, EXPIRY_CHECK_INTERVAL_MS);
  const content = useStore(homeWidget.store, () => homeWidget.getContent(now.ts));
  if (content === null) return null;

  const { status, body, accessibilityLabel } = content;
  const toneRoles = TONE_ROLES[status.tone];
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.widget, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.header}>
        <BrandMark size={22} />
        <View style={[styles.status, { backgroundColor: colors[toneRoles.container] }]}>
          <Icon name={status.icon} size={14} color={toneRoles.text} />
          <AppText variant="caption" weight="semibold" color={toneRoles.text}>
            {status.label}
          </AppText>
        </View>
      </View>
      {body.type === 'reading' ? (
        <View style={styles.reading}>
          <AppText variant="numeral" allowFontScaling={false} style={styles.bpm}>
            {body.bpm}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {body.unit}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {body.time}
          </AppText>
        </View>
      ) : (
        <View style={styles.message}>
          <AppText weight="semibold">{body.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {body.detail}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: 228,
    minHeight: 108,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  bpm: { fontSize: 44 },
  time: { flex: 1, textAlign: 'right' },
  message: { paddingVertical: spacing.xxs },
});
