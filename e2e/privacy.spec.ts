import { addPerson } from '../server/testing/firm';
import { addFund, addHolding, row } from '../server/testing/holdings';
import { recommend } from '../server/testing/recommendations';
import { expect, ok, openTab, screenOf, signIn, test } from './support';
import { publishReport, reportPage } from './support/reports';
import { savedPdfs, storedText } from './support/storage';

const TODO = 'Sign the nomination form';

const wakeUp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a moved client’s records leave the old advisor’s app, and going offline brings none back', async ({
  page,
  firm,
}) => {
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO });
  await addHolding(firm, 'real_estate', { name: 'Lake flat', currentValueInr: '500000' });
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await expect(screenOf(page).getByText('Lake flat')).toBeVisible();
  await screenOf(page).getByRole('button', { name: 'To-dos' }).click();
  await expect(screenOf(page).getByText(TODO)).toBeVisible();

  const colleague = await addPerson(firm.admin, 'advisor');
  await ok(firm.admin.patch(`/users/${firm.client.id}`, { advisorId: colleague.id }));
  await wakeUp(page);
  await expect(screenOf(page).getByText('Not found')).toBeVisible();
  // The screens beneath are still in the page.
  await expect(page.locator('body')).not.toContainText(/Lake flat|Test client/);

  await page.route(/\/api\/(?!health)/, (route) => route.abort());
  // A wake-up joins a read that is still in flight, which the route would not stop.
  await expect.poll(() => wakeUp(page).then(() => screenOf(page).innerText())).toContain('This didn’t load');
  await expect(page.locator('body')).not.toContainText(TODO);
});

test('a record that is gone is erased from its client’s device', async ({ page, firm }) => {
  const { id, title } = await recommend(firm);
  await signIn(page, firm.client, `/advice/${id}`);
  await expect.poll(() => storedText(page)).toContain(`/api/recommendations/${id}`);
  await ok(firm.advisor.delete(`/recommendations/${id}`));
  await wakeUp(page);
  await expect(screenOf(page).getByText('Not found')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(title);
});

test('a browser stores none of what staff read, PDFs included', async ({ page, firm }) => {
  const { id } = await publishReport(firm, 'Latest plan', '2026-06-30');
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/reports/${id}`);
  await expect(reportPage(page, 'Page 1 of 1')).toContainText('Inside: Latest plan');
  await page.waitForLoadState('networkidle');
  expect(await storedText(page)).not.toContain(firm.client.id);
  expect(await savedPdfs(page)).toBe(0);
});

test('Hide amounts covers the advisor’s words, but not what the client is asked to approve', async ({ page, firm }) => {
  const words = { title: 'Move ₹1,50,000 to debt', rationale: 'It keeps Rs 75000 of your 4.5 lakh safe until 2029.' };
  await recommend(firm, { ...words, amountInr: '150000' });
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: 'Pay the 18,400 premium' });
  await signIn(page, firm.client, '/portfolio');
  await page.getByRole('button', { name: 'Hide amounts' }).click();

  await openTab(page, 'More');
  await screenOf(page).getByRole('button', { name: 'To-dos' }).click();
  await expect(page.getByRole('checkbox', { name: 'Pay the •••• premium' })).toBeVisible();
  await openTab(page, 'Advice');
  await screenOf(page).getByRole('button', { name: 'Move ₹•••• to debt' }).click();
  await expect(screenOf(page)).toContainText('It keeps Rs •••• of your •••• safe until 2029.');
  expect(await page.locator('#root').innerHTML()).not.toMatch(/1,50,000|75000|4\.5 lakh|18,400/);

  await screenOf(page).getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('dialog')).toContainText('₹1,50,000.00 ·');
});

test('Hide amounts covers the average cost, in its tile and on the NAV chart', async ({ page, firm }) => {
  const transactions = [row('2026-01-05', 'buy', 100, 50), row('2026-02-02', 'buy', 100, 55)];
  await addFund(firm, { transactions, navs: { '2026-01-05': 50, '2026-03-02': 60 } });
  await signIn(page, firm.client, '/portfolio');
  await screenOf(page).getByText('Kadamba Flexi Cap Fund', { exact: true }).click();
  await page.getByRole('button', { name: 'Chart the NAV' }).click();
  await expect(screenOf(page)).toContainText('₹52.5000');

  await screenOf(page).getByRole('button', { name: 'Hide amounts' }).click();
  await expect.poll(() => screenOf(page).innerHTML()).not.toContain('52.5000');
  await expect(screenOf(page)).toContainText('₹60.0000');
});

test('the holding form says that the client reads its notes', async ({ page, firm }) => {
  const { id } = await addHolding(firm, 'real_estate', { name: 'Lake flat', currentValueInr: '500000' });
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/holdings/${id}`);
  await expect(screenOf(page).getByText('The client can read these notes.')).toBeVisible();
});
