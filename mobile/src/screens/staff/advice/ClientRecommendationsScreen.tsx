import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ClientRecommendationsScreen(_params: { clientId: string }): ReactElement {
  return <Screen title="Recommendations" />;
}
