import { isBlank, quote } from '../../../platform/tabular';
import type { StatementRow } from './layout';
import { wordsOf } from './wording';

const TITLES = new Set(['mr', 'mrs', 'ms', 'dr', 'shri', 'smt']);
const MAX_NAMED = 5;

export interface Investor {
  /** Their first row. */
  line: number;
  name: string;
  folio: string;
  /** Only compared. It is never stored or sent. */
  pan: string;
  words: string[];
}

/** With one PAN, a name may be shortened, as Ravi Kumar to R Kumar. A minor has a guardian's PAN, so names still count. */
function isSamePerson(a: Investor, b: Investor): boolean {
  if (a.pan && b.pan && a.pan !== b.pan) return false;
  if (!a.name || !b.name || a.words.join() === b.words.join()) return true;
  const shortens = (short: Investor, long: Investor): boolean =>
    short.words.every((word) => long.words.some((other) => other.startsWith(word)));
  return Boolean(a.pan && b.pan) && (shortens(a, b) || shortens(b, a));
}

/** The different people whom the rows name, up to a few. */
export function investorsOf(rows: readonly StatementRow[]): Investor[] {
  const seen = new Set<string>();
  const investors: Investor[] = [];
  for (const { line, cells } of rows) {
    const [name = '', pan = ''] = [cells.investor, cells.pan].map((cell) => (isBlank(cell) ? '' : cell?.slice(0, 120)));
    if (!(name || pan) || seen.has(`${name}|${pan}`) || investors.length === MAX_NAMED) continue;
    seen.add(`${name}|${pan}`);
    const words = wordsOf(name)
      .split(' ')
      .filter((word) => !TITLES.has(word));
    const investor = { line, name, folio: cells.folio ?? '', pan: pan.toUpperCase(), words: words.sort() };
    if (!investors.some((other) => isSamePerson(other, investor))) investors.push(investor);
  }
  return investors;
}

export function severalInvestors(investors: readonly Investor[]): string {
  const names = investors.map(({ name, folio, line }) => {
    const holder = folio ? `the holder of folio ${quote(folio)}` : 'an unnamed holder';
    return `${name ? quote(name) : holder} from row ${line}`;
  });
  return `This file has rows of more than one investor: ${names.join(', ')}. Keep only this client's rows.`;
}
