/** The parts of a plan's page that the client and the advisor both see. */
import type { OrderEstimate } from '@shared/contracts/orders';
import type { Plan } from '@shared/contracts/plans';
import type { Recommendation } from '@shared/contracts/recommendations';
import { formatDayOf } from '@shared/format';
import { writeTitle } from '@shared/orders';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { withEstimate } from '../orders/estimates';
import { OrderSummary } from '../orders/OrderSummary';
import { Quote } from './History';
import { ActionPill, DecisionPill } from './StatusPill';
import { Button, Card, Headline, Notice, Row, Stack, Text } from '../ui';

/** The reasons that stand above the steps: the plan's own, or those that all its steps share. */
function findSharedRationale({ rationale, steps }: Plan): string | null {
  const first = steps[0]?.rationale ?? null;
  return rationale ?? (steps.every((step) => step.rationale === first) ? first : null);
}

export function PlanHeading({ plan, forStaff }: { plan: Plan; forStaff?: boolean }): ReactElement {
  const [first] = plan.steps;
  const session = first?.session;
  const when = session ? `Session ${session.number}, ${formatDayOf(session.startsAt)}` : formatDayOf(plan.createdAt);
  const rationale = findSharedRationale(plan);
  return (
    <Stack gap="xs">
      <Headline>{plan.title}</Headline>
      <Text variant="label" weight="regular" color="muted">
        {`${forStaff ? first?.clientName : first?.advisorName} · ${when}`}
      </Text>
      {rationale && (
        <Text variant="prose" selectable style={styles.rationale}>
          {rationale}
        </Text>
      )}
    </Stack>
  );
}

interface PlanStepsProps {
  plan: Plan;
  estimates: readonly OrderEstimate[] | undefined;
  forStaff?: boolean;
  /** What stands under a step that waits. */
  renderPending: (step: Recommendation) => ReactNode;
  onOpen: (step: Recommendation) => void;
}

function Outcome({ step, onOpen }: { step: Recommendation; onOpen: () => void }): ReactElement {
  return (
    <>
      {step.rejectReason !== null && <Quote text={step.rejectReason} />}
      <Row wrap justify="space-between" style={styles.outcome}>
        <Row wrap>
          <DecisionPill recommendation={step} pendingLabel="Pending" />
          {step.actionStatus && <ActionPill status={step.actionStatus} />}
        </Row>
        <Button small variant="link" label="Details" aria-label={`Details of ${step.title}`} onPress={onOpen} />
      </Row>
    </>
  );
}

export function PlanSteps({ plan, estimates, forStaff, renderPending, onOpen }: PlanStepsProps): ReactElement {
  const shared = findSharedRationale(plan);
  return (
    <Card layout="rows">
      {plan.steps.map((step, at) => {
        const ownTitle = step.order && step.title !== writeTitle(step.order) && step.title;
        const problem = estimates?.[at]?.problem;
        return (
          <View key={step.id} role="group" aria-label={`Step ${at + 1}`} style={styles.step}>
            <OrderSummary recommendation={withEstimate(step, estimates?.[at])} forStaff={forStaff}>
              {ownTitle && <Text weight="medium">{ownTitle}</Text>}
              {step.rationale !== shared && <Text color="muted">{step.rationale}</Text>}
              {problem && (
                <Notice tone="loss" icon={CircleAlert}>{`This cannot be carried out now. ${problem}`}</Notice>
              )}
              {step.status === 'pending' ? renderPending(step) : <Outcome step={step} onOpen={() => onOpen(step)} />}
            </OrderSummary>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  rationale: { marginTop: space.xs },
  step: { paddingVertical: space.md },
  outcome: { marginVertical: -space.sm, rowGap: 0 },
});
