import { APP_NAME } from '@shared/firm';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSignOut } from '../../api/auth';
import { BrandMark, Button, Stack } from '../../components/ui';
import { useIsPrivacyCoverShown } from '../../hooks/useIsPrivacyCoverShown';
import { useSystemBack } from '../../hooks/useSystemBack';
import { promptBiometrics } from '../../lib/biometrics';
import { useAppDispatch, useIsLocked } from '../../store/hooks';
import { lockTimedOut, unlocked } from '../../store/lock';
import { makeStyles } from '../../theme';
import { AuthPage } from './AuthPage';

/** Long enough to pick a file or look something up in another app. */
const GRACE_MS = 60_000;

/** The optional biometric lock. The app stays mounted behind it, so nothing that was typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isCovered = useIsPrivacyCoverShown();
  const isLocked = useIsLocked();
  useLockWhenLeftAlone();
  return (
    <View style={styles.fill}>
      {/* Were it flattened away while unlocked, locking would move every native screen to a new parent. */}
      <View collapsable={false} style={styles.fill} aria-hidden={isLocked || undefined}>
        {children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && !isLocked && (
        <View style={styles.cover}>
          <BrandMark size={72} />
        </View>
      )}
    </View>
  );
}

function useLockWhenLeftAlone(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') leftAt = Date.now();
      if (status === 'active' && leftAt !== undefined) {
        if (Math.abs(Date.now() - leftAt) > GRACE_MS) dispatch(lockTimedOut());
        leftAt = undefined;
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}

function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const unlock = async (): Promise<void> => {
    if (await promptBiometrics(`Unlock ${APP_NAME}`)) dispatch(unlocked());
  };
  useSystemBack(() => BackHandler.exitApp());
  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    Keyboard.dismiss();
    void askAtOnce();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <AuthPage title="Locked" lead="Use your face, fingerprint or passcode, or sign out and sign in again.">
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
