import { toDayNumber } from '@shared/dates';
import { type DateTick, dateTicks, LABEL_CHARACTER_WIDTH } from '@shared/charts/date-axis';
import { type BaseMotion, type ChartPoint, outline, type Vertex } from './outline';
import { type AxisUnit, type ValueTick, valueTicks } from '@shared/charts/value-axis';

/** Room above the plot for a mark, and below it for the dates. */
export const HEADROOM = 12;
const FOOTROOM = 26;
const AXIS_GAP = 17;
const STEP_HEIGHT = 33;
const MOST_STEPS = 6;

interface ChartShape {
  width: number;
  height: number;
  unit: AxisUnit;
  motion: BaseMotion;
  isSigned?: boolean;
}

export interface ChartLayout {
  width: number;
  height: number;
  plotWidth: number;
  plotBottom: number;
  scale: { x: (day: number) => number; y: (value: number) => number };
  /** Where each of the chart's points stands. */
  xs: number[];
  vertices: Vertex[];
  valueTicks: ValueTick[];
  dateTicks: DateTick[];
}

/** Places one or more points, in date order, in a box. Unless it is signed, a base line below zero rests on zero. */
export function layOutChart(points: readonly ChartPoint[], shape: ChartShape): ChartLayout {
  const { width, height, unit, motion, isSigned } = shape;
  const vertices = outline(points, motion);
  const levels = vertices.flatMap(({ line, base }) => (base === null ? [line] : [line, base]));
  const plotBottom = height - FOOTROOM;
  const plotHeight = plotBottom - HEADROOM;
  const steps = Math.max(3, Math.min(MOST_STEPS, Math.floor(plotHeight / STEP_HEIGHT)));
  const floor = isSigned ? -Infinity : 0;
  const ticks = valueTicks(Math.max(floor, Math.min(...levels)), Math.max(...levels), steps, unit);
  const low = ticks[0]?.value ?? 0;
  const high = ticks.at(-1)?.value ?? 1;
  const plotWidth = width - AXIS_GAP - Math.max(4, ...ticks.map(({ label }) => label.length)) * LABEL_CHARACTER_WIDTH;

  const first = points[0]?.date ?? '';
  const last = points.at(-1)?.date ?? '';
  const firstDay = toDayNumber(first);
  const span = toDayNumber(last) - firstDay;
  const scale = {
    x: (day: number) => (span === 0 ? plotWidth / 2 : ((day - firstDay) / span) * plotWidth),
    y: (value: number) => plotBottom - ((Math.max(floor, value) - low) / (high - low)) * plotHeight,
  };
  const xs = points.map(({ date }) => scale.x(toDayNumber(date)));

  return {
    width,
    height,
    plotWidth,
    plotBottom,
    scale,
    xs,
    vertices,
    valueTicks: ticks,
    dateTicks: dateTicks(first, last, plotWidth),
  };
}

/** The index of the position closest to `x`, among positions in rising order. */
export function nearestIndex(xs: readonly number[], x: number): number {
  const after = xs.findIndex((position) => position >= x);
  if (after === -1) return xs.length - 1;
  return x - (xs[after - 1] ?? -Infinity) < (xs[after] ?? x) - x ? after - 1 : after;
}

/** Like `nearestIndex`, but snaps to any of `magnets` within `reach`, so that a finger can land on a marked day. */
export function snapIndex(xs: readonly number[], magnets: readonly number[], x: number, reach: number): number {
  const positions = magnets.map((index) => xs[index] ?? Infinity);
  const closest = nearestIndex(positions, x);
  const isInReach = Math.abs((positions[closest] ?? Infinity) - x) <= reach;
  return (isInReach ? magnets[closest] : undefined) ?? nearestIndex(xs, x);
}
