import { z } from 'zod';
import { clientQuery, id, idParams } from './fields';
import { day, decimal, done } from './responses';
import { route } from './route';
import { SIP_FREQUENCIES } from './sips';

export const MOST_SIP_FUNDS_AT_ONCE = 200;

const terms = z.object({
  holdingId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  fundName: z.string(),
  folio: z.string().nullable(),
  amountInr: decimal,
  frequency: z.enum(SIP_FREQUENCIES),
});

const offeredSip = terms.extend({
  lastPaidOn: day,
  nextDate: day.describe('The first instalment that is not on record'),
});
export type OfferedSip = z.infer<typeof offeredSip>;

const lapsedSip = terms.extend({
  id: z.string(),
  lastPaidOn: day.nullable().describe('Null where nothing has come in the past year'),
  recordsTo: day.describe("How far the client's imported records reach"),
});
export type LapsedSip = z.infer<typeof lapsedSip>;

const sipSuggestions = z.object({
  offered: z.array(offeredSip).describe('Regular instalments that no SIP stands for'),
  lapsed: z.array(lapsedSip).describe('Active SIPs whose instalments have stopped'),
});
export type SipSuggestions = z.infer<typeof sipSuggestions>;

const roles = ['advisor'] as const;

export const sipSuggestionRoutes = {
  list: route({
    method: 'GET',
    path: '/sips/suggestions',
    summary: "What the records say of one client's SIPs, or of all the advisor's clients'",
    roles,
    query: clientQuery,
    response: sipSuggestions,
  }),
  accept: route({
    method: 'POST',
    path: '/sips/suggestions',
    summary: 'Add the SIPs that are offered in these funds',
    roles,
    body: z.object({ holdingIds: z.array(id).min(1).max(MOST_SIP_FUNDS_AT_ONCE) }),
    response: z.object({ added: z.number() }),
  }),
  end: route({
    method: 'POST',
    path: '/sips/:id/end',
    summary: 'Stop a SIP as of its last recorded instalment, so that those since are no longer due',
    roles,
    params: idParams,
    response: done,
  }),
};
