import { z } from 'zod';
import { STAFF_ROLES } from '../roles';
import { listOf } from './responses';
import { route } from './route';

const contact = z.object({
  id: z.string(),
  role: z.enum(STAFF_ROLES),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  assigned: z.boolean().describe("The client's own advisor, one of their teams, or a member of one"),
});
export type Contact = z.infer<typeof contact>;

export const contactRoutes = {
  list: route({
    method: 'GET',
    path: '/contacts',
    summary: "The client's two team addresses and everyone at the firm, their own people first",
    roles: ['client'],
    response: listOf(contact),
  }),
};
