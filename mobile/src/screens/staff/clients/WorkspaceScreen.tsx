import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function WorkspaceScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Client" />;
}
