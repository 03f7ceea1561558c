import type { ScenarioSurface } from '../../dev/scenarios/scenario';

export interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme?: 'light' | 'dark';
  textScale?: number;
}

const PHONE_SIZE = { width: 390, height: 844 };
const NARROW_PHONE_SIZE = { width: 320, height: 640 };
const SMALL_WATCH_SIZE = { width: 192, height: 192 };
const WIDGET_SIZE = { width: 228, height: 108 };

const WATCH_VARIANTS: Variant[] = [
  { name: 'small', ...SMALL_WATCH_SIZE },
  { name: 'large', width: 227, height: 227 },
  { name: 'large-text', ...SMALL_WATCH_SIZE, textScale: 1.24 },
];

/** Scaled text is not restored, so a variant with `textScale` comes last. */
export const VARIANTS: Record<ScenarioSurface, Variant[]> = {
  phone: [
    { name: 'light', ...PHONE_SIZE },
    { name: 'dark', ...PHONE_SIZE, colorScheme: 'dark' },
    { name: 'narrow', ...NARROW_PHONE_SIZE },
    { name: 'large-text', ...NARROW_PHONE_SIZE, textScale: 2 },
  ],
  watch: WATCH_VARIANTS,
  tile: WATCH_VARIANTS,
  complication: [{ name: 'small', ...SMALL_WATCH_SIZE }],
  widget: [
    { name: 'light', ...WIDGET_SIZE },
    { name: 'dark', ...WIDGET_SIZE, colorScheme: 'dark' },
  ],
};
