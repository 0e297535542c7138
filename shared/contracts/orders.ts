import { z } from 'zod';
import { ORDER_KINDS, orderTakes } from '../orders';
import { clientQuery, date, id, NOT_ABOVE_ZERO, oneOf, optional, REQUIRED, text } from './fields';
import type { Problems } from './problems';
import { day, decimal, listOf } from './responses';
import { route } from './route';
import { SIP_FREQUENCIES, SIP_KINDS } from './sips';

export const orderFields = z.object({
  kind: oneOf(ORDER_KINDS),
  fromHoldingId: optional(id),
  toHoldingId: optional(id),
  toSchemeCode: optional(text(1, 20)),
  /** For money that goes into a scheme from the bank. The client, unless it is given. */
  holderId: optional(id),
  allUnits: z.boolean().nullish(),
  sipId: optional(id),
  frequency: optional(oneOf(SIP_FREQUENCIES)),
  startDate: optional(date),
});
export type OrderFields = z.output<typeof orderFields>;

/** What an order lacks for its kind. Whether it fits the client's funds is for the server to say. */
export function orderProblems(order: OrderFields, amountInr: string | null | undefined): Problems {
  const { kind } = order;
  const problems: Problems = {};
  if (!ORDER_KINDS.includes(kind)) return problems;
  if (orderTakes(kind, 'from') && !order.fromHoldingId) problems['order.fromHoldingId'] = 'Choose a fund.';
  if (orderTakes(kind, 'to') && !order.toHoldingId && !order.toSchemeCode) {
    problems['order.toSchemeCode'] = 'Choose a fund.';
  }
  if (orderTakes(kind, 'sip') && !order.sipId) problems['order.sipId'] = 'Choose a SIP, STP or SWP.';
  if (orderTakes(kind, 'schedule') && !order.frequency) problems['order.frequency'] = 'Choose one.';
  if (orderTakes(kind, 'schedule') && !order.startDate) problems['order.startDate'] = REQUIRED;

  if (order.allUnits && !orderTakes(kind, 'allUnits')) {
    problems['order.allUnits'] = 'Only a redemption or a switch can be of all units.';
  } else if (order.allUnits) {
    if (amountInr) problems.amountInr = 'Give an amount or all units, not both.';
  } else if (orderTakes(kind, 'amount') && Number(amountInr ?? 0) === 0) {
    problems.amountInr = amountInr ? NOT_ABOVE_ZERO : REQUIRED;
  }
  return problems;
}

const orderFund = z.object({ name: z.string(), schemeCode: z.string().nullable(), folio: z.string().nullable() });
export type OrderFund = z.infer<typeof orderFund>;

export const order = z.object({
  kind: z.enum(ORDER_KINDS),
  holderId: z.string().nullable(),
  holderName: z.string(),
  fromHoldingId: z.string().nullable(),
  toHoldingId: z.string().nullable().describe('Null for a holding that completing the order will open'),
  toSchemeCode: z.string().nullable(),
  from: orderFund.nullable().describe('Null where the money comes from the bank'),
  to: orderFund.nullable().describe('Null where the money goes to the bank'),
  allUnits: z.boolean(),
  units: decimal.nullable().describe('For all units: how many there were when the order was written'),
  estimateInr: decimal.nullable().describe('For all units: what they were worth then'),
  sipId: z.string().nullable(),
  sipKind: z.enum(SIP_KINDS).nullable(),
  previousAmountInr: decimal.nullable().describe('For a change: the instalment until now'),
  frequency: z.enum(SIP_FREQUENCIES).nullable(),
  startDate: day.nullable(),
});
export type Order = z.infer<typeof order>;

export const heldFund = z.object({
  holdingId: z.string(),
  name: z.string(),
  schemeCode: z.string().nullable(),
  fundHouse: z.string().nullable(),
  folio: z.string().nullable(),
  holderId: z.string(),
  holderName: z.string(),
  units: decimal,
  currentValueInr: decimal,
  freeUnits: decimal.describe('Not locked in'),
  freeValueInr: decimal,
});
export type HeldFund = z.infer<typeof heldFund>;

export const gainByTerm = z.object({
  totalInr: decimal,
  shortTermInr: decimal,
  longTermInr: decimal,
  unclassifiedInr: decimal,
});
export type GainByTerm = z.infer<typeof gainByTerm>;

export const orderEstimate = z.object({
  problem: z.string().nullable().describe('Why it cannot be carried out as things stand'),
  sale: z.object({ units: decimal, amountInr: decimal, gain: gainByTerm }).nullable(),
});
export type OrderEstimate = z.infer<typeof orderEstimate>;

export const outlook = z.object({
  allocation: z
    .array(
      z.object({
        assetClass: z.string(),
        beforePct: decimal.nullable(),
        afterPct: decimal.nullable(),
        targetPct: decimal.nullable().describe('Null where no target is recorded'),
      }),
    )
    .describe("Of the whole account's classified funds. Instalments to come are not counted"),
  gain: gainByTerm.nullable().describe('Null where nothing is sold'),
  steps: z.array(orderEstimate).describe('In the order given'),
});
export type Outlook = z.infer<typeof outlook>;

export const orderRoutes = {
  funds: route({
    method: 'GET',
    path: '/orders/funds',
    summary: "The client's funds that an order can name, with their value and free units",
    roles: ['advisor'],
    query: clientQuery,
    response: listOf(heldFund),
  }),
};
