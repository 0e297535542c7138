import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function RecommendationScreen(_params: { id: string }): ReactElement {
  return <Screen title="Recommendation" />;
}
