import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { confirm } from '../../lib/confirm';
import { useIsOnline } from '../../store/hooks';
import { Button, Notice, Stack } from '../ui';
import { FormScope } from './useContractForm';
import type { Submission } from './useSubmit';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });

export function Fields({ submission, children }: { submission: Submission; children: ReactNode }): ReactElement {
  return (
    <FormScope value={submission}>
      <Stack gap="lg">{children}</Stack>
    </FormScope>
  );
}

interface SubmitButtonProps {
  submission: Submission;
  label: string;
  destructive?: boolean;
}

/** The submit button, under any server error that belongs to no field. */
export function SubmitButton({ submission, label, destructive }: SubmitButtonProps): ReactElement {
  const { submit, isBusy, problem } = submission;
  const isOnline = useIsOnline();
  return (
    <Stack>
      {!isOnline && <Notice icon={WifiOff}>There is no connection. You can send this once it is back.</Notice>}
      {problem !== undefined && (
        <Notice role="alert" tone="loss" icon={CircleAlert}>
          {problem}
        </Notice>
      )}
      <Button needsNetwork variant={destructive ? 'danger' : 'primary'} label={label} busy={isBusy} onPress={submit} />
    </Stack>
  );
}
