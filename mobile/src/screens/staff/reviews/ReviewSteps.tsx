import type { ReviewDraft } from '@shared/contracts/reviews';
import { today } from '@shared/dates';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { usePreviewReview } from '../../../api/reviews';
import {
  DateField,
  FieldFrame,
  Fields,
  SubmitButton,
  TextField,
  useLeaveGuard,
  useSubmit,
} from '../../../components/forms';
import { PdfPages } from '../../../components/reports/PdfPages';
import { Chip, Row, Screen } from '../../../components/ui';
import type { PdfFile } from '../../../lib/pdf/pdfCache';
import { useWayBack } from '../../../routing/useWayBack';
import { listUsualPeriods, type ReviewFields, type ReviewForm, toPeriod } from './reviewForm';

/** What the advisor can do with the preview. */
export interface Previewed {
  draft: ReviewDraft;
  onEdit: () => void;
  onDone: () => void;
}

interface ReviewStepsProps {
  title: string;
  form: ReviewForm;
  /** Whose review to preview. With nobody's, there is no next step. */
  clientId: string | undefined;
  header?: ReactNode;
  /** Between the period and the note. */
  children: ReactNode;
  noteHint: string;
  renderActions: (previewed: Previewed) => ReactNode;
}

function PeriodFields({ form }: { form: ReviewForm }): ReactElement {
  const [firstDay, lastDay] = useWatch({ control: form.control, name: ['firstDay', 'lastDay'] });
  return (
    <>
      <FieldFrame label="Period">
        <Row wrap role="radiogroup" aria-label="Period" style={{ rowGap: 0, marginVertical: -4 }}>
          {listUsualPeriods(today()).map((period) => (
            <Chip
              key={period.label}
              label={period.label}
              selected={period.firstDay === firstDay && period.lastDay === lastDay}
              onPress={() => {
                form.setValue('lastDay', period.lastDay, { shouldDirty: true, shouldValidate: true });
                form.setValue('firstDay', period.firstDay, { shouldDirty: true, shouldValidate: true });
              }}
            />
          ))}
        </Row>
      </FieldFrame>
      <DateField form={form} name="firstDay" label="From" max={today()} />
      <DateField form={form} name="lastDay" label="To" max={today()} />
    </>
  );
}

/** Choose a period and write a note, then read the PDF. Nothing is published that the advisor has not seen. */
export function ReviewSteps(props: ReviewStepsProps): ReactElement {
  const { title, form, clientId, header, children, noteHint, renderActions } = props;
  const loadPreview = usePreviewReview();
  const back = useWayBack({ isForm: true });
  const leave = useLeaveGuard(Boolean(useFormState({ control: form.control }).dirtyFields.note));
  const [preview, setPreview] = useState<{ draft: ReviewDraft; file: PdfFile }>();

  const submission = useSubmit(form, async ({ holderId, note, ...days }: ReviewFields) => {
    if (!clientId) return;
    const draft = { clientId, holderId: holderId || undefined, note, ...toPeriod(days) };
    setPreview({ draft, file: await loadPreview(draft) });
  });

  if (preview) {
    const actions = renderActions({
      draft: preview.draft,
      onEdit: () => setPreview(undefined),
      onDone: () => leave(() => back?.go()),
    });
    return (
      // A phone's PDF view scrolls and zooms by itself.
      <Screen key="preview" isForm title="Preview" scroll={Platform.OS === 'web'} footer={actions}>
        <PdfPages file={preview.file} />
      </Screen>
    );
  }
  return (
    <Screen isForm title={title} footer={clientId && <SubmitButton submission={submission} label="Preview" />}>
      <Fields submission={submission}>
        {header}
        <PeriodFields form={form} />
        {children}
        <TextField form={form} name="note" kind="multiline" label="Note (optional)" hint={noteHint} />
      </Fields>
    </Screen>
  );
}
