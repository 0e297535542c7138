/** Notes stamp duty on the purchase that it was charged on. */
import { groupBy, leastBy } from '@shared/collections';
import { abs, sum } from '@shared/decimal';
import { formatDate } from '@shared/format';
import { applySources, type DraftRow } from '../../ledger/draft/rows';
import type { Movement } from '../read/movement';
import { dateOnFile, type FileSource, linesBefore, sourceIn } from './file-source';
import type { Findings } from './findings';

/** Duty is 0.005%. The rate only tells one day's purchases apart; it never adds duty that the file does not show. */
const RUPEES_PER_RUPEE_OF_DUTY = 20_000n;

export function applyDuties(
  rows: readonly DraftRow[],
  duties: readonly Movement[],
  file: FileSource,
  findings: Findings,
): void {
  const buys = rows.filter(({ kind, amount, cause }) => kind === 'buy' && amount > 0n && cause !== 'opening');
  const buysOn = groupBy(buys, dateOnFile);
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

  for (const [purchase, its] of charged) {
    sourceIn(purchase, file).stampDuty = sum(its.map(({ amount }) => amount));
    applySources(purchase);
    if (purchase.amount === purchase.stored?.amount) for (const { line } of its) findings.duplicates.add(line);
  }
}
