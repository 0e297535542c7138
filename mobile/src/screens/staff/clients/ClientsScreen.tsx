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
import { MailNotice } from '../users/MailNotice';
import { statePillOf } from '../users/statePill';
import { UninvitedNotice } from '../users/UninvitedNotice';
import { AdvisorTotals } from './AdvisorTotals';
import { AdminFirstSteps } from './FirstSteps';

/** An admin's list of accounts. An advisor has the book in its place. */
export function ClientsScreen(): ReactElement {
  const nav = useNav();
  const [typed, setTyped] = useState('');
  const q = useDebounced(firstCharacters(typed.trim(), LONGEST_NAME)) || undefined;
  const clients = useClients({ query: { q } }, { keepPrevious: true });
  // Remembered, because a search with no matches empties the list too.
  const [hasClients, setHasClients] = useState(false);
  if (!hasClients && clients.data?.items.length) setHasClients(true);
  const isNew = clients.data !== undefined && !hasClients;

  return (
    <ListScreen
      title="Clients"
      right={
        <Row>
          <Button small needsNetwork variant="secondary" label="Add many" onPress={() => nav.go('MoveIn')} />
          <Button small needsNetwork icon={UserPlus} label="Add client" onPress={() => nav.go('NewClient')} />
        </Row>
      }
      header={
        <>
          <MailNotice />
          <UninvitedNotice />
          {isNew && <AdminFirstSteps />}
          {!isNew && <SearchField label="Search clients" value={typed} onChange={setTyped} />}
          {hasClients && !q && <AdvisorTotals />}
        </>
      }
      query={clients}
      sections={(items) => [{ title: 'Accounts', items }]}
      renderItem={(client) => (
        <ListRow
          leading={<Avatar name={client.name} tone={client.disabled ? 'neutral' : 'accent'} />}
          title={client.name}
          subtitle={`${client.email}\nAdvised by ${client.advisorName}`}
          value={statePillOf(client)}
          onPress={() => nav.go('ClientUser', { clientId: client.id })}
        />
      )}
      empty={
        q
          ? { icon: SearchX, tone: 'neutral', title: 'No client has that name', message: 'Try a part of the name.' }
          : { icon: Users, title: 'No clients yet', message: 'They appear here as you add them.' }
      }
    />
  );
}
