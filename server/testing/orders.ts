/** Two invented fund houses, and a client who holds their schemes. */
import { addDays, today } from '@shared/dates';
import { MONTHS } from '@shared/format';
import { type ApiClient, ok } from './api-client';
import type { Firm } from './firm';
import { addFund, row } from './holdings';
import { dailyNavFile } from './nav-files';

export const ORDER_SCHEMES = {
  equity: { code: '940001', name: 'Tamal Mid Cap Fund - Direct Plan - Growth', nav: '100' },
  debt: { code: '940002', name: 'Tamal Short Duration Fund - Direct Plan - Growth', nav: '20' },
  elss: { code: '940003', name: 'Tamal Tax Saver Fund - Direct Plan - Growth', nav: '50' },
  gold: { code: '940004', name: 'Kesar Gold Fund - Direct Plan - Growth', nav: '25' },
};

/** Each is priced today. */
export async function listOrderSchemes(staff: ApiClient): Promise<void> {
  const [year, month, day] = today().split('-');
  const date = `${day}-${MONTHS[Number(month) - 1]}-${year}`;
  const { equity, debt, elss, gold } = ORDER_SCHEMES;
  for (const [scheme, category] of [
    [equity, 'Equity Scheme - Mid Cap Fund'],
    [debt, 'Debt Scheme - Short Duration Fund'],
    [elss, 'Equity Scheme - ELSS'],
    [gold, 'Other Scheme - FoF Domestic'],
  ] as const) {
    const content = dailyNavFile([{ ...scheme, date }], category).replace('Kadamba', scheme.name.split(' ')[0]!);
    await ok(staff.upload('/navs/import', { name: 'NAVAll.txt', content }));
  }
}

type Pair = Pick<Firm, 'advisor' | 'client'>;

/** 10,000 units that cost ₹60 each two years ago, and are worth ₹10 lakh. */
export const addEquityFund = (pair: Pair, fields: object = {}): Promise<string> =>
  addFund(pair, {
    name: ORDER_SCHEMES.equity.name,
    schemeCode: ORDER_SCHEMES.equity.code,
    meta: { folio: '77304823' },
    transactions: [row(addDays(today(), -730), 'buy', 10_000, 60)],
    ...fields,
  });

/** 100 units that are free and 300 that are locked in, at ₹50. */
export const addTaxSaver = (pair: Pair): Promise<string> =>
  addFund(pair, {
    name: ORDER_SCHEMES.elss.name,
    schemeCode: ORDER_SCHEMES.elss.code,
    transactions: [row(addDays(today(), -1200), 'buy', 100, 40), row(addDays(today(), -400), 'buy', 300, 45)],
  });
