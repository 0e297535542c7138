import { STAFF_ROLES } from '@shared/roles';
import type { ReactElement } from 'react';
import { useUserById } from '../../../api/users';
import { Loaded } from '../../../components/ui';
import { UserForm } from './UserForm';

export const NewClientScreen = (): ReactElement => <UserForm title="New client" role="client" />;
export const NewStaffScreen = ({ role }: { role?: string }): ReactElement => (
  <UserForm title="New staff member" role={STAFF_ROLES.find((known) => known === role) ?? 'advisor'} />
);
export const ClientUserScreen = ({ clientId }: { clientId: string }): ReactElement => <UserScreen id={clientId} />;

export function UserScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded title="Account" query={useUserById({ params: { id } })}>
      {(user) => <UserForm title="Account" role={user.role} user={user} />}
    </Loaded>
  );
}
