/** Transactions as the valuation sees them, and what they booked. */
import { z } from 'zod';
import { TRANSACTION_CAUSES, TRANSACTION_KINDS, TRANSACTION_ORIGINS } from '../ledger';
import { day, decimal } from './responses';

export const valuedTransaction = z.object({
  id: z.string().describe("The stored row's id; for an implied row, only a key"),
  implied: z.boolean().describe('A change of face value that the NAVs show and no row records. It cannot be edited'),
  date: day,
  kind: z.enum(TRANSACTION_KINDS),
  origin: z.enum(TRANSACTION_ORIGINS),
  cause: z.enum(TRANSACTION_CAUSES).nullable(),
  units: decimal,
  nav: decimal,
  amountInr: decimal.describe('As stored'),
  linkId: z.string().nullable(),
  counterpart: z
    .object({ id: z.string(), name: z.string() })
    .nullable()
    .describe('The other fund of a switch or a transfer'),
  reversedOn: day.nullable().describe('A cancelled row is listed and never counted'),
  runningUnits: decimal,
  realizedGainInr: decimal.nullable().describe('For a sale, at average cost'),
  carriedCostInr: decimal.nullable().describe('For a transfer, the cost that moved with the units'),
});
export type ValuedTransaction = z.infer<typeof valuedTransaction>;

const soldLot = z.object({
  boughtOn: day,
  daysHeld: z.number(),
  units: decimal,
  costInr: decimal,
  amountInr: decimal,
  gainInr: decimal,
});

const booking = z.object({ id: z.string(), fundId: z.string(), fundName: z.string(), date: day, amountInr: decimal });

const sale = booking.extend({
  origin: z.enum(TRANSACTION_ORIGINS),
  units: decimal,
  nav: decimal,
  costInr: decimal,
  gainInr: decimal,
  fifoCostInr: decimal,
  fifoGainInr: decimal,
  daysHeld: z.number().describe("The lots' days held, weighted by their units"),
  lots: z.array(soldLot).describe('Oldest first'),
});
export type Sale = z.infer<typeof sale>;

const dividend = booking.extend({ reinvested: z.boolean() });
export type Dividend = z.infer<typeof dividend>;

const booked = z.object({
  soldInr: decimal,
  realizedGainInr: decimal,
  fifoGainInr: decimal,
  dividendsInr: decimal,
});
export type Booked = z.infer<typeof booked>;

const gainsYear = booked.extend({
  financialYear: z.string().describe('Such as 2026-27'),
  sales: z.array(sale).describe('Newest first'),
  dividends: z.array(dividend).describe('Newest first'),
});
export type GainsYear = z.infer<typeof gainsYear>;

export const realizedGains = booked.extend({ asOf: day, years: z.array(gainsYear).describe('Newest first') });
export type RealizedGains = z.infer<typeof realizedGains>;
