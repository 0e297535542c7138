import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function AdviceOverviewScreen(): ReactElement {
  return <Screen title="Advice" />;
}
