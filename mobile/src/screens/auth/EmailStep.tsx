import { authRoutes } from '@shared/contracts/auth';
import type { ReactElement } from 'react';
import { requestCode } from '../../api/auth';
import { Fields, SubmitButton, TextField, useContractForm, useSubmit } from '../../components/forms';
import { Button, Row, Stack } from '../../components/ui';
import { AuthPage } from './AuthPage';

interface EmailStepProps {
  email: string;
  isReset: boolean;
  onSent: (email: string) => void;
  onBack: (email: string) => void;
}

export function EmailStep({ email, isReset, onSent, onBack }: EmailStepProps): ReactElement {
  const form = useContractForm(authRoutes.requestCode.body, { email });
  const submission = useSubmit(form, async (body) => {
    await requestCode(body);
    onSent(body.email);
  });
  // A phone's browser may reload this page while the user is away reading the code.
  const skipSending = form.handleSubmit((body) => onSent(body.email));
  return (
    <AuthPage
      title={isReset ? 'Reset your password' : 'Get a code'}
      lead={
        isReset
          ? 'We’ll email you a code, and then you can choose a new password.'
          : 'We’ll email you a code to sign in with. If you were just invited, start here.'
      }
    >
      <Fields submission={submission}>
        <TextField
          autoFocus
          form={form}
          name="email"
          label="Email"
          kind="email"
          autoComplete="username"
          enterKeyHint="go"
        />
      </Fields>
      <Stack gap="sm">
        <SubmitButton submission={submission} label="Send code" />
        <Row justify="space-between" wrap>
          <Button variant="link" label="Use my password" onPress={() => onBack(form.getValues('email'))} />
          <Button variant="link" label="I have one already" onPress={() => skipSending()} />
        </Row>
      </Stack>
    </AuthPage>
  );
}
