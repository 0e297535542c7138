/** Takes an upload out of every client's ledger, a few clients at a time. */
import { and, desc, eq, not, TransactionRollbackError } from 'drizzle-orm';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { listClientsWithBalancesOf, removeBalances } from '../balances/store';
import { lockLedgers } from '../ledger/many';
import { statementImports } from '../ledger/tables';
import { removeImport } from '../statements/undo';
import { isUploadOf } from './imports';
import { writeFeeds } from './parts';
import { feedImports } from './tables';

const CLIENTS_WITH_BALANCES_AT_ONCE = 50;

async function listClients(db: Db, id: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ clientId: statementImports.clientId })
    .from(statementImports)
    .where(eq(statementImports.feedImportId, id));
  return rows.map(({ clientId }) => clientId);
}

/** A client has several shares where their folios were stored at different times. The latest goes first. */
async function removeShares(tx: Db, id: string, clientId: string): Promise<void> {
  await lockLedgers(tx, [clientId]);
  for (;;) {
    const [share] = await tx
      .select()
      .from(statementImports)
      .where(and(eq(statementImports.feedImportId, id), eq(statementImports.clientId, clientId)))
      .orderBy(desc(statementImports.createdAt))
      .limit(1);
    if (!share) return;
    await removeImport(tx, share);
  }
}

/** Tries each client's undo and rolls it back, so that one that is refused leaves the whole upload standing. */
async function rehearse(db: Db, id: string): Promise<void> {
  for (const clientId of await listClients(db, id)) {
    await db
      .transaction(async (tx) => {
        await removeShares(tx, id, clientId);
        tx.rollback();
      })
      .catch((error: unknown) => {
        if (!(error instanceof TransactionRollbackError)) throw error;
      });
  }
}

/** Gives the last step, to run in a transaction. An undo that was cut short goes on when it is asked for again. */
export async function undoFeed(db: Db, caller: Caller, id: string): Promise<(tx: Db) => Promise<unknown>> {
  const isIt = eq(feedImports.id, id);
  const { stage } = found(
    await db
      .select()
      .from(feedImports)
      .where(and(isIt, isUploadOf(caller))),
  );
  if (stage === 'reading') throw conflict('This file is still being read.');
  const isOfOthers = and(eq(statementImports.feedImportId, id), not(inScope(caller, statementImports.clientId)));
  if ((await db.$count(statementImports, isOfOthers)) > 0) {
    throw conflict('Some of this file’s rows are now with another advisor’s client, so only an admin can undo it.');
  }
  await rehearse(db, id);

  await writeFeeds(db, caller.id, (tx) => tx.update(feedImports).set({ stage: 'undoing' }).where(isIt));
  for (const clientId of await listClients(db, id))
    await writeFeeds(db, caller.id, (tx) => removeShares(tx, id, clientId));
  for (const clients = await listClientsWithBalancesOf(db, id); clients.length > 0;) {
    const slice = clients.splice(0, CLIENTS_WITH_BALANCES_AT_ONCE);
    await writeFeeds(db, caller.id, async (tx) => {
      await lockLedgers(tx, slice);
      await removeBalances(tx, id, slice);
    });
  }
  return (tx) => tx.delete(feedImports).where(isIt);
}
