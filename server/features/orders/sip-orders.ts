/** What a completed order does to a SIP, STP or SWP, and how that is taken back. The caller holds the ledger's lock. */
import { eq } from 'drizzle-orm';
import type { Order } from '@shared/contracts/orders';
import { type IsoDate, today } from '@shared/dates';
import { orderTakes } from '@shared/orders';
import { conflict } from '../../http/errors';
import type { Db } from '../../platform/db';
import { type RecommendationRow, recommendations } from '../recommendations/tables';
import { deleteSip, insertSip, saveSip, selectSips, type StoredSip } from '../sips/queries';
import { anchoredOn, datesAround, type Schedule, withCorrectedTerms, withTerms } from '../sips/schedule';
import { sips } from '../sips/tables';
import type { SizedOrder } from './account';

type SipColumns = Partial<Pick<RecommendationRow, 'sipId' | 'sipBefore'>>;

const findSip = async (db: Db, { sipId }: Pick<Order, 'sipId'>): Promise<StoredSip | undefined> =>
  sipId ? (await selectSips(db, eq(sips.id, sipId)))[0] : undefined;

/** No instalment falls due before `earliest`, so a client who approves after the first date starts from the next. */
export async function startOrderedSip(
  db: Db,
  { order, amountInr }: SizedOrder,
  {
    fromId,
    toId,
    startDate,
    earliest,
  }: { fromId: string | null; toId: string | null; startDate: IsoDate; earliest: IsoDate },
): Promise<SipColumns> {
  const terms: Schedule = {
    amountInr: amountInr!,
    frequency: order.frequency!,
    status: 'active',
    earlier: [],
    ...anchoredOn(startDate),
  };
  const sipId = await insertSip(db, {
    kind: order.sipKind!,
    holdingId: (fromId ?? toId)!,
    toHoldingId: fromId && toId,
    ...terms,
    anchorDate: datesAround(terms, earliest).next,
  });
  return { sipId };
}

/** One that already is as the order says is left alone, so completing a reopened card again changes nothing. */
export async function changeOrderedSip(db: Db, { order, amountInr }: SizedOrder): Promise<SipColumns> {
  const sip = await findSip(db, order);
  const isStop = order.kind === 'sip_stop';
  if (!sip || sip.status === 'stopped') {
    if (isStop) return {};
    throw conflict(`This ${order.sipKind!.toUpperCase()} has been stopped since, so its amount cannot be changed.`);
  }
  if (!isStop && sip.amountInr === amountInr) return {};
  await saveSip(db, sip.id, withTerms(sip, isStop ? { status: 'stopped' } : { amountInr: amountInr! }, today()));
  return { sipBefore: isStop ? { status: sip.status } : { amountInr: sip.amountInr } };
}

/** An order that was marked done and then failed never took effect. Terms that staff have changed since are kept. */
export async function undoSipOrder(db: Db, { id }: { id: string }): Promise<SipColumns> {
  const [row] = await db.select().from(recommendations).where(eq(recommendations.id, id));
  const sip = row && (await findSip(db, row));
  if (!row?.orderKind || !sip) return {};
  if (orderTakes(row.orderKind, 'schedule')) {
    await deleteSip(db, sip.id);
    return { sipId: null };
  }
  const isAsOrdered = row.orderKind === 'sip_stop' ? sip.status === 'stopped' : sip.amountInr === row.amountInr;
  if (row.sipBefore && isAsOrdered) await saveSip(db, sip.id, withCorrectedTerms(sip, row.sipBefore));
  return { sipBefore: null };
}
