/** The right result of each PDF in `cases/cas`, as checks. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StatementPreview } from '@shared/contracts/statements';
import { formatUnits } from '@shared/format';
import { ok } from '../server/testing/api-client';
import type { Firm } from '../server/testing/firm';
import { StatementImporter } from '../server/testing/statements';

const PASSWORD = 'example-1234';

interface Expected {
  asOf: string;
  investor: string;
  funds: { folio: string; schemeCode: string; units: string; fifoCostInr: string; currentValueInr: string }[];
  portfolio: Record<string, string>;
  doesNotAddUp: { schemeCode: string; rowsGive: string; closingSays: string };
}

/** `firm` has the NAVs of `data/amfi` and `data/nav`. Gives a check for each file, by its name. */
export function casCases(firm: Firm, folder: string): [name: string, check: () => Promise<string>][] {
  const expected: Expected = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));

  async function checkFigures({ client }: StatementImporter): Promise<void> {
    const portfolio = await ok(client.get(`/portfolio/performance?range=All&asOf=${expected.asOf}`));
    for (const [name, figure] of Object.entries(expected.portfolio)) assert.equal(portfolio[name], figure, name);
    const { items: holdings } = await ok(client.get('/holdings?type=mutual_fund'));
    assert.equal(holdings.length, expected.funds.length);
    for (const { folio, schemeCode, units, fifoCostInr, currentValueInr } of expected.funds) {
      const holding = holdings.find((it: { schemeCode: string }) => it.schemeCode === schemeCode);
      const fund = portfolio.funds.find(({ id }: { id: string }) => id === holding.id);
      assert.deepEqual(
        [holding.meta.folio, Number(fund.units), fund.fifoCostInr, fund.currentValueInr],
        [folio, Number(units), fifoCostInr, currentValueInr],
      );
      assert.deepEqual(holding.registrar, { date: expected.asOf, units, agrees: true });
    }
  }

  async function checkFile(name: string): Promise<string> {
    const desk = new StatementImporter(firm.advisor, await firm.addClient({ name: expected.investor }));
    const file = readFileSync(join(folder, name));
    const send = (commit: boolean, password = PASSWORD) => desk.send(file, commit, {}, name, { password });
    assert.match((await send(false, 'mistyped')).body.fields.password, /does not open/);

    const { problems, funds, added }: StatementPreview = await ok(send(false));
    if (name.includes('does-not-add-up')) {
      const { schemeCode, rowsGive, closingSays } = expected.doesNotAddUp;
      const schemeOf = (key: string | null) => funds.find((fund) => fund.key === key)?.scheme?.schemeCode;
      assert.deepEqual(
        problems.map(({ fundKey }) => schemeOf(fundKey)),
        [schemeCode],
      );
      for (const units of [rowsGive, closingSays]) assert(problems[0]?.message.includes(formatUnits(units)));
      assert.equal((await send(true)).status, 422);
      assert.deepEqual(await desk.ledger(), []);
      return 'a problem, and nothing stored';
    }
    assert.deepEqual(problems, []);
    await ok(send(true));
    await checkFigures(desk);
    const again: StatementPreview = await ok(send(false));
    assert.deepEqual([again.added, again.duplicates, again.problems], [0, added, []]);
    return `${added} rows of ${funds.length} funds give every figure`;
  }

  return readdirSync(folder).flatMap((name) => (name.endsWith('.pdf') ? [[name, () => checkFile(name)]] : []));
}
