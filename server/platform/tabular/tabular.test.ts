import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../testing/workbook';
import { readTable } from '.';

const LAYOUT = {
  titles: { date: ['Date'], kind: ['Transaction Type', 'Type'], amount: ['Amount'] },
  needs: [['date'], ['amount']],
  maxRows: 5000,
  expected: 'a statement',
} as const;

async function rowsOf(content) {
  const rows = [];
  await readTable(Buffer.from(content), LAYOUT, (row) => rows.push(row));
  return rows;
}
const cellsOf = async (content) => (await rowsOf(content)).map(({ cells }) => cells);

describe('text', () => {
  const CLEAN = [{ date: '2025-04-03', kind: 'Switch In', amount: '1,000.50' }];

  test.each([
    ['commas', 'Date,Type,Amount\n2025-04-03,Switch In,"1,000.50"'],
    ['semicolons and CRLF', 'Date;Type;Amount\r\n2025-04-03;Switch In;1,000.50\r\n'],
    ['tabs and CR', 'Date\tType\tAmount\r2025-04-03\tSwitch In\t1,000.50\r'],
    ['a byte-order mark', '\ufeff"Date",Type,Amount\n2025-04-03,Switch In,"1,000.50"'],
    ['UTF-16', Buffer.from('\ufeffDate\tType\tAmount\r\n2025-04-03\tSwitch In\t1,000.50', 'utf16le')],
    ["Excel's plain CSV", Buffer.from('Date,Type,Amount\r\n2025-04-03,Switch\xa0In,"1,000.50"', 'latin1')],
    ['title rows', 'sep=;\nReport, for you, today\n\nDate;Type;Amount\n;;\n2025-04-03;Switch In;1,000.50\n  \n'],
    ['other titles', ' AMOUNT (INR) ;type;TRANSACTION_TYPE;date;\n1,000.50;Equity; Switch\u00a0In ;2025-04-03;'],
    ['a repeated header', 'Date;Type;Amount\nDate;Type;Amount\n2025-04-03;Switch  In\0;１,000.50'],
  ])('with %s', async (_, text) => expect(await cellsOf(text)).toEqual(CLEAN));

  test('each row has its line, across line breaks in cells and slices of a long file', async () => {
    const rows = await rowsOf(`Title\n\nDate,Type,Amount\n${'2025-04-03,"Switch\nIn","1,000.50"\n\n'.repeat(4000)}`);
    expect(rows).toEqual(
      Array.from({ length: 4000 }, (_, at) => ({
        line: 4 + 3 * at,
        cells: CLEAN[0],
        loneText: null,
        isShifted: false,
      })),
    );
  });

  test('headings and rows with a stray separator are marked', async () => {
    expect(await rowsOf('Date,Amount\nEquity funds\n2025-04-03,1,000.50')).toMatchObject([
      { loneText: 'Equity funds' },
      { isShifted: true },
    ]);
  });
});

describe('a workbook', () => {
  const TABLE = [
    ['Date', 'Amount'],
    [new Date('2025-04-03'), 0.1],
  ];

  async function withSheetXml(change) {
    const parts = unzipSync(await workbookOf({ Data: TABLE }));
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [path]: strToU8(change(Buffer.from(parts[path]).toString())) });
  }

  test('is read from the sheet with the header', async () => {
    const rows = await rowsOf(await workbookOf({ Notes: [['Read me']], Data: [['Title'], [], ...TABLE] }));
    expect(rows).toMatchObject([{ line: 4, cells: { date: '2025-04-03', amount: '0.1' } }]);
  });

  test('with two tables is refused, so that neither is dropped', async () => {
    await expect(rowsOf(await workbookOf({ One: TABLE, Two: TABLE }))).rejects.toThrow('“One” and “Two”');
  });

  test('that unpacks to something huge is refused', async () => {
    const file = await withSheetXml((xml) => xml + ' '.repeat(90_000_000));
    expect(file.length).toBeLessThan(200_000);
    await expect(rowsOf(file)).rejects.toThrow('unpacks to more than 80 MB');
  });

  test.each([
    ['XFD', 4000, 'far outside its table'],
    ['A', 900_000, 'more than 5,000 rows'],
  ])('with a stray cell at %s%d is refused', async (column, row, message) => {
    const stray = `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row></sheetData>`;
    await expect(rowsOf(await withSheetXml((xml) => xml.replace('</sheetData>', stray)))).rejects.toThrow(message);
  });

  test('that is cut short is refused', async () => {
    await expect(rowsOf((await workbookOf({ Data: TABLE })).subarray(0, 900))).rejects.toThrow('damaged workbook');
  });
});

test.each([
  ['an empty file', '', 'empty'],
  ['a PDF', '%PDF-1.7', 'PDF, which cannot be read. Upload a statement'],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx or CSV'],
  ['a web page', '<!DOCTYPE html><p>Moved', 'HTML web page'],
  ['a missing column', 'Date,Type,Value\n2025-04-03,SIP,1', 'no column for: Amount'],
  ['two columns of one title', 'Date,Amount,Amount\n', 'Two columns are titled “Amount”'],
  ['an open quotation mark', 'Date,Amount\n2025-04-03,1\n"2025-04-04,2\n2025-04-05,3\n', 'Line 3 has a quotation'],
  ['too many rows', `Date,Amount\n${'2025-04-03,1\n'.repeat(5001)}`, 'more than 5,000 rows'],
])('%s is refused with its cause', (_, content, message) => expect(rowsOf(content)).rejects.toThrow(message));
