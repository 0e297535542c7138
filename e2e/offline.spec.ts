import { appFilesKept, expect, openTab, screenOf, signIn, test } from './support';

const TODO = 'Sign the nomination form';
const OUTAGE = { status: 503, json: { message: 'The database is not available.' } };

test('the app opens offline after a reload, on screens that were never visited', async ({ page, context, firm }) => {
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO });
  await signIn(page, firm.client);
  await appFilesKept(page);
  await page.waitForFunction(() => localStorage['persist:cache']?.includes('nomination'));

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
  await page.waitForFunction(() => localStorage['persist:cache']?.includes('nomination'));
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
  const figures: string[] = [];
  page.on('request', (request) => figures.push(...(request.url().match(/\/api\/portfolio.*/) ?? [])));
  await signIn(page, firm.client, '/todos');
  // Any figure that was not saved yet would be fetched ahead after the reload, and look like the write's doing.
  await expect
    .poll(async () => {
      const saved = await page.evaluate(() => localStorage['persist:cache'] ?? '');
      return ['nomination', '/api/portfolio/gains', ...figures].filter((part) => !saved.includes(part));
    })
    .toEqual([]);
  await page.reload();
  await page.waitForLoadState('networkidle');
  const requested: string[] = [];
  page.on('request', (request) => requested.push(new URL(request.url()).pathname));

  await page.getByRole('checkbox', { name: TODO }).click();
  await expect(page.getByRole('checkbox', { name: TODO })).toBeChecked();
  expect(requested).toContain('/api/me/dashboard');
  expect(requested.filter((path) => path.startsWith('/api/portfolio'))).toEqual([]);
});
