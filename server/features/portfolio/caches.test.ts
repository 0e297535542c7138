/** Most writes here go straight to the database, as another server's or a restore's would. */
import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, fromIndianTime, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { signIn } from '../../testing/firm';
import { addFund, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';
import { holdingNavs, holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { loadFundsFromInfos } from '../ledger/funds';
import { readFundInfos } from '../ledger/fund-queries';
import { loadFundValues } from './service';

const server = await startTestServer();
const { db } = server;
afterEach(() => vi.useRealTimers());

const BUY = row('2026-01-05', 'buy', 100, 50);
const performanceOf = (client, query = '') => ok(client.get(`/portfolio/performance${query}`));
const valueOf = async (client, query?) => (await performanceOf(client, query)).currentValueInr;
const setUnits = (on, fund, units) =>
  on.update(fundTransactions).set({ units }).where(eq(fundTransactions.holdingId, fund));

test("every change to a fund's rows, own NAVs or name shows in the next read", async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm, { transactions: [BUY] });
  const other = await addFund(firm, { navs: { '2026-01-05': 10 } });
  const ofFund = eq(holdingNavs.holdingId, fund);
  for (const [change, value] of [
    [setUnits(db, fund, '200'), '10000.00'],
    [db.insert(holdingNavs).values({ holdingId: fund, date: '2026-02-01', nav: '60' }), '12000.00'],
    [db.update(holdingNavs).set({ nav: '70' }).where(ofFund), '14000.00'],
    [db.delete(holdingNavs).where(ofFund), '10000.00'],
    [db.update(fundTransactions).set({ holdingId: other }).where(eq(fundTransactions.holdingId, fund)), '2000.00'],
    [db.delete(fundTransactions).where(eq(fundTransactions.holdingId, other)), '0.00'],
  ]) {
    await valueOf(firm.client);
    await change;
    expect(await valueOf(firm.client)).toBe(value);
  }
  await db.update(holdings).set({ name: 'A new name' }).where(eq(holdings.id, fund));
  expect((await performanceOf(firm.client)).funds[0].name).toBe('A new name');
});

test('a transaction sees its own writes, and they leave no trace once it is rolled back', async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm, { transactions: [BUY] });
  const attempt = db.transaction(async (tx) => {
    await setUnits(tx, fund, '999');
    expect((await loadFundValues(tx, firm.client.id)).get(fund)?.units).toBe('999.000');
    throw new Error('Refused');
  });
  await expect(attempt).rejects.toThrow('Refused');
  await setUnits(db, fund, '300');
  expect(await valueOf(firm.client)).toBe('15000.00');
});

test('a write that lands in the middle of a read is seen whole', async () => {
  const firm = await server.newFirm();
  const funds = [await addFund(firm, { transactions: [BUY] }), await addFund(firm, { transactions: [BUY] })];
  await valueOf(firm.client);
  await setUnits(db, funds[0], '1');
  const infos = await readFundInfos(db, firm.client.id);
  for (const fund of funds) await setUnits(db, fund, '7');
  const loaded = await loadFundsFromInfos(db, firm.client.id, infos);
  expect(loaded.funds.map(({ rows }) => rows[0].units)).toEqual([7_0000n, 7_0000n]);
});

test("tomorrow's NAV comes into use at midnight in India", async () => {
  const firm = await server.newFirm();
  const tomorrow = addDays(today(), 1);
  const fund = await addFund(firm, { transactions: [BUY] });
  await db.insert(holdingNavs).values({ holdingId: fund, date: tomorrow, nav: '60' });

  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(fromIndianTime(tomorrow, '00:00')) - 1 });
  const client = await signIn(server.url, firm.client.email);
  expect(await valueOf(client)).toBe('5000.00');
  vi.advanceTimersByTime(1);
  expect(await valueOf(client)).toBe('6000.00');
});
