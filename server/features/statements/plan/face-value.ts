/** A change of face value is stored as all the units going out and the new ones coming in, however it is shown. */
import { groupBy } from '@shared/collections';
import { toDayNumber } from '@shared/dates';
import { faceValuePower, replayUnits } from '../../../valuation';
import { FACE_VALUE_GAP_DAYS } from '../../../valuation/navs';
import { link } from '../../ledger/draft/links';
import { addRow, addSource, type DraftHolding } from '../../ledger/draft/rows';
import type { Movement } from '../read/movement';
import { type FileSource, toTradeSource } from './file-source';
import type { Findings } from './findings';

const isChange = (from: bigint, to: bigint): boolean => to > 0n && faceValuePower(Number(from) / Number(to)) !== 0;

/** Some registrars word the change as a switch from a fund into itself. */
export function withSelfSwitchesAsChanges(movements: readonly Movement[]): Movement[] {
  const switches = movements.filter(({ effect, origin }) => effect === 'trade' && origin === 'switch');
  const legs = [...groupBy(switches, ({ date }) => date).values()].filter(
    ([a, b, more]) => a && b && !more && a.kind !== b.kind && isChange(a.units, b.units),
  );
  const changes = new Set(legs.flat());
  return movements.map((it) => (changes.has(it) ? { ...it, origin: 'transfer', cause: 'face_value' } : it));
}

/** The rows that give only the difference in units, with no opposite row near them. */
export function netChangesIn(trades: readonly Movement[]): Movement[] {
  const legs = trades.filter(({ cause }) => cause === 'face_value');
  const days = legs.map(({ date }) => toDayNumber(date));
  return legs.filter(
    ({ kind }, at) =>
      !legs.some(
        (other, i) => other.kind !== kind && Math.abs((days[i] ?? 0) - (days[at] ?? 0)) <= FACE_VALUE_GAP_DAYS,
      ),
  );
}

export function applyNetChange(holding: DraftHolding, change: Movement, file: FileSource, findings: Findings): void {
  const legs = holding.rows.filter(
    ({ stored, cause, date }) => stored && cause === 'face_value' && date === change.date,
  );
  if (legs.length > 0) {
    for (const leg of legs) addSource(leg, toTradeSource(file, { ...change, ...leg }));
    findings.duplicates.add(change.line);
    return;
  }
  // The NAVs may show the same change a few days earlier, so the units are those after the last ordinary row.
  const held = replayUnits(holding).steps.findLast((step) => !step.change && step.row.date < change.date)?.units ?? 0n;
  const units = change.kind === 'buy' ? held + change.units : held - change.units;
  if (!isChange(held, units)) {
    const message = 'This change of face value does not fit the units held before it. History is missing.';
    findings.addProblem(change.line, message, 'opening');
    return;
  }
  link(
    addRow(holding, 'sell', toTradeSource(file, { ...change, units: held, nav: 0n, amount: 0n })),
    addRow(holding, 'buy', toTradeSource(file, { ...change, units, amount: 0n })),
  );
}
