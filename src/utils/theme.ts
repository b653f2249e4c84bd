export type ColorScheme = 'light' | 'dark';
export type ThemeMode = 'system' | ColorScheme;

const SHARED_COLORS = {
  outline: '#7A8CA6',
  brandFill: '#5E61F0',
  positiveFill: '#08845B',
  negativeFill: '#E11D48',
  cautionFill: '#F59E0B',
  changeFill: '#C75005',
  onFill: '#FFFFFF',
  onCaution: '#0F172A',
  /** Darkens a fill, as behind the header's sync capsule. */
  shade: '#00000033',
  /** Lightens a fill. */
  highlight: '#FFFFFF29',
  scrim: '#020617A6',
  /** Behind photos and the camera preview. */
  viewfinder: '#020617',
  /** Receipts and QR codes are dark on white in both schemes. */
  paper: '#FFFFFF',
  paperInk: '#0F172A',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  canvas: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#F1F5F9',
  track: '#E2E8F0',
  ink: '#0F172A',
  inkMuted: '#5B6A80',
  hairline: '#DBEAFE',
  brandInk: '#4F46E5',
  brandWash: '#EFF0FE',
  positiveInk: '#047857',
  positiveWash: '#E7F8F2',
  negativeInk: '#BE123C',
  negativeWash: '#FEECEF',
  cautionInk: '#B45309',
  cautionWash: '#FEF5E7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  canvas: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  track: '#334155',
  ink: '#F1F5F9',
  inkMuted: '#A3B0C2',
  hairline: '#1E3A8A',
  brandInk: '#A5B4FC',
  brandWash: '#293358',
  positiveInk: '#34D399',
  positiveWash: '#1C4046',
  negativeInk: '#FDA4AF',
  negativeWash: '#402D41',
  cautionInk: '#FBBF24',
  cautionWash: '#403C33',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Each value is the font's file name (Android) and PostScript name (iOS). */
export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
};

export const SHADOWS = {
  card: {boxShadow: '0 1px 3px rgba(15, 23, 42, 0.05)'},
  floating: {boxShadow: '0 6px 16px rgba(15, 23, 42, 0.28)'},
};

/** The window width from which screens may show two panes. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const CONTENT_MAX_WIDTH = 720;

/** Converts a token to its class suffix: `inkMuted` to `ink-muted`. */
export function getColorName(token: string): string {
  return token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

export function getColorVariable(token: string): `--${string}` {
  return `--color-${getColorName(token)}`;
}
