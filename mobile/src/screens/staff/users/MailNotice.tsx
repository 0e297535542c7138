import { formatCount } from '@shared/format';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useInviteUser, useMailStatus, useUnreachedUsers } from '../../../api/users';
import { Notice, toast } from '../../../components/ui';
import { InvitationNotice } from './InvitationNotice';

const MOST_LISTED = 3;

/** Tells an admin when email isn't going out, since someone who is waiting for a code has no way to. */
export function MailNotice(): ReactNode {
  const status = useMailStatus().data;
  const unreached = useUnreachedUsers().data?.items ?? [];
  const invite = useInviteUser();
  if (!status) return null;
  if (!status.hasServer) {
    return (
      <Notice tone="loss" icon={MailWarning}>
        No mail server is set, so no invitation, sign-in code or approval can be emailed. Give each account a password,
        or have SMTP_URL set on the server.
      </Notice>
    );
  }

  async function resendAll(): Promise<void> {
    for (const { id } of unreached) await invite({ params: { id } });
    toast('The invitations are on their way');
  }
  const { lastUnreached, lastError } = status;
  const listed = unreached.length <= MOST_LISTED ? unreached : [];
  return (
    <>
      {lastUnreached !== null && !listed.some(({ email }) => email === lastUnreached) && (
        <Notice tone="loss" icon={MailWarning}>
          {`The last email, to ${lastUnreached}, has not got through. ${lastError ?? 'Check that address, and the server’s SMTP_URL.'}`}
        </Notice>
      )}
      {listed.map((user) => (
        <InvitationNotice key={user.id} user={user} />
      ))}
      {unreached.length > MOST_LISTED && (
        <Notice tone="loss" icon={MailWarning} action={{ label: 'Resend all', onPress: resendAll, needsNetwork: true }}>
          {`${formatCount(unreached.length, 'invitation')} did not get through. Those accounts are marked “Not reached”.`}
        </Notice>
      )}
    </>
  );
}
