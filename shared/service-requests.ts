import { DAY_MS, type Instant } from './dates';
import type { Move } from './moves';

export const REQUEST_CATEGORIES = ['transaction', 'document', 'kyc', 'other'] as const;
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number];
export const REQUEST_CATEGORY_LABELS: Record<RequestCategory, string> = {
  transaction: 'Transaction',
  document: 'Document',
  kyc: 'KYC',
  other: 'Other',
};

export const REQUEST_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export const REQUEST_STATUS_LABELS: Record<RequestStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const REQUEST_STAFF = ['advisor', 'execution', 'admin'] as const;
const REOPEN_DAYS = 7;

interface TimedRequest {
  status: RequestStatus;
  resolvedAt: Instant | null;
}

/** The last moment at which the client may reopen a request that was resolved then. */
export const reopenDeadline = (resolvedAt: Instant): number => Date.parse(resolvedAt) + REOPEN_DAYS * DAY_MS;

export const canStillReopen = ({ resolvedAt }: TimedRequest, now: number): boolean =>
  resolvedAt !== null && now <= reopenDeadline(resolvedAt);

export const REQUEST_MOVES: readonly Move<TimedRequest>[] = [
  { from: ['open'], to: 'in_progress', by: REQUEST_STAFF, label: 'Start work' },
  { from: ['open', 'in_progress'], to: 'resolved', by: REQUEST_STAFF, label: 'Mark resolved' },
  { from: ['resolved'], to: 'closed', by: ['client'], label: 'Close request' },
  {
    from: ['resolved'],
    to: 'open',
    by: ['client'],
    label: 'Reopen request',
    obstacle: (request, now) =>
      canStillReopen(request, now)
        ? undefined
        : `This was resolved over ${REOPEN_DAYS} days ago. Please raise a new request.`,
  },
  {
    from: ['resolved'],
    to: 'closed',
    by: REQUEST_STAFF,
    label: 'Close request',
    obstacle: (request, now) =>
      canStillReopen(request, now) ? `The client has ${REOPEN_DAYS} days to close or reopen this first.` : undefined,
  },
];
