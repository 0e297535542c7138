import {
  type ChartMark,
  type FundPerformance,
  type FundSeriesPoint,
  MAX_SERIES_POINTS,
} from '@shared/contracts/portfolio';
import { fromPaise, type Paise, sum } from '@shared/decimal';
import type { Account } from './accounts';
import { costPerUnit, quoted } from './figures';
import { flowOf } from './flows';
import { fundPositionOf, measure, priceOrNull, type RangeQuery } from './performance';
import type { Period } from './period';
import { balanceOn } from './position';
import { priceOn, restated } from './quotes';
import { chartDays, closeOn, pointOf } from './series';
import type { Sweep } from './sweep';
import { listedRows } from './transactions';

interface Mark {
  day: number;
  kind: ChartMark['kind'];
  amount: Paise;
  moved: boolean;
}

/** One for each day and kind, the most telling first: buys and sales before instalments, then the largest. */
function marksIn(account: Account, { start, end }: Period): Mark[] {
  const marks = new Map<string, Mark>();
  for (const entry of account.entries) {
    const { day, kind: rowKind, origin } = entry.row;
    if (day < start || day > end || entry.change || rowKind === 'dividend' || origin === 'reinvest') continue;
    const kind = rowKind === 'buy' && origin === 'sip' ? 'sip' : rowKind;
    const flow = flowOf(entry, account);
    const key = `${day} ${kind}`;
    const mark = marks.get(key) ?? { day, kind, amount: 0n, moved: false };
    mark.amount += rowKind === 'buy' ? -flow : flow;
    mark.moved ||= origin === 'switch' || origin === 'transfer' || flow === 0n;
    marks.set(key, mark);
  }
  return [...marks.values()]
    .sort((a, b) => Number(a.kind === 'sip') - Number(b.kind === 'sip') || Number(b.amount - a.amount) || b.day - a.day)
    .slice(0, MAX_SERIES_POINTS);
}

function chartOf(account: Account, swept: Sweep): Pick<FundPerformance, 'series' | 'marks'> {
  const { quotes } = account;
  const { end } = swept.period;
  const pointOn = (day: number): FundSeriesPoint => {
    const nav = priceOn(quotes, day);
    const averageCost = costPerUnit(balanceOn(account, day));
    return {
      ...pointOf(day, closeOn([account], swept, day)),
      nav: priceOrNull(nav && restated(nav, quotes, day, end)),
      averageCost: priceOrNull(averageCost && quoted(restated(averageCost, quotes, day, end))),
    };
  };
  const marks = marksIn(account, swept.period);
  const markedDays = marks.map(({ day }) => day);
  return {
    series: chartDays(swept, MAX_SERIES_POINTS, markedDays).map(pointOn),
    marks: marks
      .sort((a, b) => a.day - b.day)
      .map(({ day, amount, ...mark }) => ({ ...pointOn(day), ...mark, amountInr: fromPaise(amount) })),
  };
}

export function fundPerformance(account: Account, query: RangeQuery): Omit<FundPerformance, 'clientId'> {
  const { date, swept, performance } = measure([account], 'fund', query);
  const instalments = account.entries
    .filter(({ row }) => row.kind === 'buy' && row.origin === 'sip' && row.day <= date.day)
    .map(({ row }) => row.amount);
  return {
    ...fundPositionOf(account, date.day),
    ...performance,
    ...(swept ? chartOf(account, swept) : { series: [], marks: [] }),
    transactionCount: listedRows(account, query).length,
    sipInstalments: { count: instalments.length, amountInr: fromPaise(sum(instalments)) },
  };
}
