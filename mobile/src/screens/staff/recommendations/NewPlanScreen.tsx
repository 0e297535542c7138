import type { Outlook } from '@shared/contracts/orders';
import { MOST_STEPS, planFields } from '@shared/contracts/plans';
import { recommendationFields } from '@shared/contracts/recommendations';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useAddPlan, usePreviewPlan } from '../../../api/plans';
import { FormScreen, TextField, useContractForm } from '../../../components/forms';
import { OrderSummary } from '../../../components/orders/OrderSummary';
import { OutlookCard } from '../../../components/orders/OutlookCard';
import { Button, Card, Notice, Row, Section, Text } from '../../../components/ui';
import { ApiError, failureOf } from '../../../lib/errors';
import { useNav } from '../../../routing';
import { space } from '../../../theme';
import { ForClient } from '../clients/ForClient';
import { SessionField, useLatestReviewId } from './AdviceFields';
import { type DraftStep, StepSheet } from './StepSheet';

const schema = z.object({
  title: planFields.shape.title,
  rationale: recommendationFields.shape.rationale,
  sessionId: planFields.shape.sessionId,
  steps: z.custom<DraftStep[]>().refine((steps) => steps.length > 0, 'Add at least one step.'),
});

const NO_STEPS: DraftStep[] = [];

/** A refusal of one step, with that step's number. */
function describeRefusal(error: unknown): string {
  const { message, fields = {} } = failureOf(error);
  const at = /^steps\.(\d+)/.exec(Object.keys(fields)[0] ?? '')?.[1];
  return at ? `Step ${Number(at) + 1}: ${message}` : message;
}

/** Changing one step can leave too little for a later one, so all are checked again after each change. */
function useDraftOutlook(clientId: string, steps: DraftStep[]): { outlook?: Outlook; problem?: string } {
  const preview = usePreviewPlan();
  const [result, setResult] = useState<{ steps: DraftStep[]; outlook?: Outlook; problem?: string }>();
  useEffect(() => {
    if (steps.length === 0) return;
    let isCurrent = true;
    preview({ body: { clientId, steps: steps.map(({ fields }) => fields) } }).then(
      (outlook) => isCurrent && setResult({ steps, outlook }),
      (error) => isCurrent && setResult({ steps, problem: describeRefusal(error) }),
    );
    return () => void (isCurrent = false);
  }, [clientId, steps, preview]);
  return result?.steps === steps ? result : {};
}

export function NewPlanScreen({ clientId, sessionId }: { clientId: string; sessionId?: string }): ReactElement {
  const nav = useNav();
  const add = useAddPlan();
  const latestReviewId = useLatestReviewId(clientId);
  const form = useContractForm(schema, {
    title: '',
    rationale: '',
    sessionId: sessionId ?? latestReviewId ?? '',
    steps: NO_STEPS,
  });
  const steps = useWatch({ control: form.control, name: 'steps' });
  const [editing, setEditing] = useState<number>();
  const { outlook, problem } = useDraftOutlook(clientId, steps);
  const replaceStep = (at: number, next: DraftStep[]): void =>
    form.setValue('steps', [...steps.slice(0, at), ...next, ...steps.slice(at + 1)], { shouldDirty: true });

  const send = (plan: z.output<typeof schema>): ReturnType<typeof add> =>
    add({ body: { ...plan, clientId, steps: plan.steps.map(({ fields }) => fields) } }).catch((error) => {
      throw new ApiError({ status: failureOf(error).status, message: describeRefusal(error) });
    });

  return (
    <FormScreen
      title="New plan"
      form={form}
      submitLabel="Send to client"
      savedMessage="Sent to the client"
      onSubmit={send}
      onSaved={({ id }) => nav.replace('StaffPlan', { clientId, id })}
    >
      <ForClient clientId={clientId} />
      <TextField form={form} name="title" label="Title" placeholder="Bring equity back to 70%" />
      <TextField
        form={form}
        name="rationale"
        label="Rationale"
        kind="multiline"
        hint="The client reads this above the steps."
      />
      <SessionField form={form} name="sessionId" clientId={clientId} />
      <Section title="Steps">
        {steps.length > 0 && (
          <Card layout="rows">
            {steps.map(({ advice, fields }, at) => (
              <View key={at} role="group" aria-label={`Step ${at + 1}`} style={styles.step}>
                <OrderSummary forStaff recommendation={advice}>
                  {fields.rationale && <Text color="muted">{fields.rationale}</Text>}
                  <Row>
                    <Button small variant="secondary" label="Edit" onPress={() => setEditing(at)} />
                    <Button small variant="secondary" label="Remove" onPress={() => replaceStep(at, [])} />
                  </Row>
                </OrderSummary>
              </View>
            ))}
          </Card>
        )}
        {problem && (
          <Notice role="alert" tone="loss" icon={CircleAlert}>
            {problem}
          </Notice>
        )}
        {steps.length < MOST_STEPS && (
          <Button
            needsNetwork
            variant="secondary"
            icon={Plus}
            label="Add a step"
            onPress={() => setEditing(steps.length)}
          />
        )}
      </Section>
      <OutlookCard title="With every step" outlook={outlook} />
      {editing !== undefined && (
        <StepSheet
          clientId={clientId}
          earlier={steps.slice(0, editing)}
          step={steps[editing]}
          onSave={(next) => replaceStep(editing, next)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ step: { paddingTop: space.md, paddingBottom: space.sm } });
