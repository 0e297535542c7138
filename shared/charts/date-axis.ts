import { addDays, addMonths, daysBetween, type IsoDate } from '../dates';
import { formatDate, formatDayMonth, formatMonth } from '../format';

export interface DateTick {
  x: number;
  label: string;
  anchor: 'start' | 'middle' | 'end';
}

/** The width of an average character of an axis label. */
export const LABEL_CHARACTER_WIDTH = 6;
const LABEL_GAP = 8;
const TICK_SPACING = { days: 56, months: 38 };
const MONTH_STEPS = [1, 3, 6, 12, 24, 36, 60, 120];
const LONGEST_SPAN_IN_DAYS = 75;

const monthAndYear = (date: IsoDate): string => `${formatMonth(date)} ’${date.slice(2, 4)}`;
const labelWidth = (label: string): number => label.length * LABEL_CHARACTER_WIDTH;

type Candidate = [date: IsoDate, label: string];

function everyFewDays(first: IsoDate, last: IsoDate, daysPerTick: number): Candidate[] {
  const step = daysPerTick <= 2 ? Math.ceil(daysPerTick) : Math.ceil(daysPerTick / 7) * 7;
  const found: Candidate[] = [];
  for (let date = addDays(first, step); date < last; date = addDays(date, step)) {
    found.push([date, formatDayMonth(date)]);
  }
  return found;
}

function everyFewMonths(first: IsoDate, last: IsoDate, daysPerTick: number): Candidate[] {
  const needsYear = daysBetween(first, last) > 400;
  const widening = (months: number): number => (needsYear && months < 12 ? 1.6 : 1);
  const step = MONTH_STEPS.find((months) => months * 30.5 >= daysPerTick * widening(months)) ?? 240;
  const year = Number(first.slice(0, 4));
  const found: Candidate[] = [];
  for (let date = `${year - (year % Math.ceil(step / 12))}-01-01`; date < last; date = addMonths(date, step)) {
    const withYear = needsYear || date.endsWith('-01-01');
    if (date > first)
      found.push([date, step >= 12 ? date.slice(0, 4) : withYear ? monthAndYear(date) : formatMonth(date)]);
  }
  return found;
}

/** Ticks for an axis `width` wide: the first and last date, and as many round dates as fit between. */
export function dateTicks(first: IsoDate, last: IsoDate, width: number): DateTick[] {
  const span = daysBetween(first, last);
  if (span === 0) return [{ x: width / 2, label: formatDate(first), anchor: 'middle' }];

  const inDays = span <= LONGEST_SPAN_IN_DAYS;
  const endLabel = inDays ? formatDayMonth : monthAndYear;
  const daysPerTick = (span * TICK_SPACING[inDays ? 'days' : 'months']) / width;
  const ticks: DateTick[] = [{ x: 0, label: endLabel(first), anchor: 'start' }];
  let freeFrom = labelWidth(endLabel(first)) + LABEL_GAP;
  const freeTo = width - labelWidth(endLabel(last)) - LABEL_GAP;

  for (const [date, label] of (inDays ? everyFewDays : everyFewMonths)(first, last, daysPerTick)) {
    const x = (daysBetween(first, date) / span) * width;
    const half = labelWidth(label) / 2;
    if (x - half < freeFrom || x + half > freeTo) continue;
    ticks.push({ x, label, anchor: 'middle' });
    freeFrom = x + half + LABEL_GAP;
  }
  return [...ticks, { x: width, label: endLabel(last), anchor: 'end' }];
}
