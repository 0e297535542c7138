/** Compares the household's capital gains, by API, in the workbook and on the screen, with those computed outside. */
import { read, SSF, utils } from '@e965/xlsx';
import type { Page } from '@playwright/test';
import type { CapitalGains } from '@shared/contracts/capital-gains';
import { totalOf } from '@shared/decimal';
import { TERM_NAMES } from '@shared/tax';
import { type ApiClient, ok } from '../../server/testing/api-client';
import type { Outcome } from './expected';

type Figures = Record<string, unknown>;
type ExpectedLot = Figures & { schemeCode: string; soldOn: string; gainInr: string; term: 'short' | 'long' | null };
interface ExpectedYear {
  shortTermInr: string;
  longTermInr: string;
  unclassifiedInr: string;
  lots: ExpectedLot[];
}
/** By financial year. */
export type ExpectedGains = Record<string, ExpectedYear>;

// The reference rounds each lot on its own, where the product makes a sale's lots add up.
const LOT_TOLERANCE = 0.05;
const YEAR_TOLERANCE = 0.5;

function compare(label: string, got: Figures | undefined, expected: Figures, tolerance: number): Outcome[] {
  return Object.entries(expected).map(([field, value]) => {
    const given = got?.[field];
    const isNumber = field.endsWith('Inr') || field === 'units';
    const matches = isNumber
      ? Math.abs(Number(given) - Number(value)) <= (field === 'units' ? 0 : tolerance)
      : given === value;
    return { figure: `${label} ${field}`, got: given, expected: value, matches };
  });
}

const bySale = (a: Figures, b: Figures): number =>
  `${a.soldOn} ${a.schemeCode}`.localeCompare(`${b.soldOn} ${b.schemeCode}`);

function compareYear(year: string, got: Figures & { lots: Figures[] }, { lots, ...totals }: ExpectedYear): Outcome[] {
  const gotLots = got.lots.toSorted(bySale);
  return [
    ...compare(year, { ...got, count: gotLots.length }, { ...totals, count: lots.length }, YEAR_TOLERANCE),
    ...lots.toSorted(bySale).flatMap((lot, at) => compare(`${year} lot ${at + 1}`, gotLots[at], lot, LOT_TOLERANCE)),
  ];
}

async function readSchemeCodes(client: ApiClient): Promise<Map<unknown, string>> {
  const { items }: { items: { id: string; name: string; schemeCode: string }[] } = await ok(client.get('/holdings'));
  return new Map(items.flatMap(({ id, name, schemeCode }) => [id, name].map((key) => [key, schemeCode] as const)));
}

export async function compareGainsByApi(client: ApiClient, expected: ExpectedGains): Promise<Outcome[]> {
  const codes = await readSchemeCodes(client);
  const outcomes: Outcome[] = [];
  for (const [year, figures] of Object.entries(expected)) {
    const gains: CapitalGains = await ok(client.get(`/portfolio/capital-gains?financialYear=${year}`));
    const lots = gains.lots.map((lot) => ({ ...lot, schemeCode: codes.get(lot.holdingId) }));
    outcomes.push(...compareYear(year, { ...gains, lots }, figures));
  }
  return outcomes;
}

const TERMS: Record<string, string> = { [TERM_NAMES.short]: 'short', [TERM_NAMES.long]: 'long' };
const sumOf = (figures: unknown[]): number => figures.reduce<number>((total, figure) => total + Number(figure), 0);

export async function compareGainsInWorkbook(client: ApiClient, expected: ExpectedGains): Promise<Outcome[]> {
  const codes = await readSchemeCodes(client);
  const outcomes: Outcome[] = [];
  for (const [year, figures] of Object.entries(expected)) {
    const { Sheets } = read(await ok(client.get(`/portfolio/capital-gains.xlsx?financialYear=${year}`)));
    const summary = utils.sheet_to_json<unknown[]>(Sheets.Summary!, { header: 1 });
    const gainOf = (label: RegExp): number =>
      sumOf(summary.filter(([name]) => label.test(String(name))).map((row) => row[4]));
    const lots = utils.sheet_to_json<Figures>(Sheets.Lots!).map((row) => ({
      schemeCode: codes.get(row.Fund),
      boughtOn: SSF.format('yyyy-mm-dd', row['Bought on']),
      soldOn: SSF.format('yyyy-mm-dd', row['Sold on']),
      units: row.Units,
      saleInr: row['Sale value'],
      costInr: row.Cost,
      taxCostInr: row['Tax cost'],
      gainInr: row.Gain,
      taxClass: row.Class ? String(row.Class).toLowerCase() : null,
      term: TERMS[String(row.Term)] ?? null,
    }));
    const totals = {
      shortTermInr: gainOf(/short-term$/),
      longTermInr: gainOf(/long-term$/),
      unclassifiedInr: gainOf(/^Not classified$/),
    };
    outcomes.push(...compareYear(year, { ...totals, lots }, figures));

    const balances = utils.sheet_to_json<Figures>(Sheets['Schedule 112A']!).map((row) => row['Balance (14)']);
    const longTermEquity = figures.lots.filter(({ taxClass, term }) => taxClass === 'equity' && term === 'long');
    const balanceInr = totalOf(longTermEquity.map(({ gainInr }) => gainInr));
    outcomes.push(...compare(`${year} Schedule 112A`, { balanceInr: sumOf(balances) }, { balanceInr }, YEAR_TOLERANCE));
  }
  return outcomes;
}

const toNumber = (shown: string | undefined): number => Number((shown ?? '').replace('−', '-').replace(/[^\d.-]/g, ''));

export async function compareGainsOnScreen(page: Page, expected: ExpectedGains): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  const screen = page.getByRole('main');
  for (const [year, { lots: _lots, ...totals }] of Object.entries(expected)) {
    await page.goto(new URL(`/portfolio/gains?financialYear=${year}`, page.url()).href);
    await screen.getByRole('button', { name: 'Download' }).waitFor();
    const groups = await screen.getByRole('heading', { name: /^(Equity|Other) funds/ }).allInnerTexts();
    const columnOf = (column: number): number => sumOf(groups.map((line) => toNumber(line.split('\n')[column])));
    const text = (await screen.textContent()) ?? '';
    const after = (label: string): number => toNumber(new RegExp(`${label}([+−]?₹[\\d,]+\\.\\d\\d)`).exec(text)?.[1]);
    const shown = {
      shortTermInr: columnOf(1),
      longTermInr: columnOf(2),
      unclassifiedInr: after('Not classified'),
      totalGainInr: after('Gain on units sold'),
    };
    outcomes.push(
      ...compare(`${year} screen`, shown, { ...totals, totalGainInr: totalOf(Object.values(totals)) }, YEAR_TOLERANCE),
    );
  }
  return outcomes;
}
