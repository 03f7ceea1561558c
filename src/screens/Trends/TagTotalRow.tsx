import { StyleSheet, View } from 'react-native';
import { IconBadge } from '~/components/lists/IconBadge';
import { AppText } from '~/components/primitives/AppText';
import { TAG_ICONS } from '~/features/annotations/tagIcons';
import type { TagTotalView } from '~/features/trends/tagTotals';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';

const BAR_HEIGHT_DP = 6;

export function TagTotalRow({ row }: { row: TagTotalView }) {
  const { tag, label, duration, fraction } = row;
  const colors = useColors();

  return (
    <View accessible aria-label={`${label}, ${duration}`} style={styles.row}>
      <IconBadge icon={TAG_ICONS[tag]} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="secondary" weight="semibold">
            {label}
          </AppText>
          <AppText variant="secondary" weight="semibold">
            {duration}
          </AppText>
        </View>
        <View
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, gap: spacing.xxs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  bar: { minWidth: BAR_HEIGHT_DP, height: BAR_HEIGHT_DP, borderRadius: radii.round },
});
