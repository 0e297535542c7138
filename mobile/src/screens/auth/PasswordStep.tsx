import { authRoutes } from '@shared/contracts/auth';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSignIn } from '../../api/auth';
import { Fields, SubmitButton, TextField, useContractForm, useSubmit } from '../../components/forms';
import { Button, Notice, Stack } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { AuthPage } from './AuthPage';

interface PasswordStepProps {
  email: string;
  onUseCode: (email: string, options: { isReset: boolean }) => void;
}

export function PasswordStep({ email, onUseCode }: PasswordStepProps): ReactElement {
  const hasExpired = useAppSelector((state) => state.auth.hasExpired);
  const form = useContractForm(authRoutes.login.body, { email, password: '' });
  const submission = useSubmit(form, useSignIn().withPassword);
  const switchToCode = (isReset: boolean) => () => onUseCode(form.getValues('email'), { isReset });

  return (
    <AuthPage title="Welcome" lead="Your investments, your plan and your advisor, in one place.">
      {hasExpired && (
        <Notice role="status" icon={Clock}>
          Your session has ended. Sign in again to continue.
        </Notice>
      )}
      <Fields submission={submission}>
        <TextField
          form={form}
          name="email"
          label="Email"
          kind="email"
          autoComplete="username"
          enterKeyHint="next"
          {...(Platform.OS !== 'web' && { submitBehavior: 'submit', onSubmitEditing: () => form.setFocus('password') })}
        />
        <TextField
          form={form}
          name="password"
          label="Password"
          kind="password"
          autoComplete="current-password"
          enterKeyHint="go"
        />
      </Fields>
      <Stack gap="sm">
        <SubmitButton submission={submission} label="Sign in" />
        <Button variant="secondary" icon={Mail} label="Use a one-time code" onPress={switchToCode(false)} />
        <Button variant="link" label="Forgot password?" onPress={switchToCode(true)} />
      </Stack>
    </AuthPage>
  );
}
