/** A client's funds with their rows and NAVs. Only what changed since the last read comes from the database. */
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '@shared/contracts/fields';
import type { Db } from '../../platform/db';
import { type Account, type Fund, type FundLedger, type NavHistory, replayFunds, toLedgerRow } from '../../valuation';
import { bytesOfNavs, navsAt, unpackNavs } from './nav-cache';
import { type FundHeading, fundHeadings, navRevisions, storedLedgers } from './fund-queries';

const BYTES_PER_ROW = 320;

/** Its NAVs are the holding's own, which count only where it has no scheme. */
type CachedLedger = Pick<FundLedger, 'rows' | 'navs'> & { revision: string };

const cache = new LRUCache<string, CachedLedger>({
  maxSize: 32 * MEGABYTE,
  sizeCalculation: ({ rows, navs }) => rows.length * BYTES_PER_ROW + bytesOfNavs(navs),
});

async function ledgersOf(db: Db, headings: readonly FundHeading[]): Promise<Map<string, CachedLedger>> {
  const result = new Map<string, CachedLedger>();
  const missing: string[] = [];
  for (const { id, revision } of headings) {
    const cached = cache.get(id);
    if (cached?.revision === revision) result.set(id, cached);
    else missing.push(id);
  }
  for (const stored of missing.length > 0 ? await storedLedgers(db, missing) : []) {
    const ledger = { revision: stored.revision, rows: (stored.rows ?? []).map(toLedgerRow), navs: unpackNavs(stored) };
    cache.set(stored.id, ledger);
    result.set(stored.id, ledger);
  }
  return result;
}

/** Null if a write got in after the headings were read: half of a switch must never be valued. */
async function fundsAt(db: Db, headings: readonly FundHeading[]): Promise<Fund[] | null> {
  const wanted = new Map<string, string>();
  for (const { schemeCode, navRevision } of headings)
    if (schemeCode && navRevision) wanted.set(schemeCode, navRevision);
  const ledgers = await ledgersOf(db, headings);
  const schemeNavs = await navsAt(db, wanted);

  const funds: Fund[] = [];
  for (const { revision, navRevision, ...heading } of headings) {
    const ledger = ledgers.get(heading.id);
    const scheme = heading.schemeCode === null ? undefined : schemeNavs.get(heading.schemeCode);
    if (ledger?.revision !== revision || (scheme?.revision ?? null) !== navRevision) return null;
    funds.push({ ...heading, rows: ledger.rows, navs: scheme?.history ?? ledger.navs });
  }
  return funds;
}

/** The funds as they stood at one moment, and their headings then. Starts from headings that were just read. */
export async function loadFromHeadings(
  db: Db,
  clientId: string,
  headings: FundHeading[],
): Promise<{ funds: Fund[]; headings: FundHeading[] }> {
  const funds = await fundsAt(db, headings);
  return funds ? { funds, headings } : loadFromHeadings(db, clientId, await fundHeadings(db, clientId));
}

/** Inside a transaction, this sees that transaction's own writes. The rows and NAVs are shared: never change them. */
export async function loadLedgers(db: Db, clientId: string): Promise<Fund[]> {
  return (await loadFromHeadings(db, clientId, await fundHeadings(db, clientId))).funds;
}

export const loadAccounts = async (db: Db, clientId: string): Promise<Account[]> =>
  replayFunds(await loadLedgers(db, clientId));

/** The NAVs of each of the codes that is a known scheme. */
export async function loadSchemeNavs(db: Db, codes: readonly string[]): Promise<Map<string, NavHistory>> {
  const navs = await navsAt(db, await navRevisions(db, [...codes]));
  return new Map([...navs].map(([code, { history }]) => [code, history]));
}
