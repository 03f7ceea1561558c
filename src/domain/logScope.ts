import type { LogScope } from './records';
import type { LocalDate } from './time';

export function isDateInScope(date: LocalDate, scope: LogScope): boolean {
  return scope.type === 'all' || scope.date === date;
}

export function containsScope(outer: LogScope, inner: LogScope): boolean {
  return inner.type === 'day' ? isDateInScope(inner.date, outer) : outer.type === 'all';
}
