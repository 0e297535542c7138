import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { dailyNavFile } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

const DEFAULTS = [
  ['Equity Scheme - Flexi Cap Fund', 'Kadamba Flexi Cap Fund', 'equity'],
  ['Equity Schemes - ELSS- Tax Saver Fund', 'Kadamba ELSS Tax Saver Fund', 'equity'],
  ['Other Scheme - Index Funds', 'Kadamba Nifty 50 Index Fund', 'equity'],
  ['Exchange Traded Funds (ETFs) - Equity ETF', 'Kadamba Bank ETF', 'equity'],
  ['Hybrid Scheme - Aggressive Hybrid Fund', 'Kadamba Equity & Debt Fund', 'equity'],
  ['Hybrid Schemes - Arbitrage Fund', 'Kadamba Arbitrage Fund', 'equity'],
  ['Hybrid Schemes - Equity Savings Fund', 'Kadamba Equity Savings Fund', 'equity'],
  ['Debt Scheme - Liquid Fund', 'Kadamba Liquid Fund', 'debt'],
  ['Index Funds - Debt Funds', 'Kadamba Nifty G-Sec 2031 Index Fund', 'debt'],
  ['Hybrid Scheme - Conservative Hybrid Fund', 'Kadamba Regular Savings Fund', 'debt'],
  ['Other Scheme - FoF Domestic', 'Kadamba Gold ETF Fund of Fund', 'other'],
  ['Other Scheme - FoF Overseas', 'Kadamba Nasdaq 100 ETF FoF', 'other'],
  ['Other Scheme - Index Funds', 'Kadamba S&P 500 Index Fund', 'other'],
  ['Equity Scheme - Sectoral/ Thematic', 'Kadamba US Bluechip Equity Fund', 'other'],
  ['Equity Scheme - Sectoral/ Thematic', 'Kadamba Global Fund', null],
  ['Hybrid Scheme - Dynamic Asset Allocation or Balanced Advantage', 'Kadamba Balanced Advantage Fund', null],
  ['Hybrid Scheme - Multi Asset Allocation', 'Kadamba Multi Asset Fund', null],
  ['Solution Oriented Scheme - Retirement Fund', 'Kadamba Retirement Fund - Equity Plan', null],
  ['Other Scheme - FoF Domestic', 'Kadamba Nifty 200 ETF FoF', null],
  ['Other Scheme - Gold ETF', 'Kadamba Gold ETF', null],
  ['Exchange Traded Funds (ETFs) - Debt ETF', 'Kadamba Liquid ETF', null],
  ['Exchange Traded Funds (ETFs) - Equity ETF', 'Kadamba Silver ETF', null],
  ['Exchange Traded Funds (ETFs) - ETFs investing overseas', 'Kadamba Hang Seng ETF', null],
  ['Other Scheme - Index Funds', 'Kadamba Nifty LargeMidcap250 Plus G-Sec 70:30 Index Fund', null],
] as const;

const upload = (staff, code, name, heading, date?) =>
  ok(staff.upload('/navs/import', { name: 'NAVAll.txt', content: dailyNavFile([{ code, name, date }], heading) }));

test('a scheme takes its class from its heading, whether it is uploaded now or was stored before', async () => {
  const { advisor } = await server.newFirm();
  for (const [index, [heading, name]] of DEFAULTS.entries()) await upload(advisor, `${700 + index}`, name, heading);
  const readClasses = () =>
    Promise.all(
      DEFAULTS.map(async ([, name], index) => [name, (await ok(advisor.get(`/schemes/${700 + index}`))).taxClass]),
    );
  const expected = DEFAULTS.map(([, name, taxClass]) => [name, taxClass]);
  expect(await readClasses()).toEqual(expected);

  const { entries } = JSON.parse(readFileSync('drizzle/meta/_journal.json', 'utf8'));
  const { tag } = entries.find((entry) => entry.tag.endsWith('_tax_classes'));
  await server.db.execute(sql`update schemes set default_tax_class = 'unset'`);
  await server.db.execute(sql.raw(/UPDATE schemes[^;]+/.exec(readFileSync(`drizzle/${tag}.sql`, 'utf8'))![0]));
  expect(await readClasses()).toEqual(expected);
});

test('the class that staff set outlasts later files, is logged, and can be cleared', async () => {
  const { advisor, client } = await server.newFirm();
  await upload(advisor, '800', 'Bakul Fund', 'Hybrid Scheme - Multi Asset Allocation');
  expect((await client.patch('/schemes/800', { taxClass: 'equity' })).status).toBe(403);
  expect((await advisor.patch('/schemes/800', { taxClass: 'gold' })).status).toBe(422);
  expect((await advisor.patch('/schemes/801', { taxClass: 'debt' })).status).toBe(404);
  await ok(advisor.patch('/schemes/800', { taxClass: 'equity' }));
  expect((await ok(advisor.get('/audit/rates'))).items[0]).toMatchObject({
    record: 'schemes',
    actorId: advisor.id,
    after: { code: '800', tax_class: 'equity' },
  });

  await upload(advisor, '800', 'Bakul Fund', 'Hybrid Scheme - Conservative Hybrid Fund', '04-Jan-2010');
  expect(await ok(advisor.get('/schemes/800'))).toMatchObject({ taxClass: 'equity', defaultTaxClass: 'debt' });
  expect(await ok(advisor.patch('/schemes/800', { taxClass: null }))).toMatchObject({ taxClass: 'debt' });
});
