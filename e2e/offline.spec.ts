import { addFund, row } from '../server/testing/holdings';
import { appFilesKept, expect, openTab, screenOf, signIn, test } from './support';
import { publishReport } from './support/reports';
import { storedText } from './support/storage';

const TODO = 'Sign the nomination form';
const OUTAGE = { status: 503, json: { message: 'The database is not available.' } };

test('the app opens offline after a reload, on the main tabs and what More leads to', async ({
  page,
  context,
  firm,
}) => {
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO });
  await signIn(page, firm.client, '/more');
  await appFilesKept(page);
  await expect.poll(() => storedText(page)).toContain(TODO);
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await page.goto('/todos');
  await expect(screenOf(page).getByText(TODO)).toBeVisible();
  await expect(page.getByRole('checkbox', { disabled: false })).toHaveCount(0);
  for (const tab of ['Dashboard', 'Portfolio', 'Assets', 'Advice', 'More']) {
    await openTab(page, tab);
    await expect(screenOf(page).getByText(/^Offline – showing data from .* IST$/)).toBeVisible();
  }

  await context.setOffline(false);
  await expect(page.getByRole('checkbox', { name: TODO })).toBeEnabled();
  await expect(screenOf(page).getByText(/^Offline/)).toBeHidden();
});

test('a relaunch shows saved data without waiting for the network', async ({ page, firm }) => {
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO });
  await signIn(page, firm.client, '/todos');
  await expect.poll(() => storedText(page)).toContain(TODO);
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expect(screenOf(page).getByText(TODO)).toBeVisible();
});

test('a failed read offers Retry', async ({ page, firm }) => {
  await page.route('**/api/todos*', (route) => route.fulfill(OUTAGE));
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/todos`);
  await expect(screenOf(page).getByText('This didn’t load')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();
  await expect(screenOf(page).getByText('No to-dos yet')).toBeVisible();
});

test('a save whose answer is lost keeps its text, and Retry makes one record', async ({ page, firm }) => {
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/todos`);
  await page.getByRole('button', { name: 'New to-do' }).click();
  await page.getByLabel('What to do').fill(TODO);
  await page.route('**/api/todos', (route) => route.fetch().then(() => route.fulfill(OUTAGE)), { times: 1 });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText(OUTAGE.json.message);
  await expect(page.getByLabel('What to do')).toHaveValue(TODO);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await firm.client.get('/todos')).body.items).toHaveLength(1);
});

test('a write reloads a list that was restored from the device, but not a client’s figures', async ({ page, firm }) => {
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO });
  await signIn(page, firm.client, '/todos');
  await expect.poll(() => storedText(page)).toContain(TODO);
  await Promise.all([page.reload(), page.waitForResponse('**/api/portfolio/performance*')]);
  const requested: string[] = [];
  page.on('request', (request) => requested.push(new URL(request.url()).pathname));

  await page.getByRole('checkbox', { name: TODO }).click();
  await expect(page.getByRole('checkbox', { name: TODO })).toBeChecked();
  await expect.poll(() => requested).toContain('/api/me/dashboard');
  expect(requested.filter((path) => path.startsWith('/api/portfolio'))).toEqual([]);
});

test('signing in takes at most 15 calls, and a fund that was seen opens offline in every range', async ({
  page,
  firm,
}) => {
  await addFund(firm, {
    transactions: [row('2026-01-05', 'buy', 100, 50)],
    navs: { '2026-01-05': 50, '2026-03-02': 60 },
  });
  await publishReport(firm, 'Latest plan', '2026-06-30');
  const calls: string[] = [];
  page.on('request', (request) => calls.push(...(request.url().match(/\/api\/.*/) ?? [])));
  const lastFetchedAhead = page.waitForEvent('requestfinished', (request) => request.url().includes('pdf.worker'));
  await signIn(page, firm.client, '/portfolio');
  await lastFetchedAhead;
  expect(calls.length, calls.join('\n')).toBeLessThanOrEqual(15);

  await screenOf(page).getByText('Kadamba Flexi Cap Fund', { exact: true }).click();
  await expect.poll(async () => (await storedText(page)).match(/saved:\/api\/funds/g)?.length).toBe(5);
  await appFilesKept(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(screenOf(page).getByText('100.000 units at ₹50.0000')).toBeVisible();
  await page.getByRole('tab', { name: '1M' }).click();
  await expect(screenOf(page).getByText('Gain since 2 Feb 2026')).toBeVisible();
});
