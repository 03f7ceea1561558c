import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon. Screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
