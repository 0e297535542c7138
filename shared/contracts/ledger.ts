import { z } from 'zod';
import { LEDGER_EVENT_KINDS, TRANSACTION_KINDS, TRANSACTION_ORIGINS } from '../ledger';
import { day, decimal, done, listOf } from './responses';
import { checkedLedgerEvent, ledgerEventFields } from './ledger-events';
import { amount, dateUpToToday, idParams, NOT_ABOVE_ZERO, oneOf, price, units } from './fields';
import { valuedTransaction } from './gains';
import { type Problems, reporting } from './problems';
import { route } from './route';

const MAX_TRANSACTIONS = 5000;

export const confirmJump = z
  .boolean()
  .optional()
  .describe('Without it, a NAV far from the stored ones, or an amount far from the approved one, gets 409');

const confirmDuplicate = z.boolean().optional().describe('Without it, a trade that is already there gets 409');

/** A 409 that staff can overrule names, in its `fields`, the flag to send. */
export const CONFIRMATIONS = ['confirmJump', 'confirmDuplicate'] as const;
export type Confirmations = Partial<Record<(typeof CONFIRMATIONS)[number], boolean>>;

const recorded = valuedTransaction
  .pick({ date: true, units: true, nav: true, amountInr: true, reversedOn: true })
  .extend({ id: z.string(), holdingId: z.string() });

const transaction = recorded.extend(valuedTransaction.pick({ kind: true, origin: true, cause: true }).shape);
export type Transaction = z.infer<typeof transaction>;

const ledgerEvent = recorded.extend({
  event: z.enum(LEDGER_EVENT_KINDS),
  boughtOn: day.nullable(),
  withheldInr: decimal.nullable(),
  otherHoldingId: z.string().nullable(),
  otherDate: day.nullable(),
  otherUnits: decimal.nullable(),
  otherNav: decimal.nullable(),
  otherAmountInr: decimal.nullable(),
});
export type LedgerEvent = z.infer<typeof ledgerEvent>;

const rowFields = z.object({
  date: dateUpToToday,
  kind: oneOf(TRANSACTION_KINDS),
  origin: oneOf(TRANSACTION_ORIGINS).default('cash'),
  units,
  nav: price,
  amountInr: amount,
});

const ORIGINS_BY_KIND = {
  buy: TRANSACTION_ORIGINS,
  sell: ['cash', 'switch', 'transfer'],
  dividend: ['cash', 'reinvest'],
};

function rowProblems({ kind, origin, units, nav }: z.infer<typeof rowFields>): Problems {
  if (!ORIGINS_BY_KIND[kind].includes(origin))
    return { origin: `For a ${kind}, choose one of: ${ORIGINS_BY_KIND[kind].join(', ')}.` };
  if (kind !== 'dividend') return Number(units) > 0 ? {} : { units: NOT_ABOVE_ZERO };
  if (Number(units) > 0) return { units: 'A dividend has 0 units. Send reinvested units as a buy.' };
  return Number(nav) > 0 ? { nav: 'A dividend has a NAV of 0.' } : {};
}

const transactionRow = rowFields.superRefine(reporting(rowProblems));

const roles = ['advisor'] as const;

export const ledgerRoutes = {
  addRows: route({
    method: 'POST',
    path: '/holdings/:id/transactions',
    summary: "Add rows to a fund's ledger, all or nothing",
    roles,
    params: idParams,
    body: z.object({
      transactions: z
        .array(transactionRow, { error: 'Send a list of transactions.' })
        .min(1, 'Send at least one transaction.')
        .max(MAX_TRANSACTIONS, 'Send at most 5,000 transactions at a time.'),
    }),
    response: listOf(transaction),
    status: 201,
  }),
  addEvent: route({
    method: 'POST',
    path: '/holdings/:id/entries',
    summary: 'Record one event, with both of its rows where it has two',
    roles,
    params: idParams,
    body: checkedLedgerEvent.safeExtend({ confirmJump, confirmDuplicate }),
    response: ledgerEvent,
    status: 201,
  }),
  ledgerEvent: route({
    method: 'GET',
    path: '/transactions/:id',
    summary: 'The event that a row belongs to',
    roles,
    params: idParams,
    response: ledgerEvent,
  }),
  update: route({
    method: 'PATCH',
    path: '/transactions/:id',
    summary: 'Correct or reverse an event, in both of its rows',
    roles,
    params: idParams,
    body: ledgerEventFields.partial().extend({ confirmJump, confirmDuplicate }),
    response: ledgerEvent,
  }),
  remove: route({
    method: 'DELETE',
    path: '/transactions/:id',
    summary: 'Delete an event, with both of its rows',
    roles,
    params: idParams,
    response: done,
  }),
};
