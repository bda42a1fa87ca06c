import { useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDF3',
  border: '#DDE3EB',
  fieldBorder: '#8793A4',
  text: '#111827',
  textSecondary: '#556070',
  accent: '#0B5FD9',
  accentSurface: '#E6EFFD',
  onAccent: '#FFFFFF',
  danger: '#C0262D',
  dangerSurface: '#FDECEC',
  warning: '#8A5200',
  warningSurface: '#FFF3DA',
  success: '#17703C',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0D1117',
  surface: '#1A212B',
  surfaceMuted: '#262F3C',
  border: '#2E3947',
  fieldBorder: '#69778A',
  text: '#F1F4F8',
  textSecondary: '#A3AEBD',
  accent: '#7AB0FF',
  accentSurface: '#172B47',
  onAccent: '#0D1117',
  danger: '#FF8A8A',
  dangerSurface: '#3A1D21',
  warning: '#F5C46B',
  warningSurface: '#352A14',
  success: '#6FD598',
};

/** Colors that do not follow the theme: camera overlays, paper and barcodes. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.66)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  highlight: DARK_COLORS.accent,
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const HEADER_HEIGHT = 60;
export const MAX_CONTENT_WIDTH = 720;
/** Limits the system text size in buttons and fields, because iOS goes beyond 300%. */
export const MAX_LABEL_FONT_SCALE = 2;
/** Limits it in bars and fixed-size controls, which would otherwise leave no room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const ANIMATION_DURATION_MS = 200;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  translation: { fontSize: 22, lineHeight: 30 },
  body: { fontSize: 17, lineHeight: 24 },
  secondary: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  price: { fontSize: 40, lineHeight: 48, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
