import type { Locator, Page } from '@playwright/test';
import type { Firm } from '../../server/testing/firm';
import { addFund, row } from '../../server/testing/holdings';
import { screenOf } from '.';

export const BUY = row('2026-01-05', 'buy', 100, 50);
export const SELL = row('2026-02-02', 'sell', 40, 55);

/** The fund of the acceptance checks: bought at a NAV of 50, and now at 60. */
export const addCheckFund = (firm: Firm, transactions = [BUY, SELL]): Promise<string> =>
  addFund(firm, { transactions, navs: { '2026-01-05': 50, '2026-03-02': 60 } });

/** A figure that explains itself, by its label and then its value. */
export const figure = (page: Page, words: string): Locator => screenOf(page).getByRole('button', { name: words });

export const chartOf = (page: Page): Locator => screenOf(page).getByRole('slider');
