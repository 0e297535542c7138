import type { UnknownStretch } from '@shared/contracts/portfolio';
import type { ColorName } from '../../theme';
import type { Mark } from './geometry/marks';
import type { BaseMotion, ChartPoint } from './geometry/outline';
import type { AxisUnit } from '@shared/charts/value-axis';

export const PARTS = ['line', 'base', 'gap'] as const;

/** What the cursor reads out for one day. */
export interface Reading {
  /** The day, and what was bought or sold on it. */
  caption: string;
  line: string;
  base: string;
  gap: string;
  gapColor: ColorName;
}

/** A line measured against another. The points are floats for drawing; all text comes from exact decimals. */
export interface ChartData {
  /** One or more, in date order. */
  points: ChartPoint[];
  marks: Mark[];
  unknownStretches: UnknownStretch[];
  unit: AxisUnit;
  motion: BaseMotion;
  /** True where the main line can go below zero, as a difference can and a value cannot. */
  isSigned?: boolean;
  /** Of the two lines. */
  legend: { line: string; base: string };
  /** Of a reading's figures. */
  names: Record<(typeof PARTS)[number], string>;
  read: (index: number, amounts: 'rupees' | 'whole' | 'short') => Reading;
  /** The whole chart in words, for screen readers. */
  summary: string;
  hidesAxis: boolean;
}

export const describeReading = ({ names }: ChartData, { caption, line, base, gap }: Reading): string =>
  `${caption}. ${names.line} ${line}. ${names.base} ${base}. ${names.gap} ${gap}.`;

/** A drifting base line is a benchmark, so it is drawn solid and in its own colour. */
export const baseLook = (motion: BaseMotion): { color: ColorName; dashes?: string } =>
  motion === 'drifts' ? { color: 'blue' } : { color: 'muted', dashes: '3 2.5' };
