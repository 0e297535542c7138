/** Compares SIPs with the records: instalments that no SIP stands for, and SIPs whose instalments have stopped. */
import { setImmediate } from 'node:timers/promises';
import { and, eq, type SQL } from 'drizzle-orm';
import { groupBy, leastBy } from '@shared/collections';
import type { LapsedSip, OfferedSip, SipSuggestions } from '@shared/contracts/sip-suggestions';
import { addDays, daysBetween, today } from '@shared/dates';
import { fromPaise } from '@shared/decimal';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { lockLedger } from '../ledger/service';
import { DAYS_LATE, isOtherAmount, matchInstalments } from './matching';
import { type FundPurchases, listPurchases, purchasesFrom } from './purchases';
import { saveSip, selectSips, type StoredSip } from './queries';
import { findRhythms, type Rhythm } from './rhythms';
import { anchoredOn, instalmentsBefore, withTerms } from './schedule';
import { getSip } from './service';
import { sips } from './tables';

/** Records that end longer than this before an instalment fell due do not show that it still runs. */
const MOST_DAYS_BEHIND = 60;
const MISSED_IN_A_LAPSE = 2;
const FUNDS_PER_TURN = 200;

/** Each SIP accounts for the rhythm of its amount. A running one with none has changed its amount, and takes any. */
function withoutKnown(rhythms: Rhythm[], known: readonly StoredSip[]): Rhythm[] {
  const left = new Set(rhythms);
  const takeNearest = ({ anchorDay }: StoredSip, among: Rhythm[]): boolean => {
    const nearest = leastBy(among, ({ nextDate }) => Math.abs(Number(nextDate.slice(8)) - anchorDay));
    return nearest !== undefined && left.delete(nearest);
  };
  const ofAmount = (sip: StoredSip): Rhythm[] => [...left].filter((rhythm) => !isOtherAmount(rhythm, sip));
  const unmatched = known.filter((sip) => !takeNearest(sip, ofAmount(sip)));
  for (const sip of unmatched) if (sip.status !== 'stopped') takeNearest(sip, [...left]);
  return [...left];
}

function findOffered({ purchases, recordsTo, ...fund }: FundPurchases, known: StoredSip[]): OfferedSip[] {
  const isRecent = ({ nextDate }: Rhythm): boolean => daysBetween(nextDate, today()) <= MOST_DAYS_BEHIND;
  const rhythms = findRhythms(purchases, recordsTo ?? today()).filter(isRecent);
  return withoutKnown(rhythms, known).map(({ amount, ...terms }) => ({
    ...fund,
    ...terms,
    amountInr: fromPaise(amount),
  }));
}

/** Only a file can show that an instalment did not come. In a fund that is typed, it may just be unrecorded. */
function findLapsed({ purchases, recordsTo, ...fund }: FundPurchases, known: StoredSip[]): LapsedSip[] {
  if (!recordsTo) return [];
  const [from, overdueBefore] = [purchasesFrom(), addDays(recordsTo, -DAYS_LATE)];
  const expected = known.flatMap((sip) =>
    instalmentsBefore(sip, addDays(today(), 1))
      .filter(({ date }) => date >= from && !sip.skippedDates.includes(date))
      .map((instalment) => ({ ...instalment, sip })),
  );
  const matches = matchInstalments(expected, purchases);
  return known.flatMap((sip) => {
    const own = expected.filter((instalment) => instalment.sip === sip);
    const paidAt = own.findLastIndex((instalment) => matches.has(instalment));
    const missed = own.slice(paidAt + 1).filter(({ date }) => date < overdueBefore);
    if (sip.status !== 'active' || missed.length < MISSED_IN_A_LAPSE) return [];
    const before = purchases.filter((it) => it.date < missed[0]!.date && !isOtherAmount(it, sip));
    const last = paidAt < 0 ? leastBy(before, ({ day }) => -day) : matches.get(own[paidAt]!);
    const { id, amountInr, frequency } = sip;
    return { ...fund, id, amountInr, frequency, recordsTo, lastPaidOn: last?.date ?? null };
  });
}

/** `where` picks whole clients' holdings. */
export async function suggestSips(db: Db, where: SQL): Promise<SipSuggestions> {
  const byFund = groupBy(await selectSips(db, and(eq(sips.kind, 'sip'), where)), ({ holdingId }) => holdingId);
  const suggestions: SipSuggestions = { offered: [], lapsed: [] };
  for (const [at, fund] of (await listPurchases(db, where)).entries()) {
    const known = byFund.get(fund.holdingId) ?? [];
    suggestions.offered.push(...findOffered(fund, known));
    suggestions.lapsed.push(...findLapsed(fund, known));
    if (at % FUNDS_PER_TURN === 0) await setImmediate();
  }
  return suggestions;
}

/** The offers are worked out again under the clients' locks, so that a second request adds nothing twice. */
export async function addOfferedSips(db: Db, caller: Caller, holdingIds: readonly string[]): Promise<number> {
  const chosen = new Set(holdingIds);
  const owners = await db
    .select({ clientId: holdings.clientId })
    .from(holdings)
    .where(and(isOneOf(holdings.id, holdingIds), inScope(caller, holdings.clientId)));
  if (owners.length < chosen.size) throw notFound();
  const clientIds = [...new Set(owners.map(({ clientId }) => clientId))].sort();
  for (const clientId of clientIds) await lockLedger(db, clientId);

  const { offered } = await suggestSips(db, isOneOf(holdings.clientId, clientIds));
  const added = offered
    .filter(({ holdingId }) => chosen.has(holdingId))
    .map(({ holdingId, amountInr, frequency, nextDate }) => ({
      ...anchoredOn(nextDate),
      holdingId,
      amountInr,
      frequency,
      status: 'active' as const,
    }));
  if (added.length > 0) await db.insert(sips).values(added);
  return added.length;
}

/** The caller holds the SIP's lock. */
export async function endSip(db: Db, sip: StoredSip): Promise<void> {
  const unpaid = new Set([...(await getSip(db, sip)).due.map(({ date }) => date), ...sip.skippedDates]);
  const stopped = withTerms(sip, { status: 'stopped' }, today());
  const paidAt = stopped.earlier.findLastIndex(({ date }) => !unpaid.has(date));
  await saveSip(db, sip.id, { ...stopped, earlier: stopped.earlier.slice(0, paidAt + 1) });
}
