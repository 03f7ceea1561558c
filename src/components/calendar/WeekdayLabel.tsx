import type { LocalDate } from '~/domain/time';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { ColorRole } from '~/theme/colors';
import { AppText } from '../primitives/AppText';

/** Three letters at this scale still fit a seventh of a 320 dp screen. */
const MAX_FONT_SCALE = 1.35;

interface WeekdayLabelProps {
  date: LocalDate;
  color?: ColorRole;
}

export function WeekdayLabel({ date, color = 'textMuted' }: WeekdayLabelProps) {
  const { formatDate } = useLocalizer();
  return (
    <AppText
      variant="caption"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatDate(date, 'weekday')}
    </AppText>
  );
}
