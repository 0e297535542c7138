import { type ReactElement, Suspense } from 'react';
import { ChoosePasswordScreen } from '../screens/auth/ChoosePasswordScreen';
import { LockGate } from '../screens/auth/LockGate';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { CLIENT_TABS, type ClientScreens } from './client';
import { RoleNavigator } from './RoleNavigator';
import type { StaffScreens } from './staff';
import { StaffApp } from './StaffApp';

declare module '../routing/useNav' {
  interface ScreenRegistry {
    screens: ClientScreens & StaffScreens;
  }
}

export function Root(): ReactElement {
  const signIn = useAppSelector((state) => state.auth.signIn);
  if (!signIn) return <SignInScreen />;
  if (signIn.isChoosingPassword) return <ChoosePasswordScreen />;
  const { role } = signIn.user;
  return (
    <LockGate key={`${signIn.id} ${role}`}>
      <Suspense>{role === 'client' ? <RoleNavigator tabs={CLIENT_TABS} /> : <StaffApp role={role} />}</Suspense>
    </LockGate>
  );
}
