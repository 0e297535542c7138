/** Ranks schemes by a statement's prices, and by how well their names fit one that it has shortened or reworded. */
import { groupBy } from '@shared/collections';
import { wordsOf } from './read/wording';

const SUGGESTIONS = 3;
/** The share of a name's weight that a suggestion must have in common with it. */
const LEAST_FIT = 0.5;
const EXTRA_WORD_COST = 0.2;
const HELD_BONUS = 3;

const FILLER = new Set('fund funds plan option scheme mutual mf of the and formerly erstwhile known as'.split(' '));
const LONG_FORMS = new Map(
  Object.entries({
    g: 'growth',
    gr: 'growth',
    gro: 'growth',
    cumulative: 'growth',
    dir: 'direct',
    reg: 'regular',
    div: 'idcw',
    dividend: 'idcw',
    pru: 'prudential',
    absl: 'aditya birla sun life',
    ft: 'franklin',
  }),
);

function termsOf(name: string): Set<string> {
  const words = wordsOf(name)
    .replace(/\Bcap\b/g, ' cap')
    .replace(/income distribution cum capital withdrawal/g, 'idcw')
    .split(' ')
    .flatMap((word) => LONG_FORMS.get(word)?.split(' ') ?? word)
    .filter((word) => !FILLER.has(word));
  return new Set(words.includes('direct') ? words : [...words, 'regular']);
}

/** `arbtg` for `arbitrage`: its first letter, and then others of its letters in order. */
function abbreviates(term: string, word: string): boolean {
  let at = 0;
  return term[0] === word[0] && [...term].every((letter) => (at = word.indexOf(letter, at) + 1) > 0);
}

export interface WantedFund {
  name: string;
  /** For each of a few of its rows, the schemes whose NAV that day was the row's price. */
  pricedAlike: string[][];
}

/**
 * The codes of each fund's likeliest schemes. A scheme may be listed under several names, and those in `held` win a
 * close call. Prices come before names, so that a renamed fund is found and Direct is told from Regular.
 */
export function rankSchemes(
  schemes: readonly { code: string; name: string }[],
  held: ReadonlySet<string | null>,
  funds: readonly WantedFund[],
): string[][] {
  const candidates = schemes.map(({ code, name }) => ({ code, terms: termsOf(name) }));
  type Candidate = (typeof candidates)[number];
  const byCode = groupBy(candidates, ({ code }) => code);
  const having = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    for (const term of candidate.terms) (having.get(term) ?? having.set(term, []).get(term))?.push(candidate);
  }
  // A rare word says more than a common one.
  const weightOf = (count: number): number => Math.log(1 + candidates.length / Math.max(1, count));
  const weightOfTerm = (term: string): number => weightOf(having.get(term)?.length ?? 0);
  const vocabulary = [...having.keys()];

  function wordsFor(term: string): string[] {
    if (having.has(term) || !/^\p{L}+$/u.test(term)) return [term];
    const longer = vocabulary.filter((word) => word.startsWith(term));
    return longer.length > 0 ? longer : vocabulary.filter((word) => abbreviates(term, word));
  }

  function fitsOf(terms: ReadonlySet<string>): { fits: Map<Candidate, number>; total: number } {
    const fits = new Map<Candidate, number>();
    let total = 0;
    for (const term of terms) {
      if (!having.has(term) && /^(\p{L}{1,2}|fun)$/u.test(term)) continue;
      const matches = new Set(wordsFor(term).flatMap((word) => having.get(word) ?? []));
      const weight = weightOf(matches.size);
      total += weight;
      for (const candidate of matches) fits.set(candidate, (fits.get(candidate) ?? 0) + weight);
    }
    return { fits, total };
  }

  return funds.map(({ name, pricedAlike }) => {
    const terms = termsOf(name);
    const { fits, total } = fitsOf(terms);
    // A name starts with its fund house. Another house's scheme may share one price by chance, but hardly two.
    const [house = ''] = terms;
    const isOfHouse = (candidate: Candidate): boolean => candidate.terms.has(house) || !having.has(house);
    const hitsOf = groupBy(pricedAlike.flat(), (code) => code);
    const priced = [...hitsOf].flatMap(([code, hits]) =>
      (byCode.get(code) ?? []).filter((it) => hits.length > 1 || isOfHouse(it)),
    );
    const named = [...fits].flatMap(([candidate, fit]) =>
      fit >= total * LEAST_FIT && isOfHouse(candidate) ? candidate : [],
    );
    const ranked = [...priced, ...named]
      .map((candidate) => {
        const { code, terms: its } = candidate;
        const fit = fits.get(candidate) ?? 0;
        const extra = [...its].reduce((weight, term) => weight + weightOfTerm(term), 0) - fit;
        const score = fit - extra * EXTRA_WORD_COST + (held.has(code) ? HELD_BONUS : 0);
        return { code, hits: hitsOf.get(code)?.length ?? 0, score };
      })
      .sort((a, b) => b.hits - a.hits || b.score - a.score);
    return [...new Set(ranked.map(({ code }) => code))].slice(0, SUGGESTIONS);
  });
}
