/** Tells which SIP each of a fund's instalments belongs to, and which instalments the ledger lacks. */
import { leastBy } from '@shared/collections';
import type { DueInstalment, SipKind } from '@shared/contracts/sips';
import { fromDayNumber, type IsoDate, toDayNumber } from '@shared/dates';
import { abs, fromPrice, fromUnits, toPaise } from '@shared/decimal';
import { unitsAllotted } from '@shared/ledger';
import type { LedgerRow, NavHistory } from '../../valuation';
import { FRESH_NAV_DAYS, indexOn } from '../../valuation/navs';
import type { Instalment } from './tables';

/** Holidays and slow debits move an allotment from its due day. The window is under a month, so it holds one instalment. */
const DAYS_EARLY = 7;
export const DAYS_LATE = 20;

export type MatchableRow = Pick<LedgerRow, 'kind' | 'origin' | 'day' | 'amount'>;

export const isOtherAmount = (
  { amount }: Pick<LedgerRow, 'amount'>,
  { amountInr }: Pick<Instalment, 'amountInr'>,
): boolean => abs(amount - toPaise(amountInr)) * 100n > toPaise(amountInr);

const MAY_BE_INSTALMENT: Record<SipKind, (row: MatchableRow) => boolean> = {
  sip: ({ kind, origin }) => kind === 'buy' && (origin === 'sip' || origin === 'cash'),
  stp: ({ kind, origin }) => kind === 'sell' && origin === 'switch',
  swp: ({ kind, origin }) => kind === 'sell' && origin === 'cash',
};

/** The row that records each instalment. A row stands for one at most, and a bounced one counts: nothing is owed. */
export function matchInstalments<Due extends Instalment, Row extends MatchableRow>(
  instalments: readonly Due[],
  rows: readonly Row[],
  kind: SipKind = 'sip',
): Map<Due, Row> {
  const trades = rows.filter(MAY_BE_INSTALMENT[kind]).sort((a, b) => a.day - b.day);
  const days = trades.map(({ day }) => day);
  const pairs = instalments.flatMap((instalment) => {
    const day = toDayNumber(instalment.date);
    return trades
      .slice(indexOn(days, day - DAYS_EARLY - 1) + 1, indexOn(days, day + DAYS_LATE) + 1)
      .map((row) => ({ instalment, row, otherAmount: isOtherAmount(row, instalment), gap: row.day - day }))
      .filter(({ row, otherAmount }) => row.origin === 'sip' || !otherAmount); // Some statements call a SIP a purchase.
  });
  pairs.sort((a, b) => Number(a.otherAmount) - Number(b.otherAmount) || Math.abs(a.gap) - Math.abs(b.gap));

  const matches = new Map<Due, Row>();
  const taken = new Set<Row>();
  for (const { instalment, row } of pairs) {
    if (matches.has(instalment) || taken.has(row)) continue;
    matches.set(instalment, row);
    taken.add(row);
  }
  return matches;
}

/** An instalment from before the SIPs were entered belongs to the one with its amount, then with its day of the month. */
export const findLikeliestSip = <Terms extends { amountInr: string; anchorDay: number }>(
  row: LedgerRow,
  sips: readonly Terms[],
): Terms | undefined =>
  leastBy(
    sips,
    (sip) => Number(isOtherAmount(row, sip)),
    ({ anchorDay }) => (Number(row.date.slice(8)) - anchorDay + 31) % 31,
  );

export function allotmentOf(
  { date, amountInr }: Instalment,
  navs: NavHistory,
  today: IsoDate,
): DueInstalment['allotment'] {
  const dueDay = toDayNumber(date);
  const index = indexOn(navs.days, dueDay - 1) + 1;
  const day = navs.days[index];
  if (day === undefined || day > Math.min(dueDay + FRESH_NAV_DAYS, toDayNumber(today))) return null;
  const nav = BigInt(navs.prices[index]!);
  const units = unitsAllotted(toPaise(amountInr), nav);
  return units > 0n ? { date: fromDayNumber(day), nav: fromPrice(nav), units: fromUnits(units) } : null;
}
