import { expect, test } from 'vitest';
import { feedFilesOf, inventFirm, lineOf, toDbf, writeFeed } from '../../../testing/feeds';
import { zipOf } from '../../../testing/zip';
import { readFeed } from './feed';

const firm = inventFirm({ investors: 200, months: 24, through: '2026-03-31' });
const [scheme] = firm.schemes;
const day = writeFeed('WBR2', [lineOf(scheme, '2026-02-03', 'NFO', '10'), lineOf(scheme, '2026-02-13', 'NFO', '1')]);

const read = (content) => readFeed(Buffer.from(content), new Map());
const partsOf = async (content) =>
  (await read(content)).slices
    .flatMap((slice) => JSON.parse(String(Buffer.from(slice))))
    .map(({ investorKey, ...part }) => part);

test('a file of several megabytes reads the same in every form', async () => {
  const { cams } = feedFilesOf(firm);
  const content = cams.content.replaceAll('Asha', 'Ashé');
  const parts = await partsOf(content);
  expect(content.length).toBeGreaterThan(2 ** 21);
  expect(parts.map(({ investorName }) => investorName)).toContain("Ravi D'Example");

  const doubleQuoted = content.replaceAll("','", '","').replace(/^'|'$/gm, '"');
  const forms = [
    Buffer.from(`\ufeff${doubleQuoted}`, 'utf16le'),
    Buffer.from(content, 'latin1'),
    toDbf({ ...cams, content }),
  ];
  for (const form of [...forms, await zipOf({ 'a.dbf': forms[2] })]) expect(await partsOf(form)).toEqual(parts);
});

test('a header with no rows, or with the words No data, is an empty day', async () => {
  const empty = writeFeed('WBR2', []);
  for (const content of [
    empty.content,
    `${empty.content}No data`,
    toDbf(empty),
    await zipOf({ 'a.txt': 'No data\r\n' }),
  ]) {
    expect(await read(content)).toMatchObject({ rows: 0, slices: [] });
  }
});

test('numbers as a spreadsheet saves them name the same folio and trade, and a total is no row of theirs', async () => {
  const line = { ...lineOf(scheme, '2026-02-03', 'NEW', '10'), house: '108', folio: '9900', number: '500102' };
  const saved = { ...line, house: '108.0', folio: '9900.0', number: '"500,102"' };
  const total = { house: '108', product: 'Total', folio: '9900', units: '10' };
  expect(await partsOf(writeFeed('MFSD201', [saved, total]).content)).toEqual(
    await partsOf(writeFeed('MFSD201', [line]).content),
  );
});

test('nothing is kept of a row whose cells are out of place', async () => {
  const [{ rows, investorName }] = await partsOf(
    writeFeed('MFSD203', [{ ...lineOf(scheme, '2026-02-03', '', '1'), investor: 'A,1 Example Road' }]).content.replace(
      /,\r\n$/,
      ',x\r\n',
    ),
  );
  expect(rows + investorName).not.toMatch(/Example|2026/);
});

async function declareLarger() {
  const zip = Buffer.from(await zipOf({ 'a.csv': day.content }, { zip64: false }));
  zip.writeUInt32LE(501 * 2 ** 20, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['cut short', () => toDbf(day).subarray(0, -40)],
  ['cut short', () => day.content.slice(0, -30)],
  ['cut short', () => writeFeed('MFSD201', [lineOf(scheme, '2026-02-03', 'NEW', '10')]).content.slice(0, -70)],
  ['another ZIP', async () => zipOf({ 'inner.zip': await zipOf({ 'a.csv': day.content }) })],
  ["no registrar's report", () => 'Date,Scheme Name,Units\n2026-02-03,Kadamba,1'],
  ['“b.csv” is no report', () => zipOf({ 'a.csv': day.content, 'b.csv': 'a,b,c,d,e,f,g,h,i,j' })],
  ['month first', () => day.content.replace("'2/3/2026", "'23/2/2026")],
  ['more than 5,00,000 rows', () => `AMC_CODE,SCH_CODE,ISIN_NO\n${'1,2,3\n'.repeat(500_001)}`],
  ['more than 500 MB', declareLarger],
])('a file is refused with its cause: %s', async (words, make) => {
  await expect(read(await make())).rejects.toThrow(words);
});
