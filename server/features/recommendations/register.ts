import { and, type SQL } from 'drizzle-orm';
import { ACTION_LABELS } from '@shared/actions';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { type Instant, inIndia } from '@shared/dates';
import { describeInstrument, orderLabel } from '@shared/orders';
import { ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { type CsvCell, toCsv, toCsvLines } from '../../platform/csv';
import type { Db } from '../../platform/db';
import { listSummaries, type Order, sharedWith } from './queries';
import { recommendations } from './tables';

/** Read and written in slices, so that other requests go between them. */
const SLICE = 100;

const DECISIONS = { pending: 'Pending', approved: 'Approved', rejected: 'Rejected' };

const figure = (value: string | null | undefined): CsvCell => (value == null ? null : { figure: value });

function indianTime(moment: Instant | null): CsvCell {
  if (moment === null) return null;
  const { date, time } = inIndia(moment);
  return `${date} ${time}`;
}

const COLUMNS: Record<string, (row: RecommendationSummary) => CsvCell | undefined> = {
  Client: (row) => row.clientName,
  Advisor: (row) => row.advisorName,
  'Recommended (IST)': (row) => indianTime(row.createdAt),
  'Review session': (row) => row.session?.number,
  Title: (row) => row.title,
  Instrument: describeInstrument,
  'Scheme code': (row) => row.schemeCode,
  'Amount (INR)': (row) => figure(row.amountInr),
  Rationale: (row) => row.rationale,
  Decision: (row) => DECISIONS[row.status],
  'Decided (IST)': (row) => indianTime(row.decidedAt),
  'Reason for rejecting': (row) => row.rejectReason,
  Outcome: (row) => row.actionStatus && ACTION_LABELS[row.actionStatus],
  'Handled by': (row) => row.handledBy ?? row.owner?.name,
  'Closed (IST)': (row) => indianTime(row.closedAt),
  'Reason for failing': (row) => row.failureReason,
  Transaction: (row) => row.executed?.kind,
  'Transaction date': (row) => row.executed?.date,
  'Executed amount (INR)': (row) => figure(row.executed?.amountInr),
  Units: (row) => figure(row.executed?.units),
  NAV: (row) => figure(row.executed?.nav),
  Reference: (row) => row.id,
  'Reissue of': (row) => row.reissuedFromId,
  Plan: (row) => row.planTitle,
  Order: (row) => row.order && orderLabel(row.order),
  Holder: (row) => row.order?.holderName,
  'Withdrawn (IST)': (row) => indianTime(row.withdrawnAt),
  Folio: (row) => row.folios.join(', '),
  'All units': (row) => figure(row.order?.units),
  'Order reference': (row) => row.reference,
  'Waiting on client': (row) => row.waiting?.note,
};

export async function writeAdviceCsv(db: Db, where: SQL | undefined, order: Order): Promise<string> {
  let csv = toCsv([Object.keys(COLUMNS)]);
  let cursor: string | undefined;
  do {
    const page = await listSummaries(db, where, order, { cursor, limit: SLICE });
    csv += toCsvLines(page.items.map((row) => Object.values(COLUMNS).map((cellOf) => cellOf(row) ?? null)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return csv;
}

export async function registerCsv(db: Db, caller: Caller, clientId: string | undefined): Promise<string> {
  const where = and(await ofClientOrScope(db, caller, recommendations.clientId, clientId), sharedWith(caller));
  return writeAdviceCsv(db, where, ['createdAt', 'asc']);
}
