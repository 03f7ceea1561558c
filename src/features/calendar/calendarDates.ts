import { range } from 'd3-array';
import { addDays, getDayDifference, getLocalDate, type LocalDate } from '~/domain/time';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** The most weeks that a month touches. Every grid has this many, so that the sheet never jumps. */
const GRID_WEEK_COUNT = 6;

export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns the `dayCount` days around `date`, in pages counted back from `todayDate`. */
export function getPageRange(date: LocalDate, todayDate: LocalDate, dayCount: number): DateRange {
  const pageIndex = Math.floor(getDayDifference(date, todayDate) / dayCount);
  const lastDate = addDays(todayDate, -pageIndex * dayCount);
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  const ts = Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset);
  return getLocalDate({ ts, utcOffsetMin: 0 });
}

/** Returns the first day of each month in the year of `date`. */
export function listMonthStarts(date: LocalDate): LocalDate[] {
  const monthIndex = new Date(date).getUTCMonth();
  return range(MONTHS_PER_YEAR).map((index) => getMonthStart(date, index - monthIndex));
}

export function getMonthRange(date: LocalDate): DateRange {
  return { firstDate: getMonthStart(date), lastDate: addDays(getMonthStart(date, 1), -1) };
}

/** Returns the whole weeks that show the month of `date`. `firstWeekday` is 0 for Sunday. */
export function listGridWeeks(date: LocalDate, firstWeekday: number): LocalDate[][] {
  const monthStart = getMonthStart(date);
  const weekday = new Date(monthStart).getUTCDay();
  const leadingDayCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return range(GRID_WEEK_COUNT).map((weekIndex) =>
    range(DAYS_PER_WEEK).map((dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
