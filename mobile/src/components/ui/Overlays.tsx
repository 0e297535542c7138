import { type ReactElement, useEffect, useId } from 'react';
import { AmountsShown } from '../../hooks/useMoney';
import { currentQuestion } from '../../lib/confirm';
import { createSignal, useSignal } from '../../lib/signal';
import { useIsLocked } from '../../store/hooks';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Row } from './Stack';
import { Text } from './Text';
import { Toast } from './Toast';

const hosts = createSignal<string[]>([]);

/**
 * Shows the toast and the confirm sheet. The app has one of these and so does each open sheet, because a phone draws
 * nothing over a modal from outside it. Only the newest shows anything, and none while the app is locked.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const isLocked = useIsLocked();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  return useSignal(hosts).at(-1) === id && !isLocked ? (
    <>
      <Toast />
      <AmountsShown>
        <ConfirmSheet />
      </AmountsShown>
    </>
  ) : null;
}

function ConfirmSheet(): ReactElement | null {
  const question = useSignal(currentQuestion);
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', destructive, respond } = question;
  return (
    <SheetFrame
      title={title}
      onClose={() => respond(false)}
      footer={
        <Row>
          <Button grow variant="secondary" label={cancel} onPress={() => respond(false)} />
          <Button grow variant={destructive ? 'danger' : 'primary'} label={action} onPress={() => respond(true)} />
        </Row>
      }
    >
      {message !== undefined && (
        <Text variant="prose" color="muted">
          {message}
        </Text>
      )}
    </SheetFrame>
  );
}
