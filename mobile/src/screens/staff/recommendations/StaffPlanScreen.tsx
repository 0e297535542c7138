import type { Recommendation } from '@shared/contracts/recommendations';
import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { useDeletePlan, usePlan, usePlanOutlook } from '../../../api/plans';
import { OutlookCard } from '../../../components/orders/OutlookCard';
import { PlanHeading, PlanSteps } from '../../../components/recommendations/PlanParts';
import { DecisionPill } from '../../../components/recommendations/StatusPill';
import { Button, Row, Screen, toast } from '../../../components/ui';
import { confirmDelete } from '../../../lib/confirm';
import { useNav } from '../../../routing';
import { Reminder } from './Reminder';

/** A plan as its advisor sees it. */
export function StaffPlanScreen({ clientId, id }: { clientId: string; id: string }): ReactElement {
  const nav = useNav();
  const remove = useDeletePlan();
  const query = usePlan({ params: { id } });
  const waiting = query.data?.steps.find(({ status }) => status === 'pending');
  const outlook = usePlanOutlook(waiting ? { params: { id } } : skip).data;
  const open = (step: Recommendation): void => nav.go('StaffRecommendation', { clientId, id: step.id });

  async function confirmAndDelete(): Promise<void> {
    const message = 'The client will no longer see any of its steps. This can’t be undone.';
    if (!(await confirmDelete('Delete this plan?', message))) return;
    await remove({ params: { id } });
    toast('Plan deleted');
    nav.back();
  }

  return (
    <Screen
      title="Plan"
      query={query}
      footer={() => waiting && <Button needsNetwork variant="danger" label="Delete plan" onPress={confirmAndDelete} />}
    >
      {(plan) => (
        <>
          {waiting && (
            <Row wrap>
              <DecisionPill recommendation={waiting} pendingLabel="Waiting for the client" />
            </Row>
          )}
          <PlanHeading forStaff plan={plan} />
          {waiting && <Reminder recommendation={waiting} />}
          <PlanSteps
            forStaff
            plan={plan}
            estimates={outlook?.steps}
            onOpen={open}
            renderPending={(step) => (
              <Row>
                <Button small variant="secondary" label="Open step" onPress={() => open(step)} />
              </Row>
            )}
          />
          {waiting && <OutlookCard title="With every step" outlook={outlook} />}
        </>
      )}
    </Screen>
  );
}
