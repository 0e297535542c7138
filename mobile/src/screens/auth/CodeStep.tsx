import { authRoutes } from '@shared/contracts/auth';
import type { ReactElement } from 'react';
import { requestCode, useSignIn } from '../../api/auth';
import { Fields, SubmitButton, TextField, useContractForm, useSubmit } from '../../components/forms';
import { Button, Row, Stack, toast } from '../../components/ui';
import { fonts } from '../../theme';
import { AuthPage } from './AuthPage';

interface CodeStepProps {
  email: string;
  isReset: boolean;
  onBack: () => void;
}

export function CodeStep({ email, isReset, onBack }: CodeStepProps): ReactElement {
  const { withCode } = useSignIn();
  const form = useContractForm(authRoutes.verifyCode.body, { email, code: '' });
  const submission = useSubmit(form, (body) => withCode(body, { resetPassword: isReset }));
  const sendAgain = async (): Promise<void> => {
    await requestCode({ email });
    toast('A new code is on its way');
  };
  return (
    <AuthPage
      title="Check your email"
      lead={`If ${email} has an account, a code is on its way. It lasts 10 minutes. If none comes, ask the firm for a password.`}
    >
      <Fields submission={submission}>
        <TextField
          autoFocus
          form={form}
          name="code"
          label="Code"
          kind="integer"
          autoComplete="one-time-code"
          enterKeyHint="go"
          style={{ fontFamily: fonts.semibold, fontSize: 22, letterSpacing: 8 }}
        />
      </Fields>
      <Stack gap="sm">
        <SubmitButton submission={submission} label="Sign in" />
        <Row justify="space-between" wrap>
          <Button variant="link" label="Use another email" onPress={onBack} />
          <Button needsNetwork variant="link" label="Send a new code" onPress={sendAgain} />
        </Row>
      </Stack>
    </AuthPage>
  );
}
