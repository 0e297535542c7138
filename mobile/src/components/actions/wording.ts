import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { formatDate } from '@shared/format';
import type { SourceQuality } from '@shared/ledger';
import type { MoneyFormat } from '../../hooks/useMoney';

export const SEEN_IN: Record<SourceQuality, string> = {
  registrar: 'Seen in registrar’s file',
  file: 'Seen in a statement',
  typed: 'Seen in the ledger',
};

/** `199.000 units for ₹9,950.00 on 5 Jan 2027` */
export const describeTrade = (
  { units, amountInr, date }: { units: string; amountInr: string; date: string },
  money: MoneyFormat,
): string => `${money.units(units)} units for ${money.rupees(amountInr)} on ${formatDate(date)}`;

/** `Bought for ₹9,950.00`. An action that was reopened or failed claims no more than that its trade is on record. */
export function describeExecuted(action: RecommendationSummary, money: MoneyFormat): string | null {
  const { executed, switchedInto, actionStatus } = action;
  if (!executed) return null;
  const amount = money.rupees(executed.amountInr);
  const [noun, verb] = switchedInto
    ? ['switch', 'Switched']
    : executed.kind === 'buy'
      ? ['purchase', 'Bought for']
      : ['sale', 'Sold for'];
  return actionStatus === 'done' ? `${verb} ${amount}` : `A ${noun} of ${amount} is still on record`;
}
