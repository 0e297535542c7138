import { and, eq, type SQL } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { todoRoutes } from '@shared/contracts/todos';
import { type Caller, inScope, resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { forbidden, found } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { only } from '../../platform/db/sql';
import { todos } from './tables';

const byId = (caller: Caller, id: string): SQL | undefined => and(eq(todos.id, id), inScope(caller, todos.clientId));

export const todoEndpoints = [
  endpoint(todoRoutes.list, async ({ db, caller, query }) => {
    const ofClient = eq(todos.clientId, await resolveClient(db, caller, query.clientId));
    return wholeList(await db.select().from(todos).where(ofClient).orderBy(todos.done, todos.dueDate, todos.createdAt));
  }),

  endpoint(todoRoutes.create, async ({ db, caller, body }) => {
    await resolveClient(db, caller, body.clientId);
    return only(await db.insert(todos).values(body).returning());
  }),

  endpoint(todoRoutes.update, async ({ db, caller, params, body }) => {
    if (caller.role === 'client' && (body.text !== undefined || body.dueDate !== undefined)) throw forbidden();
    return found(await db.update(todos).set(body).where(byId(caller, params.id)).returning());
  }),

  endpoint(todoRoutes.remove, async ({ db, caller, params }) => {
    found(await db.delete(todos).where(byId(caller, params.id)).returning());
    return DONE;
  }),
];
