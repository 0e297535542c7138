/** Ranks schemes by how well their names fit one that a statement has shortened or reworded. */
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

/** Gives a function from a name to the codes of the likeliest schemes. Those in `held` win a close call. */
export function createSchemeSuggester(
  schemes: readonly { code: string; name: string }[],
  held: ReadonlySet<string | null>,
): (name: string) => string[] {
  const candidates = schemes.map(({ code, name }) => ({ code, terms: termsOf(name) }));
  const having = new Map<string, typeof candidates>();
  for (const candidate of candidates) {
    for (const term of candidate.terms) (having.get(term) ?? having.set(term, []).get(term))?.push(candidate);
  }
  // A rare word says more than a common one.
  const weightOf = (count: number): number => Math.log(1 + candidates.length / Math.max(1, count));
  const weightOfTerm = (term: string): number => weightOf(having.get(term)?.length ?? 0);
  const vocabulary = [...having.keys()];

  return (name) => {
    const fits = new Map<(typeof candidates)[number], number>();
    const terms = termsOf(name);
    // A name starts with its fund house, and no other house's scheme is worth suggesting.
    const [house = ''] = terms;
    let total = 0;
    for (const term of terms) {
      const isCutShort = /^\p{L}+$/u.test(term) && !having.has(term);
      if (isCutShort && (term.length < 3 || term === 'fun')) continue;
      const forms = isCutShort ? vocabulary.filter((word) => word.startsWith(term)) : [term];
      const matches = new Set(forms.flatMap((form) => having.get(form) ?? []));
      const weight = weightOf(matches.size);
      total += weight;
      for (const candidate of matches) fits.set(candidate, (fits.get(candidate) ?? 0) + weight);
    }
    return [...fits]
      .filter(([candidate, fit]) => fit >= total * LEAST_FIT && (candidate.terms.has(house) || !having.has(house)))
      .map(([{ code, terms: its }, fit]) => {
        const extra = [...its].reduce((weight, term) => weight + weightOfTerm(term), 0) - fit;
        return { code, score: fit - extra * EXTRA_WORD_COST + (held.has(code) ? HELD_BONUS : 0) };
      })
      .sort((a, b) => b.score - a.score)
      .slice(0, SUGGESTIONS)
      .map(({ code }) => code);
  };
}
