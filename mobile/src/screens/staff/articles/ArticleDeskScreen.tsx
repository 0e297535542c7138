import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ArticleDeskScreen(): ReactElement {
  return <Screen title="Articles" />;
}
