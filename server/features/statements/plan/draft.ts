/** A working copy of a client's funds, which a statement is applied to before anything is stored. */
import { groupBy } from '@shared/collections';
import { randomUUID } from 'node:crypto';
import type { StatementProblem } from '@shared/contracts/statements';
import { toDayNumber } from '@shared/dates';
import type { Fund, FundLedger, LedgerRow } from '../../../valuation';
import type { Movement } from '../read/movement';

export interface DraftRow extends LedgerRow {
  /** The row as it is stored, or null for a new one. */
  stored: LedgerRow | null;
  /** The statement's row that it comes from, or that matched it. */
  source: Movement | null;
  isImported: boolean;
  /** It completed an action, and no statement has corrected it yet. */
  isExecution: boolean;
  /** A stamp duty row of an earlier statement, or of this one, is in its amount. */
  hadDuty: boolean;
  gainsDuty: boolean;
}

export interface DraftHolding extends FundLedger {
  id: string;
  name: string;
  schemeCode: string | null;
  folio: string | null;
  rows: DraftRow[];
  isNew: boolean;
  /** It had no folio, and takes the statement's. */
  takesFolio: boolean;
}

export type NewRow = Pick<LedgerRow, 'date' | 'kind' | 'origin' | 'cause' | 'units' | 'nav' | 'amount'>;

/** What becomes of the statement's rows. Any that it does not mention is new. */
export class Findings {
  readonly duplicates = new Set<number>();
  /** How a duplicate corrects the row that it matched. */
  readonly corrections = new Map<number, string>();
  readonly problems: Omit<StatementProblem, 'fundKey'>[] = [];

  addProblem(row: number, message: string, settleWith: StatementProblem['settleWith'] = null): void {
    this.problems.push({ row, message, settleWith });
  }
}

// New rows follow every stored row of their day.
const FIRST_NEW_SEQ = 2 ** 50;

export function toDraft(
  fund: Fund,
  imported: ReadonlyMap<string, { hasDuty: boolean }>,
  executions: ReadonlySet<string>,
): DraftHolding {
  const rows = fund.rows.map((stored) => {
    const history = { isImported: imported.has(stored.id), hadDuty: imported.get(stored.id)?.hasDuty ?? false };
    return { ...stored, stored, source: null, gainsDuty: false, isExecution: executions.has(stored.id), ...history };
  });
  return { ...fund, rows, isNew: false, takesFolio: false };
}

export function addRow(
  holding: DraftHolding,
  { date, kind, origin, cause, units, nav, amount }: NewRow,
  source: Movement | null,
  linkId: string | null = null,
): DraftRow {
  const place = { id: randomUUID(), seq: FIRST_NEW_SEQ + holding.rows.length, date, day: toDayNumber(date) };
  const state = { linkId, reversedOn: null, stored: null, source, isImported: true, hadDuty: false, gainsDuty: false };
  const row = { kind, origin, cause, units, nav, amount, isExecution: false, ...place, ...state };
  holding.rows.push(row);
  return row;
}

/** What two rows must share, beside their kind, to be one: their units or, for dividends, their amount. */
export const sizeOf = ({ kind, units, amount }: NewRow): bigint => (kind === 'dividend' ? amount : units);

/** Gives a row together with the other leg of its reinvestment, where it has one. */
export function withReinvestLeg(rows: readonly DraftRow[]): (row: DraftRow) => DraftRow[] {
  const reinvested = rows.filter(({ origin }) => origin === 'reinvest');
  const pairs = groupBy(reinvested, ({ linkId, date, amount }) => linkId ?? `${date}|${amount}`).values();
  const legs = new Map([...pairs].flatMap((pair) => pair.map((leg) => [leg, pair])));
  return (row) => legs.get(row) ?? [row];
}

/** How many rows above `line` a row came in the file. Any that did not comes last. */
export const linesBefore = (line: number, { source }: DraftRow): number =>
  source && source.line < line ? line - source.line : Number.MAX_SAFE_INTEGER;
