import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { SQL } from 'drizzle-orm';
import type { DoubtedFund, NavLeap as DescribedLeap, VerdictFields } from '@shared/contracts/nav-doubts';
import { fromDayNumber, type IsoDate, toDayNumber } from '@shared/dates';
import { fromPaise, fromPrice, toPaise, toPrice } from '@shared/decimal';
import { formatNav } from '@shared/format';
import type { Caller } from '../../http/caller';
import { conflict, found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import {
  findOversell,
  fitsLeap,
  type Fund,
  type FundHistory,
  hasPrice,
  isValueInDoubt,
  listLeaps,
  type NavLeap,
  replayFunds,
  replayUnits,
} from '../../valuation';
import { loadFunds } from '../ledger/funds';
import { lockLedger } from '../ledger/service';
import { findClientOfFund } from '../portfolio/queries';
import { getCachedResponse } from '../portfolio/response-cache';
import { deleteVerdict, listFundOwners, storeVerdict } from './queries';

type Doubts = Omit<DoubtedFund, 'clientId' | 'clientName'>;

const faceValueOrNull = (paise: number | null | undefined): string | null => (paise ? fromPaise(BigInt(paise)) : null);

function describeLeap({ schemeCode, navs }: Fund, leap: NavLeap): DescribedLeap {
  const { previousDay, previousPrice, day, price, reading, verdict } = leap;
  return {
    previousDate: fromDayNumber(previousDay),
    previousNav: fromPrice(BigInt(previousPrice)),
    date: fromDayNumber(day),
    nav: fromPrice(BigInt(price)),
    reading,
    verdict: verdict?.verdict ?? null,
    oldFaceValue: faceValueOrNull(verdict?.oldFaceValue),
    newFaceValue: faceValueOrNull(verdict?.newFaceValue),
    isShared: schemeCode !== null && hasPrice(navs, previousDay, previousPrice) && hasPrice(navs, day, price),
  };
}

function describeDoubts(fundHistory: FundHistory, day: number): Doubts[] {
  const { fund } = fundHistory;
  const leaps = listLeaps(fundHistory, day).map((leap) => describeLeap(fund, leap));
  const oversoldOn = findOversell(fundHistory, day)?.date ?? null;
  if (leaps.length === 0 && oversoldOn === null) return [];
  return [{ id: fund.id, name: fund.name, valueInDoubt: isValueInDoubt(fundHistory, day), oversoldOn, leaps }];
}

/** Those whose value is in doubt come first. */
export async function listDoubtedFunds(db: Db, ofHoldings: SQL): Promise<DoubtedFund[]> {
  const doubted: DoubtedFund[] = [];
  for (const owner of await listFundOwners(db, ofHoldings)) {
    const json = await getCachedResponse(db, owner.clientId, ['doubts'], (funds, today) =>
      replayFunds(funds).flatMap((fundHistory) => describeDoubts(fundHistory, toDayNumber(today))),
    );
    doubted.push(...(JSON.parse(json) as Doubts[]).map((doubts) => ({ ...doubts, ...owner })));
    await letOthersRun();
  }
  return doubted.sort((a, b) => Number(b.valueInDoubt) - Number(a.valueInDoubt));
}

interface LeapAddress {
  id: string;
  date: IsoDate;
}

async function findLeap(db: Db, caller: Caller, { id, date }: LeapAddress): Promise<{ fund: Fund; leap: NavLeap }> {
  const clientId = await findClientOfFund(db, caller, id, undefined);
  await lockLedger(db, clientId);
  const fund = found((await loadFunds(db, clientId)).filter((it) => it.id === id));
  return { fund, leap: found(replayUnits(fund).leaps.filter(({ day }) => day === toDayNumber(date))) };
}

export async function getLeap(db: Db, caller: Caller, address: LeapAddress): Promise<DescribedLeap> {
  const { fund, leap } = await findLeap(db, caller, address);
  return describeLeap(fund, leap);
}

export async function judgeLeap(db: Db, caller: Caller, address: LeapAddress, fields: VerdictFields): Promise<void> {
  const { fund, leap } = await findLeap(db, caller, address);
  const { previousDate, previousNav, date, nav, isShared } = describeLeap(fund, leap);
  if (toPrice(fields.nav) !== toPrice(nav))
    throw conflict(`That day's NAV is now ${formatNav(nav)}. Look at it again.`);

  const { verdict } = fields;
  const [oldFaceValue = null, newFaceValue = null] =
    verdict === 'face_value' ? [fields.oldFaceValue, fields.newFaceValue] : [];
  if (oldFaceValue && newFaceValue && !fitsLeap(Number(toPaise(newFaceValue)) / Number(toPaise(oldFaceValue)), leap)) {
    throw invalid({
      newFaceValue: `This change would not take the NAV from ${formatNav(previousNav)} to ${formatNav(nav)}.`,
    });
  }

  if (leap.verdict) await deleteVerdict(db, leap.verdict.id);
  const owner = isShared ? { schemeCode: fund.schemeCode } : { holdingId: fund.id };
  await storeVerdict(db, { ...owner, previousDate, previousNav, date, nav, verdict, oldFaceValue, newFaceValue });
}

export async function reopenLeap(db: Db, caller: Caller, address: LeapAddress): Promise<void> {
  const { verdict } = (await findLeap(db, caller, address)).leap;
  if (verdict) await deleteVerdict(db, verdict.id);
}
