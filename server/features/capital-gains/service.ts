import { type IsoDate, today } from '@shared/dates';
import type { FileResponse } from '../../http/endpoint';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { tasksOf } from '../../platform/workers';
import { type Fund, listCapitalGains, replayFunds } from '../../valuation';
import { listHolders } from '../holders/queries';
import { loadFunds } from '../ledger/funds';
import { schemes } from '../navs/tables';
import type * as WorkbookTasks from './gains-workbook.worker';

const runTask = tasksOf<typeof WorkbookTasks>(import.meta.url, 'gains-workbook');

/** By holding. A scheme has a second ISIN for units whose dividends are reinvested. */
async function findIsins(db: Db, funds: readonly Fund[]): Promise<Map<string, string | null>> {
  const codes = funds.flatMap(({ schemeCode }) => schemeCode ?? []);
  const listed = await db.select().from(schemes).where(isOneOf(schemes.code, codes));
  return new Map(
    funds.map(({ id, schemeCode, rows }) => {
      const { isin = null, reinvestIsin = null } = listed.find(({ code }) => code === schemeCode) ?? {};
      const reinvests = rows.some(({ origin }) => origin === 'reinvest');
      return [id, reinvests ? (reinvestIsin ?? isin) : (isin ?? reinvestIsin)];
    }),
  );
}

export async function buildGainsWorkbook(
  db: Db,
  query: { clientId: string; holderId: string; financialYear?: string; asOf?: IsoDate },
): Promise<FileResponse> {
  const funds = await loadFunds(db, query.clientId);
  const gains = listCapitalGains(replayFunds(funds), { ...query, today: today() });
  const holder = (await listHolders(db, query.clientId)).find(({ id }) => id === query.holderId);
  const bytes = await runTask('writeGainsWorkbook', {
    gains,
    holderName: holder?.name ?? '',
    upTo: query.asOf ?? today(),
    isins: await findIsins(db, funds),
  });
  return { name: `capital-gains-${gains.financialYear}.xlsx`, content: Buffer.from(bytes) };
}
