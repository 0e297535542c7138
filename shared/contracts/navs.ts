import { z } from 'zod';
import { day, decimal, listOf } from './responses';
import { date, id, MEGABYTE, searchText } from './fields';
import { route } from './route';

const MAX_NAV_FILE_BYTES = 50 * MEGABYTE;

export type AssetClass = 'Equity' | 'Debt' | 'Hybrid' | 'Gold and silver' | 'International' | 'Other';

const CHOOSE_A_SCHEME = 'Choose a scheme.';
/** AMFI's code for a scheme. */
export const schemeCode = z
  .string({ error: CHOOSE_A_SCHEME })
  .trim()
  .min(1, { error: CHOOSE_A_SCHEME, abort: true })
  .regex(/^\d{1,9}$/, 'A scheme code has only digits, such as 119598.');

export const scheme = z.object({
  schemeCode: z.string(),
  name: z.string().describe('With its plan and option'),
  isin: z.string().nullable(),
  assetClass: z.string().nullable(),
  category: z.string().nullable(),
  fundHouse: z.string().nullable(),
  nav: decimal.nullable().describe('The latest up to today'),
  navDate: day.nullable(),
});
export type Scheme = z.infer<typeof scheme>;

const staleScheme = z.object({ schemeCode: z.string(), name: z.string(), navDate: day.nullable() });
export type StaleScheme = z.infer<typeof staleScheme>;

const staleSchemes = z.array(staleScheme).describe("Held by the caller's clients, with no NAV in the last 7 days");

const navImport = z.object({
  stored: z.number().describe('Rows that now stand'),
  skipped: z.number().describe('Rows with no NAV, and rows that a later one in the file replaced'),
  schemes: z.number(),
  firstDate: day.nullable(),
  lastDate: day.nullable(),
  staleSchemes,
});
export type NavImport = z.infer<typeof navImport>;

const navStatus = z.object({ schemes: z.number(), latestDate: day.nullable(), staleSchemes });
export type NavStatus = z.infer<typeof navStatus>;

const historyGap = z.object({ schemeCode: z.string(), name: z.string(), neededFrom: day });
export type HistoryGap = z.infer<typeof historyGap>;

const uploaders = ['advisor', 'admin'] as const;
const searchers = [...uploaders, 'execution'] as const;

export const navRoutes = {
  import: route({
    method: 'POST',
    path: '/navs/import',
    summary: "Store an AMFI file, or one known scheme's date,nav rows. All or nothing",
    roles: uploaders,
    query: z.object({ schemeCode: schemeCode.optional() }),
    upload: { maxBytes: MAX_NAV_FILE_BYTES },
    response: navImport,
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
};
