import type { UserProfile } from '@shared/contracts/users';
import type { ReactElement } from 'react';
import { useUpdateUser } from '../../../api/users';
import { Button, confirm, toast } from '../../../components/ui';

const EFFECT = 'They are signed out at once and can’t sign in again until you enable the account. Their records stay.';

export function DisableButton({
  user: { id, name, disabled },
  warning,
}: {
  user: UserProfile;
  warning?: string;
}): ReactElement {
  const update = useUpdateUser();

  async function toggle(): Promise<void> {
    const message = warning ? `${warning}\n\n${EFFECT}` : EFFECT;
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
