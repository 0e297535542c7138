import { eq } from 'drizzle-orm';
import type { RequestMove, ServiceRequest } from '@shared/contracts/service-requests';
import { REQUEST_MOVES } from '@shared/service-requests';
import { requireMove } from '../../access/moves';
import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { only } from '../../platform/db/sql';
import { getRequest, lockRequest } from './queries';
import { serviceRequests } from './tables';

export async function raiseRequest(
  db: Db,
  caller: Caller,
  fields: Pick<ServiceRequest, 'category' | 'subject' | 'description'>,
): Promise<ServiceRequest> {
  const raised = db.insert(serviceRequests).values({ ...fields, clientId: await resolveClient(db, caller) });
  return getRequest(db, caller, only(await raised.returning()).id);
}

export async function moveRequest(
  db: Db,
  caller: Caller,
  id: string,
  { status, note }: RequestMove,
): Promise<ServiceRequest> {
  const request = await lockRequest(db, caller, id);
  requireMove(REQUEST_MOVES, request, status, caller.role);
  const resolvedAt = { open: null, in_progress: null, resolved: NOW, closed: request.resolvedAt }[status];
  const added = note ? [{ status, note, authorName: caller.name, at: new Date().toISOString() }] : [];
  const replies = [...request.replies, ...added];
  await db
    .update(serviceRequests)
    .set({ status, resolvedAt, replies, updatedAt: NOW })
    .where(eq(serviceRequests.id, id));
  return getRequest(db, caller, id);
}
