/** Holdings and their rows, entered through the API. */
import { type ApiClient, ok } from './api-client';

type Staffed = { advisor: ApiClient; client: { id: string } };

export const row = (date: string, kind: string, units: number, nav: number, fields: object = {}): object => ({
  date,
  kind,
  units: String(units),
  nav: String(nav),
  amountInr: (units * nav).toFixed(2),
  ...fields,
});

export const addHolding = ({ advisor, client }: Staffed, type: string, fields: object = {}): Promise<any> =>
  ok(advisor.post('/holdings', { clientId: client.id, type, name: 'Kadamba Flexi Cap Fund', ...fields }));

interface FundFields {
  name?: string;
  holderId?: string;
  schemeCode?: string;
  meta?: object;
  transactions?: object[];
  /** By date. */
  navs?: Record<string, number | string>;
}

/** Gives the fund's id. */
export async function addFund(firm: Staffed, { transactions, navs, ...fields }: FundFields = {}): Promise<string> {
  const { id } = await addHolding(firm, 'mutual_fund', fields);
  const points = Object.entries(navs ?? {}).map(([date, nav]) => ({ date, nav: String(nav) }));
  if (navs) await ok(firm.advisor.post(`/holdings/${id}/navs`, { navs: points }));
  if (transactions) await ok(firm.advisor.post(`/holdings/${id}/transactions`, { transactions }));
  return id;
}
