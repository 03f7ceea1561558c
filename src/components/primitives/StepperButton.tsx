import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clampToRange, type Range } from '~/domain/range';
import { useColors } from '~/hooks/useColors';
import { MIN_TOUCH_TARGET_DP, radii } from '~/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

const DIRECTIONS = {
  decrease: { icon: 'remove', step: -1 },
  increase: { icon: 'add', step: 1 },
} as const;

interface StepperButtonProps {
  direction: keyof typeof DIRECTIONS;
  /** The name of the value, spoken as "Increase <name>". */
  name: string;
  value: number;
  range: Range;
  /** Called at each step: once for a tap, repeatedly during a hold. */
  onChange: (value: number) => void;
  /** Called once with the final value when the tap or the hold ends. */
  onRelease?: (value: number) => void;
}

export function StepperButton({
  direction,
  name,
  value,
  range,
  onChange,
  onRelease,
}: StepperButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const { icon, step } = DIRECTIONS[direction];
  const nextValue = clampToRange(value + step, range);
  const canStep = nextValue !== value;

  const repeatStep = useEffectEvent(() => onChange(nextValue));
  useEffect(() => {
    if (!isHeld || !canStep) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld, canStep]);

  function stepOnce(): void {
    onChange(nextValue);
    onRelease?.(nextValue);
  }

  function endHold(): void {
    if (!isHeld) return;
    setIsHeld(false);
    onRelease?.(value);
  }

  return (
    <Touchable
      aria-label={t(`common.${direction}`, { name })}
      // A held button stays enabled at the end of the range, so that it still reports the release.
      disabled={!canStep && !isHeld}
      delayLongPress={HOLD_DELAY_MS}
      onPress={stepOnce}
      onLongPress={() => setIsHeld(true)}
      onPressOut={endHold}
      style={[styles.button, { backgroundColor: colors.accentContainer }]}
    >
      <Icon name={icon} size={24} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    borderRadius: radii.round,
  },
});
