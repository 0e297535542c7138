import type { BenchmarkComparison, MissingHistory, Performance } from '@shared/contracts/portfolio';
import { addDays, type IsoDate } from '@shared/dates';
import { splitFundName } from '@shared/fund-name';
import { formatCount, formatDate, formatPercent, NO_FIGURE } from '@shared/format';
import type { MoneyFormat } from '../../../hooks/useMoney';
import { displayGain, displayReturn, type Metric, describeGainOrLoss, isNegative, isZero, unsigned } from './metric';

export type ReadyComparison = Extract<BenchmarkComparison, { status: 'ready' }>;

export const sinceStart = ({ start, asOf }: Pick<Performance, 'start' | 'asOf'>): string =>
  `since ${formatDate(start ?? asOf)}`;

/** The first day whose change counts. A range opens at the close of its start, unless it starts from nothing. */
export function firstDayOf({ start, asOf, firstDate, bridge }: Performance): IsoDate {
  if (start === null || start === asOf) return asOf;
  return start === firstDate && (!bridge || isZero(bridge.openingInr)) ? start : addDays(start, 1);
}

/** `since 6 Jan 2026`, or for chosen dates `from 1 Apr 2025 to 31 Mar 2026` */
export const describeRange = (performance: Performance): string =>
  performance.range === null
    ? `from ${formatDate(firstDayOf(performance))} to ${formatDate(performance.asOf)}`
    : sinceStart(performance);

const shortNameOf = ({ name }: { name: string }): string => splitFundName(name).shortName;

const moved = (percent: string): string =>
  `${isNegative(percent) ? 'fell' : 'rose'} ${formatPercent(unsigned(percent))}`;

const MOST_NAMED_FUNDS = 3;

/** `Neem Liquid Fund has no NAV for 21 Jul 2026` */
export function describeMissingHistory(funds: readonly MissingHistory[]): string {
  const [first, another] = funds;
  if (first && !another) return `${shortNameOf(first)} has no NAV for ${formatDate(first.missingOn)}`;
  // Two plans or folios of one fund have one short name.
  const names = [...new Set(funds.map(shortNameOf))].slice(0, MOST_NAMED_FUNDS);
  const others = funds.filter((fund) => !names.includes(shortNameOf(fund))).length;
  if (others > 0) names.push(formatCount(others, 'other fund'));
  return `NAV history is missing for ${[names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')}`;
}

const explainMissingHistory = (funds: readonly MissingHistory[]): string =>
  `${describeMissingHistory(funds)}. This will show once your advisor has loaded the earlier NAVs.`;

export function rangeGain(performance: Performance, money: MoneyFormat): Metric {
  if (!performance.bridge) {
    const explanation = explainMissingHistory(performance.missingHistory);
    return { label: `Gain ${describeRange(performance)}`, text: NO_FIGURE, explanation };
  }
  const { openingInr, moneyInInr, moneyOutInr, gainInr, closingInr } = performance.bridge;
  return {
    label: `${isNegative(gainInr) ? 'Loss' : 'Gain'} ${describeRange(performance)}`,
    ...displayGain(gainInr, money),
    explanation:
      `The value went from ${money.rupees(openingInr)} to ${money.rupees(closingInr)}. You put in ${money.rupees(moneyInInr)} ` +
      `and took out ${money.rupees(moneyOutInr)} along the way, which leaves ${describeGainOrLoss(gainInr, money)}. Deposits never count as gain.`,
  };
}

export function dayChange({ dayChange: change, asOf }: Performance, money: MoneyFormat): Metric {
  const label = 'Day’s change';
  if (!change) {
    const explanation = 'A day’s change needs units that were held through two NAVs, at most 7 days apart.';
    return { label, text: NO_FIGURE, explanation };
  }
  return {
    label,
    ...displayGain(change.gainInr, money),
    text: money.whole(change.gainInr, { signed: true }),
    note: change.gainPct === null ? undefined : displayReturn(change.gainPct).text,
    explanation: `From ${formatDate(change.since)} to ${formatDate(asOf)} you had ${describeGainOrLoss(change.gainInr, money)}, leaving aside any money that went in or out.`,
  };
}

export function timeWeightedReturn(performance: Performance): Metric {
  const { twrPct, missingHistory } = performance;
  return {
    label: 'Time-weighted return',
    ...displayReturn(twrPct),
    note: describeRange(performance).replace(/^./, (letter) => letter.toUpperCase()),
    explanation:
      missingHistory.length > 0
        ? explainMissingHistory(missingHistory)
        : twrPct === null
          ? 'No units were held from one day to the next in this range, so there is no return to measure.'
          : `What you held ${moved(twrPct)} ${describeRange(performance)}, whatever you paid in or took out. It judges the funds over ` +
            'the whole range, and isn’t a yearly rate. XIRR also counts your timing.',
  };
}

// Units are allotted to three decimals, so even the benchmark itself ends a few paise from the benchmark.
const isLevel = (differenceInr: string): boolean => Math.abs(Number(differenceInr)) < 1;

export function benchmarkDifference(comparison: ReadyComparison, money: MoneyFormat): Metric {
  const { scheme, start, differenceInr, valueInr, benchmarkValueInr } = comparison;
  return {
    label: `${isLevel(differenceInr) ? 'Level with' : isNegative(differenceInr) ? 'Behind' : 'Ahead of'} the benchmark`,
    ...displayGain(differenceInr, money),
    ...(isLevel(differenceInr) && { color: 'text' }),
    explanation:
      `Had your money been in ${shortNameOf(scheme)} from ${formatDate(start)}, with the same payments in and out on the same days, ` +
      `it would stand at ${money.rupees(benchmarkValueInr)}. Your funds stand at ${money.rupees(valueInr)}.`,
  };
}

export function buildBenchmarkMetrics(comparison: ReadyComparison, money: MoneyFormat): Metric[] {
  const { scheme, benchmarkGainInr, benchmarkTwrPct, gainInr } = comparison;
  return [
    {
      label: 'Benchmark’s return',
      ...displayReturn(benchmarkTwrPct),
      note: `Yours is ${displayReturn(comparison.twrPct).text}`,
      explanation:
        benchmarkTwrPct === null
          ? 'No units were held from one day to the next in this range, so there is no return to measure.'
          : `${shortNameOf(scheme)} ${moved(benchmarkTwrPct)} in this range, which is the figure to hold beside your time-weighted return.`,
    },

    {
      label: 'Benchmark’s gain',
      ...displayGain(benchmarkGainInr, money),
      note: `Yours is ${money.short(gainInr, { signed: true })}`,
      explanation: `The same payments in ${shortNameOf(scheme)} would have made ${describeGainOrLoss(benchmarkGainInr, money)} ${sinceStart(comparison)}. You had ${describeGainOrLoss(gainInr, money)}.`,
    },
  ];
}

/** Why there is no benchmark line. */
export function missingBenchmark(comparison: Exclude<BenchmarkComparison, ReadyComparison>): {
  title: string;
  message: string;
} {
  if (comparison.status === 'not_set') {
    return { title: 'No benchmark yet', message: 'Once your advisor picks a fund to compare with, it shows here.' };
  }
  if (comparison.status === 'no_history') {
    return { title: 'Nothing to compare', message: 'No money was invested in this range. Try a longer one.' };
  }
  if (comparison.status === 'missing_history') {
    return { title: 'No comparison for this range', message: explainMissingHistory(comparison.missingHistory) };
  }
  const { scheme, missingOn, firstNavDate, lastNavDate } = comparison;
  const stored =
    firstNavDate && lastNavDate ? ` Its NAVs run from ${formatDate(firstNavDate)} to ${formatDate(lastNavDate)}.` : '';
  return {
    title: 'The benchmark doesn’t cover this range',
    message: `${shortNameOf(scheme)} has no NAV for ${formatDate(missingOn)}.${stored}`,
  };
}
