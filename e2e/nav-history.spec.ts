import { addFund, row } from '../server/testing/holdings';
import { uploadNavs } from '../server/testing/nav-files';
import { accessibilityFaults, expect, screenOf, signIn, test } from './support';
import { chartOf, figure } from './support/portfolio';

test('a range that lacks NAV history has no gain, names the fund and draws the stretch as unknown', async ({
  page,
  firm,
}) => {
  const scheme = { code: '990701', name: 'Tamarind Mid Cap Fund' };
  await uploadNavs(firm.advisor, [{ ...scheme, date: '2026-08-21', nav: '100' }]);
  await addFund(firm, {
    name: scheme.name,
    schemeCode: scheme.code,
    transactions: [row('2019-01-07', 'buy', 100, 41)],
  });
  await signIn(page, firm.client, '/portfolio?range=1M');

  await expect(screenOf(page).getByText('Tamarind Mid Cap Fund has no NAV for 21 Jul 2026')).toBeVisible();
  await expect(figure(page, 'Gain since 21 Jul 2026')).toContainText('—');
  await chartOf(page).press('Home');
  await expect(chartOf(page)).toHaveAttribute('aria-valuetext', /Value Unknown/);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('the bridge has a line for the gain that an opening balance brought in', async ({ page, firm }) => {
  const opening = row('2026-08-03', 'buy', 5000, 236.539, { origin: 'transfer', amountInr: '300000' });
  await addFund(firm, { transactions: [opening], navs: { '2026-08-21': 236.588 } });
  await signIn(page, firm.client, '/portfolio?range=All');
  await figure(page, 'What changed?').click();
  await expect(figure(page, 'Gain brought in')).toContainText('+₹8,82,695.00');
  await expect(figure(page, 'Gain while held here')).toContainText('+₹245.00');
});

test('an advisor settles a halved NAV as a change of face value', async ({ page, firm }) => {
  await addFund(firm, { transactions: [row('2026-01-01', 'buy', 100, 100)], navs: { '2026-01-05': 51 } });
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await expect(figure(page, 'Check NAVs')).toBeVisible();
  await page.goto('/market');
  await figure(page, 'NAV leaps').click();
  await figure(page, 'Unexplained').click();
  await page.getByRole('radio', { name: 'A change of face value' }).click();
  await page.getByLabel('Face value before').fill('10');
  await page.getByLabel('Face value after').fill('20');
  await page.getByRole('button', { name: 'Save answer' }).click();
  await expect(page.getByText('This change would not take the NAV')).toBeVisible();
  await page.getByLabel('Face value after').fill('5');
  await page.getByRole('button', { name: 'Save answer' }).click();

  await expect(figure(page, 'A change of face value')).toContainText('Answered');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(screenOf(page).getByText('Value in doubt')).toBeHidden();
  expect(await accessibilityFaults(page)).toEqual([]);
});
