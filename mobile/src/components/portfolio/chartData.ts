import type {
  ChartMark,
  FundPerformance,
  FundSeriesPoint,
  SeriesPoint,
  UnknownStretch,
} from '@shared/contracts/portfolio';
import { formatDate, NO_FIGURE } from '@shared/format';
import type { MoneyFormat } from '../../hooks/useMoney';
import type { ChartData } from '../charts/data';
import type { ChartPoint } from '../charts/geometry/outline';
import { gainColor } from '../ui/Money';
import { isZero } from './metrics/metric';
import { navText } from './metrics/holding';
import type { ReadyComparison } from './metrics/range';

type MarkFacts = Pick<ChartMark, 'kind' | 'moved' | 'amountInr'>;

const TRADE_WORDS = { buy: 'Bought', sell: 'Sold', sip: 'SIP' };
const MOVE_WORDS = { ...TRADE_WORDS, buy: 'Moved in', sell: 'Moved out' };

function describeMark({ kind, moved, amountInr }: MarkFacts, money: MoneyFormat): string {
  if (isZero(amountInr)) return kind === 'sell' ? 'Units out' : 'Units received';
  return `${(moved ? MOVE_WORDS : TRADE_WORDS)[kind]} ${money.rupees(amountInr).replace(/\.00$/, '')}`;
}

interface Source<Day extends { date: string }> extends Pick<ChartData, 'names' | 'unit' | 'motion'> {
  /** Draws the gap against zero, in place of the two lines. */
  drawsGap?: boolean;
  days: readonly Day[];
  unknownStretches: UnknownStretch[];
  marks?: readonly (Day & MarkFacts)[];
  /** A day's main line, base line and gap, as exact decimals. */
  figuresOf: (day: Day) => [line: string, base: string | null, gap: string];
}

function build<Day extends { date: string }>(source: Source<Day>, money: MoneyFormat): ChartData | null {
  const { days, marks = [], unknownStretches, figuresOf, names, unit, motion, drawsGap } = source;
  const last = days.at(-1);
  if (!last) return null;

  const legend = drawsGap ? { line: names.gap, base: `Level with the ${names.base.toLowerCase()}` } : names;
  const isUnknown = ({ date }: Day): boolean => unknownStretches.some(({ from, to }) => date >= from && date <= to);
  const levelsOf = (day: Day): [string, string | null, ...string[]] =>
    drawsGap ? [figuresOf(day)[2], '0'] : figuresOf(day);
  const pointOf = (day: Day): ChartPoint => {
    const [line, base] = levelsOf(day);
    return { date: day.date, line: Number(line), base: base === null ? null : Number(base), isUnknown: isUnknown(day) };
  };
  const lineOn = (day: Day): string =>
    `${(unit === 'price' ? navText : money.rupees)(levelsOf(day)[0])} on ${formatDate(day.date)}`;
  const known = days.filter((day) => !isUnknown(day));
  const [first = last] = known;
  const extreme = (sign: number): Day =>
    known.reduce((best, day) => (sign * (pointOf(day).line - pointOf(best).line) > 0 ? day : best), first);
  const holes = unknownStretches.map(({ from, to }) => ` It is unknown from ${formatDate(from)} to ${formatDate(to)}.`);
  const course =
    first === last
      ? `is ${lineOn(last)}`
      : `goes from ${lineOn(first)} to ${lineOn(last)}. Its highest is ${lineOn(extreme(1))}, and its lowest ${lineOn(extreme(-1))}`;

  return {
    names,
    legend,
    isSigned: drawsGap,
    unit,
    motion,
    unknownStretches,
    points: days.map(pointOf),
    marks: marks.map((mark) => ({ ...pointOf(mark), kind: mark.kind })),
    hidesAxis: money.isHidden,
    summary: `Chart of ${names.line} against ${names.base}. ${legend.line} ${course}.${holes.join('')}`,
    read(index, amounts) {
      const day = days[index] ?? last;
      const [line, base, gap] = figuresOf(day);
      // Beside a NAV, the base line is the client's own cost.
      const [writeLine, writeBase] = unit === 'price' ? [navText, money.unitCost] : [money[amounts], money[amounts]];
      const baseText = base === null ? NO_FIGURE : writeBase(base);
      const events = marks.filter(({ date }) => date === day.date).map((mark) => describeMark(mark, money));
      const caption = [...events, formatDate(day.date)].join(' · ');
      if (isUnknown(day)) return { caption, line: 'Unknown', base: baseText, gap: NO_FIGURE, gapColor: 'text' };
      return {
        caption,
        line: writeLine(line),
        base: baseText,
        gap: money[amounts](gap, { signed: true }),
        gapColor: gainColor(gap),
      };
    },
  };
}

export function valueChart(
  subject: { series: SeriesPoint[]; marks?: ChartMark[]; unknownStretches: UnknownStretch[] },
  money: MoneyFormat,
): ChartData | null {
  return build<SeriesPoint>(
    {
      days: subject.series,
      marks: subject.marks,
      unknownStretches: subject.unknownStretches,
      figuresOf: (day) => [day.valueInr, day.netInvestedInr, day.gainInr],
      names: { line: 'Value', base: 'Net invested', gap: 'Gain to date' },
      unit: 'rupees',
      motion: 'flows',
    },
    money,
  );
}

/** A closed fund's chart ends on the day that its last units went, and not in years of nothing. */
export function whileHeld(fund: FundPerformance): FundPerformance {
  const lastDay = fund.marks.at(-1)?.date;
  if (!fund.closed || fund.range !== 'All' || !lastDay) return fund;
  const series = fund.series.filter(({ date, valueInr }) => date <= lastDay || !isZero(valueInr));
  return { ...fund, series };
}

const hasNav = <Day extends FundSeriesPoint>(day: Day): day is Day & { nav: string } => day.nav !== null;

export function navChart({ series, marks, unknownStretches }: FundPerformance, money: MoneyFormat): ChartData | null {
  return build<FundSeriesPoint & { nav: string }>(
    {
      days: series.filter(hasNav),
      marks: marks.filter(hasNav),
      unknownStretches,
      figuresOf: (day) => [day.nav, day.averageCost, day.gainInr],
      names: { line: 'NAV', base: 'Average cost', gap: 'Gain to date' },
      unit: 'price',
      motion: 'steps',
    },
    money,
  );
}

const comparedDays = ({ series, unknownStretches }: ReadyComparison): Source<ReadyComparison['series'][0]> => ({
  days: series,
  unknownStretches,
  figuresOf: (day) => [day.valueInr, day.benchmarkInr, day.differenceInr],
  names: { line: 'Your funds', base: 'Benchmark', gap: 'Difference' },
  unit: 'rupees',
  motion: 'drifts',
});

export const benchmarkChart = (comparison: ReadyComparison, money: MoneyFormat): ChartData | null =>
  build(comparedDays(comparison), money);

export const differenceChart = (comparison: ReadyComparison, money: MoneyFormat): ChartData | null =>
  build({ ...comparedDays(comparison), drawsGap: true }, money);

/** The share of a chart's height below which two lines read as one. */
const LEAST_VISIBLE_GAP = 0.05;

/** True where the lines would lie on each other for most of the range. */
export function wouldCoincide({ series }: ReadyComparison): boolean {
  const values = series.flatMap(({ valueInr, benchmarkInr }) => [Number(valueInr), Number(benchmarkInr)]);
  const visible = (Math.max(...values) - Math.min(...values)) * LEAST_VISIBLE_GAP;
  return series.filter(({ differenceInr }) => Math.abs(Number(differenceInr)) <= visible).length > series.length / 2;
}
