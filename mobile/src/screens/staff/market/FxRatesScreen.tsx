import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function FxRatesScreen(): ReactElement {
  return <Screen title="FX rates" />;
}
