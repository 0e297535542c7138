/** Takes away what only one import brought. Every other row goes back to what its other sources say. */
import { and, eq, lte, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import { formatDate } from '@shared/format';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, found, notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { quote } from '../../platform/tabular';
import type { Fund } from '../../valuation';
import { removeBalances } from '../balances/store';
import { holdingNavs, holdings } from '../holdings/tables';
import { lacksCost, linkLegs } from '../ledger/draft/links';
import { type DraftHolding, type DraftRow, removeRows } from '../ledger/draft/rows';
import { hasTrade, type Source } from '../ledger/draft/sources';
import { loadFunds } from '../ledger/funds';
import { planAhead } from '../ledger/plan-ahead';
import { checkDraft, storeLedgers } from '../ledger/service';
import { draftLedger } from '../ledger/store';
import { fundTransactions, statementImports, transactionSources } from '../ledger/tables';
import { sips } from '../sips/tables';

type StoredImport = typeof statementImports.$inferSelect;

const importsOf = (rows: readonly DraftRow[]): string[] => [
  ...new Set(rows.flatMap(({ sources }) => sources.flatMap(({ importId }) => importId ?? []))),
];

/** A later file may have reversed one of this import's rows, or taken a merger's cost from it. */
async function refuseIfBuiltOn(db: Db, rows: readonly DraftRow[]): Promise<void> {
  const row = rows.find((it) => importsOf([it]).length > 0);
  if (!row) return;
  const { fileName } = found(
    await db
      .select()
      .from(statementImports)
      .where(isOneOf(statementImports.id, importsOf([row]))),
  );
  throw conflict(`The import of ${quote(fileName)} builds on this one, on ${formatDate(row.date)}. Undo that first.`);
}

async function draftWithoutImport(db: Db, id: string, funds: readonly Fund[]): Promise<DraftHolding[]> {
  const changed = await db
    .selectDistinct({ id: fundTransactions.holdingId })
    .from(transactionSources)
    .innerJoin(fundTransactions, eq(fundTransactions.id, transactionSources.transactionId))
    .where(eq(transactionSources.importId, id));
  const drafts = await draftLedger(db, funds, (fund) => changed.some((holding) => holding.id === fund.id));

  const isOurs = ({ importId }: Source): boolean => importId === id;
  const rows = drafts.flatMap((draft) => draft.rows);
  const ours = rows.filter(({ sources }) => sources.some(isOurs));
  for (const row of ours) row.sources = row.sources.filter((source) => !isOurs(source));
  // A correction of a row is no evidence of the trade, and goes with it.
  const gone = new Set(ours.filter(({ sources }) => !sources.some((source) => hasTrade(source) && !source.isEdit)));
  await refuseIfBuiltOn(db, [...gone]);

  for (const draft of drafts) removeRows(draft, (row) => gone.has(row));
  linkLegs(drafts);
  await refuseIfBuiltOn(
    db,
    rows.filter((row) => row.stored?.linkId && !gone.has(row) && lacksCost(row)),
  );
  await checkDraft(drafts);
  return drafts;
}

/** Of the holdings that the import created or gave a folio, those that staff have not edited since. */
function findUntouched(db: Db, stored: StoredImport): Promise<{ id: string; isInUse: boolean }[]> {
  const isInUse = sql<boolean>`holdings.meta - 'folio' <> '{}'
    or exists (select from ${sips} where holding_id = holdings.id)
    or exists (select from ${holdingNavs} where holding_id = holdings.id)`;
  const ids = [...stored.createdHoldingIds, ...stored.folioHoldingIds];
  return db
    .select({ id: holdings.id, isInUse })
    .from(holdings)
    .where(and(isOneOf(holdings.id, ids), lte(holdings.updatedAt, stored.createdAt)));
}

/** A holding stays as it is if anything was typed on it since. One that another import still has becomes that one's to undo. */
async function restoreHoldings(db: Db, stored: StoredImport, drafts: readonly DraftHolding[]): Promise<void> {
  const rowsOf = new Map(drafts.map(({ id, rows }) => [id, rows]));
  const created = new Set(stored.createdHoldingIds);
  const others = await db
    .select({ id: statementImports.id, createdAt: statementImports.createdAt })
    .from(statementImports)
    .where(eq(statementImports.clientId, stored.clientId))
    .orderBy(statementImports.createdAt);
  const [emptied, withoutFolio]: [string[], string[]] = [[], []];
  const inherited: { heir: string; id: string }[] = [];
  for (const { id, isInUse } of await findUntouched(db, stored)) {
    const rows = rowsOf.get(id) ?? [];
    const sharing = importsOf(rows);
    // An import from before the folio was given cannot have had it.
    const heir = others.find(
      (it) => sharing.includes(it.id) && (created.has(id) || it.createdAt >= stored.createdAt),
    )?.id;
    if (heir) inherited.push({ heir, id });
    else if (!created.has(id)) withoutFolio.push(id);
    else if (rows.length === 0 && !isInUse) emptied.push(id);
  }

  await db.delete(holdings).where(isOneOf(holdings.id, emptied));
  await db
    .update(holdings)
    .set({ meta: sql`meta - 'folio'` })
    .where(isOneOf(holdings.id, withoutFolio));
  for (const [heir, its] of groupBy(inherited, (it) => it.heir)) {
    const ids = (wereCreated: boolean): string =>
      JSON.stringify(its.flatMap(({ id }) => (created.has(id) === wereCreated ? id : [])));
    await db
      .update(statementImports)
      .set({
        createdHoldingIds: sql`created_holding_ids || ${ids(true)}::text::jsonb`,
        folioHoldingIds: sql`folio_holding_ids || ${ids(false)}::text::jsonb`,
      })
      .where(eq(statementImports.id, heir));
  }
}

async function storeRemoval(db: Db, stored: StoredImport, drafts: readonly DraftHolding[]): Promise<void> {
  await storeLedgers(db, drafts);
  await restoreHoldings(db, stored, drafts);
  await removeBalances(db, stored.id, [stored.clientId]);
  await db.delete(statementImports).where(eq(statementImports.id, stored.id));
}

/** The caller holds the client's lock, and has read `stored` under it. */
export async function removeImport(db: Db, stored: StoredImport): Promise<void> {
  await storeRemoval(db, stored, await draftWithoutImport(db, stored.id, await loadFunds(db, stored.clientId)));
}

/** Gives the step that stores the undo, to run in a transaction. `db` must not be one. */
export async function prepareUndo(db: Db, caller: Caller, id: string): Promise<(tx: Db) => Promise<void>> {
  const isIt = and(eq(statementImports.id, id), inScope(caller, statementImports.clientId));
  const find = (on: Db): Promise<StoredImport[]> => on.select().from(statementImports).where(isIt);
  const [seen] = await find(db);
  // Refused in the transaction, where a repeat of the request gets its first answer instead.
  if (!seen) return () => Promise.reject(notFound());
  const takeDrafts = await planAhead(db, seen.clientId, (on, funds) => draftWithoutImport(on, id, funds));
  return async (tx) => {
    const drafts = await takeDrafts(tx);
    await storeRemoval(tx, found(await find(tx)), drafts);
  };
}
