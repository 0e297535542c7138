/** What a client's orders are written and checked against. */
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { OPEN_STATUSES } from '@shared/actions';
import type { Holder } from '@shared/contracts/holders';
import type { Order } from '@shared/contracts/orders';
import { inIndia, type IsoDate } from '@shared/dates';
import type { Db } from '../../platform/db';
import type { FundHistory } from '../../valuation';
import { listHolders } from '../holders/queries';
import { holdings } from '../holdings/tables';
import { loadFundHistories } from '../ledger/funds';
import { recommendations } from '../recommendations/tables';
import { selectSips, type StoredSip } from '../sips/queries';
import { toOrder } from './columns';

export interface SizedOrder {
  order: Order;
  amountInr: string | null;
}

export interface ClientAccount {
  clientId: string;
  histories: FundHistory[];
  holders: Holder[];
  sips: StoredSip[];
  /** Redemptions and switches that are approved and not yet recorded, oldest first. */
  openSales: (SizedOrder & { approvedOn: IsoDate })[];
}

async function listOpenSales(db: Db, clientId: string): Promise<ClientAccount['openSales']> {
  const rows = await db
    .select()
    .from(recommendations)
    .where(
      and(
        eq(recommendations.clientId, clientId),
        inArray(recommendations.actionStatus, OPEN_STATUSES),
        inArray(recommendations.orderKind, ['redemption', 'switch']),
        isNotNull(recommendations.fromHoldingId),
        isNull(recommendations.transactionId),
      ),
    )
    .orderBy(recommendations.decidedAt, recommendations.planStep);
  return rows.map((row) => ({
    order: toOrder(row)!,
    amountInr: row.amountInr,
    approvedOn: inIndia(row.decidedAt!).date,
  }));
}

export async function loadClientAccount(db: Db, clientId: string): Promise<ClientAccount> {
  return {
    clientId,
    histories: await loadFundHistories(db, clientId),
    holders: await listHolders(db, clientId),
    sips: await selectSips(db, eq(holdings.clientId, clientId)),
    openSales: await listOpenSales(db, clientId),
  };
}
