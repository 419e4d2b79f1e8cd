// The design tokens of LOOK.md. tailwind.config.ts loads this file in Node, so it has no imports.

const LIGHT_COLORS = {
  accent: '#FF5A5F',
  accentStrong: '#D6303F',
  accentText: '#D6303F',
  accentSoft: '#FFF0EE',
  background: '#F7F7F7',
  surface: '#FFFFFF',
  muted: '#F5F5F4',
  border: '#E5E7EB',
  primary: '#1C1917',
  secondary: '#57534E',
  inactive: '#717171',
  fair: '#047857',
  fairSoft: '#ECFDF5',
  reminder: '#B45309',
  reminderSoft: '#FEF3C7',
  error: '#B91C1C',
  errorSoft: '#FEF2F2',
  white: '#FFFFFF',
  black: '#000000',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  accentText: '#FF8589',
  accentSoft: '#3B1719',
  background: '#0C0A09',
  surface: '#1C1917',
  muted: '#292524',
  border: '#3A3532',
  primary: '#FAFAF9',
  secondary: '#D6D3D1',
  inactive: '#A8A29E',
  fair: '#6EE7B7',
  fairSoft: '#022C22',
  reminder: '#FCD34D',
  reminderSoft: '#451A03',
  error: '#FCA5A5',
  errorSoft: '#450A0A',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_SIZES = {
  display: { fontSize: 40, lineHeight: 48 },
  title: { fontSize: 28, lineHeight: 34 },
  headline: { fontSize: 22, lineHeight: 28 },
  header: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const RADII = { control: 8, tile: 12, card: 16, bubble: 18, sheet: 20 };
export const GUTTER = 16;
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
