import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function RecommendationsScreen(_params: { tab?: 'pending' | 'decided' | 'actions' }): ReactElement {
  return <Screen title="Recommendations" />;
}
