import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useMailStatus } from '../../../api/users';
import { Notice } from '../../../components/ui';

/** Tells an admin when email isn't going out, since someone who is waiting for a code has no way to. */
export function MailNotice(): ReactNode {
  const status = useMailStatus().data;
  if (!status || (status.hasServer && !status.lastUnreached)) return null;
  return (
    <Notice tone="loss" icon={MailWarning}>
      {status.hasServer
        ? `The last email, to ${status.lastUnreached}, has not got through. Check that address, and the server’s SMTP_URL.`
        : 'No mail server is set, so no invitation, sign-in code or approval can be emailed. Give each account a password, or have SMTP_URL set on the server.'}
    </Notice>
  );
}
