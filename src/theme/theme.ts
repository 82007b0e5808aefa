import type {TextStyle} from 'react-native';

const sharedColors = {
  accent: '#5B5EEF',
  accentDark: '#4338CA',
  onAccent: '#FFFFFF',
  /** The fill of a control on an accent background. */
  accentControl: '#4749BF',
  onAccentSuccess: '#6EE7B7',
  onAccentWarning: '#FCD34D',
  /** The fill of a destructive control, under white text. */
  danger: '#BE123C',
  backdrop: 'rgba(2, 6, 23, 0.64)',
};

const darkColors = {
  ...sharedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#334155',
  border: '#1E3A8A',
  inputBorder: '#475569',
  textPrimary: '#F1F5F9',
  textSecondary: '#94A3B8',
  accentText: '#A5B4FC',
  neutralText: '#CBD5E1',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#FB7185',
};

export type ColorName = keyof typeof darkColors;
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Backgrounds on which the tone's `COLOR_BY_TONE` text keeps a contrast of 4.5:1. */
  tints: Record<Tone, string>;
}

export const COLOR_BY_TONE: Record<Tone, ColorName> = {
  neutral: 'neutralText',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  error: 'error',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: {
    neutral: '#334155',
    accent: '#283159',
    success: '#214146',
    warning: '#3D3E38',
    error: '#382F43',
  },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...sharedColors,
    background: '#F8FAFC',
    surface: '#FFFFFF',
    surfaceRaised: '#E2E8F0',
    border: '#DBEAFE',
    inputBorder: '#CBD5E1',
    textPrimary: '#0F172A',
    textSecondary: '#64748B',
    accentText: '#4F46E5',
    neutralText: '#475569',
    success: '#047857',
    warning: '#92400E',
    error: '#BE123C',
  },
  tints: {
    neutral: '#EBEEF2',
    accent: '#E7E7FD',
    success: '#E0F2EB',
    warning: '#F6EAE1',
    error: '#F8E2E7',
  },
};

export const radii = {
  badge: 8,
  input: 12,
  button: 16,
  tile: 16,
  card: 20,
  panel: 24,
  sheet: 32,
  round: 999,
} as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const sizes = {
  touchTarget: 44,
  control: 56,
  header: 64,
  rail: 88,
} as const;

export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 56, lineHeight: 68},
  headline: {fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38},
  title: {fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22},
  strong: {fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  button: {
    fontFamily: fonts.extraBold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const FLOATING_SHADOW = '0 6px 20px rgba(2, 6, 23, 0.3)';

export const TRANSITION_DURATION_MS = 180;

/** The largest system font scale at which the layouts still fit. */
export const MAX_FONT_SCALE = 1.6;
