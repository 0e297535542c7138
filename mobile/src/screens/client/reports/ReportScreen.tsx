import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function ReportScreen(_params: { id: string }): ReactElement {
  return <Screen title="Report" />;
}
