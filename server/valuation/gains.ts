/** What was booked, by financial year. */
import type { Booked, Dividend, GainsYear, RealizedGains, Sale } from '@shared/contracts/portfolio';
import { financialYearOf, fromDayNumber } from '@shared/dates';
import { divide, fromPaise, fromPrice, fromUnits, sum, totalOf } from '@shared/decimal';
import type { FundHistory } from './replay';
import type { BookedRow } from './booking';
import { costOfLots, shareByUnits } from './lots';
import { type Moment, valuationDate } from './period';
import type { Fund } from './rows';
import { isSale } from './transactions';

interface GainEvent {
  fund: Fund;
  booked: BookedRow;
}

function describeGainEvent({ fund, booked: { row } }: GainEvent): Omit<Dividend, 'reinvested'> {
  return { id: row.id, fundId: fund.id, fundName: fund.name, date: row.date, amountInr: fromPaise(row.amount) };
}

function describeSale(gainEvent: GainEvent): Sale {
  const { row, cost, lots } = gainEvent.booked;
  const fifoCost = costOfLots(lots);
  const proceeds = shareByUnits(row.amount, lots);
  const lotUnits = sum(lots.map((lot) => lot.units));
  const unitDays = sum(lots.map((lot) => lot.units * BigInt(row.day - lot.day)));
  return {
    ...describeGainEvent(gainEvent),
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

function totalGains(sales: readonly Sale[], dividends: readonly Dividend[]): Booked {
  return {
    soldInr: totalOf(sales.map((sale) => sale.amountInr)),
    realizedGainInr: totalOf(sales.map((sale) => sale.gainInr)),
    fifoGainInr: totalOf(sales.map((sale) => sale.fifoGainInr)),
    dividendsInr: totalOf(dividends.map((dividend) => dividend.amountInr)),
  };
}

export function listRealizedGains(
  fundHistories: readonly FundHistory[],
  query: Moment & { financialYear?: string },
): RealizedGains {
  const { day } = valuationDate(fundHistories, query);
  const gainEvents = fundHistories
    .flatMap(({ fund, bookedRows }) => bookedRows.map((booked) => ({ fund, booked })))
    .filter(({ booked: { row } }) => row.day <= day && (row.kind === 'dividend' || isSale(row)))
    .sort((a, b) => b.booked.row.day - a.booked.row.day || b.booked.row.seq - a.booked.row.seq);

  const byYear = new Map<string, Pick<GainsYear, 'sales' | 'dividends'>>();
  for (const gainEvent of gainEvents) {
    const { date, origin } = gainEvent.booked.row;
    const financialYear = financialYearOf(date);
    if (query.financialYear && query.financialYear !== financialYear) continue;
    const year = byYear.get(financialYear) ?? { sales: [], dividends: [] };
    byYear.set(financialYear, year);
    if (isSale(gainEvent.booked.row)) year.sales.push(describeSale(gainEvent));
    else year.dividends.push({ ...describeGainEvent(gainEvent), reinvested: origin === 'reinvest' });
  }

  const years = [...byYear].map(([financialYear, { sales, dividends }]) => ({
    financialYear,
    ...totalGains(sales, dividends),
    sales,
    dividends,
  }));
  const allSales = years.flatMap((year) => year.sales);
  const allDividends = years.flatMap((year) => year.dividends);
  return { asOf: fromDayNumber(day), ...totalGains(allSales, allDividends), years };
}
