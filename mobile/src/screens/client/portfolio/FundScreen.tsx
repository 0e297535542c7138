import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function FundScreen(_params: { id: string; clientId?: string }): ReactElement {
  return <Screen title="Fund performance" />;
}
