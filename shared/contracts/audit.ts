import { z } from 'zod';
import { instant, listOf } from './responses';
import { date, id, pageQuery } from './fields';
import { route } from './route';

export const AUDIT_OPERATIONS = ['insert', 'update', 'delete', 'download'] as const;

const storedRow = z.record(z.string(), z.unknown()).nullable().describe('By column, with numbers as exact strings');

const auditRecord = z.object({
  id: z.number(),
  at: instant,
  actorId: z.string().nullable().describe('Null for a change made outside the API'),
  actorName: z.string().nullable(),
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  holderName: z.string().nullable().describe('Who was given a holding, where this change gave it to another holder'),
  holdingName: z.string().nullable().describe('The holding that the row belongs to, also once it is deleted'),
  record: z.string().describe('The table, such as fund_transactions'),
  operation: z.enum(AUDIT_OPERATIONS),
  before: storedRow,
  after: storedRow,
});
export type AuditRecord = z.infer<typeof auditRecord>;

const unlessBlank = <T extends z.ZodType<string, string>>(
  schema: T,
): z.ZodOptional<z.ZodType<string | undefined, string>> =>
  z.preprocess((value: string) => value || undefined, schema.optional()).optional();

/** The days are India's, and both are included. */
export const auditFilter = z
  .object({ clientId: unlessBlank(id), actorId: unlessBlank(id), from: unlessBlank(date), to: unlessBlank(date) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'This cannot be before the first day.',
  });
export type AuditFilter = z.infer<typeof auditFilter>;

const auditQuery = auditFilter.safeExtend(pageQuery.shape);
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditRoutes = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary: 'The audit log, newest first. An advisor names a client; an admin may read all of it',
    roles: ['advisor', 'admin'],
    query: auditQuery,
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
