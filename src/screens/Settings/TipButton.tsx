import { StyleSheet } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Touchable } from '~/components/primitives/Touchable';
import { presentTipChoice } from '~/features/tips/presentation';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Tip } from '~/services/tips/tipBilling';
import { radii, spacing } from '~/theme/tokens';

/** Three buttons of this width fit in one row on a 320 dp screen. */
const MIN_WIDTH_DP = 76;

interface TipButtonProps {
  tip: Tip;
  disabled: boolean;
  onPress: () => void;
}

export function TipButton({ tip, disabled, onPress }: TipButtonProps) {
  const colors = useColors();
  const { name, price, spokenLabel } = presentTipChoice(tip, useLocalizer());
  return (
    <Touchable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accentContainer }]}
    >
      <AppText variant="headline" color="accent">
        {price}
      </AppText>
      <AppText variant="caption" color="accent">
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_WIDTH_DP,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
