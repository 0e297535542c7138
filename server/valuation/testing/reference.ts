/** The figures worked out the slow and obvious way, a day at a time, sharing no code with the product. */
import { Decimal } from 'decimal.js';
import type { Row } from './ledgers';

const Exact = Decimal.clone({ precision: 60, rounding: Decimal.ROUND_HALF_UP });
const ZERO = new Exact(0);
const DAY_MS = 86_400_000;

export interface History {
  navs: Record<string, string>[];
  /** In the order in which they apply. */
  rows: (Row & { fund: number })[];
}

const daysApart = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
export const nextDay = (date: string, days = 1) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const total = (values: Decimal[]) => values.reduce((sum, value) => sum.plus(value), ZERO);

function navPoints({ navs, rows }: History, fund: number) {
  const real = Object.keys(navs[fund]!);
  const points = { ...navs[fund] };
  for (const row of rows) {
    const covered = real.some((date) => date <= row.date && daysApart(date, row.date) <= 7);
    if (row.fund === fund && Number(row.nav) > 0 && !covered) points[row.date] = row.nav;
  }
  return points;
}

/** The close of every day from the first row to `end`. */
export function dailyCloses(history: History, end: string) {
  const funds = history.navs.map((_, index) => ({
    points: navPoints(history, index),
    nav: ZERO,
    units: ZERO,
    cost: ZERO,
  }));
  const carried = new Map<string | null, Decimal>();
  const flows: [string, Decimal][] = [];
  const closes = [];
  let [realized, dividends, bought, moved, paidIn] = [ZERO, ZERO, ZERO, ZERO, ZERO];

  const first = history.rows[0]!.date;
  for (let date = nextDay(first, -30); date <= end; date = nextDay(date)) {
    const opening = total(funds.map(({ units, nav }) => units.times(nav)));
    for (const fund of funds) fund.nav = new Exact(fund.points[date] ?? fund.nav);
    let closing = total(funds.map(({ units, nav }) => units.times(nav)));

    for (const row of history.rows.filter((it) => it.date === date)) {
      const fund = funds[row.fund]!;
      const isTransfer = row.origin === 'transfer';
      const amount = new Exact(row.amountInr);
      const arrival = history.rows.find((it) => it.linkId && it.linkId === row.linkId && it.kind === 'buy') ?? row;
      const cash = isTransfer ? funds[arrival.fund]!.nav.times(arrival.units).toDP(2) : amount;
      paidIn = row.kind === 'buy' ? paidIn.plus(cash) : paidIn.minus(cash);
      flows.push([date, row.kind === 'buy' ? cash.negated() : cash]);
      if (row.kind === 'dividend') {
        dividends = dividends.plus(amount);
        closing = closing.plus(amount);
      } else if (row.kind === 'buy') {
        const cost = carried.get(row.linkId) ?? amount;
        [fund.units, fund.cost] = [fund.units.plus(row.units), fund.cost.plus(cost)];
        if (isTransfer || row.origin === 'switch') moved = moved.plus(cost);
        else if (row.origin !== 'reinvest') bought = bought.plus(cost);
      } else {
        const cost = fund.cost.times(row.units).dividedBy(fund.units).toDP(2);
        [fund.units, fund.cost] = [fund.units.minus(row.units), fund.cost.minus(cost)];
        if (isTransfer && row.linkId) carried.set(row.linkId, cost);
        if (!isTransfer) realized = realized.plus(amount).minus(cost);
        if (row.origin !== 'cash') moved = moved.minus(isTransfer ? cost : amount);
      }
    }

    const value = total(funds.map(({ units, nav }) => units.times(nav).toDP(2)));
    const cost = total(funds.map((fund) => fund.cost));
    const gain = realized.plus(value).minus(cost).plus(dividends);
    const invested = bought.plus(Exact.max(moved, 0));
    const growth = opening.isZero() ? new Exact(1) : closing.dividedBy(opening);
    const earned = value.minus(paidIn);
    if (date >= first) closes.push({ date, value, cost, realized, dividends, gain, earned, invested, growth });
  }
  return { closes, flows };
}

/** What dated amounts are worth on the first day, at a yearly rate. */
export function presentValue(flows: [string, Decimal][], rate: number) {
  const discounted = ([date, amount]: [string, Decimal]) =>
    amount.toNumber() / (1 + rate) ** (daysApart(flows[0]![0], date) / 365);
  return flows.reduce((sum, flow) => sum + discounted(flow), 0);
}
