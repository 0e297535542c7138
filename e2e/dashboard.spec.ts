import { addHolding } from '../server/testing/holdings';
import { expect, openTab, screenOf, signIn, test } from './support';
import { addCheckFund } from './support/portfolio';

test('Acceptance check 1: new client, empty dashboard', async ({ page, firm }) => {
  await signIn(page, firm.client);
  await expect(screenOf(page).getByText('Your advisor has not added holdings yet.')).toBeVisible();
  await expect(screenOf(page).getByRole('button', { name: 'Net worth' })).toContainText('₹0.00');
});

test('the dashboard adds up net worth, says when it is incomplete, and opens each screen', async ({ page, firm }) => {
  await addCheckFund(firm);
  await addHolding(firm, 'real_estate', { name: 'Flat', currentValueInr: '5000000' });
  await addHolding(firm, 'liability', { name: 'Home loan', currentValueInr: '2000000' });
  await addHolding(firm, 'forex', { name: 'Travel money', currency: 'MNT', foreignAmount: '1000' });
  await signIn(page, firm.client);

  const card = (name: string | RegExp) => screenOf(page).getByRole('button', { name });
  await expect(card('Net worth')).toContainText('₹30,03,600.00');
  await expect(card('Net worth')).toContainText('Net worth is incomplete');
  await expect(card(/^Mutual funds/)).toContainText('+₹800.00');

  for (const [name, title] of [
    ['Net worth', 'Assets'],
    [/^Mutual funds/, 'Portfolio'],
    ['0 pending', 'Recommendations'],
    ['0 open', 'To-dos'],
    ['No review booked', 'Sessions'],
    ['No report yet', 'Reports'],
  ] as const) {
    await card(name).click();
    await expect(screenOf(page).getByRole('heading', { level: 1 })).toHaveText(title);
    await openTab(page, 'Dashboard');
  }
});
