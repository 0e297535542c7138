import { RECOMMENDATION, recommend } from '../server/testing/recommendations';
import { accessibilityFaults, expect, screenOf, signIn, test } from './support';

test('focus moves to a screen that opens, and returns to what opened it', async ({ page, firm }) => {
  await recommend(firm);
  await signIn(page, firm.client, '/advice');
  const card = screenOf(page).getByRole('button', { name: RECOMMENDATION.title });
  await card.press('Enter');
  await expect(screenOf(page).getByRole('heading', { name: 'Recommendation', exact: true })).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(card).toBeFocused();
  await expect(card).toHaveCSS('outline-style', 'solid');
});

test('a sheet holds the focus, ties an error to its field, and closes on Escape', async ({ page, firm }) => {
  const { id } = await recommend(firm);
  await signIn(page, firm.client, `/advice/${id}`);
  const reject = screenOf(page).getByRole('button', { name: 'Reject' });
  await reject.press('Enter');

  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Reject' }).press('Enter');
  await expect(sheet.getByLabel('Reason')).toHaveAccessibleDescription('Enter at least 5 characters.');
  expect(await accessibilityFaults(page)).toEqual([]);
  for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(reject).toBeFocused();
});

test('arrow keys move round a set of tabs', async ({ page, firm }) => {
  await signIn(page, firm.client, '/assets');
  await page.getByRole('tab', { name: 'Mutual funds' }).press('ArrowLeft');
  await page.keyboard.press('Space');
  await expect(page.getByRole('tab', { selected: true, name: 'Liabilities' })).toBeFocused();
});
