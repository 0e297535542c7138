/** Gains as an accountant needs them, and what a sale would realize. No tax is computed. */
import { z } from 'zod';
import { TAX_CLASSES, TERMS, UNCLASSIFIED_REASONS } from '../tax';
import { aboveZero, amount, clientQuery, dateUpToToday, holderQuery, idParams, units } from './fields';
import { day, decimal } from './responses';
import { route } from './route';

const reason = z.enum(UNCLASSIFIED_REASONS);

const byTerm = z.object({ shortTermInr: decimal, longTermInr: decimal, unclassifiedInr: decimal });

/** Null where no lot has the term. */
const termCells = z.object({ shortTermInr: decimal.nullable(), longTermInr: decimal.nullable() });
export type TermCells = z.infer<typeof termCells>;

const gainsGroup = termCells.extend({
  group: z.enum(['equity', 'other']).describe('Debt funds are among the others'),
  funds: z.array(termCells.extend({ holdingId: z.string() })),
});
export type GainsGroup = z.infer<typeof gainsGroup>;

const gainsFund = z.object({ id: z.string(), name: z.string(), folio: z.string().nullable() });
export type GainsFund = z.infer<typeof gainsFund>;

const unclassifiedGain = z.object({
  holdingId: z.string(),
  reason,
  gainInr: decimal,
  lacking: z
    .object({
      holdingId: z.string(),
      name: z.string(),
      schemeCode: z.string().nullable(),
      transactionId: z.string().nullable().describe('The row that needs a purchase date'),
    })
    .describe('Where staff can supply what is missing. After a merger or a gift, it may be another fund'),
});
export type UnclassifiedGain = z.infer<typeof unclassifiedGain>;

const taxSale = z.object({
  id: z.string().describe("The transaction's"),
  holdingId: z.string(),
  soldOn: day,
  isSwitch: z.boolean(),
  units: decimal,
  nav: decimal,
  saleInr: decimal.describe('What was received, and what was withheld'),
  withheldInr: decimal.describe('STT and TDS'),
  gainInr: decimal,
});
export type TaxSale = z.infer<typeof taxSale>;

const soldLot = z.object({
  saleId: z.string(),
  holdingId: z.string(),
  boughtOn: day.nullable(),
  soldOn: day,
  units: decimal,
  saleInr: decimal,
  costInr: decimal,
  value2018Inr: decimal.nullable().describe('Its value on 31 January 2018, where that rule applies'),
  taxCostInr: decimal,
  gainInr: decimal,
  taxClass: z.enum(TAX_CLASSES).nullable(),
  term: z.enum(TERMS).nullable(),
  reason: reason.nullable().describe('Why it has no term'),
});
export type SoldLot = z.infer<typeof soldLot>;

const taxDividend = z.object({
  id: z.string(),
  holdingId: z.string(),
  date: day,
  amountInr: decimal.describe('Before TDS'),
  tdsInr: decimal,
  reinvested: z.boolean(),
});
export type TaxDividend = z.infer<typeof taxDividend>;

const capitalGains = byTerm.extend({
  holderId: z.string(),
  financialYear: z.string(),
  financialYears: z.array(z.string()).describe('Those with a sale or a dividend, and the present one. Newest first'),
  totalGainInr: decimal.describe('Short term, long term and not classified'),
  dividendsInr: decimal,
  funds: z.array(gainsFund).describe('Those with a sale or a dividend in the year'),
  groups: z.array(gainsGroup),
  unclassified: z.array(unclassifiedGain),
  sales: z.array(taxSale).describe('Oldest first'),
  lots: z.array(soldLot).describe('In the order of their sales, and oldest first in each'),
  dividends: z.array(taxDividend).describe('Oldest first'),
});
export type CapitalGains = z.infer<typeof capitalGains>;

const release = z.object({
  date: day.describe('The first day on which they can be sold'),
  units: decimal,
  isExact: z.boolean().describe('False where their purchase date is unknown, so that this is the latest day'),
});

const turningLongTerm = z.object({
  date: day,
  boughtOn: day.describe('Of the newest units that are long term by then'),
  months: z.number().describe('They will have been held for more than this'),
  gainInr: decimal.describe("All of this sale's short-term gain that is long term by then, at the same NAV"),
});
export type TurningLongTerm = z.infer<typeof turningLongTerm>;

const redemption = byTerm.extend({
  asOf: day,
  name: z.string(),
  folio: z.string().nullable(),
  holderId: z.string(),
  nav: decimal.nullable(),
  navDate: day.nullable(),
  valueInDoubt: z.boolean(),
  heldUnits: decimal,
  heldInr: decimal.nullable(),
  freeUnits: decimal,
  freeInr: decimal.nullable(),
  lockedUnits: decimal.describe('Of the whole holding'),
  releases: z.array(release).describe('The locked units, soonest first'),
  units: decimal.describe('Sold'),
  amountInr: decimal,
  unitsLeft: decimal,
  reasons: z.array(reason).describe('Why some gain is not classified'),
  turningLongTerm: z.array(turningLongTerm).describe('Soonest first'),
});
export type Redemption = z.infer<typeof redemption>;

const NOT_A_YEAR = 'Enter a financial year, such as 2026-27.';
const financialYear = z
  .string()
  .regex(/^\d{4}-\d{2}$/, { error: NOT_A_YEAR, abort: true })
  .refine((year) => (Number(year.slice(0, 4)) + 1) % 100 === Number(year.slice(5)), NOT_A_YEAR);

const gainsQuery = holderQuery.extend({
  financialYear: financialYear.optional().describe('The latest with a sale or a dividend, unless given'),
  asOf: dateUpToToday.optional(),
});

const roles = ['client', 'advisor'] as const;

export const capitalGainsRoutes = {
  get: route({
    method: 'GET',
    path: '/portfolio/capital-gains',
    summary: "One holder's capital gains and dividends in a financial year. With no holder, the client's own",
    roles,
    query: gainsQuery,
    response: capitalGains,
  }),
  workbook: route({
    method: 'GET',
    path: '/portfolio/capital-gains.xlsx',
    summary: 'The same as a workbook for an accountant',
    roles,
    query: gainsQuery,
    response: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  }),
  redemption: route({
    method: 'GET',
    path: '/funds/:id/redemption',
    summary: 'What selling an amount, some units or else all free units would realize. Nothing is sold',
    roles,
    params: idParams,
    query: clientQuery
      .extend({
        amountInr: aboveZero(amount).optional(),
        units: aboveZero(units).optional(),
        asOf: dateUpToToday.optional(),
      })
      .refine((query) => !query.amountInr || !query.units, {
        path: ['units'],
        message: 'Give an amount or units, not both.',
      }),
    response: redemption,
  }),
};
