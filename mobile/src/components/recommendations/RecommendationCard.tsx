import { daysSince, OVERDUE_AFTER_DAYS } from '@shared/actions';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { today } from '@shared/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Avatar, Card, Icon, Pill, Row, Stack, Text } from '../ui';
import { RecommendationLine } from './RecommendationLine';
import { Quote } from './History';
import { ActionPill, DecisionPill } from './StatusPill';
import { ageOf, sessionLabel, shortDay } from './wording';

interface RecommendationCardProps {
  recommendation: RecommendationSummary;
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
export function RecommendationCard({
  recommendation,
  onPress,
  view = 'client',
}: RecommendationCardProps): ReactElement {
  const { status, session, createdAt, actionStatus, rejectReason } = recommendation;
  const isPending = status === 'pending';
  const origin = session ? sessionLabel(session) : `Recommended ${shortDay(createdAt)}`;
  return (
    <Card onPress={onPress}>
      <Stack>
        {view === 'all clients' && (
          <Row>
            <Avatar name={recommendation.clientName} tone="neutral" size={22} />
            <Text variant="label" numberOfLines={1}>
              {recommendation.clientName}
            </Text>
          </Row>
        )}
        <Row>
          <Stack grow gap="xs">
            <Text variant="subheading">{recommendation.title}</Text>
            <RecommendationLine recommendation={recommendation} />
          </Stack>
          <Icon icon={ChevronRight} size={16} />
        </Row>
        {isPending && view === 'client' && (
          <Text color="muted" numberOfLines={2}>
            {recommendation.rationale.replace(/\s+/g, ' ')}
          </Text>
        )}
        {rejectReason !== null && <Quote text={rejectReason} />}
        <Row wrap justify="space-between">
          <Row wrap>
            {isPending && view !== 'client' ? (
              <WaitingPill since={createdAt} />
            ) : (
              <DecisionPill recommendation={recommendation} pendingLabel="Your decision" />
            )}
            {actionStatus && <ActionPill status={actionStatus} />}
            {recommendation.reissuedAsId !== null && <Pill label="Reissued" />}
          </Row>
          <Text variant="caption" color="muted">
            {isPending ? origin : session && `Session ${session.number}`}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
