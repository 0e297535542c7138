import type { Contact } from '@shared/contracts/contacts';
import { ROLE_LABELS, STAFF_ROLES } from '@shared/roles';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useContacts } from '../../../api/contacts';
import {
  Avatar,
  IconButton,
  IconDisc,
  ListRow,
  ListScreen,
  type ListSection,
  Row,
  toast,
} from '../../../components/ui';
import { useIsSmallPhone } from '../../../theme';

function byRole(contacts: readonly Contact[]): ListSection<Contact>[] {
  const group = (assigned: boolean): ListSection<Contact>[] =>
    STAFF_ROLES.map((role) => ({
      title: assigned ? `Your ${ROLE_LABELS[role].toLowerCase()}` : `Also at the firm: ${ROLE_LABELS[role]}`,
      items: contacts.filter((contact) => contact.role === role && contact.assigned === assigned),
    }));
  return [...group(true), ...group(false)];
}

const call = (phone: string): Promise<unknown> =>
  openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() => toast(`This device can’t make calls. Dial ${phone}.`));

const write = (email: string): Promise<unknown> =>
  openURL(`mailto:${email}`).catch(() => toast(`This device has no mail app. Write to ${email}.`));

function ContactRow({ contact: { id, role, name, email, phone } }: { contact: Contact }): ReactElement {
  const face = id === role ? <IconDisc icon={Users} tone="info" /> : <Avatar name={name} />;
  return (
    <ListRow
      leading={useIsSmallPhone() ? undefined : face}
      wholeTitle
      title={name}
      subtitle={phone ? `${email}\n${phone}` : email}
      action={
        <Row gap="none">
          {phone !== null && (
            <IconButton icon={Phone} color="accent" label={`Call ${name}`} onPress={() => call(phone)} />
          )}
          <IconButton icon={Mail} color="accent" label={`Email ${name}`} onPress={() => write(email)} />
        </Row>
      }
    />
  );
}

export function ContactsScreen(): ReactElement {
  return (
    <ListScreen
      title="Contacts"
      query={useContacts()}
      sections={byRole}
      renderItem={(contact) => <ContactRow contact={contact} />}
      empty={{ icon: Users, title: 'No contacts yet' }}
    />
  );
}
