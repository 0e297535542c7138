import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function SessionsScreen(): ReactElement {
  return <Screen title="Sessions" />;
}
