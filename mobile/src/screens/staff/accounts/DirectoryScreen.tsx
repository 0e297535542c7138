import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function DirectoryScreen(): ReactElement {
  return <Screen title="Directory" />;
}
