import type { Dividend, RealizedGains, Sale } from '@shared/contracts/portfolio';
import { type CsvCell, toCsv } from '../../platform/csv';

const COLUMNS = [
  'Financial year',
  'Date',
  'Fund',
  'Type',
  'Units',
  'NAV',
  'Amount',
  'Average cost',
  'Gain at average cost',
  'FIFO cost',
  'Gain by FIFO',
  'First bought',
  'Last bought',
  'Days held',
];

const figures = (...values: string[]): CsvCell[] => values.map((figure) => ({ figure }));

const saleCells = (sale: Sale): CsvCell[] => [
  sale.origin === 'switch' ? 'Switch out' : 'Sale',
  ...figures(sale.units, sale.nav, sale.amountInr, sale.costInr, sale.gainInr, sale.fifoCostInr, sale.fifoGainInr),
  sale.lots[0]?.boughtOn ?? null,
  sale.lots.at(-1)?.boughtOn ?? null,
  sale.daysHeld,
];

const dividendCells = ({ reinvested, amountInr }: Dividend): CsvCell[] => [
  reinvested ? 'Dividend reinvested' : 'Dividend paid',
  null,
  null,
  ...figures(amountInr),
];

/** One row for each sale and dividend, oldest first, so that every column of rupees can be summed. */
export function gainsCsv({ years }: RealizedGains): string {
  const rows = years.toReversed().flatMap(({ financialYear, sales, dividends }) =>
    [...sales.toReversed(), ...dividends.toReversed()]
      .sort((a, b) => a.date.localeCompare(b.date))
      .map((booking): CsvCell[] => [
        // A spreadsheet would read a bare 2011-12 as December 2011.
        `FY ${financialYear}`,
        booking.date,
        booking.fundName,
        ...('lots' in booking ? saleCells(booking) : dividendCells(booking)),
      ]),
  );
  return toCsv([COLUMNS, ...rows.map((cells) => COLUMNS.map((_, index) => cells[index] ?? null))]);
}
