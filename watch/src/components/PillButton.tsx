import { StyleSheet, View, type PressableProps } from 'react-native';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { MIN_TOUCH_TARGET_DP, radii, spacing } from '~/theme/tokens';
import { useScreenScale } from '../hooks/useDiameter';
import { WatchText, type WatchTextVariant } from './WatchText';

const MIN_WIDTH_DP = 80;
const MIN_HEIGHT_DP = 34;
const ICON_SIZE_DP = 14;

const VARIANT_ROLES = {
  primary: { background: 'accent', text: 'onAccent' },
  neutral: { background: 'surfaceMuted', text: 'text' },
  info: { background: 'infoContainer', text: 'info' },
} satisfies Record<string, { background: ColorRole; text: ColorRole }>;

interface PillButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_ROLES;
  textVariant?: WatchTextVariant;
}

/** Drawn smaller than its touch target, so that it fits near the edge of the round screen. */
export function PillButton({
  label,
  icon,
  variant = 'primary',
  textVariant = 'label',
  ...pressableProps
}: PillButtonProps) {
  const colors = useColors();
  const scale = useScreenScale();
  const minSize = { minWidth: MIN_WIDTH_DP * scale, minHeight: MIN_HEIGHT_DP * scale };
  const { background, text } = VARIANT_ROLES[variant];
  return (
    <Touchable
      {...pressableProps}
      aria-label={label}
      style={[styles.target, { minHeight: MIN_TOUCH_TARGET_DP * scale }]}
    >
      <View style={[styles.pill, minSize, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={ICON_SIZE_DP * scale} color={text} />}
        <WatchText variant={textVariant} weight="semibold" color={text}>
          {label}
        </WatchText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
