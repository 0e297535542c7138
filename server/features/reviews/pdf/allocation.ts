import { type Drift, measureDrift } from '@shared/allocation';
import { divide, fromScaled, toPaise } from '@shared/decimal';
import { formatDate, NO_FIGURE } from '@shared/format';
import type { Paper } from './paper';
import type { Review } from './review';
import { roundToTotal, rupees } from './rupees';
import type { Ink } from './style';
import { type Cell, drawTable } from './table';

const INKS: Partial<Record<string, Ink>> = {
  Equity: 'blue',
  Debt: 'teal',
  'Gold and silver': 'amber',
  Hybrid: 'violet',
  International: 'rose',
  Other: 'olive',
};

/** A class that is outside the target, for want of a classification, has only a value. */
type Slice = { label: string; valueInr: string } & Partial<
  Pick<Drift, 'sharePct' | 'targetPct' | 'driftPct' | 'isMarked'>
>;

const toTenths = (percent: string): string => fromScaled(divide(toPaise(percent), 10n), 1);

function describeDrift({ driftPct, isMarked }: Slice): Cell {
  if (!driftPct) return NO_FIGURE;
  const points = toTenths(driftPct);
  const text = `${Number(points) > 0 ? '+' : ''}${points.replace('-', '−')} points`;
  return isMarked ? { text, ink: 'accent', weight: 'bold' } : text;
}

function drawGauge(paper: Paper, { label, sharePct, targetPct }: Slice): Cell {
  return (x, middle, width) => {
    paper.bar(x, middle - 3, width, 6, 'well', 3);
    const filled = (width * Number(sharePct ?? 0)) / 100;
    if (filled > 0) paper.bar(x, middle - 3, Math.max(3, filled), 6, INKS[label] ?? 'grey', 3);
    if (targetPct) paper.bar(x + (width * Number(targetPct)) / 100 - 0.7, middle - 5.5, 1.4, 11, 'text', 0);
  };
}

export function drawAllocation(paper: Paper, { portfolio, target }: Review): void {
  const held = portfolio.allocation.assetClass;
  const drifts = target ? measureDrift(held, target.shares) : [];
  const hasTarget = target !== null && drifts.length > 0;
  const outside = held.filter(({ label }) => !drifts.some((drift) => drift.label === label));
  const slices: Slice[] = hasTarget
    ? [...drifts, ...outside.map(({ label, valueInr }) => ({ label, valueInr }))]
    : held;
  const values = roundToTotal(slices.map(({ valueInr }) => toPaise(valueInr)));

  drawTable(paper, {
    title: hasTarget ? 'Allocation against target' : 'Allocation',
    aside: hasTarget ? `Agreed on ${formatDate(target.agreedOn)}` : '',
    items: slices.map((slice, index) => ({ ...slice, value: values[index]! })),
    columns: [
      { title: '', cell: ({ label }) => ({ text: label, weight: 'medium' }) },
      { title: '', grows: true, cell: (slice) => drawGauge(paper, slice) },
      { title: 'Value', align: 'right', cell: ({ value }) => rupees(value) },
      { title: 'Share', align: 'right', cell: ({ sharePct }) => (sharePct ? `${toTenths(sharePct)}%` : NO_FIGURE) },
      hasTarget && {
        title: 'Target',
        align: 'right',
        cell: ({ targetPct }) => (targetPct ? `${Number(targetPct)}%` : NO_FIGURE),
      },
      hasTarget && { title: 'Drift', align: 'right', cell: describeDrift },
    ],
  });
}
