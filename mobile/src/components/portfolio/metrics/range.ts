import type { BenchmarkComparison, MissingHistory, Performance } from '@shared/contracts/portfolio';
import { formatCount, formatDate, formatPercent, NO_FIGURE } from '@shared/format';
import type { MoneyFormat } from '../../../hooks/useMoney';
import { displayGain, displayReturn, type Metric, describeGainOrLoss, isNegative, unsigned } from './metric';

export type ReadyComparison = Extract<BenchmarkComparison, { status: 'ready' }>;

export const sinceStart = ({ start, asOf }: Pick<Performance, 'start' | 'asOf'>): string =>
  `since ${formatDate(start ?? asOf)}`;

const moved = (percent: string): string =>
  `${isNegative(percent) ? 'fell' : 'rose'} ${formatPercent(unsigned(percent))}`;

const MOST_NAMED_FUNDS = 3;

/** `Neem Liquid Fund has no NAV for 21 Jul 2026` */
export function describeMissingHistory(funds: readonly MissingHistory[]): string {
  const [first, another] = funds;
  if (first && !another) return `${first.name} has no NAV for ${formatDate(first.missingOn)}`;
  const names = funds.slice(0, MOST_NAMED_FUNDS).map(({ name }) => name);
  if (funds.length > names.length) names.push(formatCount(funds.length - names.length, 'other fund'));
  return `NAV history is missing for ${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

const explainMissingHistory = (funds: readonly MissingHistory[]): string =>
  `${describeMissingHistory(funds)}. This will show once your advisor has loaded the earlier NAVs.`;

export function rangeGain(performance: Performance, money: MoneyFormat): Metric {
  if (!performance.bridge) {
    const explanation = explainMissingHistory(performance.missingHistory);
    return { label: `Gain ${sinceStart(performance)}`, text: NO_FIGURE, explanation };
  }
  const { openingInr, moneyInInr, moneyOutInr, gainInr, closingInr } = performance.bridge;
  return {
    label: `${isNegative(gainInr) ? 'Loss' : 'Gain'} ${sinceStart(performance)}`,
    ...displayGain(gainInr, money),
    explanation:
      `The value went from ${money.rupees(openingInr)} to ${money.rupees(closingInr)}. You put in ${money.rupees(moneyInInr)} ` +
      `and took out ${money.rupees(moneyOutInr)} along the way, which leaves ${describeGainOrLoss(gainInr, money)}. Deposits never count as gain.`,
  };
}

export function dayChange({ dayChange: change, asOf }: Performance, money: MoneyFormat): Metric | null {
  if (!change) return null;
  return {
    label: `Since the previous NAV, ${formatDate(change.since)}`,
    ...displayGain(change.gainInr, money),
    explanation: `From ${formatDate(change.since)} to ${formatDate(asOf)} you had ${describeGainOrLoss(change.gainInr, money)}, leaving aside any money that went in or out.`,
  };
}

export function timeWeightedReturn(performance: Performance): Metric {
  const { twrPct, missingHistory } = performance;
  return {
    label: 'Time-weighted return',
    ...displayReturn(twrPct),
    note: `Since ${formatDate(performance.start ?? performance.asOf)}`,
    explanation:
      missingHistory.length > 0
        ? explainMissingHistory(missingHistory)
        : twrPct === null
          ? 'No units were held from one day to the next in this range, so there is no return to measure.'
          : `What you held ${moved(twrPct)} ${sinceStart(performance)}, whatever you paid in or took out. It judges the funds over ` +
            'the whole range, and isn’t a yearly rate. XIRR also counts your timing.',
  };
}

// Units are allotted to three decimals, so even the benchmark itself ends a few paise from the benchmark.
const isLevel = (differenceInr: string): boolean => Math.abs(Number(differenceInr)) < 1;

/** `₹12,000 ahead of the benchmark` */
export function summarizeComparison({ differenceInr }: ReadyComparison, money: MoneyFormat): string {
  if (isLevel(differenceInr)) return 'Level with the benchmark';
  return `${money.short(unsigned(differenceInr))} ${isNegative(differenceInr) ? 'behind' : 'ahead of'} the benchmark`;
}

export function benchmarkDifference(comparison: ReadyComparison, money: MoneyFormat): Metric {
  const { scheme, start, differenceInr, valueInr, benchmarkValueInr } = comparison;
  return {
    label: `${isLevel(differenceInr) ? 'Level with' : isNegative(differenceInr) ? 'Behind' : 'Ahead of'} the benchmark`,
    ...displayGain(differenceInr, money),
    ...(isLevel(differenceInr) && { color: 'text' }),
    explanation:
      `Had your money been in ${scheme.name} from ${formatDate(start)}, with the same payments in and out on the same days, ` +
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
          : `${scheme.name} ${moved(benchmarkTwrPct)} in this range, which is the figure to hold beside your time-weighted return.`,
    },

    {
      label: 'Benchmark’s gain',
      ...displayGain(benchmarkGainInr, money),
      note: `Yours is ${money.short(gainInr, { signed: true })}`,
      explanation: `The same payments in ${scheme.name} would have made ${describeGainOrLoss(benchmarkGainInr, money)} ${sinceStart(comparison)}. You had ${describeGainOrLoss(gainInr, money)}.`,
    },
  ];
}

/** Why there is no benchmark line. */
export function missingBenchmark(comparison: Exclude<BenchmarkComparison, ReadyComparison>): {
  title: string;
  message: string;
} {
  if (comparison.status === 'not_set') {
    return { title: 'No benchmark yet', message: 'Once the firm picks an index fund to compare with, it shows here.' };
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
    message: `${scheme.name} has no NAV for ${formatDate(missingOn)}.${stored}`,
  };
}
