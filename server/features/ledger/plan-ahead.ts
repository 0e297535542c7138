/** Takes the long part of a large write out of its transaction, which everyone waits for on the embedded database. */
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../platform/db';
import type { Fund } from '../../valuation';
import { readFundInfos } from './fund-queries';
import { loadFundsFromInfos } from './funds';
import { lockLedger } from './service';

/**
 * Runs `plan`, which must store nothing, on the client's funds. Gives a function to call in the write's transaction:
 * it takes the client's lock and gives the plan or throws its refusal, planning again if the funds have changed since.
 */
export async function planAhead<Plan>(
  db: Db,
  clientId: string,
  plan: (db: Db, funds: Fund[]) => Promise<Plan>,
): Promise<(tx: Db) => Promise<Plan>> {
  const { funds, infos } = await loadFundsFromInfos(db, clientId, await readFundInfos(db, clientId));
  const early = plan(db, funds);
  // A refusal waits for the transaction, where a repeat of a request gets its first answer instead.
  await Promise.allSettled([early]);

  return async (tx) => {
    await lockLedger(tx, clientId);
    const current = await readFundInfos(tx, clientId);
    if (isDeepStrictEqual(current, infos)) return early;
    return plan(tx, (await loadFundsFromInfos(tx, clientId, current)).funds);
  };
}
