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
import { displayGain, isZero } from './metrics/metric';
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
  days: readonly Day[];
  unknownStretches: UnknownStretch[];
  marks?: readonly (Day & MarkFacts)[];
  /** A day's main line, base line and gap, as exact decimals. */
  figuresOf: (day: Day) => [line: string, base: string | null, gap: string];
}

function build<Day extends { date: string }>(source: Source<Day>, money: MoneyFormat): ChartData | null {
  const { days, marks = [], unknownStretches, figuresOf, names, unit, motion } = source;
  const last = days.at(-1);
  if (!last) return null;

  const write = (figure: string | null): string =>
    unit === 'price' || figure === null ? navText(figure) : money.rupees(figure);
  // Beside a NAV, the base line is the client's own cost.
  const writeBase = (figure: string | null): string =>
    unit === 'price' && figure !== null ? money.unitCost(figure) : write(figure);
  const isUnknown = ({ date }: Day): boolean => unknownStretches.some(({ from, to }) => date >= from && date <= to);
  const pointOf = (day: Day): ChartPoint => {
    const [line, base] = figuresOf(day);
    return { date: day.date, line: Number(line), base: base === null ? null : Number(base), isUnknown: isUnknown(day) };
  };
  const lineOn = (day: Day): string => `${write(figuresOf(day)[0])} on ${formatDate(day.date)}`;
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
    unit,
    motion,
    unknownStretches,
    points: days.map(pointOf),
    marks: marks.map((mark) => ({ ...pointOf(mark), kind: mark.kind })),
    hidesAxis: money.isHidden,
    summary: `Chart of ${names.line} against ${names.base}. ${names.line} ${course}.${holes.join('')}`,
    read(index) {
      const day = days[index] ?? last;
      const [line, base, gap] = figuresOf(day);
      const { text, color = 'text' } = displayGain(gap, money);
      const events = marks.filter(({ date }) => date === day.date).map((mark) => describeMark(mark, money));
      const caption = [...events, formatDate(day.date)].join(' · ');
      if (isUnknown(day)) return { caption, line: 'Unknown', base: writeBase(base), gap: NO_FIGURE, gapColor: 'text' };
      return { caption, line: write(line), base: writeBase(base), gap: text, gapColor: color };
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

export function benchmarkChart({ series, unknownStretches }: ReadyComparison, money: MoneyFormat): ChartData | null {
  return build(
    {
      days: series,
      unknownStretches,
      figuresOf: (day) => [day.valueInr, day.benchmarkInr, day.differenceInr],
      names: { line: 'Your funds', base: 'Benchmark', gap: 'Difference' },
      unit: 'rupees',
      motion: 'drifts',
    },
    money,
  );
}
