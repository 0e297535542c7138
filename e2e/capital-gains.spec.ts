import type { Page } from '@playwright/test';
import { addDays, addMonths, today } from '@shared/dates';
import { formatDate } from '@shared/format';
import type { Firm } from '../server/testing/firm';
import { addFund, row } from '../server/testing/holdings';
import { dailyNavFile } from '../server/testing/nav-files';
import { accessibilityFaults, appFilesKept, expect, ok, screenOf, signIn, test } from './support';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

let lastCode = 710_000;
async function addSchemeFund(firm: Firm, name: string, heading: string, transactions: object[], fields = {}) {
  const schemeCode = String(++lastCode);
  const listed = { code: schemeCode, name, nav: '30', date: formatDate(today()).replaceAll(' ', '-') };
  await ok(firm.advisor.upload('/navs/import', { name: 'NAVAll.txt', content: dailyNavFile([listed], heading) }));
  return addFund(firm, { name, schemeCode, transactions, ...fields });
}

const EQUITY = 'Equity Scheme - Flexi Cap Fund';
const SALE = row('2025-11-12', 'sell', 150, 25);

test('the advisor supplies what is missing, and the lots then show their terms', async ({ page, firm }) => {
  const opening = row('2021-01-04', 'buy', 100, 10, { origin: 'transfer' });
  const rows = [opening, row('2025-03-10', 'buy', 100, 22), SALE];
  await addSchemeFund(firm, 'Sheesham Multi Asset Fund', 'Hybrid Scheme - Multi Asset Allocation', rows);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/portfolio/gains`);
  await expect(screenOf(page)).toContainText('Not classified+₹1,650.00');
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Set its tax class');
  await page.getByRole('radio', { name: 'Equity' }).click();
  await press(page, 'Save');
  await expect(screenOf(page)).toContainText('Not classified+₹1,500.00');
  await press(page, 'Add the purchase date');
  await page.getByLabel('Bought on (optional)', { exact: true }).fill('2016-09-12');
  await press(page, 'Save');
  await press(page, 'Add that day’s NAV');
  await page.getByRole('textbox', { name: 'NAV' }).fill('14');
  await press(page, 'Save');

  await press(page, 'Sheesham Multi Asset Fund Short-term +₹150.00 Long-term +₹1,100.00');
  await expect(screenOf(page)).toContainText('Bought 12 Sep 2016Long-term');
  await expect(screenOf(page)).toContainText('31 Jan 2018 cost, used instead₹1,400.00');
});

test('each holder has their own gains and workbook, which open offline and hide', async ({ page, context, firm }) => {
  const spouse = await ok(firm.advisor.post('/holders', { clientId: firm.client.id, name: 'Demo Spouse' }));
  const earlier = row('2024-06-03', 'sell', 10, 21);
  await addSchemeFund(firm, 'Kadamba Flexi Cap Fund', EQUITY, [row('2022-01-03', 'buy', 200, 20), earlier, SALE]);
  await addSchemeFund(firm, 'Champa Value Fund', EQUITY, [row('2025-04-03', 'buy', 150, 24), SALE], {
    holderId: spouse.id,
  });
  const screen = screenOf(page);
  async function walk(): Promise<void> {
    await expect(screen).toContainText('Gain on units sold+₹750.00');
    await press(page, 'Financial year: FY 2025-26');
    await press(page, 'FY 2024-25');
    await expect(screen).toContainText('Gain on units sold+₹10.00');
    await press(page, 'Whose gains');
    await press(page, 'Demo Spouse');
    await expect(screen).toContainText('Nothing was sold in FY 2024-25');
    await press(page, 'Financial year: FY 2024-25');
    await press(page, 'FY 2025-26');
    await expect(screen).toContainText('Gain on units sold+₹150.00');
  }
  await signIn(page, firm.client, '/portfolio/gains');
  await walk();
  await press(page, 'Download');
  const download = page.waitForEvent('download');
  await press(page, 'Workbook for your accountant');
  expect((await download).suggestedFilename()).toBe('capital-gains-2025-26 Demo Spouse.xlsx');

  await appFilesKept(page);
  await context.setOffline(true);
  await page.goto('/portfolio/gains');
  await walk();
  await screen.getByRole('button', { name: 'Hide amounts' }).click();
  await expect(screen).not.toContainText(/₹\d/);
  await press(page, 'Champa Value Fund Short-term ₹••••');
  await expect(screen).toContainText('Bought 3 Apr 2025Short-term');
  await expect(screen).not.toContainText(/150|3,750|3,600/);
});

test('If I redeem gives the gain by term, what waiting changes, and what is locked', async ({ page, firm }) => {
  const recently = addDays(today(), -100);
  const rows = [row('2021-01-04', 'buy', 100, 20), row(recently, 'buy', 50, 22)];
  const open = await addSchemeFund(firm, 'Bakul Small Cap Fund', EQUITY, rows);
  const locked = await addSchemeFund(firm, 'Gulmohar Tax Saver Fund', 'Equity Scheme - ELSS', rows);
  const [screen, amount] = [screenOf(page), page.getByRole('textbox', { name: 'Amount' })];
  await signIn(page, firm.client, `/portfolio/funds/${open}`);
  await press(page, 'If I redeem');
  await expect(screen).toContainText('Sold for₹4,500.00Units sold150.000');
  await amount.fill('3,600');
  await expect(screen).toContainText('Units sold120.000Short-term gain+₹160.00Long-term gain+₹1,000.00');
  await expect(screen).toContainText('and ₹160.00 more turns long-term');
  await amount.fill('12,50');
  await expect(screen.getByRole('alert')).toContainText('Enter a number');
  await press(page, 'All units');
  await expect(amount).toHaveValue('4,500.00');
  await screen.getByRole('button', { name: 'Hide amounts' }).click();
  await expect(amount).toHaveValue('••••');
  await expect(screen).not.toContainText(/4,500|150\.0|400/);
  await screen.getByRole('button', { name: /(Hide|Show) amounts/ }).click();

  await page.goto(`/portfolio/funds/${locked}/redeem`);
  await amount.fill('4000');
  await expect(screen.getByRole('alert')).toHaveText('Only ₹3,000.00 is free to redeem today.');
  await expect(screen).toContainText(`Free from ${formatDate(addMonths(recently, 36))}50.000`);
  expect(await accessibilityFaults(page)).toEqual([]);
});
