import { z } from 'zod';
import { ACTION_STATUSES } from '../actions';
import { SESSION_MODES } from '../sessions';
import { day, decimal, instant } from './responses';
import { holderQuery } from './fields';
import { HOLDING_TYPES } from './holding-details';
import { waiting } from './recommendations';
import { route } from './route';

const count = z.number();

const dashboard = z.object({
  hasHoldings: z.boolean(),
  netWorthInr: decimal,
  assetsInr: decimal,
  liabilitiesInr: decimal.describe('What is owed, as an amount above zero'),
  assetsByType: z
    .array(
      z.object({
        type: z.enum(HOLDING_TYPES),
        valueInr: decimal,
        sharePct: decimal,
      }),
    )
    .describe('Largest first, without the types that are worth nothing'),
  netWorthIncomplete: z.boolean().describe('A forex holding has no rate yet, and is left out'),
  ratesAsOf: instant.nullable().describe('When the oldest FX rate in use was entered'),

  hasFunds: z.boolean(),
  mutualFundValueInr: decimal,
  totalInvestedInr: decimal,
  totalGainInr: decimal,
  absoluteReturnPct: decimal.nullable(),
  navDate: day.nullable(),
  navStale: z.boolean(),
  valueInDoubt: z.boolean(),
  valueTrend: z.array(z.object({ date: day, valueInr: decimal })).describe("The funds' value over the past year"),

  pendingRecommendations: count,
  toDecide: z
    .array(z.object({ id: z.string(), title: z.string(), steps: count.nullable() }))
    .describe('Pending advice, oldest first. A plan is one item, with its own id and its number of steps'),
  waitingOnClient: z.array(waiting.extend({ id: z.string(), title: z.string(), amountInr: decimal.nullable() })),
  openTodos: count,
  nextTodoDate: day.nullable().describe('The earliest due date of an open to-do'),
  actions: z.record(z.enum(ACTION_STATUSES), count),
  nextSession: z
    .object({
      id: z.string(),
      number: count,
      startsAt: instant,
      durationMin: count,
      mode: z.enum(SESSION_MODES),
      status: z.enum(['requested', 'scheduled']),
    })
    .nullable()
    .describe('The next scheduled session or, failing that, the next requested one'),
  latestReport: z.object({ id: z.string(), title: z.string(), periodEnd: day, publishedAt: instant }).nullable(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = {
  get: route({
    method: 'GET',
    path: '/me/dashboard',
    summary: "A client's net worth, funds and what waits for them",
    roles: ['client', 'advisor'],
    query: holderQuery,
    response: dashboard,
  }),
};
