/** The people whom a statement names. A PAN tells them apart while the file is read, and goes no further. */
import { isBlank } from '../../../platform/tabular';
import { clipAndHidePan, shortDigest } from './fund-label';
import type { StatementRow } from './layout';
import { MAX_INVESTORS, tooMany } from './limits';
import { wordsOf } from './wording';

const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'dr', 'shri', 'smt']);
const NAME_LABEL = /^(?:(?:investor|client|holder)(?:'s)? )?name(?: of (?:the )?investor)? ?(?::(.*))?$/i;

export interface Investor {
  /** The same for this name in any file. */
  key: string;
  /** Empty where the file gives only a PAN. */
  name: string;
  /** Their first row, and its folio. */
  line: number;
  folio: string;
}

interface Person {
  pan: string;
  words: string[];
}

export const nameWordsOf = (name: string): string[] =>
  wordsOf(name)
    .split(' ')
    .filter((word) => word && !TITLES.has(word));

const sorted = (words: readonly string[]): string => words.toSorted().join();

/** A middle name may come and go. Initials, or a first name of its own, may well be a relative's. */
export function isSameName(a: string, b: string): boolean {
  const [long, short] = [a, b].map(nameWordsOf).sort((x, y) => y.length - x.length) as [string[], string[]];
  if (sorted(long) === sorted(short)) return short.length > 0;
  const middleFits = short.slice(1, -1).every((word) => long.slice(1, -1).some((other) => other[0] === word[0]));
  return (
    (short[0]?.length ?? 0) > 1 &&
    short.length > 1 &&
    long[0] === short[0] &&
    long.at(-1) === short.at(-1) &&
    middleFits
  );
}

/** With one PAN, a name may be shortened, as Ravi Kumar to R Kumar. A minor has a guardian's PAN, so names still count. */
export function isSamePerson(a: Person, b: Person): boolean {
  if (a.pan && b.pan && a.pan !== b.pan) return false;
  if (a.words.length === 0 || b.words.length === 0 || sorted(a.words) === sorted(b.words)) return true;
  const shortens = (short: Person, long: Person): boolean =>
    short.words.every((word) => long.words.some((other) => other.startsWith(word)));
  return Boolean(a.pan && b.pan) && (shortens(a, b) || shortens(b, a));
}

/** The name in title rows such as `Name: Asha Rao`, as platforms give it. */
function nameAbove(preamble: readonly string[][]): string {
  for (const cells of preamble) {
    const [label = '', next = '', ...others] = cells.filter(Boolean);
    const match = NAME_LABEL.exec(label);
    // With more cells, it is a row of titles.
    const name = match && (match[1]?.trim() || (others.length === 0 ? next : ''));
    if (name) return name;
  }
  return '';
}

/** Gives each row's investor, and gathers them. A row that names nobody is of the one above it. */
export class InvestorReader {
  private readonly people: (Person & { investor: Investor })[] = [];
  private readonly byCells = new Map<string, Investor>();
  private readonly defaultName: string;
  private last: Investor | null = null;

  constructor(preamble: readonly string[][]) {
    this.defaultName = nameAbove(preamble);
  }

  get investors(): Investor[] {
    return this.people.map(({ investor }) => investor);
  }

  read({ line, cells }: StatementRow): Investor | null {
    const [name = '', pan = ''] = [cells.investor ?? this.defaultName, cells.pan].map((cell) =>
      isBlank(cell) ? '' : cell?.slice(0, 120),
    );
    if (!name && !pan) return this.last;
    this.last = this.byCells.get(`${name}|${pan}`) ?? this.place(name, pan, line, cells.folio ?? '');
    this.byCells.set(`${name}|${pan}`, this.last);
    return this.last;
  }

  private place(name: string, pan: string, line: number, folio: string): Investor {
    const person = { pan: pan.toUpperCase(), words: nameWordsOf(clipAndHidePan(name)) };
    const known = this.people.find((other) => isSamePerson(other, person));
    if (known) return known.investor;
    if (this.people.length === MAX_INVESTORS) throw tooMany(MAX_INVESTORS, 'investors');

    const isNameEnough = name !== '' && this.people.every(({ words }) => sorted(words) !== sorted(person.words));
    const key = shortDigest(isNameEnough ? sorted(person.words) : `${folio || line}|${this.people.length}`);
    const investor = { key, name: clipAndHidePan(name), line, folio: clipAndHidePan(folio) };
    this.people.push({ ...person, investor });
    return investor;
  }
}
