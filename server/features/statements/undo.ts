import { and, eq, inArray, ne } from 'drizzle-orm';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { quote } from '../../platform/tabular';
import { listHoldings } from '../holdings/queries';
import { deleteHolding, updateHolding } from '../holdings/service';
import { lockLedger, type TransactionChange, writeLedger } from '../ledger/service';
import { fundTransactions, statementImports } from '../ledger/tables';
import { loadFunds } from '../ledger/funds';
import { sips } from '../sips/tables';
import { fieldsOf } from './commit';
import { statementAmendments } from './tables';

type StoredImport = typeof statementImports.$inferSelect;

/** A later file may have reversed one of this import's rows, or taken a merger's cost from it. */
async function refuseIfBuiltOn(db: Db, importId: string): Promise<void> {
  const [later] = await db
    .select({ fileName: statementImports.fileName })
    .from(fundTransactions)
    .innerJoin(statementAmendments, eq(statementAmendments.transactionId, fundTransactions.id))
    .innerJoin(statementImports, eq(statementImports.id, statementAmendments.importId))
    .where(and(eq(fundTransactions.importId, importId), ne(statementImports.id, importId)))
    .limit(1);
  if (later) throw conflict(`The later import of ${quote(later.fileName)} builds on this one. Undo that first.`);
}

/** Puts back each field that the import changed, unless staff have changed it again since. */
async function restorations(db: Db, { id, clientId }: StoredImport): Promise<TransactionChange[]> {
  const rows = new Map((await loadFunds(db, clientId)).flatMap((fund) => fund.rows).map((row) => [row.id, row]));
  const amendments = await db.select().from(statementAmendments).where(eq(statementAmendments.importId, id));
  return amendments.flatMap(({ transactionId, before, after }) => {
    const row = rows.get(transactionId);
    const [now, left]: Record<string, unknown>[] = [row ? fieldsOf(row) : {}, after];
    const untouched = Object.entries(before).filter(([field]) => now?.[field] === left?.[field]);
    return untouched.length > 0 ? { ...Object.fromEntries(untouched), id: transactionId } : [];
  });
}

/** A holding that the import created stays if anything has been added to it since. */
async function restoreHoldings(db: Db, { clientId, createdHoldingIds, folioHoldingIds }: StoredImport): Promise<void> {
  const withSips = await db.select({ id: sips.holdingId }).from(sips).where(inArray(sips.holdingId, createdHoldingIds));
  const funds = await loadFunds(db, clientId);
  const withData = funds.filter(
    ({ rows, schemeCode, navs }) => rows.length > 0 || (!schemeCode && navs.days.length > 0),
  );
  const inUse = new Set([...withSips, ...withData].map(({ id }) => id));
  for (const holding of await listHoldings(db, clientId, 'mutual_fund')) {
    if (createdHoldingIds.includes(holding.id) && !inUse.has(holding.id)) await deleteHolding(db, holding);
    else if (folioHoldingIds.includes(holding.id)) await updateHolding(db, holding, { meta: { folio: null } });
  }
}

export async function undoImport(db: Db, caller: Caller, id: string): Promise<void> {
  const isIt = and(eq(statementImports.id, id), inScope(caller, statementImports.clientId));
  const find = async (): Promise<StoredImport> => found(await db.select().from(statementImports).where(isIt));
  await lockLedger(db, (await find()).clientId);
  const stored = await find();
  await refuseIfBuiltOn(db, id);

  const added = await db
    .select({ id: fundTransactions.id })
    .from(fundTransactions)
    .where(eq(fundTransactions.importId, id));
  await writeLedger(db, stored.clientId, {
    remove: added.map((row) => row.id),
    update: await restorations(db, stored),
  });
  await restoreHoldings(db, stored);
  await db.delete(statementImports).where(isIt);
}
