import { dateTicks } from '@shared/charts/date-axis';
import { valueTicks } from '@shared/charts/value-axis';
import type { SeriesPoint } from '@shared/contracts/portfolio';
import { daysBetween, type IsoDate } from '@shared/dates';
import type { Paper } from './paper';
import type { Review } from './review';
import { INK, PAGE, TYPE } from './style';

const PLOT = { width: PAGE.width - 44, height: 100 };
const ALIGNS = { start: 'left', middle: 'center', end: 'right' } as const;
const CAPTION =
  'Net invested is what you put in, less what you took out. The gap between the lines is your total gain.';

type Point = [x: number, y: number];

function trace({ doc }: Paper, [first, ...rest]: Point[]): PDFKit.PDFDocument {
  doc.moveTo(...first!);
  for (const point of rest) doc.lineTo(...point);
  return doc;
}

function drawValueLine(paper: Paper, points: Point[]): void {
  trace(paper, points).lineWidth(1.4).lineJoin('round').stroke(INK.chartLine);
}

function drawInvestedLine(paper: Paper, points: Point[]): void {
  paper.doc.save();
  trace(paper, points).dash(2.2, { space: 2.2 }).lineWidth(0.9).stroke(INK.muted).restore();
}

function drawLegend(paper: Paper, baseline: number): void {
  let right: number = PAGE.right;
  for (const [label, drawLine] of Object.entries({ 'Net invested': drawInvestedLine, Value: drawValueLine })) {
    paper.write(label, right, baseline, TYPE.caption, 'right');
    right -= paper.measure(label, TYPE.caption) + 5;
    drawLine(
      paper,
      [right - 11, right].map((x) => [x, baseline - 3]),
    );
    right -= 23;
  }
}

export function drawValueChart(paper: Paper, { portfolio: { series, unknownStretches } }: Review): void {
  if (series.length < 2) return;
  paper.startSection('Value through the period', PLOT.height + 40);
  drawLegend(paper, paper.y - 10);

  const [first, last] = [series[0]!.date, series.at(-1)!.date];
  const isKnown = ({ date }: SeriesPoint): boolean => !unknownStretches.some((it) => it.from <= date && date <= it.to);
  const amounts = series.flatMap(({ valueInr, netInvestedInr }) => [Number(valueInr), Number(netInvestedInr)]);
  const ticks = valueTicks(Math.min(...amounts), Math.max(...amounts), 4, 'rupees');
  const [low, high, top] = [ticks[0]!.value, ticks.at(-1)!.value, paper.y + 4];
  const xOf = (date: IsoDate): number => PAGE.left + (PLOT.width * daysBetween(first, date)) / daysBetween(first, last);
  const yOf = (amount: string | number): number => top + PLOT.height * (1 - (Number(amount) - low) / (high - low));
  const valuesOf = (points: SeriesPoint[]): Point[] => points.map(({ date, valueInr }) => [xOf(date), yOf(valueInr)]);
  const investedOf = (points: SeriesPoint[]): Point[] => points.map((it) => [xOf(it.date), yOf(it.netInvestedInr)]);

  // The value is drawn only over the days for which it is known.
  const stretches: SeriesPoint[][] = [[]];
  for (const point of series) {
    if (isKnown(point)) stretches.at(-1)!.push(point);
    else stretches.push([]);
  }
  const known = stretches.filter((points) => points.length > 0);

  for (const { from, to } of unknownStretches) paper.bar(xOf(from), top, xOf(to) - xOf(from), PLOT.height, 'well', 0);
  for (const points of known) trace(paper, [...valuesOf(points), ...investedOf(points).reverse()]).fill(INK.accentTint);
  for (const { value, label } of ticks) {
    trace(
      paper,
      [PAGE.left, PAGE.left + PLOT.width].map((x) => [x, yOf(value)]),
    )
      .lineWidth(0.5)
      .stroke(INK.hairline);
    paper.write(label, PAGE.right, yOf(value) + 3, TYPE.label, 'right');
  }
  drawInvestedLine(paper, investedOf(series));
  for (const points of known) drawValueLine(paper, valuesOf(points));
  const end = series.at(-1)!;
  if (isKnown(end))
    paper.doc.circle(xOf(last), yOf(end.valueInr), 3).lineWidth(1).fillAndStroke(INK.chartLine, 'white');

  for (const { x, label, anchor } of dateTicks(first, last, PLOT.width)) {
    paper.write(label, PAGE.left + x, top + PLOT.height + 14, TYPE.label, ALIGNS[anchor]);
  }
  paper.y = top + PLOT.height + 22;
  paper.paragraph(CAPTION, TYPE.caption);
  if (unknownStretches.length > 0) {
    paper.paragraph('NAV history is missing on the shaded days, so the value then is unknown.', TYPE.caption);
  }
}
