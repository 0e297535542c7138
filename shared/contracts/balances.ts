import { z } from 'zod';
import { clientQuery, pageQuery } from './fields';
import { day, decimal, listOf } from './responses';
import { route } from './route';

export const registrarBalance = z
  .object({ date: day, units: decimal, agrees: z.boolean().describe('With our units on that day') })
  .describe("The latest balance that a registrar's file gave");
export type RegistrarBalance = z.infer<typeof registrarBalance>;

export const DIFFERENCE_CAUSES = [
  'waiting_rows',
  'no_history',
  'face_value',
  'reversed_trade',
  'timing',
  'extra_trade',
  'rounding',
  'missing_instalment',
  'missing_purchase',
  'missing_sale',
] as const;

const difference = z.object({
  holdingId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  fundName: z.string(),
  folio: z.string().nullable(),
  date: day,
  ourUnits: decimal,
  registrarUnits: decimal,
  excessUnits: decimal.describe("Ours less the registrar's: negative where we are short"),
  cause: z.enum(DIFFERENCE_CAUSES),
  explanation: z.string().describe('The likely cause and what to do, as sentences'),
});
export type Difference = z.infer<typeof difference>;

const agreement = listOf(difference).extend({
  folios: z.number().describe("Those with a registrar's balance"),
  agreeingFolios: z.number().describe('Those in which every fund agrees'),
  differences: z.number().describe('The funds that differ, on all pages'),
  date: day.nullable().describe('Of the latest balance'),
});
export type Agreement = z.infer<typeof agreement>;

export const balanceRoutes = {
  agreement: route({
    method: 'GET',
    path: '/balances',
    summary: 'How many folios agree with the registrar, and each fund that differs, by client',
    roles: ['advisor', 'admin'],
    query: clientQuery.extend(pageQuery.shape),
    response: agreement,
  }),
};
