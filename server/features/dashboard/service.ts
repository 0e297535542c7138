import type { Dashboard } from '@shared/contracts/dashboard';
import { HOLDING_TYPE_INFO, HOLDING_TYPES, type HoldingType } from '@shared/contracts/holding-details';
import type { Holding } from '@shared/contracts/holdings';
import { fromPaise, type Paise, sum, toPaise } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { withShares } from '../../valuation';
import type { Owner } from '../holders/scope';
import { valueAssets } from '../holdings/assets';
import { listHoldings } from '../holdings/queries';
import { loadPortfolioSummary } from '../portfolio/service';
import {
  countRecommendations,
  findLatestReport,
  findNextSession,
  listToDecide,
  listWaitingOnClient,
  summarizeTodos,
} from './queries';

/** Advice, sessions, to-dos and reports belong to the account, and so are the same for each holder. */
export async function loadDashboard(db: Db, owner: Owner): Promise<Dashboard> {
  const { clientId } = owner;
  const [holdings, funds, recommendationCounts, toDecide, waitingOnClient, todoCounts, session, report] =
    await Promise.all([
      listHoldings(db, owner).then((stored) => valueAssets(db, stored)),
      loadPortfolioSummary(db, owner),
      countRecommendations(db, clientId),
      listToDecide(db, clientId),
      listWaitingOnClient(db, clientId),
      summarizeTodos(db, clientId),
      findNextSession(db, clientId),
      findLatestReport(db, clientId),
    ]);

  const ofType = (type: HoldingType): Holding[] => holdings.filter((holding) => holding.type === type);
  const totalOf = (type: HoldingType): Paise =>
    type === 'mutual_fund'
      ? toPaise(funds.currentValueInr)
      : sum(ofType(type).map(({ currentValueInr }) => toPaise(currentValueInr ?? '0')));
  const totals = HOLDING_TYPES.map((type) => ({ type, value: totalOf(type) }));
  const countingAs = (countsAs: 'asset' | 'liability'): typeof totals =>
    totals.filter(({ type }) => HOLDING_TYPE_INFO[type].countsAs === countsAs);
  const assets = sum(countingAs('asset').map(({ value }) => value));
  const liabilities = sum(countingAs('liability').map(({ value }) => value));

  return {
    hasHoldings: holdings.length > 0,
    netWorthInr: fromPaise(assets - liabilities),
    assetsInr: fromPaise(assets),
    liabilitiesInr: fromPaise(liabilities),
    assetsByType: withShares(countingAs('asset')),
    netWorthIncomplete: ofType('forex').some(({ currentValueInr }) => currentValueInr === null),
    ratesAsOf: holdings.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort()[0] ?? null,

    hasFunds: ofType('mutual_fund').length > 0,
    mutualFundValueInr: funds.currentValueInr,
    totalInvestedInr: funds.totalInvestedInr,
    totalGainInr: funds.totalGainInr,
    absoluteReturnPct: funds.absoluteReturnPct,
    navDate: funds.navDate,
    navStale: funds.navStale,
    valueInDoubt: funds.valueInDoubt,
    valueTrend: funds.trend,

    ...recommendationCounts,
    toDecide,
    waitingOnClient,
    ...todoCounts,
    nextSession: session,
    latestReport: report,
  };
}
