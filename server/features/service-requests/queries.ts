import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { List } from '@shared/contracts/responses';
import type { ServiceRequest, ServiceRequestQuery } from '@shared/contracts/service-requests';
import type { RequestStatus } from '@shared/service-requests';
import { inScope, ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { pagingByTime } from '../../http/paging';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { serviceRequests as requests } from './tables';

function selectRequests(db: Db, where: SQL | undefined) {
  return db
    .select({ ...getTableColumns(requests), clientName: users.name })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.clientId))
    .where(where);
}

const byId = (caller: Caller, id: string): SQL | undefined =>
  and(eq(requests.id, id), inScope(caller, requests.clientId));

export async function getRequest(db: Db, caller: Caller, id: string): Promise<ServiceRequest> {
  return found(await selectRequests(db, byId(caller, id)));
}

export async function lockRequest(db: Db, caller: Caller, id: string): Promise<typeof requests.$inferSelect> {
  return found(await db.select().from(requests).where(byId(caller, id)).for('update'));
}

export async function listRequests(db: Db, caller: Caller, query: ServiceRequestQuery): Promise<List<ServiceRequest>> {
  const { status } = query;
  const waiting = status === 'open' || status === 'in_progress';
  const page = pagingByTime(query, waiting ? 'asc' : 'desc', requests, 'createdAt');
  const scope = await ofClientOrScope(db, caller, requests.clientId, query.clientId);
  return page.toList(
    await selectRequests(db, and(scope, status && eq(requests.status, status), page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const countRequests = (db: Db, caller: Caller, status: RequestStatus): Promise<number> =>
  db.$count(requests, and(eq(requests.status, status), inScope(caller, requests.clientId)));
