import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function SessionQueueScreen(): ReactElement {
  return <Screen title="Sessions" />;
}
