import type { BenchmarkComparison } from '@shared/contracts/portfolio';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useMemo, useState } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../theme';
import { Chart } from '../charts/Chart';
import { Button, Card, Divider, EmptyState, FundName, Row, Stack, Text } from '../ui';
import { benchmarkChart, differenceChart, wouldCoincide } from './chartData';
import { HeadlineGain } from './HeadlineGain';
import { benchmarkDifference, missingBenchmark, type ReadyComparison, sinceStart } from './metrics/range';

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
  const [chosen, setChosen] = useState<boolean>();
  const showsDifference = chosen ?? wouldCoincide(comparison);
  const chart = useMemo(
    () => (showsDifference ? differenceChart : benchmarkChart)(comparison, money),
    [showsDifference, comparison, money],
  );
  return (
    <Stack>
      <HeadlineGain metric={benchmarkDifference(comparison, money)} />
      <Stack gap="xs">
        <Text variant="caption" color="muted">
          {`The benchmark is your own payments ${sinceStart(comparison)}, on the same days, in`}
        </Text>
        <FundName name={comparison.scheme.name} variant="label" />
      </Stack>
      <Stack gap="xs">
        <Divider />
        {chart && <Chart data={chart} />}
        <Row justify="flex-end" style={{ marginVertical: -space.md }}>
          <Button
            small
            repeatable
            variant="link"
            icon={ArrowLeftRight}
            label={showsDifference ? 'Chart both values' : 'Chart the difference'}
            onPress={() => setChosen(!showsDifference)}
          />
        </Row>
      </Stack>
    </Stack>
  );
}
