import { eq } from 'drizzle-orm';
import type { HoldingMeta } from '@shared/contracts/holding-details';
import { type HoldingFields, holdingProblems, type NewHolding } from '@shared/contracts/holdings';
import { today } from '@shared/dates';
import { toPaise } from '@shared/decimal';
import { folioKey } from '@shared/folio';
import type { Caller } from '../../http/caller';
import { invalid, refuseProblems } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { isOneOf, only } from '../../platform/db/sql';
import { requireHolder } from '../holders/queries';
import { listTiedFunds } from '../ledger/draft/holders';
import { editRow, isFromOutside, removeRows } from '../ledger/draft/rows';
import { matchOrderTrades, moveOrdersToHolder } from '../ledger/order-trades';
import { changeFundNavs, lockLedger, openLedger, saveLedger } from '../ledger/service';
import { isKnownScheme } from '../navs/queries';
import { loadFundHistories, loadFunds } from '../ledger/funds';
import { findHolding, type StoredHolding } from '../ledger/holding-queries';
import { listHoldings } from './queries';
import { holdings } from './tables';

type Columns = Omit<StoredHolding, 'id' | 'revision' | 'updatedAt'>;

/** Keeps only what the type is valued by, so that no stored figure can disagree with a computed one. */
function columnsOf({ clientId, type, name, meta = {}, ...fields }: NewHolding): Columns {
  const [isFund, isForex] = [type === 'mutual_fund', type === 'forex'];
  const details = type === 'other' ? { ...meta, kind: meta.kind ?? 'other', valuedOn: meta.valuedOn ?? today() } : meta;
  return {
    clientId,
    holderId: fields.holderId ?? clientId,
    type,
    name,
    schemeCode: (isFund && fields.schemeCode) || null,
    investedInr: (!isFund && fields.investedInr) || '0',
    currentValueInr: isFund || isForex ? null : (fields.currentValueInr ?? '0'),
    currency: (isForex && fields.currency) || null,
    foreignAmount: (isForex && fields.foreignAmount) || null,
    meta: Object.fromEntries(Object.entries(details).filter(([, value]) => value != null)) as HoldingMeta,
  };
}

async function checkScheme(db: Db, { clientId, schemeCode, meta }: Columns, stored?: StoredHolding): Promise<void> {
  if (!schemeCode || (schemeCode === stored?.schemeCode && meta.folio === stored.meta.folio)) return;
  if (!(await isKnownScheme(db, schemeCode)))
    throw invalid({ schemeCode: 'No scheme has this code. Upload a NAV file that lists it first.' });
  // Two holdings whose folios are unknown may well be in different ones.
  if (!meta.folio) return;
  const twin = (await listHoldings(db, { clientId }, 'mutual_fund')).find(
    (fund) =>
      fund.id !== stored?.id && fund.schemeCode === schemeCode && folioKey(fund.meta.folio) === folioKey(meta.folio),
  );
  if (twin) throw invalid({ 'meta.folio': `The client already holds this scheme in this folio, as ${twin.name}.` });
}

/** The caller has checked that the client is in scope. */
export async function createHolding(db: Db, fields: NewHolding): Promise<StoredHolding> {
  const columns = columnsOf(fields);
  await lockLedger(db, columns.clientId);
  await requireHolder(db, columns.clientId, columns.holderId);
  await checkScheme(db, columns);
  return only(await db.insert(holdings).values(columns).returning());
}

/** Finds a holding and keeps it from changing until the transaction ends. */
export async function lockHolding(db: Db, caller: Caller, id: string): Promise<StoredHolding> {
  await lockLedger(db, (await findHolding(db, caller, id)).clientId);
  return findHolding(db, caller, id);
}

/** A switch or a merger stays with one holder, so the funds that they join to this one change hands with it. */
async function moveTiedFunds(db: Db, { id, clientId }: StoredHolding, holderId: string): Promise<void> {
  const others = listTiedFunds(await loadFunds(db, clientId), id).map((fund) => fund.id);
  if (others.length > 0)
    await db.update(holdings).set({ holderId, updatedAt: NOW }).where(isOneOf(holdings.id, others));
  await moveOrdersToHolder(db, clientId, [id, ...others], holderId);
}

export async function updateHolding(
  db: Db,
  stored: StoredHolding,
  changes: Partial<HoldingFields>,
): Promise<StoredHolding> {
  // A new value must not pass for one of the old value's day.
  const isRevalued =
    stored.type === 'other' &&
    changes.currentValueInr &&
    toPaise(changes.currentValueInr) !== toPaise(stored.currentValueInr ?? '0');
  const meta = { ...stored.meta, ...(isRevalued && { valuedOn: today() }), ...changes.meta };
  const fields = { ...stored, ...changes, meta };
  refuseProblems(holdingProblems(fields));
  const columns = columnsOf(fields);
  await checkScheme(db, columns, stored);
  if (columns.holderId !== stored.holderId) {
    await requireHolder(db, stored.clientId, columns.holderId);
    await moveTiedFunds(db, stored, columns.holderId);
  }

  const write = async (): Promise<StoredHolding> =>
    only(
      await db
        .update(holdings)
        .set({ ...columns, updatedAt: NOW })
        .where(eq(holdings.id, stored.id))
        .returning(),
    );
  // Another scheme's NAVs may show a change of face value, which changes the units.
  const isOtherScheme = columns.schemeCode !== stored.schemeCode;
  const saved = await (isOtherScheme ? changeFundNavs(db, stored, 'schemeCode', write) : write());
  if (isOtherScheme || saved.holderId !== stored.holderId) await matchOrderTrades(db, stored.clientId);
  return saved;
}

/** Lets the other funds' legs of switches and mergers stand alone, each with the cost that it carried. */
async function detachOtherFunds(db: Db, { id, clientId }: StoredHolding): Promise<void> {
  const fundHistories = await loadFundHistories(db, clientId);
  const links = new Set(
    fundHistories.find(({ fund }) => fund.id === id)?.fund.rows.flatMap(({ linkId }) => linkId ?? []),
  );
  const isLeg = ({ linkId }: { linkId: string | null }): boolean => linkId !== null && links.has(linkId);
  const linked = fundHistories.filter(({ fund }) => fund.rows.some(isLeg));
  if (linked.length < 2) return;

  const carried = new Map(linked.flatMap(({ bookedRows }) => bookedRows.map(({ row, cost }) => [row.id, cost])));
  const drafts = await openLedger(
    db,
    clientId,
    linked.map(({ fund }) => fund.id),
  );
  for (const draft of drafts) {
    if (draft.id === id) removeRows(draft, () => true);
    for (const leg of draft.rows.filter(isLeg)) {
      Object.assign(leg, { linkId: null, standsAlone: true });
      if (isFromOutside(leg)) editRow(leg, { ...leg, amount: carried.get(leg.id) ?? leg.amount });
    }
  }
  await saveLedger(db, drafts);
}

export async function deleteHolding(db: Db, stored: StoredHolding): Promise<void> {
  await lockLedger(db, stored.clientId);
  if (stored.type === 'mutual_fund') await detachOtherFunds(db, stored);
  await db.delete(holdings).where(eq(holdings.id, stored.id));
}
