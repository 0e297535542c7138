import type { UserProfile } from '@shared/contracts/users';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/ui';

const INVITATION_PILLS = {
  waiting: { tone: 'neutral', label: 'Not invited' },
  queued: { tone: 'info', label: 'Inviting' },
  sent: { tone: 'info', label: 'Invited' },
  failed: { tone: 'loss', label: 'Not reached' },
} as const;

/** The pill for an account that is not in ordinary use. */
export function statePillOf({
  disabled,
  invitationStatus,
}: Pick<UserProfile, 'disabled' | 'invitationStatus'>): ReactElement | undefined {
  if (disabled) return <Pill label="Disabled" />;
  return invitationStatus ? <Pill {...INVITATION_PILLS[invitationStatus]} /> : undefined;
}
