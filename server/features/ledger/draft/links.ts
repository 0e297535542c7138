/** Decides which rows are the two legs of one event. Nothing else does: valuation follows the stored links. */
import { randomUUID } from 'node:crypto';
import { groupBy, leastBy } from '@shared/collections';
import { findRecordedChanges, unitsOfKind } from '../../../valuation/face-value';
import { FACE_VALUE_GAP_DAYS, faceValuePower } from '../../../valuation/navs';
import { byDayEntered, isCounted, isSameValue, legValueOf } from '../../../valuation/rows';
import { isGift } from './holders';
import { type DraftHolding, type DraftRow, isFromOutside, isOnFile } from './rows';

/** The other leg's distance in days, nearest first. */
const DAY_GAPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7];

const SMALLEST_SPLIT = 1.25;

interface Leg {
  row: DraftRow;
  holding: DraftHolding;
  value: number;
}

export function link(...legs: DraftRow[]): void {
  if (legs.every(({ linkId }) => linkId !== null && linkId === legs[0]!.linkId)) return;
  const linkId = randomUUID();
  for (const leg of legs) leg.linkId = linkId;
}

const mayBeLinked = (row: DraftRow): boolean =>
  row.origin !== 'cash' && row.origin !== 'sip' && row.cause !== 'opening' && (!row.standsAlone || isOnFile(row));

const isLoose = (row: DraftRow): boolean => row.linkId === null && mayBeLinked(row);

/** Rows that were left apart stay so, until one of them is written again. */
const isWritten = ({ stored, sources }: DraftRow): boolean => stored?.sources !== sources;

/** Units from outside whose files give only their market value. */
export const lacksCost = (row: DraftRow): boolean =>
  isFromOutside(row) &&
  isCounted(row) &&
  isOnFile(row) &&
  !row.sources.some(({ cost, importId, trade }) => cost !== undefined || (!importId && trade?.origin === 'transfer'));

function unlinkParted(holdings: readonly DraftHolding[]): void {
  const linked = holdings.flatMap(({ rows }) => rows.filter(({ linkId }) => linkId !== null));
  for (const legs of groupBy(linked, ({ linkId }) => linkId).values()) {
    const [a, b] = legs as [DraftRow, DraftRow?];
    if (!b || a.origin !== b.origin || !legs.every(mayBeLinked)) for (const leg of legs) leg.linkId = null;
  }
}

/** Plain transfers out of a fund and back are a change of face value: by a power of ten on one day, or at one value. */
function linkRestatements(transfers: readonly DraftRow[]): void {
  const byDay = groupBy(transfers, ({ day }) => day);
  for (const legs of byDay.values()) {
    if (faceValuePower(Number(unitsOfKind(legs, 'sell')) / Number(unitsOfKind(legs, 'buy'))) !== 0) link(...legs);
  }
  for (const old of transfers.filter(({ kind, linkId }) => kind === 'sell' && linkId === null)) {
    const later = Array.from({ length: FACE_VALUE_GAP_DAYS + 1 }, (_, gap) => byDay.get(old.day + gap) ?? []).flat();
    const restated = later.find((row) => {
      const ratio = Number(old.units) / Number(row.units);
      const isSplit = Math.max(ratio, 1 / ratio) >= SMALLEST_SPLIT;
      return row.kind === 'buy' && row.linkId === null && isSplit && isSameValue(legValueOf(old), legValueOf(row));
    });
    if (restated) link(old, restated);
  }
}

/** A reinvestment's dividend and purchase, and a change of face value's old and new units. */
function linkWithinFund({ rows }: DraftHolding): void {
  const loose = rows.filter(isLoose);
  const reinvested = loose.filter(({ origin }) => origin === 'reinvest');
  for (const alike of groupBy(
    reinvested,
    ({ date, amount, reversedOn }) => `${date}|${amount}|${reversedOn}`,
  ).values()) {
    const dividends = alike.filter(({ kind }) => kind === 'dividend');
    for (const purchase of alike.filter(({ kind }) => kind === 'buy').slice(0, dividends.length)) {
      link(purchase, dividends.pop()!);
    }
  }
  const transfers = loose.filter((row) => row.origin === 'transfer' && isCounted(row)).sort(byDayEntered);
  for (const legs of findRecordedChanges(transfers)) link(...(legs as DraftRow[]));
  linkRestatements(transfers.filter(({ cause }) => cause === null));
}

function fits(departure: Leg, arrival: Leg): boolean {
  const { origin, cause, units, amount } = departure.row;
  const { schemeCode } = departure.holding;
  const areSameUnits = schemeCode === arrival.holding.schemeCode && units === arrival.row.units;
  if (cause === 'gift') return areSameUnits;
  if (origin === 'transfer' && areSameUnits && schemeCode !== null) return true;
  return isSameValue(departure.value, arrival.value) || (amount > 0n && amount === arrival.row.amount);
}

function linkBetweenFunds(holdings: readonly DraftHolding[]): void {
  const crosses = (row: DraftRow): boolean =>
    isLoose(row) && isCounted(row) && row.origin !== 'reinvest' && row.cause !== 'face_value';
  const legs = holdings.flatMap((holding) =>
    holding.rows.filter(crosses).map((row): Leg => ({ row, holding, value: legValueOf(row) })),
  );
  if (!legs.some(({ row }) => isWritten(row))) return;
  const keyOf = ({ origin, cause }: DraftRow, kind: string, day: number): string => `${origin}|${cause}|${kind}|${day}`;
  const byDay = groupBy(legs, ({ row }) => keyOf(row, row.kind, row.day));
  const othersNear = ({ row, holding }: Leg): Leg[] =>
    DAY_GAPS.flatMap((gap) => byDay.get(keyOf(row, row.kind === 'buy' ? 'sell' : 'buy', row.day - gap)) ?? [])
      .filter((other) => other.row.linkId === null && (isWritten(row) || isWritten(other.row)))
      .filter((other) => other.holding.holderId === holding.holderId || isGift({ row, holding }, other))
      .filter((other) => other.holding !== holding || row.cause === 'merger');

  const arrivals = legs.filter(({ row }) => row.kind === 'buy').sort((a, b) => a.row.day - b.row.day);
  for (const arrival of arrivals) {
    const departure = leastBy(
      othersNear(arrival).filter((other) => fits(other, arrival)),
      ({ row }) => Number(row.day > arrival.row.day),
      ({ row }) => Math.abs(arrival.row.day - row.day),
      ({ value }) => Math.abs(arrival.value - value),
      ({ holding }) => Number(holding.folio !== arrival.holding.folio),
    );
    if (departure) link(departure.row, arrival.row);
  }
  // A merger's rows may carry no values. They pair where there is just one way out and one way in.
  for (const arrival of arrivals) {
    const { linkId, cause } = arrival.row;
    if (linkId !== null || !(cause === 'merger' || (cause === null && arrival.value === 0))) continue;
    const [departure, another] = othersNear(arrival);
    if (departure && !another && othersNear(departure).length === 1) link(departure.row, arrival.row);
  }
}

/** The dividend is what bought the units, stamp duty included. */
function alignReinvestments({ rows }: DraftHolding): void {
  const legs = rows.filter(({ origin, linkId }) => origin === 'reinvest' && linkId !== null);
  const purchases = new Map(legs.filter(({ kind }) => kind === 'buy').map((row) => [row.linkId, row]));
  for (const leg of legs) {
    const { date, day, amount } = purchases.get(leg.linkId) ?? leg;
    Object.assign(leg, { date, day, amount });
  }
}

export function linkLegs(holdings: readonly DraftHolding[]): void {
  unlinkParted(holdings);
  for (const holding of holdings.filter(({ isOpen }) => isOpen)) {
    linkWithinFund(holding);
    alignReinvestments(holding);
  }
  linkBetweenFunds(holdings);
}
