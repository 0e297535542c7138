import type { Caller } from '../../http/caller';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { changeLedgers } from '../ledger/service';
import { lockHolding } from '../holdings/service';

/** NAVs can show a change of face value, and so change the units: they are checked as the ledger is. */
export async function changeNavPoints<Result>(
  db: Db,
  caller: Caller,
  holdingId: string,
  change: () => Promise<Result>,
  refuseJumps = false,
): Promise<Result> {
  const { clientId, type, schemeCode } = await lockHolding(db, caller, holdingId);
  if (type !== 'mutual_fund') throw invalid({ navs: 'Only a mutual fund has NAVs.' });
  if (schemeCode) throw invalid({ navs: "This fund is valued at its scheme's NAVs. Upload those instead." });
  return changeLedgers(db, clientId, change, { refuseJumps, fieldOf: () => 'nav' });
}
