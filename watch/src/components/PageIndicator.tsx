import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { opacities, radii, spacing } from '~/theme/tokens';

const DOT_SIZE_DP = 5;

interface PageIndicatorProps {
  pageCount: number;
  selectedIndex: number;
}

export function PageIndicator({ pageCount, selectedIndex }: PageIndicatorProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('watch.pageIndicator', { pageNumber: selectedIndex + 1, pageCount })}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.text },
            index !== selectedIndex && styles.unselectedDot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: DOT_SIZE_DP,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  dot: { width: DOT_SIZE_DP, height: DOT_SIZE_DP, borderRadius: radii.round },
  unselectedDot: { opacity: opacities.disabled },
});
