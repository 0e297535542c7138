import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { dailyNavFile, uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';
import { AGREEING_UPLOADS_KEPT, ENTRY_BYTES } from './entries';
import { findLatestNavs, findSchemesPricedAt } from './prices';
import { importNavFile } from './service';
import { navMonths } from './tables';

const { db, newFirm } = await startTestServer();
const firm = await newFirm();
const { admin, advisor, client } = firm;

const undo = ({ importId }) => advisor.delete(`/navs/imports/${importId}`);
const navsOf = async (code) => {
  const { items } = await ok(advisor.get(`/schemes/${code}/navs?limit=200`));
  return Object.fromEntries(items.map(({ date, nav }) => [date, Number(nav)]));
};
const uploadHistory = (query, navs) =>
  advisor.upload(`/navs/import?${query}`, {
    name: 'history.csv',
    content: ['date,nav', ...Object.entries(navs).map((cells) => cells.join())].join('\n'),
  });

test("another scheme's history is refused until it is confirmed, and its undo leaves no day behind", async () => {
  await uploadNavs(advisor, [{ code: '101', nav: '63', date: '2026-03-02' }]);
  await addFund(firm, { schemeCode: '101', transactions: [row('2026-01-05', 'buy', 1000, 60)] });
  const value = async () => (await ok(client.get('/portfolio/performance'))).currentValueInr;
  const wrong = { '2026-02-27': 1240, '2026-03-02': 1245, '2026-03-03': 1250 };

  const refusal = await uploadHistory('schemeCode=101', wrong);
  expect([refusal.status, refusal.body.message]).toEqual([409, expect.stringContaining('₹63.0000 is stored')]);
  expect(await value()).toBe('63000.00');

  const upload = await ok(uploadHistory('schemeCode=101&confirmJump=true', wrong));
  expect(upload).toMatchObject({ stored: 3, corrected: 1 });
  expect(await value()).toBe('1250000.00');

  await ok(undo(upload));
  expect(await value()).toBe('63000.00');
  expect(await navsOf('101')).toEqual({ '2026-03-02': 63 });
  expect((await undo(upload)).status).toBe(409);
  expect((await undo({ importId: crypto.randomUUID() })).status).toBe(404);
  expect((await ok(admin.get('/navs/imports?limit=1'))).items).toMatchObject([
    { id: upload.importId, schemeName: 'Kadamba Fund 101', uploaderName: advisor.name, undoneAt: expect.any(String) },
  ]);
  expect((await ok(admin.get('/audit/rates'))).items[0]).toMatchObject({
    actorId: advisor.id,
    operation: 'delete',
    before: { file_name: 'history.csv' },
  });
});

test.each([
  [105, 200],
  [95, 200],
  [105.0001, 409],
  [94.9999, 409],
])('against a stored NAV of 100, a history with %s gets %s', async (nav, status) => {
  await uploadNavs(advisor, [{ code: '102', nav: '100', date: '2026-03-02' }]);
  expect((await uploadHistory('schemeCode=102', { '2026-03-02': nav })).status).toBe(status);
});

test('a NAV dated over 7 days ahead is skipped and counted', async () => {
  const dates = [addDays(today(), 7), addDays(today(), 8), '2062-01-01'];
  const rows = dates.map((date) => ({ code: '103', date }));
  expect(await uploadNavs(advisor, rows)).toMatchObject({ stored: 1, skipped: 2, tooFarAhead: 2, lastDate: dates[0] });
  expect(await navsOf('103')).toEqual({ [dates[0]]: 10 });
});

test.each([1, 2, 3])('uploads and undos in any order leave what the standing uploads say (seed %s)', async (seed) => {
  let state = seed * 7919;
  const below = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
  const codes = [`2${seed}0`, `2${seed}1`];
  const dates = ['2024-02-29', '2025-11-30', '2025-12-01', '2025-12-31', '2026-01-01', '2026-05-15'];
  const named = codes.map((code) => ({ code, nav: 'N.A.' }));
  await uploadNavs(advisor, named);
  const standing = [];

  for (let step = 0; step < 25; step++) {
    if (standing.length > 0 && below(5) < 2) {
      await ok(undo(standing.splice(below(standing.length), 1)[0]));
    } else {
      const pick = () => ({ code: codes[below(2)], date: dates[below(dates.length)], nav: String(10 + below(3)) });
      const rows = Array.from({ length: 1 + below(4) }, pick);
      standing.push({ ...(await uploadNavs(advisor, rows)), rows });
    }
    // One scheme a step, so that the cache of the other falls several changes behind.
    const code = codes[below(2)];
    const rows = standing.flatMap((upload) => upload.rows).filter((each) => each.code === code);
    const expected = Object.fromEntries(rows.map(({ date, nav }) => [date, Number(nav)]));
    expect(await navsOf(code)).toEqual(expected);

    const day = dates[below(dates.length)];
    const date = dates.findLast((each) => each <= day && each in expected);
    expect((await findLatestNavs(db, [code], day)).get(code)).toEqual(date && { date, nav: `${expected[date]}.00` });
  }
});

test('nothing of an upload shows before its last step, or after that step fails', async () => {
  await uploadNavs(advisor, [{ code: '300', nav: '10', date: '2026-03-02' }]);
  const rows = Array.from({ length: 600 }, (_, n) => ({
    code: `${300 + n}`,
    name: 'Renamed',
    nav: '11',
    date: '2026-03-02',
  }));
  const look = async () => [
    await ok(advisor.get('/schemes/300')),
    (await advisor.get('/schemes/899')).status,
    await ok(advisor.get('/navs/status')),
    await ok(advisor.get('/navs/imports')),
    await findSchemesPricedAt(db, { date: '2026-03-02', nav: '11' }),
  ];
  const before = await look();

  const file = { name: 'NAVAll.txt', content: Buffer.from(dailyNavFile(rows)) };
  const failing = importNavFile(db, { file, uploadedBy: advisor.id }, async () => {
    expect(await look()).toEqual(before);
    throw new Error('The disk is full');
  });
  await expect(failing).rejects.toThrow('The disk is full');
  expect(await look()).toEqual(before);

  await Promise.all([uploadNavs(advisor, rows), uploadNavs(admin, rows.toReversed())]);
  expect(await findSchemesPricedAt(db, { date: '2026-03-02', nav: '11' })).toHaveLength(600);
  expect(await ok(advisor.get('/schemes/899'))).toMatchObject({ name: 'Renamed', nav: '11.00' });
});

test('an upload that is sent again with its Idempotency-Key is one upload', async () => {
  const form = new FormData();
  form.append('file', new Blob([dailyNavFile([{ code: '104' }])]), 'NAVAll.txt');
  const send = () => ok(advisor.post('/navs/import', form, { 'Idempotency-Key': 'once' }));
  const first = await send();
  expect(await send()).toEqual(first);
  await ok(undo(first));
  expect(await navsOf('104')).toEqual({});
});

test("a closed scheme's NAV, which every daily file repeats, stops taking room and can still be corrected", async () => {
  for (let day = 0; day < AGREEING_UPLOADS_KEPT + 3; day++) await uploadNavs(advisor, [{ code: '105' }]);
  const stored = (await db.select().from(navMonths)).find(({ schemeCode }) => schemeCode === '105');
  expect(stored.entries).toHaveLength(ENTRY_BYTES);

  const correction = await uploadNavs(advisor, [{ code: '105', nav: '12' }]);
  expect(await navsOf('105')).toEqual({ '2010-01-01': 12 });
  await ok(undo(correction));
  expect(await navsOf('105')).toEqual({ '2010-01-01': 10 });
});

test('schemes are found by a price as a statement prints it', async () => {
  const date = '2021-06-15';
  // ₹94.28795392 is where the top bytes of a stored price change.
  const navs = { 111: '94.2851', 112: '94.2949', 113: '94.2849', 114: '94.30', 115: '94.2899' };
  const rows = Object.entries(navs).map(([code, nav]) => ({ code, nav, date }));
  await uploadNavs(advisor, [...rows, { code: '116', nav: '94.29', date: '2021-06-16' }]);
  expect(await findSchemesPricedAt(db, { date, nav: '94.29' })).toEqual(['111', '112', '115']);
  expect(await findSchemesPricedAt(db, { date, nav: '94.2949' })).toEqual(['112']);
});

test("a scheme's NAVs are listed page by page, from any day back", async () => {
  const rows = ['01', '02', '03', '04'].map((day) => ({ code: '106', date: `2026-03-${day}` }));
  await uploadNavs(advisor, rows);
  const page = (query) => ok(advisor.get(`/schemes/106/navs?limit=2&to=2026-03-03${query}`));
  const first = await page('');
  expect(first.items.map(({ date }) => date)).toEqual(['2026-03-03', '2026-03-02']);
  expect(await page(`&cursor=${first.nextCursor}`)).toEqual({
    items: [{ date: '2026-03-01', nav: '10.00' }],
    nextCursor: null,
  });
  expect((await advisor.get('/schemes/106/navs?cursor=x')).status).toBe(422);
  expect((await advisor.get('/schemes/999999/navs')).status).toBe(404);
});
