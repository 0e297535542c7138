import { z } from 'zod';
import { clientQuery, id, idParams, name } from './fields';
import { done, listOf } from './responses';
import { route } from './route';
import { target } from './targets';

export const MOST_HOLDERS = 30;

const holder = z.object({
  id: z.string().describe("The client's own is the client's id"),
  clientId: z.string(),
  name: z.string(),
});
export type Holder = z.infer<typeof holder>;

export const holderFields = z.object({ name });

const readers = ['client', 'advisor'] as const;
const roles = ['advisor'] as const;

export const holderRoutes = {
  list: route({
    method: 'GET',
    path: '/holders',
    summary: "The people in a client's account: the client, then family members in the order added",
    // An admin gives waiting folios to holders.
    roles: [...readers, 'admin'],
    query: clientQuery,
    response: listOf(holder).extend({ target: target.describe('The allocation that they aim at together') }),
  }),
  get: route({
    method: 'GET',
    path: '/holders/:id',
    summary: 'One holder',
    roles: readers,
    params: idParams,
    response: holder,
  }),
  create: route({
    method: 'POST',
    path: '/holders',
    summary: 'Add a family member, who has no sign-in',
    roles,
    body: holderFields.extend({ clientId: id }),
    response: holder,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/holders/:id',
    summary: 'Rename a family member',
    roles,
    params: idParams,
    body: holderFields.partial(),
    response: holder,
  }),
  remove: route({
    method: 'DELETE',
    path: '/holders/:id',
    summary: 'Delete a family member who has no holdings',
    roles,
    params: idParams,
    response: done,
  }),
};
