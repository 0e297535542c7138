/** What some orders would do to a client's funds, at today's NAVs. */
import { ASSET_CLASSES, type TargetShares } from '@shared/allocation';
import type { GainByTerm, OrderEstimate, Outlook } from '@shared/contracts/orders';
import { toDayNumber, today } from '@shared/dates';
import { fromPaise, fromUnits, type Paise, percentOf, sum, toPaise } from '@shared/decimal';
import { isTradeOrder } from '@shared/orders';
import type { Db } from '../../platform/db';
import type { SaleEstimate } from '../../valuation';
import { valueOn } from '../../valuation/position';
import { listSchemesByCode } from '../navs/queries';
import { getTarget } from '../targets/queries';
import type { ClientAccount, SizedOrder } from './account';
import { type Fit, fitOrders } from './fit';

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

/** As on the Allocation screen, funds with no class are left out. */
function addTo(values: ValueByClass, assetClass: string | null | undefined, amount: Paise): void {
  if (assetClass) values.set(assetClass, (values.get(assetClass) ?? 0n) + amount);
}

function compareAllocations(before: ValueByClass, after: ValueByClass, target: TargetShares): Outlook['allocation'] {
  const shareIn = (values: ValueByClass, assetClass: string): string | null =>
    percentOf(values.get(assetClass) ?? 0n, sum([...values.values()]));
  const hasTarget = Object.keys(target).length > 0;
  return ASSET_CLASSES.filter((it) => before.get(it) || after.get(it) || target[it]).map((assetClass) => ({
    assetClass,
    beforePct: shareIn(before, assetClass),
    afterPct: shareIn(after, assetClass),
    targetPct: hasTarget ? (target[assetClass] ?? '0.00') : null,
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
    allocation: compareAllocations(before, after, (await getTarget(db, account.clientId)).shares),
    gain: sales.length > 0 ? totalGains(sales) : null,
    steps: fits.map(toEstimate),
  };
}
