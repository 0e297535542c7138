/**
 * Changes of face value, whether the ledger records them, the NAVs show them, or both.
 *
 * A change multiplies the NAV by `times ÷ over` and the units by the inverse, so value, cost and gain stay as they were.
 * Rows and a jump in the NAVs that describe the same change count as one.
 */
import { sum, type Units } from '@shared/decimal';
import { deduceNavJump, findNavGaps, isBeyondMarkets, type NavGap } from './gaps';
import { FACE_VALUE_GAP_DAYS, faceValuePower, indexOn, type NavHistory, type NavJump } from './navs';
import { type FundLedger, isSameValue, type LedgerRow, legValueOf, unitsAdded } from './rows';

/** How far a registrar may date its rows from the NAVs' jump, for both to be the one change. */
const SAME_CHANGE_DAYS = 45;
const SMALLEST_SPLIT = 1.25;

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

export const factorOf = ({ times, over }: FaceValueChange): number => Number(times) / Number(over);

export const unitsOfKind = (legs: readonly LedgerRow[], kind: 'buy' | 'sell'): Units =>
  sum(legs.filter((leg) => leg.kind === kind).map((leg) => leg.units));

/** Whether a price lies nearer to `oldPrice × factor` than to `oldPrice`. */
function isNewPrice(price: number, oldPrice: number, factor: number): boolean {
  return Math.abs(Math.log(price / oldPrice / factor)) < Math.abs(Math.log(price / oldPrice));
}

/** Whether a way out and a way in have the same value and very different units, as in a split. */
function isRestatement([first, second, another]: readonly LedgerRow[]): boolean {
  if (!first || !second || another || first.kind === second.kind) return false;
  const ratio = Number(first.units) / Number(second.units);
  return Math.max(ratio, 1 / ratio) >= SMALLEST_SPLIT && isSameValue(legValueOf(first), legValueOf(second));
}

/** The legs of each change that the ledger records: old units out and new units in. `rows` are in date order. */
export function findRecordedChanges(rows: readonly LedgerRow[]): LedgerRow[][] {
  const transfers = rows.filter((row) => row.origin === 'transfer' && row.kind !== 'dividend');
  const leaving = new Set(transfers.filter((row) => row.kind === 'sell').map((row) => row.linkId));
  const arriving = new Set(transfers.filter((row) => row.kind === 'buy').map((row) => row.linkId));
  const isDeclared = ({ cause, linkId }: LedgerRow): boolean =>
    cause === 'face_value' || (linkId !== null && leaving.has(linkId) && arriving.has(linkId));

  const groups: LedgerRow[][] = [];
  for (const row of transfers) {
    if (!isDeclared(row) && (row.cause !== null || row.linkId !== null)) continue;
    const group = groups.at(-1);
    const mayBeLater = isDeclared(row) || (row.kind === 'buy' && isRestatement([...(group ?? []), row]));
    if (group && row.day - group[0]!.day <= (mayBeLater ? FACE_VALUE_GAP_DAYS : 0)) group.push(row);
    else groups.push([row]);
  }
  return groups.filter((legs) => {
    const ratio = Number(unitsOfKind(legs, 'sell')) / Number(unitsOfKind(legs, 'buy'));
    return (
      ratio > 0 && ratio < Infinity && (legs.some(isDeclared) || faceValuePower(ratio) !== 0 || isRestatement(legs))
    );
  });
}

function shownByNavs({ day, power, previousPrice }: NavJump): FaceValueChange {
  const scale = 10n ** BigInt(Math.abs(power));
  const [times, over] = power > 0 ? [scale, 1n] : [1n, scale];
  return { day, navDay: day, times, over, oldPrice: previousPrice, legs: [] };
}

function impliedChange(jump: NavJump, rows: readonly LedgerRow[]): FaceValueChange {
  const firstInNewUnits = rows.find(
    ({ day, nav }) =>
      day > jump.previousDay &&
      day < jump.day &&
      nav > 0n &&
      isNewPrice(Number(nav), jump.previousPrice, 10 ** jump.power),
  );
  return { ...shownByNavs(jump), day: firstInNewUnits?.day ?? jump.day };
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

type Span = Pick<NavJump, 'previousDay' | 'day'>;

const isNear = (day: number, span: Span): boolean =>
  day >= span.previousDay - SAME_CHANGE_DAYS && day <= span.day + SAME_CHANGE_DAYS;

/** Whether free units already make up for a fall in the NAV, as a bonus of nine for one does. */
function isPaidInUnits(span: Span, fall: number, rows: readonly LedgerRow[]): boolean {
  let held = 0n;
  return rows.some((row) => {
    const before = held;
    held += unitsAdded(row);
    if (row.amount > 0n || held <= before || before <= 0n || !isNear(row.day, span)) return false;
    return fall < 1 && Math.abs(Math.log((fall * Number(held)) / Number(before))) < -Math.log(fall) / 2;
  });
}

/** Every change once, in date order. `ledger` has the other rows, in date order too. */
export function findFaceValueChanges(recorded: LedgerRow[][], ledger: FundLedger): FaceValueChange[] {
  const { rows, navs } = ledger;
  const unrecorded = new Set(navs.jumps);
  const changes = recorded.map((legs) => {
    const change = recordedOnly(legs, navs);
    const power = faceValuePower(factorOf(change));
    const jump = [...unrecorded].find((it) => it.power === power && Math.abs(it.day - change.day) <= SAME_CHANGE_DAYS);
    if (!jump) return change;
    unrecorded.delete(jump);
    return { ...shownByNavs(jump), day: change.day, legs };
  });
  for (const gap of findNavGaps(navs)) {
    const jump = deduceNavJump(gap, ledger);
    if (jump && !changes.some(({ day }) => isNear(day, gap))) unrecorded.add(jump);
  }
  for (const jump of unrecorded) {
    if (!isPaidInUnits(jump, 10 ** jump.power, rows)) changes.push(impliedChange(jump, rows));
  }
  return changes.sort((a, b) => a.day - b.day);
}

/** The moves that only a change of face value could make, and that none of `changes` accounts for. */
export function findUnexplainedGaps(changes: readonly FaceValueChange[], ledger: FundLedger): NavGap[] {
  return findNavGaps(ledger.navs).filter(
    (gap) =>
      isBeyondMarkets(gap, ledger) &&
      !changes.some(({ day }) => isNear(day, gap)) &&
      !isPaidInUnits(gap, gap.price / gap.previousPrice, ledger.rows),
  );
}

/** Whether a row counts in the units that stand after a change. On the day itself, its NAV tells. */
export function followsChange(row: LedgerRow, change: FaceValueChange): boolean {
  if (row.day !== change.day) return row.day > change.day;
  if (row.nav > 0n && change.oldPrice !== null) return isNewPrice(Number(row.nav), change.oldPrice, factorOf(change));
  return row.seq > (change.legs[0]?.seq ?? -Infinity);
}
