/** Finds each fund's scheme: by staff's choice, its code, its ISIN or where its rows went before. Never by its name. */
import type { Scheme } from '@shared/contracts/navs';
import type { FundSettlement, Settlements, StatementProblem } from '@shared/contracts/statements';
import { fromPrice } from '@shared/decimal';
import { found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { quote } from '../../platform/tabular';
import { type Fund, NO_NAVS } from '../../valuation';
import { loadSchemeNavs } from '../navs/cache';
import { findSchemesPricedAt } from '../navs/prices';
import { findKnownCodes, listSchemesByCode } from '../navs/queries';
import { findFundChoices, type FundChoice } from './choices/queries';
import type { Plan } from './plan';
import type { IdentifiedFund } from './plan/placement';
import { isAtNav, priceMismatch } from './prices';
import { findCodesByIsin, listSchemeNames } from './queries';
import type { StatementFund } from './read/statement';
import type { WantedFund } from './suggestions';
import { runTask } from './tasks';

const PRICES_ASKED = 3;
/** Each price is a search of a month's NAVs. Later funds get their turn as these are settled. */
const MAX_FUNDS_PRICED = 40;

type HeldFund = Pick<Fund, 'id' | 'schemeCode'>;
type Match = [schemeCode: string | null, matchedBy: IdentifiedFund['matchedBy'], holdingId?: string];

const present = <Item>(items: readonly (Item | null | undefined)[]): Item[] => [
  ...new Set(items.filter((item) => item != null)),
];

export async function identifyFunds(
  db: Db,
  clientId: string,
  funds: readonly StatementFund[],
  held: readonly HeldFund[],
  settlements: Settlements,
): Promise<IdentifiedFund[]> {
  const choiceFor = ({ key }: StatementFund): FundSettlement => settlements.funds[key] ?? {};
  const known = await findKnownCodes(db, present(funds.flatMap((fund) => [fund.code, choiceFor(fund).schemeCode])));
  const byIsin = await findCodesByIsin(db, present(funds.map(({ isin }) => isin)));
  const remembered = await findFundChoices(
    db,
    clientId,
    funds.flatMap(({ key, schemeKey }) => [key, schemeKey]),
  );
  const heldAs = (key: string): HeldFund | undefined => held.find(({ id }) => id === remembered.get(key));

  function matchInFile({ code, isin }: StatementFund): Match {
    if (code && known.has(code)) return [code, 'code'];
    const [ofIsin, another] = byIsin.get(isin ?? '') ?? [];
    return ofIsin && !another ? [ofIsin, 'isin'] : [null, null];
  }

  function match(fund: StatementFund): Match {
    const { holdingId, schemeCode } = choiceFor(fund);
    if (holdingId) return [found(held.filter(({ id }) => id === holdingId)).schemeCode, 'chosen', holdingId];
    if (schemeCode && !known.has(schemeCode)) throw invalid({ settlements: `No scheme has the code ${schemeCode}.` });
    if (schemeCode !== undefined) return [schemeCode, 'chosen'];

    const [inFile, matchedBy] = matchInFile(fund);
    const own = heldAs(fund.key);
    if (own && (own.schemeCode || !inFile)) {
      // Rows with no folio may belong to any of the scheme's holdings.
      const ownId = fund.folio || !own.schemeCode ? own.id : undefined;
      return [own.schemeCode, inFile && inFile === own.schemeCode ? matchedBy : 'remembered', ownId];
    }
    const inOtherFolio = heldAs(fund.schemeKey)?.schemeCode;
    return !inFile && inOtherFolio ? [inOtherFolio, 'remembered'] : [inFile, matchedBy];
  }

  const matches = funds.map(match);
  const codes = present(matches.map(([code]) => code));
  const schemes = new Map((await listSchemesByCode(db, codes)).map((scheme) => [scheme.schemeCode, scheme]));
  const navs = await loadSchemeNavs(db, codes);
  return funds.map((fund, at) => {
    const [code, matchedBy, holdingId] = matches[at] as Match;
    return {
      ...fund,
      matchedBy,
      holdingId,
      scheme: schemes.get(code ?? '') ?? null,
      navs: navs.get(code ?? '') ?? NO_NAVS,
    };
  });
}

/** Where each fund of a stored plan went, to be remembered. */
export function choicesIn({ byFund }: Plan, importId: string | null): FundChoice[] {
  return [...byFund]
    .filter(([{ matchedBy }]) => importId !== null || matchedBy === 'chosen')
    .flatMap(([{ key, schemeKey }, { holding }]) =>
      [key, schemeKey].map((it) => ({ key: it, holdingId: holding.id, importId })),
    );
}

function whyUnmatched({ code, isin }: IdentifiedFund): string {
  if (code) return `No scheme has the code ${code}; uploading AMFI's NAV file may add it.`;
  return isin ? `The ISIN ${isin} does not point to one stored scheme.` : 'The file gives no ISIN or scheme code.';
}

/** A fund needs staff where it has no scheme, or where the one that they gave it has other prices. */
export function schemeProblem(fund: IdentifiedFund, { funds }: Settlements): StatementProblem | null {
  const { key, name, matchedBy, movements } = fund;
  if (!movements[0]) return null;
  const problem = { row: movements[0].line, fundKey: key, settleWith: 'scheme' } as const;
  if (!matchedBy) return { ...problem, message: `${whyUnmatched(fund)} Choose the scheme of ${quote(name)}.` };
  const isStaffs = matchedBy === 'chosen' || matchedBy === 'remembered';
  const message = isStaffs && !funds[key]?.confirmPrices && priceMismatch(fund);
  return message ? { ...problem, message } : null;
}

/** The latest days are the likeliest to have NAVs. ₹10 and ₹1,000 are face values, which many schemes share. */
async function findPricedAlike(db: Db, { movements }: IdentifiedFund): Promise<string[][]> {
  const points = new Map(movements.filter(isAtNav).map(({ date, nav }) => [date, fromPrice(nav)]));
  const telling = [...points].filter(([, nav]) => Number(nav) !== 10 && Number(nav) !== 1000);
  const pricedAlike: string[][] = [];
  for (const [date, nav] of telling.sort(([a], [b]) => b.localeCompare(a)).slice(0, PRICES_ASKED)) {
    pricedAlike.push(await findSchemesPricedAt(db, { date, nav }));
  }
  return pricedAlike;
}

/** The likeliest schemes of each fund that needs one, by its key. */
export async function suggestSchemes(
  db: Db,
  funds: readonly IdentifiedFund[],
  held: readonly HeldFund[],
  settlements: Settlements,
): Promise<Map<string, Scheme[]>> {
  const unsettled = funds.filter((fund) => schemeProblem(fund, settlements));
  if (unsettled.length === 0) return new Map();

  const wanted: WantedFund[] = [];
  for (const fund of unsettled) {
    wanted.push({
      name: fund.name,
      pricedAlike: wanted.length < MAX_FUNDS_PRICED ? await findPricedAlike(db, fund) : [],
    });
  }
  const heldCodes = new Set(held.map(({ schemeCode }) => schemeCode));
  const ranked = await runTask('rankSchemes', await listSchemeNames(db), heldCodes, wanted);
  const byIsin = await findCodesByIsin(db, present(unsettled.map(({ isin }) => isin)));
  const codes = unsettled.map(({ isin, scheme }, at) => {
    const sharingIsin = byIsin.get(isin ?? '') ?? [];
    return (sharingIsin.length > 0 ? sharingIsin : (ranked[at] ?? [])).filter((code) => code !== scheme?.schemeCode);
  });
  const schemes = new Map((await listSchemesByCode(db, present(codes.flat()))).map((it) => [it.schemeCode, it]));
  return new Map(unsettled.map(({ key }, at) => [key, present(codes[at]?.map((code) => schemes.get(code)) ?? [])]));
}
