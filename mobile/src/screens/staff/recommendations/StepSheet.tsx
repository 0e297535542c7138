import type { StepFields } from '@shared/contracts/plans';
import type { ReactElement } from 'react';
import { useHeldFunds } from '../../../api/orders';
import { usePreviewPlan } from '../../../api/plans';
import { FormSheet, TextField } from '../../../components/forms';
import type { Advice } from '../../../components/orders/OrderSummary';
import { AdviceFields } from './AdviceFields';
import { type AdviceValues, toSteps, useAdviceForm } from './adviceForm';

/** A step that is not sent yet: what will be sent, and how the client will read it. */
export interface DraftStep {
  fields: StepFields;
  advice: Advice;
}

interface StepSheetProps {
  clientId: string;
  /** The steps before it, which may already sell some of the same units. */
  earlier: readonly DraftStep[];
  step: DraftStep | undefined;
  onSave: (steps: DraftStep[]) => void;
  onClose: () => void;
}

export function StepSheet({ clientId, earlier, step, onSave, onClose }: StepSheetProps): ReactElement {
  const preview = usePreviewPlan();
  const funds = useHeldFunds({ query: { clientId } }).data?.items ?? [];
  const start = { ...step?.advice, rationale: step?.fields.rationale, schemeCode: step?.fields.schemeCode };
  const form = useAdviceForm(start, 'step');

  async function save(values: AdviceValues): Promise<void> {
    const added = toSteps(values, funds);
    const { advice } = await preview({ body: { clientId, steps: [...earlier.map(({ fields }) => fields), ...added] } });
    onSave(added.map((fields, at) => ({ fields, advice: advice[earlier.length + at]! })));
  }

  return (
    <FormSheet
      title={`Step ${earlier.length + 1}`}
      submitLabel={step ? 'Save step' : 'Add to plan'}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <AdviceFields canSplit form={form} clientId={clientId} start={start} />
      <TextField form={form} name="rationale" label="Why this step (optional)" />
    </FormSheet>
  );
}
