/**
 * Changes of face value, whether the ledger records them, the NAVs show them, or both.
 *
 * A change multiplies the NAV by `times ÷ over` and the units by the inverse, so value, cost and gain stay as they were.
 * Rows and a leap in the NAVs that describe the same change count as one.
 */
import { amountOf, sum, type Units } from '@shared/decimal';
import { deduceFaceValuePower, isBeyondMarkets } from './gaps';
import { findVerdict, type JudgedLedger, type NavLeap, returnsFromRealLeap } from './leaps';
import { FACE_VALUE_GAP_DAYS, faceValuePower, indexOn, type NavHistory, type NavStep, ratioOf, spanOf } from './navs';
import { type FundLedger, type LedgerRow, unitsAdded } from './rows';
import type { UsableNavs } from './usable-navs';

/** How far a registrar may date its rows from the NAVs' leap, for both to be the one change. */
const SAME_CHANGE_DAYS = 45;
/** How far the market may have moved a NAV on the day of a change that rows or an advisor vouch for. */
const MARKET_MOVE = 0.2;

/** Prices are multiplied by `times ÷ over`, and units by the inverse. */
export interface FaceValueChange {
  /** The day on which units are restated. */
  day: number;
  /** The first day whose NAV is for the new units. */
  navDay: number;
  times: bigint;
  over: bigint;
  /** The last NAV for the old units, where the NAVs show the change. */
  oldPrice: number | null;
  /** The rows that record it, if any. */
  legs: readonly LedgerRow[];
}

export const factorOf = ({ times, over }: Factor): number => Number(times) / Number(over);

export const unitsOfKind = (legs: readonly LedgerRow[], kind: 'buy' | 'sell'): Units =>
  sum(legs.filter((leg) => leg.kind === kind).map((leg) => leg.units));

/** Whether a price lies nearer to `oldPrice × factor` than to `oldPrice`. */
function isNewPrice(price: number, oldPrice: number, factor: number): boolean {
  return Math.abs(Math.log(price / oldPrice / factor)) < Math.abs(Math.log(price / oldPrice));
}

/** The legs of each change that the ledger records: old units out and new units in. `rows` are in date order. */
export function findRecordedChanges(rows: readonly LedgerRow[]): LedgerRow[][] {
  const transfers = rows.filter((row) => row.origin === 'transfer' && row.kind !== 'dividend');
  const leaving = new Set(transfers.filter((row) => row.kind === 'sell').map((row) => row.linkId));
  const arriving = new Set(transfers.filter((row) => row.kind === 'buy').map((row) => row.linkId));
  const isDeclared = ({ cause, linkId }: LedgerRow): boolean =>
    cause === 'face_value' || (linkId !== null && leaving.has(linkId) && arriving.has(linkId));

  const groups: LedgerRow[][] = [];
  for (const row of transfers.filter(isDeclared)) {
    const group = groups.at(-1);
    if (group && row.day - group[0]!.day <= FACE_VALUE_GAP_DAYS) group.push(row);
    else groups.push([row]);
  }
  return groups.filter((legs) => unitsOfKind(legs, 'sell') > 0n && unitsOfKind(legs, 'buy') > 0n);
}

type Factor = Pick<FaceValueChange, 'times' | 'over'>;

function powerOfTen(power: number): Factor {
  const scale = 10n ** BigInt(Math.abs(power));
  return power > 0 ? { times: scale, over: 1n } : { times: 1n, over: scale };
}

/** Whether a change that multiplies the NAV by `factor` can be what a leap shows. Over a gap, only its direction tells. */
export function fitsLeap(factor: number, leap: NavStep): boolean {
  if (spanOf(leap) <= FACE_VALUE_GAP_DAYS) return Math.abs(ratioOf(leap) / factor - 1) <= MARKET_MOVE;
  return factor !== 1 && factor > 1 === ratioOf(leap) > 1;
}

function impliedChange(leap: NavStep, factor: Factor, rows: readonly LedgerRow[]): FaceValueChange {
  const firstInNewUnits = rows.find(
    ({ day, nav }) =>
      day > leap.previousDay &&
      day < leap.day &&
      nav > 0n &&
      isNewPrice(Number(nav), leap.previousPrice, factorOf(factor)),
  );
  return { ...factor, day: firstInNewUnits?.day ?? leap.day, navDay: leap.day, oldPrice: leap.previousPrice, legs: [] };
}

function recordedOnly(legs: LedgerRow[], { days, prices }: NavHistory): FaceValueChange {
  const { day } = legs[0]!;
  const change = {
    day,
    navDay: day,
    times: unitsOfKind(legs, 'sell'),
    over: unitsOfKind(legs, 'buy'),
    oldPrice: null,
    legs,
  };
  const index = indexOn(days, day);
  const closedInOldUnits =
    days[index] === day &&
    day - (days[index - 1] ?? -Infinity) <= FACE_VALUE_GAP_DAYS &&
    !isNewPrice(prices[index]!, prices[index - 1]!, factorOf(change));
  return closedInOldUnits ? { ...change, navDay: day + 1 } : change;
}

const isNear = (day: number, leap: NavStep): boolean =>
  day >= leap.previousDay - SAME_CHANGE_DAYS && day <= leap.day + SAME_CHANGE_DAYS;

/** Whether free units or a dividend make up for a fall in the NAV, as a bonus of nine for one does. */
function isPaidOut(leap: NavStep, rows: readonly LedgerRow[]): boolean {
  const fall = ratioOf(leap);
  if (fall >= 1) return false;
  let held = 0n;
  return rows.some((row) => {
    const before = held;
    held += unitsAdded(row);
    if (before <= 0n || !isNear(row.day, leap)) return false;
    let keptShare = fall;
    if (row.kind === 'dividend') keptShare += Number(row.amount) / Number(amountOf(before, BigInt(leap.previousPrice)));
    else if (row.amount === 0n && held > before) keptShare *= Number(held) / Number(before);
    return Math.abs(Math.log(keptShare)) < -Math.log(fall) / 2;
  });
}

/** The leaps that could be changes of face value. A debt fund's cost per unit is never far from its NAV, so there it counts. */
function listSuspectLeaps({ traded, priced }: UsableNavs, { assetClass }: FundLedger): NavStep[] {
  const fromCost = (assetClass === 'Debt' ? priced.leaps : []).filter(
    (leap) => spanOf(leap) > FACE_VALUE_GAP_DAYS && !traded.leaps.some(({ day }) => day === leap.day),
  );
  return [...traded.leaps, ...fromCost];
}

/**
 * Every change once, in date order, and what was made of each leap that no row explains. `ledger` has the rows that
 * are not in `recorded`, in date order too.
 */
export function findFaceValueChanges(
  recorded: LedgerRow[][],
  ledger: JudgedLedger,
  navs: UsableNavs,
): { changes: FaceValueChange[]; leaps: NavLeap[] } {
  const { rows, verdicts = [] } = ledger;
  const unrecorded = new Set(listSuspectLeaps(navs, ledger));
  const isClose = (leap: NavStep): boolean => spanOf(leap) <= FACE_VALUE_GAP_DAYS;

  const changes = recorded.map((legs) => {
    const change = recordedOnly(legs, navs.traded);
    const near = [...unrecorded].filter((leap) => isNear(change.day, leap));
    for (const leap of near) if (!isClose(leap)) unrecorded.delete(leap);
    const leap = near.find((it) => isClose(it) && fitsLeap(factorOf(change), it));
    if (!leap) return change;
    unrecorded.delete(leap);
    // The rows' units are rounded, so their ratio is only near the power of ten.
    const power = faceValuePower(factorOf(change));
    return { ...change, ...(power !== 0 && powerOfTen(power)), navDay: leap.day, oldPrice: leap.previousPrice };
  });

  function readFactor(leap: NavStep): Factor | null {
    if (!navs.traded.leaps.includes(leap)) return null;
    const power = isClose(leap) ? faceValuePower(ratioOf(leap)) : deduceFaceValuePower(leap, ledger);
    return power === 0 ? null : powerOfTen(power);
  }

  const leaps: NavLeap[] = [];
  for (const leap of unrecorded) {
    if (isPaidOut(leap, rows) || returnsFromRealLeap(leap, verdicts)) continue;
    const verdict = findVerdict(leap, verdicts);
    const { oldFaceValue, newFaceValue } = verdict ?? {};
    const judged = oldFaceValue && newFaceValue ? { times: BigInt(newFaceValue), over: BigInt(oldFaceValue) } : null;
    const factor = verdict ? judged : readFactor(leap);
    if (factor) changes.push(impliedChange(leap, factor, rows));
    if (factor || verdict) leaps.push({ ...leap, reading: factor ? 'face_value' : 'real', verdict });
    else if (isClose(leap) || isBeyondMarkets(leap, ledger)) leaps.push({ ...leap, reading: 'unexplained', verdict });
  }
  return { changes: changes.sort((a, b) => a.day - b.day), leaps };
}

/** Whether a row counts in the units that stand after a change. On the day itself, its NAV tells. */
export function followsChange(row: LedgerRow, change: FaceValueChange): boolean {
  if (row.day !== change.day) return row.day > change.day;
  if (row.nav > 0n && change.oldPrice !== null) return isNewPrice(Number(row.nav), change.oldPrice, factorOf(change));
  return row.seq > (change.legs[0]?.seq ?? -Infinity);
}
