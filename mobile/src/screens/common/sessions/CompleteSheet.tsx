import { type Session, sessionFields } from '@shared/contracts/sessions';
import type { ReactElement } from 'react';
import { useUpdateSession } from '../../../api/sessions';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { ADVISOR_NOTE } from '../../../components/sessions/SessionFields';

const noteField = sessionFields.pick({ note: true });

/** Asks what was discussed, while it is fresh. */
export function CompleteSheet({ session, onClose }: { session: Session; onClose: () => void }): ReactElement {
  const update = useUpdateSession();
  const form = useContractForm(noteField, { note: session.advisorNote ?? '' });
  return (
    <FormSheet
      title={`Complete session ${session.number}`}
      form={form}
      record={session}
      submitLabel="Mark completed"
      onSubmit={(_, { body, was }) =>
        update({ params: { id: session.id }, was, body: { ...body, status: 'completed' } })
      }
      onClose={onClose}
    >
      <TextField form={form} name="note" {...ADVISOR_NOTE} placeholder="What was discussed and agreed?" />
    </FormSheet>
  );
}
