import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function NewClientScreen(): ReactElement {
  return <Screen title="New client" />;
}
