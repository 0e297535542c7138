import type { UserProfile } from '@shared/contracts/users';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useInviteUser } from '../../../api/users';
import { Notice, toast } from '../../../components/ui';

/** Where an account's invitation stands, with a way to send it. */
export function InvitationNotice({ user }: { user: UserProfile }): ReactNode {
  const { id, name, email, invitationStatus: status, invitationError } = user;
  const invite = useInviteUser();
  if (!status) return null;

  async function send(): Promise<void> {
    await invite({ params: { id } });
    toast(`An invitation is on its way to ${email}`);
  }
  const message = {
    waiting: `${name} has not been invited yet.`,
    queued: `An invitation is on its way to ${email}.`,
    sent: `${name} is invited, and has not chosen a password yet.`,
    failed: `The invitation to ${name} did not reach ${email}. ${invitationError ?? ''}`.trim(),
  }[status];
  const action = { label: status === 'waiting' ? 'Invite' : 'Resend', onPress: send, needsNetwork: true };
  return (
    <Notice
      tone={status === 'failed' ? 'loss' : 'info'}
      icon={status === 'failed' ? MailX : Mail}
      action={status === 'queued' ? undefined : action}
    >
      {message}
    </Notice>
  );
}
