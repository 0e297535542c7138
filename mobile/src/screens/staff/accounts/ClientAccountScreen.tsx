import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientAccountScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Account" />;
}
