import { and, eq, type SQL } from 'drizzle-orm';
import type { Todo } from '@shared/contracts/todos';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { todos } from './tables';

type NewTodo = typeof todos.$inferInsert;

const byId = (caller: Caller, id: string): SQL | undefined => and(eq(todos.id, id), inScope(caller, todos.clientId));

export const listTodos = (db: Db, clientId: string): Promise<Todo[]> =>
  db.select().from(todos).where(eq(todos.clientId, clientId)).orderBy(todos.done, todos.dueDate, todos.createdAt);

export async function getTodo(db: Db, caller: Caller, id: string): Promise<Todo> {
  return found(await db.select().from(todos).where(byId(caller, id)));
}

export async function addTodo(db: Db, fields: NewTodo): Promise<Todo> {
  return only(await db.insert(todos).values(fields).returning());
}

export async function changeTodo(db: Db, caller: Caller, id: string, changes: Partial<NewTodo>): Promise<Todo> {
  return found(await db.update(todos).set(changes).where(byId(caller, id)).returning());
}

export async function deleteTodo(db: Db, caller: Caller, id: string): Promise<void> {
  found(await db.delete(todos).where(byId(caller, id)).returning());
}
