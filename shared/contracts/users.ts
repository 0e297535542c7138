import { z } from 'zod';
import { type Role, ROLES, STAFF_ROLES, TEAM_ROLES } from '../roles';
import { instant, listOf } from './responses';
import { email, id, idParams, name, oneOf, optional, pageQuery, REQUIRED, searchText, text } from './fields';
import { type Problems, reporting } from './problems';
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

export const phone = text(1, 24).regex(/^\+?[\d ()-]{6,}$/, 'Enter a phone number, such as +91 98765 43210.');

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
const userProfile = user.extend({
  advisorId: z.string().nullable(),
  advisorName: z.string().nullable(),
  executionTeamEmail: z.string().nullable(),
  schedulingTeamEmail: z.string().nullable(),
  interests: z.array(z.string()).nullable(),
  invitationStatus: z
    .enum(['waiting', 'queued', 'sent', 'failed'])
    .nullable()
    .describe('Null for an account that has a password or is disabled'),
  invitationError: z.string().nullable().describe('Why the last attempt to send the invitation failed'),
});
export type UserProfile = z.infer<typeof userProfile>;

const accountFields = z.object({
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
const REQUIRED_BY_ROLE = {
  client: ['advisorId', 'executionTeamEmail', 'schedulingTeamEmail'],
  advisor: [],
  execution: ['teamEmail'],
  scheduling: ['teamEmail'],
  admin: [],
} as const;

type RoleField = (typeof REQUIRED_BY_ROLE)[Role][number];

export function userProblems(fields: { role: Role } & Partial<Record<RoleField, unknown>>): Problems {
  const missing = REQUIRED_BY_ROLE[fields.role].filter((field) => !fields[field]);
  return Object.fromEntries(missing.map((field) => [field, REQUIRED]));
}

export const newUser = accountFields.superRefine(
  reporting(userProblems),
  // Also beside other faults, so that a form shows them all at once.
  { when: ({ value }) => ROLES.includes((value as { role: Role }).role) },
);
export type NewUser = z.infer<typeof newUser>;

const accountChange = accountFields.partial().extend({ disabled: z.boolean().optional() });
export type UserChange = z.infer<typeof accountChange>;

const team = z.object({ role: z.enum(TEAM_ROLES), email: z.string(), members: z.number(), clients: z.number() });
export type Team = z.infer<typeof team>;

export const interestFields = z.object({ interests: tags });

export const userRoutes = {
  me: route({ method: 'GET', path: '/me', summary: 'The signed-in user', roles: ROLES, response: user }),
  create: route({
    method: 'POST',
    path: '/users',
    summary: 'Create an account',
    roles: ['admin'],
    body: newUser,
    response: userProfile,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change, reassign or disable an account',
    roles: ['admin'],
    params: idParams,
    body: accountChange,
    response: userProfile,
  }),
  invite: route({
    method: 'POST',
    path: '/users/:id/invitation',
    summary: 'Email an invitation to an account that has no password yet',
    roles: ['admin'],
    params: idParams,
    response: userProfile,
  }),
  uninvited: route({
    method: 'GET',
    path: '/invitations/waiting',
    summary: 'How many clients have an invitation that waits to be sent',
    roles: ['admin'],
    response: z.object({ clients: z.number() }),
  }),
  inviteAll: route({
    method: 'POST',
    path: '/invitations',
    summary: 'Email every client whose invitation waits',
    roles: ['admin'],
    response: z.object({ clients: z.number() }),
  }),
  unreached: route({
    method: 'GET',
    path: '/invitations/failed',
    summary: 'The accounts whose invitation did not get through',
    roles: ['admin'],
    response: listOf(userProfile),
  }),
  get: route({
    method: 'GET',
    path: '/users/:id',
    summary: 'One account',
    roles: ['admin'],
    params: idParams,
    response: userProfile,
  }),
  staff: route({
    method: 'GET',
    path: '/staff',
    summary: 'The staff directory',
    roles: ['admin'],
    query: z.object({ role: oneOf(STAFF_ROLES).optional() }),
    response: listOf(userProfile),
  }),
  mailStatus: route({
    method: 'GET',
    path: '/mail/status',
    summary: 'Whether invitations and sign-in codes can be sent',
    roles: ['admin'],
    response: z.object({
      hasServer: z.boolean(),
      lastUnreached: z.string().nullable().describe('The recipient of the latest email, if it has not got through'),
      lastError: z.string().nullable().describe('Why it has not'),
    }),
  }),
  teams: route({
    method: 'GET',
    path: '/teams',
    summary: 'The team addresses in use, with how many active members and clients each has',
    roles: ['admin'],
    response: listOf(team),
  }),
  clients: route({
    method: 'GET',
    path: '/clients',
    summary: "The clients in the caller's scope, by name",
    roles: ['advisor', 'admin'],
    query: pageQuery.extend({ q: searchText }),
    response: listOf(userProfile),
  }),
  client: route({
    method: 'GET',
    path: '/clients/:id',
    summary: 'One client',
    roles: ['advisor', 'admin'],
    params: idParams,
    response: userProfile,
  }),
  setInterests: route({
    method: 'PATCH',
    path: '/clients/:id',
    summary: "Set a client's interests",
    roles: ['advisor', 'admin'],
    params: idParams,
    body: interestFields,
    response: userProfile,
  }),
};
