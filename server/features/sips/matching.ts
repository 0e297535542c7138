/** Tells which instalments a fund's ledger already records. */
import type { DueInstalment } from '@shared/contracts/sips';
import { fromDayNumber, toDayNumber } from '@shared/dates';
import { abs, fromPrice, fromUnits, toPaise } from '@shared/decimal';
import { unitsAllotted } from '@shared/ledger';
import type { LedgerRow, NavHistory } from '../../valuation';
import { FRESH_NAV_DAYS, indexOn } from '../../valuation/navs';
import type { Instalment } from './tables';

/** Holidays and slow debits move an allotment from its due day. The window is under a month, so it holds one instalment. */
const DAYS_EARLY = 7;
const DAYS_LATE = 20;

/** The instalments that no row accounts for. A row stands for one at most, and a bounced one counts: nothing is owed. */
export function findUnrecordedInstalments<Due extends Instalment>(
  instalments: readonly Due[],
  rows: readonly LedgerRow[],
): Due[] {
  const purchases = rows
    .filter(({ kind, origin }) => kind === 'buy' && (origin === 'sip' || origin === 'cash'))
    .sort((a, b) => a.day - b.day);
  const days = purchases.map(({ day }) => day);
  const pairs = instalments.flatMap((instalment) => {
    const [day, amount] = [toDayNumber(instalment.date), toPaise(instalment.amountInr)];
    return purchases
      .slice(indexOn(days, day - DAYS_EARLY - 1) + 1, indexOn(days, day + DAYS_LATE) + 1)
      .map((row) => ({ instalment, row, otherAmount: abs(row.amount - amount) * 100n > amount, gap: row.day - day }))
      .filter(({ row, otherAmount }) => row.origin === 'sip' || !otherAmount); // Some statements call a SIP a purchase.
  });
  pairs.sort((a, b) => Number(a.otherAmount) - Number(b.otherAmount) || Math.abs(a.gap) - Math.abs(b.gap));

  const matched = new Set<Due | LedgerRow>();
  for (const { instalment, row } of pairs) {
    if (!matched.has(instalment) && !matched.has(row)) matched.add(instalment).add(row);
  }
  return instalments.filter((instalment) => !matched.has(instalment));
}

export function allotmentOf(
  { date, amountInr }: Instalment,
  navs: NavHistory,
  today: string,
): DueInstalment['allotment'] {
  const dueDay = toDayNumber(date);
  const index = indexOn(navs.days, dueDay - 1) + 1;
  const day = navs.days[index];
  if (day === undefined || day > Math.min(dueDay + FRESH_NAV_DAYS, toDayNumber(today))) return null;
  const nav = BigInt(navs.prices[index]!);
  const units = unitsAllotted(toPaise(amountInr), nav);
  return units > 0n ? { date: fromDayNumber(day), nav: fromPrice(nav), units: fromUnits(units) } : null;
}
