import { z } from 'zod';
import { email, id, MEGABYTE, name, optional } from './fields';
import { MOST_HOLDERS } from './holders';
import { listOf } from './responses';
import { route } from './route';
import { phone } from './users';

export const MOST_LISTED_CLIENTS = 10_000;
/** Their folios are stored before the answer comes, so a firm moves in by several requests. */
export const MOST_CLIENTS_AT_ONCE = 50;

const newcomer = z.object({
  key: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  advisorId: z.string().nullable().describe('The one that a list names'),
  folioIds: z.array(z.string()).describe('Their waiting folios'),
  problem: z.string().nullable().describe('What must be corrected before they can have an account'),
  doubt: z.string().nullable().describe('Why they may be a client already'),
});
/** Someone who could become a client, or a holder in a new client's family. */
export type Newcomer = z.infer<typeof newcomer>;

const folioIds = z.array(id).max(500).default([]);

export const newcomerFields = z.object({
  name,
  email: optional(email),
  phone: optional(phone),
  advisorId: optional(id),
});

const newClient = newcomerFields.extend({
  email,
  folioIds,
  family: z
    .array(z.object({ name, folioIds }))
    .max(MOST_HOLDERS - 1)
    .default([])
    .describe('Holders in this account, who have no sign-in'),
});
export type NewClient = z.input<typeof newClient>;

export const clientAssignment = z.object({
  advisorId: id.describe('For the clients who name none'),
  executionTeamEmail: email,
  schedulingTeamEmail: email,
});

const roles = ['admin'] as const;

export const movingInRoutes = {
  investors: route({
    method: 'GET',
    path: '/moving-in/investors',
    summary: "The investors who wait in registrars' files, as they would become clients",
    roles,
    response: listOf(newcomer),
  }),
  readList: route({
    method: 'POST',
    path: '/moving-in/list',
    summary: 'Preview a list of clients, with the columns Name, Email, Phone and Advisor. It stores nothing',
    roles,
    upload: { maxBytes: 10 * MEGABYTE },
    response: listOf(newcomer),
  }),
  create: route({
    method: 'POST',
    path: '/moving-in/clients',
    summary: 'Create clients with their families, and store their waiting folios. Their invitations wait',
    roles,
    body: clientAssignment.extend({ clients: z.array(newClient).min(1).max(MOST_CLIENTS_AT_ONCE) }),
    response: z.object({ clientIds: z.array(z.string()) }),
    status: 201,
  }),
};
