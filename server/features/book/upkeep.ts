/**
 * Keeps the book up. Each row carries the tokens that it was worked out from, which are read before the records. So a
 * row that a write overtook is found out of date, no writer has to tell the book anything, and nothing is locked.
 */
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type SQL, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import { type IsoDate, toDayNumber, today } from '@shared/dates';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { loadFunds } from '../ledger/funds';
import { selectSips } from '../sips/queries';
import { clientProfiles } from '../users/tables';
import { type BookFigures, replayFigures, repriceFigures } from './figures';
import { loadSchemePrices, type SchemePrice } from './prices';
import { awaitsReplay, type BookState, hasOldValue, listClientsWhere, readStates, storeRows } from './store';
import type { BookRow } from './tables';

export const BOOK_POLL_MS = 5000;
/** Each statement holds up the embedded database for as long as it runs. */
const CLIENTS_AT_ONCE = 50;

const toRow = ({ clientId, revision, market, readAt }: BookState, figures: BookFigures): BookRow => ({
  ...figures,
  ...{ clientId, revision, market, readAt },
});

async function replayClients(db: Db, states: readonly BookState[], day: IsoDate): Promise<BookRow[]> {
  if (states.length === 0) return [];
  const areTheirs = isOneOf(
    holdings.clientId,
    states.map(({ clientId }) => clientId),
  );
  const owners = await db.selectDistinct({ id: holdings.clientId }).from(holdings).where(areTheirs);
  const sips = groupBy(await selectSips(db, areTheirs), ({ clientId }) => clientId);
  const rows: BookRow[] = [];
  for (const state of states) {
    const funds = owners.some(({ id }) => id === state.clientId) ? await loadFunds(db, state.clientId) : [];
    rows.push(toRow(state, replayFigures(funds, sips.get(state.clientId) ?? [], day)));
    await letOthersRun();
  }
  return rows;
}

/** Takes the clients who meet the condition a slice at a time, skipping any whom another has done meanwhile. */
async function updateRows(
  db: Db,
  scope: SQL,
  conditionOn: (day: IsoDate) => SQL,
  update: (states: BookState[], day: IsoDate) => Promise<BookRow[]>,
  stopping?: AbortSignal,
): Promise<void> {
  const ids = await listClientsWhere(db, scope, conditionOn(today()));
  while (ids.length > 0 && !stopping?.aborted) {
    const [day, slice] = [today(), isOneOf(clientProfiles.userId, ids.splice(0, CLIENTS_AT_ONCE))];
    await storeRows(db, await update(await readStates(db, day, slice, conditionOn(day)), day));
    await letOthersRun();
  }
}

/** Afterwards, each value in `scope`, a condition on `clientProfiles`, has every write that came before the call. */
export function updateValues(db: Db, scope: SQL, stopping?: AbortSignal): Promise<void> {
  let priced = { market: '', prices: new Map<string, SchemePrice>() };

  async function revalue(states: BookState[], day: IsoDate): Promise<BookRow[]> {
    const keptOf = ({ kept, revision }: BookState): BookRow | null => (kept?.revision === revision ? kept : null);
    const market = states[0]?.market ?? priced.market;
    if (market !== priced.market) priced = { market, prices: new Map() };
    const { prices } = priced;
    const codes = states.flatMap((state) => keptOf(state)?.funds.map(([code]) => code) ?? []);
    const unpriced = [...new Set(codes)].filter((code) => !prices.has(code));
    for (const [code, price] of unpriced.length > 0 ? await loadSchemePrices(db, unpriced, toDayNumber(day)) : [])
      prices.set(code, price);

    const [repriced, toReplay]: [BookRow[], BookState[]] = [[], []];
    for (const state of states) {
      const kept = keptOf(state);
      const figures = kept && repriceFigures(kept, prices);
      if (figures) repriced.push(toRow(state, figures));
      else toReplay.push(state);
    }
    return [...repriced, ...(await replayClients(db, toReplay, day))];
  }
  return updateRows(db, scope, hasOldValue, revalue, stopping);
}

/** Does ahead of time what a read would have to, and then the figures that no read waits for. */
export async function updateBook(db: Db, stopping?: AbortSignal): Promise<void> {
  await updateValues(db, sql`true`, stopping);
  await updateRows(db, sql`true`, awaitsReplay, (states, day) => replayClients(db, states, day), stopping);
}
