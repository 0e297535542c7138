/** The NAVs of a fund that has no scheme code. */
import { z } from 'zod';
import { day, decimal, done, listOf } from './responses';
import { aboveZero, date, dateUpToToday, idParams, pageQuery, price } from './fields';
import { confirmJump } from './ledger';
import { route } from './route';

const MAX_NAV_POINTS = 10_000;

const navPoint = z.object({ date: day, nav: decimal });
export type NavPoint = z.infer<typeof navPoint>;

export const navPointFields = z.object({ date: dateUpToToday, nav: aboveZero(price) });

const roles = ['advisor'] as const;
const pointParams = idParams.extend({ date });

export const navPointRoutes = {
  list: route({
    method: 'GET',
    path: '/holdings/:id/navs',
    summary: "A fund's own NAV points, newest first",
    roles: ['client', 'advisor'],
    params: idParams,
    query: pageQuery,
    response: listOf(navPoint),
  }),
  add: route({
    method: 'POST',
    path: '/holdings/:id/navs',
    summary:
      'Store NAV points, replacing those of the same days. A lone point counts as typed, and may need confirming',
    roles,
    params: idParams,
    body: z.object({
      navs: z
        .array(navPointFields, { error: 'Send a list of NAV points.' })
        .min(1, 'Send at least one NAV point.')
        .max(MAX_NAV_POINTS, 'Send at most 10,000 NAV points at a time.'),
      confirmJump,
    }),
    response: z.object({ stored: z.number() }),
    status: 201,
  }),
  get: route({
    method: 'GET',
    path: '/holdings/:id/navs/:date',
    summary: 'One NAV point',
    roles,
    params: pointParams,
    response: navPoint,
  }),
  update: route({
    method: 'PUT',
    path: '/holdings/:id/navs/:date',
    summary: 'Correct a NAV point',
    roles,
    params: pointParams,
    body: navPointFields.extend({ confirmJump }),
    response: navPoint,
  }),
  remove: route({
    method: 'DELETE',
    path: '/holdings/:id/navs/:date',
    summary: 'Delete a NAV point',
    roles,
    params: pointParams,
    response: done,
  }),
};
