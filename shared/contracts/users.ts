import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '../roles';
import { instant, listOf } from './answers';
import { email, id, idParams, name, oneOf, optional, pageQuery, searchText, text } from './fields';
import { route } from './route';

export const newPassword = z
  .string({ error: 'Enter a password.' })
  .min(10, 'Use at least 10 characters.')
  .max(200, 'Use at most 200 characters.');

/** An article's tags and a client's interests, in one spelling so that they can match. */
export const tags = z
  .array(text(1, 40).toLowerCase())
  .max(30, 'Use at most 30.')
  .transform((values) => [...new Set(values)]);

const phone = text(1, 24).regex(/^\+?[\d ()-]{6,}$/, 'Enter a phone number, such as +91 98765 43210.');

export const user = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  teamEmail: z.string().nullable(),
  disabled: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

/** A user with, for a client, their assignment. */
export const account = user.extend({
  advisorId: z.string().nullable(),
  advisorName: z.string().nullable(),
  executionTeamEmail: z.string().nullable(),
  schedulingTeamEmail: z.string().nullable(),
  interests: z.array(z.string()).nullable(),
});
export type Account = z.infer<typeof account>;

export const accountFields = z.object({
  role: oneOf(ROLES),
  name,
  email,
  phone: optional(phone),
  password: optional(newPassword),
  teamEmail: optional(email),
  advisorId: optional(id),
  executionTeamEmail: optional(email),
  schedulingTeamEmail: optional(email),
  interests: tags.optional(),
});

/** What each role's account cannot be without. */
export const REQUIRED_BY_ROLE = {
  client: ['advisorId', 'executionTeamEmail', 'schedulingTeamEmail'],
  advisor: [],
  execution: ['teamEmail'],
  scheduling: ['teamEmail'],
  admin: [],
} as const;

export const newAccount = accountFields.superRefine((fields, context) => {
  for (const field of REQUIRED_BY_ROLE[fields.role]) {
    if (!fields[field]) context.addIssue({ code: 'custom', path: [field], message: 'This is required.' });
  }
});
export type NewAccount = z.infer<typeof newAccount>;

export const userRoutes = {
  me: route({ method: 'GET', path: '/me', summary: 'The signed-in user', roles: ROLES, response: user }),
  create: route({
    method: 'POST',
    path: '/users',
    summary: 'Create an account',
    roles: ['admin'],
    body: newAccount,
    response: account,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change, reassign or disable an account',
    roles: ['admin'],
    params: idParams,
    body: accountFields.partial().extend({ disabled: z.boolean().optional() }),
    response: account,
  }),
  get: route({
    method: 'GET',
    path: '/users/:id',
    summary: 'One account',
    roles: ['admin'],
    params: idParams,
    response: account,
  }),
  staff: route({
    method: 'GET',
    path: '/staff',
    summary: 'The staff directory',
    roles: ['admin'],
    query: z.object({ role: oneOf(STAFF_ROLES).optional() }),
    response: listOf(account),
  }),
  clients: route({
    method: 'GET',
    path: '/clients',
    summary: "The clients in the caller's scope, by name",
    roles: ['advisor', 'admin'],
    query: pageQuery.extend({ q: searchText }),
    response: listOf(account),
  }),
  client: route({
    method: 'GET',
    path: '/clients/:id',
    summary: 'One client',
    roles: ['advisor', 'admin'],
    params: idParams,
    response: account,
  }),
  setInterests: route({
    method: 'PATCH',
    path: '/clients/:id',
    summary: "Set a client's interests",
    roles: ['advisor', 'admin'],
    params: idParams,
    body: z.object({ interests: tags }),
    response: account,
  }),
};
