import type { Settings } from '~/domain/settings';
import { MIN_PER_HOUR, MS_PER_DAY, MS_PER_MIN } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';

export type QuietHours = NonNullable<Settings['quietHours']>;

const MIN_PER_DAY = MS_PER_DAY / MS_PER_MIN;
const STEP_MIN = 15;

export const DEFAULT_QUIET_HOURS: QuietHours = {
  startMin: 22 * MIN_PER_HOUR,
  endMin: 7 * MIN_PER_HOUR,
};

/** Returns the minutes from one time of day to the next occurrence of another. */
function getIntervalMin(fromMin: number, toMin: number): number {
  return (toMin - fromMin + MIN_PER_DAY) % MIN_PER_DAY;
}

export function describeQuietHours(quietHours: QuietHours | null, localizer: Localizer): string {
  const { t, formatTimeOfDay, formatMinutes } = localizer;
  if (quietHours === null) return t('alertOptions.quietHours.off');

  const { startMin, endMin } = quietHours;
  return t('alertOptions.quietHours.on', {
    startTime: formatTimeOfDay(startMin * MS_PER_MIN),
    endTime: formatTimeOfDay(endMin * MS_PER_MIN),
    duration: formatMinutes(getIntervalMin(startMin, endMin)),
  });
}

/**
 * Returns the stepper of one boundary of `quietHours`. Its `value` counts the steps after the other
 * boundary, so it passes midnight, and `range` keeps the two boundaries apart.
 */
export function presentTimeStepper(
  quietHours: QuietHours,
  boundary: keyof QuietHours,
  { t, formatTimeOfDay }: Localizer,
) {
  const originMin = boundary === 'startMin' ? quietHours.endMin : quietHours.startMin;
  return {
    label: t(`alertOptions.quietHours.${boundary}`),
    valueText: formatTimeOfDay(quietHours[boundary] * MS_PER_MIN),
    value: Math.round(getIntervalMin(originMin, quietHours[boundary]) / STEP_MIN),
    range: { min: 1, max: MIN_PER_DAY / STEP_MIN - 1 },
    getQuietHours: (value: number): QuietHours => ({
      ...quietHours,
      [boundary]: (originMin + value * STEP_MIN) % MIN_PER_DAY,
    }),
  };
}
