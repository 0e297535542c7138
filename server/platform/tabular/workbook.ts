import { setImmediate } from 'node:timers/promises';
import readExcelFile from 'read-excel-file/universal';
import { headersIn, isComplete, type Layout, noHeader } from './header';
import type { Source } from './rows';
import { boundedWorkbook } from './unpack';
import { quote, UnreadableFile } from './unreadable';

const ROWS_PER_SLICE = 500;

// A date cell has no time zone, and the reader gives its day as that of UTC.
const asText = (cell: unknown): string => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

async function sheetsOf(bytes: Uint8Array, layout: Layout<string>): Promise<{ name: string; records: string[][] }[]> {
  try {
    const workbook = await boundedWorkbook(bytes, layout.maxRows);
    const sheets = await readExcelFile(new Blob([workbook as Uint8Array<ArrayBuffer>]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, records: data.map((cells) => cells.map(asText)) }));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile(
      `This is a damaged workbook, or an archive of another kind. Unzip it or save it as .xlsx, or upload ${layout.expected}.`,
    );
  }
}

/** The table in a workbook, on whichever sheet has its header. */
export async function openWorkbook<C extends string>(bytes: Uint8Array, layout: Layout<C>): Promise<Source<C>> {
  const sheets = (await sheetsOf(bytes, layout)).map((sheet) => ({
    ...sheet,
    tried: headersIn(sheet.records, layout),
  }));
  const tables = sheets.flatMap((sheet) => {
    const header = sheet.tried.find(isComplete);
    return header ? [{ ...sheet, header }] : [];
  });
  const filled = tables.filter(({ records, header }) => records.length > header.index + 1);
  if (filled.length > 1) {
    const names = filled.slice(0, 5).map(({ name }) => quote(name));
    throw new UnreadableFile(`The sheets ${names.join(' and ')} each have a table. Upload them one at a time.`);
  }

  const table = filled[0] ?? tables[0];
  if (!table) {
    const tried = sheets.flatMap((sheet) => sheet.tried);
    throw noHeader(tried, layout);
  }
  return {
    header: table.header,
    cellsCanShift: false,
    async eachRecord(take) {
      for (const [index, cells] of table.records.entries()) {
        take(cells, index + 1);
        if (index % ROWS_PER_SLICE === 0) await setImmediate();
      }
    },
  };
}
