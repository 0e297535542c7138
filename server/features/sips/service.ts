import type { ParsedRequestOf } from '@shared/contracts/route';
import { and, eq } from 'drizzle-orm';
import {
  type DueInstalment,
  type Sip,
  SIP_KINDS,
  SIP_STATUSES,
  type SipKind,
  type SipList,
  type sipRoutes,
} from '@shared/contracts/sips';
import { addDays, type IsoDate, today } from '@shared/dates';
import { fromPaise, sum } from '@shared/decimal';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, found, invalid, notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import type { Db } from '../../platform/db';
import type { Fund } from '../../valuation';
import { findFund } from '../ledger/holding-queries';
import { lockHolding } from '../holdings/service';
import { listHolders } from '../holders/queries';
import type { Owner } from '../holders/scope';
import { holdings } from '../holdings/tables';
import { lockLedger } from '../ledger/service';
import { recordTrade } from '../ledger/typed';
import { type Legs, toLegs } from '../ledger/legs';
import type { NewTransaction } from '../ledger/tables';
import { loadFund, loadFunds } from '../ledger/funds';
import { sortInstalments } from './instalments';
import { allotmentOf } from './matching';
import { insertSip, saveSip, selectSips, type StoredSip } from './queries';
import { anchoredOn, calculateMonthlyTotal, datesAround, withCorrectedTerms, withTerms } from './schedule';
import { sips } from './tables';

type NewSip = ParsedRequestOf<typeof sipRoutes.create>['body'];
type SipChanges = ParsedRequestOf<typeof sipRoutes.update>['body'];

function describeSips(fund: Fund, kind: SipKind, stored: StoredSip[], funds: Fund[]): Omit<Sip, 'holderName'>[] {
  const now = today();
  const tomorrow = addDays(now, 1);
  return sortInstalments(fund.rows, kind, stored, now).map(({ sip, paid, due }) => {
    const isTodaySettled = sip.status === 'active' && !due.some(({ date }) => date === now);
    return {
      ...sip,
      fundName: fund.name,
      toFundName: funds.find(({ id }) => id === sip.toHoldingId)?.name ?? null,
      startDate: sip.anchorDate,
      nextDate: datesAround(sip, isTodaySettled ? tomorrow : now).next,
      instalments: paid.length,
      instalmentsInr: fromPaise(sum(paid.map(({ amount }) => amount))),
      due: due.map((instalment) => ({ ...instalment, allotment: allotmentOf(instalment, fund.navs, now) })),
    };
  });
}

export async function listSips(db: Db, { clientId, holderId }: Owner): Promise<SipList> {
  const stored = await selectSips(
    db,
    and(eq(holdings.clientId, clientId), holderId ? eq(holdings.holderId, holderId) : undefined),
  );
  const funds = stored.length > 0 ? await loadFunds(db, clientId) : [];
  const holders = stored.length > 0 && !holderId ? await listHolders(db, clientId) : [];
  const names = new Map(holders.length > 1 ? holders.map(({ id, name }) => [id, name]) : []);
  const rank = ({ status }: Sip): number => SIP_STATUSES.indexOf(status);
  const items = funds
    .flatMap((fund) =>
      SIP_KINDS.flatMap((kind) => {
        const its = stored.filter((sip) => sip.holdingId === fund.id && sip.kind === kind);
        const holderName = names.get(fund.holderId) ?? null;
        return its.length > 0 ? describeSips(fund, kind, its, funds).map((sip) => ({ ...sip, holderName })) : [];
      }),
    )
    .sort((a, b) => rank(a) - rank(b) || a.nextDate.localeCompare(b.nextDate));

  return { ...wholeList(items), monthlyTotalInr: fromPaise(calculateMonthlyTotal(items)) };
}

export async function getSip(db: Db, { id, clientId }: { id: string; clientId: string }): Promise<Sip> {
  return found((await listSips(db, { clientId })).items.filter((sip) => sip.id === id));
}

export const findSip = async (db: Db, caller: Caller, id: string): Promise<StoredSip> =>
  found(await selectSips(db, and(eq(sips.id, id), inScope(caller, holdings.clientId))));

/** Finds a SIP and keeps it, and its client's ledger, from changing until the transaction ends. */
export async function lockSip(db: Db, caller: Caller, id: string): Promise<StoredSip> {
  await lockLedger(db, (await findSip(db, caller, id)).clientId);
  return findSip(db, caller, id);
}

export async function startSip(
  db: Db,
  caller: Caller,
  { nextDate, status = 'active', ...fields }: NewSip,
): Promise<Sip> {
  await lockHolding(db, caller, fields.holdingId);
  const { clientId } = await findFund(db, caller, fields.holdingId);
  if (fields.clientId && fields.clientId !== clientId) throw notFound();
  return getSip(db, { id: await insertSip(db, { ...fields, status, ...anchoredOn(nextDate) }), clientId });
}

export async function changeTerms(
  db: Db,
  sip: StoredSip,
  { isCorrection, startDate, ...terms }: SipChanges,
): Promise<void> {
  if (isCorrection) {
    if (terms.nextDate) throw invalid({ nextDate: 'A correction takes the right startDate instead.' });
    const nextDate = startDate === sip.anchorDate ? undefined : startDate;
    return saveSip(db, sip.id, withCorrectedTerms(sip, { ...terms, nextDate }));
  }
  if (startDate && startDate !== sip.anchorDate) throw invalid({ startDate: 'Only a correction changes the start.' });
  // A form sends back the date that it showed, and 28 February must not end a run of 31sts.
  const nextDate = terms.nextDate === (await getSip(db, sip)).nextDate ? undefined : terms.nextDate;
  await saveSip(db, sip.id, withTerms(sip, { ...terms, nextDate }, today()));
}

async function toInstalmentLegs(
  db: Db,
  sip: StoredSip,
  { allotment, amountInr }: DueInstalment,
): Promise<Legs<NewTransaction>> {
  const noNav = conflict('There is no NAV for this instalment yet. Enter it as a transaction.');
  if (!allotment) throw noNav;
  const trade = { ...allotment, holdingId: sip.holdingId, amountInr };
  if (sip.kind === 'sip') return [{ ...trade, kind: 'buy', origin: 'sip' }];
  if (!sip.toHoldingId) return [{ ...trade, kind: 'sell', origin: 'cash' }];
  const bought = allotmentOf(trade, (await loadFund(db, sip.clientId, sip.toHoldingId)).navs, today());
  if (!bought) throw noNav;
  const other = { otherDate: bought.date, otherUnits: bought.units, otherNav: bought.nav, otherAmountInr: amountInr };
  return toLegs(sip.holdingId, { event: 'switch_out', ...trade, ...other, otherHoldingId: sip.toHoldingId });
}

export async function settleInstalment(db: Db, sip: StoredSip, date: IsoDate, skipped: boolean): Promise<void> {
  const due = (await getSip(db, sip)).due.find((instalment) => instalment.date === date);
  if (!due) throw conflict('This instalment is not due, or is already recorded.');
  if (skipped) {
    await saveSip(db, sip.id, { skippedDates: [...sip.skippedDates, date] });
    return;
  }
  // It is due because no row records it: one that looks the same is another SIP's.
  await recordTrade(db, sip.clientId, await toInstalmentLegs(db, sip, due), { confirmDuplicate: true });
}
