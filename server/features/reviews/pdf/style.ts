import type { Weight } from './fonts';

/** The light theme of LOOK.md, in points. */
export const INK = {
  text: '#23262d',
  muted: '#6a6e76',
  hairline: '#e5e7ea',
  well: '#f0f1f3',
  amber: '#f5a623',
  onAmber: '#241a06',
  accent: '#96640f',
  accentTint: '#fef4e5',
  chartLine: '#c78300',
  gain: '#027d65',
  loss: '#c43a2c',
  info: '#4471a0',
  teal: '#1fb393',
  blue: '#5f8fc0',
  violet: '#8e6fb8',
  rose: '#d0709a',
  olive: '#8a9a3c',
  grey: '#909194',
} as const;
export type Ink = keyof typeof INK;

export interface TextStyle {
  size: number;
  weight?: Weight;
  ink?: Ink;
}

export const TYPE = {
  hero: { size: 25, weight: 'bold' },
  title: { size: 21, weight: 'bold' },
  heading: { size: 11.5, weight: 'bold' },
  lead: { size: 10.5 },
  body: { size: 9 },
  cell: { size: 8.5 },
  caption: { size: 8.5, ink: 'muted' },
  label: { size: 8, ink: 'muted' },
  small: { size: 7, ink: 'muted' },
} as const satisfies Record<string, TextStyle>;

export const lineHeightOf = ({ size }: TextStyle): number => size * 1.4;

export const inkOfGain = (gain: bigint): Ink => (gain > 0n ? 'gain' : gain < 0n ? 'loss' : 'text');

/** A4 */
export const PAGE = { left: 40, right: 555, width: 515, top: 72, bottom: 782 } as const;
