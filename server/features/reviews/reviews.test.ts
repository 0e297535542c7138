import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, addMonths, today } from '@shared/dates';
import { abs, sum } from '@shared/decimal';
import { formatDate, formatPercent, formatWholeRupees } from '@shared/format';
import { ok } from '../../testing/api-client';
import { addFund, addHolding, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { readPdfPages } from '../../testing/pdf';
import { newAction, move, recommend } from '../../testing/recommendations';
import { startTestServer } from '../../testing/test-server';
import { roundToRupee, roundToTotal } from './pdf/rupees';

const server = await startTestServer();
await ok((await server.newFirm()).admin.patch('/firm', { name: 'Test Planners', registrationNumber: 'INA000000000' }));

const PERIOD = { from: '2025-03-31', asOf: '2026-03-31' };
const queryOf = (fields = {}) => new URLSearchParams({ ...PERIOD, ...fields });
const pagesOf = async (reply) => readPdfPages(await ok(reply));
const readReview = async (reader, fields) =>
  (await pagesOf(reader.get(`/portfolio/review.pdf?${queryOf(fields)}`))).join(' ');

const signed = (amount) => formatWholeRupees(amount, { signed: true });
const between = (text, start, end) => text.slice(text.indexOf(start), text.indexOf(end));
const amountsIn = (text) => text.match(/−?₹[\d,]+/g).map((it) => Number(it.replace(/[₹,]/g, '').replace('−', '-')));

/** A NAV every fifth day, rising by `step`. */
const navsRising = (step) => ({
  ...Object.fromEntries(
    Array.from({ length: 91 }, (_, n) => [addDays('2025-01-01', 5 * n), (50 + n * step).toFixed(2)]),
  ),
  [PERIOD.asOf]: (50 + 91 * step).toFixed(2),
});

test('the text of a review has the figures of the API, for everyone and for one holder', async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  const spouse = await ok(advisor.post('/holders', { clientId: client.id, name: 'रमा' }));
  const instalments = [0, 1, 2, 4].map((n) => row(addMonths('2025-11-05', n), 'buy', 20, 50, { origin: 'sip' }));
  const holdingId = await addFund(firm, {
    name: 'Kadamba Flexi Cap Fund - Direct Plan - Growth',
    navs: navsRising(0.1),
    transactions: [row('2025-01-01', 'buy', 10_000, 50), row('2025-06-10', 'sell', 1000, 53), ...instalments],
  });
  await ok(advisor.post('/sips', { holdingId, amountInr: '1000', frequency: 'monthly', nextDate: '2025-11-05' }));
  await addFund(firm, {
    name: 'Palash Debt Fund',
    holderId: spouse.id,
    navs: navsRising(-0.05),
    transactions: [row('2025-01-01', 'buy', 2000, 50)],
  });
  await addHolding(firm, 'other', { name: 'PPF account', currentValueInr: '250000', meta: { valuedOn: '2025-12-31' } });
  await addHolding(firm, 'liability', { name: 'Car loan', currentValueInr: '40000' });
  await addHolding(firm, 'real_estate', {
    name: 'Later flat',
    currentValueInr: '9',
    meta: { purchaseDate: '2026-04-01' },
  });

  for (const scope of [{}, { holderId: spouse.id }]) {
    const text = await readReview(client, scope);
    const api = await ok(client.get(`/portfolio/performance?${queryOf(scope)}`));
    const { openingInr, moneyInInr, moneyOutInr, gainInr, closingInr } = api.bridge;
    expect(amountsIn(between(text, 'How your mutual', 'Value through'))).toEqual(
      [openingInr, moneyInInr, 0 - moneyOutInr, gainInr, closingInr].map(Number),
    );
    for (const { currentValueInr, totalGainInr, xirrPct } of [...api.funds, api]) {
      const rate = formatPercent(xirrPct, { signed: true });
      expect(text).toContain(`${formatWholeRupees(currentValueInr)} ${signed(totalGainInr)} ${rate}`);
    }
    const netWorth = Number(api.currentValueInr) + (scope.holderId ? 0 : 210_000);
    expect(text).toContain(`Net worth on 31 Mar 2026 ${formatWholeRupees(String(netWorth))}`);
    expect(text).toContain('रमा');
    expect(text.includes('Kadamba')).toBe(!scope.holderId);
  }

  const text = await readReview(client);
  expect(text).toContain('1 Apr 2025 to 31 Mar 2026');
  expect(text).toContain('Kadamba Flexi Cap Fund Direct · Growth Test client');
  expect(text).toContain('₹1,000 4 of 5 ₹4,000');
  expect(text).toContain('PPF account Other assets Test client 31 Dec 2025 ₹2,50,000');
  expect(text).toContain(`Car loan Liabilities Test client ${formatDate(today())} −₹40,000`);
  expect(text).not.toContain('Later flat');

  const [now] = await pagesOf(client.get(`/portfolio/review.pdf?asOf=${today()}`));
  expect(now).toContain(formatWholeRupees((await ok(client.get('/me/dashboard'))).netWorthInr));
});

test('where the screens have no figure, the review has none, and says why', async () => {
  const firm = await server.newFirm();
  expect(await readReview(firm.client)).toContain('No mutual funds are on record up to 31 Mar 2026.');

  await uploadNavs(firm.advisor, [{ code: '900001', date: PERIOD.asOf, nav: '60' }]);
  await addFund(firm, { schemeCode: '900001', transactions: [row('2025-01-01', 'buy', 100, 50)] });
  await addFund(firm, { name: 'Neem Fund', transactions: [row('2026-01-05', 'buy', 10, 10)] });
  await addHolding(firm, 'forex', { name: 'Travel card', currency: 'CHF', foreignAmount: '100' });
  expect((await ok(firm.client.get(`/portfolio/performance?${queryOf()}`))).bridge).toBeNull();
  const text = await readReview(firm.client);
  expect(text).toMatch(/NAV history is missing for Kadamba Flexi Cap Fund on 31 Mar 2025.* is unknown/);
  expect(text).not.toContain('Opening');
  expect(text).toContain('Neem Fund* ₹100 ₹0 —');
  expect(text).toContain('Travel card Forex No rate yet —');
});

test('40 funds run over pages that each name the firm, and add up in whole rupees', async () => {
  const firm = await server.newFirm();
  const navs = { [PERIOD.asOf]: '10.49' };
  await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      addFund(firm, { name: `Fund no ${n}`, navs, transactions: [row('2026-03-30', 'buy', 100 * n + 1, 10)] }),
    ),
  );
  const pages = await pagesOf(firm.client.get(`/portfolio/review.pdf?${queryOf()}`));
  expect(pages.at(-1)).toMatch(/Your funds, continued .* Fund Value Total gain XIRR/);
  pages.forEach((page, index) => {
    expect(page).toContain('Test Planners · Registration no. INA000000000');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });

  const text = pages.join(' ');
  const rows = text.match(/Fund no \d+ \S+ \S+/g).map(amountsIn);
  const { currentValueInr, totalGainInr } = await ok(firm.client.get(`/portfolio/performance?${queryOf()}`));
  const totals = [currentValueInr, totalGainInr].map((amount) => Math.round(Number(amount)));
  expect(rows).toHaveLength(40);
  expect([0, 1].map((column) => rows.reduce((total, cells) => total + cells[column], 0))).toEqual(totals);
  expect(amountsIn(text.match(/All funds \S+ \S+/)[0])).toEqual(totals);
});

test("a review tells what came of the period's advice, and no internal note", async () => {
  const firm = await server.newFirm();
  await recommend(firm, { title: 'Open a PPF', amountInr: '500' });
  const rejected = await recommend(firm, { title: 'Buy a term plan', amountInr: '28400' });
  await ok(firm.client.post(`/recommendations/${rejected.id}/reject`, { reason: 'Not this year' }));
  const action = await newAction(firm, { title: 'Top up', amountInr: '700' });
  await ok(move(firm.execution, action, 'failed', { note: 'Bank declined' }));
  await ok(firm.execution.post(`/actions/${action.id}/notes`, { note: 'Between ourselves' }));

  const text = await readReview(firm.client, { asOf: today() });
  expect(text).toContain('Open a PPF ₹500 Waiting on you');
  expect(text).toContain('Buy a term plan ₹28,400 You rejected it');
  expect(text).toContain('Top up ₹700 Failed: Bank declined');
  expect(text).not.toContain('Between ourselves');
  expect(await readReview(firm.client)).not.toContain('our advice');
});

describe('publishing', () => {
  test('a preview stores nothing, and a period is published once unless it is replaced', async () => {
    const { advisor, client } = await server.newFirm();
    const draft = { clientId: client.id, ...PERIOD, note: `A steady year.\n\n${'Stay the course. '.repeat(170)}` };
    const listReports = async () => (await ok(client.get('/reports'))).items;
    const preview = await pagesOf(advisor.post('/reviews/preview', draft));
    expect(preview[0]).toContain('A note from your advisor A steady year. Stay the course.');
    expect(await listReports()).toEqual([]);

    const replies = await Promise.all([advisor.post('/reviews', draft), advisor.post('/reviews', draft)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    const [first, ...others] = await listReports();
    expect(others).toEqual([]);
    expect(first).toMatchObject({ title: 'Portfolio review, 1 Apr 2025 to 31 Mar 2026', periodEnd: PERIOD.asOf });
    expect(await pagesOf(client.get(`/reports/${first.id}/file`))).toEqual(preview);

    const second = await ok(advisor.post('/reviews', { ...draft, note: 'Corrected.', replace: true }));
    expect(await listReports()).toEqual([second]);
    expect((await pagesOf(client.get(`/reports/${second.id}/file`)))[0]).toContain('Corrected.');

    for (const wrong of [{ from: PERIOD.asOf }, { asOf: addDays(today(), 1) }, { note: 'x'.repeat(3001) }]) {
      expect((await advisor.post('/reviews', { ...draft, ...wrong })).status).toBe(422);
    }
  });

  test('those who await a review hold something, are enabled, and lack that of the period', async () => {
    const firm = await server.newFirm();
    const { admin, advisor } = firm;
    const [a, b, disabled] = await Promise.all(['A', 'B', 'C'].map((name) => firm.addClient({ name })));
    for (const client of [a, b, disabled]) await addFund({ advisor, client });
    await ok(admin.patch(`/users/${disabled.id}`, { disabled: true }));
    const awaiting = async (fields) => {
      const { items, published } = await ok(advisor.get(`/reviews/awaiting?${queryOf(fields)}`));
      return [items.map(({ name }) => name).join(), published];
    };

    expect(await awaiting()).toEqual(['A,B', 0]);
    const report = await ok(advisor.post('/reviews', { clientId: a.id, ...PERIOD }));
    expect(await awaiting()).toEqual(['B', 1]);
    expect(await awaiting({ from: '2025-12-31' })).toEqual(['A,B', 0]);
    await ok(advisor.send('DELETE', `/reports/${report.id}`));
    expect(await awaiting()).toEqual(['A,B', 0]);
  });
});

test('one user cannot fill the queue of reviews', async () => {
  const { client } = await server.newFirm();
  const replies = await Promise.all(Array.from({ length: 12 }, () => client.get('/portfolio/review.pdf')));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
  await ok(client.get('/portfolio/review.pdf'));
});

test('rounded parts add up to the change between two rounded values, and each stays within a rupee', () => {
  const paise = fc.bigInt(-1_000_000n, 1_000_000n);
  fc.assert(
    fc.property(paise, fc.array(paise, { minLength: 1, maxLength: 50 }), (opening, parts) => {
      const total = roundToRupee(opening + sum(parts)) - roundToRupee(opening);
      const rounded = roundToTotal(parts, total);
      expect(sum(rounded)).toBe(total);
      expect(rounded.every((part, n) => part % 100n === 0n && abs(part - parts[n]) <= 100n)).toBe(true);
    }),
    { seed: 20 },
  );
});
