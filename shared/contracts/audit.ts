import { z } from 'zod';
import { instant, listOf } from './responses';
import { id, pageQuery } from './fields';
import { route } from './route';

export const AUDIT_OPERATIONS = ['insert', 'update', 'delete'] as const;

const storedRow = z.record(z.string(), z.unknown()).nullable().describe('By column, with numbers as exact strings');

const auditRecord = z.object({
  id: z.number(),
  at: instant,
  actorId: z.string().nullable().describe('Null for a change made outside the API'),
  actorName: z.string().nullable(),
  record: z.string().describe('The table, such as fund_transactions'),
  operation: z.enum(AUDIT_OPERATIONS),
  before: storedRow,
  after: storedRow,
});
export type AuditRecord = z.infer<typeof auditRecord>;

export const auditRoutes = {
  ofClient: route({
    method: 'GET',
    path: '/audit',
    summary: "Every change to a client's money records, newest first",
    roles: ['advisor'],
    query: pageQuery.extend({ clientId: id }),
    response: listOf(auditRecord),
  }),
  ofRates: route({
    method: 'GET',
    path: '/audit/rates',
    summary: 'Every change to NAVs and FX rates, newest first',
    roles: ['advisor', 'admin'],
    query: pageQuery,
    response: listOf(auditRecord),
  }),
};
