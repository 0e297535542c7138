import { z } from 'zod';
import { registrarBalance } from './balances';
import { day, decimal, done, instant, listOf } from './responses';
import { amount, dateUpToToday, holderQuery, id, idParams, name, oneOf, optional, REQUIRED } from './fields';
import { currency } from './fx';
import { ASSET_KINDS, HOLDING_TYPES, type HoldingType, isAssetKind, metaInput } from './holding-details';
import { schemeCode } from './navs';
import { evenIfFieldsFail, type Problems, reporting } from './problems';
import { route } from './route';

const holding = z.object({
  id: z.string(),
  clientId: z.string(),
  holderId: z.string(),
  type: z.enum(HOLDING_TYPES),
  name: z.string(),
  schemeCode: z.string().nullable(),
  investedInr: decimal.describe("A fund's is its total invested, and a liability's the amount borrowed"),
  currentValueInr: decimal.nullable().describe('Null for forex that has no rate yet'),
  currency: z.string().nullable(),
  foreignAmount: decimal.nullable(),
  rateInr: decimal.nullable().describe('Rupees for one of the currency'),
  fetchedAt: instant.nullable().describe('When the older of the rates in use was entered'),
  fund: z
    .object({
      units: decimal,
      nav: decimal.nullable(),
      navDate: day.nullable(),
      navFromTrade: z.boolean(),
      navStale: z.boolean(),
      valueInDoubt: z.boolean(),
      totalGainInr: decimal,
      absoluteReturnPct: decimal.nullable(),
      closed: z.boolean(),
    })
    .nullable(),
  registrar: registrarBalance.nullable(),
  meta: z.record(z.string(), z.string()),
  updatedAt: instant,
});
export type Holding = z.infer<typeof holding>;

const holdingList = listOf(holding).extend({
  totalsInr: z.partialRecord(z.enum(HOLDING_TYPES), decimal).describe('By type, without forex that has no rate'),
});
export type HoldingList = z.infer<typeof holdingList>;

const holdingFields = z.object({
  name,
  holderId: optional(id).describe("The client's own, if left empty"),
  schemeCode: optional(schemeCode),
  investedInr: optional(amount),
  currentValueInr: optional(amount),
  currency: optional(currency.refine((code) => code !== 'INR', 'Enter a currency other than the rupee.')),
  foreignAmount: optional(amount),
  meta: metaInput.optional(),
});
export type HoldingFields = z.infer<typeof holdingFields>;

/** What each type cannot be valued without. A term policy has no value, and a fund's comes from its ledger. */
const NEEDED: Partial<Record<HoldingType, (keyof HoldingFields)[]>> = {
  forex: ['currency', 'foreignAmount'],
  real_estate: ['currentValueInr'],
  other: ['currentValueInr'],
  liability: ['currentValueInr'],
};

function otherAssetProblems(meta: HoldingFields['meta']): Problems {
  const problems: Problems = {};
  if (meta?.kind && !isAssetKind(meta.kind))
    problems['meta.kind'] = `Choose one of ${Object.keys(ASSET_KINDS).join(', ')}.`;
  const fault = meta?.valuedOn && dateUpToToday.safeParse(meta.valuedOn).error?.issues[0];
  if (fault) problems['meta.valuedOn'] = fault.message;
  return problems;
}

export function holdingProblems(fields: HoldingFields & { type: HoldingType }): Problems {
  const needed = HOLDING_TYPES.includes(fields.type) ? (NEEDED[fields.type] ?? []) : [];
  return {
    ...Object.fromEntries(needed.filter((key) => fields[key] == null).map((key) => [key, REQUIRED])),
    ...(fields.type === 'other' && otherAssetProblems(fields.meta)),
  };
}

export const newHolding = holdingFields
  .extend({ clientId: id, type: oneOf(HOLDING_TYPES) })
  .superRefine(reporting(holdingProblems), evenIfFieldsFail);
export type NewHolding = z.infer<typeof newHolding>;

const readers = ['client', 'advisor'] as const;
const roles = ['advisor'] as const;

export const holdingRoutes = {
  list: route({
    method: 'GET',
    path: '/holdings',
    summary: "A client's holdings with their values, largest first",
    roles: readers,
    query: holderQuery.extend({ type: optional(oneOf(HOLDING_TYPES)) }),
    response: holdingList,
  }),
  get: route({
    method: 'GET',
    path: '/holdings/:id',
    summary: 'One holding',
    roles: readers,
    params: idParams,
    response: holding,
  }),
  create: route({
    method: 'POST',
    path: '/holdings',
    summary: 'Add a holding. One scheme in one folio is one holding',
    roles,
    body: newHolding,
    response: holding,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/holdings/:id',
    summary:
      'Change a holding. Details in `meta` that are not named stay as they are. A new holder also gets the funds joined to it by switches and mergers',
    roles,
    params: idParams,
    body: holdingFields.partial(),
    response: holding,
  }),
  remove: route({
    method: 'DELETE',
    path: '/holdings/:id',
    summary: 'Delete a holding with its transactions, NAV points and SIPs. Other funds keep their figures',
    roles,
    params: idParams,
    response: done,
  }),
};
