/** Looks for a portfolio's headline figures on the client's own screen, in Chromium. */
import { chromium, type Page } from '@playwright/test';
import { formatPercent, formatRupees } from '@shared/format';
import ensureChromium, { chromiumOnPath } from '../../e2e/support/chromium';
import { PHONE } from '../../e2e/support/viewports';
import { PASSWORD, type Person } from '../../server/testing/firm';
import type { Expected, Outcome } from './expected';

const AMOUNTS = [
  'currentValueInr',
  'totalGainInr',
  'totalInvestedInr',
  'realizedGainInr',
  'unrealizedGainInr',
  'dividendsInr',
];
const PERCENTAGES = ['absoluteReturnPct', 'xirrPct'];

export async function withClientPage(client: Person, look: (page: Page) => Promise<void>): Promise<void> {
  ensureChromium();
  const browser = await chromium.launch({ executablePath: chromiumOnPath() });
  try {
    const page = await browser.newPage({ viewport: PHONE });
    await page.goto(client.url);
    await page.getByLabel('Email').fill(client.email);
    await page.getByLabel('Password').fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('tab', { name: 'Portfolio' }).waitFor();
    await look(page);
  } finally {
    await browser.close();
  }
}

export async function compareScreen(page: Page, expected: Expected): Promise<Outcome[]> {
  await page.getByRole('tab', { name: 'Portfolio' }).click();
  const screen = page.getByRole('main').filter({ hasText: 'Unrealized gain' });
  const shown = (await screen.textContent()) ?? '';

  const look = (figure: string, text: string): Outcome => {
    const matches = shown.includes(text);
    return { figure: `Portfolio screen ${figure}`, got: matches ? text : 'not shown', expected: text, matches };
  };
  return [
    ...AMOUNTS.map((figure) => look(figure, formatRupees(expected[figure]!))),
    ...PERCENTAGES.map((figure) => look(figure, formatPercent(expected[figure] ?? null))),
  ];
}
