/** How a file writes its dates and signs, which only all its rows together can show. */
import type { DateOrder, StatementReading } from '@shared/contracts/statement-reading';
import { TRANSACTION_ORIGINS, type TransactionOrigin } from '@shared/ledger';
import { readBothOrders } from '../../../platform/tabular';
import type { StatementRow } from './layout';
import type { Conventions } from './movement';
import type { Meaning } from './wording';

/** `chosen` stands over the file's own dates, and they over `remembered`. Null where no date depends on the order. */
export function dateOrderOf(
  rows: readonly StatementRow[],
  chosen: DateOrder | undefined,
  remembered: DateOrder | undefined,
): StatementReading['dates'] {
  const dates = [...new Set(rows.map(({ cells }) => cells.date))]
    .flatMap((cell) => readBothOrders(cell) ?? [])
    .filter(({ day, month }) => day !== month);
  if (dates.length === 0) return null;
  if (chosen) return { order: chosen, decidedBy: 'chosen' };
  const onlyAs = (other: DateOrder): number => dates.filter((date) => date[other] === null).length;
  const [dayFirst, monthFirst] = [onlyAs('month'), onlyAs('day')];
  // Where dates disagree, the fewer become problems of their rows.
  if (dayFirst + monthFirst > 0) return { order: monthFirst > dayFirst ? 'month' : 'day', decidedBy: 'file' };
  return remembered ? { order: remembered, decidedBy: 'remembered' } : { order: 'day', decidedBy: 'default' };
}

const NEGATIVE = /^[(-].*[1-9]|[1-9].*-$/;

/** A registrar signs all its sales alike. A file kept by hand may sign its switches and not its redemptions. */
export function signsOf(
  rows: readonly StatementRow[],
  meaningIn: (row: StatementRow) => Meaning,
  isRegistrars: boolean,
): Omit<Conventions, 'dateOrder'> {
  const withUnits = rows.filter((row) => /[1-9]/.test(row.cells.units ?? '') && !meaningIn(row).notice);
  const isNegative = ({ cells }: StatementRow): boolean => NEGATIVE.test(cells.units?.slice(0, 60) ?? '');
  const sales = withUnits.filter((row) => meaningIn(row).trade?.kind === 'sell' && !meaningIn(row).isReversal);
  function isSigned(origin: TransactionOrigin): boolean {
    const alike = sales.filter((row) => isRegistrars || meaningIn(row).trade?.origin === origin);
    return alike.length > 0 && alike.filter(isNegative).length * 2 >= alike.length;
  }
  return { hasNegativeUnits: withUnits.some(isNegative), negativeSales: TRANSACTION_ORIGINS.filter(isSigned) };
}
