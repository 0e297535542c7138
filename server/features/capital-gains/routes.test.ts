import { read, utils } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { dailyNavFile } from '../../testing/nav-files';
import { listSchemes, SCHEMES, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

let lastCode = 500;
async function addScheme({ advisor }, heading = 'Equity Scheme - Flexi Cap Fund'): Promise<string> {
  const code = String(++lastCode);
  const content = dailyNavFile([{ code, isin: `INF000A01${code}`, nav: '30', date: '01-Jun-2026' }], heading);
  await ok(advisor.upload('/navs/import', { name: 'NAVAll.txt', content }));
  return code;
}

const ROWS = [row('2016-09-12', 'buy', 100, 10), row('2025-03-10', 'buy', 100, 22), row('2025-11-12', 'sell', 150, 25)];
const GAINS = '/portfolio/capital-gains?financialYear=2025-26';

test('the advisor supplies a class, a NAV and a purchase date, and the gain is classified at once', async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  const schemeCode = await addScheme(firm, 'Hybrid Scheme - Multi Asset Allocation');
  const id = await addFund(firm, { schemeCode });
  const gift = { event: 'gift_in', date: '2021-01-04', units: 100, amountInr: 1000 };
  await ok(advisor.post(`/holdings/${id}/entries`, gift));
  await ok(advisor.post(`/holdings/${id}/transactions`, { transactions: [row('2025-11-12', 'sell', 100, 25)] }));
  const lacking = async () => (await ok(client.get(GAINS))).unclassified[0];

  expect(await lacking()).toMatchObject({ reason: 'no_tax_class', gainInr: '1500.00', lacking: { schemeCode } });
  await ok(advisor.patch(`/schemes/${schemeCode}`, { taxClass: 'equity' }));
  const undated = await lacking();
  expect(undated.reason).toBe('no_purchase_date');
  await ok(advisor.patch(`/transactions/${undated.lacking.transactionId}`, { ...gift, boughtOn: '2016-09-12' }));
  expect((await lacking()).reason).toBe('no_2018_nav');
  const { importId } = await ok(advisor.post(`/schemes/${schemeCode}/navs`, { date: '2018-01-31', nav: '14' }));
  expect(await ok(client.get(GAINS))).toMatchObject({ longTermInr: '1100.00', unclassifiedInr: '0.00' });

  await ok(advisor.delete(`/navs/imports/${importId}`));
  expect((await lacking()).reason).toBe('no_2018_nav');
});

test('gains are one holder’s, and a gift keeps its cost and date', async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  const schemeCode = await addScheme(firm);
  const spouse = await ok(advisor.post('/holders', { clientId: client.id, name: 'Demo Spouse' }));
  const mine = await addFund(firm, {
    schemeCode,
    meta: { folio: '1' },
    transactions: [row('2022-01-03', 'buy', 100, 20)],
  });
  const theirs = await addFund(firm, { schemeCode, meta: { folio: '2' }, holderId: spouse.id });
  const gift = { event: 'gift_out', date: '2025-10-01', units: 40, otherHoldingId: theirs, otherUnits: 40 };
  await ok(advisor.post(`/holdings/${mine}/entries`, gift));
  await ok(advisor.post(`/holdings/${mine}/transactions`, { transactions: [row('2025-11-12', 'sell', 10, 25)] }));
  await ok(advisor.post(`/holdings/${theirs}/transactions`, { transactions: [row('2025-11-12', 'sell', 40, 25)] }));

  expect(await ok(client.get(GAINS))).toMatchObject({ holderId: client.id, longTermInr: '50.00' });
  expect((await ok(advisor.get(`${GAINS}&holderId=${spouse.id}`))).lots).toMatchObject([
    { holdingId: theirs, boughtOn: '2022-01-03', costInr: '800.00', gainInr: '200.00', term: 'long' },
  ]);
  const stranger = await firm.addClient();
  expect((await stranger.get(`${GAINS}&holderId=${spouse.id}`)).status).toBe(404);
  expect((await client.get('/portfolio/capital-gains?financialYear=2025-27')).status).toBe(422);
});

test('typed STT and TDS count in the sale value, through a statement, its undo and a correction', async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  await listSchemes(firm.admin);
  const id = await addFund(firm, { schemeCode: SCHEMES.A.code, transactions: [row('2025-05-05', 'buy', 100, 10)] });
  const sale = { event: 'redemption', date: '2025-11-12', units: 100, nav: 12, amountInr: 1160, withheldInr: 40 };
  const path = `/transactions/${(await ok(advisor.post(`/holdings/${id}/entries`, sale))).id}`;
  const saleValues = async () => (await ok(client.get(GAINS))).lots.map(({ saleInr }) => saleInr);
  expect(await saleValues()).toEqual(['1200.00']);

  const desk = new StatementImporter(advisor, client);
  const { importId } = await desk.commit(statementOf('2025-11-12 A Redemption,100,12,1160'));
  expect(await saleValues()).toEqual(['1200.00']);
  expect(await ok(advisor.patch(path, { withheldInr: 41 }))).toMatchObject({ withheldInr: '41.00' });
  await ok(desk.undo(importId));
  expect(await saleValues()).toEqual(['1201.00']);
  await ok(advisor.patch(path, { withheldInr: null }));
  expect(await saleValues()).toEqual(['1160.00']);
});

test('the workbook has figures as numbers, dates as dates and names as text', async () => {
  const firm = await server.newFirm();
  const schemeCode = await addScheme(firm);
  const name = '=SUM(1,2) <b>& कदंब Fund';
  const dividend = row('2025-12-01', 'dividend', 0, 0, { amountInr: '75.50' });
  await addFund(firm, { schemeCode, name, meta: { folio: '0012/34' }, transactions: [...ROWS, dividend] });
  await ok(firm.advisor.post(`/schemes/${schemeCode}/navs`, { date: '2018-01-31', nav: '14' }));

  const book = read(await ok(firm.client.get('/portfolio/capital-gains.xlsx?financialYear=2025-26')));
  const rowsOf = (sheet) => utils.sheet_to_json(book.Sheets[sheet], { header: 1, defval: null });
  const [isin, on12Sep2016, on10Mar2025, on12Nov2025] = [`INF000A01${schemeCode}`, 42625, 45726, 45973];
  expect(book.SheetNames).toEqual(['Summary', 'Lots', 'Schedule 112A', 'Dividends']);
  expect(rowsOf('Summary')).toContainEqual(['Equity funds, long-term', 2500, 1000, 1400, 1100]);
  expect(rowsOf('Summary')).toContainEqual(['Total', 3750, 2100, 2500, 1250]);
  expect(rowsOf('Lots').slice(1)).toEqual([
    [name, '0012/34', isin, on12Sep2016, on12Nov2025, 100, 1000, 1400, 1400, 2500, 1100, 'Equity', 'Long-term', null],
    [name, '0012/34', isin, on10Mar2025, on12Nov2025, 50, 1100, null, 1100, 1250, 150, 'Equity', 'Short-term', null],
  ]);
  expect(book.Sheets.Lots.A2).not.toHaveProperty('f');
  expect(rowsOf('Schedule 112A').slice(1)).toEqual([
    ['BE', 'AE', isin, name, 100, 25, 2500, 1400, 1000, 1400, 14, 1400, 0, 1400, 1100],
  ]);
  expect(rowsOf('Dividends')[1].slice(4)).toEqual([75.5, 0, 'Paid out']);

  const empty = read(await ok(firm.client.get('/portfolio/capital-gains.xlsx?financialYear=2011-12')));
  expect(utils.sheet_to_json(empty.Sheets.Lots)).toEqual([]);
});

test('a redemption is estimated for an amount, for units or for all that is free, and sells nothing', async () => {
  const firm = await server.newFirm();
  const schemeCode = await addScheme(firm, 'Equity Scheme - ELSS');
  const transactions = [row('2021-01-04', 'buy', 100, 20), row('2025-03-10', 'buy', 50, 22)];
  const id = await addFund(firm, { schemeCode, transactions });
  const ask = (query) => firm.client.get(`/funds/${id}/redemption?asOf=2026-06-05&${query}`);

  const half = {
    units: '50.000',
    amountInr: '1500.00',
    longTermInr: '500.00',
    shortTermInr: '0.00',
    lockedUnits: '50.000',
  };
  expect(await ok(ask('amountInr=1,500'))).toMatchObject(half);
  expect(await ok(ask('units=50'))).toMatchObject(half);
  expect(await ok(ask(''))).toMatchObject({
    units: '100.000',
    heldUnits: '150.000',
    releases: [{ date: '2028-03-10' }],
  });
  expect(await ask('amountInr=3000.01')).toMatchObject({
    status: 422,
    body: { fields: { amountInr: 'Only 100.000 units, worth ₹3,000.00, are free to sell. The rest are locked in.' } },
  });
  for (const query of ['units=0', 'amountInr=-5', 'amountInr=ten', 'units=1&amountInr=30']) {
    expect((await ask(query)).status).toBe(422);
  }
  const before = await ok(firm.client.get(`/funds/${id}/redemption?asOf=2020-01-01`));
  expect(before).toMatchObject({ units: '0.000', heldUnits: '0.000', nav: null });
});

test("a redemption's residual payment is proceeds that stand apart, and never a dividend", async () => {
  const { advisor, client } = await server.newFirm();
  await listSchemes(advisor);
  const statement = statementOf(
    '2024-01-08 A Purchase,100,70,7000',
    '2024-06-03 A Redemption,100,80,8000',
    '2025-06-03 A Redemption - residual payment,,,150',
  );
  await new StatementImporter(advisor, client).commit(statement);

  const proceeds = { realizedGainInr: '1150.00', dividendsInr: '0.00' };
  expect(await ok(client.get('/portfolio/performance'))).toMatchObject({ ...proceeds, totalGainInr: '1150.00' });
  expect(await ok(client.get('/portfolio/gains'))).toMatchObject(proceeds);
  const gains = await ok(client.get(GAINS));
  expect(gains).toMatchObject({
    ...{ unclassifiedInr: '150.00', dividendsInr: '0.00', dividends: [] },
    lots: [{ saleInr: '150.00', costInr: '0.00', term: null, reason: 'residual' }],
  });
  const { Sheets } = read(await ok(client.get('/portfolio/capital-gains.xlsx?financialYear=2025-26')));
  expect(utils.sheet_to_json(Sheets.Dividends)).toEqual([]);
  expect(utils.sheet_to_json(Sheets.Lots)).toMatchObject([{ 'Sale value': 150, Term: 'Not classified' }]);

  await ok(advisor.patch(`/transactions/${gains.sales[0].id}`, { amountInr: '160' }));
  expect(await ok(client.get(GAINS))).toMatchObject({ unclassifiedInr: '160.00', dividends: [] });
});
