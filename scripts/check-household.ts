/**
 * The main job on real input. From an empty installation it uploads real NAVs, enters a household by API and by
 * statement, and compares every figure with answers computed outside the product. Needs `npm run build`.
 *
 *   npx tsx scripts/check-household.ts FOLDER
 *
 * FOLDER has data/amfi and data/nav, and cases/household with holdings.json, statement.csv, expected.json and
 * capital-gains.json.
 */
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ok, type Upload } from '../server/testing/api-client';
import { createFirm, type Firm } from '../server/testing/firm';
import { addFund } from '../server/testing/holdings';
import { withBuiltServer } from '../server/testing/built-server';
import {
  compareGainsByApi,
  compareGainsInWorkbook,
  compareGainsOnScreen,
  type ExpectedGains,
} from './household/capital-gains';
import { compareHousehold, type ExpectedOnDate, type Outcome } from './household/expected';
import { compareScreen, withClientPage } from './household/screen';

interface HouseholdFund {
  schemeCode: string;
  name: string;
  folio: string;
  transactions: object[];
}

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npx tsx scripts/check-household.ts FOLDER');
  process.exit(2);
}
const file = (path: string): Upload => ({ name: basename(path), content: readFileSync(join(folder, path)) });
const json = <Shape>(path: string): Shape => JSON.parse(String(file(path).content));

const funds = json<HouseholdFund[]>('cases/household/holdings.json');
const expected = json<ExpectedOnDate[]>('cases/household/expected.json');
const gains = json<ExpectedGains>('cases/household/capital-gains.json');

function report(check: string, outcomes: Outcome[]): void {
  const wrong = outcomes.filter(({ matches }) => !matches);
  console.log(`${check}: ${outcomes.length - wrong.length} of ${outcomes.length} figures match`);
  for (const { figure, got, expected } of wrong) console.error(`  ${figure}: got ${got}, expected ${expected}`);
  if (wrong.length > 0 || outcomes.length === 0) process.exitCode = 1;
}

async function check(firm: Firm): Promise<void> {
  const { advisor, client } = firm;
  await ok(advisor.upload('/navs/import', file('data/amfi/NAVAll_2026-08-22_plan-option.txt')));
  for (const { schemeCode, name, folio, transactions } of funds) {
    await ok(advisor.upload(`/navs/import?schemeCode=${schemeCode}`, file(`data/nav/${schemeCode}.csv`)));
    await addFund(firm, { schemeCode, name, meta: { folio }, transactions });
  }
  report('Entered through the API', await compareHousehold(client, expected));
  report('Capital gains by API', await compareGainsByApi(client, gains));
  report('Capital gains in the workbook', await compareGainsInWorkbook(client, gains));

  const second = await firm.addClient();
  const sameFolios = { settlements: JSON.stringify({ sharedFolios: 'import' }) };
  for (const label of ['Imported from the statement', 'Imported again']) {
    await ok(
      advisor.upload(
        `/statements/import?clientId=${second.id}&commit=true`,
        file('cases/household/statement.csv'),
        sameFolios,
      ),
    );
    report(label, await compareHousehold(second, expected));
  }

  report('Capital gains from the statement', await compareGainsByApi(second, gains));

  const { asOf } = await ok(client.get('/portfolio/performance'));
  const latest = expected.find((date) => date.asOf === asOf)?.portfolio.All;
  if (!latest) throw new Error(`The valuation date is ${asOf}, for which no figures are expected`);
  await withClientPage(client, async (page) => {
    report('On the screen', await compareScreen(page, latest));
    report('Capital gains on the screen', await compareGainsOnScreen(page, gains));
  });
}

await withBuiltServer(async ({ url }) => check(await createFirm(url)));
