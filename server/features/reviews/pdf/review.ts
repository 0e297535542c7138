import type { TargetShares } from '@shared/allocation';
import type { Firm } from '@shared/contracts/firm';
import type { Holder } from '@shared/contracts/holders';
import type { Holding } from '@shared/contracts/holdings';
import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { SipStatus } from '@shared/contracts/sips';
import { addDays, type IsoDate } from '@shared/dates';
import type { Paise } from '@shared/decimal';
import { formatDate, formatDayMonth } from '@shared/format';

/** From one day's close to another's. With no opening, it runs from the very start. */
export interface Period {
  opensOn: IsoDate | null;
  closesOn: IsoDate;
}

export interface SipInPeriod {
  fundName: string;
  holderId: string;
  status: SipStatus;
  isQuarterly: boolean;
  monthly: Paise;
  paidCount: number;
  expectedCount: number;
  paid: Paise;
}

/** All that the PDF says. */
export interface Review {
  firm: Firm;
  clientName: string;
  advisorName: string;
  preparedOn: IsoDate;
  period: Period;
  /** Those whom it covers. */
  holders: Holder[];
  isEveryone: boolean;
  note: string | null;
  portfolio: PortfolioPerformance;
  target: { shares: TargetShares; agreedOn: IsoDate } | null;
  /** Everything but mutual funds. */
  otherHoldings: Holding[];
  sips: SipInPeriod[];
  advice: RecommendationSummary[];
}

/** `1 Apr to 31 Dec 2026` */
export function describePeriod({ period: { opensOn, closesOn }, portfolio }: Review): string {
  const first = opensOn ? addDays(opensOn, 1) : portfolio.firstDate;
  if (!first || first >= closesOn) return formatDate(closesOn);
  const isOneYear = first.slice(0, 4) === closesOn.slice(0, 4);
  return `${isOneYear ? formatDayMonth(first) : formatDate(first)} to ${formatDate(closesOn)}`;
}
