const light = {
  page: '#F2F8F6',
  card: '#FFFFFF',
  /** A recessed area, and a pressed row. */
  well: '#E8F4F1',
  /** Dividers only: too faint to mark a control. */
  line: '#D8E7E3',
  outline: '#6E8F88',
  ink: '#17211F',
  muted: '#53645F',
  primary: '#1D7563',
  primarySoft: '#DDF1EC',
  onPrimary: '#FFFFFF',
  danger: '#B0352D',
  dangerSoft: '#FBE8E6',
  onDanger: '#FFFFFF',
  low: '#8A4B00',
  lowSoft: '#FFF1DC',
  inRange: '#1B6B39',
  inRangeSoft: '#E3F4E8',
  high: '#A32B22',
  highSoft: '#FBE8E6',
  urgent: '#B3261E',
  onUrgent: '#FFFFFF',
  inverse: '#17211F',
  onInverse: '#F2F8F6',
  scrim: '#07110F',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0D1715',
  card: '#182623',
  well: '#213330',
  line: '#2C403C',
  outline: '#6F918A',
  ink: '#E6F1EE',
  muted: '#A2B8B2',
  primary: '#62CDB4',
  primarySoft: '#173B34',
  onPrimary: '#06231D',
  danger: '#FF9C92',
  dangerSoft: '#43201D',
  onDanger: '#330B07',
  low: '#F5BE6E',
  lowSoft: '#3D2C12',
  inRange: '#84D6A0',
  inRangeSoft: '#173824',
  high: '#FF9C92',
  highSoft: '#43201D',
  urgent: '#D3362B',
  onUrgent: '#FFFFFF',
  inverse: '#E6F1EE',
  onInverse: '#0D1715',
  scrim: '#000000',
};

/** The strong palettes go with larger text. */
export const PALETTES = {
  light,
  dark,
  lightStrong: { ...light, ink: '#050A09', muted: '#2F3D39', primary: '#125547', outline: '#3F5C56', line: '#A9C2BC' },
  darkStrong: { ...dark, ink: '#FFFFFF', muted: '#D0E0DC', primary: '#86E3CD', outline: '#A2B8B2', line: '#4A645F' },
} satisfies Record<string, Palette>;

export const TYPE_SCALE = {
  caption: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 17, lineHeight: 24 },
  lead: { fontSize: 20, lineHeight: 27 },
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 30, lineHeight: 36 },
  figure: { fontSize: 36, lineHeight: 42 },
  hero: { fontSize: 52, lineHeight: 58 },
};

export type TypeSize = keyof typeof TYPE_SCALE;

export const FONTS = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };
export const LARGER_TEXT_SCALE = 1.2;
export const TOUCH_TARGET = 56;
export const ICON_SIZE = { small: 18, medium: 24, large: 32 };
export const RADIUS = { card: 24, field: 18 };
export const MAX_WIDTH = { page: 720, sheet: 560 };
export const SHADOW = {
  card: { boxShadow: '0 4px 14px rgba(18, 60, 52, 0.09)' },
  floating: { boxShadow: '0 6px 16px rgba(7, 17, 15, 0.28)' },
};

export const kebabCase = (name: string): string => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
export const colorVariable = (name: string): `--${string}` => `--color-${kebabCase(name)}`;
