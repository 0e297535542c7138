import { utils, write } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { workbookOf } from '../../testing/workbook';
import { zipOf } from '../../testing/zip';
import { findTables, readNumber, readTable } from '.';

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
        isShort: false,
        isInOtherTable: false,
      })),
    );
  });

  test("Windows-1252's dash is a minus, and any other stray character in a figure refuses it", async () => {
    const [dash, ...stray] = await cellsOf(
      Buffer.from('Date,Amount\n1,\x96300\n1,\x80300\n1,\x01\n1,3\x0000', 'latin1'),
    );
    expect(readNumber(dash.amount, 0, 9)).toBe(-300n);
    expect(stray).toHaveLength(3);
    for (const { amount } of stray) expect(() => readNumber(amount, 0, 9)).toThrow('is not a number');
  });

  test('a later header is followed, and the rows of another kind of table are marked', async () => {
    const layout = { ...LAYOUT, titles: { ...LAYOUT.titles, units: ['Units'] }, needs: [['date'], ['units']] };
    const rows = [];
    const text = 'Date,Type,Units\n1,a,2\nDate,Type,Amount\n3,b,4\nUnits,Date,Type\n6,5,c';
    await readTable(Buffer.from(text), layout, (row) => rows.push(row));
    expect(rows.map(({ line, isInOtherTable }) => [line, isInOtherTable])).toEqual([
      [2, false],
      [3, true],
      [4, true],
      [6, false],
    ]);
    expect(rows[3].cells).toEqual({ date: '5', kind: 'c', units: '6' });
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

  async function withSheetXml(change, changeBook = (xml) => xml) {
    const parts = unzipSync(await workbookOf({ Data: TABLE }));
    const changed = (path, changeXml) => ({ [path]: strToU8(changeXml(Buffer.from(parts[path]).toString())) });
    return zipSync({
      ...parts,
      ...changed('xl/worksheets/sheet1.xml', change),
      ...changed('xl/workbook.xml', changeBook),
    });
  }
  const withRow = (cells, row = 3) =>
    withSheetXml((xml) => xml.replace('</sheetData>', `<row r="${row}">${cells}</row></sheetData>`));

  test.each(['Asia/Kolkata', 'America/Los_Angeles'])('has the same days on a server in %s', async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => vi.unstubAllEnvs());
    for (const moment of ['2025-04-03', '2025-04-03T00:00:00', '2025-04-03T23:30:00']) {
      const cells = await cellsOf(await withRow(`<c r="A3" t="d"><v>${moment}</v></c>`));
      expect(cells.map(({ date }) => date)).toEqual(['2025-04-03', '2025-04-03']);
    }
  });

  test.each(['true', '1'])('with date1904="%s" counts its days from 1904', async (flag) => {
    const file = await withSheetXml(
      (xml) => xml.replace('45750', '44288'),
      (xml) => xml.replace(/<workbookPr[^>]*>/, '').replace('<sheets>', `<workbookPr date1904="${flag}"/><sheets>`),
    );
    expect(await cellsOf(file)).toMatchObject([{ date: '2025-04-03' }]);
  });

  test('keeps an error cell as its text', async () => {
    expect((await cellsOf(await withRow('<c r="B3" t="e"><f>Z9</f><v>#REF!</v></c>')))[1].amount).toBe('#REF!');
  });

  test('in the old .xls form is read like any other', async () => {
    const sheet = utils.aoa_to_sheet([TABLE[0], [{ t: 'n', v: 45750, z: 'dd-mmm-yy' }, 0.1]]);
    const file = write(utils.book_new(sheet), { type: 'buffer', bookType: 'biff8' });
    expect(await cellsOf(file)).toEqual([{ date: '2025-04-03', amount: '0.1' }]);
  });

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

  test('with a stray cell far outside its table is read, and one past the last row is refused', async () => {
    expect(await rowsOf(await withRow('<c r="XFD900000"><v>1</v></c>', 900_000))).toHaveLength(1);
    await expect(rowsOf(await withRow('<c r="A99000000"><v>1</v></c>', 99_000_000))).rejects.toThrow('damaged');
  });

  test('that is cut short is refused', async () => {
    await expect(rowsOf((await workbookOf({ Data: TABLE })).subarray(0, 900))).rejects.toThrow('damaged workbook');
  });
});

describe('a ZIP', () => {
  const TEXT = 'Date,Amount\n2025-04-03,1';

  test('is read like the file in it, whatever travels with that', async () => {
    const workbook = await workbookOf({
      Data: [
        ['Date', 'Amount'],
        ['2025-04-03', 1],
      ],
    });
    for (const table of [TEXT, workbook]) {
      const file = await zipOf({ 'letter.pdf': '%PDF-1.7', '__MACOSX/._table': '\0', 'readme.txt': 'Hello', table });
      expect(await cellsOf(file)).toEqual([{ date: '2025-04-03', amount: '1' }]);
    }
  });

  test.each([false, true])('with a password opens only with it (old cipher: %s)', async (zipCrypto) => {
    const file = await zipOf({ 'table.csv': TEXT }, { password: 'open sesame', zipCrypto });
    expect(await findTables(file, LAYOUT, 'open sesame')).toMatchObject([{ firstRows: [['2025-04-03', '1']] }]);
    for (const password of [undefined, 'wrong']) {
      await expect(findTables(file, LAYOUT, password)).rejects.toMatchObject({ field: 'password' });
    }
  });

  test('with a ZIP in it is refused', async () => {
    await expect(rowsOf(await zipOf({ inner: await zipOf({ 'table.csv': TEXT }) }))).rejects.toThrow('another ZIP');
  });
});

test.each([
  ['an empty file', '', 'empty'],
  ['a PDF', '%PDF-1.7', 'PDF, which cannot be read. Upload a statement'],
  ['the start of an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'damaged workbook'],
  ['a web page', '<!DOCTYPE html><p>Moved', 'HTML web page'],
  ['a missing column', 'Date,Type,Value\n2025-04-03,SIP,1', 'no column for: Amount'],
  ['two columns of one title', 'Date,Amount,Amount\n', 'Two columns are titled “Amount”'],
  ['an open quotation mark', 'Date,Amount\n2025-04-03,1\n"2025-04-04,2\n2025-04-05,3\n', 'Line 3 has a quotation'],
  ['too many rows', `Date,Amount\n${'2025-04-03,1\n'.repeat(5001)}`, 'more than 5,000 rows'],
])('%s is refused with its cause', (_, content, message) => expect(rowsOf(content)).rejects.toThrow(message));
