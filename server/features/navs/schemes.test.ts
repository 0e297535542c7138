import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';

const server = await startTestServer();
const { admin, advisor, client, execution } = await server.newFirm();

await uploadNavs(advisor, [
  { code: '1', name: 'Kadamba Flexi Cap Fund', date: '2015-01-01' },
  { code: '2', name: 'Kadamba Flexi Cap Fund - Direct Plan - Growth', isin: 'INF000K01011', date: today() },
  { code: '3', name: 'Palash Flexicap Fund - Regular Plan', date: addDays(today(), -7) },
  { code: '4', name: 'Palash Liquid Fund', date: addDays(today(), -8) },
]);

test.each([
  ['kadamba', ['2', '1']],
  ['FLEXICAP direct', ['2']],
  ['cap flexi palash', ['3']],
  ['3', ['3']],
  ['inf000k01011', ['2']],
  ['%', []],
  ['', []],
])('searching for “%s” lists open schemes first', async (words, codes) => {
  const { items } = await ok(execution.get(`/schemes?q=${encodeURIComponent(words)}`));
  expect(items.map(({ schemeCode }) => schemeCode)).toEqual(codes);
});

test("stale schemes are those that the caller's clients still hold", async () => {
  const funds = await server.db
    .insert(holdings)
    .values(
      ['1', '3', '4'].map((schemeCode) => ({
        clientId: client.id,
        holderId: client.id,
        type: 'mutual_fund',
        name: 'F',
        schemeCode,
      })),
    )
    .returning();
  const row = { date: '2015-01-01', units: '1', nav: '10', amountInr: '10' };
  const buys = funds.map(({ id }) => ({ ...row, holdingId: id, kind: 'buy' }));
  await server.db.insert(fundTransactions).values([...buys, { ...buys[0], kind: 'sell' }]);

  const staleSchemes = [{ schemeCode: '4', name: 'Palash Liquid Fund', navDate: addDays(today(), -8) }];
  expect(await ok(advisor.get('/navs/status'))).toEqual({ schemes: 4, latestDate: today(), staleSchemes });
  expect(await uploadNavs(admin, [{ code: '5' }])).toMatchObject({ staleSchemes });
  expect((await ok((await server.newFirm()).advisor.get('/navs/status'))).staleSchemes).toEqual([]);
});
