import type { DateOrder } from '@shared/contracts/statement-reading';
import type { IsoDate } from '@shared/dates';
import { quote, readBothOrders, readDate, UnreadableCell, UnreadableFile } from '../../../platform/tabular';
import type { Registrar } from '../tables';

const USUAL_ORDER: Record<Registrar, DateOrder> = { CAMS: 'month', KFintech: 'day' };

/** A spreadsheet may have saved the file in its own order, which some date then shows. */
function findOrder(cells: readonly string[], registrar: Registrar): DateOrder {
  const onlyAs = (order: DateOrder, other: DateOrder): string | undefined =>
    cells.find((cell) => readBothOrders(cell)?.[order] && !readBothOrders(cell)?.[other]);
  const [dayFirst, monthFirst] = [onlyAs('day', 'month'), onlyAs('month', 'day')];
  if (dayFirst && monthFirst) {
    throw new UnreadableFile(
      `${quote(dayFirst)} is day first and ${quote(monthFirst)} month first. Upload the file as the registrar sent it.`,
    );
  }
  return dayFirst ? 'day' : monthFirst ? 'month' : USUAL_ORDER[registrar];
}

/** The day of each of a file's date cells. One that is no date is left out. */
export function readDates(cells: ReadonlySet<string>, registrar: Registrar): Map<string, IsoDate> {
  const order = findOrder([...cells], registrar);
  const dates = new Map<string, IsoDate>();
  for (const cell of cells) {
    try {
      dates.set(cell, readDate(cell, order));
    } catch (error) {
      if (!(error instanceof UnreadableCell)) throw error;
    }
  }
  return dates;
}
