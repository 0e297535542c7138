import { z } from 'zod';
import { day, decimal, done, listOf } from './responses';
import { aboveZero, amount, date, holderQuery, id, idParams, oneOf } from './fields';
import { route } from './route';

/** Instalments into a fund, from one fund to another, or out to the bank. Only an order starts an STP or an SWP. */
export const SIP_KINDS = ['sip', 'stp', 'swp'] as const;
export type SipKind = (typeof SIP_KINDS)[number];
export const SIP_FREQUENCIES = ['monthly', 'quarterly'] as const;
export type SipFrequency = (typeof SIP_FREQUENCIES)[number];
export const SIP_STATUSES = ['active', 'paused', 'stopped'] as const;
export type SipStatus = (typeof SIP_STATUSES)[number];

export const SIP_FREQUENCY_LABELS: Record<SipFrequency, string> = { monthly: 'Monthly', quarterly: 'Quarterly' };
export const SIP_STATUS_LABELS: Record<SipStatus, string> = { active: 'Active', paused: 'Paused', stopped: 'Stopped' };

const dueInstalment = z.object({
  date: day,
  amountInr: decimal,
  allotment: z
    .object({ date: day, nav: decimal, units: decimal })
    .nullable()
    .describe('At the first NAV on or after the day, once there is one'),
});
export type DueInstalment = z.infer<typeof dueInstalment>;

const sip = z.object({
  id: z.string(),
  kind: z.enum(SIP_KINDS),
  holdingId: z.string().describe('The fund that a SIP buys, or that an STP or SWP sells'),
  fundName: z.string(),
  holderName: z.string().nullable().describe('Null in an account with one holder, or a list of one holder'),
  toHoldingId: z.string().nullable().describe('The fund that an STP buys'),
  toFundName: z.string().nullable(),
  amountInr: decimal,
  frequency: z.enum(SIP_FREQUENCIES),
  nextDate: day.describe('Today or later. Nothing falls due on it unless the SIP is active'),
  startDate: day.describe('The first instalment on the present terms'),
  status: z.enum(SIP_STATUSES),
  instalments: z.number().describe('Recorded so far. Each belongs to one SIP'),
  instalmentsInr: decimal,
  due: z.array(dueInstalment).describe('Due and unrecorded, oldest first. Empty for a client'),
});
export type Sip = z.infer<typeof sip>;

const sipList = listOf(sip).extend({
  monthlyTotalInr: decimal.describe(
    'Of the active SIPs, with a third of each quarterly one. STPs and SWPs are left out',
  ),
});
export type SipList = z.infer<typeof sipList>;

const sipFields = z.object({
  amountInr: aboveZero(amount),
  frequency: oneOf(SIP_FREQUENCIES),
  nextDate: date,
  status: oneOf(SIP_STATUSES).optional(),
});
export const newSip = sipFields.extend({ holdingId: id });

export const sipChanges = sipFields.partial().extend({
  isCorrection: z.boolean().optional().describe('The terms were entered wrongly, so these apply from their start'),
  startDate: date.optional().describe('For a correction'),
});

const roles = ['advisor'] as const;

export const sipRoutes = {
  list: route({
    method: 'GET',
    path: '/sips',
    summary: "A client's SIPs, STPs and SWPs: active ones first, by next date",
    roles: ['client', 'advisor'],
    query: holderQuery,
    response: sipList,
  }),
  get: route({
    method: 'GET',
    path: '/sips/:id',
    summary: 'One SIP',
    roles,
    params: idParams,
    response: sip,
  }),
  create: route({
    method: 'POST',
    path: '/sips',
    summary: 'Start a SIP in a fund. Instalments fall due from its next date, which may be past',
    roles,
    body: newSip.extend({ clientId: id.optional() }),
    response: sip,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/sips/:id',
    summary: 'Change a SIP from today, or correct it',
    roles,
    params: idParams,
    body: sipChanges,
    response: sip,
  }),
  remove: route({
    method: 'DELETE',
    path: '/sips/:id',
    summary: 'Delete a SIP. Its recorded instalments stay',
    roles,
    params: idParams,
    response: done,
  }),
  settle: route({
    method: 'POST',
    path: '/sips/:id/instalments',
    summary: 'Record a due instalment at its allotment, or mark it as never paid',
    roles,
    params: idParams,
    body: z.object({ date, skipped: z.boolean().optional() }),
    response: sip,
  }),
};
