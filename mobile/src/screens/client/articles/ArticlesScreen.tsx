import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ArticlesScreen(): ReactElement {
  return <Screen title="Articles" />;
}
