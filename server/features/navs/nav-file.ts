/** Reads AMFI's daily and history reports in each of their layouts, and a single scheme's `date,nav` rows. */
import { WHOLE_DIGITS } from '@shared/contracts/fields';
import type { DateOrder } from '@shared/contracts/statement-reading';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { PRICE_PLACES } from '@shared/decimal';
import { firstCharacters } from '@shared/format';
import {
  type Layout,
  MonthFirstDate,
  quote,
  readCell,
  readCode,
  readDate,
  readIsin,
  readNumber,
  readTable,
  type Row,
  SHIFTED_ROW,
  UnreadableCell,
  UnreadableFile,
} from '../../platform/tabular';
import { type NavBatch, type PricesByScheme, toNavBatch } from './batch';
import { categoryWordsOf, classifyScheme, fundHouseOf } from './categories';
import type { SchemeFacts } from './store';

const TITLES = {
  code: ['Scheme Code', 'AMFI Code'],
  name: ['Scheme Name'],
  fullName: ['NAV Name'],
  plan: ['Plan'],
  option: ['Option'],
  isin: ['ISIN Div Payout/ISIN Growth', 'ISIN Growth', 'ISIN'],
  reinvestIsin: ['ISIN Div Reinvestment', 'ISIN Reinvest'],
  nav: ['NAV', 'Net Asset Value', 'NAV Value'],
  date: ['Date', 'NAV Date'],
  units: ['Units'],
} as const;
type Column = keyof typeof TITLES;

const LAYOUT: Layout<Column> = {
  titles: TITLES,
  needs: [['date'], ['nav']],
  maxRows: 1_000_000,
  expected: "AMFI's NAV file, or a CSV with date and nav columns",
};

const MAX_NAME_LENGTH = 250;
// What AMFI prints where a fund house reported nothing. B.C. is a book closure.
const NO_NAV = /^(?:#N\/A|#DIV\/0!|B\.? ?C\.?)$/i;

/** Stands for the scheme of rows that name none. */
export const NO_CODE = '';

export interface NavFile {
  schemes: SchemeFacts[];
  navs: NavBatch;
  rows: number;
  /** How many rows were left out for their date. */
  tooFarAhead: number;
}

function readNav(cell: string | undefined): number | null {
  const nav = NO_NAV.test(cell ?? '') ? null : readNumber(cell, PRICE_PLACES, WHOLE_DIGITS.price);
  if (nav === null || nav === 0n) return null;
  if (nav < 0n) throw new UnreadableCell('is negative');
  if (/^[^.]*,[^.]*$/.test(cell ?? '')) throw new UnreadableCell('has a comma and no decimal point');
  return Number(nav);
}

function nameOf({ name, fullName = '', plan = '', option = '' }: Row<Column>['cells']): string {
  // A history report's name may already say the plan and the option.
  const isUnsaid = (part: string): boolean => !fullName.toLowerCase().includes(part.toLowerCase().split(' ')[0] ?? '');
  const parts = name ? [name, ...[plan, option].filter(Boolean)] : [fullName, ...[plan, option].filter(isUnsaid)];
  return firstCharacters(parts.join(' - '), MAX_NAME_LENGTH);
}

/** NAVs dated after `lastDate` are left out. Dates are day first, unless one can only be month first. */
export const readNavFile = (file: Uint8Array, lastDate: IsoDate): Promise<NavFile> =>
  readInOrder(file, lastDate).catch((error: unknown) => {
    if (error instanceof MonthFirstDate) return readInOrder(file, lastDate, 'month');
    throw error;
  });

async function readInOrder(file: Uint8Array, lastDate: IsoDate, dateOrder?: DateOrder): Promise<NavFile> {
  const schemes = new Map<string, SchemeFacts>();
  const navs: PricesByScheme = new Map();
  let categoryWords: string | null = null;
  let fundHouse: string | null = null;
  let rows = 0;
  let tooFarAhead = 0;

  function takeHeading(text: string): void {
    // A row that was cut short, or saved into one cell, must not pass for a heading.
    if (/^(SIF-)?\d+($|\S*[-/;,.])/.test(text)) throw new UnreadableCell(`${quote(text)} is not a whole row.`);
    // Each stands until the next of its own kind: AMFI does not repeat a fund house under a new category.
    const heading = text.slice(0, MAX_NAME_LENGTH);
    categoryWords = categoryWordsOf(heading) ?? categoryWords;
    fundHouse = fundHouseOf(heading) ?? fundHouse;
  }

  function describe(code: string, cells: Row<Column>['cells']): void {
    const name = nameOf(cells);
    const isins = { isin: readIsin(cells.isin), reinvestIsin: readIsin(cells.reinvestIsin) };
    schemes.set(code, {
      code,
      name,
      ...isins,
      fundHouse,
      ...(categoryWords ? classifyScheme(categoryWords, name) : {}),
    });
  }

  function takeRow({ cells, isShifted }: Row<Column>): void {
    if (cells.units !== undefined) {
      throw new UnreadableFile("This file has units, as a statement does. Import it from the client's workspace.");
    }
    if (isShifted) throw new UnreadableCell(SHIFTED_ROW);
    const code = readCell('scheme code', cells.code, readCode);
    if (code === null && cells.code !== undefined) throw new UnreadableCell('The scheme code is missing.');
    if (code !== null && !schemes.has(code) && (cells.name || cells.fullName)) describe(code, cells);

    rows++;
    const prices = navs.get(code ?? NO_CODE) ?? new Map<number, number>();
    navs.set(code ?? NO_CODE, prices);
    const nav = readCell('NAV', cells.nav, readNav);
    if (nav === null) return;
    const date = readCell('date', cells.date, (cell) => readDate(cell, dateOrder));
    if (date > lastDate) tooFarAhead++;
    else prices.set(toDayNumber(date), nav);
  }

  await readTable(file, LAYOUT, (row) => {
    try {
      if (row.loneText === null || isDateAlone(row)) takeRow(row);
      else takeHeading(row.loneText);
    } catch (error) {
      throw error instanceof UnreadableCell ? new UnreadableFile(`Line ${row.line}: ${error.message}`) : error;
    }
  });
  if (rows === 0) throw new UnreadableFile('This file has a header and no NAVs. Download it again.');
  return { schemes: [...schemes.values()], navs: toNavBatch(navs), rows, tooFarAhead };
}

/** A day with a blank NAV, in a single scheme's file. */
const isDateAlone = ({ cells, loneText }: Row<Column>): boolean =>
  cells.code === undefined && cells.date === loneText && /^\d/.test(loneText ?? '');
