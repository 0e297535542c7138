import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { feedFilesOf, inventFirm, lineOf, navOf, toDbf, writeFeed } from '../../testing/feeds';
import { addFund, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';
import { zipOf } from '../../testing/zip';
import { resumeStoring, retryWaiting } from './storing';

const { db, newFirm } = await startTestServer();
const [firm, neighbour] = [await newFirm(), await newFirm()];
const { admin, advisor } = firm;
const invented = inventFirm({ investors: 12, months: 6, through: '2026-03-31' });
const files = feedFilesOf(invented);
await ok(admin.upload('/navs/import', files.navs));
const schemeOf = (product) => invented.schemes.find((scheme) => scheme.product === product);
const [CAMS, CAMS_2, OTHER_HOUSE, KFIN, KFIN_2] = ['KX0G', 'KX1G', 'PLX0G', '501X0G', '501X1G'].map(schemeOf);

let client;
let folio;
let numbers = 1000;
beforeEach(async () => {
  [client, folio] = [await firm.addClient(), String(++numbers)];
});

const line = (scheme, date, type, units, more = {}) => ({ ...lineOf(scheme, date, type, units), folio, ...more });
const send = (report, lines, staff = admin) => ok(staff.upload('/feeds/import', writeFeed(report, lines)));
const waiting = async (staff = admin, query = '') =>
  (await ok(staff.get(`/feeds/waiting${query}`))).items.filter((it) => it.folio.startsWith(folio));
const assign = async (staff = admin, body = {}) =>
  ok(staff.post(`/feeds/waiting/${(await waiting(staff))[0].id}/assign`, { clientId: client.id, ...body }));
const settle = async (answer) => admin.post(`/feeds/waiting/${(await waiting())[0].id}/settle`, answer);
const holdings = async (of = client) => (await ok(of.get('/holdings'))).items;
const units = async (of) => (await holdings(of)).map(({ fund }) => Number(fund.units)).sort((a, b) => a - b);
const hold = (scheme, fields = {}, owner = { advisor, client }) =>
  addFund(owner, { schemeCode: scheme.code, meta: { folio }, ...fields });

test('a firm moves in from its files in any order, agrees with its registrars, and can undo it all', async () => {
  const uploads = [];
  for (const name of ['camsBalances', 'kfintech', 'cams', 'kfintechBalances']) {
    uploads.push(await ok(admin.upload('/feeds/import', files[name])));
  }
  for (const upload of uploads) expect(upload).toMatchObject({ added: 0, waiting: upload.rows, status: 'stored' });

  const { items } = await ok(admin.get('/feeds/investors'));
  expect(items.map(({ name, email }) => [name, email]).sort()).toEqual(
    invented.investors.map(({ name, email }) => [name, email]).sort(),
  );
  const stored = JSON.stringify((await db.execute(sql`select * from feed_parts`)).rows);
  expect(stored).not.toContain(invented.investors[0].pan);

  const assignments = items.map(({ name, folios }) => ({
    clientId: client.id,
    newHolderName: name,
    folioIds: folios.map(({ id }) => id),
  }));
  const rows = uploads.reduce((total, upload) => total + upload.rows, 0);
  expect(await ok(admin.post('/feeds/assign', { assignments }))).toEqual({ added: rows, duplicates: 0, waiting: 0 });
  expect(await units()).toEqual(
    invented.investors.flatMap(({ funds }) => funds.map((it) => +it.units)).sort((a, b) => a - b),
  );
  const agreement = await ok(advisor.get('/balances'));
  expect(agreement).toMatchObject({
    items: [],
    agreeingFolios: items.flatMap(({ folios }) => folios).length,
    date: '2026-03-31',
  });

  const again = await ok(admin.upload('/feeds/import', { name: 'wbr2.dbf', content: toDbf(files.cams) }));
  expect(again).toMatchObject({ added: 0, duplicates: uploads[2].rows, reports: [{ name: 'WBR2' }] });
  for (const { importId } of [again, ...uploads]) await ok(admin.delete(`/feeds/imports/${importId}`));
  expect([await holdings(), (await ok(admin.get('/feeds/imports'))).items]).toEqual([[], []]);
  await ok(admin.upload('/feeds/import', files.products));
});

describe('routing', () => {
  test('a folio is its house and its number, however it is written, and a new scheme goes to its holder', async () => {
    const holderId = (await ok(advisor.post('/holders', { clientId: client.id, name: 'Spouse' }))).id;
    await hold(CAMS, { holderId, meta: { folio: `${folio} / 0` } });
    const lines = [CAMS, CAMS_2, OTHER_HOUSE].map((scheme) => line(scheme, '2026-01-05', 'Fresh Purchase', '10'));
    expect(await send('WBR2', lines)).toMatchObject({ added: 2, waiting: 1 });
    expect(await holdings()).toMatchObject([{ holderId }, { holderId }]);
    expect(await waiting()).toMatchObject([{ reason: 'client', funds: [{ productCode: 'PLX0G' }] }]);
  });

  test("an advisor's upload only counts another advisor's folios, and each sees their own waiting", async () => {
    await hold(CAMS, {}, neighbour);
    const lines = [CAMS, OTHER_HOUSE].map((scheme) => line(scheme, '2026-01-05', 'Fresh Purchase', '10'));
    const upload = await send('WBR2', lines, advisor);
    expect(upload).toMatchObject({ added: 0, ofOtherAdvisors: 1, waiting: 1 });
    expect([await units(neighbour.client), await waiting(neighbour.advisor)]).toEqual([[0], []]);
    expect((await ok(neighbour.advisor.get('/feeds/imports'))).items).toEqual([]);

    await assign(admin, { clientId: neighbour.client.id });
    expect(await units(neighbour.client)).toEqual([0, 10]);
    expect((await advisor.delete(`/feeds/imports/${upload.importId}`)).status).toBe(409);
  });

  test('an ignored folio takes later files along, and comes back whole', async () => {
    await send('MFSD201', [line(KFIN, '2026-01-05', 'NEW', '10')]);
    const folioIds = [(await waiting())[0].id];
    await ok(admin.post('/feeds/ignore', { folioIds }));
    expect(await send('MFSD201', [line(KFIN, '2026-02-05', 'ADD', '5')])).toMatchObject({ waiting: 0, skipped: 1 });
    expect([await waiting(), await waiting(admin, '?ignored=true')]).toMatchObject([[], [{ rows: 2 }]]);
    await ok(admin.post('/feeds/retry', { folioIds }));
    expect(await assign()).toEqual({ added: 2, duplicates: 0, waiting: 0 });
  });

  test('suggestions go by email and name, and namesakes with two PANs stay apart', async () => {
    const tara = await firm.addClient({ name: 'Tara Suggested' });
    const person = (at, investor, pan, email) =>
      line(KFIN, '2026-01-05', '', '1', { folio: `${folio}${at}`, investor, pan, email });
    await send('MFSD203', [
      person(1, 'TARA SUGGESTED', 'XXXXS0001X', tara.email),
      person(2, 'Baby Suggested', 'XXXXS0001X', tara.email),
      person(3, 'T Suggested', 'XXXXS0002X'),
      person(4, 'Tara Suggested', 'XXXXS0003X', 'another@firm.example'),
      person(5, 'Nobody Known', 'XXXXS0004X'),
    ]);
    const { items } = await ok(admin.get('/feeds/investors'));
    const of = (at) => items.find(({ folios }) => folios[0].folio === `${folio}${at}`).suggestion;
    expect([1, 2, 3, 4, 5].map(of)).toMatchObject([
      { reason: 'email', holderId: tara.id, isStrong: true },
      { reason: 'email', clientId: tara.id, holderId: null, isStrong: true },
      { reason: 'similar_name', isStrong: false },
      { reason: 'name', isStrong: false },
      null,
    ]);
  });
});

describe('rows', () => {
  test("CAMS: duty is added, twins stay, a repeated row counts once, and a later file's rejection cancels", async () => {
    await hold(CAMS);
    const sip = () =>
      line(CAMS, '2026-01-05', 'Additional Purchase Systematic', '10', { amount: '999.95', duty: '0.05' });
    const [first, twin] = [sip(), sip()];
    const history = await send('WBR2', [first, twin, twin, line(CAMS, '2026-01-06', 'TICOB', '20')]);
    expect(history).toMatchObject({ added: 2, duplicates: 1, skipped: 1 });
    expect(await holdings()).toMatchObject([{ investedInr: '2000.00' }]);

    const day = await send('WBR2', [{ ...twin, units: '-10', amount: '-999.95', duty: '-0.05' }]);
    expect(await holdings()).toMatchObject([{ investedInr: '1000.00' }]);
    expect((await admin.delete(`/feeds/imports/${history.importId}`)).status).toBe(409);
    await ok(admin.delete(`/feeds/imports/${day.importId}`));
    expect(await units()).toEqual([20]);

    for (const rejected of [twin, twin, first]) await send('WBR2', [{ ...rejected, units: '-10', amount: '-999.95' }]);
    expect(await units()).toEqual([0]);
  });

  test("KFintech: a sale's lots add up, and R, RR and D are a rejection, its reversal and nothing", async () => {
    await hold(KFIN);
    const lot = line(KFIN, '2026-02-05', 'RED', '2');
    const types = [
      ['SIN', '10'],
      ['SINR', '-10'],
      ['SINRR', '10'],
      ['SIND', '7'],
      ['PLDO', '3'],
    ];
    const lines = [...types.map(([type, size]) => line(KFIN, '2026-01-05', type, size)), lot, lot];
    expect(await send('MFSD201', lines)).toMatchObject({ added: 5, skipped: 2 });
    const { items } = await ok(client.get(`/funds/${(await holdings())[0].id}/transactions`));
    expect([await units(), items.length]).toEqual([[6], 2]);
  });

  test("a day's purchase finds its typed twin, and leaves older rows and their links alone", async () => {
    const id = await hold(KFIN);
    await send('MFSD201', [
      line(KFIN, '2025-11-03', 'NEW', '100'),
      line(KFIN, '2025-11-10', 'SWOF', '50', { amount: '900' }),
      line(KFIN_2, '2025-11-10', 'SWIN', '40', { amount: '900' }),
    ]);
    const purchase = line(KFIN, '2026-03-05', 'ADD', '10');
    await ok(
      advisor.post(`/holdings/${id}/transactions`, { transactions: [row('2026-03-03', 'buy', 10, +purchase.nav)] }),
    );
    expect(await send('MFSD201', [purchase])).toMatchObject({ added: 0, duplicates: 1 });
    expect(await send('MFSD201', [line(KFIN, '2026-03-09', 'RED', '5')])).toMatchObject({ added: 1 });
    expect(await units()).toEqual([40, 55]);
    expect(
      (await db.execute(sql`select from fund_transactions where holding_id = ${id} and link_id is not null`)).rows,
    ).toHaveLength(1);
  });
});

describe('a folio waits whole until its cause is settled', () => {
  test('a wording, while the same client’s other folio is stored', async () => {
    await hold(KFIN);
    await hold(KFIN, { meta: { folio: `9${folio}` } });
    const lines = [line(KFIN, '2026-01-05', 'NEW', '10'), line(KFIN, '2026-01-06', 'XYZ', '4')];
    expect(await send('MFSD201', [...lines, { ...lines[0], folio: `9${folio}` }])).toMatchObject({
      added: 1,
      waiting: 2,
    });
    expect(await send('MFSD201', [line(KFIN, '2026-02-05', 'ADD', '1')])).toMatchObject({ waiting: 1 });
    expect(await waiting(advisor)).toMatchObject([
      { reason: 'wording', wording: 'XYZ', row: 3, client: { id: client.id } },
    ]);
    expect((await settle({ costInr: '5' })).status).toBe(422);
    expect((await settle({ meaning: 'redemption' })).body).toEqual({ added: 3, duplicates: 0, waiting: 0 });
    expect(await units()).toEqual([7, 10]);
  });

  test('a scheme, which one day’s price suggests and does not tie', async () => {
    await hold(CAMS);
    await send('WBR2', [line({ ...CAMS_2, product: 'KNEW' }, '2026-01-05', 'Fresh Purchase', '10')]);
    const { reason, suggestions } = await ok(admin.get(`/feeds/waiting/${(await waiting())[0].id}`));
    expect([reason, suggestions[0].schemeCode]).toEqual(['scheme', CAMS_2.code]);
    expect(await settle({ schemeCode: CAMS.code })).toMatchObject({
      status: 409,
      body: { fields: { confirmPrices: expect.any(String) } },
    });
    await ok(settle({ schemeCode: CAMS_2.code }));
    expect(await send('WBR2', [line({ ...CAMS_2, product: 'KNEW' }, '2026-02-05', 'NFO', '1')])).toMatchObject({
      added: 1,
    });
  });

  test.each([
    ['an earlier file', () => send('MFSD201', [line(KFIN, '2026-01-05', 'NEW', '10')])],
    ['an opening balance', () => ok(settle({ opening: { units: '10', costInr: '100' } }))],
    [
      'a typed purchase',
      async (id) => {
        await ok(
          advisor.post(`/holdings/${id}/transactions`, {
            transactions: [row('2026-01-05', 'buy', 10, +navOf(KFIN, '2026-01-05'))],
          }),
        );
        await retryWaiting(db);
      },
    ],
  ])('missing history, by %s', async (_, mend) => {
    const id = await hold(KFIN);
    await send('MFSD201', [line(KFIN, '2026-02-05', 'RED', '4')]);
    expect(await waiting()).toMatchObject([{ reason: 'history', missing: { units: '4.000' } }]);
    await mend(id);
    expect([await waiting(), await units()]).toEqual([[], [6]]);
  });

  test('the cost of units that arrive, and a row that cannot be read', async () => {
    await hold(CAMS);
    await send('WBR2', [
      line(CAMS, '2026-01-05', 'Transfer In', '10'),
      line(CAMS, '2026-01-06', 'Fresh Purchase', '1O'),
    ]);
    expect(await waiting()).toMatchObject([{ reason: 'row', row: 3 }]);
    await ok(settle({ skipRow: 3 }));
    expect(await waiting()).toMatchObject([{ reason: 'cost', row: 2 }]);
    await ok(settle({ costInr: '123' }));
    expect(await holdings()).toMatchObject([{ investedInr: '123.00' }]);
  });
});

describe('files', () => {
  const day = () =>
    writeFeed('WBR2', [
      line(CAMS, '2026-02-03', 'Fresh Purchase', '10'),
      line(CAMS, '2026-02-13', 'Fresh Purchase', '1'),
    ]);
  const upload = (content, fields) => admin.upload('/feeds/import', { name: 'feed', content }, fields);

  test('a ZIP of several reports opens with its password, and a file saved day first reads the same', async () => {
    await hold(CAMS);
    const { content } = day();
    const zip = await zipOf(
      { 'a.csv': content, 'b.dbf': toDbf(writeFeed('WBR9', [line(CAMS, '2026-02-20', '', '11')])) },
      { password: 'secret' },
    );
    expect((await upload(zip, { password: 'wrong' })).body.fields).toHaveProperty('password');
    expect(await ok(upload(zip, { password: 'secret' }))).toMatchObject({
      added: 3,
      reports: [{ name: 'WBR2', date: '2026-02-13' }, { name: 'WBR9' }],
    });
    expect(await ok(upload(content.replace(/'2\/(\d+)\/2026/g, "'$1/2/2026")))).toMatchObject({
      added: 0,
      duplicates: 2,
    });
  });

  test('an empty day is stored as one, and a refused file leaves nothing', async () => {
    const empty = await ok(upload('No data'));
    expect(empty).toMatchObject({ rows: 0, added: 0, status: 'stored' });
    expect((await upload(toDbf(day()).subarray(0, -40))).status).toBe(422);
    expect((await ok(admin.get('/feeds/imports'))).items[0]).toEqual(empty);
  });

  test('one sent twice at once counts once, and a repeated request gets the first upload', async () => {
    await hold(CAMS);
    const form = new FormData();
    form.append('file', new Blob([day().content]), 'day.csv');
    const post = (key) => ok(admin.post('/feeds/import', form, { 'idempotency-key': key }));
    const [first, second] = await Promise.all([post('a'), post('b')]);
    expect([first.added + second.added, await units()]).toEqual([2, [11]]);
    expect(await post('a')).toEqual(first);
  });

  test('rows that a stop of the server left are stored when it is back', async () => {
    const { importId } = await ok(upload(day().content));
    await hold(CAMS);
    await db.execute(sql`update feed_parts set reason = null where import_id = ${importId}`);
    expect((await ok(admin.get('/feeds/imports'))).items[0]).toMatchObject({ status: 'storing', pending: 2 });
    await resumeStoring(db);
    expect(await units()).toEqual([11]);
  });
});
