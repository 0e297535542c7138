/** The figures of one fund and of a whole portfolio. docs/figures.md defines each. */
import { z } from 'zod';
import { day, decimal } from './responses';

export const NAMED_RANGES = ['1M', '6M', '1Y', '3Y', '5Y', 'All'] as const;
export type NamedRange = (typeof NAMED_RANGES)[number];
export const MAX_SERIES_POINTS = 400;

const figures = z.object({
  totalInvestedInr: decimal,
  redeemedInr: decimal.describe('Received from sales. For the portfolio, switches between its funds are left out'),
  netInvestedInr: decimal.describe('Value less total gain'),
  costInr: decimal.describe('Cost of the units held, at the moving average'),
  fifoCostInr: decimal,
  currentValueInr: decimal,
  realizedGainInr: decimal,
  unrealizedGainInr: decimal,
  dividendsInr: decimal,
  reinvestedDividendsInr: decimal.describe('The part of the dividends that bought units'),
  totalGainInr: decimal,
  absoluteReturnPct: decimal.nullable(),
  xirrPct: decimal
    .nullable()
    .describe("Null where no rate exists, the money was in for under 365 days, or a transfer's day has no NAV"),
  rangeGainInr: decimal.nullable().describe('Null where NAV history is missing'),
  twrPct: decimal.nullable().describe('Time-weighted return over the range; null where NAV history is missing'),
  firstDate: day.nullable().describe('The first transaction'),
  navDate: day
    .nullable()
    .describe('The date of the NAV in use; for the portfolio, the latest published for a fund that is held'),
  navFromTrade: z.boolean().describe("A fund's NAV is that of its own trade on `navDate`, for want of a published one"),
  navStale: z.boolean().describe('A fund that is held has a NAV over 7 days old, or none'),
  valueInDoubt: z
    .boolean()
    .describe("A held fund's NAV leapt and nothing explains it, or its NAVs leave a sale short of units"),
});
export type Figures = z.infer<typeof figures>;

const position = z.object({
  id: z.string().describe("The holding's id"),
  name: z.string(),
  schemeCode: z.string().nullable(),
  folio: z.string().nullable(),
  holderId: z.string(),
  assetClass: z.string().nullable(),
  category: z.string().nullable(),
  fundHouse: z.string().nullable(),
  units: decimal,
  nav: decimal.nullable(),
  averageCost: decimal.nullable().describe('Per unit'),
  closed: z.boolean().describe('It has transactions and no units'),
});

const fundSummary = figures.extend({
  ...position.shape,
  sharePct: decimal.nullable().describe("Of the portfolio's value"),
});
export type FundSummary = z.infer<typeof fundSummary>;

const seriesPoint = z.object({ date: day, valueInr: decimal, netInvestedInr: decimal, gainInr: decimal });
export type SeriesPoint = z.infer<typeof seriesPoint>;

/** Prices are per unit as units stand on the valuation date, so a change of face value leaves no step. */
const fundSeriesPoint = seriesPoint.extend({ nav: decimal.nullable(), averageCost: decimal.nullable() });
export type FundSeriesPoint = z.infer<typeof fundSeriesPoint>;

/** One day's buys, sales or SIP instalments, with that day's closing figures. */
const chartMark = fundSeriesPoint.extend({
  kind: z.enum(['buy', 'sell', 'sip']),
  amountInr: decimal,
  moved: z.boolean().describe('Some of the units were switched, transferred or free, and not traded for cash'),
});
export type ChartMark = z.infer<typeof chartMark>;

/** opening + money in − money out + gain = closing */
const bridge = z.object({
  openingInr: decimal,
  moneyInInr: decimal,
  moneyOutInr: decimal.describe('Sales and dividends paid out'),
  gainInr: decimal,
  gainParts: z
    .object({ broughtInInr: decimal, earnedInr: decimal })
    .nullable()
    .describe('For All, where transfers brought gain along: that gain, and the rest'),
  closingInr: decimal,
});
export type Bridge = z.infer<typeof bridge>;

const rangeSummary = z.object({ start: day.nullable(), gainInr: decimal.nullable() });

const missingHistory = z.object({
  id: z.string(),
  name: z.string(),
  missingOn: day.describe('The day that needs a NAV and has none in the 7 days up to it'),
});
export type MissingHistory = z.infer<typeof missingHistory>;

const unknownStretch = z.object({ from: day, to: day });
export type UnknownStretch = z.infer<typeof unknownStretch>;
const unknownStretches = z
  .array(unknownStretch)
  .describe('Days of the series whose values rest on NAVs over 7 days old');

const performance = figures.extend({
  asOf: day,
  range: z.enum(NAMED_RANGES).nullable().describe('Null where `from` was given'),
  start: day.nullable().describe("The range's first day; null where there is no transaction yet"),
  ranges: z.record(z.enum(NAMED_RANGES), rangeSummary),
  dayChange: z
    .object({ since: day, gainInr: decimal, gainPct: decimal.nullable() })
    .nullable()
    .describe('The gain since the previous NAV day; null where nothing was held then, or that is over 7 days before'),
  bridge: bridge.nullable().describe('Null where the range gain is'),
  missingHistory: z.array(missingHistory).describe("The funds for whose sake the range's figures are null"),
  unknownStretches,
});
export type Performance = z.infer<typeof performance>;

const allocationSlice = z.object({
  label: z.string(),
  valueInr: decimal,
  sharePct: decimal,
  fundIds: z.array(z.string()),
});
export type AllocationSlice = z.infer<typeof allocationSlice>;
const slices = z.array(allocationSlice).describe('Largest first');

const contributor = z.object({ id: z.string(), name: z.string(), gainInr: decimal });
export type Contributor = z.infer<typeof contributor>;

export const portfolioPerformance = performance.extend({
  inTransitInr: decimal.describe('The part of the value that is between the two legs of a switch'),
  series: z.array(seriesPoint),
  funds: z.array(fundSummary).describe('By value, largest first; closed funds last'),
  contributors: z
    .object({ added: z.array(contributor), cost: z.array(contributor) })
    .describe('Up to three funds each that gained and lost most in the range'),
  allocation: z.object({ assetClass: slices, category: slices, fundHouse: slices }),
});
export type PortfolioPerformance = z.infer<typeof portfolioPerformance>;

export const fundPerformance = performance.extend({
  ...position.shape,
  clientId: z.string(),
  series: z.array(fundSeriesPoint),
  marks: z.array(chartMark).describe('In date order. Their days are series points too, as far as there is room'),
  transactionCount: z.number(),
  sipInstalments: z.object({ count: z.number(), amountInr: decimal }),
});
export type FundPerformance = z.infer<typeof fundPerformance>;

export const benchmarkScheme = z.object({ schemeCode: z.string(), name: z.string() });
export type BenchmarkScheme = z.infer<typeof benchmarkScheme>;

export const benchmarkComparison = z.discriminatedUnion('status', [
  z.object({ status: z.literal('not_set') }),
  z.object({ status: z.literal('no_history'), scheme: benchmarkScheme }).describe('Nothing was invested in the range'),
  z.object({ status: z.literal('missing_history'), scheme: benchmarkScheme, missingHistory: z.array(missingHistory) }),
  z.object({
    status: z.literal('not_covered'),
    scheme: benchmarkScheme,
    missingOn: day.describe('The first day that needs a NAV and has none in the 7 days up to it'),
    firstNavDate: day.nullable(),
    lastNavDate: day.nullable(),
  }),
  z.object({
    status: z.literal('ready'),
    scheme: benchmarkScheme,
    start: day,
    asOf: day,
    valueInr: decimal,
    gainInr: decimal,
    benchmarkValueInr: decimal,
    benchmarkGainInr: decimal,
    differenceInr: decimal.describe('Above zero where the portfolio is ahead'),
    twrPct: decimal.nullable(),
    benchmarkTwrPct: decimal.nullable(),
    unknownStretches,
    series: z.array(seriesPoint.extend({ benchmarkInr: decimal, differenceInr: decimal })),
  }),
]);
export type BenchmarkComparison = z.infer<typeof benchmarkComparison>;
