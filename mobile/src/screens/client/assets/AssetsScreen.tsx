import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function AssetsScreen(_params: { type?: string }): ReactElement {
  return <Screen title="Assets" />;
}
