import { z } from 'zod';
import { day, done, listOf } from './responses';
import { clientQuery, date, id, idParams, optional, text } from './fields';
import { route } from './route';

const todo = z.object({
  id: z.string(),
  clientId: z.string(),
  text: z.string(),
  dueDate: day.nullable(),
  done: z.boolean(),
});
export type Todo = z.infer<typeof todo>;

export const todoFields = z.object({ text: text(1, 500), dueDate: optional(date), done: z.boolean().optional() });

export const todoRoutes = {
  list: route({
    method: 'GET',
    path: '/todos',
    summary: "A client's to-dos, open ones first",
    roles: ['client', 'advisor'],
    query: clientQuery,
    response: listOf(todo),
  }),
  create: route({
    method: 'POST',
    path: '/todos',
    summary: 'Assign a to-do',
    roles: ['advisor'],
    body: todoFields.extend({ clientId: id }),
    response: todo,
    status: 201,
  }),
  get: route({
    method: 'GET',
    path: '/todos/:id',
    summary: 'One to-do',
    roles: ['client', 'advisor'],
    params: idParams,
    response: todo,
  }),
  update: route({
    method: 'PATCH',
    path: '/todos/:id',
    summary: 'Change a to-do. A client may change only whether it is done',
    roles: ['client', 'advisor'],
    params: idParams,
    body: todoFields.partial(),
    response: todo,
  }),
  remove: route({
    method: 'DELETE',
    path: '/todos/:id',
    summary: 'Delete a to-do',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
};
