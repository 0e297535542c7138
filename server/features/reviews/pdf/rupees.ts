/** A review is in whole rupees, and every total in it is the sum of what is printed above it. */
import { divide, fromPaise, type Paise, sum } from '@shared/decimal';
import { formatWholeRupees } from '@shared/format';

const RUPEE = 100n;

export const roundToRupee = (amount: Paise): Paise => divide(amount, RUPEE) * RUPEE;

/**
 * Rounds the parts so that they add up to `total`, by the largest remainder: where plain rounding misses it, those
 * nearest to a half go the other way. No part moves by more than a rupee.
 */
export function roundToTotal(parts: readonly Paise[], total: Paise = roundToRupee(sum(parts))): Paise[] {
  const rounded = parts.map(roundToRupee);
  const missing = Number((total - sum(rounded)) / RUPEE);
  const direction = BigInt(Math.sign(missing));
  const turned = parts
    .map((part, index) => ({ index, remainder: Number((part - rounded[index]!) * direction) }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, Math.abs(missing));
  for (const { index } of turned) rounded[index]! += direction * RUPEE;
  return rounded;
}

export const rupees = (amount: Paise): string => formatWholeRupees(fromPaise(amount));
export const signedRupees = (amount: Paise): string => formatWholeRupees(fromPaise(amount), { signed: true });
