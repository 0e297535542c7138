const light = {
  page: '#fbfaf7',
  card: '#ffffff',
  well: '#f0f1f3',
  hairline: '#e5e7ea',
  inputBorder: '#909194',
  text: '#23262d',
  muted: '#6a6e76',
  amber: '#f5a623',
  onAmber: '#241a06',
  accent: '#96640f',
  accentTint: '#fef4e5',
  chartLine: '#c78300',
  gain: '#027d65',
  gainTint: '#e4f6f2',
  loss: '#c43a2c',
  lossTint: '#fbeae8',
  info: '#4471a0',
  infoTint: '#ecf2f7',
  teal: '#1fb393',
  blue: '#5f8fc0',
  violet: '#8e6fb8',
  rose: '#d0709a',
  olive: '#8a9a3c',
  clay: '#9c6644',
  grey: '#909194',
  scrim: 'rgba(11, 13, 16, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0b0d10',
  card: '#101317',
  well: '#161a1f',
  hairline: '#1e242b',
  inputBorder: '#5b6269',
  text: '#e8eaed',
  muted: '#9aa3ad',
  amber: '#f5a623',
  onAmber: '#241a06',
  accent: '#f5a623',
  accentTint: '#2b2518',
  chartLine: '#f5a623',
  gain: '#4fc8a6',
  gainTint: '#182928',
  loss: '#e5624b',
  lossTint: '#2a1c1d',
  info: '#74a0c8',
  infoTint: '#1c242c',
  teal: '#4fc8a6',
  blue: '#74a0c8',
  violet: '#9b82c2',
  rose: '#dd86ac',
  olive: '#a5b555',
  clay: '#b57d59',
  grey: '#6f7780',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** The colours of a chart's series, in order. */
export const SERIES = [
  'blue',
  'teal',
  'amber',
  'violet',
  'rose',
  'olive',
  'clay',
  'grey',
] as const satisfies ColorName[];

/** Each meaning's colour for text and icons, and the tint that it stands on. */
export const TONES = {
  neutral: { ink: 'muted', tint: 'well' },
  accent: { ink: 'accent', tint: 'accentTint' },
  gain: { ink: 'gain', tint: 'gainTint' },
  loss: { ink: 'loss', tint: 'lossTint' },
  info: { ink: 'info', tint: 'infoTint' },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const SMALL_PHONE_UNDER = 350;
export const PHONE_UNDER = 600;
/** From this window width the tab bar becomes a side rail. */
export const WIDE_FROM = 900;
export const READABLE_WIDTH = 720;
