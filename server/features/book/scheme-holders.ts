import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { groupBy } from '@shared/collections';
import type { SchemeHolder } from '@shared/contracts/book';
import type { HeldFund } from '@shared/contracts/orders';
import type { List } from '@shared/contracts/responses';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { type PageRequest, paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { listHeldFunds } from '../orders/held-funds';
import { users } from '../users/tables';

/** Only a replay tells which holdings still have units, so a page may be shorter than its limit. */
export async function listSchemeHolders(
  db: Db,
  caller: Caller,
  schemeCode: string,
  request: PageRequest,
): Promise<List<SchemeHolder>> {
  const page = paging<{ clientName: string; holdingId: string }>(request, 'asc', [
    [users.name, z.string().regex(/^[^\0]*$/), (row) => row.clientName],
    [holdings.id, z.guid(), (row) => row.holdingId],
  ]);
  const rows = await db
    .select({ holdingId: holdings.id, clientId: holdings.clientId, clientName: users.name })
    .from(holdings)
    .innerJoin(users, eq(users.id, holdings.clientId))
    .where(and(eq(holdings.schemeCode, schemeCode), inScope(caller, holdings.clientId), page.after))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.toList(rows);

  const funds = new Map<string, HeldFund>();
  for (const clientId of groupBy(items, (row) => row.clientId).keys()) {
    for (const fund of await listHeldFunds(db, clientId, schemeCode)) funds.set(fund.holdingId, fund);
  }
  const holders = items.flatMap((row) => {
    const fund = funds.get(row.holdingId);
    return fund && Number(fund.units) > 0 ? { ...fund, ...row } : [];
  });
  if (holders.length > 0 || !nextCursor) return { items: holders, nextCursor };
  return listSchemeHolders(db, caller, schemeCode, { ...request, cursor: nextCursor });
}
