import Svg, { Circle, Path } from 'react-native-svg';
import type { DayStatus } from '~/features/calendar/presentation';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';

const STATUS_COLORS: Record<DayStatus, ColorRole> = {
  within: 'accent',
  over: 'alert',
  unmonitored: 'textMuted',
};

interface DayStatusMarkProps {
  status: DayStatus;
  /** Replaces the colour of `status`. The shape still tells the statuses apart. */
  color?: ColorRole;
}

export function DayStatusMark({ status, color = STATUS_COLORS[status] }: DayStatusMarkProps) {
  const fill = useColors()[color];
  return (
    <Svg width={10} height={10}>
      {status === 'within' && <Circle cx={5} cy={5} r={3.5} fill={fill} />}
      {status === 'over' && <Path d="M5 0.5 L9.7 8.7 H0.3 Z" fill={fill} />}
      {status === 'unmonitored' && (
        <Path d="M2.5 5 H7.5" stroke={fill} strokeWidth={1.25} strokeLinecap="round" />
      )}
    </Svg>
  );
}
