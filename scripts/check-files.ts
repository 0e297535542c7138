/**
 * Uploads real NAV files and sample statements to an empty installation, and compares what was read with a plain
 * reading of each file's own cells. Needs `npm run build:server`.
 *
 *   npx tsx scripts/check-files.ts FOLDER
 *
 * FOLDER has data/{amfi,nav,statements,xls} and cases/{statements,cas}.
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { read as readWorkbook, utils } from '@e965/xlsx';
import type { Settlements, StatementPreview } from '@shared/contracts/statements';
import { type ApiClient, ok } from '../server/testing/api-client';
import { withBuiltServer } from '../server/testing/built-server';
import { createFirm, type Firm } from '../server/testing/firm';
import { StatementImporter } from '../server/testing/statements';
import { casCases } from './cas-cases';
import { statementCases } from './statement-cases';

interface Sample {
  name: string;
  content: Buffer;
}

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npx tsx scripts/check-files.ts FOLDER');
  process.exit(2);
}

function samplesIn(kind: string): Sample[] {
  const path = join(folder as string, 'data', kind);
  const samples = readdirSync(path).map((name) => ({ name, content: readFileSync(join(path, name)) }));
  assert(samples.length > 0, `${path} is empty`);
  return samples;
}

const cellsOf = ({ content }: Sample, separator: string): string[][] =>
  String(content)
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split(separator).map((cell) => cell.trim()));

const columnOf = (header: string[], title: RegExp): number => header.findIndex((cell) => title.test(cell));
const dayOf = (cell = ''): string => new Date(/^\d{4}/.test(cell) ? cell : `${cell} UTC`).toISOString().slice(0, 10);

async function checkNavs(staff: ApiClient, sample: Sample, schemeCode?: string): Promise<string> {
  const { status, body } = await staff.upload(`/navs/import${schemeCode ? `?schemeCode=${schemeCode}` : ''}`, sample);
  if (String(sample.content).startsWith('<')) {
    assert.equal(status, 422);
    assert.match(body.message, /HTML/);
    return 'refused as a web page';
  }
  assert.equal(status, 200, body.message);

  const [header = [], ...lines] = cellsOf(sample, schemeCode ? ',' : ';');
  const rows = lines.filter((cells) => cells.length > 1);
  const [navAt, dateAt] = [columnOf(header, /^(nav|net asset value)$/i), columnOf(header, /^date$/i)];
  const priced = rows.filter((cells) => Number(cells[navAt]) > 0);
  assert.deepEqual([body.stored, body.skipped], [priced.length, rows.length - priced.length]);

  const step = Math.ceil(priced.length / 40);
  for (const cells of priced.filter((_, at) => at % step === 0)) {
    const date = dayOf(cells[dateAt]);
    const { nav, navDate } = await ok(staff.get(`/schemes/${schemeCode ?? cells[0]}?date=${date}`));
    assert.deepEqual([navDate, Number(nav)], [date, Number(cells[navAt])]);
  }
  return `${body.stored} stored, ${body.skipped} skipped`;
}

/** The file's first table, with the row that its header is in. */
function tableOf(sample: Sample): { header: string[]; rows: string[][]; headerRow: number } {
  const sheet =
    /\.xlsx?$/.test(sample.name) && Object.values(readWorkbook(sample.content, { cellDates: true }).Sheets).at(-1);
  const textOf = (cell: unknown): string => (cell instanceof Date ? cell.toISOString() : String(cell));
  const records = sheet
    ? utils.sheet_to_json<unknown[]>(sheet, { header: 1, defval: '', UTC: true }).map((cells) => cells.map(textOf))
    : cellsOf(sample, ',');
  const at = records.findIndex((cells) => columnOf(cells, /date$/i) >= 0);
  const end = records.findIndex((cells, index) => index > at && !cells.some(Boolean));
  return { header: records[at] ?? [], rows: records.slice(at + 1, end < 0 ? undefined : end), headerRow: at + 1 };
}

/** Takes each investor for the client, and each fund as it is named, with the least opening balance that fits. */
function leastSettlements({ funds, reading, problems }: StatementPreview, holderId: string): Partial<Settlements> {
  const investors = reading?.investors.map(({ key }) => [key, { holderId }]) ?? [];
  const settled = funds.map(({ key, scheme, missing }) => {
    const lacksHistory = problems.some(({ fundKey, settleWith }) => fundKey === key && settleWith === 'opening');
    const opening = lacksHistory ? { units: missing?.units ?? '1', costInr: '1' } : undefined;
    return [key, { schemeCode: scheme?.schemeCode ?? null, opening }];
  });
  return { funds: Object.fromEntries(settled), investors: Object.fromEntries(investors) };
}

async function checkStatement(firm: Firm, sample: Sample): Promise<string> {
  const desk = await StatementImporter.forNewClient(firm);
  const preview: StatementPreview = await desk.preview(sample.content);
  const read = preview.funds.flatMap(({ rows }) => rows).sort((a, b) => a.row - b.row);

  const { header, rows, headerRow } = tableOf(sample);
  const written = rows.map((cells, at) => {
    const cell = (title: RegExp): string | undefined => cells[columnOf(header, title)];
    const units = Math.abs(Number(cell(/^(units|quantity)/i)));
    const amount = Math.abs(Number(cell(/^amount/i) ?? units * Number(cell(/^price$/i))));
    const sign = cells.some((text) => /^(sell$|redemption)/i.test(text)) ? -1 : 1;
    return [
      headerRow + at + 1,
      units || amount ? 'new' : 'skipped',
      dayOf(cell(/date$/i)),
      sign * units,
      (sign * amount).toFixed(2),
    ];
  });
  assert.deepEqual(
    read.map(({ row, status, date, units, amountInr }) => [row, status, date, Number(units), amountInr ?? '0.00']),
    written,
  );
  assert.deepEqual(
    preview.problems.filter(({ settleWith }) => !settleWith),
    [],
  );

  await desk.commit(sample.content, leastSettlements(preview, desk.client.id));
  const { added, duplicates, problems } = await desk.preview(sample.content);
  assert.deepEqual({ added, duplicates, problems }, { added: 0, duplicates: preview.added, problems: [] });
  const missing = preview.funds.filter((fund) => fund.missing).length;
  return `${preview.added} rows read and ${preview.skipped} skipped; history is missing in ${missing} of ${preview.funds.length} funds`;
}

async function report({ name }: { name: string }, check: Promise<string>): Promise<void> {
  try {
    console.log(`${name}: ${await check}`);
  } catch (error) {
    console.error(`${name}: FAILED\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

await withBuiltServer(async ({ url }) => {
  const firm = await createFirm(url);
  for (const sample of samplesIn('amfi')) await report(sample, checkNavs(firm.advisor, sample));
  for (const sample of samplesIn('nav')) {
    const schemeCode = /^(\d+)\.csv$/.exec(sample.name)?.[1];
    if (schemeCode) await report(sample, checkNavs(firm.advisor, sample, schemeCode));
  }
  for (const sample of ['statements', 'xls'].flatMap(samplesIn)) await report(sample, checkStatement(firm, sample));
  for (const [name, check] of statementCases(firm, join(folder, 'cases', 'statements')))
    await report({ name }, check());
  for (const [name, check] of casCases(firm, join(folder, 'cases', 'cas'))) await report({ name }, check());
});
