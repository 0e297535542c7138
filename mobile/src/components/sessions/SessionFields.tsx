import type { sessionFields } from '@shared/contracts/sessions';
import { lastBookableDay, SESSION_MODE_LABELS } from '@shared/sessions';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { ChipsField, DateField, type Form, optionsOf, TextField, TimeField } from '../forms';

const LENGTHS = [30, 45, 60, 90].map((value) => ({ value, label: `${value} min` }));
export const MODE_OPTIONS = optionsOf(SESSION_MODE_LABELS);

export const ADVISOR_NOTE = {
  label: 'Advisor’s notes (optional)',
  kind: 'multiline',
  hint: 'The client sees these.',
} as const;

type SessionForm = Form<z.input<typeof sessionFields>, z.output<typeof sessionFields>>;

/** What staff set on a session. */
export function SessionFields({ form }: { form: SessionForm }): ReactElement {
  return (
    <>
      <DateField form={form} name="date" label="Date" max={lastBookableDay()} />
      <TimeField form={form} name="time" label="Time (IST)" />
      <ChipsField form={form} name="durationMin" label="Length" options={LENGTHS} />
      <ChipsField form={form} name="mode" label="Mode" options={MODE_OPTIONS} />
      <TextField form={form} name="note" {...ADVISOR_NOTE} />
    </>
  );
}
