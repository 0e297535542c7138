/** Invented schemes and NAVs, laid out as AMFI's files are. */
import type { NavImport } from '@shared/contracts/navs';
import { type ApiClient, ok } from './api-client';

export const DAILY_HEADER =
  'Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Net Asset Value;Date';

export interface ListedNav {
  code: string;
  name?: string;
  isin?: string;
  nav?: string;
  date?: string;
}

export function dailyNavFile(rows: ListedNav[], category = 'Equity Scheme - Flexi Cap Fund'): string {
  const lines = rows.map(
    ({ code, name = `Kadamba Fund ${code}`, isin = '-', nav = '10', date = '01-Jan-2010' }) =>
      `${code};${isin};-;${name};${nav};${date}`,
  );
  return [DAILY_HEADER, ' ', `Open Ended Schemes(${category})`, ' ', 'Kadamba Mutual Fund', ' ', ...lines].join('\r\n');
}

export const uploadNavs = (staff: ApiClient, rows: ListedNav[]): Promise<NavImport> =>
  ok(staff.upload('/navs/import', { name: 'NAVAll.txt', content: dailyNavFile(rows) }));
