/** What was booked, by financial year. */
import type { Booked, Dividend, GainsYear, RealizedGains, Sale } from '@shared/contracts/portfolio';
import { financialYearOf, fromDayNumber } from '@shared/dates';
import { divide, fromPaise, fromPrice, fromUnits, sum, totalOf } from '@shared/decimal';
import type { Account, Fund } from './accounts';
import type { Entry } from './book';
import { costOfLots, shareByUnits } from './lots';
import { type Moment, valuationDate } from './period';
import { isSale } from './transactions';

interface Booking {
  fund: Fund;
  entry: Entry;
}

function bookingOf({ fund, entry: { row } }: Booking): Omit<Dividend, 'reinvested'> {
  return { id: row.id, fundId: fund.id, fundName: fund.name, date: row.date, amountInr: fromPaise(row.amount) };
}

function saleOf(booking: Booking): Sale {
  const { row, cost, lots } = booking.entry;
  const fifoCost = costOfLots(lots);
  const proceeds = shareByUnits(row.amount, lots);
  const lotUnits = sum(lots.map((lot) => lot.units));
  const unitDays = sum(lots.map((lot) => lot.units * BigInt(row.day - lot.day)));
  return {
    ...bookingOf(booking),
    origin: row.origin,
    units: fromUnits(row.units),
    nav: fromPrice(row.nav),
    costInr: fromPaise(cost),
    gainInr: fromPaise(row.amount - cost),
    fifoCostInr: fromPaise(fifoCost),
    fifoGainInr: fromPaise(row.amount - fifoCost),
    daysHeld: lotUnits === 0n ? 0 : Number(divide(unitDays, lotUnits)),
    lots: lots.map((lot, index) => ({
      boughtOn: fromDayNumber(lot.day),
      daysHeld: row.day - lot.day,
      units: fromUnits(lot.units),
      costInr: fromPaise(lot.cost),
      amountInr: fromPaise(proceeds[index]!),
      gainInr: fromPaise(proceeds[index]! - lot.cost),
    })),
  };
}

function bookedIn(sales: readonly Sale[], dividends: readonly Dividend[]): Booked {
  return {
    soldInr: totalOf(sales.map((sale) => sale.amountInr)),
    realizedGainInr: totalOf(sales.map((sale) => sale.gainInr)),
    fifoGainInr: totalOf(sales.map((sale) => sale.fifoGainInr)),
    dividendsInr: totalOf(dividends.map((dividend) => dividend.amountInr)),
  };
}

export function realizedGains(accounts: readonly Account[], query: Moment & { financialYear?: string }): RealizedGains {
  const { day } = valuationDate(accounts, query);
  const bookings = accounts
    .flatMap(({ fund, entries }) => entries.map((entry) => ({ fund, entry })))
    .filter(({ entry: { row } }) => row.day <= day && (row.kind === 'dividend' || isSale(row)))
    .sort((a, b) => b.entry.row.day - a.entry.row.day || b.entry.row.seq - a.entry.row.seq);

  const byYear = new Map<string, Pick<GainsYear, 'sales' | 'dividends'>>();
  for (const booking of bookings) {
    const { date, kind, origin } = booking.entry.row;
    const financialYear = financialYearOf(date);
    if (query.financialYear && query.financialYear !== financialYear) continue;
    const year = byYear.get(financialYear) ?? { sales: [], dividends: [] };
    byYear.set(financialYear, year);
    if (kind === 'sell') year.sales.push(saleOf(booking));
    else year.dividends.push({ ...bookingOf(booking), reinvested: origin === 'reinvest' });
  }

  const years = [...byYear].map(([financialYear, { sales, dividends }]) => ({
    financialYear,
    ...bookedIn(sales, dividends),
    sales,
    dividends,
  }));
  const allSales = years.flatMap((year) => year.sales);
  const allDividends = years.flatMap((year) => year.dividends);
  return { asOf: fromDayNumber(day), ...bookedIn(allSales, allDividends), years };
}
