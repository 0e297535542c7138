import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addDays, today } from '@shared/dates';
import { addFund, row } from '../server/testing/holdings';
import { accessibilityFaults, expect, ok, openTab, screenOf, signIn, test } from './support';
import { addCheckFund, chartOf, figure } from './support/portfolio';

const ask = (page: Page, question: string) => screenOf(page).getByRole('button', { name: question }).click();

async function inEachView(page: Page, check: () => Promise<void>) {
  const back = page.getByRole('button', { name: 'Back to Portfolio' });
  for (const view of [
    'Kadamba Flexi Cap Fund ₹',
    'What changed?',
    'How does it compare?',
    'Allocation',
    'Capital gains',
    'Does it match',
  ]) {
    await ask(page, view);
    await expect(back).toBeVisible();
    await expect(screenOf(page).getByRole('progressbar')).toHaveCount(0);
    await check();
    await back.click();
  }
}

test.beforeEach(async ({ page, firm }) => {
  await addCheckFund(firm);
  await addFund(firm, {
    name: 'Amaltas Fund',
    transactions: [row('2026-01-05', 'buy', 100, 10)],
    navs: { '2026-03-02': 9 },
  });
  await signIn(page, firm.client, '/portfolio');
});

test('what changed: a bridge that adds up, and the funds behind it', async ({ page }) => {
  await ask(page, 'What changed?');
  for (const step of [
    'Opening value ₹0.00',
    'Money in +₹6,000.00',
    'Money out −₹2,200.00',
    'Gain +₹700.00',
    'Closing value ₹4,500.00',
  ]) {
    await expect(figure(page, step)).toBeVisible();
  }
  await expect(figure(page, 'Amaltas Fund')).toContainText('−₹100');

  await page.getByRole('tab', { name: '1M' }).click();
  await expect(figure(page, 'Opening value')).toContainText('₹4,300.00');
});

test('is it any good: the firm picks a benchmark, and the client sees the difference', async ({ page, firm }) => {
  const uploadNav = (nav: number, day: string) => {
    const content =
      'Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Net Asset Value;Date\n' +
      `990501;-;-;Tamarind Index Fund - Growth;${nav};${day}\n`;
    return ok(firm.advisor.upload('/navs/import', { name: 'NAVAll.txt', content }));
  };
  await uploadNav(100, '02-Feb-2026');
  await uploadNav(110, '02-Mar-2026');

  await signIn(page, firm.advisor, '/market/benchmark');
  await screenOf(page)
    .getByRole('button', { name: /^Choose/ })
    .click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('tamarind');
  await page.getByRole('dialog').getByText('Tamarind Index Fund').click();
  await expect(screenOf(page).getByText('AMFI code 990501')).toBeVisible();

  await signIn(page, firm.client, '/portfolio');
  await ask(page, 'How does it compare?');
  await expect(screenOf(page).getByText('The benchmark doesn’t cover this range')).toBeVisible();
  await page.getByRole('tab', { name: '1M' }).click();
  await expect(figure(page, 'Behind the benchmark')).toContainText('−₹230.00');
  await expect(figure(page, 'Time-weighted return')).toContainText('+4.65%');
  await expect(chartOf(page)).toHaveAttribute('aria-valuetext', /Your funds ₹4,500.00. Benchmark ₹4,730.00/);
  // The two are level until the last day, so their lines would coincide.
  await expect(chartOf(page)).toHaveAccessibleName(/Difference goes from ₹0.00 on 2 Feb 2026 to −₹230.00/);
  await ask(page, 'Chart both values');
  await expect(chartOf(page)).toHaveAccessibleName(/Your funds goes from ₹4,300.00/);
});

test('where is it: a share unfolds into its funds', async ({ page }) => {
  await ask(page, 'Allocation');
  await page.getByRole('tab', { name: 'Fund house' }).click();
  await ask(page, '100.00%');
  await ask(page, 'Amaltas Fund');
  await expect(figure(page, 'Current value')).toContainText('₹900.00');
});

test('what did I book: each sale at both costs, in the CSV', async ({ page }) => {
  await ask(page, 'Capital gains');
  await ask(page, 'Download');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'One row for each sale' }).click();
  expect((await download).suggestedFilename()).toBe('realized-gains-2025-26.csv');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('2200.00,2000.00,200.00');
});

test('does it match my statement: the portfolio as of an earlier day', async ({ page }) => {
  await ask(page, 'Does it match my statement?');
  await page.getByLabel('Statement date', { exact: true }).fill(addDays(today(), 1));
  await expect(screenOf(page).getByRole('alert')).toContainText('today');
  await page.getByLabel('Statement date', { exact: true }).fill('2026-01-31');
  await expect(figure(page, 'Kadamba Flexi Cap Fund')).toContainText('Units100.000');
  await expect(screenOf(page).getByRole('button', { name: /^FIFO cost/ })).toContainText('₹6,000.00');

  await ask(page, 'Open the portfolio on that day');
  await expect(screenOf(page).getByText('As of 31 Jan 2026.')).toBeVisible();
  await page.reload();
  await expect(figure(page, 'Value on 31 Jan 2026')).toContainText('₹6,000.00');
  await ask(page, 'Show latest');
  await expect(figure(page, 'Current value')).toContainText('₹4,500.00');
});

test('one tap hides every amount, in axes, sentences and labels too', async ({ page }) => {
  // A NAV is public, and is the only rupee figure with four decimals.
  const amount = /₹\d(?![\d,]*\.\d{4})|\d\.\d{3}(?!\d)/;
  const markup = async () =>
    (await page.locator('body').innerHTML()).replace(/<(path|circle|line)[^>]*>|style="[^"]*"/g, '');
  const expectNoAmount = async () => expect(await markup()).not.toMatch(amount);

  await expect.poll(markup).toMatch(amount);
  await ask(page, 'Hide amounts');
  await expect(figure(page, 'Current value')).toContainText('₹••••');
  await ask(page, 'Unrealized gain');
  await expect(page.getByRole('dialog')).toContainText('worth ₹•••• and cost ₹••••');
  await expectNoAmount();
  await page.getByRole('button', { name: 'Close' }).click();

  await inEachView(page, expectNoAmount);
  await openTab(page, 'Dashboard');
  await expect(figure(page, 'Net worth')).toContainText('₹••••');
  await expectNoAmount();
  await ask(page, 'Show amounts');
  await expect(figure(page, 'Net worth')).toContainText('₹4,500.00');
});

test('no view has a serious accessibility fault', async ({ page }) => {
  const expectNoFault = async () => expect(await accessibilityFaults(page)).toEqual([]);
  await expect(chartOf(page)).toBeVisible();
  await expectNoFault();
  await inEachView(page, expectNoFault);
  await openTab(page, 'Dashboard');
  await expect(figure(page, 'Net worth')).toBeVisible();
  await expectNoFault();
});
