/** Splits a statement's funds among the holders of the client's account. */
import type { StatementInvestor, StatementReading } from '@shared/contracts/statement-reading';
import type { StatementProblem } from '@shared/contracts/statements';
import { folioKey } from '@shared/folio';
import type { Fund } from '../../valuation';
import type { StoredHolding } from '../ledger/holding-queries';
import type { HolderOf, IdentifiedFund } from './plan/placement';
import type { StatementFund } from './read/statement';

type Holders = StatementReading['holders'];

interface Clues {
  clientId: string;
  /** Whose staff say that the file is. */
  holderId: string | undefined;
  investors: readonly StatementInvestor[];
  held: readonly StoredHolding[];
}

/**
 * A fund is its investor's. Where the file names nobody and staff have not said, it goes to the one who holds its folio,
 * or else all of the file's known folios, or else to the client.
 */
export function splitAmongHolders(funds: readonly StatementFund[], clues: Clues): HolderOf {
  const { clientId, investors, held } = clues;
  function holderOfFolios(some: readonly StatementFund[]): string | undefined {
    const folios = new Set(some.flatMap(({ folio }) => (folio ? folioKey(folio) : [])));
    const [one, another] = new Set(held.flatMap((it) => (folios.has(folioKey(it.meta.folio)) ? it.holderId : [])));
    return another ? undefined : one;
  }
  const ofFile = holderOfFolios(funds) ?? clientId;

  return (fund) => {
    const investor = investors.find(({ key }) => key === fund.investorKey);
    const named = investor ? investor.holderId : clues.holderId;
    return named ? { holderId: named, isNamed: true } : { holderId: holderOfFolios([fund]) ?? ofFile, isNamed: false };
  };
}

const nameIn = (holders: Holders, holderId: string): string | undefined =>
  holders.find(({ id }) => id === holderId)?.name;

/** A folio on record under one holder, which the file gives to another. Choosing the holding keeps it where it is. */
export function holderProblem(
  fund: IdentifiedFund,
  holding: Fund | undefined,
  { holderId, isNamed }: ReturnType<HolderOf>,
  holders: Holders,
): StatementProblem | null {
  const isChosen = fund.matchedBy === 'chosen' && fund.holdingId !== undefined;
  if (!holding || !isNamed || isChosen || holding.holderId === holderId) return null;
  return {
    row: fund.movements[0]?.line ?? 0,
    message: `These rows are ${nameIn(holders, holderId)}’s, and the fund is on record as ${nameIn(holders, holding.holderId)}’s. Say whose it is.`,
    fundKey: fund.key,
    settleWith: 'holder',
  };
}

export const describeTwin = (twin: Fund, holders: Holders): string =>
  `${nameIn(holders, twin.holderId)} has some of the same trades in this scheme. If it is one fund, change its holder first, or they will count twice.`;
