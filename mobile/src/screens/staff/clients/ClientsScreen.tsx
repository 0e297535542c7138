import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientsScreen(): ReactElement {
  return <Screen title="Clients" />;
}
