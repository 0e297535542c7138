import { describe, expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { DAILY_HEADER, dailyNavFile, uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';
import { workbookOf } from '../../testing/workbook';

const server = await startTestServer();
const { admin, advisor, client, execution } = await server.newFirm();

const upload = (content, query = '') => advisor.upload(`/navs/import${query}`, { name: 'NAVAll.txt', content });
const schemeOn = (code, date = today()) => ok(advisor.get(`/schemes/${code}?date=${date}`));

test.each([
  [
    'the current daily report',
    '101',
    'Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Plan;Option;Net Asset Value;Date',
    'INF000K01011;-;Kadamba Liquid Fund;Direct Plan;Growth;12.5',
  ],
  ['the earlier daily report', '102', DAILY_HEADER, 'INF000K01011;-;Kadamba Liquid Fund  - Direct Plan - Growth;12.5'],
  [
    'the oldest daily report',
    '103',
    'Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Net Asset Value;Repurchase Price;Sale Price;Date',
    'INF000K01011;-;Kadamba Liquid Fund - Direct Plan - Growth;12.5;12.4;12.6',
  ],
  [
    'the current history report',
    '104',
    'Scheme Code;NAV Name;Plan;Option;ISIN Div Payout/ISIN Growth;ISIN Div Reinvestment;Net Asset Value;Date',
    'Kadamba Liquid Fund - Direct Plan;Direct Plan;Growth;INF000K01011;;12.5',
  ],
  [
    'the earlier history report',
    '105',
    'Scheme Code;Scheme Name;ISIN Div Payout/ISIN Growth;ISIN Div Reinvestment;Net Asset Value;Repurchase Price;Sale Price;Date',
    'Kadamba Liquid Fund - Direct Plan - Growth;INF000K01011;;12.5;12.4;12.6',
  ],
])('%s loads', async (_, schemeCode, header, cells) => {
  const headings = 'Kadamba Mutual Fund\n\nOpen Ended Schemes ( Debt Scheme - Liquid Fund )';
  const summary = await ok(upload(`${header}\n\n${headings}\n${schemeCode};${cells};03-Apr-2025\n`));
  expect(summary).toMatchObject({ stored: 1, skipped: 0, schemes: 1, lastDate: '2025-04-03' });
  expect(await schemeOn(schemeCode)).toEqual({
    schemeCode,
    name: 'Kadamba Liquid Fund - Direct Plan - Growth',
    isin: 'INF000K01011',
    assetClass: 'Debt',
    category: 'Liquid',
    taxClass: 'debt',
    defaultTaxClass: 'debt',
    fundHouse: 'Kadamba',
    nav: '12.50',
    navDate: '2025-04-03',
  });
});

describe('in real files', () => {
  test('a NAV of N.A. or 0 is skipped and counted, and the one before it stands', async () => {
    const navs = ['11', 'N.A.', '0', ''].map((nav, day) => ({ code: '201', nav, date: `0${day + 1}-Apr-2025` }));
    expect(await uploadNavs(advisor, navs)).toMatchObject({ stored: 1, skipped: 3 });
    expect(await schemeOn('201')).toMatchObject({ nav: '11.00', navDate: '2025-04-01' });
  });

  test.each([
    ['10.', '10.00'],
    ['.4157', '0.4157'],
    ['2510326.98157108', '2510326.98157108'],
  ])('the NAV %s is read exactly', async (nav, stored) => {
    await uploadNavs(advisor, [{ code: '202', nav }]);
    expect((await schemeOn('202')).nav).toBe(stored);
  });

  test('the code is the identity, whatever the ISIN and name', async () => {
    const isins = ['-', 'Redeemed', ' INF000K01029 ', 'INF000K01029'];
    await uploadNavs(
      advisor,
      isins.map((isin, at) => ({ code: `21${at}`, name: 'Kadamba Twin Fund', isin, nav: `1${at}` })),
    );
    expect((await ok(advisor.get('/schemes?q=twin'))).items.map(({ nav, isin }) => [nav, isin]).sort()).toEqual([
      ['10.00', null],
      ['11.00', null],
      ['12.00', 'INF000K01029'],
      ['13.00', 'INF000K01029'],
    ]);
  });

  test('a NAV is stored under its own date, and not used before it', async () => {
    const tomorrow = addDays(today(), 1);
    await uploadNavs(advisor, [
      { code: '203', nav: '11', date: '14-Jun-2012' },
      { code: '203', nav: '12', date: tomorrow },
    ]);
    expect(await ok(advisor.get('/schemes/203'))).toMatchObject({ nav: '11.00', navDate: '2012-06-14' });
    expect((await schemeOn('203', tomorrow)).nav).toBe('12.00');
    expect((await schemeOn('203', '2012-06-13')).nav).toBeNull();
  });

  test('the later upload of a NAV wins, as does the later row of a file', async () => {
    await uploadNavs(advisor, [{ code: '204', nav: '11' }]);
    const twice = ['12', '13'].map((nav) => ({ code: '204', nav }));
    expect(await uploadNavs(admin, twice)).toMatchObject({ stored: 1, skipped: 1 });
    expect((await schemeOn('204')).nav).toBe('13.00');
  });

  test('an error page saved as NAVAll.txt is refused', async () => {
    const { status, body } = await upload('<head><title>Document Moved</title></head>');
    expect([status, body.fields.file]).toEqual([422, expect.stringContaining('HTML')]);
  });
});

test('an older file adds NAVs and leaves the newer name and category', async () => {
  await uploadNavs(advisor, [{ code: '301', name: 'Kadamba Flexi Cap Fund - Growth', date: '03-Apr-2025' }]);
  await ok(upload(dailyNavFile([{ code: '301', name: 'Kadamba Equity Fund', nav: '7' }], 'Growth')));
  await uploadNavs(advisor, [{ code: '301', name: 'Kadamba Flexi Cap Fund', date: '04-Apr-2025' }]);
  expect(await schemeOn('301', '2010-01-01')).toMatchObject({
    name: 'Kadamba Flexi Cap Fund - Growth',
    category: 'Flexi Cap',
    nav: '7.00',
  });

  await uploadNavs(advisor, [{ code: '301', name: 'Kadamba Renamed Fund', date: '05-Apr-2025' }]);
  expect((await schemeOn('301')).name).toBe('Kadamba Renamed Fund');
});

test("one scheme's history needs a scheme that is known", async () => {
  const history = 'Date,NAV\n02/04/2025,"1,020.50"\n03/04/2025,\n';
  expect((await upload(history)).body.fields.schemeCode).toMatch(/which scheme/);
  expect((await upload(history, '?schemeCode=302')).body.fields.schemeCode).toMatch(/No scheme has the code 302/);

  await uploadNavs(advisor, [{ code: '302' }]);
  expect(await ok(upload(history, '?schemeCode=302'))).toMatchObject({ stored: 1, skipped: 1 });
  expect(await schemeOn('302')).toMatchObject({ nav: '1020.50', navDate: '2025-04-02' });

  const sheet = [
    ['date', 'nav'],
    [new Date('2025-04-04'), 1021.1234],
  ];
  await ok(upload(await workbookOf({ sheet }), '?schemeCode=302'));
  expect(await schemeOn('302')).toMatchObject({ nav: '1021.1234', navDate: '2025-04-04' });
});

test.each([
  ['402;-;-;Kadamba;ten;01-Jan-2010', 'Line 8: The NAV “ten” is not a number.'],
  ['402;-;-;Kadamba;-10;01-Jan-2010', 'is negative'],
  ['402;-;-;Kadamba;408,112;01-Jan-2010', 'has a comma and no decimal point'],
  ['402;-;-;Kadamba;10.2', 'Line 8: The date is missing.'],
  ['402', 'not a whole row'],
  ['"402;-;-;Kadamba, Growth;10;01-Jan-2010"', 'not a whole row'],
  ['402;-;-;;10;01-Jan-2010', 'Scheme 402 is new'],
])('with the line %s, nothing is stored', async (line, message) => {
  const { status, body } = await upload(`${dailyNavFile([{ code: '401' }])}\n${line}`);
  expect([status, body.message]).toEqual([422, expect.stringContaining(message)]);
  expect((await advisor.get('/schemes/401')).status).toBe(404);
});

test('a statement is not taken for a NAV file', async () => {
  const { body } = await upload('Date,Scheme Code,Type,Units,NAV\n2025-04-03,101,SIP,1,99');
  expect(body.message).toMatch(/as a statement does/);
});

test('only advisors and admins upload, and not over 50 MB', async () => {
  const file = { name: 'NAVAll.txt', content: dailyNavFile([{ code: '501' }]) };
  expect((await client.upload('/navs/import', file)).status).toBe(403);
  expect((await execution.upload('/navs/import', file)).status).toBe(403);
  expect((await upload(Buffer.alloc(50 * 1024 * 1024 + 1, 'a'))).status).toBe(413);
});
