import { type ReactElement, useState } from 'react';
import { useSystemBack } from '../../hooks/useSystemBack';
import { currentLink } from '../../lib/location';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { PasswordStep } from './PasswordStep';

/** Where the invitation email's link points. */
const INVITATION_PATH = 'sign-in/code';

/** Signing in has no URLs of its own, so the link that the user came by is still there when it is done. */
export function SignInScreen(): ReactElement {
  const [step, setStep] = useState<'password' | 'email' | 'code'>(() =>
    currentLink()?.includes(INVITATION_PATH) ? 'email' : 'password',
  );
  const [email, setEmail] = useState('');
  const [isReset, setIsReset] = useState(false);
  useSystemBack(step !== 'password' && (() => setStep(step === 'code' ? 'email' : 'password')));

  const moveTo = (next: typeof step) => (typed: string) => {
    setEmail(typed);
    setStep(next);
  };

  if (step === 'code') return <CodeStep email={email} isReset={isReset} onBack={() => setStep('email')} />;
  if (step === 'email')
    return <EmailStep email={email} isReset={isReset} onSent={moveTo('code')} onBack={moveTo('password')} />;
  return (
    <PasswordStep
      email={email}
      onUseCode={(typed, options) => {
        setIsReset(options.isReset);
        moveTo('email')(typed);
      }}
    />
  );
}
