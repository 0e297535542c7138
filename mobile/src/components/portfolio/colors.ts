import type { AssetClass } from '@shared/allocation';
import type { ColorName } from '../../theme';

const CLASS_COLORS: Record<AssetClass, ColorName> = {
  Equity: 'blue',
  Debt: 'teal',
  'Gold and silver': 'amber',
  Hybrid: 'violet',
  International: 'rose',
  Other: 'olive',
};

/** An asset class has one colour on every screen. Funds with no class are grey. */
export const colorOfClass = (label: string): ColorName => CLASS_COLORS[label as AssetClass] ?? 'grey';
