import { z } from 'zod';
import { ASSET_CLASSES } from '../allocation';
import { totalOf } from '../decimal';
import { amount, dateUpToToday, idParams } from './fields';
import { day, decimal, done } from './responses';
import { route } from './route';

const assetClass = z.enum(ASSET_CLASSES);

export const target = z.object({
  shares: z.partialRecord(assetClass, decimal).describe('Percentages of the mutual funds. Empty where none is set'),
  agreedOn: day.nullable(),
});
export type Target = z.infer<typeof target>;

/** Blank is nothing, and a per cent sign may be typed. */
const share = z.preprocess(
  (typed: string | number | undefined) => String(typed ?? '').replace(/\s*%?\s*$/, '') || '0',
  amount,
);

export const targetFields = z.object({
  shares: z.partialRecord(assetClass, share).superRefine((shares, context) => {
    if (context.issues.length > 0) return;
    const total = Number(totalOf(Object.values(shares)));
    if (total !== 100) context.addIssue({ code: 'custom', message: `The shares add up to ${total}%, not 100%.` });
  }),
  agreedOn: dateUpToToday,
});

const path = '/clients/:id/target';

export const targetRoutes = {
  get: route({
    method: 'GET',
    path,
    summary: "The allocation that a client's funds aim at, for all holders together",
    roles: ['client', 'advisor'],
    params: idParams,
    response: target,
  }),
  set: route({
    method: 'PUT',
    path,
    summary: 'Record a target allocation, in place of any before it',
    roles: ['advisor'],
    params: idParams,
    body: targetFields,
    response: target,
  }),
  remove: route({
    method: 'DELETE',
    path,
    summary: 'Remove the target allocation',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
};
