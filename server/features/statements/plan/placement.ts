/** Which holding each of a statement's funds belongs to. A holding is one scheme in one folio. */
import { randomUUID } from 'node:crypto';
import type { Scheme } from '@shared/contracts/navs';
import type { PreviewFund } from '@shared/contracts/statements';
import type { NavHistory } from '../../../valuation';
import { clipAndHidePan, bareFolio } from '../read/fund-label';
import type { StatementFund } from '../read/statement';
import { wordsOf } from '../read/wording';
import type { DraftHolding } from './draft';

export interface IdentifiedFund extends StatementFund {
  scheme: Scheme | null;
  /** Null until the fund is settled. */
  matchedBy: PreviewFund['matchedBy'];
  /** The client's fund that staff chose. */
  holdingId: string | undefined;
  navs: NavHistory;
}

export interface Placement {
  holding: DraftHolding;
  /** The scheme's other holdings, which may have the rows of a file that gives no folio. */
  siblings: DraftHolding[];
  /** Any new rows need staff to say which folio they are in. */
  isAmbiguous: boolean;
}

/** Platforms leave off the digits after a folio's slash. */
const isShortFor = (a: string, b: string): boolean => bareFolio(b).startsWith(`${bareFolio(a)}/`);

const sharesRows = ({ rows }: DraftHolding, { movements }: StatementFund): boolean => {
  const stored = new Set(rows.map(({ date, units }) => `${date}|${units}`));
  return movements.some(({ date, units }) => units > 0n && stored.has(`${date}|${units}`));
};

function isOfScheme(holding: DraftHolding, fund: IdentifiedFund): boolean {
  if (holding.schemeCode !== null) return holding.schemeCode === fund.scheme?.schemeCode;
  const isNamesake = [fund.name, fund.scheme?.name].some((name) => name && wordsOf(name) === wordsOf(holding.name));
  if (!fund.scheme) return isNamesake;
  // Staff may have entered the fund without its scheme. Its rows show that, and must not double.
  const isInFolio = fund.folio !== null && bareFolio(fund.folio) === bareFolio(holding.folio ?? '');
  return (isNamesake || isInFolio) && !holding.isNew && sharesRows(holding, fund);
}

function inFolio(holdings: readonly DraftHolding[], folio: string): DraftHolding | undefined {
  const near = holdings.filter((it) => it.folio && (isShortFor(it.folio, folio) || isShortFor(folio, it.folio)));
  return (
    holdings.find((it) => it.folio && bareFolio(it.folio) === bareFolio(folio)) ??
    (near.length === 1 ? near[0] : undefined)
  );
}

/** Adds the holdings that the statement needs to `holdings`. */
export function placeFunds(funds: readonly IdentifiedFund[], holdings: DraftHolding[]): Map<IdentifiedFund, Placement> {
  function create({ scheme, name, folio, navs }: IdentifiedFund): DraftHolding {
    const fund = {
      id: randomUUID(),
      name: clipAndHidePan(scheme?.name ?? name),
      schemeCode: scheme?.schemeCode ?? null,
      folio,
    };
    const kind = { assetClass: scheme?.assetClass ?? null, category: scheme?.category ?? null };
    const holding = { ...fund, ...kind, navs, rows: [], isNew: true, takesFolio: false };
    holdings.push(holding);
    return holding;
  }

  function withFolio(fund: IdentifiedFund, folio: string, ofScheme: DraftHolding[]): DraftHolding {
    const known = inFolio(ofScheme, folio);
    if (known) return known;
    const bare = ofScheme.filter((it) => !it.folio);
    const unplaced = funds.filter(
      (it) => bare[0] && isOfScheme(bare[0], it) && it.folio && !inFolio(ofScheme, it.folio),
    );
    const overlapping = bare.find((it) => sharesRows(it, fund));
    // A holding made from a file with no folios may have the rows of several, and then keeps them all.
    if (overlapping && unplaced.filter((it) => sharesRows(overlapping, it)).length > 1) return overlapping;
    const isWanted = (it: DraftHolding): boolean => unplaced.some((other) => sharesRows(it, other));
    const taken = overlapping ?? bare.find((it) => !isWanted(it) && (unplaced.length === 1 || it.rows.length === 0));
    return taken ? Object.assign(taken, { folio, takesFolio: true }) : create(fund);
  }

  function place(fund: IdentifiedFund): Placement {
    const chosen = holdings.find(({ id }) => id === fund.holdingId);
    const ofScheme = holdings.filter((it) => isOfScheme(it, fund));
    if (fund.folio) {
      return { holding: chosen ?? withFolio(fund, fund.folio, ofScheme), siblings: [], isAmbiguous: false };
    }
    const sure = chosen ?? ofScheme.find((it) => !it.folio);
    const holding = sure ?? ofScheme.find((it) => sharesRows(it, fund)) ?? ofScheme[0] ?? create(fund);
    const siblings = ofScheme.filter((it) => it !== holding);
    return { holding, siblings, isAmbiguous: !sure && siblings.length > 0 };
  }

  const foliosFirst = funds.toSorted((a, b) => Number(!a.folio) - Number(!b.folio));
  return new Map(foliosFirst.map((fund) => [fund, place(fund)]));
}
