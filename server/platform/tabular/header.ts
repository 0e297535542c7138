import { quote, UnreadableFile } from './unreadable';

export interface Layout<Column extends string> {
  /** The titles that each column goes by. Where a header has several of them, the first one listed is used. */
  titles: Record<Column, readonly string[]>;
  /** A header needs one column of each group. */
  needs: readonly (readonly Column[])[];
  maxRows: number;
  /** What to upload, to follow "Upload …" when the file is something else. */
  expected: string;
}

export interface Header<Column extends string> {
  /** Where it stands among the file's records. */
  index: number;
  cells: readonly string[];
  positions: [Column, number][];
  /** The groups of `needs` that it lacks. */
  lacks: (readonly Column[])[];
}

/** How far down a file its header may be. */
export const HEADER_SEARCH_ROWS = 100;

// Case, spacing, punctuation and a currency after the title make no difference.
const keyOf = (title: string): string =>
  title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((in )?(inr|rs\.?|₹)\)|[^a-z0-9]/g, '');

function asHeader<C extends string>(cells: readonly string[], index: number, layout: Layout<C>): Header<C> {
  const keys = cells.map(keyOf);
  const positions = (Object.keys(layout.titles) as C[]).flatMap((column): [C, number][] => {
    const position = layout.titles[column].map((title) => keys.indexOf(keyOf(title))).find((at) => at >= 0);
    return position === undefined ? [] : [[column, position]];
  });
  const lacks = layout.needs.filter((group) => !positions.some(([column]) => group.includes(column)));
  return { index, cells, positions, lacks };
}

export const headersIn = <C extends string>(records: readonly string[][], layout: Layout<C>): Header<C>[] =>
  records.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => asHeader(cells, index, layout));

export const isComplete = (header: Header<string>): boolean => header.lacks.length === 0;

/** Says what the likeliest of the rows that were tried as a header lacks. */
export function noHeader<C extends string>(tried: readonly Header<C>[], layout: Layout<C>): UnreadableFile {
  const [nearest] = tried.filter((row) => row.positions.length > 1).sort((a, b) => a.lacks.length - b.lacks.length);
  const lacking = (nearest?.lacks ?? layout.needs).map((group) =>
    group.map((column) => layout.titles[column][0]).join(' or '),
  );
  const cause = nearest ? 'The header has no column for' : 'No row of this file is a header with columns for';
  return new UnreadableFile(`${cause}: ${lacking.join('; ')}. Upload ${layout.expected}.`);
}

export function refuseRepeatedTitles({ cells, positions }: Header<string>): void {
  const keys = cells.map(keyOf);
  const repeated = positions.find(([, at]) => keys.lastIndexOf(keys[at] ?? '') !== at);
  if (repeated) {
    throw new UnreadableFile(`Two columns are titled ${quote(cells[repeated[1]] ?? '')}. Remove or rename one.`);
  }
}
