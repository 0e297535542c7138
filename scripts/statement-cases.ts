/** The right result of each file in `cases/statements`, as checks. Its `expected.json` has them in words. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StatementPreview } from '@shared/contracts/statements';
import { ok } from '../server/testing/api-client';
import type { Firm } from '../server/testing/firm';
import { StatementImporter } from '../server/testing/statements';

const FIGURES: Record<string, Record<string, number>> = {
  'groww.csv, then cams-same-orders.csv': { units: 205.329, totalInvestedInr: 14_999.25 },
  'lateral-shift.csv': { totalInvestedInr: 7000, realizedGainInr: 500 },
  'short-rejection.csv': { units: 100, costInr: 7000, realizedGainInr: 0 },
  'coin-orders.csv': { units: 100, totalInvestedInr: 7000 },
  'units-without-amount.csv': { units: 100.025, costInr: 7000 },
  'payment-after-exit.csv': { units: 0, totalGainInr: 1150, realizedGainInr: 1150 },
  'refund-notice.csv': { skipped: 1, totalInvestedInr: 7000 },
  'pre-rejection.csv': { skipped: 1, totalInvestedInr: 7000 },
  'pledge.csv': { skipped: 2, units: 100, costInr: 7000 },
  'dividend-sweep.csv': { dividendsInr: 160, units: 101, costInr: 7160 },
  'value-research.csv': { skipped: 3, units: 100, totalInvestedInr: 7000 },
  'purchase-date.csv': { units: 140, totalInvestedInr: 10_000 },
  'windows-minus.csv': { dividendsInr: 0 },
};

/** `firm` has the NAVs of `data/amfi` and `data/nav`. Gives a check for each case, by its name. */
export function statementCases(firm: Firm, folder: string): [name: string, check: () => Promise<string>][] {
  const read = (name: string): Buffer => readFileSync(join(folder, name));
  const expected: Record<string, { right: string; choose?: string }> = JSON.parse(String(read('expected.json')));
  const newImporter = async (): Promise<StatementImporter> =>
    new StatementImporter(firm.advisor, await firm.addClient({ name: 'Test Investor' }));
  const preview = async (name: string): Promise<StatementPreview> => (await newImporter()).preview(read(name));

  async function checkFigures(files: string[], figures: Record<string, number>, schemeCode?: string): Promise<void> {
    const importer = await newImporter();
    let skipped = 0;
    for (const file of files.map(read)) {
      const { funds }: StatementPreview = await importer.preview(file);
      const choices = Object.fromEntries(funds.map(({ key }) => [key, { schemeCode }]));
      skipped += (await importer.commit(file, { funds: choices })).skipped;
    }
    const portfolio = await importer.portfolio();
    const units = portfolio.funds.reduce((total: number, fund: { units: string }) => total + Number(fund.units), 0);
    const found = { ...portfolio, units, skipped };
    assert.deepEqual(Object.fromEntries(Object.keys(figures).map((name) => [name, Number(found[name])])), figures);
  }

  async function checkCase(name: string): Promise<void> {
    const figures = FIGURES[name];
    if (figures) {
      const files = name.split(', then ');
      for (const order of [files, files.toReversed()]) await checkFigures(order, figures, expected[name]?.choose);
    } else if (name === 'short-names.csv') {
      const firsts = (await preview(name)).funds.map(({ suggestions }) => suggestions[0]?.schemeCode);
      assert.deepEqual(firsts, ['120620', '119528', '103504', '118585']);
    } else if (name === 'month-first.csv') {
      const dates = (await preview(name)).funds.flatMap(({ rows }) => rows.map(({ date }) => date));
      assert.deepEqual(dates, ['2024-01-08', '2024-02-05', '2024-03-05']);
    } else if (name === 'sif-navs.txt') {
      const { stored, schemes } = await ok(firm.advisor.upload('/navs/import', { name, content: read(name) }));
      assert.deepEqual([stored, schemes], [1, 1]);
    } else assert.fail('This case has no check.');
  }

  return Object.entries(expected).map(([name, { right }]) => [name, () => checkCase(name).then(() => right)]);
}
