/** Long-term equity lots in the columns of the return's Schedule 112A. The numbers in the titles are the form's. */
import type { SoldLot } from '@shared/contracts/capital-gains';
import { fromPrice, navOf, toPaise, toUnits } from '@shared/decimal';
import { GRANDFATHERING_DATE } from '@shared/tax';
import { LAW_AS_OF } from '../../valuation/tax-law';
import { type Cell, type Column, rupeeCell, type Sheet, tableSheet, textCell, unitCell } from './cells';

type NamedLot = SoldLot & { name: string; isin: string | null };

const perUnit = (amount: string | null, units: string): Cell =>
  unitCell(amount === null || Number(units) === 0 ? null : fromPrice(navOf(toPaise(amount), toUnits(units))));

const lowerOfValueAndSale = ({ value2018Inr, saleInr }: SoldLot): string | null =>
  value2018Inr !== null && toPaise(saleInr) < toPaise(value2018Inr) ? saleInr : value2018Inr;

const column = (title: string, cellOf: Column<NamedLot>['cellOf'], width = 18): Column<NamedLot> => ({
  title,
  width,
  cellOf,
});

const COLUMNS = [
  column('Share/Unit acquired (1a)', (lot) => textCell(lot.boughtOn! <= GRANDFATHERING_DATE ? 'BE' : 'AE'), 12),
  column('Share/Unit transferred (1b)', (lot) => textCell(lot.soldOn < LAW_AS_OF ? 'BE' : 'AE'), 12),
  column('ISIN Code (2)', (lot) => textCell(lot.isin)),
  column('Name of the Share/Unit (3)', (lot) => textCell(lot.name), 56),
  column('No. of Shares/Units (4)', (lot) => unitCell(lot.units)),
  column('Sale-price per Share/Unit (5)', (lot) => perUnit(lot.saleInr, lot.units)),
  column('Full Value of Consideration (6)', (lot) => rupeeCell(lot.saleInr)),
  column('Cost of acquisition without indexation (7)', (lot) => rupeeCell(lot.taxCostInr)),
  column('Cost of acquisition (8)', (lot) => rupeeCell(lot.costInr)),
  column('If acquired before 01.02.2018, lower of 6 and 11 (9)', (lot) => rupeeCell(lowerOfValueAndSale(lot))),
  column('Fair Market Value per share/unit as on 31 January 2018 (10)', (lot) => perUnit(lot.value2018Inr, lot.units)),
  column('Total Fair Market Value as on 31 January 2018 (11)', (lot) => rupeeCell(lot.value2018Inr)),
  // STT is no deduction, and an exit load is already out of the sale value.
  column('Expenditure in connection with transfer (12)', () => rupeeCell('0')),
  column('Total deductions (13)', (lot) => rupeeCell(lot.taxCostInr)),
  column('Balance (14)', (lot) => rupeeCell(lot.gainInr)),
];

export function buildSchedule112A(lots: readonly NamedLot[]): Sheet {
  const longTermEquity = lots.filter(({ taxClass, term }) => taxClass === 'equity' && term === 'long');
  return tableSheet('Schedule 112A', COLUMNS, longTermEquity);
}
