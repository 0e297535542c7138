import type { ReactElement } from 'react';
import { ChoosePasswordScreen } from '../screens/auth/ChoosePasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { CLIENT_TABS } from './client';
import { RoleNavigator } from './RoleNavigator';
import { STAFF_TABS } from './staff';

export function Root(): ReactElement {
  const { session, isChoosingPassword } = useAppSelector((state) => state.auth);
  if (!session) return <SignInScreen />;
  if (isChoosingPassword) return <ChoosePasswordScreen />;
  const { role } = session.user;
  return <RoleNavigator key={`${session.id} ${role}`} tabs={role === 'client' ? CLIENT_TABS : STAFF_TABS[role]} />;
}
