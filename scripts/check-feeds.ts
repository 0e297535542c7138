/**
 * Moves a small firm in from its registrars' files, in every form, and compares each investor's units, figures and
 * balances with answers computed outside the product. Each upload is then undone. Needs `npm run build`.
 *
 *   npx tsx scripts/check-feeds.ts FOLDER
 *
 * FOLDER has data/amfi and data/nav, and cases/feeds with its files and expected.json.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { FeedImport, WaitingInvestor } from '@shared/contracts/feeds';
import type { Holding } from '@shared/contracts/holdings';
import { ok, type Upload } from '../server/testing/api-client';
import { withBuiltServer } from '../server/testing/built-server';
import { createFirm, type Firm, type Person } from '../server/testing/firm';

interface ExpectedInvestor {
  name: string;
  funds: { folio: string; schemeCode: string; unitsAfterHistory: string; units: string; registrar: object | null }[];
  portfolioAfterHistory: Record<string, string>;
  portfolio: Record<string, string>;
}

const PASSWORD = 'example-1234';
const KFINTECH_HISTORY = ['history_mfsd201_to-2020-06.csv', 'history_mfsd201_from-2020-07.csv'];
const FORMS: Record<string, Record<'history' | 'day' | 'balances', string[]>> = {
  CSV: {
    history: ['wbr39.dbf', 'history_wbr2.csv', ...KFINTECH_HISTORY],
    day: ['day_wbr2.csv', 'day_mfsd201.csv'],
    balances: ['balances_wbr9.csv', 'balances_mfsd203.csv'],
  },
  DBF: {
    history: ['history_wbr2.dbf', 'history_mfsd201.dbf', 'wbr39.dbf'],
    day: ['day_wbr2.dbf', 'day_mfsd201.dbf'],
    balances: ['balances_wbr9.dbf', 'balances_mfsd203.csv'],
  },
  'Excel, with schemes known only by their prices': {
    history: ['history_wbr2.csv', ...KFINTECH_HISTORY.toReversed()],
    day: ['day_wbr2.xls', 'day_mfsd201.csv'],
    balances: ['balances_wbr9.csv', 'balances_mfsd203.csv'],
  },
  'ZIP, with every file in two forms': {
    history: ['wbr39.dbf', 'history_wbr2.csv', 'history_wbr2.dbf', 'history_mfsd201.dbf', ...KFINTECH_HISTORY],
    day: ['day_wbr2.zip', 'day_wbr2.dbf', 'day_mfsd201.csv', 'day_mfsd201.dbf'],
    balances: ['balances_wbr9.csv', 'balances_wbr9.dbf', 'balances_mfsd203.csv'],
  },
};

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npx tsx scripts/check-feeds.ts FOLDER');
  process.exit(2);
}
const file = (path: string): Upload => ({ name: basename(path), content: readFileSync(join(folder, path)) });
const { asOf, investors } = JSON.parse(String(file('cases/feeds/expected.json').content)) as {
  asOf: string;
  investors: ExpectedInvestor[];
};

let [checked, wrong] = [0, 0];

function compare(figure: string, got: unknown, expected: unknown): void {
  checked++;
  if (isDeepStrictEqual(got, expected)) return;
  wrong++;
  process.exitCode = 1;
  console.error(`  ${figure}: got ${JSON.stringify(got)}, expected ${JSON.stringify(expected)}`);
}

async function compareClients(clients: ReadonlyMap<string, Person>, isAfterDay: boolean): Promise<void> {
  for (const { name, funds, portfolio, portfolioAfterHistory } of investors) {
    const client = clients.get(name)!;
    const held: Holding[] = (await ok(client.get('/holdings'))).items;
    compare(`${name}'s funds`, held.length, funds.length);
    for (const { folio, schemeCode, units, unitsAfterHistory, registrar } of funds) {
      const holding = held.find((it) => it.schemeCode === schemeCode && it.meta.folio === folio);
      const expected = isAfterDay ? [units, registrar] : [unitsAfterHistory, null];
      compare(`${name}'s ${schemeCode}`, [holding?.fund?.units, holding?.registrar], expected);
    }
    const figures = await ok(client.get(`/portfolio/performance?range=All&asOf=${asOf}`));
    for (const [field, value] of Object.entries(isAfterDay ? portfolio : portfolioAfterHistory)) {
      compare(`${name}'s ${field}`, figures[field], value);
    }
  }
}

async function checkForm(
  { admin }: Firm,
  clients: ReadonlyMap<string, Person>,
  form: (typeof FORMS)[string],
): Promise<void> {
  const uploads: FeedImport[] = [];
  async function upload(names: string[]): Promise<void> {
    for (const name of names)
      uploads.push(await ok(admin.upload('/feeds/import', file(`cases/feeds/${name}`), { password: PASSWORD })));
  }

  await upload(form.history);
  const waiting: WaitingInvestor[] = (await ok(admin.get('/feeds/investors'))).items;
  for (const { name, suggestion } of waiting)
    compare(`${name}'s suggested client`, suggestion?.clientId, clients.get(name)?.id);
  const assignments = waiting.map(({ name, folios }) => ({
    clientId: clients.get(name)?.id,
    folioIds: folios.map(({ id }) => id),
  }));
  await ok(admin.post('/feeds/assign', { assignments }));
  // With no WBR39, a fund that was bought on one day only is left to staff, who take the first suggestion.
  for (const { id } of form.history.includes('wbr39.dbf') ? [] : (await ok(admin.get('/feeds/waiting'))).items) {
    const { suggestions } = await ok(admin.get(`/feeds/waiting/${id}`));
    await ok(admin.post(`/feeds/waiting/${id}/settle`, { schemeCode: suggestions[0]?.schemeCode }));
  }
  compare('Waiting folios', (await ok(admin.get('/feeds/waiting'))).items, []);
  await compareClients(clients, false);

  await upload([...form.day, ...form.balances]);
  await compareClients(clients, true);
  const { folios, agreeingFolios } = await ok(admin.get('/balances'));
  compare('Folios that differ', folios - agreeingFolios, 1);

  const lastDayOf = ({ reports }: FeedImport): string => reports[0]?.date ?? '';
  const latestFirst = uploads.reverse().sort((a, b) => lastDayOf(b).localeCompare(lastDayOf(a)));
  for (const { importId } of latestFirst) await ok(admin.delete(`/feeds/imports/${importId}`));
  for (const [name, client] of clients)
    compare(`${name}'s funds after undoing`, (await ok(client.get('/holdings'))).items, []);
}

await withBuiltServer(async ({ url }) => {
  const firm = await createFirm(url);
  await ok(firm.admin.upload('/navs/import', file('data/amfi/NAVAll_2026-08-22_plan-option.txt')));
  for (const name of readdirSync(join(folder, 'data/nav')).filter((it) => /^\d+\.csv$/.test(it))) {
    await ok(firm.admin.upload(`/navs/import?schemeCode=${basename(name, '.csv')}`, file(`data/nav/${name}`)));
  }
  const clients = new Map<string, Person>();
  for (const { name } of investors) clients.set(name, await firm.addClient({ name }));

  for (const [name, form] of Object.entries(FORMS)) {
    [checked, wrong] = [0, 0];
    await checkForm(firm, clients, form);
    console.log(`${name}: ${checked - wrong} of ${checked} figures match`);
  }
  const { status, body } = await firm.admin.upload('/feeds/import', file('cases/feeds/cut-short_wbr2.dbf'));
  compare('A DBF that is cut short', [status, (await ok(firm.admin.get('/feeds/imports'))).items], [422, []]);
  console.log(`A DBF that is cut short: ${body.message}`);
});
