/** Finished responses, kept for as long as nothing that they rest on has changed. */
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '@shared/contracts/fields';
import { type IsoDate, today } from '@shared/dates';
import type { Db } from '../../platform/db';
import { digest } from '../../platform/digest';
import type { Fund } from '../../valuation';
import { loadFundsFromInfos } from '../ledger/funds';
import { type FundInfo, readFundInfos } from '../ledger/fund-queries';

const cache = new LRUCache<string, { stamp: string; json: string }>({
  maxSize: 24 * MEGABYTE,
  sizeCalculation: ({ json }, key) => 200 + key.length + json.length,
});

// The day is part of it, since midnight ages NAVs and brings tomorrow's into use.
const stampOf = (infos: FundInfo[], day: IsoDate): string => digest(JSON.stringify([day, infos]));

/** The JSON of `compute`'s result. `request` must hold all that it depends on, besides the client's funds and today. */
export async function getCachedResponse(
  db: Db,
  clientId: string,
  request: unknown[],
  compute: (funds: Fund[], today: IsoDate) => unknown,
): Promise<string> {
  const day = today();
  const key = JSON.stringify([clientId, request]);
  const current = await readFundInfos(db, clientId);
  const stamp = stampOf(current, day);
  const cached = cache.get(key);
  if (cached?.stamp === stamp) return cached.json;

  const { funds, infos } = await loadFundsFromInfos(db, clientId, current);
  const json = JSON.stringify(compute(funds, day));
  if (infos === current) cache.set(key, { stamp, json });
  return json;
}
