import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function BoardScreen(): ReactElement {
  return <Screen title="Action board" />;
}
