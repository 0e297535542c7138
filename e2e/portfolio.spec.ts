import { addDays, today } from '@shared/dates';
import { formatDate } from '@shared/format';
import { addFund, row } from '../server/testing/holdings';
import { expect, ok, openTab, screenOf, signIn, test } from './support';
import { addCheckFund, BUY, chartOf, figure, SELL } from './support/portfolio';

test('Acceptance check 2: fund gains', async ({ page, firm }) => {
  await addCheckFund(firm, [BUY]);
  await signIn(page, firm.client);
  await openTab(page, 'Portfolio');

  await expect(figure(page, 'Current value')).toContainText('₹6,000.00');
  await expect(figure(page, 'Unrealized gain')).toContainText('+₹1,000.00');
  await expect(figure(page, 'Absolute return')).toContainText('+20.00%');
});

test('Acceptance check 3: realized gain', async ({ page, firm }) => {
  const id = await addCheckFund(firm, [BUY]);
  await ok(firm.advisor.post(`/holdings/${id}/transactions`, { transactions: [SELL] }));
  await signIn(page, firm.client, '/portfolio');
  await screenOf(page).getByText('Kadamba Flexi Cap Fund', { exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Fund performance' })).toBeVisible();
  await expect(screenOf(page).getByRole('button', { name: /^Realized gain/ })).toContainText('+₹200.00');
  await expect(screenOf(page).getByRole('button', { name: /^Units held/ })).toContainText('60.000');
});

test('each figure explains itself with the client’s own numbers', async ({ page, firm }) => {
  await signIn(page, firm.client, `/portfolio/funds/${await addCheckFund(firm)}`);
  for (const [label, sentence] of [
    ['Current value', 'Your 60.000 units at ₹60.0000, the NAV of 2 Mar 2026, come to ₹3,600.00.'],
    ['+₹800.00 16.00%', '+₹600.00 on the units that you hold, +₹200.00 on units sold and ₹0.00 of dividends'],
    ['Gain since', 'You put in ₹5,000.00 and took out ₹2,200.00 along the way, which leaves a gain of ₹800.00.'],
    ['Average cost', 'A cost of ₹3,000.00 over 60.000 units is ₹50.0000 a unit.'],
    ['Unrealized gain', 'worth ₹3,600.00 and cost ₹3,000.00, which is a gain of ₹600.00.'],
    ['Absolute return', 'a gain of ₹800.00 on ₹5,000.00 invested, which is 16.00%.'],
    ['XIRR', 'once money has been in for a full year'],
  ] as const) {
    await figure(page, label).click();
    await expect(page.getByRole('dialog')).toContainText(sentence);
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('funds sort by value and gain, closed ones are folded away, and an old NAV is marked', async ({ page, firm }) => {
  await addCheckFund(firm);
  await addFund(firm, {
    name: 'Amaltas Fund',
    transactions: [row('2026-01-05', 'buy', 1000, 10)],
    navs: { '2026-03-02': 9 },
  });
  await addFund(firm, { name: 'Neem Fund', transactions: [BUY, row('2026-02-02', 'sell', 100, 51)] });
  await signIn(page, firm.client, '/portfolio');

  const names = screenOf(page).getByText(/^(Kadamba Flexi Cap|Amaltas|Neem) Fund$/);
  await expect(names).toHaveText([/Amaltas/, /Kadamba/]);
  await expect(screenOf(page).getByText('Old NAV · 2 Mar 2026')).toHaveCount(2);
  await figure(page, 'Sort by Value').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Gain' }).click();
  await expect(names).toHaveText([/Kadamba/, /Amaltas/]);
  await page.getByRole('button', { name: '1 closed fund' }).click();
  await expect(names).toHaveText([/Kadamba/, /Amaltas/, /Neem/]);
});

test('a long history draws only what is in view, and scrolls to its first row', async ({ page, firm }) => {
  const instalments = Array.from({ length: 300 }, () => row('2026-01-06', 'buy', 1, 50, { origin: 'sip' }));
  await signIn(page, firm.client, `/portfolio/funds/${await addCheckFund(firm, [BUY, ...instalments])}`);
  await page.getByRole('button', { name: 'Show all 301' }).click();

  await expect(screenOf(page).getByText('400.000 units')).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(screenOf(page).getByText('Purchase')).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => screenOf(page).getByText('SIP instalment').count()).toBeLessThan(300);
});

test('an advisor sees the same screens, with the client’s name and unrecorded instalments', async ({ page, firm }) => {
  const holdingId = await addCheckFund(firm);
  await ok(
    firm.advisor.post('/sips', { holdingId, amountInr: '3000', frequency: 'quarterly', nextDate: '2026-03-10' }),
  );
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/portfolio`);

  await expect(screenOf(page).getByText(`As ${firm.client.name} sees it`)).toBeVisible();
  await expect(screenOf(page).getByText('₹1,000.00 a month')).toBeVisible();
  await expect(screenOf(page).getByText(/due and not recorded, from 10 Mar 2026/)).toBeVisible();
  await figure(page, 'Capital gains').click();
  await expect(screenOf(page)).toContainText('Gain on units sold+₹200.00');
});

test('a value that may hide a change of face value says so wherever it is shown', async ({ page, firm }) => {
  const id = await addFund(firm, { transactions: [row('2025-01-06', 'buy', 100, 10)] });
  await ok(firm.advisor.post(`/holdings/${id}/navs`, { navs: [{ date: '2026-03-02', nav: '1100' }] }));
  await signIn(page, firm.client);
  for (const path of ['/dashboard', '/portfolio', `/portfolio/funds/${id}`, `/assets/${id}`]) {
    await page.goto(new URL(path, page.url()).href);
    await expect(screenOf(page).getByText(/may be far out/)).toBeVisible();
  }
});

test('a financial year, two typed dates and three years each give their own gain', async ({ page, firm }) => {
  const navs = { '2024-04-01': 10, '2025-03-31': 12, '2025-09-30': 13, '2026-03-31': 15, '2026-06-01': 20 };
  await addFund(firm, { transactions: [row('2024-04-01', 'buy', 100, 10)], navs });
  await signIn(page, firm.client, '/portfolio');
  const sheet = page.getByRole('dialog');
  const show = () => sheet.getByRole('button', { name: 'Show' }).click();

  await figure(page, 'Choose dates').click();
  await sheet.getByRole('radio', { name: '2025-26' }).click();
  await show();
  await expect(figure(page, 'Gain from 1 Apr 2025 to 31 Mar 2026')).toContainText('+₹300.00');
  await page.reload();
  await expect(figure(page, 'Value on 31 Mar 2026')).toContainText('₹1,500.00');

  await figure(page, 'Choose dates').click();
  await sheet.getByLabel('From', { exact: true }).fill('1/4/26');
  await show();
  await expect(sheet).toContainText('This cannot be after the last day.');
  await sheet.getByLabel('From', { exact: true }).fill('1/10/25');
  await show();
  await expect(figure(page, 'Gain from 1 Oct 2025 to 31 Mar 2026')).toContainText('+₹200.00');

  await figure(page, 'Kadamba Flexi Cap Fund').click();
  await expect(page.getByRole('heading', { name: 'Fund performance' })).toBeVisible();
  await expect(figure(page, 'Gain from 1 Oct 2025 to 31 Mar 2026')).toContainText('+₹200.00');
  await page.getByRole('tab', { name: '3Y' }).click();
  await expect(figure(page, 'Gain since 1 Apr 2024')).toContainText('+₹1,000.00');
});

test('a fund shows its SIP, and a closed one opens on the years in which it was held', async ({ page, firm }) => {
  const holdingId = await addCheckFund(firm);
  const nextDate = addDays(today(), 5);
  await ok(firm.advisor.post('/sips', { holdingId, amountInr: '3000', frequency: 'monthly', nextDate }));
  const transactions = [row('2019-01-07', 'buy', 100, 10), row('2021-02-01', 'sell', 100, 15)];
  const closed = await addFund(firm, { name: 'Neem Fund', transactions, navs: { '2026-03-02': 18 } });

  await signIn(page, firm.client, `/portfolio/funds/${holdingId}`);
  await expect(screenOf(page)).toContainText(`₹3,000 monthly SIPNext on ${formatDate(nextDate)}Active`);
  await page.goto(`/portfolio/funds/${closed}`);
  await expect(chartOf(page)).toHaveAccessibleName(/from ₹1,000.00 on 7 Jan 2019 to ₹0.00 on 1 Feb 2021/);
  await expect(chartOf(page)).not.toContainText('−₹');
});

test('an advisor records a target, and the client sees how far they are from it', async ({ page, firm }) => {
  const heading = 'Open Ended Schemes(Equity Scheme - Flexi Cap Fund)';
  const content = `Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Net Asset Value;Date\n${heading}\n990801;-;-;Tamarind Fund;60;02-Mar-2026\n`;
  await ok(firm.advisor.upload('/navs/import', { name: 'NAVAll.txt', content }));
  await addFund(firm, { schemeCode: '990801', transactions: [BUY] });

  await signIn(page, firm.advisor, `/clients/${firm.client.id}/portfolio/allocation`);
  await figure(page, 'Record a target').click();
  await page.getByLabel('Equity (%)').fill('70');
  await page.getByLabel('Gold and silver (%)').fill('20');
  await figure(page, 'Save').click();
  await expect(screenOf(page).getByRole('alert')).toContainText('The shares add up to 90%, not 100%.');
  await page.getByLabel('Debt (%)').fill('10%');
  await figure(page, 'Save').click();
  await expect(figure(page, 'Change the target')).toBeVisible();

  await signIn(page, firm.client, '/portfolio');
  await figure(page, 'Equity is 30.0 points over target').click();
  await expect(page.getByRole('group', { name: 'Gold and silver' })).toContainText('−20.0 points₹1,200 under');
});
