/** Statements of invented funds, and what importing them leaves behind. */
import { type ApiClient, ok, type Reply } from './api-client';
import type { Firm } from './firm';
import { uploadNavs } from './nav-files';

export const TEMPLATE_HEADER = 'Date,Scheme Code,Scheme Name,Folio,Type,Units,NAV,Amount';

export const SCHEMES = {
  A: { code: '900001', name: 'Kadamba Flexi Cap Fund - Direct Plan - Growth', isin: 'INF000K01011' },
  B: { code: '900002', name: 'Kadamba Flexi Cap Fund - Regular Plan - Growth', isin: 'INF000K01029' },
  C: { code: '900003', name: 'Palash Liquid Fund - Direct Plan - IDCW', isin: 'INF000P01010' },
};

export const listSchemes = (staff: ApiClient): Promise<unknown> => uploadNavs(staff, Object.values(SCHEMES));

/** Our template, from rows such as `2025-01-06 A Purchase,100,50,5000`. `A:77` names a folio. */
export function statementOf(...rows: string[]): string {
  const lines = rows.map((row) => {
    const [, date, fund, folio = '11/1', rest] = /^(\S+) (\w)(?::(\S*))? (.*)$/.exec(row) ?? [];
    const { code, name } = SCHEMES[fund as keyof typeof SCHEMES];
    return [date, code, name, folio, rest].join();
  });
  return [TEMPLATE_HEADER, ...lines].join('\n');
}

/** The same with the column by which a registrar's file is known. */
export const registrarsStatementOf = (...rows: string[]): string =>
  statementOf(...rows.map((row) => `${row},P01`)).replace('Amount', 'Amount,Product Code');

type Content = string | Uint8Array;

/** An advisor at work on one client's statements. */
export class StatementImporter {
  constructor(
    readonly advisor: ApiClient,
    readonly client: ApiClient & { id: string },
  ) {}

  static async forNewClient(firm: Firm): Promise<StatementImporter> {
    return new StatementImporter(firm.advisor, await firm.addClient());
  }

  /** Tests give many clients one folio, so that is confirmed unless `sharedFolios` says otherwise. */
  send(content: Content, commit: boolean, settlements?: object, name = 'statement.csv', fields = {}): Promise<Reply> {
    const path = `/statements/import?clientId=${this.client.id}&commit=${commit}`;
    const said = JSON.stringify({ sharedFolios: 'import', ...settlements });
    return this.advisor.upload(path, { name, content }, { settlements: said, ...fields });
  }

  preview = (content: Content, settlements?: object): Promise<any> => ok(this.send(content, false, settlements));
  commit = (content: Content, settlements?: object): Promise<any> => ok(this.send(content, true, settlements));
  undo = (importId: string): Promise<Reply> => this.advisor.delete(`/statements/imports/${importId}`);
  portfolio = (): Promise<any> => ok(this.client.get('/portfolio/performance?range=All'));

  /** Every stored row, oldest first in each fund, as `2025-01-06 buy sip 100.000 5000.00`. */
  async ledger(): Promise<string[]> {
    const lines: string[] = [];
    for (const { id } of (await ok(this.client.get('/holdings?type=mutual_fund'))).items) {
      for (const row of (await ok(this.client.get(`/funds/${id}/transactions?limit=200`))).items.reverse()) {
        const parts = [row.date, row.kind, row.cause ?? row.origin, row.units, row.amountInr];
        if (!row.implied) lines.push([...parts, ...(row.reversedOn ? ['reversed'] : [])].join(' '));
      }
    }
    return lines;
  }
}
