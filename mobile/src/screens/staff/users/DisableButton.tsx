import type { UserProfile } from '@shared/contracts/users';
import type { ReactElement } from 'react';
import { useUpdateUser } from '../../../api/users';
import { Button, confirm, toast } from '../../../components/ui';

export function DisableButton({ user: { id, name, disabled } }: { user: UserProfile }): ReactElement {
  const update = useUpdateUser();

  async function toggle(): Promise<void> {
    const message =
      'They are signed out at once and can’t sign in again until you enable the account. Their records stay.';
    if (!disabled && !(await confirm({ title: `Disable ${name}?`, message, action: 'Disable', destructive: true })))
      return;
    await update({ params: { id }, body: { disabled: !disabled } });
    toast(disabled ? 'Account enabled' : 'Account disabled');
  }

  return (
    <Button
      needsNetwork
      variant={disabled ? 'secondary' : 'danger'}
      label={disabled ? 'Enable account' : 'Disable account'}
      onPress={toggle}
    />
  );
}
