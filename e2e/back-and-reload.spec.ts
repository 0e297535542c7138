import { DESK, expect, openTab, screenOf, signIn, test } from './support';

test.use({ viewport: DESK });

const shows = (page, name) => expect(page.getByRole('heading', { name, exact: true, level: 1 })).toBeVisible();
const tap = (page, name) => screenOf(page).getByRole('button', { name }).click();

test('the browser’s Back and Forward retrace steps across tabs', async ({ page, firm }) => {
  await signIn(page, firm.advisor, '/market');
  await tap(page, 'FX rates');
  await expect(page).toHaveURL(/market\/fx$/);
  await openTab(page, 'Clients');
  await expect(page).toHaveURL(/clients$/);
  await openTab(page, 'Market data');
  await expect(page).toHaveURL(/market\/fx$/);

  for (const [move, title] of [
    ['goBack', 'Clients'],
    ['goBack', 'FX rates'],
    ['goBack', 'Market data'],
    ['goForward', 'FX rates'],
    ['goForward', 'Clients'],
  ]) {
    await page[move]();
    await shows(page, title);
  }
});

test('after a reload, both the browser’s Back and the screen’s go up one step', async ({ page, firm }) => {
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await tap(page, 'Reports');
  await tap(page, 'New report');
  await expect(page).toHaveURL(/reports\/new$/);
  await page.reload();
  await shows(page, 'New report');

  await page.goBack();
  await shows(page, 'Reports');
  await page.goForward();
  await shows(page, 'New report');
  await tap(page, 'Cancel');
  await shows(page, 'Reports');
  await tap(page, 'Back');
  await shows(page, 'Workspace');
  await expect(page).toHaveURL(new RegExp(`${firm.client.id}$`));
});
