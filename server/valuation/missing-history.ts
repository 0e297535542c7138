/** Where NAVs are missing, so that a figure would count the gain of other days. */
import type { MissingHistory, UnknownStretch } from '@shared/contracts/portfolio';
import { fromDayNumber } from '@shared/dates';
import type { FundHistory } from './replay';
import { FRESH_NAV_DAYS, indexOn, type NavStep, spanOf } from './navs';
import type { Period } from './period';
import { balanceOn } from './position';
import { navDayOn } from './quotes';

const hasNavAfter = ({ quotes }: FundHistory, day: number, end: number): boolean =>
  (navDayOn(quotes, end) ?? -Infinity) > day;

const isHeldOn = (fundHistory: FundHistory, day: number): boolean => balanceOn(fundHistory, day).units > 0n;

/** The first day after `opening` on which units were transferred at an unknown value, where a later NAV makes that matter. */
export function findUnpricedTransfer(fundHistory: FundHistory, opening: number, end: number): number | undefined {
  for (const [{ row }, { isKnown }] of fundHistory.transfers)
    if (!isKnown && row.day > opening && hasNavAfter(fundHistory, row.day, end)) return row.day;
  return undefined;
}

function lacksOpeningNav(fundHistory: FundHistory, { opening, end }: Period): boolean {
  if (!isHeldOn(fundHistory, opening) || !hasNavAfter(fundHistory, opening, end)) return false;
  const navDay = navDayOn(fundHistory.quotes, opening) ?? -Infinity;
  const isAtCost = [...fundHistory.transfers].some(([{ row }, { isKnown }]) => !isKnown && row.day === navDay);
  return isAtCost || (fundHistory.fund.schemeCode !== null && opening - navDay > FRESH_NAV_DAYS);
}

/** The funds that lack a NAV which the period's gain and return need. */
export function findMissingHistory(fundHistories: readonly FundHistory[], period: Period | null): MissingHistory[] {
  if (!period) return [];
  return fundHistories.flatMap((fundHistory) => {
    const { opening, end } = period;
    const day = lacksOpeningNav(fundHistory, period) ? opening : findUnpricedTransfer(fundHistory, opening, end);
    const { id, name } = fundHistory.fund;
    return day === undefined ? [] : { id, name, missingOn: fromDayNumber(day) };
  });
}

/** Whether a fund that was held on `since` moved afterwards from a NAV that is over a week older than the next. */
export function spansNavGap(fundHistory: FundHistory, since: number, end: number): boolean {
  if (!isHeldOn(fundHistory, since) || !hasNavAfter(fundHistory, since, end)) return false;
  const { days } = fundHistory.quotes;
  const index = indexOn(days, since);
  return days[index + 1]! - (days[index] ?? -Infinity) > FRESH_NAV_DAYS;
}

type Days = [from: number, to: number];

/** The days inside a gap that have no NAV in the week up to them, from the first to the last on which units were held. */
function findHeldDays(fundHistory: FundHistory, gap: Pick<NavStep, 'previousDay' | 'day'>): Days[] {
  const [from, to] = [gap.previousDay + FRESH_NAV_DAYS + 1, gap.day - 1];
  const { days } = fundHistory;
  const turns = [from, ...days.slice(indexOn(days, from) + 1, indexOn(days, to) + 1)];
  return turns.flatMap((day, at): Days[] => (isHeldOn(fundHistory, day) ? [[day, (turns[at + 1] ?? to + 1) - 1]] : []));
}

function findUnknownDays(fundHistory: FundHistory, end: number): Days[] {
  const { fund, quotes, days, transfers } = fundHistory;
  const [firstNavDay] = quotes.days;
  if (firstNavDay === undefined) return [];
  const beforeFirstNav = { previousDay: (days[0] ?? Infinity) - FRESH_NAV_DAYS - 1, day: firstNavDay };
  const afterUnpriced = [...transfers].flatMap(([{ row }, { isKnown }]) =>
    isKnown
      ? []
      : { previousDay: row.day - FRESH_NAV_DAYS - 1, day: quotes.days[indexOn(quotes.days, row.day) + 1] ?? Infinity },
  );
  return [...(fund.schemeCode === null ? [] : [beforeFirstNav, ...quotes.gaps]), ...afterUnpriced]
    .filter((gap) => gap.day <= end && spanOf(gap) > FRESH_NAV_DAYS + 1)
    .flatMap((gap) => findHeldDays(fundHistory, gap));
}

/** The stretches of a chart on which some fund's value is unknown. The week after a lone NAV does not part two of them. */
export function findUnknownStretches(fundHistories: readonly FundHistory[], period: Period | null): UnknownStretch[] {
  if (!period) return [];
  const stretches: Days[] = [];
  const unknown = fundHistories.flatMap((fundHistory) => findUnknownDays(fundHistory, period.end));
  for (const [from, to] of unknown.filter(([, last]) => last >= period.start).sort(([a], [b]) => a - b)) {
    const previous = stretches.at(-1);
    if (previous && from - previous[1] <= FRESH_NAV_DAYS + 2) previous[1] = Math.max(previous[1], to);
    else stretches.push([Math.max(from, period.start), to]);
  }
  return stretches.map(([from, to]) => ({ from: fromDayNumber(from), to: fromDayNumber(to) }));
}
