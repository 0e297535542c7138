/** Plans one client's share of one file, with the planner that a statement has. */
import { randomUUID } from 'node:crypto';
import { groupBy } from '@shared/collections';
import type { Settlements } from '@shared/contracts/statements';
import { type IsoDate, today } from '@shared/dates';
import { fromUnits, sum } from '@shared/decimal';
import { folioStem } from '@shared/folio';
import { type NavHistory, NO_NAVS } from '../../valuation';
import type { NewBalance } from '../balances/store';
import type { DraftHolding } from '../ledger/draft/rows';
import type { LedgerNeed } from '../ledger/many';
import type { PlannedImport } from '../statements/commit';
import { type Plan, planImport } from '../statements/plan';
import { type HolderOf, type IdentifiedFund, placeFunds } from '../statements/plan/placement';
import type { Movement } from '../statements/read/movement';
import type { Tally } from './parts';
import type { PartReading, Wait } from './read/part';
import type { SchemeOf } from './ties';

/** Registrars allot units to three decimals, and a few to four. */
const unitPlacesOf = (movements: readonly Movement[]): number =>
  movements.some(({ units }) => units % 10n !== 0n) ? 4 : 3;

export interface HeldPart extends PartReading {
  holderId: string;
}

/** The parts are all of one upload, and either all of transactions or all of balances. */
export interface Share {
  clientId: string;
  parts: HeldPart[];
}

export interface Market {
  schemeOf: SchemeOf;
  navs: ReadonlyMap<string, NavHistory>;
}

export interface PlannedShare extends Omit<PlannedImport, 'info'> {
  tallies: Tally[];
  balances: (NewBalance & { tally: Tally; rows: number })[];
  /** How many funds gain rows. */
  funds: number;
}

export interface Failure {
  wait: Wait;
  /** The day of the row at fault. */
  date: IsoDate;
}

type FeedFund = IdentifiedFund & { held: HeldPart; product: string };

function toFund(held: HeldPart, product: string, movements: Movement[], { schemeOf, navs }: Market): FeedFund {
  const scheme = schemeOf(held.part.registrar, product)!;
  const label = { key: `${held.part.id}|${product}`, schemeKey: product, code: null, isin: null, name: scheme.name };
  const rows = { movements, readings: [], dateSamples: [], investorKey: held.holderId, folio: held.part.folio };
  return {
    ...label,
    ...rows,
    held,
    product,
    scheme,
    matchedBy: 'code',
    holdingId: undefined,
    navs: navs.get(scheme.schemeCode) ?? NO_NAVS,
  };
}

const holderOf: HolderOf = ({ investorKey }) => ({ holderId: investorKey!, isNamed: true });

export const listProducts = ({ movements, balances }: PartReading): string[] => [
  ...movements.keys(),
  ...balances.map(({ product }) => product),
];

export function describeNeed({ clientId, parts }: Share, schemeOf: SchemeOf): LedgerNeed {
  const schemeCodes = parts.flatMap((held) =>
    listProducts(held).flatMap((code) => schemeOf(held.part.registrar, code)?.schemeCode ?? []),
  );
  const movements = parts.flatMap((held) => [...held.movements.values()].flat());
  const crossesFunds = movements.some(({ origin }) => origin === 'switch' || origin === 'transfer');
  const isPurchase = ({ effect, kind, origin }: Movement): boolean =>
    effect === 'trade' && kind === 'buy' && origin !== 'reinvest';
  const hasOpening = parts.some(({ part }) => part.answers.openings);
  const firstDate = movements.reduce((first, { date }) => (date < first ? date : first), today());
  return {
    clientId,
    schemeCodes,
    crossesFunds,
    purchasesFrom: movements.every(isPurchase) && !hasOpening ? firstDate : null,
  };
}

function findFailures(funds: readonly FeedFund[], { findings, byFund }: Plan): Map<HeldPart, Failure> {
  const failures = new Map<HeldPart, Failure>();
  for (const { row, message, settleWith } of findings.problems) {
    const fund = funds.find(({ movements }) => movements.some(({ line }) => line === row)) ?? funds[0]!;
    const missing = byFund.get(fund)?.missing;
    const wait: Wait = {
      reason: settleWith === 'cost' ? 'cost' : 'history',
      message: `${fund.name}: ${message.replace('import the earlier statement', 'upload the earlier transactions')}`,
      row,
      productCode: fund.product,
      missing: missing ? { units: fromUnits(missing.units), date: missing.date } : null,
    };
    const date = fund.movements.find(({ line }) => line === row)?.date ?? today();
    if (!failures.has(fund.held)) failures.set(fund.held, { wait, date });
  }
  return failures;
}

function tallyRows(held: HeldPart, { findings }: Plan): Tally {
  const tally = { part: held.part, added: 0, duplicates: held.repeats };
  for (const [line, rows] of held.rowsOfLine) tally[findings.duplicates.has(line) ? 'duplicates' : 'added'] += rows;
  return tally;
}

async function planTransactions(
  { parts }: Share,
  holdings: DraftHolding[],
  market: Market,
): Promise<PlannedShare | Map<HeldPart, Failure>> {
  const funds = parts.flatMap((held) =>
    [...held.movements].map(([product, its]) => toFund(held, product, its, market)),
  );
  const settlements: Settlements = {
    funds: Object.fromEntries(
      funds.map(({ key, held, product }) => [key, { opening: held.part.answers.openings?.[product] }]),
    ),
    transfers: Object.assign({}, ...parts.map(({ part }) => part.answers.costs)),
  };
  const unitPlaces = unitPlacesOf(funds.flatMap(({ movements }) => movements));
  const statement = { isNewestFirst: false, isRegistrars: true, unitPlaces };
  const plan = await planImport({ statement, funds, holdings, settlements, holderOf });
  if (plan.findings.problems.length > 0) return findFailures(funds, plan);

  const gaining = funds.filter(({ movements }) => movements.some(({ line }) => !plan.findings.duplicates.has(line)));
  const tallies = parts.map((held) => tallyRows(held, plan));
  const drafts = holdings.filter(({ stored, rows }) => stored || rows.length > 0);
  return { importId: plan.importId, drafts, tallies, balances: [], funds: gaining.length };
}

/** Units in a fund that we do not have get an empty holding, so that they show as a difference. */
function planBalances({ parts }: Share, holdings: DraftHolding[], market: Market): PlannedShare {
  const importId = randomUUID();
  const tallies = new Map(parts.map((held): [HeldPart, Tally] => [held, { part: held.part, added: 0, duplicates: 0 }]));
  const isHeld = ({ part }: HeldPart, product: string): boolean =>
    holdings.some(
      ({ schemeCode, folio }) =>
        schemeCode === market.schemeOf(part.registrar, product)?.schemeCode &&
        folioStem(folio ?? '') === folioStem(part.folio),
    );
  const reported = parts.flatMap((held) =>
    held.balances
      .filter(({ units, product }) => units > 0n || isHeld(held, product))
      .map((balance) => ({ ...balance, fund: toFund(held, balance.product, [], market) })),
  );
  const funds = reported.map(({ fund }) => fund);
  const placements = placeFunds(funds, holdings, { importId, quality: 'registrar' }, holderOf);

  // A fund may have a row for each broker, or for paying out and for reinvesting.
  const byHolding = groupBy(reported, ({ fund, date }) => `${placements.get(fund)!.holding.id}|${date}`);
  const balances = [...byHolding.values()].map((rows) => {
    const [{ fund, date }] = rows as [(typeof rows)[number]];
    const [holdingId, units] = [placements.get(fund)!.holding.id, sum(rows.map((row) => row.units))];
    return {
      holdingId,
      date,
      units,
      importId: fund.held.part.importId,
      tally: tallies.get(fund.held)!,
      rows: rows.length,
    };
  });
  return { importId, drafts: holdings, tallies: [...tallies.values()], balances, funds: 0 };
}

/** Gives the plan, or the parts that cannot be stored. It leaves `ledger` as it is. */
export async function planShare(
  share: Share,
  ledger: readonly DraftHolding[],
  market: Market,
): Promise<PlannedShare | Map<HeldPart, Failure>> {
  const holdings = ledger.map((holding) => ({ ...holding, rows: holding.rows.map((row) => ({ ...row })) }));
  return share.parts[0]!.part.isBalances
    ? planBalances(share, holdings, market)
    : planTransactions(share, holdings, market);
}
