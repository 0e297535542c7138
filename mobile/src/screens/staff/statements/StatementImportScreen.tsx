import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function StatementImportScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Import statement" />;
}
