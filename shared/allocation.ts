/** How far money has drifted from a target allocation. */
import { abs, divide, fromPaise, percentOf, sum, toPaise } from './decimal';

export const ASSET_CLASSES = ['Equity', 'Debt', 'Hybrid', 'Gold and silver', 'International', 'Other'] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

/** Percentages that add up to 100. A class that is left out is aimed at nothing. */
export type TargetShares = Partial<Record<AssetClass, string>>;

export const MARKED_DRIFT_POINTS = 5;

export interface Drift {
  label: AssetClass;
  valueInr: string;
  sharePct: string;
  targetPct: string;
  /** In percentage points. Both are above zero where the class is over its target. */
  driftPct: string;
  driftInr: string;
  isMarked: boolean;
}

/**
 * Each class that is held or aimed at, or none where nothing is held. Funds with no class could count either way, so
 * they are left out of the total.
 *
 *   drift = value − total × target
 */
export function measureDrift(slices: readonly { label: string; valueInr: string }[], shares: TargetShares): Drift[] {
  const classes = ASSET_CLASSES.map((label) => ({
    label,
    value: sum(slices.filter((slice) => slice.label === label).map(({ valueInr }) => toPaise(valueInr))),
    basisPoints: toPaise(shares[label] ?? '0'),
  })).filter(({ value, basisPoints }) => value > 0n || basisPoints > 0n);
  const total = sum(classes.map(({ value }) => value));
  if (total === 0n) return [];

  return classes.map(({ label, value, basisPoints }) => {
    const sharePct = percentOf(value, total)!;
    const drift = toPaise(sharePct) - basisPoints;
    return {
      label,
      valueInr: fromPaise(value),
      sharePct,
      targetPct: fromPaise(basisPoints),
      driftPct: fromPaise(drift),
      driftInr: fromPaise(value - divide(total * basisPoints, 10_000n)),
      isMarked: abs(drift) > BigInt(MARKED_DRIFT_POINTS * 100),
    };
  });
}
