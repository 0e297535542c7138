import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ActionScreen(_params: { id: string }): ReactElement {
  return <Screen title="Action" />;
}
