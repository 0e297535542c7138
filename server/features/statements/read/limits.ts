/** Bounds far above any one client's history. Rows of these kinds are compared with one another, so many are slow. */
import { groupDigits } from '@shared/format';
import { UnreadableFile } from '../../../platform/tabular';
import type { Movement } from './movement';

export const MAX_FUNDS = 500;
export const MAX_INVESTORS = 50;
const MAX_REVERSALS = 2000;
const MAX_FACE_VALUE_ROWS = 200;
const MAX_PAIRED_ROWS_A_DAY = 500;

export const tooMany = (limit: number, things: string): UnreadableFile =>
  new UnreadableFile(
    `This file has more than ${groupDigits(limit)} ${things}. Upload one client's statement at a time.`,
  );

function limitOf({ effect, origin, cause, date }: Movement): [limit: number, things: string] | null {
  if (effect === 'reversal' || effect === 'reinstatement') return [MAX_REVERSALS, 'reversals'];
  if (cause === 'face_value') return [MAX_FACE_VALUE_ROWS, 'changes of face value'];
  const isPaired = effect === 'duty' || origin === 'switch' || origin === 'transfer';
  return isPaired ? [MAX_PAIRED_ROWS_A_DAY, `switch, transfer and duty rows on ${date}`] : null;
}

export function refuseExcess(movements: readonly Movement[]): void {
  const counts = new Map<string, number>();
  for (const movement of movements) {
    const [limit, things] = limitOf(movement) ?? [];
    if (!limit || !things) continue;
    const count = (counts.get(things) ?? 0) + 1;
    if (count > limit) throw tooMany(limit, things);
    counts.set(things, count);
  }
}
