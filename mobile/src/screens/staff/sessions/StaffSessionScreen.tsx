import { type Session, sessionFields } from '@shared/contracts/sessions';
import { inIndia } from '@shared/dates';
import { hasStarted, isOpenSession } from '@shared/sessions';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useDeleteSession, useUpdateSession } from '../../../api/sessions';
import { DeleteButton, FormSheet, useContractForm } from '../../../components/forms';
import { SessionFields } from '../../../components/sessions/SessionFields';
import { Button, Row } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { SessionPage } from '../../common/sessions/SessionPage';
import { UnreachedNotice } from './UnreachedNotice';

export function StaffSessionScreen({ id }: { id: string; clientId?: string }): ReactElement {
  return (
    <SessionPage
      id={id}
      extras={(session) => (
        <>
          {session.emailStatus === 'failed' && <UnreachedNotice session={session} />}
          <StaffControls session={session} />
        </>
      )}
    />
  );
}

function StaffControls({ session }: { session: Session }): ReactElement {
  const nav = useNav();
  const { role } = useUser();
  const deleteSession = useDeleteSession();
  const [isEditing, setIsEditing] = useState(false);
  const now = useNow();
  const isComing = isOpenSession(session.status) && !hasStarted(session, now);
  const editLabel = isOpenSession(session.status) ? 'Reschedule' : 'Edit';

  return (
    <Row wrap>
      {session.status !== 'cancelled' && (
        <Button
          small
          needsNetwork
          variant="secondary"
          icon={Pencil}
          label={editLabel}
          onPress={() => setIsEditing(true)}
        />
      )}
      {role === 'advisor' && (
        <DeleteButton
          small
          label="Delete session"
          question={`Delete session ${session.number}?`}
          message={`It leaves the client’s record, and its number is not used again.${isComing ? ' The client is emailed that it is cancelled.' : ''}`}
          run={() => deleteSession({ params: { id: session.id } })}
          onRemoved={nav.back}
        />
      )}
      {isEditing && <EditSheet title={editLabel} session={session} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

function EditSheet({
  title,
  session,
  onClose,
}: {
  title: string;
  session: Session;
  onClose: () => void;
}): ReactElement {
  const { id, startsAt, durationMin, mode, advisorNote } = session;
  const update = useUpdateSession();
  const form = useContractForm(sessionFields, { ...inIndia(startsAt), durationMin, mode, note: advisorNote ?? '' });
  return (
    <FormSheet
      title={title}
      form={form}
      record={session}
      onSubmit={(_, edit) => update({ params: { id }, ...edit })}
      onClose={onClose}
    >
      <SessionFields form={form} />
    </FormSheet>
  );
}
