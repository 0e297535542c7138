import type { Recommendation } from '@shared/contracts/recommendations';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useDeleteRecommendation, usePositions, useRecommendation } from '../../../api/advice';
import { QUEUE_POLLING } from '../../../api/polling';
import { AdviceFacts, AdviceHeading, Rationale, ReissueLinks } from '../../../components/advice/AdviceDetail';
import { FundPlace } from '../../../components/advice/FundPlace';
import { Executed } from '../../../components/advice/Executed';
import { HistorySection } from '../../../components/advice/History';
import { ActionPill, DecisionPill } from '../../../components/advice/StatusPill';
import { Button, Notice, Row, Screen, toast } from '../../../components/ui';
import { confirmDelete } from '../../../lib/confirm';
import { useNav } from '../../../routing';

function PendingChoices({ advice: { id, clientId } }: { advice: Recommendation }): ReactElement {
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

function DecidedChoices({ advice: { id, clientId, status, reissuedAsId } }: { advice: Recommendation }): ReactElement {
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
export function AdviceScreen({ clientId, id }: { clientId: string; id: string }): ReactElement {
  const nav = useNav();
  const positions = usePositions({ params: { id } }).data?.items;
  const openFund = (holdingId: string): void => nav.go('Fund', { clientId, id: holdingId });
  return (
    <Screen
      title="Recommendation"
      query={useRecommendation({ params: { id } }, QUEUE_POLLING)}
      footer={(advice) =>
        advice.status === 'pending' ? <PendingChoices advice={advice} /> : <DecidedChoices advice={advice} />
      }
    >
      {(advice) => (
        <>
          <AdviceHeading advice={advice}>
            <DecisionPill advice={advice} pendingLabel="Waiting for the client" />
            {advice.actionStatus && <ActionPill status={advice.actionStatus} />}
          </AdviceHeading>
          {advice.rejectReason !== null && <Notice tone="loss">{`The client’s reason: ${advice.rejectReason}`}</Notice>}
          <ReissueLinks advice={advice} onOpen={(other) => nav.replace('Advice', { clientId, id: other })} />
          <AdviceFacts forStaff advice={advice} />
          <Executed action={advice} onOpenFund={openFund} />
          <Rationale advice={advice} title="Rationale" />
          <FundPlace title="In their portfolio now" positions={positions} onOpenFund={openFund} />
          <HistorySection forStaff advice={advice} />
        </>
      )}
    </Screen>
  );
}
