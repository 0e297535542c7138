import type { Page } from '@playwright/test';
import { addFund, row } from '../server/testing/holdings';
import { uploadNavs } from '../server/testing/nav-files';
import { expect, ok, screenOf, signIn, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();
const press = (page: Page, name: string | RegExp) => button(page, name).click();
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const errorsOf = (page: Page) => screenOf(page).getByRole('alert');

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function pick(page: Page, label: string, option: RegExp) {
  await press(page, new RegExp(`^${label}(:|$)`));
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an advisor enters a fund, its transactions, NAV points and a SIP', async ({ page, firm }) => {
  test.slow();
  const client = await firm.addClient({ name: 'Demo Client Z' });
  await signIn(page, firm.advisor);
  await page.getByLabel('Search by name, email, folio or fund').fill('client z');
  await expect(screenOf(page).getByText('Test client')).toBeHidden();
  await screenOf(page).getByText('Demo Client Z').click();

  await press(page, 'Add fund');
  await press(page, 'Save fund');
  await expect(errorsOf(page)).toHaveText(['This is required.']);
  await fill(page, { Name: 'Kadamba Flexi Cap Fund', Folio: '4821' });
  await press(page, 'Save fund');

  await press(page, 'Add transaction');
  await fill(page, { Units: '1.00001' });
  await press(page, 'Save transaction');
  await expect(errorsOf(page)).toHaveText(['Use at most 4 decimals.', 'This is required.', 'This is required.']);
  await fill(page, { Date: '2026-01-05', Units: '100', NAV: '50' });
  await expect(field(page, 'Amount')).toHaveValue('5,000.00');
  await press(page, 'Save transaction');

  await press(page, 'Add transaction');
  await pick(page, 'What happened', /^Redemption/);
  await fill(page, { Date: '2026-02-02', NAV: '55', Amount: '₹ 22,000' });
  await expect(field(page, 'Units')).toHaveValue('400.000');
  await press(page, 'Save transaction');
  await expect(errorsOf(page)).toHaveText([/^On 2 Feb 2026, 400.000 units would leave/]);
  await fill(page, { Amount: '2,200' });
  await press(page, 'Save transaction');
  await expect(button(page, 'Redemption')).toContainText('+₹200.00');

  await press(page, 'NAV points');
  await press(page, 'Add NAV');
  await fill(page, { Date: '2026-02-06', NAV: '600' });
  await press(page, 'Save NAV');
  await expect(page.getByText('Are these figures right?')).toBeVisible();
  await press(page, 'Correct it');
  await fill(page, { NAV: '60' });
  await press(page, 'Save NAV');
  await expect(button(page, '6 Feb 2026')).toContainText('₹60.0000');
  await press(page, /^Back/);
  await expect(screenOf(page)).toContainText('₹3,600.00');

  await press(page, /^Back/);
  await press(page, 'Add SIP');
  await pick(page, 'Fund', /^Kadamba/);
  await fill(page, { Amount: '0' });
  await press(page, 'Save SIP');
  await expect(errorsOf(page)).toHaveText(['This must be above zero.', 'This is required.']);
  await fill(page, { Amount: '3000', 'Next date': '2026-02-05' });
  await press(page, 'Save SIP');
  const due = page.getByRole('group', { name: 'due 5 Feb 2026' });
  await expect(due).toContainText('50.000 units at ₹60.0000');
  await due.getByRole('button', { name: 'Record' }).click();
  await expect(due).toBeHidden();

  const withoutNav = page.getByRole('group', { name: 'due 5 Mar 2026' });
  await withoutNav.getByRole('button', { name: 'Enter figures' }).click();
  await fill(page, { NAV: '60' });
  await expect(field(page, 'Units')).toHaveValue('50.000');
  await press(page, 'Save transaction');
  await expect(button(page, '₹3,000 monthly')).toContainText('2 instalments');
  await expect(withoutNav).toBeHidden();

  expect(await ok(client.get('/portfolio/performance'))).toMatchObject({
    totalInvestedInr: '11000.00',
    currentValueInr: '9600.00',
    realizedGainInr: '200.00',
  });
});

test('a switch into a fund picked by its scheme is entered, corrected and deleted as one', async ({ page, firm }) => {
  await uploadNavs(firm.advisor, [{ code: '900444', name: 'Palash Midway Fund', nav: '20', date: '02-Feb-2026' }]);
  const from = await addFund(firm, { transactions: [row('2026-01-05', 'buy', 100, 10)] });
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await press(page, 'Add fund');
  await press(page, /^Scheme/);
  await page.getByRole('dialog').getByLabel('Search').fill('midway');
  await press(page, 'Palash Midway Fund');
  await expect(field(page, 'Name')).toHaveValue('Palash Midway Fund');
  await press(page, 'Save fund');

  await press(page, 'Add transaction');
  await pick(page, 'What happened', /^Switch in/);
  await fill(page, { Date: '2026-02-02', Amount: '1500' });
  await press(page, 'Use ₹20.0000 of 2 Feb 2026');
  await pick(page, 'From', /^Kadamba/);
  await press(page, 'All 100.000 units');
  await expect(field(page, 'NAV in that fund')).toHaveValue('15.00');
  await press(page, 'Save transaction');
  await expect(button(page, 'From Kadamba')).toContainText('75.000 units');

  const unitsLeft = async () => (await ok(firm.advisor.get(`/holdings/${from}`))).fund.units;
  await press(page, 'From Kadamba');
  await fill(page, { 'Units in that fund': '99' });
  await press(page, 'Save transaction');
  await expect.poll(unitsLeft).toBe('1.000');

  await press(page, 'From Kadamba');
  await expect(field(page, 'Units in that fund')).toHaveValue('99.000');
  await press(page, 'Delete transaction');
  await press(page, /^Delete$/);
  await expect(screenOf(page).getByText('No transactions yet')).toBeVisible();
  expect(await unitsLeft()).toBe('100.000');

  await press(page, 'Edit fund');
  await press(page, 'Delete fund');
  await press(page, /^Delete$/);
  await expect(button(page, 'Add fund')).toBeVisible();
  await expect(button(page, 'Palash Midway Fund')).toBeHidden();
});

test('an advisor adds forex, and is led to the rate that it lacks', async ({ page, firm }) => {
  await ok(firm.advisor.put('/fx-rates/INR', { perUsd: '83.00' }));
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await press(page, 'Add forex');
  await fill(page, { Name: 'Franc account', Currency: 'chf', 'Foreign amount': '800' });
  await press(page, 'Save forex');
  await press(page, 'Update rates');
  await press(page, 'Enter CHF');
  await fill(page, { 'Per US dollar': '0.8' });
  await expect(page.getByText('1 CHF will be worth ₹103.7500.')).toBeVisible();
  await press(page, 'Save rate');
  await expect(button(page, /^CHF/)).toContainText('0.80');
  expect((await ok(firm.client.get('/holdings'))).items).toMatchObject([{ currentValueInr: '83000.00' }]);
});

test('an admin finds a client and opens their account, not their holdings', async ({ page, firm }) => {
  const { name } = await firm.addClient({ name: `Client ${firm.advisor.id}` });
  await signIn(page, firm.admin, '/clients');
  await expect(button(page, 'Add client')).toBeVisible();
  await page.getByLabel('Search clients').fill(name);
  await press(page, name);
  await expect(field(page, 'Name')).toHaveValue(name);
});
