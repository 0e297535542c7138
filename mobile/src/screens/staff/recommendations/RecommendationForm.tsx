import { type Recommendation, recommendationFields } from '@shared/contracts/recommendations';
import { SESSION_STATUS_LABELS } from '@shared/sessions';
import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAddRecommendation, useEditRecommendation, useRecommendation } from '../../../api/recommendations';
import { skip } from '../../../api/core';
import { useScheme } from '../../../api/navs';
import { useSessions } from '../../../api/sessions';
import { sessionLabel } from '../../../components/recommendations/wording';
import { type Form, FormScreen, PickerField, TextField, useContractForm } from '../../../components/forms';
import { Loaded, Notice } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';
import { SchemeField } from '../navs/SchemeField';

type RecommendationForm = Form<z.input<typeof recommendationFields>, z.output<typeof recommendationFields>>;

const useRecommendationForm = (start: Partial<Recommendation>): RecommendationForm =>
  useContractForm(recommendationFields, {
    title: start.title ?? '',
    schemeCode: start.schemeCode ?? '',
    instrument: start.instrument ?? '',
    amountInr: groupDigits(start.amountInr ?? ''),
    sessionId: start.sessionId ?? '',
    rationale: start.rationale ?? '',
  });

function RecommendationFields({ form, clientId }: { form: RecommendationForm; clientId: string }): ReactElement {
  const sessions = useSessions({ query: { clientId, limit: 200 } });
  const schemeCode = useWatch({ control: form.control, name: 'schemeCode' });
  const scheme = useScheme(schemeCode ? { params: { schemeCode } } : skip).data;
  const options = (sessions.data?.items ?? []).map((session) => ({
    value: session.id,
    label: sessionLabel(session),
    detail: SESSION_STATUS_LABELS[session.status],
  }));
  return (
    <>
      <ForClient clientId={clientId} />
      <TextField form={form} name="title" label="Title" placeholder="Add to your large-cap core" />
      <SchemeField
        form={form}
        name="schemeCode"
        label="Scheme (optional)"
        valueLabel={scheme?.name}
        noneLabel="Not a mutual fund"
        hint="With a scheme, the purchase or sale can be recorded from the action board."
        onPick={(picked) =>
          picked && form.setValue('instrument', picked.name, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField form={form} name="instrument" label="Instrument" />
      <TextField form={form} name="amountInr" label="Amount (optional)" kind="amount" />
      <PickerField
        form={form}
        name="sessionId"
        label="Review session"
        options={[...options, { value: '', label: 'Between sessions' }]}
        isLoading={sessions.isFetching}
      />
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
  // A recommendation usually follows the latest session.
  const latestReview = useSessions({ query: { clientId, status: 'completed', limit: 1 } }).data?.items[0];
  const form = useRecommendationForm({ ...original, sessionId: latestReview?.id ?? original?.sessionId });
  return (
    <FormScreen
      title={original ? 'Reissue' : 'New recommendation'}
      form={form}
      submitLabel="Send to client"
      savedMessage="Sent to the client"
      onSubmit={(fields) => add({ body: { ...fields, clientId, reissuedFromId: original?.id } })}
      onSaved={({ id }) => nav.replace('StaffRecommendation', { clientId, id })}
    >
      {original?.rejectReason && <Notice tone="loss">{`The client’s reason: ${original.rejectReason}`}</Notice>}
      <RecommendationFields form={form} clientId={clientId} />
    </FormScreen>
  );
}

function EditRecommendationForm({ recommendation }: { recommendation: Recommendation }): ReactElement {
  const { id, clientId } = recommendation;
  const update = useEditRecommendation();
  const form = useRecommendationForm(recommendation);
  return (
    <FormScreen
      title="Edit recommendation"
      form={form}
      savedMessage="Recommendation updated"
      record={recommendation}
      onSubmit={(_, edit) => update({ params: { id }, ...edit })}
    >
      <RecommendationFields form={form} clientId={clientId} />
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
