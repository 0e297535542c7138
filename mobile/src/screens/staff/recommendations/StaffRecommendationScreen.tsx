import type { Recommendation } from '@shared/contracts/recommendations';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useDeleteRecommendation, usePositions, useRecommendation } from '../../../api/recommendations';
import {
  RecommendationFacts,
  RecommendationHeader,
  PlanLink,
  Rationale,
  ReissueLinks,
} from '../../../components/recommendations/RecommendationDetail';
import { FundPlace } from '../../../components/recommendations/FundPlace';
import { Executed } from '../../../components/actions/Executed';
import { HistorySection } from '../../../components/recommendations/History';
import { ActionPill, DecisionPill } from '../../../components/recommendations/StatusPill';
import { Button, Notice, Row, Screen, toast } from '../../../components/ui';
import { confirmDelete } from '../../../lib/confirm';
import { useNav } from '../../../routing';
import { Reminder } from './Reminder';
import { WithdrawButton } from './WithdrawButton';

function PendingChoices({ recommendation: { id, clientId } }: { recommendation: Recommendation }): ReactElement {
  const nav = useNav();
  const remove = useDeleteRecommendation();
  async function confirmAndDelete(): Promise<void> {
    const message = 'The client will no longer see it. This can’t be undone.';
    if (!(await confirmDelete('Delete this recommendation?', message))) return;
    await remove({ params: { id } });
    toast('Recommendation deleted');
    nav.back();
  }
  return (
    <Row align="stretch">
      <Button grow needsNetwork variant="danger" label="Delete" onPress={confirmAndDelete} />
      <Button
        grow
        needsNetwork
        icon={Pencil}
        label="Edit"
        onPress={() => nav.go('EditRecommendation', { clientId, id })}
      />
    </Row>
  );
}

function DecidedChoices({
  recommendation: { id, clientId, status, reissuedAsId },
}: {
  recommendation: Recommendation;
}): ReactElement {
  const nav = useNav();
  return (
    <Row align="stretch">
      <Button
        grow
        needsNetwork
        disabled={reissuedAsId !== null}
        variant={status === 'rejected' ? 'primary' : 'secondary'}
        icon={RotateCcw}
        label={reissuedAsId ? 'Reissued' : 'Reissue'}
        onPress={() => nav.go('ReissueRecommendation', { clientId, id })}
      />
      {status === 'approved' && <Button grow label="Open action" onPress={() => nav.go('Action', { id })} />}
    </Row>
  );
}

/** A recommendation as its advisor sees it. */
export function StaffRecommendationScreen({ clientId, id }: { clientId: string; id: string }): ReactElement {
  const nav = useNav();
  const positions = usePositions({ params: { id } }).data?.items;
  const openFund = (holdingId: string): void => nav.go('Fund', { clientId, id: holdingId });
  return (
    <Screen
      title="Recommendation"
      query={useRecommendation({ params: { id } })}
      footer={(recommendation) =>
        recommendation.status === 'pending' ? (
          <PendingChoices recommendation={recommendation} />
        ) : (
          <DecidedChoices recommendation={recommendation} />
        )
      }
    >
      {(recommendation) => (
        <>
          <RecommendationHeader recommendation={recommendation}>
            <DecisionPill recommendation={recommendation} pendingLabel="Waiting for the client" />
            {recommendation.actionStatus && <ActionPill status={recommendation.actionStatus} />}
          </RecommendationHeader>
          {recommendation.rejectReason !== null && (
            <Notice tone="loss">{`The client’s reason: ${recommendation.rejectReason}`}</Notice>
          )}
          {recommendation.withdrawnAt !== null && (
            <Notice tone="loss">{`Withdrawn: ${recommendation.failureReason}`}</Notice>
          )}
          {recommendation.status === 'pending' && <Reminder recommendation={recommendation} />}
          <PlanLink
            recommendation={recommendation}
            onOpen={(planId) => nav.go('StaffPlan', { clientId, id: planId })}
          />
          <ReissueLinks
            recommendation={recommendation}
            onOpen={(other) => nav.replace('StaffRecommendation', { clientId, id: other })}
          />
          <RecommendationFacts forStaff recommendation={recommendation} />
          <Executed action={recommendation} onOpenFund={openFund} />
          <Rationale recommendation={recommendation} title="Rationale" />
          <FundPlace title="In their portfolio now" positions={positions} onOpenFund={openFund} />
          <HistorySection forStaff recommendation={recommendation} />
          <WithdrawButton recommendation={recommendation} />
        </>
      )}
    </Screen>
  );
}
