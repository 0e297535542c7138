import { inArray } from 'drizzle-orm';
import { orderTakes } from '@shared/orders';
import type { Caller } from '../../http/caller';
import { conflict, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { lock } from '../../platform/db/sql';
import { queueMail } from '../../platform/mail/outbox';
import { matchOrderTradesIfFree } from '../ledger/service';
import { loadClientAccount, type SizedOrder } from '../orders/account';
import { toOrder } from '../orders/columns';
import { fitOrders } from '../orders/fit';
import { writeApprovalMail } from './approval-mail';
import { addHistoryEvent } from './history';
import { saveNextVersion } from './queries';
import { lockPending } from './service';
import { type RecommendationRow, recommendations } from './tables';

export interface Decision {
  row: RecommendationRow;
  /** Null approves it. */
  rejectReason: string | null;
}

/** A client's approvals take turns, so that two cannot promise the same units. This comes before the rows' locks. */
export const lockApprovals = (db: Db, clientId: string): Promise<void> => lock(db, `approvals ${clientId}`);

export function toSizedOrder(row: RecommendationRow): SizedOrder | null {
  const order = toOrder(row);
  return order && { order, amountInr: row.amountInr };
}

/** Units may have been sold, or a SIP stopped, since the advice was written. */
async function refuseMisfits(db: Db, clientId: string, rows: readonly RecommendationRow[]): Promise<void> {
  if (!rows.some(({ orderKind: kind }) => kind && (orderTakes(kind, 'from') || orderTakes(kind, 'sip')))) return;
  const fits = fitOrders(await loadClientAccount(db, clientId), rows.map(toSizedOrder));
  for (const [at, { problem }] of fits.entries()) {
    if (problem) throw invalid({ order: `“${rows[at]!.title}” cannot be carried out now. ${problem.message}` });
  }
}

/** Stores a client's decisions on pending rows that are locked, and queues one email for those approved. */
export async function storeDecisions(
  db: Db,
  client: Caller,
  decisions: readonly Decision[],
  appUrl: string,
): Promise<void> {
  const approved = decisions.filter(({ rejectReason }) => rejectReason === null).map(({ row }) => row);
  await refuseMisfits(db, client.id, approved);
  const decidedAt = new Date().toISOString();
  for (const { row, rejectReason } of decisions) {
    const status = rejectReason === null ? 'approved' : 'rejected';
    const actionStatus = rejectReason === null ? 'not_started' : null;
    await saveNextVersion(db, row, { status, decidedAt, rejectReason, actionStatus });
    const note = rejectReason === null ? {} : { note: rejectReason, noteForClient: true };
    await addHistoryEvent(db, client, row.id, { kind: status, at: decidedAt, ...note });
  }

  const [first] = approved;
  if (!first) return;
  const aboutId = first.planId ?? first.id;
  const letter = await writeApprovalMail(db, aboutId, appUrl);
  const emailId = await queueMail(db, { ...letter, kind: 'approval', userId: client.id, aboutId });
  const ids = approved.map(({ id }) => id);
  await db.update(recommendations).set({ emailId }).where(inArray(recommendations.id, ids));
  if (approved.some(({ orderKind }) => orderKind)) await matchOrderTradesIfFree(db, client.id);
}

export async function decideRecommendation(
  db: Db,
  client: Caller,
  { id, version, reason }: { id: string; version?: number; reason?: string },
  appUrl: string,
): Promise<void> {
  if (!reason) await lockApprovals(db, client.id);
  const row = await lockPending(db, client, id, version);
  if (row.planId) throw conflict('This is a step of a plan. Open the plan, and decide its steps together.');
  await storeDecisions(db, client, [{ row, rejectReason: reason ?? null }], appUrl);
}
