import { formatNav, formatRupees, formatShortRupees, formatUnits, formatWholeRupees } from '@shared/format';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { MASK, maskAmounts } from '../lib/maskAmounts';
import { usePreference } from '../store/hooks';

export interface MoneyFormat {
  isHidden: boolean;
  rupees: typeof formatRupees;
  whole: typeof formatWholeRupees;
  short: typeof formatShortRupees;
  /** Units and a public NAV give the amount away, so they hide with it. */
  units: typeof formatUnits;
  /** What the client paid for a unit, which unlike a NAV is their own. */
  unitCost: typeof formatNav;
  /** Text that someone wrote. `Text` does this to all that it shows. */
  words: (text: string) => string;
}

const SHOWN: MoneyFormat = {
  isHidden: false,
  rupees: formatRupees,
  whole: formatWholeRupees,
  short: formatShortRupees,
  units: formatUnits,
  unitCost: formatNav,
  words: (text) => text,
};

const maskRupees = (): string => `₹${MASK}`;
const HIDDEN: MoneyFormat = {
  isHidden: true,
  rupees: maskRupees,
  whole: maskRupees,
  short: maskRupees,
  units: () => MASK,
  unitCost: maskRupees,
  words: maskAmounts,
};

const MoneyContext = createContext(SHOWN);

export function MoneyProvider({ children }: { children: ReactNode }): ReactElement {
  return <MoneyContext value={usePreference('hideAmounts')[0] ? HIDDEN : SHOWN}>{children}</MoneyContext>;
}

/** Sets "Hide amounts" aside, around what someone is asked to confirm. */
export function AmountsShown({ children }: { children: ReactNode }): ReactElement {
  return <MoneyContext value={SHOWN}>{children}</MoneyContext>;
}

/** Formatters for sentences, labels and axes, which obey "Hide amounts". */
export const useMoney = (): MoneyFormat => useContext(MoneyContext);
