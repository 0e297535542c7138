import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDays, addMonths, fromIndianTime, today } from '@shared/dates';
import { toUnits } from '@shared/decimal';
import { ok } from '../../testing/api-client';
import { signIn } from '../../testing/firm';
import { addFund, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { move, newAction, recommend } from '../../testing/recommendations';
import { startTestServer } from '../../testing/test-server';
import { storeBalances } from '../balances/store';
import { addSession } from '../sessions/service';

const { db, newFirm } = await startTestServer();
const ago = (days: number): string => addDays(today(), -days);
const namesIn = async (advisor, query: string) =>
  (await ok(advisor.get(`/book?${query}`))).items.map(({ name }) => name);
const lineOf = async (advisor) => (await ok(advisor.get('/book'))).items[0];
const dailyNavs = (code: string, from: number, to: number, nav = '50') =>
  Array.from({ length: from - to + 1 }, (_, at) => ({ code, date: ago(from - at), nav }));
const meet = (clientId: string, date: string) =>
  addSession(db, { clientId, status: 'completed', date, time: '00:15', mode: 'phone' });

test('the table has each figure, sorts and pages by any of them, and finds by holder, email, folio or fund', async () => {
  const firm = await newFirm();
  const { admin, advisor } = firm;
  await uploadNavs(admin, [
    { code: '910001', name: 'Neem Large Cap Fund - Direct Plan - Growth', date: ago(1), nav: '60' },
  ]);
  const [asha, bina] = [await firm.addClient({ name: 'Asha 100%' }), await firm.addClient({ name: 'bina' })];
  const holder = await ok(advisor.post('/holders', { clientId: asha.id, name: 'Kiran Rao' }));
  const fundId = await addFund(
    { advisor, client: asha },
    {
      schemeCode: '910001',
      holderId: holder.id,
      meta: { folio: '0071234 / 0' },
      transactions: [row(ago(366), 'buy', 100, 50)],
    },
  );
  await addFund({ advisor, client: bina }, { name: 'Own Fund', transactions: [row(ago(3), 'buy', 900, 10)] });
  for (const [amountInr, frequency] of [
    ['1000', 'monthly'],
    ['1000', 'quarterly'],
  ])
    await ok(advisor.post('/sips', { holdingId: fundId, amountInr, frequency, nextDate: ago(-5) }));
  await meet(asha.id, ago(40));

  const book = await ok(advisor.get('/book?sort=value'));
  expect(book).toMatchObject({ clients: 3, totalValueInr: '15000.00', monthlySipsInr: '1333.33', navDate: ago(1) });
  expect(book.items).toMatchObject([
    { clientId: bina.id, currentValueInr: '9000.00', xirrPct: null, recordsUpTo: ago(3), holders: 1 },
    { currentValueInr: '6000.00', xirrPct: '20.00', monthlySipsInr: '1333.33', lastReviewOn: ago(40), holders: 2 },
    { clientId: firm.client.id, currentValueInr: '0.00', monthlySipsInr: '0.00', recordsUpTo: null },
  ]);

  expect(await namesIn(advisor, 'sort=name')).toEqual(['Asha 100%', 'bina', 'Test client']);
  expect(await namesIn(advisor, 'sort=records')).toEqual(['Test client', 'Asha 100%', 'bina']);
  for (const query of ['sort=xirr', 'sort=xirr&order=asc', 'sort=sips', 'sort=review&order=desc'])
    expect((await namesIn(advisor, query))[0], query).toBe('Asha 100%');
  for (const sort of ['name', 'value', 'xirr', 'sips', 'review', 'records']) {
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(advisor.get(`/book?sort=${sort}&limit=1${cursor && `&cursor=${cursor}`}`));
      paged.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(await namesIn(advisor, `sort=${sort}`));
  }
  const { nextCursor } = await ok(advisor.get('/book?sort=name&limit=1'));
  expect((await advisor.get(`/book?sort=value&cursor=${nextCursor}`)).status).toBe(422);

  for (const q of ['%', 'rao kiran', asha.email, '71234', '71234/0', 'neem direct', '910001'])
    expect(await namesIn(advisor, `q=${encodeURIComponent(q)}`), q).toEqual(['Asha 100%']);
  expect(await ok(advisor.get('/book?q=neem'))).toMatchObject({ clients: 3, schemes: [{ schemeCode: '910001' }] });
  expect(await ok((await newFirm()).advisor.get('/book?q=neem'))).toMatchObject({ items: [], schemes: [] });
  expect((await ok(advisor.get('/book/schemes/910001'))).items).toMatchObject([
    { clientId: asha.id, holdingId: fundId, currentValueInr: '6000.00', freeUnits: '100.000' },
  ]);

  await ok(advisor.delete(`/holdings/${fundId}`));
  expect(await ok(advisor.get('/book'))).toMatchObject({ totalValueInr: '9000.00', monthlySipsInr: '0.00' });
});

test('each kind of attention is counted, filters the table, and goes once it is mended', async () => {
  const firm = await newFirm();
  const { admin, advisor, client, execution } = firm;
  await firm.addClient({ name: 'Untroubled' });
  const counts = async () => (await ok(advisor.get('/book/attention'))).counts;
  await uploadNavs(admin, dailyNavs('910002', 20, 1));
  const fundId = await addFund(firm, { schemeCode: '910002', transactions: [row(ago(90), 'buy', 100, 50)] });
  const addSip = (amountInr, nextDate) =>
    ok(advisor.post('/sips', { holdingId: fundId, amountInr, frequency: 'monthly', nextDate }));
  const late = await addSip('1000', ago(10));
  await addSip('2000', ago(2));
  const [waiting] = [await recommend(firm), await recommend(firm)];
  await db.execute(sql`update recommendations set created_at = now() - interval '16 days' where id = ${waiting.id}`);
  const failed = await ok(move(execution, await newAction(firm), 'failed', { note: 'The mandate has expired' }));
  const balance = (units) =>
    storeBalances(db, [{ holdingId: fundId, date: ago(1), units: toUnits(units), importId: null }]);
  await balance('101');
  await meet(client.id, addDays(addMonths(today(), -12), -1));

  const all = { missedSips: 1, adviceWaiting: 1, failedActions: 1, unitsDiffer: 1, valuesInDoubt: 1, reviewsDue: 1 };
  expect(await ok(advisor.get('/book/attention'))).toEqual({ counts: all, oldestAdviceDays: 16 });
  expect(await lineOf(advisor)).toMatchObject({ attention: all, recordsUpTo: ago(1) });
  for (const kind of Object.keys(all)) expect(await namesIn(advisor, `attention=${kind}`)).toEqual([client.name]);
  const none = Object.fromEntries(Object.keys(all).map((kind) => [kind, 0]));
  expect((await ok((await newFirm()).advisor.get('/book/attention'))).counts).toEqual(none);

  await ok(advisor.post(`/sips/${late.id}/instalments`, { date: ago(10) }));
  await ok(client.post(`/recommendations/${waiting.id}/reject`, { reason: 'Not for now' }));
  await ok(move(execution, failed, 'in_progress'));
  await balance((await ok(advisor.get(`/funds/${fundId}/performance?range=All`))).units);
  await uploadNavs(admin, dailyNavs('910002', 95, 21));
  await meet(client.id, ago(1));
  expect(await counts()).toEqual(none);
});

test("a value follows another advisor's verdict on the scheme's NAVs", async () => {
  const [firm, other] = [await newFirm(), await newFirm()];
  await uploadNavs(firm.admin, dailyNavs('910003', 20, 10));
  const holding = { schemeCode: '910003', transactions: [row(ago(15), 'buy', 100, 50)] };
  await addFund(firm, holding);
  const theirs = await addFund(other, holding);
  await uploadNavs(firm.admin, dailyNavs('910003', 9, 1, '25'));
  expect(await lineOf(firm.advisor)).toMatchObject({ currentValueInr: '2500.00', attention: { valuesInDoubt: 1 } });

  const verdict = { verdict: 'face_value', nav: '25', oldFaceValue: '10', newFaceValue: '5' };
  await ok(other.advisor.put(`/holdings/${theirs}/nav-leaps/${ago(9)}`, verdict));
  expect(await lineOf(firm.advisor)).toMatchObject({ currentValueInr: '5000.00', attention: { valuesInDoubt: 0 } });
});

test("tomorrow's NAV comes into the book at midnight", async () => {
  const firm = await newFirm();
  await uploadNavs(firm.admin, [...dailyNavs('910004', 9, 0), { code: '910004', date: ago(-1), nav: '51' }]);
  await addFund(firm, { schemeCode: '910004', transactions: [row(ago(5), 'buy', 100, 50)] });
  expect((await lineOf(firm.advisor)).currentValueInr).toBe('5000.00');

  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(fromIndianTime(ago(-1), '00:00')) });
  onTestFinished(() => void vi.useRealTimers());
  expect((await lineOf(await signIn(firm.advisor.url, firm.advisor.email))).currentValueInr).toBe('5100.00');
});
