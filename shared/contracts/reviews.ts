import { z } from 'zod';
import { dateUpToToday, holderQuery, id, name, optional, text } from './fields';
import { portfolioRoutes } from './portfolio';
import { report } from './reports';
import { listOf } from './responses';
import { route } from './route';

const period = z
  .object({ from: dateUpToToday.describe("The period opens at this day's close"), asOf: dateUpToToday })
  .refine(({ from, asOf }) => from < asOf, { path: ['from'], message: 'This must be before the last day.' });
export type ReviewPeriod = z.infer<typeof period>;

export const reviewNote = optional(text(1, 3000));

const draft = period.safeExtend({ ...holderQuery.shape, clientId: id, note: reviewNote });
export type ReviewDraft = z.input<typeof draft>;

const awaitingClients = listOf(z.object({ clientId: z.string(), name: z.string() })).extend({
  published: z.number().describe('How many others have it already'),
});
export type AwaitingClients = z.infer<typeof awaitingClients>;

const roles = ['advisor'] as const;

export const reviewRoutes = {
  download: route({
    method: 'GET',
    path: '/portfolio/review.pdf',
    summary: 'The review of a period, for everyone in the account or one holder',
    roles: ['client', 'advisor'],
    query: portfolioRoutes.performance.query,
    response: 'application/pdf',
  }),
  preview: route({
    method: 'POST',
    path: '/reviews/preview',
    summary: "The review with the advisor's note. Nothing is stored",
    roles,
    body: draft,
    response: 'application/pdf',
  }),
  publish: route({
    method: 'POST',
    path: '/reviews',
    summary: "Publish a review to the client's reports. A second of one period and holder is a 409, unless it replaces",
    roles,
    body: draft.safeExtend({ title: optional(name), replace: z.boolean().optional() }),
    response: report,
    status: 201,
  }),
  awaiting: route({
    method: 'GET',
    path: '/reviews/awaiting',
    summary: "The advisor's clients who hold something, are not disabled, and lack this period's review",
    roles,
    query: period,
    response: awaitingClients,
  }),
};
