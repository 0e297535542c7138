import { authRoutes } from '@shared/contracts/auth';
import type { ReactElement } from 'react';
import { useSetPassword } from '../../api/auth';
import { Fields, SubmitButton, useContractForm, useSubmit } from '../../components/forms';
import { Button, Stack } from '../../components/ui';
import { passwordSettled } from '../../store/auth';
import { useAppDispatch, useUser } from '../../store/hooks';
import { AuthPage } from './AuthPage';
import { NewPasswordField } from './NewPasswordField';

/** Follows a one-time code, for someone who is new or has forgotten their password. */
export function ChoosePasswordScreen(): ReactElement {
  const { email } = useUser();
  const dispatch = useAppDispatch();
  const form = useContractForm(authRoutes.setPassword.body, { newPassword: '' });
  const submission = useSubmit(form, useSetPassword());
  return (
    <AuthPage title="Choose a password" lead={`Next time, sign in with it as ${email}.`}>
      <Fields submission={submission}>
        <NewPasswordField form={form} />
      </Fields>
      <Stack gap="sm">
        <SubmitButton submission={submission} label="Save password" />
        <Button variant="link" label="Not now" onPress={() => dispatch(passwordSettled())} />
      </Stack>
    </AuthPage>
  );
}
