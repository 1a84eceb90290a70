/** The design tokens. tailwind.config.js exposes each colour as a class, such as bg-surface. */
export const LIGHT_COLORS = {
  background: '#F6F6F9',
  surface: '#FFFFFF',
  muted: '#ECEDF2',
  border: '#D3D6DF',
  shadow: '#0A1628',
  'tab-edge': '#0A1628',
  'grid-line': '#6B748829',
  scrim: '#0A1628A6',
  foreground: '#0A1628',
  secondary: '#4A5468',
  placeholder: '#6B7488',
  focus: '#1B6EF3',
  primary: '#0A1628',
  'on-primary': '#FFFFFF',
  hero: '#0A1628',
  'on-hero': '#FFFFFF',
  'hero-secondary': '#BCC7DC',
  'hero-muted': '#2F4770',
  accent: '#FDC425',
  'on-accent': '#0A1628',
  success: '#146C3A',
  'success-container': '#DDF5E6',
  warning: '#8A4B00',
  'warning-container': '#FFF0C9',
  danger: '#B3261E',
  'danger-container': '#FFE3E0',
  day: '#FDC425',
  night: '#1E3A5F',
  travel: '#7BD0FF',
  leave: '#7FDDA8',
  sick: '#FF9F94',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ThemeName = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0B0D12',
  surface: '#161A22',
  muted: '#222834',
  border: '#343C4C',
  shadow: '#000000',
  'tab-edge': '#343C4C',
  scrim: '#000000B3',
  foreground: '#F1F3F7',
  secondary: '#A9B2C3',
  placeholder: '#8791A5',
  focus: '#7BD0FF',
  primary: '#FDC425',
  'on-primary': '#0A1628',
  hero: '#10264A',
  success: '#7BE0A6',
  'success-container': '#12301F',
  warning: '#FFD166',
  'warning-container': '#382A06',
  danger: '#FFB4AB',
  'danger-container': '#431613',
  night: '#3F63A8',
};

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorToken; foreground: ColorToken }> = {
  neutral: { background: 'muted', foreground: 'secondary' },
  success: { background: 'success-container', foreground: 'success' },
  warning: { background: 'warning-container', foreground: 'warning' },
  danger: { background: 'danger-container', foreground: 'danger' },
};

export const FONT_FAMILIES = {
  regular: 'Lexend_400Regular',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
  extrabold: 'Lexend_800ExtraBold',
};

export const WIDE_LAYOUT_MIN_WIDTH = 1024;
export const MOTION_DURATION_MS = 240;
