import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof palette.light | keyof typeof palette.fixed;
export type ThemeColors = Record<ColorName, string>;

export const themeColors: Record<ColorScheme, ThemeColors> = {
  light: {...palette.light, ...palette.fixed},
  dark: {...palette.dark, ...palette.fixed},
};

/** A status colour that has a matching tint. */
export type Tone =
  | 'neutral'
  | 'season'
  | 'single'
  | 'tailgate'
  | 'success'
  | 'warning'
  | 'danger';

export const toneStyles: Record<Tone, {color: ColorName; tintClass: string}> = {
  neutral: {color: 'muted', tintClass: 'bg-surface-muted'},
  season: {color: 'season', tintClass: 'bg-season-tint'},
  single: {color: 'single', tintClass: 'bg-single-tint'},
  tailgate: {color: 'tailgate', tintClass: 'bg-tailgate-tint'},
  success: {color: 'success', tintClass: 'bg-success-tint'},
  warning: {color: 'warning', tintClass: 'bg-warning-tint'},
  danger: {color: 'danger', tintClass: 'bg-danger-tint'},
};
