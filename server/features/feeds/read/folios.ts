/** Gathers one table's rows by folio. A PAN groups the folios by investor here, and goes no further. */
import { createHash, randomUUID } from 'node:crypto';
import { REPORT_CONTENTS } from '@shared/contracts/feeds';
import { email } from '@shared/contracts/fields';
import { type IsoDate, today } from '@shared/dates';
import { folioKey } from '@shared/folio';
import { isBlank, readIsin, type Row, UnreadableCell, UnreadableFile } from '../../../platform/tabular';
import { clipAndHidePan, readFolio, shortDigest } from '../../statements/read/fund-label';
import { isSamePerson, nameWordsOf } from '../../statements/read/investors';
import type { feedParts, Product } from '../tables';
import { readDates } from './dates';
import type { FeedColumn, Report } from './reports';
import { clipCell, packRow, unpackRows } from './rows';

const PRICES_KEPT = 3;
/** Far more than a family. Past it the PAN is a placeholder, and says nothing. */
const MOST_NAMES_OF_PAN = 20;

export type NewPart = Omit<typeof feedParts.$inferInsert, 'importId'>;
type FeedCells = Row<FeedColumn>['cells'];

interface Folio extends Pick<NewPart, 'house' | 'folio' | 'investorName' | 'investorKey' | 'email' | 'phone'> {
  products: Map<string, Product>;
  rows: string[];
}

/** A slice of a long text keeps all of that text in memory. */
const copyOf = (text: string): string => Buffer.from(text).toString();

const hasFigure = (cell = ''): boolean => !isBlank(cell) && !/^-?[0.]+$/.test(cell);

/** A spreadsheet may have grouped a code's digits, added a point or dropped its zeros. It is still the same code. */
const plainCode = (cell = ''): string => (/^[\d,]+(\.0*)?$/.test(cell) ? cell.replace(/^0+(?=\d)|,|\.0*$/g, '') : cell);

function readPhone(cell = ''): string | null {
  const digits = cell.replace(/[\s()-]/g, '');
  return /^\+?\d{10,15}$/.test(digits) && !/^(\d)\1+$/.test(digits) ? copyOf(digits) : null;
}

function makeFolioId(identity: string): string {
  const hex = createHash('sha256').update(identity).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export class FolioGatherer {
  /** Totals and footnotes. */
  asides = 0;
  private readonly folios = new Map<string, Folio>();
  private readonly dateCells = new Set<string>();
  private readonly people = new Map<string, { pan: string; words: string[]; key: string }[]>();

  /** `houses` has the house of each known product code, for a report that gives none. */
  constructor(
    private readonly report: Report,
    private readonly houses: ReadonlyMap<string, string>,
  ) {}

  take({ line, cells, isShifted }: Row<FeedColumn>): void {
    const isTotal = /^(grand )?totals?:?$/i.test(cells.product ?? '');
    if (isTotal || isBlank(cells.folio) || isBlank(cells.product)) {
      if (/\d/.test(cells.date ?? '') && (hasFigure(cells.units) || hasFigure(cells.amount))) {
        throw new UnreadableFile(
          `Line ${line} has no folio or no product code. Upload the file as the registrar sent it.`,
        );
      }
      this.asides++;
      return;
    }
    const product = clipCell(cells.product).toUpperCase();
    // Past a stray comma any cell may hold an address, so none is kept.
    const kept = isShifted ? {} : cells;
    const folio = this.findFolio(line, { ...kept, house: cells.house, folio: cells.folio, product });
    if (!folio.products.has(product)) {
      const [name, isin] = [copyOf(clipAndHidePan(kept.name || product)), readIsin(kept.isin)];
      folio.products.set(copyOf(product), { code: copyOf(product), name, isin: isin && copyOf(isin), prices: [] });
    }
    if (kept.email) folio.email ??= email.safeParse(copyOf(kept.email)).data;
    if (kept.phone) folio.phone ??= readPhone(kept.phone);
    for (const cell of [kept.date, kept.reportDate]) {
      if (cell && !this.dateCells.has(cell)) this.dateCells.add(copyOf(cell));
    }
    const description = /merge/i.test(kept.description ?? '') ? 'Merger' : '';
    const isRejection = /^.{3,}R$/i.test(kept.type ?? '') && hasFigure(kept.rejectedNumber);
    const number = plainCode(isRejection ? kept.rejectedNumber : kept.number);
    folio.rows.push(packRow({ ...kept, line, product, description, number }));
  }

  private findFolio(line: number, cells: FeedCells): Folio {
    let number: string;
    try {
      number = readFolio(cells.folio)!;
    } catch (error) {
      if (!(error instanceof UnreadableCell)) throw error;
      throw new UnreadableFile(
        `The folio on line ${line} is not a whole number. Upload the file as the registrar sent it.`,
      );
    }
    const house =
      clipCell(plainCode(cells.house)).toUpperCase() || (this.houses.get(cells.product!) ?? `?${cells.product}`);
    const identity = `${this.report.registrar}|${house}|${folioKey(number)}`;
    let folio = this.folios.get(identity);
    if (!folio) {
      const names = { house: copyOf(house), folio: copyOf(number), investorName: '', investorKey: randomUUID() };
      this.folios.set(copyOf(identity), (folio = { ...names, products: new Map(), rows: [] }));
    }
    if (!folio.investorName && cells.investor) {
      folio.investorName = copyOf(clipAndHidePan(cells.investor));
      folio.investorKey = this.findInvestorKey(cells.pan, folio.investorName) ?? folio.investorKey;
    }
    return folio;
  }

  /** A minor has a guardian's PAN, so the name counts too. */
  private findInvestorKey(cell: string | undefined, name: string): string | undefined {
    if (!cell || !/^[a-z]{5}\d{4}[a-z]$/i.test(cell)) return undefined;
    const person = { pan: copyOf(cell.toUpperCase()), words: nameWordsOf(name), key: randomUUID() };
    const known = this.people.get(person.pan) ?? [];
    const same = known.find((other) => isSamePerson(other, person));
    if (!same && known.length < MOST_NAMES_OF_PAN) this.people.set(person.pan, [...known, person]);
    return (same ?? person).key;
  }

  /** Hands over a part for each folio, forgetting it as it goes, and gives the table's last day. */
  finish(take: (part: NewPart) => void): IsoDate | null {
    const { name, registrar } = this.report;
    const dates = readDates(this.dateCells, registrar);
    const [isBalances, latest] = [REPORT_CONTENTS[name] === 'balances', today()];
    const readDays = new Set(dates.values());
    let lastDate = '';
    for (const [identity, { products, rows: packed, ...folio }] of this.folios) {
      const rows = packed.map((row) => row.replace(/^[^\t]*/, (cell) => dates.get(cell) ?? cell)).join('\n');
      const days: IsoDate[] = [];
      for (const { date, product, units, amount, nav } of unpackRows(rows).reverse()) {
        const isDated = readDays.has(date) && date <= latest;
        if (isDated && date > lastDate) lastDate = date;
        if (hasFigure(units) || hasFigure(amount) || !isDated) days.push(isDated ? date : latest);
        const { prices } = products.get(product)!;
        const isPrice = isDated && hasFigure(units) && /^\d{1,7}(\.\d{1,8})?$/.test(nav) && Number(nav) > 0;
        if (isPrice && prices.length < PRICES_KEPT && prices.every(([day]) => day !== date)) prices.push([date, nav]);
      }
      const facts = { firstDate: days.sort()[0] ?? null, rowCount: packed.length, digest: shortDigest(rows) };
      take({
        ...folio,
        ...facts,
        folioId: makeFolioId(identity),
        registrar,
        isBalances,
        products: [...products.values()],
        rows,
      });
      this.folios.delete(identity);
    }
    return lastDate || null;
  }
}
