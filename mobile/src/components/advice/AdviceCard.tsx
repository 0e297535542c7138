import { daysSince, OVERDUE_AFTER_DAYS } from '@shared/actions';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { today } from '@shared/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Avatar, Card, Icon, Pill, Row, Stack, Text } from '../ui';
import { AdviceLine } from './AdviceLine';
import { Quote } from './History';
import { ActionPill, DecisionPill } from './StatusPill';
import { ageOf, sessionLabel, shortDay } from './wording';

interface AdviceCardProps {
  advice: RecommendationSummary;
  onPress: () => void;
  /** Staff see how long it has waited and, in a list of several clients, whose it is. */
  view?: 'client' | 'advisor' | 'all clients';
}

function WaitingPill({ since }: { since: string }): ReactElement {
  const days = daysSince(since, today());
  const label = days < 1 ? 'Sent today' : `Waiting ${ageOf(since)}`;
  return <Pill icon={Clock} label={label} tone={days > OVERDUE_AFTER_DAYS ? 'accent' : 'neutral'} />;
}

/** A recommendation in a list. */
export function AdviceCard({ advice, onPress, view = 'client' }: AdviceCardProps): ReactElement {
  const { status, session, createdAt, actionStatus, rejectReason } = advice;
  const isPending = status === 'pending';
  const origin = session ? sessionLabel(session) : `Recommended ${shortDay(createdAt)}`;
  return (
    <Card onPress={onPress}>
      <Stack>
        {view === 'all clients' && (
          <Row>
            <Avatar name={advice.clientName} tone="neutral" size={22} />
            <Text variant="label" numberOfLines={1}>
              {advice.clientName}
            </Text>
          </Row>
        )}
        <Row>
          <Stack grow gap="xs">
            <Text variant="subheading">{advice.title}</Text>
            <AdviceLine advice={advice} />
          </Stack>
          <Icon icon={ChevronRight} size={16} />
        </Row>
        {isPending && view === 'client' && (
          <Text color="muted" numberOfLines={2}>
            {advice.rationale.replace(/\s+/g, ' ')}
          </Text>
        )}
        {rejectReason !== null && <Quote text={rejectReason} />}
        <Row wrap justify="space-between">
          <Row wrap>
            {isPending && view !== 'client' ? (
              <WaitingPill since={createdAt} />
            ) : (
              <DecisionPill advice={advice} pendingLabel="Your decision" />
            )}
            {actionStatus && <ActionPill status={actionStatus} />}
            {advice.reissuedAsId !== null && <Pill label="Reissued" />}
          </Row>
          <Text variant="caption" color="muted">
            {isPending ? origin : session && `Session ${session.number}`}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
