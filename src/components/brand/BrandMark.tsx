import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '~/hooks/useColors';
import { brandMark } from '~/theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  const { cornerRadius, limit, pulse } = brandMark;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${brandMark.size} ${brandMark.size}`} aria-hidden>
      <Rect width="100%" height="100%" rx={cornerRadius} fill={colors.accent} />
      <Path d={limit.path} fill={colors.onAccent} opacity={limit.opacity} />
      <Path
        d={pulse.path}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={pulse.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
