import { expect, openTab, screenOf, signIn, submitSignIn, test } from './support';
import { storedText } from './support/storage';

const TODO = 'Sign the nomination form';
const storedSession = (page) => page.evaluate(() => JSON.parse(localStorage.session));

test.beforeEach(({ firm }) => firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO }));

test('an ended session returns to sign-in, wipes the cache, and resumes at the same screen', async ({ page, firm }) => {
  await signIn(page, firm.client, '/todos');
  await expect.poll(() => storedText(page)).toContain(TODO);
  await firm.client.post('/auth/logout', { refreshToken: (await storedSession(page)).refreshToken });

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/nomination|Token/);
  await submitSignIn(page, firm.client.email);
  await expect(screenOf(page).getByText(TODO)).toBeVisible();
});

test('a reply that arrives after sign-out is neither shown to the next user nor stored', async ({ page, firm }) => {
  const neighbour = await firm.addClient();
  const held = [];
  await page.route('**/api/todos', async (route) => held.push({ route, response: await route.fetch() }));
  await signIn(page, firm.client, '/more');
  await expect.poll(() => held.length).toBe(1);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, neighbour.email);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'To-dos' }).click();

  await expect.poll(() => held.length).toBe(2);
  for (const { route, response } of held) await route.fulfill({ response });
  await expect(screenOf(page).getByText('Nothing to do')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('/api/todos');
  expect(await storedText(page)).not.toContain(TODO);
});

test('two tabs renew their shared tokens once, and sign out together', async ({ page, context, firm }) => {
  await signIn(page, firm.client, '/todos');
  const other = await context.newPage();
  await other.goto('/todos');
  await expect(other.getByRole('checkbox', { name: TODO })).toBeVisible();
  const before = await storedSession(page);
  let renewals = 0;
  context.on('request', (request) => (renewals += Number(request.url().endsWith('/auth/refresh'))));

  await context.clock.setFixedTime(before.renewAt + 1000);
  await Promise.all([page.reload(), other.reload()]);
  await page.getByRole('checkbox', { name: TODO }).click();
  await expect(page.getByRole('checkbox', { name: TODO })).toBeChecked();
  await other.reload();
  await expect(other.getByRole('checkbox', { name: TODO })).toBeChecked();
  expect(renewals).toBe(1);
  expect((await storedSession(other)).refreshToken).not.toBe(before.refreshToken);

  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(other.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => storedText(other)).not.toContain(TODO);
});

test('signing out offline ends the sign-in on the server once it can be reached', async ({ page, context, firm }) => {
  await signIn(page, firm.client, '/more');
  const { refreshToken } = await storedSession(page);
  await context.setOffline(true);
  await expect(screenOf(page).getByText(/^Offline/)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => storedText(page)).not.toContain(refreshToken);
  expect((await firm.client.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('the upgrade from 0.1.0 erases its saved responses and keeps the sign-in', async ({ page, firm }) => {
  await signIn(page, firm.client, '/todos');
  await page.evaluate(() => localStorage.setItem('persist:cache', '{"queries":{"one":{"data":{"$columns":{}}}}}'));
  await page.reload();
  await expect(screenOf(page).getByText(TODO)).toBeVisible();
  expect(await storedText(page)).not.toContain('$columns');
});
