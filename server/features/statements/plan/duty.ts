/** Adds stamp duty to the purchase that it was charged on, once. */
import { groupBy, leastBy } from '@shared/collections';
import { abs, type Paise, sum } from '@shared/decimal';
import { formatDate } from '@shared/format';
import type { Movement } from '../read/movement';
import { type DraftRow, type Findings, linesBefore, withReinvestLeg } from './draft';

/** Duty is 0.005%. The rate only tells one day's purchases apart; it never adds duty that the file does not show. */
const RUPEES_PER_RUPEE_OF_DUTY = 20_000n;

function lacksDuty({ stored, source, amount, isImported, hadDuty }: DraftRow, duty: Paise): boolean {
  if (!stored) return true;
  if (source) return !hadDuty && abs(amount - source.amount) < abs(amount - source.amount - duty);
  // An amount entered by hand is what the client paid, duty included.
  return isImported && !hadDuty;
}

export function applyDuties(rows: readonly DraftRow[], duties: readonly Movement[], findings: Findings): void {
  const buys = rows.filter(({ kind, amount, cause }) => kind === 'buy' && amount > 0n && cause !== 'opening');
  const buysOn = groupBy(buys, ({ date }) => date);
  const charged = new Map<DraftRow, Movement[]>();
  for (const duty of duties) {
    const purchase = leastBy(
      buysOn.get(duty.date) ?? [],
      (row) => Number(charged.has(row)),
      (row) => Number(abs(row.amount / RUPEES_PER_RUPEE_OF_DUTY - duty.amount) / 2n),
      (row) => linesBefore(duty.line, row),
    );
    if (purchase) charged.set(purchase, [...(charged.get(purchase) ?? []), duty]);
    else findings.addProblem(duty.line, `This stamp duty has no purchase on ${formatDate(duty.date)} in its fund.`);
  }

  const legsOf = withReinvestLeg(rows);
  for (const [purchase, its] of charged) {
    const duty = sum(its.map(({ amount }) => amount));
    if (!lacksDuty(purchase, duty)) for (const { line } of its) findings.duplicates.add(line);
    else for (const leg of legsOf(purchase)) Object.assign(leg, { amount: leg.amount + duty, gainsDuty: true });
  }
}
