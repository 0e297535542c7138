import { authRoutes, type PasswordChange } from '@shared/contracts/auth';
import { type ReactElement, useState } from 'react';
import { requestCode, useSetPassword, useSettlePassword } from '../../api/auth';
import { Fields, SubmitButton, TextField, useContractForm, useSubmit } from '../../components/forms';
import { Button, Notice, Row, Stack, toast } from '../../components/ui';
import { ApiError, failureOf } from '../../lib/errors';
import { useUser } from '../../store/hooks';
import { AuthPage } from './AuthPage';
import { NewPasswordField } from './NewPasswordField';

/** Follows a one-time code, for someone who is new or has forgotten their password. */
export function ChoosePasswordScreen(): ReactElement {
  const { email } = useUser();
  const setPassword = useSetPassword();
  const settle = useSettlePassword();
  const [needsCode, setNeedsCode] = useState(false);
  const form = useContractForm(authRoutes.setPassword.body, { newPassword: '', code: '' });

  async function save(body: PasswordChange): Promise<void> {
    if (needsCode && !body.code) {
      const message = 'Enter the code.';
      throw new ApiError({ status: 422, message, fields: { code: message } });
    }
    try {
      await setPassword(body);
    } catch (error) {
      // The code that let them in has grown too old to stand for the password that they have forgotten.
      if (!failureOf(error).fields?.currentPassword) throw error;
      await requestCode({ email });
      setNeedsCode(true);
    }
  }
  async function sendAgain(): Promise<void> {
    await requestCode({ email });
    toast('A new code is on its way');
  }

  const submission = useSubmit(form, save);
  return (
    <AuthPage title="Choose a password" lead={`Next time, sign in with it as ${email}.`}>
      <Fields submission={submission}>
        <NewPasswordField form={form} />
        {needsCode && (
          <>
            <Notice tone="info" role="status">
              Some time has passed, so we have emailed you a new code. Enter it to save your password.
            </Notice>
            <TextField autoFocus form={form} name="code" label="Code" kind="integer" autoComplete="one-time-code" />
          </>
        )}
      </Fields>
      <Stack gap="sm">
        <SubmitButton submission={submission} label="Save password" />
        <Row justify={needsCode ? 'space-between' : 'center'} wrap>
          <Button variant="link" label="Not now" onPress={() => settle()} />
          {needsCode && <Button needsNetwork variant="link" label="Send a new code" onPress={sendAgain} />}
        </Row>
      </Stack>
    </AuthPage>
  );
}
