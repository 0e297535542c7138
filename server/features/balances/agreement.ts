/** How many folios agree with the registrar, and why the others may not. */
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Agreement, Difference } from '@shared/contracts/balances';
import { fromUnits, toUnits } from '@shared/decimal';
import { folioKey } from '@shared/folio';
import { type PageRequest, paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { loadFunds } from '../ledger/funds';
import { users } from '../users/tables';
import { findLikelyCause } from './causes';
import { AGREES, IS_OF_HOLDING, OUR_UNITS } from './queries';
import { registrarBalances } from './tables';

type Totals = Omit<Agreement, 'items' | 'nextCursor'>;

async function countFolios(db: Db, scope: SQL): Promise<Totals> {
  const { rows } = await db.execute<Totals>(sql`
    select count(*)::int as folios, count(*) filter (where differing = 0)::int as "agreeingFolios",
      coalesce(sum(differing), 0)::int as differences, max(date)::text as date
    from (
      select count(*) filter (where not ${AGREES}) as differing, max(registrar_balances.date) as date
      from registrar_balances join holdings on ${IS_OF_HOLDING} left join schemes on schemes.code = holdings.scheme_code
      where ${scope}
      group by holdings.client_id, schemes.fund_house,
        coalesce(regexp_replace(holdings.meta ->> 'folio', '[ ]|/ *0+$', '', 'g'), holdings.id::text)
    ) folios`);
  return only(rows);
}

const WAITING_FOLIOS = sql<string[]>`array(
  select folio from feed_parts where holder_id = holdings.holder_id and reason is not null and not is_ignored)`;

/** `scope` is a condition on `holdings`. */
export async function describeAgreement(db: Db, scope: SQL, request: PageRequest): Promise<Agreement> {
  const page = paging<{ clientName: string; holdingId: string }>(request, 'asc', [
    [users.name, z.string(), (row) => row.clientName],
    [holdings.id, z.guid(), (row) => row.holdingId],
  ]);
  const { items, nextCursor } = page.toList(
    await db
      .select({
        holdingId: holdings.id,
        clientId: holdings.clientId,
        clientName: users.name,
        fundName: holdings.name,
        folio: sql<string | null>`${holdings.meta} ->> 'folio'`,
        date: registrarBalances.date,
        ours: sql`${OUR_UNITS}::text`.mapWith(toUnits),
        theirs: sql`${registrarBalances.units}::text`.mapWith(toUnits),
        waitingFolios: WAITING_FOLIOS,
      })
      .from(registrarBalances)
      .innerJoin(holdings, IS_OF_HOLDING)
      .innerJoin(users, eq(users.id, holdings.clientId))
      .where(and(scope, page.after, not(AGREES)))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );

  const differences: Difference[] = [];
  for (const { ours, theirs, waitingFolios, ...item } of items) {
    const rows = (await loadFunds(db, item.clientId)).find(({ id }) => id === item.holdingId)?.rows ?? [];
    const hasWaitingRows = waitingFolios.map(folioKey).includes(folioKey(item.folio));
    const [cause, explanation] = findLikelyCause({ rows, date: item.date, ours, theirs, hasWaitingRows });
    const units = {
      ourUnits: fromUnits(ours),
      registrarUnits: fromUnits(theirs),
      excessUnits: fromUnits(ours - theirs),
    };
    differences.push({ ...item, ...units, cause, explanation });
  }
  return { ...(await countFolios(db, scope)), items: differences, nextCursor };
}
