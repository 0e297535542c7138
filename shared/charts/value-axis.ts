import { formatShortRupees, groupDigits } from '../format';

/** What a chart measures: sums of money, or the price of one unit. */
export type AxisUnit = 'rupees' | 'price';

export interface ValueTick {
  value: number;
  label: string;
}

const LAKH = 1e5;
export const CRORE = 1e7;

/** The smallest step that a label can show exactly, so that no two ticks read alike. */
function finestStep(size: number, unit: AxisUnit): number {
  if (unit === 'price') return 0.01;
  return size >= CRORE ? CRORE / 100 : size >= LAKH ? LAKH / 100 : 1;
}

function labelOf(value: number, step: number, unit: AxisUnit): string {
  if (unit === 'rupees') return formatShortRupees(value.toFixed(2), { trim: true });
  return `₹${groupDigits(value.toFixed(step < 1 ? 2 : 0))}`;
}

/** Round ticks that enclose `low` and `high` in at most `maxSteps` steps (three or more), lowest first. */
export function valueTicks(low: number, high: number, maxSteps: number, unit: AxisUnit): ValueTick[] {
  const size = Math.max(Math.abs(low), Math.abs(high));
  // A line that barely moves is drawn nearly flat, not stretched until rounding looks like a swing.
  const slack = Math.max(0, Math.max(size / 100, unit === 'price' ? 0.04 : 4) - (high - low)) / 2;
  const bottom = low >= 0 ? Math.max(0, low - slack) : low - slack;
  const top = high + slack;

  for (let power = finestStep(size + slack, unit); ; power *= 10) {
    for (const step of [power, power * 2, power * 5]) {
      const first = Math.floor(bottom / step);
      const steps = Math.ceil(top / step) - first;
      if (steps > maxSteps) continue;
      return Array.from({ length: steps + 1 }, (_, index) => {
        const value = (first + index) * step;
        return { value, label: labelOf(value, step, unit) };
      });
    }
  }
}
