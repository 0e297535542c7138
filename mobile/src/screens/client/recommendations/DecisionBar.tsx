import { type Recommendation, rejection } from '@shared/contracts/recommendations';
import { formatRupees } from '@shared/format';
import { describeInstrument } from '@shared/orders';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useApproveRecommendation, useRejectRecommendation } from '../../../api/recommendations';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { ConfirmOrdersSheet } from '../../../components/orders/ConfirmOrdersSheet';
import { Button, confirm, Row, Text, toast } from '../../../components/ui';
import { useIsOnline } from '../../../store/hooks';

interface DecisionProps {
  recommendation: Recommendation;
  /** With the tab where the recommendation now is. */
  onDecided: (tab: 'actions' | 'decided') => void;
}

function RejectSheet({ recommendation, onDecided, onClose }: DecisionProps & { onClose: () => void }): ReactElement {
  const form = useContractForm(rejection, { reason: '' });
  const reject = useRejectRecommendation();
  async function submit({ reason }: { reason: string }): Promise<void> {
    await reject({ params: { id: recommendation.id }, body: { reason, version: recommendation.version } });
    toast('Rejected. Your advisor can see your reason.');
    onDecided('decided');
  }
  return (
    <FormSheet
      destructive
      title="Reject this recommendation?"
      submitLabel="Reject"
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">
        This is final. Your reason helps your advisor to suggest something that suits you better.
      </Text>
      <TextField autoFocus form={form} name="reason" label="Reason" kind="multiline" />
    </FormSheet>
  );
}

export function DecisionBar({ recommendation, onDecided }: DecisionProps): ReactElement {
  const { title, order, amountInr } = recommendation;
  const approve = useApproveRecommendation();
  // A copy from when a button was pressed, so that an edit arriving behind the sheet is not decided unseen.
  const [rejecting, setRejecting] = useState<Recommendation>();
  const [approving, setApproving] = useState<Recommendation>();

  async function send({ id, version }: Recommendation): Promise<void> {
    await approve({ params: { id }, body: { version } });
    toast('Approved. We are emailing your execution team.');
    onDecided('actions');
  }

  async function confirmAndApprove(): Promise<void> {
    if (order) return setApproving(recommendation);
    const instrument = describeInstrument(recommendation);
    const what = amountInr === null ? instrument : `${formatRupees(amountInr)} · ${instrument}`;
    const message = `${title}\n${what}\n\nWe will email your execution team to carry it out. This is final.`;
    if (await confirm({ title: 'Approve this recommendation?', message, action: 'Approve' }))
      await send(recommendation);
  }

  return (
    <>
      <Text variant="caption" color="muted" align="center">
        {useIsOnline()
          ? 'Decisions are final. You will be asked to confirm.'
          : 'You can decide once you are back online.'}
      </Text>
      <Row>
        <Button grow needsNetwork variant="secondary" label="Reject" onPress={() => setRejecting(recommendation)} />
        <Button grow needsNetwork icon={Check} label="Approve" onPress={confirmAndApprove} />
      </Row>
      {approving && (
        <ConfirmOrdersSheet
          steps={[{ ...approving, reason: null }]}
          onConfirm={() => send(approving)}
          onClose={() => setApproving(undefined)}
        />
      )}
      {rejecting && (
        <RejectSheet recommendation={rejecting} onDecided={onDecided} onClose={() => setRejecting(undefined)} />
      )}
    </>
  );
}
