import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import { useColors } from '~/hooks/useColors';
import type { IconName } from '~/theme/icons';
import { radii, spacing } from '~/theme/tokens';
import type { TabParams } from './routes';

/** The largest scale at which all four labels fit a screen of 320 dp. */
const MAX_LABEL_SCALE = 1.5;

interface TabButtonProps {
  name: keyof TabParams;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, icon, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`app.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textMuted';
  const backgroundColor = isSelected ? colors.accentContainer : colors.surface;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.list,
  },
});
