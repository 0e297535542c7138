import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientTodosScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="To-dos" />;
}
