import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { MIN_TOUCH_TARGET_DP } from '~/theme/tokens';
import { IconBadge } from '../lists/IconBadge';
import { Touchable } from '../primitives/Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, tone, disabled, onPress }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress}>
      <IconBadge icon={icon} tone={tone} size={MIN_TOUCH_TARGET_DP} />
    </Touchable>
  );
}
