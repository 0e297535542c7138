/** Catches a slip in a typed NAV, which would store the wrong units or value. */
import type { Confirmations } from '@shared/contracts/ledger';
import { fromDayNumber, type IsoDate, toDayNumber } from '@shared/dates';
import { fromPrice, type Price } from '@shared/decimal';
import { formatDate, formatNav, groupDigits } from '@shared/format';
import { HttpError } from '../../http/errors';
import { faceValuePower, type FundLedger } from '../../valuation';
import { hasFreshNav, indexOn } from '../../valuation/navs';
import { byDayEntered, isCounted } from '../../valuation/rows';
import { selectUsableNavs } from '../../valuation/usable-navs';

const MAX_MOVE_IN_A_WEEK = 0.05;
const MAX_FACTOR_IN_A_YEAR = 3;
const YEAR_DAYS = 365;

/** A 409 that stands until the request is sent again with `flag`. */
export const needsConfirming = (flag: keyof Confirmations, message: string): HttpError =>
  new HttpError(409, message, { [flag]: message });

/** The known NAV that `nav` is too far from, if there is one. */
function findContradiction(fund: FundLedger, day: number, nav: number): [day: number, price: number] | null {
  const { published: navs, traded } = selectUsableNavs(fund, fund.rows.filter(isCounted).sort(byDayEntered));
  if (hasFreshNav(navs, day)) {
    const at = indexOn(navs.days, day);
    return Math.abs(nav - navs.prices[at]!) > navs.prices[at]! * MAX_MOVE_IN_A_WEEK
      ? [navs.days[at]!, navs.prices[at]!]
      : null;
  }
  const { days, prices } = traded;
  const before = indexOn(days, day);
  const daysOff = (at: number): number => Math.abs((days[at] ?? Infinity) - day);
  const at = daysOff(before) <= daysOff(before + 1) ? before : before + 1;
  if (daysOff(at) > YEAR_DAYS) return null;
  return Math.max(nav / prices[at]!, prices[at]! / nav) >= MAX_FACTOR_IN_A_YEAR ? [days[at]!, prices[at]!] : null;
}

/** Why a typed NAV is in doubt, or null where it fits the fund's others. */
export function describeNavDoubt(fund: FundLedger, date: IsoDate, nav: Price): string | null {
  const known = nav > 0n ? findContradiction(fund, toDayNumber(date), Number(nav)) : null;
  if (!known) return null;
  const [day, price] = known;
  const doubt =
    `The NAV on record for ${formatDate(fromDayNumber(day))} is ${formatNav(fromPrice(BigInt(price)))}, ` +
    `and this one is ${formatNav(fromPrice(nav))}.`;
  const power = faceValuePower(Number(nav) / price);
  if (power === 0) return doubt;
  const factor = groupDigits(String(10 ** Math.abs(power)));
  return `${doubt} They differ about ${factor} times on ${formatDate(date)}, so check the decimal point.`;
}

export function refuseDoubts(doubts: readonly (string | null)[]): void {
  const message = doubts.filter(Boolean).join(' ');
  if (message) throw needsConfirming('confirmJump', message);
}
