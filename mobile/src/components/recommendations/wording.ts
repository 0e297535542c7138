import { daysSince } from '@shared/actions';
import type { HistoryEvent, RecommendationSummary } from '@shared/contracts/recommendations';
import { type Instant, inIndia, today } from '@shared/dates';
import { formatCount, formatDate, formatDayMonth, formatDayOf } from '@shared/format';

const YEAR_IS_OBVIOUS_DAYS = 300;

/** `5 Jan`, with the year once that is in doubt. */
export function shortDay(moment: Instant): string {
  const { date } = inIndia(moment);
  return daysSince(moment, today()) > YEAR_IS_OBVIOUS_DAYS ? formatDate(date) : formatDayMonth(date);
}

/** `Today`, `9 days` */
export function ageOf(moment: Instant): string {
  const days = daysSince(moment, today());
  return days < 1 ? 'Today' : formatCount(days, 'day');
}

export function timeTaken(approvedAt: Instant, closedAt: Instant): string {
  const days = daysSince(approvedAt, inIndia(closedAt).date);
  return days < 1 ? 'Same day' : `Took ${formatCount(days, 'day')}`;
}

export const sessionLabel = ({ number, startsAt }: NonNullable<RecommendationSummary['session']>): string =>
  `Session ${number} · ${formatDayOf(startsAt)}`;

function describeMove({ fromStatus, toStatus }: HistoryEvent): string {
  if (toStatus === 'done') return 'Marked done';
  if (toStatus === 'failed') return 'Marked failed';
  return fromStatus === 'done' ? 'Reopened' : fromStatus === 'failed' ? 'Tried again' : 'Started';
}

function describeAssignment({ actorName, ownerName }: HistoryEvent): string {
  if (ownerName === null)
    return actorName === null ? 'Returned to the team after a staff change' : 'Returned to the team';
  return ownerName === actorName ? 'Claimed' : `Assigned to ${ownerName}`;
}

const PLAIN_EVENTS = {
  approved: 'Approved',
  rejected: 'Rejected',
  noted: 'Note',
  recorded: 'Transaction recorded',
  withdrawn: 'Withdrawn',
  resent: 'Email queued again',
  waiting: 'Waiting on client',
  resumed: 'No longer waiting',
  referenced: 'Order reference changed',
  reversed: 'Trade reversed',
  unlinked: 'Trade unlinked',
};

export function describeEvent(event: HistoryEvent): string {
  if (event.kind === 'moved') return describeMove(event);
  return event.kind === 'assigned' ? describeAssignment(event) : PLAIN_EVENTS[event.kind];
}
