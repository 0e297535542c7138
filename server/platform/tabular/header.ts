import { createHash } from 'node:crypto';
import { type Sheet, tidy } from './sheet';
import { quote, UnreadableFile } from './unreadable';

/** Each column's place in the header, from 0. */
export type Positions<Column extends string> = Partial<Record<Column, number>>;

export interface Layout<Column extends string> {
  /** The titles that each column goes by. Where a header has several of them, the first one listed is used. */
  titles: Record<Column, readonly string[]>;
  /** A header needs one column of each group. */
  needs: readonly (readonly Column[])[];
  maxRows: number;
  /** What a ZIP may unpack to, where that is more than a workbook may. */
  maxUnpackedMb?: number;
  /** What to upload, to follow "Upload …" when the file is something else. */
  expected: string;
  /** Makes a table of the one kind of PDF that the layout knows. Any PDF is refused without it. */
  openPdf?: (bytes: Uint8Array, password?: string) => Promise<Sheet>;
  /** What staff have said of headers, by their keys. It stands in place of the titles. */
  mappings?: Record<string, Positions<Column> | undefined>;
}

export interface Header<Column extends string> {
  /** The same for every file with these titles in this order. */
  key: string;
  titles: string[];
  positions: [Column, number][];
  /** The groups of `needs` that it lacks. */
  lacks: (readonly Column[])[];
  /** A title that two columns have, so that it does not say which is meant. */
  repeatedTitle: string | null;
}

// Case, spacing, punctuation and a currency or the signs after the title make no difference. An underscore at the
// end does: a DBF cuts TRXN_TYPE_FLAG to TRXN_TYPE_, which stands beside TRXNTYPE.
const keyOf = (title: string): string =>
  title.toLowerCase().replace(/\((in )?(inr|rs\.?|₹|credits?\/debits?)\)|(?!_$)[^\p{L}\p{M}\d]/gu, '');

/** Gives a function that reads any record as if it were a header. */
export function createHeaderReader<C extends string>(layout: Layout<C>): (record: readonly string[]) => Header<C> {
  const known = Object.entries<readonly string[]>(layout.titles).map(([column, titles]) => ({
    column: column as C,
    titleKeys: titles.map(keyOf),
  }));
  return (record) => {
    const cells = record.map(tidy);
    const titles = cells.slice(0, cells.findLastIndex(Boolean) + 1);
    const keys = titles.map(keyOf);
    const key = createHash('sha256').update(keys.join()).digest('hex').slice(0, 24);
    const mapping = layout.mappings?.[key];
    const positions = known.flatMap(({ column, titleKeys }): [C, number][] => {
      const at = mapping ? mapping[column] : titleKeys.map((title) => keys.indexOf(title)).find((found) => found >= 0);
      return at === undefined || at >= titles.length ? [] : [[column, at]];
    });
    const repeated = mapping ? undefined : positions.find(([, at]) => keys.lastIndexOf(keys[at] ?? '') !== at);
    const lacks = layout.needs.filter((group) => !positions.some(([column]) => group.includes(column)));
    return { key, titles, positions, lacks, repeatedTitle: repeated ? (titles[repeated[1]] ?? null) : null };
  };
}

export const hasAllColumns = (header: Header<string>): boolean => header.lacks.length === 0;

const listColumns = <C extends string>(groups: Layout<C>['needs'], { titles }: Layout<C>): string =>
  groups.map((group) => group.map((column) => titles[column][0]).join(' or ')).join('; ');

/** Why a header cannot be used, or null if it can. */
export function faultOf<C extends string>(header: Header<C>, layout: Layout<C>): string | null {
  if (!hasAllColumns(header)) return `The header has no column for: ${listColumns(header.lacks, layout)}.`;
  return header.repeatedTitle && `Two columns are titled ${quote(header.repeatedTitle)}.`;
}

export const noHeader = <C extends string>(layout: Layout<C>): UnreadableFile =>
  new UnreadableFile(
    `No row of this file is a header with columns for: ${listColumns(layout.needs, layout)}. Upload ${layout.expected}.`,
  );
