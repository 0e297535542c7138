import { type Drift, measureDrift } from '@shared/allocation';
import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import type { Target } from '@shared/contracts/targets';
import { abs, divide, fromPaise, fromScaled, toPaise } from '@shared/decimal';
import { isNegative } from './metrics/metric';

/** `77.35` is `77.4`, with no sign. */
export const toOneDecimal = (percent: string): string => fromScaled(divide(abs(toPaise(percent)), 10n), 1);

/** From the share as it is shown, so that the figures on the screen subtract: 6.1 against 10 is 3.9 points. */
export const driftPoints = ({ sharePct, targetPct }: Drift): string =>
  toOneDecimal(fromPaise(toPaise(toOneDecimal(sharePct)) - toPaise(targetPct)));

export const overOrUnder = ({ driftInr }: Drift): string => (isNegative(driftInr) ? 'under' : 'over');

/** The target is everyone's together, and says nothing of one holder or of a day before it was agreed. */
export function listDrifts(
  { allocation }: PortfolioPerformance,
  target: Target | undefined,
  { holderId, asOf }: { holderId?: string; asOf?: string },
): Drift[] {
  if (!target?.agreedOn || holderId || (asOf && asOf < target.agreedOn)) return [];
  return measureDrift(allocation.assetClass, target.shares);
}

/** The class that is furthest from its target, if any is far enough to be marked. */
export function findWorstDrift(drifts: readonly Drift[]): Drift | undefined {
  const size = ({ driftPct }: Drift): number => Math.abs(Number(driftPct));
  return drifts.filter(({ isMarked }) => isMarked).sort((a, b) => size(b) - size(a))[0];
}
