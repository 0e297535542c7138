import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { StatementImporter, listSchemes, SCHEMES, statementOf, TEMPLATE_HEADER } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';
import { workbookOf } from '../../testing/workbook';

const firm = await (await startTestServer()).newFirm();
await listSchemes(firm.admin);

let desk: StatementImporter;
beforeEach(async () => {
  desk = await StatementImporter.forNewClient(firm);
});

const { code, name, isin } = SCHEMES.A;
const sheet = (...lines) => lines.map((line) => line.split(','));

// Each says the same: 100 units bought for ₹5,000 on 3 April, and 40 sold for ₹2,200 on 15 May.
const LAYOUTS = {
  'our template': statementOf('2025-04-03 A Purchase,100,50,5000', '2025-05-15 A Redemption,40,55,2200'),
  'our template with ISINs': `Date,ISIN,Type,Units,NAV,Amount
    2025-04-03,${isin},Purchase,100,50,5000
    2025-05-15,${isin},Redemption,40,55,2200`,
  CAMS: await workbookOf({
    Sheet1: [
      ...sheet(
        'MF_NAME,INVESTOR_NAME,PAN,FOLIO_NUMBER,PRODUCT_CODE,SCHEME_NAME,Type,TRADE_DATE,TRANSACTION_TYPE,DIVIDEND_RATE,AMOUNT,UNITS,PRICE,BROKER',
      ),
      ...[
        ['15-MAY-2025', 'Redemption Of Units', null, -2200, -40, 55],
        ['03-APR-2025', 'Purchase Online', null, 5000, 100, 50],
      ].map((cells) => [
        'Kadamba',
        'Test Client',
        'ABCDE1234F',
        '11/1',
        'K1',
        'Kadamba Flexi Cap Fu',
        'Equity',
        ...cells,
      ]),
    ],
  }),
  KFintech: await workbookOf({
    Sheet1: sheet(
      'FundName,Investor Name,Account Number,Product Code,Scheme Description,Transaction Date,Transaction Description,Amount,Units,NAV,Broker Code,Broker Name,SchemeISIN',
      `Kadamba Mutual Fund,Test Client,111,K1,${name},03/04/2025,Purchase,5000,100,50,,,${isin}`,
      `Kadamba Mutual Fund,Test Client,111,K1,${name},15/05/2025,Redemption,-2200,-40,55,,,${isin}`,
    ),
  }),
  'MF Central': await workbookOf({
    Portfolio: sheet('Scheme Name,Invested Value,Units', `${name},5000,60`),
    Transactions: sheet(
      'Scheme Name,Transaction Description,Date,NAV,Units,Amount',
      `${name},Purchase Online,03-APR-2025,50.0000,100.000,5000.00`,
      `${name},Redemption Of Units,15-MAY-2025,55.0000,40.000,2200.00`,
    ),
  }),
  'Zerodha Coin': `symbol,isin,trade_date,exchange,segment,series,trade_type,auction,quantity,price,trade_id
    KADAMBA FLEXI CAP,${isin},2025-04-03,BSE,MF,,buy,false,100.000000,50.000000,1
    KADAMBA FLEXI CAP,${isin},2025-05-15,BSE,MF,,sell,false,40.000000,55.000000,2`,
  Kuvera: `Date, Folio Number, Name of the Fund, Order, Units, NAV, Current Nav, Amount (INR)
    2025-05-15,111,Kadamba Flexi Cap Growth Direct Plan,sell,40,55,61,2200
    2025-04-03,111,Kadamba Flexi Cap Growth Direct Plan,buy,100,50,61,5000`,
  Groww: `Personal Details\nName,Test Client\n\nScheme Name,Transaction Type,Units,NAV,Amount,Date
    Kadamba Flexi Cap Fund Direct Growth,REDEEM,40,55,"2,200",15 May 2025
    Kadamba Flexi Cap Fund Direct Growth,PURCHASE,100,50,"5,000",3 Apr 2025`,
  casparser: `amc,folio,pan,scheme,advisor,isin,amfi,date,description,amount,units,nav,balance,type,dividend
    Kadamba,11 / 1,ABCDE1234F,${name},,${isin},${code},2025-04-03,Purchase,5000,100,50,100,PURCHASE,
    Kadamba,11 / 1,ABCDE1234F,${name},,${isin},${code},2025-05-15,Redemption less STT,-2200,-40,55,60,REDEMPTION,`,
  'semicolons, a byte-order mark, capitals, titles, a total and rupee signs': `\ufeffMy statement;;\r
    \r
    ${TEMPLATE_HEADER.toUpperCase().replaceAll(',', ';')}\r
    03/04/2025;${code};${name};11/1;PURCHASE;100;₹50;₹5,000.00\r
    ;;;;;;;\r
    15-May-25;${code}.0;${name};11/1;redemption;(40);55;(2,200.00)\r
    Total;;;;;60;;2,800.00\r
    ;;;;;60;;2,800.00`,
  tabs: statementOf('2025-04-03 A Purchase,100,50,5000', '2025-05-15 A Redemption,40,55,2200').replaceAll(',', '\t'),
};

test.each(Object.keys(LAYOUTS))('%s is read row for row', async (layout) => {
  const { funds, added } = await desk.preview(LAYOUTS[layout]);
  expect([added, funds.length, funds[0].closingUnits]).toEqual([2, 1, '60.000']);
  expect((funds[0].scheme ?? funds[0].suggestions.find((it) => it.schemeCode === code)).name).toBe(name);

  await desk.commit(LAYOUTS[layout], { funds: { [funds[0].key]: { schemeCode: code } } });
  expect(await desk.ledger()).toEqual(['2025-04-03 buy cash 100.000 5000.00', '2025-05-15 sell cash 40.000 2200.00']);
  expect(await desk.commit(LAYOUTS[layout])).toMatchObject({ added: 0, duplicates: 2, importId: null });
});

test('one history from every source in turn is stored once', async () => {
  for (const content of Object.values(LAYOUTS).reverse()) {
    const inOneFolio = typeof content === 'string' ? content.replaceAll(',111,', ',11,') : content;
    if (content === LAYOUTS.KFintech) continue;
    const [{ key }] = (await desk.preview(inOneFolio)).funds;
    await desk.commit(inOneFolio, { funds: { [key]: { schemeCode: code } } });
  }
  expect(await desk.ledger()).toHaveLength(2);
});

test('the rows of one day in a newest-first file apply from the bottom up', async () => {
  await desk.commit(
    statementOf('2025-05-15 A Purchase,10,20,200', '2025-05-15 A Redemption,10,20,200', '2025-04-03 A SIP,10,10,100'),
  );
  expect(await desk.portfolio()).toMatchObject({ realizedGainInr: '100.00', costInr: '200.00' });
});

test('the template can be downloaded, filled in and uploaded', async () => {
  const template = await ok(firm.advisor.get('/statements/template.csv'));
  expect(await desk.commit(`${template}2025-04-03,${code},,,SIP,100,50,5000`)).toMatchObject({ added: 1 });
});

test.each([
  ['decimal commas', statementOf('2025-04-03 A SIP,"354,214","28,2315",10000'), /decimal comma/],
  ['a flood of duty rows', statementOf(...Array(501).fill('2025-04-03 A Stamp Duty,,,1')), /more than 500 switch/],
  ['no rows', TEMPLATE_HEADER, /no transactions/],
  ['too many rows', statementOf(...Array(50_001).fill('2025-04-03 A SIP,1,1,1')), /more than 50,000 rows/],
])('a file with %s is refused with its cause', async (_, content, message) => {
  const { status, body } = await desk.send(content, false);
  expect([status, body.fields.file]).toEqual([422, expect.stringMatching(message)]);
});
