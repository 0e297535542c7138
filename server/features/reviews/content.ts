/** Gathers what a review says. The funds' figures are the Portfolio screen's own response. */
import { and, eq, gte, isNull, lt, or } from 'drizzle-orm';
import type { Holding } from '@shared/contracts/holdings';
import type { NamedRange, PortfolioPerformance } from '@shared/contracts/portfolio';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { addDays, fromIndianTime, type IsoDate, today } from '@shared/dates';
import { divide, sum, toPaise } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { getFirm } from '../firm/queries';
import { listHolders } from '../holders/queries';
import type { Owner } from '../holders/scope';
import { valueAssets } from '../holdings/assets';
import { listHoldings } from '../holdings/queries';
import { holdings } from '../holdings/tables';
import { loadFunds } from '../ledger/funds';
import { loadPerformanceJson } from '../portfolio/service';
import { listSummaries } from '../recommendations/queries';
import { recommendations } from '../recommendations/tables';
import { sortInstalments } from '../sips/instalments';
import { selectSips } from '../sips/queries';
import { MONTHS_APART } from '../sips/schedule';
import { sips } from '../sips/tables';
import { getTarget } from '../targets/queries';
import { getUserProfile } from '../users/queries';
import type { Period, Review, SipInPeriod } from './pdf/review';

export interface ReviewRequest extends Owner {
  range?: NamedRange;
  from?: IsoDate;
  asOf?: IsoDate;
  note?: string | null;
}

const ADVICE_PAGE = 200;

function periodOf({ start, firstDate, asOf, range }: PortfolioPerformance, from: IsoDate | undefined): Period {
  if (from) return { opensOn: from < asOf ? from : asOf, closesOn: asOf };
  return { opensOn: range === 'All' || start === firstDate ? null : start, closesOn: asOf };
}

async function loadSips(db: Db, { clientId, holderId }: Owner, { opensOn, closesOn }: Period): Promise<SipInPeriod[]> {
  const ofHolder = holderId ? eq(holdings.holderId, holderId) : undefined;
  const stored = await selectSips(db, and(eq(holdings.clientId, clientId), ofHolder, eq(sips.kind, 'sip')));
  const funds = stored.length > 0 ? await loadFunds(db, clientId) : [];
  const isInPeriod = (date: IsoDate): boolean => date > (opensOn ?? '') && date <= closesOn;

  return funds.flatMap((fund) => {
    const its = stored.filter(({ holdingId }) => holdingId === fund.id);
    if (its.length === 0) return [];
    return sortInstalments(fund.rows, 'sip', its, today()).flatMap(({ sip, paid, due, missedOn }) => {
      const amounts = paid.filter(({ date }) => isInPeriod(date)).map(({ amount }) => amount);
      const expected = amounts.length + [...due.map(({ date }) => date), ...missedOn].filter(isInPeriod).length;
      if (expected === 0 && (sip.status !== 'active' || sip.anchorDate > closesOn)) return [];
      return {
        fundName: fund.name,
        holderId: fund.holderId,
        status: sip.status,
        isQuarterly: sip.frequency === 'quarterly',
        monthly: divide(toPaise(sip.amountInr), BigInt(MONTHS_APART[sip.frequency])),
        paidCount: amounts.length,
        expectedCount: expected,
        paid: sum(amounts),
      };
    });
  });
}

/** What was advised in the period, oldest first. Advice that names no holder is the client's own. */
async function loadAdvice(db: Db, { clientId, holderId }: Owner, period: Period): Promise<RecommendationSummary[]> {
  const closeOf = (date: IsoDate): string => fromIndianTime(addDays(date, 1), '00:00');
  const withNoHolder = holderId === clientId ? isNull(recommendations.holderId) : undefined;
  const where = and(
    eq(recommendations.clientId, clientId),
    holderId ? or(eq(recommendations.holderId, holderId), withNoHolder) : undefined,
    period.opensOn ? gte(recommendations.createdAt, closeOf(period.opensOn)) : undefined,
    lt(recommendations.createdAt, closeOf(period.closesOn)),
  );
  const advice: RecommendationSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await listSummaries(db, where, ['createdAt', 'asc'], { cursor, limit: ADVICE_PAGE });
    advice.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return advice;
}

async function loadOtherHoldings(db: Db, owner: Owner, { closesOn }: Period): Promise<Holding[]> {
  const stored = await listHoldings(db, owner);
  return valueAssets(
    db,
    stored.filter(({ type, meta }) => type !== 'mutual_fund' && (meta.purchaseDate ?? closesOn) <= closesOn),
  );
}

export async function loadReview(db: Db, request: ReviewRequest): Promise<Review> {
  const { clientId, holderId, range = 'All', from, asOf, note } = request;
  const portfolio: PortfolioPerformance = JSON.parse(await loadPerformanceJson(db, request, { range, from, asOf }));
  const period = periodOf(portfolio, from);
  const [firm, client, holders, target, otherHoldings, sipsInPeriod, advice] = await Promise.all([
    getFirm(db),
    getUserProfile(db, clientId),
    listHolders(db, clientId),
    getTarget(db, clientId),
    loadOtherHoldings(db, request, period),
    loadSips(db, request, period),
    loadAdvice(db, request, period),
  ]);
  const isEveryone = !holderId || holders.length === 1;
  const { shares, agreedOn } = target;
  return {
    firm,
    clientName: client.name,
    advisorName: client.advisorName!,
    preparedOn: today(),
    period,
    holders: holders.filter(({ id }) => isEveryone || id === holderId),
    isEveryone,
    note: note ?? null,
    portfolio,
    // A target says nothing of one holder, or of a day before it was agreed.
    target: isEveryone && agreedOn && agreedOn <= (asOf ?? today()) ? { shares, agreedOn } : null,
    otherHoldings,
    sips: sipsInPeriod,
    advice,
  };
}
