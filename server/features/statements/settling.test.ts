import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { uploadNavs } from '../../testing/nav-files';
import { listSchemes, SCHEMES, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';
import { zipOf } from '../../testing/zip';

const server = await startTestServer();
const firm = await server.newFirm();
await listSchemes(firm.admin);

let desk: StatementImporter;
let other: StatementImporter;
beforeEach(async () => {
  [desk, other] = await Promise.all([firm, firm].map(StatementImporter.forNewClient));
});

const { A, B } = SCHEMES;
const PURCHASE = '2025-01-06 A Purchase,100,50,5000';
const BOUGHT = '2025-01-06 buy cash 100.000 5000.00';
const named = (name, ...rows) =>
  ['Scheme Name,Folio,Date,Type,Units,NAV,Amount', ...rows.map((row) => `${name},5,${row}`)].join('\n');
const holdingsOf = async ({ client }) => (await ok(client.get('/holdings'))).items;

describe('a layout', () => {
  test('with unknown titles is mapped once, and no cell of it is kept', async () => {
    const file = `My book\nWhen,Plan no,What,Qty,Paid,Bank\n06-Jan-2025,${A.code},Purchase,100,5000,Secret Bank`;
    const { problems, reading } = await desk.preview(file);
    expect(problems).toMatchObject([{ row: 2, settleWith: 'columns' }]);
    expect(reading.header[3]).toEqual({ title: 'Qty', sample: '100' });
    expect((await desk.send(file, true)).status).toBe(422);

    const stored = await desk.commit(file, {
      columns: { [reading.layoutKey]: { date: 0, code: 1, type: 2, units: 3, amount: 4 } },
    });
    expect(JSON.stringify(stored)).not.toContain('Secret');
    await other.commit(file);
    expect([await desk.ledger(), await other.ledger()]).toEqual([[BOUGHT], [BOUGHT]]);
  });

  test('with two columns of one title asks which is meant', async () => {
    const file = statementOf(`${PURCHASE},9`).replace('Amount', 'Amount,Amount');
    const { problems, reading } = await desk.preview(file);
    expect(problems).toMatchObject([{ settleWith: 'columns', message: expect.stringContaining('Two columns') }]);
    await desk.commit(file, { columns: { [reading.layoutKey]: reading.columns } });
    expect(await desk.ledger()).toEqual([BOUGHT]);
  });

  test("keeps staff's meaning of a wording, which they can change, and other layouts do not get it", async () => {
    const file = statementOf(
      '2025-01-06 A Top-up 1,60,50,3000',
      '2025-01-07 A Top-up 2,40,50,2000',
      '2025-01-08 A Memo,,,7',
    );
    const { problems, reading } = await desk.preview(file);
    expect(problems.map(({ settleWith }) => settleWith)).toEqual(Array(3).fill('wording'));
    const [topUp, memo] = reading.wordings;
    expect(topUp).toMatchObject({ text: 'Top-up 1', rows: 2, meaning: null });

    await desk.commit(file, { wordings: { [topUp.key]: 'purchase', [memo.key]: 'skip' } });
    expect(await other.preview(file)).toMatchObject({ added: 2, skipped: 1, problems: [] });
    expect(await other.preview(file, { wordings: { [topUp.key]: 'skip' } })).toMatchObject({ added: 0 });
    expect((await other.preview(file.replace('Folio', 'Folio No'))).problems).toHaveLength(3);
  });
});

test('a row that cannot be read is corrected or skipped in the preview', async () => {
  const file = statementOf(
    '2025-01-06 A Purchase,#REF!,50,5000',
    '2025-01-07 A Purchase,-5,50,-250',
    '2025-01-08 A Stamp Duty,,,1',
    '2025-01-09 A SIP,1,50,5,000',
  );
  const { problems, reading } = await desk.preview(file);
  expect(problems.map(({ settleWith }) => settleWith)).toEqual(Array(4).fill(null));
  expect(reading.unreadRows[0]).toMatchObject({ row: 2, cells: { units: '#REF!' } });
  const skip = { meaning: 'skip' };
  await desk.commit(file, { rows: { 2: { cells: { units: '100' } }, 3: { meaning: 'redemption' }, 4: skip, 5: skip } });
  expect(await desk.ledger()).toEqual([BOUGHT, '2025-01-07 sell cash 5.000 250.00']);
});

test('a rejection that is itself reversed leaves the purchase standing', async () => {
  const file = statementOf(
    PURCHASE,
    '2025-01-08 A Purchase Rejection,-100,50,-5000',
    '2025-01-09 A Purchase Rejection,100,50,5000',
  );
  await desk.commit(file);
  expect(await desk.commit(file)).toMatchObject({ added: 0 });
  expect(await desk.ledger()).toEqual([BOUGHT]);
});

test('a ZIP needs its password, and staff choose among its tables', async () => {
  const file = await zipOf(
    { 'a.csv': statementOf('2025-01-06 A SIP,1,1,1'), 'b.csv': statementOf(PURCHASE) },
    { password: 'p w' },
  );
  expect(await desk.send(file, false)).toMatchObject({
    status: 422,
    body: { fields: { password: expect.any(String) } },
  });
  const send = (commit, settlements) => ok(desk.send(file, commit, settlements, 'two.zip', { password: 'p w' }));
  expect(await send(false, {})).toMatchObject({
    problems: [{ settleWith: 'sheet' }],
    reading: { sheets: ['a.csv', 'b.csv'] },
  });
  await send(true, { sheet: 'b.csv' });
  expect(await desk.ledger()).toEqual([BOUGHT]);
});

describe('dates', () => {
  async function datesIn(importer, file, settlements?) {
    const { reading, funds } = await importer.preview(file, settlements);
    return [reading.dates.decidedBy, ...funds[0].rows.map(({ date }) => date)];
  }

  test('are day first unless another date, or the NAVs, say otherwise', async () => {
    expect(await datesIn(desk, statementOf('03/04/2025 A SIP,1,1,1'))).toEqual(['default', '2025-04-03']);
    expect(await datesIn(desk, statementOf('03/04/2025 A SIP,1,1,1', '04/25/2025 A SIP,1,1,1'))).toEqual([
      'file',
      '2025-03-04',
      '2025-04-25',
    ]);
    await uploadNavs(firm.admin, [{ ...A, date: '2024-01-08', nav: '70.3416' }]);
    expect(await datesIn(desk, statementOf('1/8/2024 A SIP,1,70.34,70.34'))).toEqual(['navs', '2024-01-08']);
  });

  test("that staff swap are remembered for their own uploads, below a file's own word", async () => {
    const inLayout = (date) => statementOf(`${date} A SIP,1,1,1`).replace('Date', 'Txn Date');
    await desk.commit(inLayout('03/04/2025'), { dateOrder: 'month' });
    expect(await datesIn(other, inLayout('03/05/2025'))).toEqual(['remembered', '2025-03-05']);
    expect(await datesIn(other, inLayout('13/05/2025'))).toEqual(['file', '2025-05-13']);
    const neighbour = await StatementImporter.forNewClient(await server.newFirm());
    expect(await datesIn(neighbour, inLayout('03/05/2025'))).toEqual(['default', '2025-05-03']);
  });
});

describe('a scheme', () => {
  const file = named(B.name, '2025-01-06,Purchase,100,50,5000');
  async function commitAs(content, schemeCode) {
    const [{ key }] = (await desk.preview(content)).funds;
    return desk.commit(content, { funds: { [key]: { schemeCode } } });
  }

  test('is never found by its name, and the choice is remembered for that client until it is undone', async () => {
    const { problems, funds } = await desk.preview(file);
    expect(problems).toMatchObject([{ row: 2, settleWith: 'scheme' }]);
    expect(funds[0].suggestions.map(({ schemeCode }) => schemeCode)).toEqual([B.code, A.code]);

    const { importId } = await commitAs(file, B.code);
    expect(await desk.preview(file.replace(',5,', ',6,'))).toMatchObject({
      problems: [],
      funds: [{ matchedBy: 'remembered' }],
    });
    expect((await other.preview(file)).problems).toHaveLength(1);
    await ok(desk.undo(importId));
    expect((await desk.preview(file)).problems).toHaveLength(1);
  });

  test.each([
    ['a name', file],
    ['a wrong code', statementOf(PURCHASE)],
  ])('that is corrected in the fund is corrected for a file with %s', async (_, content) => {
    await commitAs(content, A.code);
    await ok(desk.advisor.patch(`/holdings/${(await holdingsOf(desk))[0].id}`, { schemeCode: B.code }));
    expect(await desk.commit(content)).toMatchObject({ added: 0, duplicates: 1 });
    expect(await holdingsOf(desk)).toMatchObject([{ schemeCode: B.code }]);
  });

  test("with the rows' prices is suggested first, and one with other prices is a problem", async () => {
    await uploadNavs(firm.admin, [
      { ...A, date: '2024-03-05', nav: '75.289' },
      { ...B, date: '2024-03-05', nav: '74.4' },
    ]);
    const priced = named(B.name, '2024-03-05,Purchase,100,75.29,7529');
    const [{ key, suggestions }] = (await desk.preview(priced)).funds;
    expect(suggestions[0].schemeCode).toBe(A.code);

    const choosing = (choice) => desk.preview(priced, { funds: { [key]: choice } });
    expect(await choosing({ schemeCode: B.code })).toMatchObject({
      problems: [{ settleWith: 'scheme', message: expect.stringContaining('74.40') }],
      funds: [{ suggestions: [{ schemeCode: A.code }] }],
    });
    expect((await choosing({ schemeCode: B.code, confirmPrices: true })).problems).toEqual([]);
    expect((await choosing({ schemeCode: A.code })).problems).toEqual([]);
  });

  test('is suggested by a name that it had in an older NAV file', async () => {
    await uploadNavs(firm.admin, [{ code: '900009', name: 'Neem Large Cap Fund - Growth', date: '2025-01-06' }]);
    await uploadNavs(firm.admin, [{ code: '900009', name: 'Neem Frontline Equity Fund - Growth', date: '2021-01-06' }]);
    const { funds } = await desk.preview(named('Neem Frontline Equity', '2025-02-06,SIP,1,7,7'));
    expect(funds[0].suggestions).toMatchObject([{ name: 'Neem Large Cap Fund - Growth' }]);
  });
});

describe('whose statement it is', () => {
  const of = (...investors) =>
    statementOf(...investors.map((it, at) => `2025-01-06 A:3${at} Purchase,100,50,5000,${it}`)).replace(
      'Amount',
      'Amount,Investor Name,PAN',
    );

  test("is not asked where the name is the client's, however it is written", async () => {
    expect((await desk.preview(of('Mr. TEST K CLIENT,ABCDE1234F', 'Client Test,ABCDE1234F'))).problems).toEqual([]);
  });

  test.each([
    ['in a column', of('Asha Rao,')],
    ['above the table', `Name,Asha Rao\n${statementOf(PURCHASE)}`],
  ])('is asked once of another name %s', async (_, file) => {
    const { problems, reading } = await desk.preview(file);
    expect(problems).toMatchObject([{ settleWith: 'investor', message: expect.stringContaining('“Asha Rao”') }]);
    expect((await desk.send(file, true)).status).toBe(422);
    const saying = (holderId) => ({ investors: { [reading.investors[0].key]: { holderId } } });
    expect((await desk.send(file, true, saying(other.client.id))).status).toBe(404);

    await desk.commit(file, saying(desk.client.id));
    expect([(await desk.preview(file)).problems.length, (await other.preview(file)).problems.length]).toEqual([0, 1]);
  });

  test.each([
    ['Test Client,ABCDE1234F', 'Ravi Client,ABCDE1234F'],
    [',ABCDE1234F', ',ABCDE9999F'],
  ])('of %s and %s, the second can be left out', async (...investors) => {
    const preview = await desk.preview(of(...investors));
    expect(preview.problems.at(-1)).toMatchObject({ row: 3, settleWith: 'investor' });
    expect(JSON.stringify(preview)).not.toContain('ABCDE');
    const [first, second] = preview.reading.investors;
    const answers = { [first.key]: { holderId: desk.client.id }, [second.key]: { holderId: null } };
    expect(await desk.commit(of(...investors), { investors: answers })).toMatchObject({ added: 1, skipped: 1 });
  });

  test('is a problem where another client holds the folio with that fund house', async () => {
    const unconfirmed = { sharedFolios: undefined };
    await other.commit(statementOf('2025-01-06 A:0777/0 SIP,1,1,1'), unconfirmed);
    const file = statementOf('2025-01-06 B:777 SIP,1,1,1', '2025-01-06 A:778 Purchase,100,50,5000');
    const { problems } = await desk.preview(file, unconfirmed);
    expect(problems).toMatchObject([{ row: 2, settleWith: 'folio', message: expect.stringContaining('folio “777”.') }]);
    expect((await desk.send(file, true, unconfirmed)).status).toBe(422);
    await desk.commit(file, { sharedFolios: 'skip' });
    expect(await desk.ledger()).toEqual([BOUGHT]);
  });
});
