/** What some orders would do to a client's funds, at today's NAVs. */
import type { GainByTerm, OrderEstimate, Outlook } from '@shared/contracts/orders';
import { toDayNumber, today } from '@shared/dates';
import { fromPaise, fromUnits, type Paise, percentOf, sum, toPaise } from '@shared/decimal';
import { isTradeOrder } from '@shared/orders';
import type { Db } from '../../platform/db';
import type { SaleEstimate } from '../../valuation';
import { largestFirst } from '../../valuation/allocation';
import { valueOn } from '../../valuation/position';
import { listSchemesByCode } from '../navs/queries';
import type { ClientAccount, SizedOrder } from './account';
import { type Fit, fitOrders } from './fit';

const UNCLASSIFIED = 'Unclassified';

function totalGains(sales: readonly SaleEstimate[]): GainByTerm {
  const total = (term: 'shortTerm' | 'longTerm' | 'unclassified'): Paise => sum(sales.map((sale) => sale[term]));
  return {
    totalInr: fromPaise(total('shortTerm') + total('longTerm') + total('unclassified')),
    shortTermInr: fromPaise(total('shortTerm')),
    longTermInr: fromPaise(total('longTerm')),
    unclassifiedInr: fromPaise(total('unclassified')),
  };
}

export const toEstimate = ({ problem, sale }: Fit): OrderEstimate => ({
  problem: problem?.message ?? null,
  sale: sale && { units: fromUnits(sale.units), amountInr: fromPaise(sale.amount), gain: totalGains([sale]) },
});

type ValueByClass = Map<string, Paise>;

function addTo(values: ValueByClass, assetClass: string | null | undefined, amount: Paise): void {
  const key = assetClass ?? UNCLASSIFIED;
  values.set(key, (values.get(key) ?? 0n) + amount);
}

function compareAllocations(before: ValueByClass, after: ValueByClass): Outlook['allocation'] {
  const shareIn = (values: ValueByClass, assetClass: string): string | null =>
    percentOf(values.get(assetClass) ?? 0n, sum([...values.values()]));
  return [...after]
    .filter(([assetClass, value]) => value > 0n || before.get(assetClass))
    .sort(([a], [b]) => largestFirst(before.get(a) ?? 0n, before.get(b) ?? 0n))
    .map(([assetClass]) => ({
      assetClass,
      beforePct: shareIn(before, assetClass),
      afterPct: shareIn(after, assetClass),
    }));
}

export async function forecastOrders(
  db: Db,
  account: ClientAccount,
  steps: readonly (SizedOrder | null)[],
): Promise<Outlook> {
  const day = toDayNumber(today());
  const fits = fitOrders(account, steps);
  const schemes = await listSchemesByCode(
    db,
    steps.flatMap((step) => step?.order.toSchemeCode ?? []),
  );
  const classOf = (holdingId: string | null, schemeCode?: string | null): string | null | undefined =>
    account.histories.find(({ fund }) => fund.id === holdingId)?.fund.assetClass ??
    schemes.find((scheme) => scheme.schemeCode === schemeCode)?.assetClass;

  const before: ValueByClass = new Map();
  for (const history of account.histories) addTo(before, history.fund.assetClass, valueOn(history, day));
  const after = new Map(before);
  for (const [at, step] of steps.entries()) {
    const { problem, sale } = fits[at]!;
    if (!step || problem || !isTradeOrder(step.order.kind)) continue;
    const { from, to, fromHoldingId, toHoldingId, toSchemeCode } = step.order;
    const amount = sale?.amount ?? toPaise(step.amountInr!);
    if (from) addTo(after, classOf(fromHoldingId), -amount);
    if (to) addTo(after, classOf(toHoldingId, toSchemeCode), amount);
  }
  const sales = fits.flatMap(({ sale }) => sale ?? []);
  return {
    allocation: compareAllocations(before, after),
    gain: sales.length > 0 ? totalGains(sales) : null,
    steps: fits.map(toEstimate),
  };
}
