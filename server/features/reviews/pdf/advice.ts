import { ACTION_LABELS, type ActionStatus } from '@shared/actions';
import type { RecommendationSummary as Advice } from '@shared/contracts/recommendations';
import { inIndia } from '@shared/dates';
import { formatDate, formatDayMonth, formatWholeRupees, NO_FIGURE } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import { orderLabel, PER_PERIOD } from '@shared/orders';
import type { Paper } from './paper';
import type { Review } from './review';
import type { Ink } from './style';
import { type Cell, drawTable } from './table';

const INKS: Record<ActionStatus, Ink> = { not_started: 'muted', in_progress: 'info', done: 'gain', failed: 'loss' };

function describeOutcome({ status, actionStatus, failureReason, withdrawnAt }: Advice): Cell {
  if (status === 'rejected') return { text: 'You rejected it', ink: 'muted' };
  if (!actionStatus) return { text: 'Waiting on you', ink: 'accent' };
  if (withdrawnAt) return { text: 'Withdrawn', ink: 'muted' };
  const reason = actionStatus === 'failed' && failureReason ? `: ${failureReason.replace(/\s+/g, ' ')}` : '';
  return { text: ACTION_LABELS[actionStatus] + reason, ink: INKS[actionStatus] };
}

function describeSubject({ order, title }: Advice): string {
  if (!order) return title;
  return [order.from, order.to].flatMap((fund) => (fund ? splitFundName(fund.name).shortName : [])).join(' to ');
}

function describeAmount({ amountInr, order }: Advice): string {
  if (!amountInr) return order?.allUnits ? 'All units' : NO_FIGURE;
  return formatWholeRupees(amountInr) + (order?.frequency ? ` ${PER_PERIOD[order.frequency]}` : '');
}

export function drawAdvice(paper: Paper, { advice, period, preparedOn }: Review): void {
  const items = advice.map((it) => ({ ...it, date: inIndia(it.createdAt).date }));
  const isOneYear = items.every(({ date }) => date.startsWith(period.closesOn.slice(0, 4)));
  const formatDay = isOneYear ? formatDayMonth : formatDate;
  const hasOrders = advice.some(({ order }) => order);
  drawTable(paper, {
    title: 'What came of our advice',
    aside: `Outcomes are as on ${formatDate(preparedOn)}.`,
    items,
    columns: [
      { title: 'Date', cell: ({ date }) => ({ text: formatDay(date), ink: 'muted' }) },
      hasOrders && { title: 'Advice', cell: ({ order }) => ({ text: order ? orderLabel(order) : '', weight: 'bold' }) },
      { title: hasOrders ? '' : 'Advice', grows: true, cell: describeSubject },
      { title: 'Amount', align: 'right', cell: describeAmount },
      { title: 'Outcome', widest: 130, cell: describeOutcome },
    ],
  });
}
