/** Schemes' NAVs in memory, shared by all clients and checked against the database's token on every use. */
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '@shared/contracts/fields';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { navHistory, type NavHistory, withNewTail } from '../../valuation';
import { NAV_REVISION } from './changes';
import { HIDDEN_UPLOADS, PACKED_MONTHS, type PackedMonths, unpackMonths } from './months';

/** Each statement holds up the embedded database for as long as it runs. */
const WHOLE_HISTORIES_AT_ONCE = 10;
const UPDATES_AT_ONCE = 50;

interface SchemeNavs {
  revision: string;
  history: NavHistory;
}

export const bytesOfNavs = ({ days, prices }: NavHistory): number => 500 + days.byteLength + prices.byteLength;

const cache = new LRUCache<string, SchemeNavs>({
  maxSize: 64 * MEGABYTE,
  sizeCalculation: ({ history }) => bytesOfNavs(history),
});

type ChangedMonths = PackedMonths & {
  code: string;
  revision: string;
  /** The cached NAVs stand up to this day number. Null if the months are the whole history. */
  keptThrough: number | null;
};

/** A daily file changes only the last month or two, and rereading just those keeps the next read as quick as any. */
async function readChangedMonths(db: Db, codes: string[], revisions: (string | null)[]): Promise<ChangedMonths[]> {
  const { rows } = await db.execute<ChangedMonths>(sql`
    select code, ${NAV_REVISION} as revision, ${HIDDEN_UPLOADS} as hidden,
      since.first_month - date '1970-01-02' as "keptThrough", (
        select ${PACKED_MONTHS} from nav_months
        where scheme_code = cached.code and month >= coalesce(since.first_month, '-infinity')
      ) as months
    from unnest(${sql.param(codes)}::text[], ${sql.param(revisions)}::uuid[]) as cached (code, revision), lateral (
      select min(first_month) as first_month from nav_changes
      where seq > (select seq from nav_changes where revision = cached.revision)
    ) since`);
  return rows;
}

/** Each scheme's NAVs at the given revision or, if they have changed since, at a later one. */
export async function loadCachedNavs(db: Db, revisions: ReadonlyMap<string, string>): Promise<Map<string, SchemeNavs>> {
  const result = new Map<string, SchemeNavs>();
  const outdated = new Map<string, SchemeNavs | undefined>();
  for (const [code, revision] of revisions) {
    const cached = cache.get(code);
    if (cached?.revision === revision) result.set(code, cached);
    else outdated.set(code, cached);
  }

  const unread = [...outdated.keys()];
  const atOnce = unread.every((code) => outdated.get(code)) ? UPDATES_AT_ONCE : WHOLE_HISTORIES_AT_ONCE;
  while (unread.length > 0) {
    const codes = unread.splice(0, atOnce);
    const cachedRevisions = codes.map((code) => outdated.get(code)?.revision ?? null);
    for (const { code, revision, keptThrough, ...packed } of await readChangedMonths(db, codes, cachedRevisions)) {
      const { days, prices } = unpackMonths(packed);
      const [cached, loaded] = [outdated.get(code), navHistory(days, prices)];
      const history = cached && keptThrough !== null ? withNewTail(cached.history, keptThrough, loaded) : loaded;
      cache.set(code, { revision, history });
      result.set(code, { revision, history });
    }
  }
  return result;
}

async function readNavRevisions(db: Db, codes: readonly string[]): Promise<Map<string, string>> {
  const { rows } = await db.execute<{ revision: string; known: string[] }>(sql`
    select ${NAV_REVISION} as revision,
      array(select code from schemes where code = any(${sql.param(codes)}::text[])) as known`);
  const { revision, known } = only(rows);
  return new Map(known.map((code) => [code, revision]));
}

/** The NAVs of each of the codes that is a known scheme. They are shared: never change them. */
export async function loadSchemeNavs(db: Db, codes: readonly string[]): Promise<Map<string, NavHistory>> {
  const navs = await loadCachedNavs(db, await readNavRevisions(db, codes));
  return new Map([...navs].map(([code, { history }]) => [code, history]));
}
