import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { Decimal } from 'decimal.js';
import { expect, test } from 'vitest';
import { isRateStale } from '@shared/contracts/fx';
import { fromPaise, fromPrice } from '@shared/decimal';
import { toRupees } from '@shared/fx';
import { ok } from '../../testing/api-client';
import { addHolding } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';
import { fxRates } from './tables';

const server = await startTestServer();
const firm = await server.newFirm();
const { advisor, admin, client } = firm;

test('forex has no value until its rates are in, and is then as old as the older of them', async () => {
  const dollars = await addHolding(firm, 'forex', { currency: 'usd', foreignAmount: '1,000' });
  const euros = await addHolding(firm, 'forex', { currency: 'EUR', foreignAmount: '500' });
  const read = ({ id }: { id: string }) => ok(client.get(`/holdings/${id}`));
  expect(dollars).toMatchObject({ currency: 'USD', currentValueInr: null, fetchedAt: null });
  expect((await ok(advisor.get('/fx-rates'))).missing).toEqual(['INR', 'EUR']);

  const { fetchedAt } = await ok(admin.put('/fx-rates/INR', { perUsd: '83.00' }));
  expect(await read(dollars)).toMatchObject({ currentValueInr: '83000.00', rateInr: '83.00', fetchedAt });
  expect((await read(euros)).currentValueInr).toBeNull();

  await ok(advisor.put('/fx-rates/eur', { perUsd: '0.92' }));
  const old = new Date(Date.now() - 25 * 3_600_000).toISOString();
  await server.db.update(fxRates).set({ fetchedAt: old }).where(eq(fxRates.currency, 'EUR'));
  expect(await read(euros)).toMatchObject({ currentValueInr: '45108.70', fetchedAt: old });
  expect([isRateStale(old), isRateStale(fetchedAt)]).toEqual([true, false]);

  expect((await advisor.delete('/fx-rates/EUR')).status).toBe(409);
  await ok(advisor.delete(`/holdings/${euros.id}`));
  await ok(advisor.delete('/fx-rates/EUR'));
});

test('USD is 1, a rate is above zero, and only staff set one', async () => {
  expect((await advisor.put('/fx-rates/USD', { perUsd: '83' })).status).toBe(422);
  expect((await advisor.put('/fx-rates/USD', { perUsd: '1' })).status).toBe(200);
  expect((await advisor.put('/fx-rates/GBP', { perUsd: '0' })).status).toBe(422);
  expect((await client.put('/fx-rates/GBP', { perUsd: '0.8' })).status).toBe(403);
});

test('a conversion is exact, and rounded once', () => {
  const Exact = Decimal.clone({ precision: 60, rounding: Decimal.ROUND_HALF_UP });
  const rate = fc.bigInt(1n, 10n ** 13n).map(fromPrice);
  const property = fc.property(fc.bigInt(0n, 10n ** 14n).map(fromPaise), rate, rate, (amount, INR, EUR) => {
    const rates = Object.entries({ INR, EUR }).map(([currency, perUsd]) => ({ currency, perUsd, fetchedAt: '' }));
    const converted = toRupees(amount, 'EUR', new Map(rates.map((it) => [it.currency, it])));
    expect(converted?.currentValueInr).toBe(new Exact(amount).times(INR).div(EUR).toFixed(2));
  });
  fc.assert(property, { seed: 7 });
});
