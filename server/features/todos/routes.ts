import { DONE } from '@shared/contracts/responses';
import { todoRoutes } from '@shared/contracts/todos';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { forbidden } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { addTodo, changeTodo, deleteTodo, getTodo, listTodos } from './queries';

export const todoEndpoints = [
  endpoint(todoRoutes.list, async ({ db, caller, query }) =>
    wholeList(await listTodos(db, await resolveClient(db, caller, query.clientId))),
  ),

  endpoint(todoRoutes.create, async ({ db, caller, body }) => {
    await resolveClient(db, caller, body.clientId);
    return addTodo(db, body);
  }),

  endpoint(todoRoutes.get, ({ db, caller, params }) => getTodo(db, caller, params.id)),

  endpoint(todoRoutes.update, async ({ db, caller, params, body }) => {
    if (caller.role === 'client' && (body.text !== undefined || body.dueDate !== undefined)) throw forbidden();
    return changeTodo(db, caller, params.id, body);
  }),

  endpoint(todoRoutes.remove, async ({ db, caller, params }) => {
    await deleteTodo(db, caller, params.id);
    return DONE;
  }),
];
