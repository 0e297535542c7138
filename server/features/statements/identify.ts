/** Finds each fund's scheme: by staff's choice, its code, its ISIN or an earlier choice. Never by its name. */
import { setImmediate } from 'node:timers/promises';
import type { Scheme } from '@shared/contracts/navs';
import type { FundSettlement, Settlements } from '@shared/contracts/statements';
import { found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { type Fund, NO_NAVS } from '../../valuation';
import { findKnownCodes, listSchemesByCode } from '../navs/queries';
import { loadSchemeNavs } from '../ledger/funds';
import type { Plan } from './plan';
import type { IdentifiedFund } from './plan/placement';
import { findCodesByIsin, type FundChoice, findRememberedChoices, listSchemeNames } from './queries';
import type { StatementFund } from './read/statement';
import { createSchemeSuggester } from './suggestions';

type Match = [schemeCode: string | null, matchedBy: IdentifiedFund['matchedBy'], holdingId?: string];

const present = <Item>(items: readonly (Item | null | undefined)[]): Item[] => [
  ...new Set(items.filter((item) => item != null)),
];

const ownKey = (clientId: string, { key }: StatementFund): string => `${clientId} ${key}`;

export async function identifyFunds(
  db: Db,
  clientId: string,
  funds: readonly StatementFund[],
  held: readonly Fund[],
  settlements: Settlements,
): Promise<IdentifiedFund[]> {
  const choiceFor = ({ key }: StatementFund): FundSettlement => settlements.funds[key] ?? {};
  const known = await findKnownCodes(db, present(funds.flatMap((fund) => [fund.code, choiceFor(fund).schemeCode])));
  const byIsin = await findCodesByIsin(db, present(funds.map(({ isin }) => isin)));
  const remembered = await findRememberedChoices(
    db,
    funds.flatMap((fund) => [fund.schemeKey, ownKey(clientId, fund)]),
  );

  function match(fund: StatementFund): Match {
    const { holdingId, schemeCode } = choiceFor(fund);
    if (holdingId) return [found(held.filter(({ id }) => id === holdingId)).schemeCode, 'chosen', holdingId];
    if (schemeCode && !known.has(schemeCode)) throw invalid({ settlements: `No scheme has the code ${schemeCode}.` });
    if (schemeCode !== undefined) return [schemeCode, 'chosen'];
    if (fund.code && known.has(fund.code)) return [fund.code, 'code'];
    const [ofIsin, another] = byIsin.get(fund.isin ?? '') ?? [];
    if (ofIsin && !another) return [ofIsin, 'isin'];
    const own = held.find(({ id }) => id === remembered.get(ownKey(clientId, fund))?.holdingId);
    if (own) return [own.schemeCode, 'remembered', own.id];
    const earlier = remembered.get(fund.schemeKey)?.schemeCode;
    return earlier ? [earlier, 'remembered'] : [null, null];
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

/** Staff's choices in a plan that has been stored, to be remembered. */
export function choicesIn({ byFund }: Plan, clientId: string, importId: string | null): FundChoice[] {
  return [...byFund]
    .filter(([{ matchedBy }]) => matchedBy === 'chosen')
    .map(([fund, { holding }]) =>
      fund.scheme
        ? { key: fund.schemeKey, schemeCode: fund.scheme.schemeCode, holdingId: null, importId }
        : { key: ownKey(clientId, fund), schemeCode: null, holdingId: holding.id, importId },
    );
}

export const needsScheme = ({ matchedBy, movements }: IdentifiedFund): boolean => !matchedBy && movements.length > 0;

/** The likeliest schemes of each fund that needs one, by its key. */
export async function suggestSchemes(
  db: Db,
  funds: readonly IdentifiedFund[],
  held: readonly Fund[],
): Promise<Map<string, Scheme[]>> {
  const unsettled = funds.filter(needsScheme);
  const suggestions = new Map<string, Scheme[]>();
  if (unsettled.length === 0) return suggestions;

  const byIsin = await findCodesByIsin(db, present(unsettled.map(({ isin }) => isin)));
  const byName = createSchemeSuggester(await listSchemeNames(db), new Set(held.map(({ schemeCode }) => schemeCode)));
  for (const { key, isin, name } of unsettled) {
    const sharingIsin = byIsin.get(isin ?? '') ?? [];
    suggestions.set(key, await listSchemesByCode(db, sharingIsin.length > 0 ? sharingIsin : byName(name)));
    await setImmediate();
  }
  return suggestions;
}
