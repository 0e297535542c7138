import type { Page } from '@playwright/test';
import { addDays, addMonths, today } from '../shared/dates';
import { addFund, row } from '../server/testing/holdings';
import { uploadNavs } from '../server/testing/nav-files';
import { expect, ok, screenOf, signIn, test } from './support';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('a slip in a NAV and a trade typed twice are asked about', async ({ page, firm }) => {
  await uploadNavs(firm.advisor, [{ code: '900131', date: '2025-09-01', nav: '106.78' }]);
  const fund = await addFund(firm, { schemeCode: '900131', transactions: [row('2025-09-01', 'buy', 468.252, 106.78)] });
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await press(page, /^Kadamba/);
  await press(page, 'Add transaction');
  await fill(page, { Date: '2025-09-02', Amount: '50000', NAV: '10.55' });
  await press(page, 'Save transaction');
  await expect(page.getByText(/The NAV on record for 1 Sep 2025 is ₹106\.78/)).toBeVisible();
  await press(page, 'Correct it');

  await fill(page, { NAV: '106.80' });
  await expect(field(page, 'Units')).toHaveValue('468.165');
  await press(page, 'Save transaction');
  await expect(page.getByText('Is this another trade?')).toBeVisible();
  await press(page, 'Yes, add it too');
  await expect.poll(async () => (await ok(firm.advisor.get(`/holdings/${fund}`))).fund.units).toBe('936.417');
});

test("a switch's way in follows its way out, and a corrected NAV changes the units", async ({ page, firm }) => {
  const from = await addFund(firm, { transactions: [row('2025-01-06', 'buy', 1000, 100)] });
  const into = await addFund(firm, { name: 'Palash Liquid Fund' });
  const leaving = { event: 'switch_out', date: '2025-06-02', units: 300, nav: 102, amountInr: 30600 };
  const arriving = { otherHoldingId: into, otherUnits: 600, otherNav: 51, otherAmountInr: 30600 };
  const { id } = await ok(firm.advisor.post(`/holdings/${from}/entries`, { ...leaving, ...arriving }));
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await press(page, /^Kadamba/);
  await press(page, /^Switch out/);
  await fill(page, { Units: '400' });
  await expect(field(page, 'Units in that fund')).toHaveValue('800.000');
  await fill(page, { 'NAV in that fund': '50' });
  await press(page, 'Save transaction');
  await expect
    .poll(() => ok(firm.advisor.get(`/transactions/${id}`)))
    .toMatchObject({ units: '400.000', amountInr: '40800.00', otherUnits: '816.000', otherAmountInr: '40800.00' });
});

test('correcting a SIP takes away its false instalments', async ({ page, firm }) => {
  const right = addDays(today(), -10);
  const terms = { amountInr: '50000', frequency: 'monthly', nextDate: addMonths(right, -2) };
  await ok(firm.advisor.post('/sips', { holdingId: await addFund(firm), ...terms }));
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  const due = screenOf(page).getByRole('group', { name: /due/ });
  await expect(due).toHaveCount(3);
  await press(page, /Kadamba.*50,000/);
  await page.getByRole('radio', { name: 'A correction' }).click();
  await fill(page, { Amount: '5000', 'Start date': right });
  await press(page, 'Save SIP');
  await expect(due).toHaveCount(1);
  await expect(due).toContainText('₹5,000');
});
