import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function TodosScreen(): ReactElement {
  return <Screen title="To-dos" />;
}
