import type { FundSummary } from '@shared/contracts/portfolio';
import { type ColorName, SERIES } from '../../theme';

export const FUND_ORDERS = {
  Value: (fund: FundSummary) => fund.currentValueInr,
  Gain: (fund: FundSummary) => fund.totalGainInr,
  XIRR: (fund: FundSummary) => fund.xirrPct,
} satisfies Record<string, (fund: FundSummary) => string | null>;
export type FundOrder = keyof typeof FUND_ORDERS;

/** Highest first, and those without the figure last. */
export function sortFunds(funds: readonly FundSummary[], order: FundOrder): FundSummary[] {
  const rank = (fund: FundSummary): number => Number(FUND_ORDERS[order](fund) ?? -Number.MAX_SAFE_INTEGER);
  return [...funds].sort((a, b) => rank(b) - rank(a));
}

/** The largest slices each get a colour, and the rest are grey. */
export const colorOfRank = (rank: number): ColorName => SERIES[rank] ?? 'grey';
