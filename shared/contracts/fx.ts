import { z } from 'zod';
import { DAY_MS, type Instant } from '../dates';
import { decimal, done, instant, listOf } from './responses';
import { aboveZero, price } from './fields';
import { route } from './route';

const NOT_A_CURRENCY = 'Enter a three-letter code, such as USD.';
export const currency = z
  .string({ error: NOT_A_CURRENCY })
  .trim()
  .regex(/^[A-Za-z]{3}$/, NOT_A_CURRENCY)
  .toUpperCase();

export const isRateStale = (fetchedAt: Instant, now: number = Date.now()): boolean =>
  now - Date.parse(fetchedAt) > DAY_MS;

const fxRate = z.object({ currency: z.string(), perUsd: decimal, fetchedAt: instant });
export type FxRate = z.infer<typeof fxRate>;

export const fxRateFields = z.object({ perUsd: aboveZero(price) });

const roles = ['advisor', 'admin'] as const;
const params = z.object({ currency });

export const fxRoutes = {
  list: route({
    method: 'GET',
    path: '/fx-rates',
    summary: 'The stored rates',
    roles,
    response: listOf(fxRate).extend({
      missing: z.array(z.string()).describe("Currencies that the caller's clients need and that have no rate"),
    }),
  }),
  get: route({
    method: 'GET',
    path: '/fx-rates/:currency',
    summary: 'One stored rate',
    roles,
    params,
    response: fxRate,
  }),
  set: route({
    method: 'PUT',
    path: '/fx-rates/:currency',
    summary: 'Say how much of a currency one US dollar buys now',
    roles,
    params,
    body: fxRateFields,
    response: fxRate,
  }),
  remove: route({
    method: 'DELETE',
    path: '/fx-rates/:currency',
    summary: 'Delete a rate that no holding needs',
    roles,
    params,
    response: done,
  }),
};
