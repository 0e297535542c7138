import { z } from 'zod';
import { TAX_CLASSES } from '../tax';
import { day, decimal, done, instant, listOf } from './responses';
import {
  aboveZero,
  date,
  dateUpToToday,
  id,
  idParams,
  MEGABYTE,
  oneOf,
  optional,
  pageQuery,
  price,
  searchText,
} from './fields';
import { route } from './route';

const MAX_NAV_FILE_BYTES = 50 * MEGABYTE;

const CHOOSE_A_SCHEME = 'Choose a scheme.';
/** AMFI's code for a scheme. */
export const schemeCode = z
  .string({ error: CHOOSE_A_SCHEME })
  .trim()
  .min(1, { error: CHOOSE_A_SCHEME, abort: true })
  .toUpperCase()
  .regex(/^(?:SIF-)?\d{1,9}$/, 'A scheme code looks like 119598 or SIF-120.');

export const scheme = z.object({
  schemeCode: z.string(),
  name: z.string().describe('With its plan and option'),
  isin: z.string().nullable(),
  assetClass: z.string().nullable(),
  category: z.string().nullable(),
  fundHouse: z.string().nullable(),
  taxClass: z.enum(TAX_CLASSES).nullable().describe('What staff set, or else the default'),
  defaultTaxClass: z.enum(TAX_CLASSES).nullable().describe("From AMFI's heading"),
  nav: decimal.nullable().describe('The latest up to today'),
  navDate: day.nullable(),
});
export type Scheme = z.infer<typeof scheme>;

const staleScheme = z.object({ schemeCode: z.string(), name: z.string(), navDate: day.nullable() });
export type StaleScheme = z.infer<typeof staleScheme>;

const staleSchemes = z.array(staleScheme).describe("Held by the caller's clients, with no NAV in the last 7 days");

const navImport = z.object({
  importId: z.string().describe('For undoing it'),
  stored: z.number().describe('Rows that now stand'),
  skipped: z.number().describe('Rows with no NAV, dated too far ahead, or replaced by a later one in the file'),
  tooFarAhead: z.number().describe('Of the skipped rows, those dated over 7 days after today'),
  corrected: z.number().describe('Of the stored rows, those that replaced a different NAV'),
  schemes: z.number(),
  firstDate: day.nullable(),
  lastDate: day.nullable(),
  staleSchemes,
});
export type NavImport = z.infer<typeof navImport>;

const pastNavImport = navImport
  .pick({ stored: true, corrected: true, schemes: true, firstDate: true, lastDate: true })
  .extend({
    id: z.string(),
    fileName: z.string(),
    schemeCode: z.string().nullable().describe('Set where the file has one scheme'),
    schemeName: z.string().nullable(),
    uploaderName: z.string().nullable(),
    createdAt: instant,
    undoneAt: instant.nullable(),
  });
export type PastNavImport = z.infer<typeof pastNavImport>;

const navStatus = z.object({ schemes: z.number(), latestDate: day.nullable(), staleSchemes });
export type NavStatus = z.infer<typeof navStatus>;

const historyGap = z.object({ schemeCode: z.string(), name: z.string(), neededFrom: day, neededTo: day });
export type HistoryGap = z.infer<typeof historyGap>;

const uploaders = ['advisor', 'admin'] as const;
const searchers = [...uploaders, 'execution'] as const;

export const navRoutes = {
  import: route({
    method: 'POST',
    path: '/navs/import',
    summary: "Store an AMFI file, or one known scheme's date,nav rows. All or nothing",
    roles: uploaders,
    query: z.object({
      schemeCode: schemeCode.optional(),
      confirmJump: z
        .enum(['true', 'false'])
        .optional()
        .describe("Store date,nav rows that are over 5% from the scheme's stored NAVs, which otherwise get 409"),
    }),
    upload: { maxBytes: MAX_NAV_FILE_BYTES },
    response: navImport,
  }),
  imports: route({
    method: 'GET',
    path: '/navs/imports',
    summary: "The firm's NAV uploads, newest first",
    roles: uploaders,
    query: pageQuery,
    response: listOf(pastNavImport),
  }),
  undoImport: route({
    method: 'DELETE',
    path: '/navs/imports/:id',
    summary: 'Undo an upload, in any order. Each of its days goes back to what the other uploads say',
    roles: uploaders,
    params: idParams,
    response: done,
  }),
  status: route({
    method: 'GET',
    path: '/navs/status',
    summary: 'How fresh the stored NAVs are',
    roles: uploaders,
    response: navStatus,
  }),
  gaps: route({
    method: 'GET',
    path: '/navs/gaps',
    summary: "The schemes that one client, or any of the caller's, bought over 30 days before their first stored NAV",
    roles: ['advisor'],
    query: z.object({ clientId: id.optional() }),
    response: listOf(historyGap),
  }),
  searchSchemes: route({
    method: 'GET',
    path: '/schemes',
    summary: 'The schemes that best match some words, a code or an ISIN',
    roles: searchers,
    query: z.object({ q: searchText }),
    response: listOf(scheme),
  }),
  scheme: route({
    method: 'GET',
    path: '/schemes/:schemeCode',
    summary: 'One scheme. With a date, its NAV is the latest on or before that day',
    roles: searchers,
    params: z.object({ schemeCode }),
    query: z.object({ date: date.optional() }),
    response: scheme,
  }),
  updateScheme: route({
    method: 'PATCH',
    path: '/schemes/:schemeCode',
    summary: "Set a scheme's tax class for every client, or clear it to go back to the default",
    roles: uploaders,
    params: z.object({ schemeCode }),
    body: z.object({ taxClass: optional(oneOf(TAX_CLASSES)) }),
    response: scheme,
  }),
  addSchemeNav: route({
    method: 'POST',
    path: '/schemes/:schemeCode/navs',
    summary: 'Store one NAV of a scheme, as an upload that can be undone',
    roles: uploaders,
    params: z.object({ schemeCode }),
    body: z.object({ date: dateUpToToday, nav: aboveZero(price) }),
    response: navImport,
  }),
  schemeNavs: route({
    method: 'GET',
    path: '/schemes/:schemeCode/navs',
    summary: "A scheme's stored NAVs, newest first",
    roles: uploaders,
    params: z.object({ schemeCode }),
    query: pageQuery.extend({ to: date.optional().describe('Leave out later days') }),
    response: listOf(z.object({ date: day, nav: decimal })),
  }),
};
