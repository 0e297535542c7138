import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function RequestQueueScreen(): ReactElement {
  return <Screen title="Requests" />;
}
