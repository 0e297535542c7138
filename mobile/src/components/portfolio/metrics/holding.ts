import type { Figures, FundPerformance, PortfolioPerformance } from '@shared/contracts/portfolio';
import { formatCount, formatDate, formatNav, NO_FIGURE } from '@shared/format';
import type { MoneyFormat } from '../../../hooks/useMoney';
import { type Metric, isZero } from './metric';

export const navText = (nav: string | null): string => (nav === null ? NO_FIGURE : formatNav(nav));

/** A folio's short suffix, as in `12344821/90`, is only check digits. */
export function describeFolio(folio: string): string {
  const ending = folio.match(/\d{4}(?!\d)/)?.[0];
  return ending ? `Folio ending ${ending}` : `Folio ${folio}`;
}

/** `Equity · Flexi Cap · Folio ending 4821` */
export function describeFund({ assetClass, category, folio, closed }: FundPerformance): string {
  const facts = [assetClass, category, folio && describeFolio(folio), closed && 'Closed'];
  return [...new Set(facts)].filter(Boolean).join(' · ');
}

function valueExplanation(subject: PortfolioPerformance | FundPerformance, money: MoneyFormat): string {
  const value = money.rupees(subject.currentValueInr);
  if ('funds' in subject) {
    const held = subject.funds.filter(({ units }) => !isZero(units)).length;
    const inTransit = isZero(subject.inTransitInr)
      ? ''
      : ` The value includes ${money.rupees(subject.inTransitInr)} that is being switched between funds.`;
    return held === 0
      ? `You hold no units now. What your funds earned is in your total gain.${inTransit}`
      : `You hold ${formatCount(held, 'fund')}, worth ${value} on ${formatDate(subject.asOf)}. A fund’s value is its units times its NAV as of that day.${inTransit}`;
  }
  const { units, nav, navDate } = subject;
  if (isZero(units)) return 'You hold no units of this fund now. What it earned is in your total gain.';
  return nav === null || navDate === null
    ? 'This fund has no NAV yet, so its units can’t be valued.'
    : `Your ${money.units(units)} units at ${formatNav(nav)}, the NAV of ${formatDate(navDate)}, come to ${value}.`;
}

export const currentValue = (subject: PortfolioPerformance | FundPerformance, money: MoneyFormat): Metric => ({
  label: 'Current value',
  text: money.rupees(subject.currentValueInr),
  explanation: valueExplanation(subject, money),
});

export function buildCostMetrics(
  { costInr, fifoCostInr }: Figures,
  money: MoneyFormat,
): [average: Metric, fifo: Metric] {
  return [
    {
      label: 'Cost of units held',
      text: money.rupees(costInr),
      explanation:
        `The units that you hold cost ${money.rupees(costInr)}. Each purchase adds its amount, and each sale takes ` +
        'away its units at their average cost.',
    },
    {
      label: 'FIFO cost',
      text: money.rupees(fifoCostInr),
      explanation:
        `If each sale takes your oldest units first, as a registrar’s statement does, the units left cost ` +
        `${money.rupees(fifoCostInr)}, against ${money.rupees(costInr)} at average cost. Your total gain is the same either way.`,
    },
  ];
}

export function buildHoldingMetrics(fund: FundPerformance, money: MoneyFormat): Metric[] {
  const { units, nav, navDate, averageCost, costInr, sipInstalments } = fund;
  const metrics: Metric[] = [
    {
      label: 'Units held',
      text: money.units(units),
      explanation: `After ${formatCount(fund.transactionCount, 'transaction')}, the units that came in less those that went out leave ${money.units(units)}.`,
    },
    {
      label: navDate ? `NAV on ${formatDate(navDate)}` : 'NAV',
      text: navText(nav),
      explanation: navDate
        ? `One unit was worth ${navText(nav)} on ${formatDate(navDate)}. That is the fund’s net asset value.`
        : 'No NAV has been recorded for this fund yet.',
    },
    {
      label: 'Average cost',
      text: averageCost === null ? NO_FIGURE : money.unitCost(averageCost),
      explanation:
        averageCost === null
          ? 'You hold no units, so there is no average. A new purchase starts it afresh.'
          : `A cost of ${money.rupees(costInr)} over ${money.units(units)} units is ${money.unitCost(averageCost)} a unit. They are in gain while the NAV is above that.`,
    },
    ...buildCostMetrics(fund, money),
  ];
  const instalments = {
    label: `SIP so far · ${sipInstalments.count}`,
    text: money.rupees(sipInstalments.amountInr),
    explanation: `You have paid ${formatCount(sipInstalments.count, 'SIP instalment')} into this fund, ${money.rupees(sipInstalments.amountInr)} in all.`,
  };
  return sipInstalments.count > 0 ? [...metrics, instalments] : metrics;
}
