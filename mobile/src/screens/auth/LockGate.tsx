import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { useSignOut } from '../../api/auth';
import { APP_NAME, BrandMark, Button, Stack } from '../../components/ui';
import { askForOwner } from '../../lib/biometrics';
import { useAppDispatch, useIsLocked, usePreference } from '../../store/hooks';
import { leftAlone, ownerProven } from '../../store/lock';
import { makeStyles } from '../../theme';
import { AuthPage } from './AuthPage';

/** Long enough to pick a file or look something up in another app. */
const GRACE_MS = 60_000;

/** The optional biometric lock. The app stays mounted behind it, so nothing that was typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [isEnabled] = usePreference('biometricLock');
  const isAway = useIsAway() && isEnabled;
  const isLocked = useIsLocked();
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={isLocked || undefined}>
        {children}
      </View>
      {isLocked && <LockScreen />}
      {/* Keeps figures out of the app switcher's picture. */}
      {isAway && !isLocked && (
        <View style={styles.cover}>
          <BrandMark size={72} />
        </View>
      )}
    </View>
  );
}

function useIsAway(): boolean {
  const dispatch = useAppDispatch();
  const [isAway, setIsAway] = useState(false);
  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') leftAt = Date.now();
      if (status === 'active' && leftAt !== undefined) {
        if (Math.abs(Date.now() - leftAt) > GRACE_MS) dispatch(leftAlone());
        leftAt = undefined;
      }
      setIsAway(status !== 'active');
    });
    return () => subscription.remove();
  }, [dispatch]);
  return isAway;
}

function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const unlock = async (): Promise<void> => {
    if (await askForOwner(`Unlock ${APP_NAME}`)) dispatch(ownerProven());
  };
  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    Keyboard.dismiss();
    void askAtOnce();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <AuthPage title="Locked" lead="Use your face, fingerprint or passcode to continue.">
        <Stack gap="sm">
          <Button icon={LockOpen} label="Unlock" onPress={unlock} />
          <Button variant="link" label="Sign out" onPress={signOut} />
        </Stack>
      </AuthPage>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
