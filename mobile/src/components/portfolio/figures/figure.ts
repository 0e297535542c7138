import { formatPercent } from '@shared/format';
import type { MoneyFormat } from '../../../hooks/useMoney';
import type { ColorName } from '../../../theme';
import { gainColor } from '../../ui/Money';

/** A number as a client reads it, with the sentence that a tap on it shows. */
export interface Figure {
  label: string;
  text: string;
  color?: ColorName;
  note?: string;
  explanation: string;
}

type Shown = Pick<Figure, 'text' | 'color'>;

export const asGain = (amount: string, money: MoneyFormat): Shown => ({
  text: money.rupees(amount, { signed: true }),
  color: gainColor(amount),
});

export const asReturn = (percent: string | null): Shown => ({
  text: formatPercent(percent, { signed: true }),
  color: gainColor(percent),
});

export const isZero = (figure: string): boolean => Number(figure) === 0;
export const isNegative = (figure: string): boolean => Number(figure) < 0;
export const unsigned = (figure: string): string => figure.replace('-', '');

/** `a gain of ₹800.00`, `a loss of ₹800.00` */
export const gainOrLoss = (amount: string, money: MoneyFormat): string =>
  isZero(amount) ? 'no gain or loss' : `a ${isNegative(amount) ? 'loss' : 'gain'} of ${money.rupees(unsigned(amount))}`;
