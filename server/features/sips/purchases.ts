/** The past year's purchases, for a whole book at once, with no replay of any ledger. */
import { type SQL, sql } from 'drizzle-orm';
import { addMonths, type IsoDate, toDayNumber, today } from '@shared/dates';
import { toPaise } from '@shared/decimal';
import type { Db } from '../../platform/db';
import type { Purchase } from './rhythms';

export const purchasesFrom = (): IsoDate => addMonths(today(), -12);

export interface FundPurchases {
  holdingId: string;
  clientId: string;
  clientName: string;
  fundName: string;
  folio: string | null;
  /** The last day that a file speaks of, for this client. Null for a fund that no file has spoken of. */
  recordsTo: IsoDate | null;
  purchases: Purchase[];
}

type StoredPurchase = [date: IsoDate, origin: Purchase['origin'], amountInr: string];

/** The funds with recent purchases or a SIP, among the holdings that `where` picks. */
export async function listPurchases(db: Db, where: SQL): Promise<FundPurchases[]> {
  const { rows } = await db.execute<Omit<FundPurchases, 'purchases'> & { purchases: StoredPurchase[] | null }>(sql`
    with funds as (
      select holdings.id, holdings.client_id, holdings.name, holdings.meta ->> 'folio' as folio,
        greatest(
          (select date from registrar_balances where holding_id = holdings.id),
          (select date from fund_transactions trades
           where holding_id = holdings.id
             and exists (select from transaction_sources where transaction_id = trades.id and import_id is not null)
           order by date desc limit 1)) as imported_to,
        (select json_agg(json_build_array(date, origin, amount_inr::text)) from fund_transactions
         where holding_id = holdings.id and date >= ${purchasesFrom()} and kind = 'buy' and origin in ('sip', 'cash')
        ) as purchases
      from holdings where holdings.type = 'mutual_fund' and ${where}),
    dated as (select *, max(imported_to) over (partition by client_id) as records_to from funds)
    select dated.id as "holdingId", client_id as "clientId", users.name as "clientName", dated.name as "fundName", folio,
      case when imported_to is not null then records_to::text end as "recordsTo", purchases
    from dated join users on users.id = client_id
    where not users.disabled and (purchases is not null or exists (select from sips where holding_id = dated.id))
    order by lower(users.name), client_id, dated.name, dated.id`);
  const toPurchase = ([date, origin, amountInr]: StoredPurchase): Purchase => ({
    date,
    day: toDayNumber(date),
    kind: 'buy',
    origin,
    amount: toPaise(amountInr),
  });
  return rows.map((fund) => ({ ...fund, purchases: (fund.purchases ?? []).map(toPurchase) }));
}
