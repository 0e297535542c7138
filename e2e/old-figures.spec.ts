import { addFund, addHolding, row } from '../server/testing/holdings';
import { recommend } from '../server/testing/recommendations';
import { expect, ok, openTab, screenOf, signIn, test } from './support';
import { storedText } from './support/storage';

const BAD_GATEWAY = { status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' };
const FUND = { transactions: [row('2026-01-05', 'buy', 100, 50)], navs: { '2026-01-05': 50, '2026-03-02': 60 } };

const banner = (page) => screenOf(page).getByText(/^Can’t refresh – data from .+ IST$/);
const addFlat = (firm, currentValueInr) => addHolding(firm, 'real_estate', { name: 'Flat', currentValueInr });
const nextRefresh = (page) => page.clock.fastForward(31_000);

test.beforeEach(({ page }) => page.clock.install());

test('behind a proxy that answers 502, saved figures are dated, and recover unasked', async ({ page, firm }) => {
  await addFlat(firm, '500000');
  await signIn(page, firm.client);
  await expect.poll(() => storedText(page)).toContain('netWorthInr');
  await addFlat(firm, '200000');

  await page.route('**/api/**', (route) => route.fulfill(BAD_GATEWAY));
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(screenOf(page)).toContainText('₹5,00,000');

  await page.unrouteAll();
  await page.clock.fastForward(5000);
  await expect(screenOf(page)).toContainText('₹7,00,000');
  await expect(banner(page)).toBeHidden();
});

test('a refresh that hangs dates the screen, even for one of its lesser reads', async ({ page, firm }) => {
  await addFund(firm, FUND);
  await signIn(page, firm.client, '/portfolio');
  await expect.poll(() => storedText(page)).toContain('/api/sips');
  const held = [];
  await page.route('**/api/sips', (route) => held.push(route));
  await nextRefresh(page);
  await expect.poll(() => held.length).toBe(1);
  await page.clock.fastForward(4000);
  await expect(banner(page)).toBeVisible();

  await held[0].continue();
  await expect(banner(page)).toBeHidden();
});

test('an open Dashboard, Portfolio or recommendation updates by itself', async ({ page, firm }) => {
  await addFund(firm, FUND);
  const { id, title } = await recommend(firm);
  await signIn(page, firm.client);
  await expect(screenOf(page)).toContainText('₹6,000');
  await addFlat(firm, '500000');
  await nextRefresh(page);
  await expect(screenOf(page)).toContainText('₹5,06,000');

  await openTab(page, 'Portfolio');
  await expect(screenOf(page)).toContainText('Funds · 1');
  await addFund(firm, { ...FUND, name: 'Chinar Value Fund' });
  await nextRefresh(page);
  await expect(screenOf(page)).toContainText('₹12,000');

  await page.goto(`/advice/${id}`);
  await page.waitForLoadState('networkidle');
  await expect(screenOf(page)).toContainText(title);
  await ok(firm.advisor.patch(`/recommendations/${id}`, { amountInr: '900000' }));
  await nextRefresh(page);
  await expect(screenOf(page)).toContainText('₹9,00,000');
});

test('a changed name or role reaches an open app', async ({ page, firm }) => {
  await signIn(page, firm.scheduling, '/more');
  await ok(firm.admin.patch(`/users/${firm.scheduling.id}`, { name: 'Renamed Person' }));
  await nextRefresh(page);
  await expect(screenOf(page)).toContainText('Renamed Person');

  await ok(
    firm.admin.patch(`/users/${firm.scheduling.id}`, { role: 'advisor', teamEmail: null, confirmLastMember: true }),
  );
  await nextRefresh(page);
  await expect(page.getByRole('tab', { name: 'Clients' })).toBeVisible();
});

test('a range that fails to load says so, and no other range stands in for it', async ({ page, firm }) => {
  await addFund(firm, FUND);
  await page.route('**/api/portfolio/performance?range=1M', (route) => route.fulfill(BAD_GATEWAY));
  await signIn(page, firm.client, '/portfolio');
  await page.getByRole('tab', { name: '1M' }).click();
  await expect(screenOf(page).getByText('This didn’t load')).toBeVisible();
  await expect(screenOf(page)).not.toContainText('₹');

  await page.getByRole('button', { name: 'Show 1Y instead' }).click();
  await expect(page.getByRole('tab', { name: '1Y', selected: true })).toBeVisible();
  await expect(banner(page)).toBeHidden();
});
