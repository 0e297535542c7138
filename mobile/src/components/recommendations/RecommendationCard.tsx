import { daysSince, OVERDUE_AFTER_DAYS } from '@shared/actions';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { today } from '@shared/dates';
import { formatCount } from '@shared/format';
import { orderLabel } from '@shared/orders';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { iconOfAdvice } from '../orders/icons';
import { Avatar, Card, Icon, IconDisc, Pill, Row, Stack, Text } from '../ui';
import { listStepsOf } from './planSteps';
import { RecommendationLine } from './RecommendationLine';
import { Quote } from './History';
import { ActionPill, DecisionPill } from './StatusPill';
import { ageOf, sessionLabel, shortDay } from './wording';

interface RecommendationCardProps {
  recommendation: RecommendationSummary;
  /** The whole list, which has a plan's other steps. */
  among: readonly RecommendationSummary[];
  onOpen: () => void;
  onOpenPlan: (id: string) => void;
  /** Staff see how long it has waited and, in a list of several clients, whose it is. */
  view?: 'client' | 'advisor' | 'all clients';
}

function WaitingPill({ since }: { since: string }): ReactElement {
  const days = daysSince(since, today());
  const label = days < 1 ? 'Sent today' : `Waiting ${ageOf(since)}`;
  return <Pill icon={Clock} label={label} tone={days > OVERDUE_AFTER_DAYS ? 'accent' : 'neutral'} />;
}

function StepsLine({ steps }: { steps: readonly RecommendationSummary[] }): ReactElement {
  const kinds = steps.map(({ order, title }) => (order ? orderLabel(order) : title));
  return (
    <Text variant="label" weight="regular" color="muted">
      {`A plan of ${formatCount(steps.length, 'step')} · ${[...new Set(kinds)].join(', ')}`}
    </Text>
  );
}

/** A recommendation in a list or, for a step of a plan that waits, that whole plan. */
export function RecommendationCard({
  recommendation,
  among,
  onOpen,
  onOpenPlan,
  view = 'client',
}: RecommendationCardProps): ReactElement {
  const { status, session, createdAt, actionStatus, rejectReason, planId, order } = recommendation;
  const isPending = status === 'pending';
  const steps = isPending && planId ? listStepsOf(planId, among) : null;
  const origin = session ? sessionLabel(session) : `Recommended ${shortDay(createdAt)}`;
  return (
    <Card onPress={steps ? () => onOpenPlan(planId!) : onOpen}>
      <Stack>
        {view === 'all clients' && (
          <Row>
            <Avatar name={recommendation.clientName} tone="neutral" size={22} />
            <Text variant="label" numberOfLines={1}>
              {recommendation.clientName}
            </Text>
          </Row>
        )}
        <Row gap="md">
          <IconDisc icon={steps ? ListOrdered : iconOfAdvice(order)} tone={steps ? 'accent' : 'neutral'} />
          <Stack grow gap="xs">
            <Text variant="subheading">{steps ? recommendation.planTitle : recommendation.title}</Text>
            {steps ? <StepsLine steps={steps} /> : <RecommendationLine recommendation={recommendation} />}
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
            {recommendation.withdrawnAt !== null && <Pill label="Withdrawn" />}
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
