import { authRoutes } from '@shared/contracts/auth';
import type { ReactElement } from 'react';
import { useSetPassword } from '../../api/auth';
import { FormScreen, TextField, useContractForm } from '../../components/forms';
import { Text } from '../../components/ui';
import { useUser } from '../../store/hooks';
import { NewPasswordField } from '../auth/NewPasswordField';

export function ChangePasswordScreen(): ReactElement {
  const { hasPassword } = useUser();
  const setPassword = useSetPassword();
  const form = useContractForm(authRoutes.setPassword.body, { currentPassword: '', newPassword: '' });
  return (
    <FormScreen
      title={hasPassword ? 'Change password' : 'Set a password'}
      form={form}
      submitLabel="Save password"
      savedMessage="Password saved"
      onSubmit={setPassword}
    >
      {hasPassword && (
        <TextField
          form={form}
          name="currentPassword"
          label="Current password"
          kind="password"
          autoComplete="current-password"
        />
      )}
      <NewPasswordField form={form} />
      <Text variant="caption" color="muted">
        Saving signs you out on your other devices.
      </Text>
    </FormScreen>
  );
}
