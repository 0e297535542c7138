import { formatDateTime } from '../shared/format';
import { addFund, addHolding, row } from '../server/testing/holdings';
import { expect, ok, openTab, screenOf, signIn, test } from './support';

test('Acceptance check 4: forex conversion', async ({ page, firm }) => {
  const { fetchedAt } = await ok(firm.advisor.put('/fx-rates/INR', { perUsd: '83.00' }));
  await addHolding(firm, 'forex', { name: 'Dollar account', currency: 'USD', foreignAmount: '1000' });

  await signIn(page, firm.client);
  await openTab(page, 'Assets');
  await page.getByRole('tab', { name: 'Forex' }).click();
  const dollars = page.getByRole('button', { name: 'Dollar account' });
  await expect(dollars).toContainText('USD 1,000.00');
  await expect(dollars).toContainText('₹83,000.00');
  await expect(dollars).toContainText(`Rate as of ${formatDateTime(fetchedAt)}`);
  await expect(screenOf(page)).not.toContainText('more than 24 hours ago');

  await page.clock.setFixedTime(Date.parse(fetchedAt) + 25 * 3_600_000);
  await dollars.click();
  await expect(screenOf(page)).toContainText('₹83.0000 per USD');
  await expect(screenOf(page)).toContainText(`Rates as of ${formatDateTime(fetchedAt)}, more than 24 hours ago.`);
});

test('Acceptance check 11: access isolation', async ({ page, firm }) => {
  const clientB = await firm.addClient();
  const { id } = await addHolding({ ...firm, client: clientB }, 'real_estate', {
    name: 'House of client B',
    currentValueInr: '7654321',
  });
  await signIn(page, clientB, `/assets/${id}`);
  await expect(screenOf(page)).toContainText('₹76,54,321.00');

  // B's own request may still be under way, so A signs in elsewhere before the answer is listened for.
  await signIn(page, firm.client);
  const answer = page.waitForResponse(`**/api/holdings/${id}`);
  await page.goto(`/assets/${id}`);
  expect((await answer).status()).toBe(404);
  await expect(screenOf(page).getByText('Not found')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/House of client B|76,54,321/);
});

test('forex without a rate says so, and is never shown as zero', async ({ page, firm }) => {
  await addHolding(firm, 'forex', { name: 'Krona account', currency: 'ISK', foreignAmount: '5000' });
  await signIn(page, firm.client, '/assets?type=forex');
  await expect(page.getByRole('button', { name: 'Krona account' })).toContainText('No rate yet');
  await expect(screenOf(page)).not.toContainText('₹0.00');
});

test('a holding shows all its fields, offline too, and a fund leads to its performance', async ({ page, firm }) => {
  await addFund(firm, { transactions: [row('2026-01-05', 'buy', 100, 50)] });
  const meta = { policyNumber: 'DEMO-42', coverInr: '10000000', agentName: 'Demo Agent' };
  await addHolding(firm, 'insurance', { name: 'Term plan', meta });

  await signIn(page, firm.client, '/assets');
  await page.getByRole('button', { name: 'Kadamba Flexi Cap Fund' }).click();
  await page.getByRole('button', { name: 'See performance' }).click();
  await expect(page.getByRole('heading', { name: 'Fund performance' })).toBeVisible();

  await openTab(page, 'Assets');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Insurance' }).click();
  await page.getByRole('button', { name: 'Term plan' }).click();
  await expect(screenOf(page)).toContainText(/Policy numberDEMO-42Cover₹1,00,00,000.00Agent nameDemo Agent/);
  await expect(screenOf(page)).toContainText('Offline – showing data from');
});
