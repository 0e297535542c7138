import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { Account } from '@shared/contracts/users';
import type { Instant } from '@shared/dates';
import { formatDateTime, formatDayOf, formatRupees } from '@shared/format';
import type { NewMail } from '../../platform/mail/outbox';

// What people typed is kept on its own line, or quoted, so that it cannot pass for another fact or for our link.
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
const quoted = (text: string): string => text.replace(/^/gm, '> ');

/** All that the desk needs to act, addressed to the client's execution team as it is now. */
export function approvalMail(
  advice: RecommendationSummary & { decidedAt: Instant },
  client: Account,
  appUrl: string,
): NewMail {
  if (!client.executionTeamEmail) throw new Error('Only a client has an execution team');
  const { session } = advice;
  const facts = Object.entries({
    Client: client.name,
    Contact: [client.email, client.phone].filter(Boolean).join(', '),
    Recommendation: advice.title,
    Instrument: advice.instrument,
    'Scheme code': advice.schemeCode,
    Amount: advice.amountInr === null ? 'None stated' : formatRupees(advice.amountInr),
    'Review session': session && `${session.number}, on ${formatDayOf(session.startsAt)}`,
    Advisor: advice.advisorName,
    Approved: formatDateTime(advice.decidedAt),
  }).flatMap(([label, value]) => (value ? [`${label}: ${oneLine(value)}`] : []));

  return {
    recipient: client.executionTeamEmail,
    subject: oneLine(`Approved by ${client.name}: ${advice.title}`),
    body: [
      'A client has approved a recommendation. Please carry it out.',
      facts.join('\n'),
      `The advisor's reasons:\n${quoted(advice.rationale)}`,
      `Open it on the action board:\n${appUrl}/board/${advice.id}\n`,
    ].join('\n\n'),
  };
}
