import { STAFF_ROLES } from '@shared/roles';
import type { ReactElement } from 'react';
import { useAccount } from '../../../api/accounts';
import { Loaded } from '../../../components/ui';
import { AccountForm } from './AccountForm';

export const NewClientScreen = (): ReactElement => <AccountForm title="New client" role="client" />;
export const NewStaffScreen = ({ role }: { role?: string }): ReactElement => (
  <AccountForm title="New staff member" role={STAFF_ROLES.find((known) => known === role) ?? 'advisor'} />
);
export const ClientAccountScreen = ({ clientId }: { clientId: string }): ReactElement => (
  <AccountScreen id={clientId} />
);

export function AccountScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded title="Account" query={useAccount({ params: { id } })}>
      {(account) => <AccountForm title="Account" role={account.role} account={account} />}
    </Loaded>
  );
}
