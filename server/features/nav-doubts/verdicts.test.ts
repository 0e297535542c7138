import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

const BUY = row('2026-01-01', 'buy', 100, 100);
const figuresOf = async ({ client }, id) => {
  const { units, currentValueInr, valueInDoubt } = await ok(client.get(`/funds/${id}/performance`));
  return [units, currentValueInr, valueInDoubt];
};
const publish = (firm, code, navs) =>
  uploadNavs(
    firm.advisor,
    Object.entries(navs).map(([date, nav]) => ({ code, name: `Kadamba ${code} Fund`, date, nav })) as any,
  );

test('an advisor says what a halving was, for every holder of the scheme, and can take it back', async () => {
  const [firm, neighbours] = [await server.newFirm(), await server.newFirm()];
  await publish(firm, '1', { '2026-01-01': 100, '2026-01-02': 100, '2026-01-05': 51 });
  const id = await addFund(firm, { schemeCode: '1', transactions: [BUY] });
  const theirs = await addFund(neighbours, { schemeCode: '1', transactions: [BUY] });
  const leap = { previousNav: '100.00', date: '2026-01-05', nav: '51.00', reading: 'unexplained', isShared: true };
  expect((await ok(firm.advisor.get('/nav-leaps'))).items).toMatchObject([{ id, valueInDoubt: true, leaps: [leap] }]);

  const path = `/holdings/${id}/nav-leaps/2026-01-05`;
  for (const [answer, figures] of [
    [{ verdict: 'real' }, ['100.000', '5100.00', false]],
    [{ verdict: 'wrong_nav' }, ['100.000', '10000.00', false]],
    [{ verdict: 'face_value', oldFaceValue: '10', newFaceValue: '5' }, ['200.000', '10200.00', false]],
  ] as const) {
    await ok(firm.advisor.put(path, { nav: '51', ...answer }));
    expect([await figuresOf(firm, id), await figuresOf(neighbours, theirs)]).toEqual([figures, figures]);
    expect((await ok(firm.advisor.get('/nav-leaps'))).items[0].leaps).toMatchObject([{ verdict: answer.verdict }]);
  }
  await ok(firm.advisor.delete(path));
  expect(await figuresOf(firm, id)).toEqual(['100.000', '5100.00', true]);
});

test('an answer that does not fit, or is about another NAV, is refused; one lapses when its NAV is corrected', async () => {
  const firm = await server.newFirm();
  const id = await addFund(firm, { transactions: [BUY], navs: { '2026-01-01': 100, '2026-01-05': 11 } });
  const statusOf = async (body, date = '2026-01-05') =>
    (await firm.advisor.put(`/holdings/${id}/nav-leaps/${date}`, { nav: '11', verdict: 'face_value', ...body })).status;
  expect([
    await statusOf({}),
    await statusOf({ oldFaceValue: '1', newFaceValue: '10' }),
    await statusOf({ verdict: 'real', nav: '12' }),
    await statusOf({ verdict: 'real' }, '2026-01-01'),
    await statusOf({ verdict: 'wrong_nav' }),
  ]).toEqual([422, 422, 409, 404, 200]);

  await ok(firm.advisor.put(`/holdings/${id}/navs/2026-01-05`, { date: '2026-01-05', nav: '101', confirmJump: true }));
  expect(await figuresOf(firm, id)).toEqual(['100.000', '10100.00', false]);
  expect((await ok(firm.advisor.get('/nav-leaps'))).items).toEqual([]);
});

test('what was read from the NAVs can be overruled: a real fall of 90%, and a real leap that came back', async () => {
  const firm = await server.newFirm();
  const fell = await addFund(firm, { transactions: [BUY], navs: { '2026-01-01': 100, '2026-01-05': 10 } });
  const leapt = await addFund(firm, {
    name: 'Palash Fund',
    transactions: [BUY],
    navs: { '2026-01-05': 10, '2026-01-06': 100 },
  });
  expect(await figuresOf(firm, fell)).toEqual(['1000.000', '10000.00', false]);
  for (const id of [fell, leapt])
    await ok(firm.advisor.put(`/holdings/${id}/nav-leaps/2026-01-05`, { verdict: 'real', nav: '10' }));
  expect(await figuresOf(firm, fell)).toEqual(['100.000', '1000.00', false]);
  expect((await ok(firm.client.get(`/funds/${leapt}/performance`))).series.slice(-2)).toMatchObject([
    { valueInr: '1000.00' },
    { valueInr: '10000.00' },
  ]);
});

test('a sale that an upload leaves short is listed, and mended by calling the NAV wrong', async () => {
  const firm = await server.newFirm();
  await publish(firm, '2', { '2026-01-01': 100 });
  const id = await addFund(firm, {
    schemeCode: '2',
    transactions: [BUY, row('2026-01-06', 'sell', 40, 0, { amountInr: '4000' })],
  });
  await publish(firm, '2', { '2026-01-05': 1000 });
  const { items } = await ok(firm.advisor.get(`/nav-leaps?clientId=${firm.client.id}`));
  expect(items).toMatchObject([{ valueInDoubt: true, oversoldOn: '2026-01-06', leaps: [{ reading: 'face_value' }] }]);
  await ok(firm.advisor.put(`/holdings/${id}/nav-leaps/2026-01-05`, { verdict: 'wrong_nav', nav: '1000' }));
  expect(await figuresOf(firm, id)).toEqual(['60.000', '6000.00', false]);
});
