import type { Session } from '@shared/contracts/sessions';
import { formatDateTime } from '@shared/format';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useResendSessionNews } from '../../../api/sessions';
import { Notice, toast } from '../../../components/ui';

const WHAT_HAPPENED = { requested: 'changed', scheduled: 'confirmed', completed: 'completed', cancelled: 'cancelled' };

/** For a session whose latest email to the client has failed. */
export function UnreachedNotice({ session: { id, clientName, startsAt, status } }: { session: Session }): ReactElement {
  const resend = useResendSessionNews();
  async function send(): Promise<void> {
    await resend({ params: { id } });
    toast('The email is queued again');
  }
  return (
    <Notice tone="loss" icon={MailX} action={{ label: 'Resend', onPress: send, needsNetwork: true }}>
      {`Email failed: ${clientName} has not been told that the session on ${formatDateTime(startsAt)} is ${WHAT_HAPPENED[status]}.`}
    </Notice>
  );
}
