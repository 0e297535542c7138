/** Stores what staff type: one event, or a history of rows. */
import type { Confirmations, Transaction } from '@shared/contracts/ledger';
import { groupBy } from '@shared/collections';
import { fromPaise, fromPrice, fromUnits, toPaise, toPrice, toUnits } from '@shared/decimal';
import { formatDate, formatRupees, formatUnits } from '@shared/format';
import { transactionName } from '@shared/ledger';
import { found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isCounted } from '../../valuation/rows';
import { link } from './draft/links';
import { unitsHeldOn } from './draft/openings';
import {
  addSource,
  addTypedRow,
  type DraftHolding,
  type DraftRow,
  editRow,
  isOnFile,
  removeRows,
  toTypedSource,
  type TypedRow,
  wasTyped,
} from './draft/rows';
import { matchTrades } from './draft/same-trade';
import type { Legs } from './legs';
import { describeNavDoubt, needsConfirming, refuseDoubts } from './prices';
import { openLedger, saveLedger } from './service';
import type { NewTransaction } from './tables';

interface TradeOptions extends Confirmations {
  /** The stored rows that the trade is joined to without asking, where it is one of them. No other is then compared. */
  joins?: (row: DraftRow) => boolean;
  /** The rows of the event that this one corrects. Each keeps its id, its sources and the action that it completed. */
  replaces?: Legs<{ id: string; holdingId: string }>;
  /** The caller's own reason to ask for `confirmJump`. */
  doubt?: string | null;
}

interface TypedLeg {
  holding: DraftHolding;
  typed: TypedRow;
  /** The stored row that it corrects. */
  replaced?: DraftRow;
}

const toTypedRow = ({ units, nav, amountInr, withheldInr, cause = null, ...fields }: NewTransaction): TypedRow => ({
  ...fields,
  cause,
  units: toUnits(units),
  nav: toPrice(nav),
  amount: toPaise(amountInr),
  withheld: withheldInr ? toPaise(withheldInr) : undefined,
});

const holdingIn = (holdings: DraftHolding[], id: string): DraftHolding => found(holdings.filter((it) => it.id === id));

function findNavDoubt({ holding, typed, replaced }: TypedLeg): string | null {
  if (typed.cause === 'face_value' || (replaced?.nav === typed.nav && replaced.date === typed.date)) return null;
  const rows = holding.rows.filter((row) => row !== replaced);
  return describeNavDoubt({ ...holding, rows }, typed.date, typed.nav);
}

function findStoredTrade({ holding, typed }: TypedLeg, isCandidate: (row: DraftRow) => boolean): DraftRow | undefined {
  const rows = holding.rows.filter((row) => isCounted(row) && isCandidate(row));
  return [...matchTrades([{ kind: typed.kind, source: toTypedSource(typed) }], rows).values()][0];
}

function describeDuplicate(leg: TypedLeg, replaced: ReadonlySet<string>): string | null {
  const { holding, typed } = leg;
  const twin = findStoredTrade(leg, ({ id }) => !replaced.has(id));
  if (twin) {
    const name = transactionName({ ...twin, amountInr: fromPaise(twin.amount) });
    const units = twin.units > 0n ? `${formatUnits(fromUnits(twin.units))} units for ` : '';
    return `${holding.name} already has this: ${name} on ${formatDate(twin.date)}, ${units}${formatRupees(fromPaise(twin.amount))}.`;
  }
  const imported = typed.cause === 'opening' ? unitsHeldOn(holding, holding.rows.filter(isOnFile), typed.date) : 0n;
  if (imported === 0n) return null;
  return `Statements already give ${holding.name} ${formatUnits(fromUnits(imported))} units on ${formatDate(typed.date)}. These would be added to them.`;
}

/** The row then stays, with the typed figures, if its files are undone. */
function joinTyped(row: DraftRow, typed: TypedRow): DraftRow {
  if (!wasTyped(row)) addSource(row, toTypedSource(typed));
  return row;
}

/** Stores an event as its one row, or as two that are linked. Gives the first row's id. */
export async function recordTrade(
  db: Db,
  clientId: string,
  transactions: Legs<NewTransaction>,
  { joins, replaces, doubt = null, confirmJump, confirmDuplicate }: TradeOptions = {},
): Promise<string> {
  const given = transactions.filter((it) => it !== undefined);
  const old = replaces?.filter((it) => it !== undefined) ?? [];
  const holdings = await openLedger(
    db,
    clientId,
    [...given, ...old].map(({ holdingId }) => holdingId),
  );
  const legs = given.map((transaction, at): TypedLeg => {
    const holding = holdingIn(holdings, transaction.holdingId);
    return { holding, typed: toTypedRow(transaction), replaced: holding.rows.find(({ id }) => id === old[at]?.id) };
  });
  if (!confirmJump) refuseDoubts([...legs.map(findNavDoubt), doubt]);

  const oldIds = new Set(old.map(({ id }) => id));
  const joined = legs.map((leg, at) => {
    if (leg.replaced) return undefined;
    if (joins) return findStoredTrade(leg, joins);
    // The other fund may have its leg already, from a statement or typed alone.
    const isLooseLeg = (row: DraftRow): boolean => row.linkId === null && row.origin === leg.typed.origin;
    return at > 0 ? findStoredTrade(leg, (row) => isLooseLeg(row) && !oldIds.has(row.id)) : undefined;
  });
  for (const [at, leg] of joins || confirmDuplicate ? [] : legs.entries()) {
    const duplicate = !leg.replaced && !joined[at] && describeDuplicate(leg, oldIds);
    if (duplicate) throw needsConfirming('confirmDuplicate', duplicate);
  }
  // A trade that is there whole, with another leg of its own, needs nothing more.
  if (joined[0]?.linkId && joined[0].linkId !== joined[1]?.linkId) return joined[0].id;

  const rows: DraftRow[] = [];
  // Units leave, or the dividend is declared, before units arrive.
  for (const at of legs[0]!.typed.kind === 'buy' ? [...legs.keys()].reverse() : legs.keys()) {
    const { holding, typed, replaced } = legs[at]!;
    rows[at] = replaced ?? (joined[at] ? joinTyped(joined[at], typed) : addTypedRow(holding, typed));
  }
  const [main, other] = rows as Legs<DraftRow>;
  if (other) link(main, other);
  else if (!joined[0]) main.linkId = null;
  for (const [at, { typed, replaced }] of legs.entries()) {
    if (replaced) editRow(replaced, typed);
    rows[at]!.standsAlone = !other && !joined[at] && (typed.origin === 'switch' || typed.origin === 'transfer');
  }
  for (const holding of holdings) removeRows(holding, (row) => oldIds.has(row.id) && !rows.includes(row));

  await saveLedger(db, holdings, (rowId, field) => (rowId === other?.id && field === 'units' ? 'otherUnits' : field));
  return main.id;
}

/** Units bought with a dividend that is not recorded would understate the gain by that dividend. */
function requireReinvestedDividends({ rows }: DraftHolding, added: readonly DraftRow[]): void {
  const paidOn = new Set(
    rows.filter((row) => row.kind === 'dividend' && row.origin === 'reinvest').map(({ date }) => date),
  );
  const own = new Set(rows);
  const at = added.findIndex((row) => row.origin === 'reinvest' && own.has(row) && !paidOn.has(row.date));
  if (at >= 0) throw invalid({ [`transactions.${at}.origin`]: 'Send the reinvested dividend too, on the same date.' });
}

/**
 * Stores rows without asking about them. One that a file has already brought counts once. Nobody is asked, so on
 * another day it must have that row's NAV too.
 */
export async function recordHistory(
  db: Db,
  clientId: string,
  history: readonly NewTransaction[],
): Promise<Transaction[]> {
  const trades = history.map((given) => {
    const typed = toTypedRow(given);
    return { given, typed, kind: typed.kind, source: toTypedSource(typed) };
  });
  const byHolding = groupBy(trades, ({ given }) => given.holdingId);
  const holdings = await openLedger(db, clientId, [...byHolding.keys()]);
  const rowOf = new Map<(typeof trades)[number], DraftRow>();
  for (const [id, its] of byHolding) {
    const holding = holdingIn(holdings, id);
    const matches = matchTrades(
      its,
      holding.rows.filter((row) => !wasTyped(row) && row.cause !== 'opening'),
      ({ typed }, row) => typed.date === row.date || (typed.nav > 0n && typed.nav === row.nav),
    );
    for (const trade of its) {
      const { typed, given } = trade;
      const match = matches.get(trade);
      const row = match ? joinTyped(match, typed) : addTypedRow(holding, typed);
      row.linkId ??= given.linkId ?? null;
      rowOf.set(trade, row);
    }
  }

  const rows = trades.map((trade) => rowOf.get(trade)!);
  for (const holding of holdings.filter(({ isOpen }) => isOpen)) requireReinvestedDividends(holding, rows);
  await saveLedger(db, holdings, (rowId, field) => {
    const at = rows.findIndex(({ id }) => id === rowId);
    return at < 0 ? 'transactions' : `transactions.${at}.${field}`;
  });
  return rows.map(({ id, date, kind, origin, cause, units, nav, amount, reversedOn }, at) => ({
    ...{ id, holdingId: history[at]!.holdingId, date, kind, origin, cause, reversedOn },
    ...{ units: fromUnits(units), nav: fromPrice(nav), amountInr: fromPaise(amount) },
  }));
}
