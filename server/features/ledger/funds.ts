/** A client's funds with their rows and NAVs. Only what changed since the last read comes from the database. */
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '@shared/contracts/fields';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { type FundHistory, type Fund, type FundLedger, replayFunds, toLedgerRow } from '../../valuation';
import { bytesOfNavs, loadCachedNavs } from '../navs/cache';
import { type FundInfo, readFundInfos, readLedgers, unpackNavs } from './fund-queries';

const BYTES_PER_ROW = 320;
/** Each statement holds up the embedded database for as long as it runs. */
const LEDGERS_AT_ONCE = 10;

/** Its NAVs are the holding's own, which count only where it has no scheme. */
type CachedLedger = Pick<FundLedger, 'rows' | 'navs'> & { revision: string };

const cache = new LRUCache<string, CachedLedger>({
  maxSize: 32 * MEGABYTE,
  sizeCalculation: ({ rows, navs }) => rows.length * BYTES_PER_ROW + bytesOfNavs(navs),
});

async function loadCachedLedgers(db: Db, infos: readonly FundInfo[]): Promise<Map<string, CachedLedger>> {
  const result = new Map<string, CachedLedger>();
  const missing: string[] = [];
  for (const { id, revision } of infos) {
    const cached = cache.get(id);
    if (cached?.revision === revision) result.set(id, cached);
    else missing.push(id);
  }
  while (missing.length > 0) {
    for (const stored of await readLedgers(db, missing.splice(0, LEDGERS_AT_ONCE))) {
      const ledger = {
        revision: stored.revision,
        rows: stored.rows.map(toLedgerRow),
        navs: unpackNavs(stored),
      };
      cache.set(stored.id, ledger);
      result.set(stored.id, ledger);
    }
  }
  return result;
}

/** Null if a write got in after the infos were read: one leg of a switch must never be valued alone. */
async function assembleFunds(db: Db, infos: readonly FundInfo[]): Promise<Fund[] | null> {
  const wanted = new Map<string, string>();
  for (const { schemeCode, navRevision } of infos) if (schemeCode && navRevision) wanted.set(schemeCode, navRevision);
  const ledgers = await loadCachedLedgers(db, infos);
  const schemeNavs = await loadCachedNavs(db, wanted);

  const funds: Fund[] = [];
  for (const { revision, navRevision, ...info } of infos) {
    const ledger = ledgers.get(info.id);
    const scheme = info.schemeCode === null ? undefined : schemeNavs.get(info.schemeCode);
    if (ledger?.revision !== revision || (scheme?.revision ?? null) !== navRevision) return null;
    funds.push({ ...info, rows: ledger.rows, navs: scheme?.history ?? ledger.navs });
  }
  return funds;
}

/** The funds as they stood at one moment, and their infos then. Starts from infos that were just read. */
export async function loadFundsFromInfos(
  db: Db,
  clientId: string,
  infos: FundInfo[],
): Promise<{ funds: Fund[]; infos: FundInfo[] }> {
  const funds = await assembleFunds(db, infos);
  return funds ? { funds, infos } : loadFundsFromInfos(db, clientId, await readFundInfos(db, clientId));
}

/** Inside a transaction, this sees that transaction's own writes. The rows and NAVs are shared: never change them. */
export async function loadFunds(db: Db, clientId: string): Promise<Fund[]> {
  return (await loadFundsFromInfos(db, clientId, await readFundInfos(db, clientId))).funds;
}

export const loadFund = async (db: Db, clientId: string, id: string): Promise<Fund> =>
  found((await loadFunds(db, clientId)).filter((fund) => fund.id === id));

export const loadFundHistories = async (db: Db, clientId: string): Promise<FundHistory[]> =>
  replayFunds(await loadFunds(db, clientId));
