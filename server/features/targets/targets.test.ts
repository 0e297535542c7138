import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';

const { advisor, client } = await (await startTestServer()).newFirm();
const path = `/clients/${client.id}/target`;
const agreedOn = '2026-09-12';
const NONE = { shares: {}, agreedOn: null };

test('an advisor records, replaces and removes a target, which the client reads and the log keeps', async () => {
  expect(await ok(client.get(path))).toEqual(NONE);
  await ok(advisor.put(path, { shares: { Equity: '62.5 %', Debt: 37.5, Hybrid: '', Other: '0' }, agreedOn }));
  expect(await ok(client.get(path))).toEqual({ shares: { Equity: '62.50', Debt: '37.50' }, agreedOn });

  await ok(advisor.put(path, { shares: { 'Gold and silver': '100' }, agreedOn }));
  expect((await ok(client.get('/holders'))).target.shares).toEqual({ 'Gold and silver': '100.00' });

  await ok(advisor.send('DELETE', path));
  expect(await ok(client.get(path))).toEqual(NONE);
  const { items } = await ok(advisor.get(`/audit?clientId=${client.id}`));
  expect(items.filter(({ record }) => record === 'target_allocations')).toHaveLength(3);
});

test.each([
  [{ shares: { Equity: '70', Debt: '25' } }, { shares: 'The shares add up to 95%, not 100%.' }],
  [{ shares: {} }, { shares: 'The shares add up to 0%, not 100%.' }],
  [{ shares: { Equity: '110', Debt: '-10' } }, { 'shares.Debt': 'This cannot be negative.' }],
  [{ shares: { Equity: 'most' } }, { 'shares.Equity': expect.stringContaining('Enter a number') }],
  [{ shares: { Equity: '100', Crypto: '5' } }, expect.any(Object)],
  [{ shares: { Equity: '100' }, agreedOn: addDays(today(), 1) }, { agreedOn: 'This cannot be after today.' }],
])('%j is refused', async (body, fields) => {
  expect(await advisor.put(path, { agreedOn, ...body })).toMatchObject({ status: 422, body: { fields } });
});
