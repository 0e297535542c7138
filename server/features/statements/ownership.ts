/** Whose a statement is, by the names in it and by who already holds its folios. */
import { and, eq, ne, sql } from 'drizzle-orm';
import type { ReadingSettlements, StatementInvestor, StatementReading } from '@shared/contracts/statement-reading';
import type { StatementProblem } from '@shared/contracts/statements';
import { folioKey, folioStem } from '@shared/folio';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { quote } from '../../platform/tabular';
import { folioStemIn, holdings } from '../holdings/tables';
import { schemes } from '../navs/tables';
import { findInvestorChoices } from './choices/queries';
import type { IdentifiedFund } from './plan/placement';
import { type Investor, isSameName } from './read/investors';

type Holders = StatementReading['holders'];

const MAX_NAMED_FOLIOS = 5;

/** The one holder whom an investor's name can mean. */
export function matchHolder(holders: Holders, name: string): Holders[number] | undefined {
  const [holder, another] = holders.filter((it) => isSameName(it.name, name));
  return another ? undefined : holder;
}

export async function identifyInvestors(
  db: Db,
  clientId: string,
  investors: readonly Investor[],
  holders: Holders,
  said: Pick<ReadingSettlements, 'investors' | 'holderId'>,
): Promise<StatementInvestor[]> {
  const remembered = await findInvestorChoices(db, clientId);

  function match({ key, name }: Investor): Pick<StatementInvestor, 'holderId' | 'matchedBy'> {
    const { holderId: answer } = said.investors?.[key] ?? (investors.length === 1 ? said : {});
    if (answer !== undefined) {
      return { holderId: answer && found(holders.filter(({ id }) => id === answer)).id, matchedBy: 'chosen' };
    }
    const known = remembered.get(key);
    if (known) return { holderId: known, matchedBy: 'remembered' };
    // Where two investors have one name, it cannot say which is the holder.
    const hasNamesake = investors.some((other) => other.key !== key && isSameName(other.name, name));
    const holder = hasNamesake ? undefined : matchHolder(holders, name);
    return holder ? { holderId: holder.id, matchedBy: 'name' } : { holderId: null, matchedBy: null };
  }

  // A file with one PAN and no name has nothing to ask about.
  if (investors.length === 1 && !investors[0]?.name) return [];
  return investors.map((investor) => {
    const { key, name, line, folio } = investor;
    const unnamed = folio ? `The holder of folio ${folio}` : `The investor of row ${line}`;
    return { key, name: name || unnamed, row: line, ...match(investor) };
  });
}

export const investorProblem = ({ name, row }: StatementInvestor, [client, relative]: Holders): StatementProblem => ({
  row,
  message: `The file has rows of ${quote(name)}. Say ${relative ? 'which holder that is' : `whether that is ${client?.name} or a family member`}.`,
  fundKey: null,
  settleWith: 'investor',
});

/** The funds whose folio another client holds. A folio is its fund house and its number. */
export async function findFundsOfOthers(
  db: Db,
  clientId: string,
  funds: readonly IdentifiedFund[],
): Promise<IdentifiedFund[]> {
  const stems = funds.flatMap(({ folio, scheme }) => (scheme && folio && folioStem(folio)) || []);
  if (stems.length === 0) return [];
  const others = await db
    .select({ folio: sql<string>`${holdings.meta} ->> 'folio'`, code: schemes.code, fundHouse: schemes.fundHouse })
    .from(holdings)
    .innerJoin(schemes, eq(schemes.code, holdings.schemeCode))
    .where(and(ne(holdings.clientId, clientId), sql`${folioStemIn(holdings.meta)} in ${[...new Set(stems)]}`));
  return funds.filter(({ folio, scheme }) =>
    others.some(
      (other) =>
        folioKey(other.folio) === folioKey(folio) &&
        (other.code === scheme?.schemeCode || (other.fundHouse !== null && other.fundHouse === scheme?.fundHouse)),
    ),
  );
}

/** It never says who the other client is, who may be another advisor's. */
export function folioProblem(funds: readonly IdentifiedFund[]): StatementProblem {
  const folios = [...new Set(funds.map(({ folio }) => quote(folio ?? '')))];
  const named = folios.slice(0, MAX_NAMED_FOLIOS).join(', ') + (folios.length > MAX_NAMED_FOLIOS ? ' and more' : '');
  return {
    row: funds[0]?.movements[0]?.line ?? 0,
    message: `Another client holds ${folios.length > 1 ? 'the folios' : 'the folio'} ${named}. Check that this is the right client's file.`,
    fundKey: null,
    settleWith: 'folio',
  };
}
