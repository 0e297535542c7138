import { sessionFields } from '@shared/contracts/sessions';
import type { ReactElement } from 'react';
import { useCreateSession } from '../../../api/sessions';
import { FormScreen, useContractForm } from '../../../components/forms';
import { SessionFields } from '../../../components/sessions/SessionFields';
import { ForClient } from '../clients/ForClient';

export function NewSessionScreen({ clientId }: { clientId: string }): ReactElement {
  const create = useCreateSession();
  const form = useContractForm(sessionFields, { date: '', time: '11:00', durationMin: 60, mode: 'video', note: '' });
  return (
    <FormScreen
      title="New session"
      form={form}
      submitLabel="Schedule"
      savedMessage="Session scheduled"
      onSubmit={(fields) => create({ body: { ...fields, clientId } })}
    >
      <ForClient clientId={clientId} />
      <SessionFields form={form} />
    </FormScreen>
  );
}
