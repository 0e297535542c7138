import { formatPercent } from '@shared/format';
import type { MoneyFormat } from '../../../hooks/useMoney';
import type { ColorName } from '../../../theme';
import { gainColor } from '../../ui/Money';

/** A labelled number for a tile, with the explanation that a tap on it shows. */
export interface Metric {
  label: string;
  text: string;
  color?: ColorName;
  note?: string;
  explanation: string;
}

type MetricDisplay = Pick<Metric, 'text' | 'color'>;

export const displayGain = (amount: string, money: MoneyFormat): MetricDisplay => ({
  text: money.rupees(amount, { signed: true }),
  color: gainColor(amount),
});

export const displayReturn = (percent: string | null): MetricDisplay => ({
  text: formatPercent(percent, { signed: true }),
  color: gainColor(percent),
});

export const isZero = (decimal: string): boolean => Number(decimal) === 0;
export const isNegative = (decimal: string): boolean => Number(decimal) < 0;
export const unsigned = (decimal: string): string => decimal.replace('-', '');

/** `a gain of ₹800.00`, `a loss of ₹800.00` */
export const describeGainOrLoss = (amount: string, money: MoneyFormat): string =>
  isZero(amount) ? 'no gain or loss' : `a ${isNegative(amount) ? 'loss' : 'gain'} of ${money.rupees(unsigned(amount))}`;
