import { z } from 'zod';
import { addMonths, today } from '../dates';
import { day, done, instant, listOf } from './responses';
import { clientQuery, date, id, idParams, MEGABYTE, name } from './fields';
import { route } from './route';

export const MAX_REPORT_BYTES = 20 * MEGABYTE;

export const report = z.object({
  id: z.string(),
  clientId: z.string(),
  title: z.string(),
  periodEnd: day,
  fileUrl: z.string().describe("A path from the server's root, which needs the bearer token"),
  publishedAt: instant,
});
export type Report = z.infer<typeof report>;

/** A plan may cover the year ahead. Anything later is a slip, which would stand as the latest report for good. */
const periodEnd = date.refine(
  (value) => value <= addMonths(today(), 12),
  'Check the year. A period ends at most a year from today.',
);

export const reportFields = z.object({ title: name, periodEnd });

export const reportRoutes = {
  list: route({
    method: 'GET',
    path: '/reports',
    summary: "A client's reports, the latest period first",
    roles: ['client', 'advisor'],
    query: clientQuery,
    response: listOf(report),
  }),
  get: route({
    method: 'GET',
    path: '/reports/:id',
    summary: 'One report',
    roles: ['client', 'advisor'],
    params: idParams,
    response: report,
  }),
  file: route({
    method: 'GET',
    path: '/reports/:id/file',
    summary: "A report's PDF, which never changes",
    roles: ['client', 'advisor'],
    params: idParams,
    response: 'application/pdf',
  }),
  create: route({
    method: 'POST',
    path: '/reports',
    summary: 'Publish a report',
    roles: ['advisor'],
    body: reportFields.extend({ clientId: id }),
    upload: { maxBytes: MAX_REPORT_BYTES },
    response: report,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/reports/:id',
    summary: "Change a report's title or period",
    roles: ['advisor'],
    params: idParams,
    body: reportFields.partial(),
    response: report,
  }),
  remove: route({
    method: 'DELETE',
    path: '/reports/:id',
    summary: 'Delete a report and its PDF',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
};
