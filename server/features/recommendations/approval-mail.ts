import { eq } from 'drizzle-orm';
import type { ActionStatus } from '@shared/actions';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { UserProfile } from '@shared/contracts/users';
import type { Instant } from '@shared/dates';
import { formatDateTime, formatDayOf, formatRupees } from '@shared/format';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import type { Letter } from '../../platform/mail/outbox';
import { getUserProfile } from '../users/queries';
import { listSummaries } from './queries';
import { recommendations } from './tables';

/** A late email must not have the same order placed twice. */
const WHAT_TO_DO: Record<ActionStatus, string> = {
  not_started: 'Please carry it out.',
  in_progress: 'Work on it has begun, so check the board before you act.',
  done: 'It is already done. This copy is for your records, and needs no action.',
  failed: 'It has been marked as failed, so check the board before you act.',
};

// What people typed is kept on its own line, or quoted, so that it cannot pass for another fact or for our link.
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
const quoted = (text: string): string => text.replace(/^/gm, '> ');

/** All that it takes to act, addressed to the client's execution team as it is now. */
export function approvalMail(
  recommendation: RecommendationSummary & { decidedAt: Instant },
  client: UserProfile,
  appUrl: string,
): Letter {
  if (!client.executionTeamEmail) throw new Error('Only a client has an execution team');
  const { session } = recommendation;
  const facts = Object.entries({
    Client: client.name,
    Contact: [client.email, client.phone].filter(Boolean).join(', '),
    Recommendation: recommendation.title,
    Instrument: recommendation.instrument,
    'Scheme code': recommendation.schemeCode,
    Amount: recommendation.amountInr === null ? 'None stated' : formatRupees(recommendation.amountInr),
    'Review session': session && `${session.number}, on ${formatDayOf(session.startsAt)}`,
    Advisor: recommendation.advisorName,
    Approved: formatDateTime(recommendation.decidedAt),
  }).flatMap(([label, value]) => (value ? [`${label}: ${oneLine(value)}`] : []));

  return {
    recipient: client.executionTeamEmail,
    subject: oneLine(`Approved by ${client.name}: ${recommendation.title}`),
    body: [
      `A client has approved a recommendation. ${WHAT_TO_DO[recommendation.actionStatus ?? 'not_started']}`,
      facts.join('\n'),
      `The advisor's reasons:\n${quoted(recommendation.rationale)}`,
      `Open it on the action board:\n${appUrl}/board/${recommendation.id}\n`,
    ].join('\n\n'),
  };
}

export async function reviseApprovalMail(db: Db, id: string, appUrl: string): Promise<Letter> {
  const { items } = await listSummaries(db, eq(recommendations.id, id), ['decidedAt', 'asc'], { limit: 1 });
  const action = only(items);
  return approvalMail({ ...action, decidedAt: action.decidedAt! }, await getUserProfile(db, action.clientId), appUrl);
}
