import { type CellObject, read, utils, type WorkBook } from '@e965/xlsx';
import { HEADER_SEARCH_ROWS, type Sheet } from './sheet';
import { UnreadableFile } from './unreadable';

const MAX_COLUMNS = 256;
const LAST_SHEET_ROW = 1_048_576;

function textOf(cell: CellObject | undefined): string {
  if (cell?.t === 'e') return utils.format_cell(cell) || '#ERROR!';
  // A date cell has no time zone, and is read as if it were in UTC.
  if (cell?.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '#DATE!';
  return String(cell?.v ?? '');
}

const recordOf = (cells: CellObject[] = []): string[] => Array.from(cells.slice(0, MAX_COLUMNS), textOf);

function parseWorkbook(bytes: Uint8Array): WorkBook {
  const valuesOnly = { cellText: false, cellHTML: false, cellFormula: false };
  try {
    return read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
      ...valuesOnly,
      dense: true,
      cellDates: true,
      UTC: true,
    });
  } catch (error) {
    throw new UnreadableFile(
      /password|encrypt/i.test(String(error))
        ? 'This workbook has a password. Save it with none, and upload that.'
        : 'This is a damaged workbook, or a file of another kind. Download it again.',
    );
  }
}

/** The sheets of an `.xlsx` or `.xls` workbook. */
export function openWorkbook(bytes: Uint8Array): Sheet[] {
  return Object.entries(parseWorkbook(bytes).Sheets).map(([name, sheet]) => {
    const rows: CellObject[][] = sheet['!data'] ?? [];
    if (rows.length > LAST_SHEET_ROW) throw new UnreadableFile('This is a damaged workbook. Download it again.');
    return {
      name,
      firstRecords: Array.from(rows.slice(0, HEADER_SEARCH_ROWS + 1), recordOf),
      cellsCanShift: false,
      async eachRecord(take) {
        for (const [index, cells] of rows.entries()) take(recordOf(cells), index + 1);
      },
    };
  });
}
