/**
 * Keeps an edit from replacing what its sender never saw. A PATCH or PUT may carry `was`, some fields of the record as
 * the GET at the same path gave them. The write is rolled back if, for one of those fields,
 *
 *     was ≠ stored before the write  and  stored before the write ≠ stored after it
 *
 * So edits of different fields both stand, and a repeat of an edit, which changes nothing, is no conflict.
 */
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { isEditRoute, isNested, type RecordFields } from '@shared/contracts/route';
import { formatDate, formatDateTime, formatRupees } from '@shared/format';
import type { Db } from '../platform/db';
import { lock } from '../platform/db/sql';
import type { Caller } from './caller';
import type { Endpoint } from './endpoint';
import { forbidden, invalid, StaleEdit } from './errors';
import type { Input } from './input';

const LONGEST_QUOTE = 200;

type Call = Input & { caller: Caller };
type Write = (db: Db) => Promise<unknown>;

const isSame = (a: unknown, b: unknown): boolean => isDeepStrictEqual(a ?? null, b ?? null);

/** The stored value of each field that the write replaced unseen, by its dotted path. */
function listReplacedUnseen(was: unknown, before: unknown, after: unknown, path: string): [string, unknown][] {
  if (isSame(was, before) || isSame(before, after)) return [];
  if (!isNested(was) || !isNested(before) || !isNested(after)) return [[path, before]];
  return Object.keys({ ...before, ...after }).flatMap((key) =>
    listReplacedUnseen(was[key], before[key], after[key], `${path}.${key}`),
  );
}

function describeChange(path: string, stored: unknown): string {
  if (typeof stored === 'boolean') return `turned this ${stored ? 'on' : 'off'}`;
  const text = Array.isArray(stored) ? stored.join(', ') : String(stored ?? '');
  if (text === '') return 'cleared this';
  if (isNested(stored) || z.guid().safeParse(text).success || text.length > LONGEST_QUOTE) return 'changed this';
  if (z.iso.datetime().safeParse(text).success) return `moved this to ${formatDateTime(text)}`;
  if (z.iso.date().safeParse(text).success) return `changed this to ${formatDate(text)}`;
  return `changed this to ${path.endsWith('Inr') && Number(text) >= 0 ? formatRupees(text) : `“${text}”`}`;
}

function refuseReplacingUnseen(was: RecordFields, before: RecordFields, after: RecordFields): void {
  const replaced = Object.keys(was).flatMap((key) => listReplacedUnseen(was[key], before[key], after[key], key));
  if (replaced.length === 0) return;
  const messages = replaced.map(([path, stored]) => [
    path,
    `Someone ${describeChange(path, stored)} while you were editing. Save again to replace it.`,
  ]);
  const stored = Object.entries(before).filter(([key]) => replaced.some(([path]) => path.split('.')[0] === key));
  throw new StaleEdit(Object.fromEntries(messages), Object.fromEntries(stored));
}

function guardEdit({ route, handle }: Endpoint, reader: Endpoint | undefined): Endpoint {
  async function readRecord(db: Db, call: Call): Promise<RecordFields> {
    if (!reader) throw invalid({ was: 'This route does not take `was`.' });
    const { roles } = reader.route;
    if (roles !== 'public' && !roles.includes(call.caller.role)) throw forbidden();
    const record = await reader.handle(
      { ...call, db, query: reader.route.query?.parse({}) } as never,
      undefined as never,
    );
    return (reader.route.response as z.ZodType<RecordFields>).parse(record);
  }

  async function writeUnlessStale(db: Db, call: Call, write: Write): Promise<unknown> {
    const { params, body, was } = call;
    // Edits of one record take turns, so that none slips between another's read and its write.
    await lock(db, `edit ${Object.values(params ?? {})[0] ?? route.path}`);
    if (!was) return write(db);
    const before = await readRecord(db, call);
    if (Object.keys(body ?? {}).length === 0) return before;
    const after = await write(db);
    refuseReplacingUnseen(was, before, (route.response as z.ZodType<RecordFields>).parse(after));
    return after;
  }

  return {
    route,
    handle(call: Call, commit: (write: Write) => Promise<unknown>) {
      const commitUnlessStale = (write: Write): Promise<unknown> => commit((db) => writeUnlessStale(db, call, write));
      return handle(call as never, commitUnlessStale as never);
    },
  };
}

/** Gives every PATCH and PUT the check, so that no feature has to ask for it. */
export function guardEdits(endpoints: Endpoint[]): Endpoint[] {
  const readerAt = (path: string): Endpoint | undefined =>
    endpoints.find(({ route }) => route.method === 'GET' && route.path === path);
  return endpoints.map((it) => (isEditRoute(it.route) ? guardEdit(it, readerAt(it.route.path)) : it));
}
