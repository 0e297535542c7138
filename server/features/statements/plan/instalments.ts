/** Staff record a SIP instalment from its amount before the statement says on which day, and for how many units. */
import { toDayNumber } from '@shared/dates';
import { abs } from '@shared/decimal';
import type { Movement } from '../read/movement';
import { type DraftRow, leastBy } from './draft';

/** A weekend and holidays delay an instalment by up to this, and a weekly SIP's next one is further off. */
const MAX_DELAY_DAYS = 5;

export const isRecordedByHand = ({ origin, isImported, reversedOn }: DraftRow): boolean =>
  origin === 'sip' && !isImported && reversedOn === null;

/** The row among `recorded` that stands for this purchase: its amount is the same, but for stamp duty. */
export function instalmentFor(trade: Movement, recorded: readonly DraftRow[]): DraftRow | undefined {
  if (trade.kind !== 'buy' || (trade.origin !== 'sip' && trade.origin !== 'cash')) return undefined;
  const day = toDayNumber(trade.date);
  const delayOf = (row: DraftRow): number => Math.abs(row.day - day);
  const fits = (row: DraftRow): boolean =>
    !row.source && delayOf(row) <= MAX_DELAY_DAYS && abs(row.amount - trade.amount) <= row.amount / 10_000n + 1n;
  return leastBy(recorded.filter(fits), delayOf);
}
