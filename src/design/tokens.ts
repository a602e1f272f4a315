import type { TextStyle } from 'react-native';

export const colorTokens = {
  primary: '#0C5A66',
  primaryDark: '#08414B',
  primarySoft: '#E3F1F2',
  success: '#0A7552',
  successSoft: '#E0F5EB',
  danger: '#BE2D2D',
  dangerSoft: '#FDECEA',
  dangerSurface: '#FFF7F6',
  dangerOutline: '#F6CFCA',
  warning: '#8F5400',
  warningSoft: '#FFF2DA',
  info: '#1B62A8',
  infoSoft: '#E1EFFC',
  accent: '#6444B8',
  accentSoft: '#EEE9FF',
  neutral: '#52696F',
  neutralSoft: '#EAF1F1',
  background: '#F5F9F9',
  surface: '#FFFFFF',
  text: '#10282E',
  divider: '#DCE7E8',
  outline: '#C3D3D5',
  textOnDark: '#BFDADD',
  progressOnDark: '#8FE8CB',
  dangerOnDark: '#FFB3A6',
  dividerOnDark: '#2B5C65',
  backdrop: 'rgba(8, 37, 43, 0.55)',
} as const;

export type ColorName = keyof typeof colorTokens;

/** A tone names a strong color and its `Soft` counterpart. */
export type Tone = 'primary' | 'success' | 'danger' | 'warning' | 'info' | 'accent' | 'neutral';

export function getSoftColor(tone: Tone): string {
  return colorTokens[`${tone}Soft`];
}

export const spaceTokens = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpaceName = keyof typeof spaceTokens;

export const radiusTokens = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizeTokens = { touchTarget: 44, field: 50, button: 52, addButton: 56 } as const;

export const shadowTokens = {
  card: '0 2px 8px rgba(16, 40, 46, 0.07)',
  raised: '0 4px 14px rgba(8, 65, 75, 0.2)',
} as const;

/** One family per weight: with `fontWeight`, Android falls back to the system font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  display: 'Montserrat_700Bold',
} as const;

export const textTokens = {
  title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  emphasis: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  pill: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textTokens;
