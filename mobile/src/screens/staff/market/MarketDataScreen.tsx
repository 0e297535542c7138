import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function MarketDataScreen(): ReactElement {
  return <Screen title="Market data" />;
}
