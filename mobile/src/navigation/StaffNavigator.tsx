import type { Role } from '@shared/roles';
import type { ReactElement } from 'react';
import { RoleNavigator } from './RoleNavigator';
import { STAFF_TABS } from './staff';

export default function StaffNavigator({ role }: { role: Exclude<Role, 'client'> }): ReactElement {
  return <RoleNavigator tabs={STAFF_TABS[role]} />;
}
