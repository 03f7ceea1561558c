export const lightColors = {
  background: '#F6F2EA',
  surface: '#FFFDF8',
  surfaceMuted: '#EFE9DE',
  border: '#E6DFD2',
  text: '#1A1F24',
  textMuted: '#5B6168',
  accent: '#1E6B64',
  accentContainer: '#E1EEEA',
  onAccent: '#FFFDF8',
  warning: '#B07A1A',
  warningText: '#855711',
  warningContainer: '#F5EAD5',
  alert: '#A8402E',
  alertContainer: '#F5E2DC',
  info: '#4A5590',
  infoContainer: '#E6E8F4',
  scrim: '#1A1F2480',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: '#0F1317',
  surface: '#171D22',
  surfaceMuted: '#232A30',
  border: '#262D33',
  text: '#F3EFE7',
  textMuted: '#AEB3B8',
  accent: '#7CC4B8',
  accentContainer: '#17332F',
  onAccent: '#0F1317',
  warning: '#E6C27F',
  warningText: '#E6C27F',
  warningContainer: '#31281A',
  alert: '#EE8F7B',
  alertContainer: '#3A201B',
  info: '#A3ADE6',
  infoContainer: '#232842',
  scrim: '#000000A6',
};

export const watchColors: Colors = { ...darkColors, background: '#000000' };

/** The meaning of a status, which selects its colours. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'alert' | 'info';

/** For each tone: the colour of shapes, of text and icons, and of the area behind that text. */
export const TONE_ROLES: Record<Tone, { fill: ColorRole; text: ColorRole; container: ColorRole }> =
  {
    neutral: { fill: 'textMuted', text: 'textMuted', container: 'surfaceMuted' },
    accent: { fill: 'accent', text: 'accent', container: 'accentContainer' },
    warning: { fill: 'warning', text: 'warningText', container: 'warningContainer' },
    alert: { fill: 'alert', text: 'alert', container: 'alertContainer' },
    info: { fill: 'info', text: 'info', container: 'infoContainer' },
  };
