import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';

export function BenchmarkScreen(): ReactElement {
  return <Screen title="Benchmark" />;
}
