/** An interval that includes both ends. */
export interface Range {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
