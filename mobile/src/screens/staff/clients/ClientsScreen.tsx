import { LONGEST_NAME } from '@shared/contracts/fields';
import { firstCharacters } from '@shared/format';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useClients } from '../../../api/clients';
import { Avatar, Button, ListRow, ListScreen, Row, SearchField } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { MailNotice } from '../users/MailNotice';
import { statePillOf } from '../users/statePill';
import { UninvitedNotice } from '../users/UninvitedNotice';
import { AdminFirstSteps, AdvisorFirstSteps } from './FirstSteps';

export function ClientsScreen(): ReactElement {
  const nav = useNav();
  const isAdmin = useUser().role === 'admin';
  const [typed, setTyped] = useState('');
  const q = useDebounced(firstCharacters(typed.trim(), LONGEST_NAME)) || undefined;
  const clients = useClients({ query: { q } }, { keepPrevious: true });
  // Remembered, because a search with no matches empties the list too.
  const [hasClients, setHasClients] = useState(false);
  if (!hasClients && clients.data?.items.length) setHasClients(true);
  const isNew = clients.data !== undefined && !hasClients;
  const howToAdd = isAdmin ? 'They appear here as you add them.' : 'An admin assigns clients to you.';

  return (
    <ListScreen
      title="Clients"
      right={
        isAdmin && (
          <Row>
            <Button small needsNetwork variant="secondary" label="Add many" onPress={() => nav.go('MoveIn')} />
            <Button small needsNetwork icon={UserPlus} label="Add client" onPress={() => nav.go('NewClient')} />
          </Row>
        )
      }
      header={
        <>
          {isAdmin && <MailNotice />}
          {isAdmin && <UninvitedNotice />}
          {isAdmin ? isNew && <AdminFirstSteps /> : <AdvisorFirstSteps hasClients={!isNew} />}
          {!isNew && <SearchField label="Search clients" value={typed} onChange={setTyped} />}
        </>
      }
      query={clients}
      renderItem={(client) => (
        <ListRow
          leading={<Avatar name={client.name} tone={client.disabled ? 'neutral' : 'accent'} />}
          title={client.name}
          subtitle={isAdmin ? `${client.email}\nAdvised by ${client.advisorName}` : client.email}
          value={statePillOf(client)}
          onPress={() => nav.go(isAdmin ? 'ClientUser' : 'Workspace', { clientId: client.id })}
        />
      )}
      empty={
        q
          ? { icon: SearchX, tone: 'neutral', title: 'No client has that name', message: 'Try a part of the name.' }
          : { icon: Users, title: 'No clients yet', message: howToAdd }
      }
    />
  );
}
