import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function AssetScreen(_params: { id: string }): ReactElement {
  return <Screen title="Asset" />;
}
