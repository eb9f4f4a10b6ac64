import type { TextStyle } from 'react-native';

function createTextStyle(fontSize: number, fontWeight: TextStyle['fontWeight']) {
  return { fontSize, fontWeight, lineHeight: Math.round(fontSize * 1.3) };
}

const OVERLINE_STYLE = { letterSpacing: 1, textTransform: 'uppercase' } as const;

export const standardTypography = {
  hero: createTextStyle(28, '900'),
  header: createTextStyle(24, '900'),
  title: createTextStyle(18, '800'),
  section: createTextStyle(17, '800'),
  row: createTextStyle(15, '700'),
  body: createTextStyle(15, '400'),
  label: createTextStyle(14, '600'),
  detail: createTextStyle(13, '400'),
  caption: createTextStyle(12, '400'),
  badge: createTextStyle(12, '700'),
  overline: { ...createTextStyle(12, '600'), ...OVERLINE_STYLE },
  tab: createTextStyle(11, '600'),
};

export type Typography = typeof standardTypography;
export type TextVariant = keyof Typography;

export const garageTypography: Typography = {
  hero: createTextStyle(30, '900'),
  header: createTextStyle(26, '900'),
  title: createTextStyle(23, '800'),
  section: createTextStyle(22, '800'),
  row: createTextStyle(20, '700'),
  body: createTextStyle(20, '400'),
  label: createTextStyle(18, '600'),
  detail: createTextStyle(17, '400'),
  caption: createTextStyle(17, '400'),
  badge: createTextStyle(17, '700'),
  overline: { ...createTextStyle(17, '600'), ...OVERLINE_STYLE },
  tab: createTextStyle(17, '600'),
};

export const standardSizes = {
  touchTarget: 48,
  chip: 36,
  smallIcon: 14,
  icon: 20,
  largeIcon: 24,
  heroIcon: 44,
  iconSquare: 36,
  thumbnail: 48,
  maxContentWidth: 720,
};

export type Sizes = typeof standardSizes;

export const garageSizes: Sizes = {
  ...standardSizes,
  touchTarget: 64,
  chip: 56,
  smallIcon: 20,
  icon: 26,
  largeIcon: 28,
  heroIcon: 52,
  iconSquare: 44,
  thumbnail: 56,
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const radii = { tag: 6, thumbnail: 8, control: 12, card: 14, hero: 16, sheet: 20, pill: 999 };

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.24)',
};
