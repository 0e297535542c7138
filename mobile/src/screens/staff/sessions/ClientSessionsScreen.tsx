import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientSessionsScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Sessions" />;
}
