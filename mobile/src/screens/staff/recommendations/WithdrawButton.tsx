import { type RecommendationSummary, rejection } from '@shared/contracts/recommendations';
import { type ReactElement, useState } from 'react';
import { useWithdrawAction } from '../../../api/recommendations';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { Button, Text, toast } from '../../../components/ui';

interface Props {
  recommendation: RecommendationSummary;
}

export const canWithdraw = ({ actionStatus, withdrawnAt }: RecommendationSummary): boolean =>
  actionStatus !== null && actionStatus !== 'done' && withdrawnAt === null;

function WithdrawSheet({ recommendation: { id, version }, onClose }: Props & { onClose: () => void }): ReactElement {
  const form = useContractForm(rejection, { reason: '' });
  const withdraw = useWithdrawAction();
  async function submit({ reason }: { reason: string }): Promise<void> {
    await withdraw({ params: { id }, body: { version, reason } });
    toast('Withdrawn. We are emailing the execution team.');
  }
  return (
    <FormSheet
      destructive
      title="Withdraw this action?"
      submitLabel="Withdraw"
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">It will stand as failed and cannot be tried again. The execution team is told to stop.</Text>
      <TextField autoFocus form={form} name="reason" label="Reason" kind="multiline" hint="The client sees this." />
    </FormSheet>
  );
}

/** For the advisor. It draws nothing for an action that is done or already withdrawn. */
export function WithdrawButton({ recommendation }: Props): ReactElement {
  const [withdrawing, setWithdrawing] = useState<RecommendationSummary>();
  return (
    <>
      {canWithdraw(recommendation) && (
        <Button needsNetwork variant="danger" label="Withdraw" onPress={() => setWithdrawing(recommendation)} />
      )}
      {withdrawing && <WithdrawSheet recommendation={withdrawing} onClose={() => setWithdrawing(undefined)} />}
    </>
  );
}
