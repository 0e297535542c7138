import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactElement, useEffect, useState } from 'react';
import { SwitchRow } from '../../components/ui';
import { promptBiometrics, hasBiometrics } from '../../lib/biometrics';
import { useAppDispatch, usePreference } from '../../store/hooks';
import { unlocked } from '../../store/lock';

/** The switch for the biometric lock, or null on a device that can't offer one. */
export function useLockSetting(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isEnabled, setIsEnabled] = usePreference('biometricLock');
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => void hasBiometrics().then(setIsAvailable), []);

  async function change(turnOn: boolean): Promise<void> {
    if (turnOn && !(await promptBiometrics('Turn on the lock'))) return;
    dispatch(unlocked());
    setIsEnabled(turnOn);
  }

  return isAvailable || isEnabled ? (
    <SwitchRow
      icon={Fingerprint}
      label="Lock the app"
      hint="Open it with your face or fingerprint"
      value={isEnabled}
      onChange={change}
    />
  ) : null;
}
