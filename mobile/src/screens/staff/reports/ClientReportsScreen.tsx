import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientReportsScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Reports" />;
}
