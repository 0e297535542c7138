/** Which holding each of a statement's funds belongs to. A holding is one scheme in one folio. */
import { randomUUID } from 'node:crypto';
import { groupBy } from '@shared/collections';
import type { Scheme } from '@shared/contracts/navs';
import type { PreviewFund } from '@shared/contracts/statements';
import { folioKey } from '@shared/folio';
import type { Fund, NavHistory } from '../../../valuation';
import type { DraftHolding } from '../../ledger/draft/rows';
import { matchTrades } from '../../ledger/draft/same-trade';
import { clipAndHidePan } from '../read/fund-label';
import type { StatementFund } from '../read/statement';
import { wordsOf } from '../read/wording';
import { type FileSource, toTradeSource } from './file-source';

export interface IdentifiedFund extends StatementFund {
  scheme: Scheme | null;
  /** Null until the fund is settled. */
  matchedBy: PreviewFund['matchedBy'];
  /** The client's fund that staff chose. */
  holdingId: string | undefined;
  navs: NavHistory;
}

/** Whose a fund is. `isNamed` says that the file or staff named them; otherwise it is only the likeliest. */
export type HolderOf = (fund: StatementFund) => { holderId: string; isNamed: boolean };

export interface Placement {
  holding: DraftHolding;
  /** The scheme's other holdings, which may have the rows of a file that gives no folio. */
  siblings: DraftHolding[];
  /** Any new rows need staff to say which folio they are in. */
  isAmbiguous: boolean;
  /** For a new holding: another holder's with some of the same trades, where no folio tells the two apart. */
  twin?: DraftHolding;
}

/** Platforms leave off the digits after a folio's slash. */
const isShortFor = (a: string, b: string): boolean => folioKey(b).startsWith(`${folioKey(a)}/`);

/** Whether any of a statement's funds could belong to a holding. */
export function mayHoldAny(funds: readonly IdentifiedFund[]): (holding: Fund) => boolean {
  const codes = new Set(funds.map(({ scheme }) => scheme?.schemeCode));
  return ({ schemeCode }) => schemeCode === null || codes.has(schemeCode);
}

function inFolio(holdings: readonly DraftHolding[], folio: string): DraftHolding | undefined {
  const near = holdings.filter((it) => it.folio && (isShortFor(it.folio, folio) || isShortFor(folio, it.folio)));
  return (
    holdings.find((it) => it.folio && folioKey(it.folio) === folioKey(folio)) ??
    (near.length === 1 ? near[0] : undefined)
  );
}

/** Adds the holdings that the statement needs to `holdings`. */
export function placeFunds(
  funds: readonly IdentifiedFund[],
  holdings: DraftHolding[],
  file: FileSource,
  holderOf: HolderOf,
): Map<IdentifiedFund, Placement> {
  const keyOf = ({ schemeCode, name }: Pick<Fund, 'schemeCode' | 'name'>): string => schemeCode ?? `|${wordsOf(name)}`;
  const byScheme = groupBy(holdings, keyOf);
  const schemeless = holdings.filter(({ schemeCode }) => schemeCode === null);

  function sharesRows({ rows }: DraftHolding, { movements }: IdentifiedFund): boolean {
    const trades = movements.filter(({ effect, units }) => effect === 'trade' && units > 0n);
    return (
      matchTrades(
        trades.map((trade) => ({ kind: trade.kind, source: toTradeSource(file, trade) })),
        rows,
      ).size > 0
    );
  }

  function listInAccount(fund: IdentifiedFund): DraftHolding[] {
    const { name, scheme, folio } = fund;
    const ofScheme = byScheme.get(keyOf({ name, schemeCode: scheme?.schemeCode ?? null })) ?? [];
    if (!scheme) return ofScheme;
    // Staff may have entered the fund without its scheme. Its rows show that, and must not double.
    const namesakes = [name, scheme.name].flatMap((it) => byScheme.get(keyOf({ name: it, schemeCode: null })) ?? []);
    const isAlike = (it: DraftHolding): boolean =>
      namesakes.includes(it) || (folio !== null && folioKey(folio) === folioKey(it.folio));
    return [...ofScheme, ...schemeless.filter((it) => isAlike(it) && sharesRows(it, fund))];
  }

  /** Those that the rows may go into. A family's SIPs are often alike, so equal trades don't outweigh a name. */
  function listOfScheme(fund: IdentifiedFund): DraftHolding[] {
    const { holderId, isNamed } = holderOf(fund);
    const all = listInAccount(fund);
    const own = all.filter((it) => it.holderId === holderId);
    if (own.length === all.length) return all;
    const ofFolio = fund.folio ? inFolio(all, fund.folio) : undefined;
    const isUnsure = !isNamed && !own.some((it) => sharesRows(it, fund));
    const overlapping = isUnsure ? all.filter((it) => !(it.folio && fund.folio) && sharesRows(it, fund)) : [];
    return ofFolio ? [ofFolio] : overlapping.length > 0 ? overlapping : own;
  }

  function findTwin(fund: IdentifiedFund, { stored, holderId }: DraftHolding): DraftHolding | undefined {
    const mayBeSame = (it: DraftHolding): boolean => it.holderId !== holderId && !(it.folio && fund.folio);
    return stored ? undefined : listInAccount(fund).find((it) => mayBeSame(it) && sharesRows(it, fund));
  }

  function create(fund: IdentifiedFund): DraftHolding {
    const { scheme, name, folio, navs } = fund;
    const holding: DraftHolding = {
      id: randomUUID(),
      holderId: holderOf(fund).holderId,
      name: clipAndHidePan(scheme?.name ?? name),
      schemeCode: scheme?.schemeCode ?? null,
      folio,
      assetClass: scheme?.assetClass ?? null,
      category: scheme?.category ?? null,
      fundHouse: scheme?.fundHouse ?? null,
      navs,
      rows: [],
      stored: null,
      isOpen: true,
    };
    holdings.push(holding);
    byScheme.set(keyOf(holding), [...(byScheme.get(keyOf(holding)) ?? []), holding]);
    return holding;
  }

  function withFolio(fund: IdentifiedFund, folio: string, ofScheme: DraftHolding[]): DraftHolding {
    const known = inFolio(ofScheme, folio);
    if (known) return known;
    const bare = ofScheme.filter((it) => !it.folio);
    if (!bare[0]) return create(fund);
    const unplaced = funds.filter(
      (it) => it.folio && listOfScheme(it).includes(bare[0]!) && !inFolio(ofScheme, it.folio),
    );
    const overlapping = bare.find((it) => sharesRows(it, fund));
    // A holding made from a file with no folios may have the rows of several, and then keeps them all.
    if (overlapping && unplaced.filter((it) => sharesRows(overlapping, it)).length > 1) return overlapping;
    const isWanted = (it: DraftHolding): boolean => unplaced.some((other) => sharesRows(it, other));
    const taken = overlapping ?? bare.find((it) => !isWanted(it) && (unplaced.length === 1 || it.rows.length === 0));
    return taken ? Object.assign(taken, { folio }) : create(fund);
  }

  function place(fund: IdentifiedFund): Placement {
    const { holderId, isNamed } = holderOf(fund);
    // What was remembered of a fund with no folio may have been of another holder's file.
    const isSure = fund.matchedBy === 'chosen' || fund.folio !== null || !isNamed;
    const chosen = holdings.find((it) => it.id === fund.holdingId && (isSure || it.holderId === holderId));
    const ofScheme = listOfScheme(fund);
    if (fund.folio) {
      return { holding: chosen ?? withFolio(fund, fund.folio, ofScheme), siblings: [], isAmbiguous: false };
    }
    const sure = chosen ?? ofScheme.find((it) => !it.folio);
    const holding = sure ?? ofScheme.find((it) => sharesRows(it, fund)) ?? ofScheme[0] ?? create(fund);
    const siblings = ofScheme.filter((it) => it !== holding);
    return { holding, siblings, isAmbiguous: !sure && siblings.length > 0 };
  }

  const foliosFirst = funds.toSorted((a, b) => Number(!a.folio) - Number(!b.folio));
  return new Map(
    foliosFirst.map((fund) => {
      const placement = place(fund);
      return [fund, { ...placement, twin: findTwin(fund, placement.holding) }];
    }),
  );
}
