import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function BackupsScreen(): ReactElement {
  return <Screen title="Backups" />;
}
