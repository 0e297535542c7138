import type { Plan } from '@shared/contracts/plans';
import { type Recommendation, reason } from '@shared/contracts/recommendations';
import { formatCount } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { skip } from '../../../api/core';
import { useDecidePlan, usePlan, usePlanOutlook } from '../../../api/plans';
import { ownRecommendationsRequest, useRecommendations } from '../../../api/recommendations';
import { useLeaveGuard } from '../../../components/forms';
import { ConfirmOrdersSheet, type Decided } from '../../../components/orders/ConfirmOrdersSheet';
import { withEstimate } from '../../../components/orders/estimates';
import { OutlookCard } from '../../../components/orders/OutlookCard';
import { PlanHeading, PlanSteps } from '../../../components/recommendations/PlanParts';
import { type Choice, StepChoice } from '../../../components/recommendations/StepChoice';
import { listStepsOf } from '../../../components/recommendations/planSteps';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { Button, Screen, Text, toast } from '../../../components/ui';
import type { Query } from '../../../lib/query';
import { useNav } from '../../../routing';
import { useIsOnline } from '../../../store/hooks';

const NO_CHOICE: Choice = { reason: '' };

/** A step that the advisor changes is a new step, with no choice made. */
const keyOf = ({ id, version }: Recommendation): string => `${id} ${version}`;

/** Starts from the pending list's copy of its steps, so that it opens at once, and offline. */
function useOwnPlan(id: string): Query<Plan> {
  const own = usePlan({ params: { id } });
  const pending = useRecommendations(ownRecommendationsRequest('pending'));
  const steps = listStepsOf(id, pending.data?.items ?? []);
  const [first] = steps;
  if (own.data || !first) return own;
  return {
    ...own,
    loadedAt: pending.loadedAt,
    data: { ...first, id, title: first.planTitle!, rationale: null, steps },
  };
}

function faultOf({ approve, reason: typed }: Choice): string | undefined {
  if (approve === undefined) return 'Approve or reject this step.';
  return approve ? undefined : reason.safeParse(typed).error?.issues[0]?.message;
}

function titleOfOutlook(approved: number, counted: number, all: number): string {
  if (approved > 0) return approved === 1 ? 'With the step you approve' : `With the ${approved} steps you approve`;
  return counted === all ? 'If you approve every step' : 'If you approve the other steps';
}

export function PlanScreen({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const query = useOwnPlan(id);
  const decide = useDecidePlan();
  const isOnline = useIsOnline();
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const [showsFaults, setShowsFaults] = useState(false);
  // A copy from when the sheet was opened, so that an edit arriving behind it is not approved unseen.
  const [reviewed, setReviewed] = useState<(Recommendation & Decided)[]>();

  const steps = query.data?.steps ?? [];
  const isPending = steps.some(({ status }) => status === 'pending');
  const choiceOf = (step: Recommendation): Choice => choices[keyOf(step)] ?? NO_CHOICE;
  const approved = steps.filter((step) => choiceOf(step).approve);
  const counted = approved.length > 0 ? approved : steps.filter((step) => choiceOf(step).approve === undefined);
  const without = steps.flatMap((step) => (counted.includes(step) ? [] : step.id)).join() || undefined;
  const request = { params: { id }, query: { without } };
  const outlook = usePlanOutlook(isPending && isOnline ? request : skip, { keepPrevious: true }).data;
  const unfinished = steps.filter((step) => faultOf(choiceOf(step))).length;
  const leave = useLeaveGuard(isPending && steps.some((step) => choiceOf(step).reason !== ''));

  function review(): void {
    setShowsFaults(true);
    if (unfinished > 0) return;
    setReviewed(
      steps.map((step, at) => ({
        ...withEstimate(step, outlook?.steps[at]),
        reason: choiceOf(step).approve ? null : choiceOf(step).reason.trim(),
      })),
    );
  }

  async function send(decided: (Recommendation & Decided)[]): Promise<void> {
    const body = {
      steps: decided.map(({ id, version, reason }) => ({ id, version, reason, approve: reason === null })),
    };
    await decide({ params: { id }, body });
    const isAnyApproved = body.steps.some(({ approve }) => approve);
    toast(
      isAnyApproved ? 'Sent. We are emailing your execution team.' : 'Rejected. Your advisor can see your reasons.',
    );
    leave(() => nav.backTo('Recommendations', { tab: isAnyApproved ? 'actions' : 'decided' }));
  }

  const footer = (
    <>
      {!isOnline && (
        <Text variant="caption" color="muted" align="center">
          You can decide once you are back online.
        </Text>
      )}
      {showsFaults && unfinished > 0 && (
        <Text role="alert" variant="caption" color="loss" align="center">
          {`${formatCount(unfinished, 'step still needs', 'steps still need')} a choice or a reason.`}
        </Text>
      )}
      <Button needsNetwork label="Review my choices" onPress={review} />
    </>
  );

  return (
    <Screen title="Plan" right={<HideAmountsButton />} query={query} footer={() => isPending && footer}>
      {(plan) => (
        <>
          <PlanHeading plan={plan} />
          <PlanSteps
            plan={plan}
            estimates={outlook?.steps}
            onOpen={(step) => nav.go('Recommendation', { id: step.id })}
            renderPending={(step) => (
              <StepChoice
                title={step.title}
                choice={choiceOf(step)}
                error={showsFaults ? faultOf(choiceOf(step)) : undefined}
                onChange={(choice) => setChoices((earlier) => ({ ...earlier, [keyOf(step)]: choice }))}
              />
            )}
          />
          {isPending && counted.length > 0 && (
            <OutlookCard title={titleOfOutlook(approved.length, counted.length, steps.length)} outlook={outlook} />
          )}
          {reviewed && (
            <ConfirmOrdersSheet
              steps={reviewed}
              onConfirm={() => send(reviewed)}
              onClose={() => setReviewed(undefined)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
