import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ContactsScreen(): ReactElement {
  return <Screen title="Contacts" />;
}
