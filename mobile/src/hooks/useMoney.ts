import { formatRupees, formatShortRupees, formatUnits } from '@shared/format';
import { usePreference } from '../store/hooks';

export interface MoneyFormat {
  isHidden: boolean;
  rupees: typeof formatRupees;
  short: typeof formatShortRupees;
  /** Units and a public NAV give the amount away, so they hide with it. */
  units: typeof formatUnits;
}

const MASK = '••••';
const SHOWN: MoneyFormat = { isHidden: false, rupees: formatRupees, short: formatShortRupees, units: formatUnits };
const HIDDEN: MoneyFormat = { isHidden: true, rupees: () => `₹${MASK}`, short: () => `₹${MASK}`, units: () => MASK };

/** Formatters for sentences, labels and axes, which obey "Hide amounts". */
export const useMoney = (): MoneyFormat => (usePreference('hideAmounts')[0] ? HIDDEN : SHOWN);
