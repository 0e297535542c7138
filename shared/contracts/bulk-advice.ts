import { z } from 'zod';
import { type OrderKind, orderTakes } from '../orders';
import { aboveZero, amount, id, oneOf, optional, REQUIRED } from './fields';
import { orderEstimate, orderFields, orderProblems } from './orders';
import { evenIfFieldsFail, type Problems, reporting } from './problems';
import { recommendationFields } from './recommendations';
import { decimal } from './responses';
import { route } from './route';

export const MOST_BULK_HOLDINGS = 500;

export const BULK_KINDS = [
  'switch',
  'redemption',
  'purchase',
  'sip_start',
  'sip_stop',
  'stp',
  'swp',
] as const satisfies OrderKind[];

/** Each holding is the fund that is sold or, where nothing is sold, the one that is bought or has the SIP. */
export const bulkOrderFields = orderFields
  .pick({ toSchemeCode: true, allUnits: true, frequency: true, startDate: true })
  .extend({ kind: oneOf(BULK_KINDS) });

export const bulkAdviceFields = recommendationFields.pick({ title: true, rationale: true, amountInr: true }).extend({
  order: bulkOrderFields,
  /** In place of an amount: this share of each holding's value, in whole rupees. */
  sharePct: optional(aboveZero(amount).refine((value) => Number(value) <= 100, 'This cannot be over 100.')),
});
type BulkAdviceFields = z.output<typeof bulkAdviceFields>;

export function bulkProblems({ order, amountInr, sharePct }: BulkAdviceFields): Problems {
  if (!order) return { order: REQUIRED };
  if (!BULK_KINDS.includes(order.kind)) return {};
  if (sharePct && (amountInr || order.allUnits)) return { sharePct: 'Give one of an amount, a share and all units.' };
  const own = 'the holding';
  const toHoldingId = orderTakes(order.kind, 'from') ? null : own;
  return orderProblems({ ...order, fromHoldingId: own, toHoldingId, sipId: own }, sharePct ?? amountInr);
}

const request = bulkAdviceFields
  .extend({
    holdingIds: z
      .array(id)
      .min(1, 'Choose at least one holding.')
      .max(MOST_BULK_HOLDINGS, `Choose at most ${MOST_BULK_HOLDINGS} holdings at a time.`),
  })
  .superRefine(reporting(bulkProblems), evenIfFieldsFail);
export type BulkAdviceRequest = z.output<typeof request>;

const item = orderEstimate.extend({
  holdingId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  holderName: z.string(),
  folio: z.string().nullable(),
  amountInr: decimal.nullable().describe('For all units, what they are worth now. Null where it does not fit'),
  recommendationId: z.string().nullable().describe('Once it is sent'),
});
export type BulkAdviceItem = z.infer<typeof item>;

const outcome = z.object({ items: z.array(item), totalInr: decimal.describe('Of those that fit') });
export type BulkAdviceOutcome = z.infer<typeof outcome>;

export const bulkAdviceRoutes = {
  preview: route({
    method: 'POST',
    path: '/recommendations/bulk/preview',
    summary: 'See one order as each of many holdings would get it, and which it does not fit. Stores nothing',
    roles: ['advisor'],
    body: request,
    response: outcome,
  }),
  send: route({
    method: 'POST',
    path: '/recommendations/bulk',
    summary: 'Recommend one order for each of many holdings. Those that it does not fit get nothing, and are listed',
    roles: ['advisor'],
    body: request,
    response: outcome,
    status: 201,
  }),
};
