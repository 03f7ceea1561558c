import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import type { EpisodeTag } from '~/domain/annotations';
import { TAG_ICONS } from '~/features/annotations/tagIcons';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';

interface TagButtonProps {
  tag: EpisodeTag;
  hint: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TagButton({ tag, hint, isSelected, onPress }: TagButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`annotations.tags.${tag}`);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
    >
      {isSelected ? (
        <View style={[styles.chip, { backgroundColor: colors.accentContainer }]}>
          <Icon name={TAG_ICONS[tag]} size={18} color="accent" />
          <AppText variant="secondary" weight="semibold" color="accent">
            {label}
          </AppText>
          <Icon name="close" size={16} color="accent" />
        </View>
      ) : (
        <View style={styles.option}>
          <Icon name={TAG_ICONS[tag]} size={18} color="accent" />
          <AppText variant="chartLabel" color="textMuted">
            {label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
