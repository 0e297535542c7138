/** AMFI's category headings, whose spellings differ between fund houses and years, as one set of short names. */
import type { AssetClass } from '@shared/allocation';

interface Classification {
  assetClass: AssetClass;
  category: string;
}

const HEADING = /^(?:open|closed?|interval)\b[^(]*\((.+)\)/i;

/** The first match names the category. Any other heading keeps its own words. */
const SPELLINGS: [RegExp, string][] = [
  [/overseas/i, 'Overseas'],
  [/fof|fund of funds/i, 'Fund of Funds'],
  [/etf|exchange traded/i, 'ETF'],
  [/^index|index funds?$/i, 'Index'],
  [/life cycle/i, 'Life Cycle'],
  [/elss/i, 'ELSS'],
  [/children/i, 'Children’s'],
  [/sectoral|thematic/i, 'Sectoral and Thematic'],
  [/balanced advantage|dynamic asset/i, 'Balanced Advantage'],
  [/banking and psu/i, 'Banking and PSU'],
  [/10.year/i, '10-year Gilt'],
  [/dynamic (bond|term)/i, 'Dynamic Bond'],
  [/float/i, 'Floater'],
  [/ultra short to short/i, 'Low Duration'],
];

/** Tried on a heading's group, such as “Equity Scheme”, and for wrappers on the scheme's own name. */
const ASSET_CLASS_WORDS: [RegExp, AssetClass][] = [
  [/\b(gold|silver)\b/i, 'Gold and silver'],
  [/overseas|global|nasdaq|s&p 500|hang seng|fang\b|\bus\b/i, 'International'],
  [/hybrid|balanced|multi.?.?asset|asset allocat|arbitrage|life cycle|retirement|children/i, 'Hybrid'],
  [/debt|income|gilt|liquid|money market|float|bond|g.?sec|\bsdl\b|\bibx\b|crisil|1d rate|overnight/i, 'Debt'],
  [/equity|elss|^growth$|nifty|sensex|\bbse\b|msci|cap\b|bharat 22|cpse/i, 'Equity'],
];

const WRAPPERS = ['Fund of Funds', 'ETF', 'Index'];

const assetClassOf = (words: string): AssetClass | undefined =>
  ASSET_CLASS_WORDS.find(([pattern]) => pattern.test(words))?.[1];

const shortName = (words: string): string =>
  (words.split(' - ').at(-1) ?? words).replace(/ Funds?$/i, '').replace(/(Short|Medium|Long) Term$/i, '$1 Duration');

/** The words between the brackets of `Open Ended Schemes(Equity Scheme - ELSS)`, or null for any other line. */
export const categoryWordsOf = (line: string): string | null => HEADING.exec(line)?.[1]?.trim() ?? null;

export function classifyScheme(categoryWords: string, schemeName: string): Classification {
  const category = SPELLINGS.find(([pattern]) => pattern.test(categoryWords))?.[1] ?? shortName(categoryWords);
  // An index fund, ETF or fund of funds may hold anything, and its heading often does not say what.
  // The option is left off the name, because IDCW is spelled out as “Income Distribution …”.
  const fundName = schemeName.replace(/income distribution.*/i, '');
  const assetClass = assetClassOf(categoryWords) ?? (WRAPPERS.includes(category) ? assetClassOf(fundName) : undefined);
  return { assetClass: assetClass ?? 'Other', category };
}

/** `HDFC Mutual Fund` is `HDFC`. Null for a line that names no fund house. */
export const fundHouseOf = (line: string): string | null => /^(.+?) mutual fund\b/i.exec(line)?.[1] ?? null;
