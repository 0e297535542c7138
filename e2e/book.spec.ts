import type { Page } from '@playwright/test';
import { addDays, today } from '../shared/dates';
import type { Firm } from '../server/testing/firm';
import { addFund, row } from '../server/testing/holdings';
import { uploadNavs } from '../server/testing/nav-files';
import { move, newAction } from '../server/testing/recommendations';
import { accessibilityFaults, DESK, expect, ok, PHONE, screenOf, signIn, test } from './support';

const NEEM = { code: '920001', name: 'Neem Large Cap Fund - Direct Plan - Growth' };
const rowsOf = (page: Page) => page.getByRole('rowgroup').getByRole('row');

async function fillBook(firm: Firm): Promise<void> {
  const { advisor } = firm;
  const date = addDays(today(), -1);
  await uploadNavs(advisor, [{ ...NEEM, date, nav: '50' }]);
  const client = await firm.addClient({ name: 'Asha Example' });
  await addFund(
    { advisor, client },
    { name: NEEM.name, schemeCode: NEEM.code, transactions: [row(date, 'buy', 100, 50)] },
  );
  await addFund(firm, { transactions: [row(date, 'buy', 30_000, 10)] });
  await ok(move(firm.execution, await newAction({ advisor, client }), 'failed', { note: 'The mandate has expired' }));
}

test('an advisor sorts the book, follows a count to where it is mended, and finds who holds a fund', async ({
  page,
  firm,
}) => {
  await page.setViewportSize(DESK);
  await fillBook(firm);
  await signIn(page, firm.advisor, '/clients');
  await expect(rowsOf(page)).toContainText([/Test client.*₹3,00,000/, /Asha Example.*₹5,000.*Failed action/]);
  await expect(screenOf(page)).toContainText('Under advice₹3.05L');
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.getByRole('button', { name: 'Value' }).click();
  await page.reload();
  await expect(rowsOf(page)).toContainText(['Asha Example', 'Test client']);

  const failed = page.getByRole('checkbox', { name: /Failed actions/ });
  await expect(screenOf(page).getByRole('checkbox')).toHaveCount(1);
  await failed.click();
  await expect(rowsOf(page)).toHaveCount(1);
  await page.getByRole('link', { name: /Asha Example/ }).click();
  await expect(page).toHaveURL(/\/board\?.*actionStatus=failed/);

  await page.goto('/clients');
  await page.getByLabel('Search by name, email, folio or fund').fill('neem');
  await expect(rowsOf(page)).toContainText(['Asha Example']);
  await page.getByRole('button', { name: /Who holds Neem Large Cap/ }).click();
  await expect(page.getByRole('table', { name: 'Holders' })).toContainText(/Asha Example.*₹5,000.*100\.000/);
});

test("on a phone the book is a list, and an admin sees only each advisor's total", async ({ page, firm }) => {
  await page.setViewportSize(PHONE);
  await fillBook(firm);
  await signIn(page, firm.advisor, '/clients');
  await page.getByRole('button', { name: /Asha Example.*₹5,000/ }).click();
  await expect(page.getByRole('heading', { name: 'Workspace' })).toBeVisible();

  await signIn(page, firm.admin, '/clients');
  await expect(screenOf(page)).toContainText(/Test advisor2 clients₹3,05,000/);
});
