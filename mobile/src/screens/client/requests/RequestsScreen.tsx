import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function RequestsScreen(): ReactElement {
  return <Screen title="Service requests" />;
}
