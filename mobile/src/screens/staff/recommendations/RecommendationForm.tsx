import type { Recommendation } from '@shared/contracts/recommendations';
import type { ReactElement } from 'react';
import { useHeldFunds } from '../../../api/orders';
import { useAddPlan } from '../../../api/plans';
import { useAddRecommendation, useEditRecommendation, useRecommendation } from '../../../api/recommendations';
import { type Edit, FormScreen, TextField } from '../../../components/forms';
import { Loaded, Notice } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';
import { AdviceFields, SessionField, useLatestReviewId } from './AdviceFields';
import { type AdviceForm, type AdviceValues, toStep, toSteps, useAdviceForm } from './adviceForm';
import { canWithdraw } from './WithdrawButton';

function RecommendationFields(props: {
  form: AdviceForm;
  clientId: string;
  start: Recommendation | undefined;
}): ReactElement {
  const { form, clientId, start } = props;
  return (
    <>
      <ForClient clientId={clientId} />
      <AdviceFields form={form} clientId={clientId} start={start ?? {}} canSplit={!start} />
      <SessionField form={form} name="sessionId" clientId={clientId} />
      <TextField
        form={form}
        name="rationale"
        label="Rationale"
        kind="multiline"
        hint="The client reads this before deciding."
      />
    </>
  );
}

function NewRecommendationForm({ clientId, original }: { clientId: string; original?: Recommendation }): ReactElement {
  const nav = useNav();
  const add = useAddRecommendation();
  const addPlan = useAddPlan();
  const funds = useHeldFunds({ query: { clientId } }).data?.items ?? [];
  const sessionId = useLatestReviewId(clientId) ?? original?.sessionId;
  const form = useAdviceForm({ ...original, sessionId }, 'recommendation');

  async function send(values: AdviceValues): Promise<['StaffPlan' | 'StaffRecommendation', string]> {
    const steps = toSteps(values, funds);
    if (steps.length > 1 && !original) {
      const title = values.title ?? 'Move money to another fund house';
      return ['StaffPlan', (await addPlan({ body: { clientId, title, steps } })).id];
    }
    const body = { ...toStep(values), rationale: values.rationale!, clientId, reissuedFromId: original?.id };
    return ['StaffRecommendation', (await add({ body })).id];
  }

  return (
    <FormScreen
      title={original ? 'Reissue' : 'New recommendation'}
      form={form}
      submitLabel="Send to client"
      savedMessage="Sent to the client"
      onSubmit={send}
      onSaved={([screen, id]) => nav.replace(screen, { clientId, id })}
    >
      {original?.rejectReason && <Notice tone="loss">{`The client’s reason: ${original.rejectReason}`}</Notice>}
      {original && canWithdraw(original) && (
        <Notice>Sending this withdraws the earlier action, and tells the execution team to stop.</Notice>
      )}
      {original?.actionStatus === 'done' && (
        <Notice>The earlier action is done. This would be carried out as well.</Notice>
      )}
      <RecommendationFields form={form} clientId={clientId} start={original} />
    </FormScreen>
  );
}

const WORDS = ['title', 'rationale', 'sessionId'];

/** Words are sent one by one. What is advised goes whole, if any part of it changed. */
function toChanges(values: AdviceValues, { body: changed }: Edit<AdviceValues>): object {
  const isAdviceChanged = Object.keys(changed).some((key) => !WORDS.includes(key));
  const isSent = (key: string): boolean => (WORDS.includes(key) ? key in changed : isAdviceChanged);
  return Object.fromEntries(Object.entries(toStep(values)).filter(([key]) => isSent(key)));
}

function EditRecommendationForm({ recommendation }: { recommendation: Recommendation }): ReactElement {
  const { id, clientId } = recommendation;
  const update = useEditRecommendation();
  const form = useAdviceForm(recommendation, 'recommendation');
  return (
    <FormScreen
      title="Edit recommendation"
      form={form}
      savedMessage="Recommendation updated"
      record={recommendation}
      onSubmit={(values, edit) => update({ params: { id }, was: edit.was, body: toChanges(values, edit) })}
    >
      <RecommendationFields form={form} clientId={clientId} start={recommendation} />
    </FormScreen>
  );
}

interface Params {
  clientId: string;
  id: string;
}

export function NewRecommendationScreen({ clientId }: { clientId: string }): ReactElement {
  return <NewRecommendationForm clientId={clientId} />;
}

export function ReissueRecommendationScreen({ id }: Params): ReactElement {
  return (
    <Loaded title="Reissue" query={useRecommendation({ params: { id } })}>
      {(original) => <NewRecommendationForm clientId={original.clientId} original={original} />}
    </Loaded>
  );
}

export function EditRecommendationScreen({ id }: Params): ReactElement {
  return (
    <Loaded title="Edit recommendation" query={useRecommendation({ params: { id } })}>
      {(recommendation) => <EditRecommendationForm recommendation={recommendation} />}
    </Loaded>
  );
}
