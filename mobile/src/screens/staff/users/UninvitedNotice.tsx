import { formatCount } from '@shared/format';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useInviteAll, useMailStatus, useUninvited } from '../../../api/users';
import { confirm, Notice, toast } from '../../../components/ui';

/** Clients who were moved in hear nothing until an admin says so. */
export function UninvitedNotice(): ReactNode {
  const count = useUninvited().data?.clients ?? 0;
  const canEmail = useMailStatus().data?.hasServer;
  const inviteAll = useInviteAll();
  if (count === 0 || !canEmail) return null;

  async function invite(): Promise<void> {
    const message =
      'Each gets an email with a link to sign in, and then sees their portfolio. Check their addresses and figures first.';
    if (!(await confirm({ title: `Invite ${formatCount(count, 'client')}?`, message, action: 'Send invitations' })))
      return;
    const { clients } = await inviteAll();
    toast(`${formatCount(clients, 'invitation is', 'invitations are')} on the way`);
  }
  return (
    <Notice tone="info" icon={Mail} action={{ label: 'Invite all', needsNetwork: true, onPress: invite }}>
      {`${formatCount(count, 'client has', 'clients have')} not been invited yet. To invite just one, open their account.`}
    </Notice>
  );
}
