import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function PortfolioScreen(_params: { clientId?: string }): ReactElement {
  return <Screen title="Portfolio" />;
}
