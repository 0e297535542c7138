/** The execution team's emails. Each is written from the stored rows, so a late one says how things stand. */
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { ActionStatus } from '@shared/actions';
import type { OrderFund } from '@shared/contracts/orders';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { UserProfile } from '@shared/contracts/users';
import { formatCount, formatDate, formatDateTime, formatDayOf, formatRupees, formatUnits } from '@shared/format';
import { describeInstrument, PER_PERIOD } from '@shared/orders';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import type { Letter } from '../../platform/mail/outbox';
import { getUserProfile } from '../users/queries';
import { isAction, listInPlanOrder } from './queries';
import { recommendations } from './tables';

/** A late email must not have the same order placed twice. */
const WHAT_TO_DO: Record<ActionStatus, string> = {
  not_started: 'Please carry it out.',
  in_progress: 'Work on it has begun, so check the board before you act.',
  done: 'It is already done. This copy is for your records, and needs no action.',
  failed: 'It has been marked as failed, so check the board before you act.',
};

const whatToDo = ({ withdrawnAt, actionStatus }: RecommendationSummary): string =>
  withdrawnAt ? 'It has since been withdrawn. Do not carry it out.' : WHAT_TO_DO[actionStatus!];

// What people typed is kept on its own line, or quoted, so that it cannot pass for another fact or for our link.
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
const quoted = (text: string): string => text.replace(/^/gm, '> ');

type Facts = Record<string, string | null | undefined>;

const listFacts = (facts: Facts): string =>
  Object.entries(facts)
    .flatMap(([label, value]) => (value ? [`${label}: ${oneLine(value)}`] : []))
    .join('\n');

const describeFund = ({ name, schemeCode, folio }: OrderFund): string =>
  [name, schemeCode && `scheme ${schemeCode}`, folio && `folio ${folio}`].filter(Boolean).join(', ');

function describeAmount({ amountInr, order }: RecommendationSummary): string {
  if (order?.units) return `All units (about ${formatUnits(order.units)}, worth ${formatRupees(order.estimateInr!)})`;
  if (amountInr === null) return 'None stated';
  const each = order?.frequency ? ` ${PER_PERIOD[order.frequency]}` : '';
  const before = order?.previousAmountInr ? `, in place of ${formatRupees(order.previousAmountInr)}` : '';
  return formatRupees(amountInr) + each + before;
}

const clientFacts = ({ name, email, phone }: UserProfile): Facts => ({
  Client: name,
  Contact: [email, phone].filter(Boolean).join(', '),
});

function orderFacts(action: RecommendationSummary): Facts {
  const { order } = action;
  return {
    Recommendation: action.title,
    Instrument: describeInstrument(action),
    'Scheme code': order ? null : action.schemeCode,
    Holder: order?.holderName,
    'Out of': order?.from && describeFund(order.from),
    Into: order?.to && describeFund(order.to),
    Amount: describeAmount(action),
    'First instalment': order?.startDate && formatDate(order.startDate),
  };
}

const approvalFacts = ({ session, advisorName, decidedAt }: RecommendationSummary): Facts => ({
  'Review session': session && `${session.number}, on ${formatDayOf(session.startsAt)}`,
  Advisor: advisorName,
  Approved: formatDateTime(decidedAt!),
});

const linkTo = ({ id }: RecommendationSummary, appUrl: string): string =>
  `Open it on the action board:\n${appUrl}/board/${id}`;

/** Addressed to the client's execution team as it is now. */
function toTeam({ executionTeamEmail }: UserProfile, subject: string, paragraphs: string[]): Letter {
  if (!executionTeamEmail) throw new Error('Only a client has an execution team');
  return { recipient: executionTeamEmail, subject: oneLine(subject), body: `${paragraphs.join('\n\n')}\n` };
}

async function loadActions(db: Db, where: SQL | undefined): Promise<[RecommendationSummary[], UserProfile]> {
  const actions = await listInPlanOrder(db, and(isAction, where));
  return [actions, await getUserProfile(db, only(actions).clientId)];
}

/** All that it takes to act on one recommendation, or on the approved steps of a plan. */
export async function writeApprovalMail(db: Db, aboutId: string, appUrl: string): Promise<Letter> {
  const [actions, client] = await loadActions(
    db,
    or(eq(recommendations.id, aboutId), eq(recommendations.planId, aboutId)),
  );
  const first = only(actions);
  const subject = `Approved by ${client.name}: ${first.planTitle ?? first.title}`;
  const reasons = ({ rationale }: RecommendationSummary): string => `The advisor's reasons:\n${quoted(rationale)}`;
  if (!first.planId) {
    return toTeam(client, subject, [
      `A client has approved a recommendation. ${whatToDo(first)}`,
      listFacts({ ...clientFacts(client), ...orderFacts(first), ...approvalFacts(first) }),
      reasons(first),
      linkTo(first, appUrl),
    ]);
  }
  return toTeam(client, subject, [
    `A client has approved ${formatCount(actions.length, 'step')} of a plan.`,
    listFacts({ ...clientFacts(client), Plan: first.planTitle, ...approvalFacts(first) }),
    ...actions.flatMap((action, at) => [
      `${at + 1} of ${actions.length}. ${whatToDo(action)}\n${listFacts(orderFacts(action))}`,
      ...(action.rationale === actions[at - 1]?.rationale ? [] : [reasons(action)]),
      linkTo(action, appUrl),
    ]),
  ]);
}

export async function writeWithdrawalMail(db: Db, id: string, appUrl: string): Promise<Letter> {
  const [actions, client] = await loadActions(db, eq(recommendations.id, id));
  const action = only(actions);
  return toTeam(client, `Withdrawn for ${client.name}: ${action.title}`, [
    'The advisor has withdrawn this action. Do not carry it out. If the order is already placed, tell the advisor at once.',
    listFacts({ ...clientFacts(client), ...orderFacts(action), ...approvalFacts(action) }),
    `The reason:\n${quoted(action.failureReason!)}`,
    linkTo(action, appUrl),
  ]);
}
