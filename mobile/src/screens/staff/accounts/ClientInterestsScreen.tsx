import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientInterestsScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Interests" />;
}
