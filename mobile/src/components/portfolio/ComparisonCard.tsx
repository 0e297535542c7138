import type { BenchmarkComparison } from '@shared/contracts/portfolio';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useMemo } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Chart } from '../charts/Chart';
import { Card, Divider, EmptyState, Stack, Text } from '../ui';
import { benchmarkChart } from './chartData';
import { benchmarkDifference, missingBenchmark, type ReadyComparison, sinceStart } from './metrics/range';
import { HeadlineGain } from './HeadlineGain';

/** The portfolio beside the benchmark, or why they can't be compared. */
export function ComparisonCard({ comparison }: { comparison: BenchmarkComparison }): ReactElement {
  return (
    <Card>
      {comparison.status === 'ready' ? (
        <Compared comparison={comparison} />
      ) : (
        <EmptyState icon={Scale} tone="neutral" {...missingBenchmark(comparison)} />
      )}
    </Card>
  );
}

function Compared({ comparison }: { comparison: ReadyComparison }): ReactElement {
  const money = useMoney();
  const chart = useMemo(() => benchmarkChart(comparison, money), [comparison, money]);
  return (
    <Stack>
      <HeadlineGain metric={benchmarkDifference(comparison, money)} />
      <Text variant="caption" color="muted">
        {`The benchmark is your own payments, on the same days, in ${comparison.scheme.name} ${sinceStart(comparison)}.`}
      </Text>
      <Divider />
      {chart && <Chart data={chart} />}
    </Stack>
  );
}
