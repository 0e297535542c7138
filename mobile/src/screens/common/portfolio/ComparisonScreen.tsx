import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { useComparison, usePerformance } from '../../../api/portfolio';
import { Columns } from '../../../components/portfolio/Columns';
import { ComparisonCard } from '../../../components/portfolio/ComparisonCard';
import { MetricGrid } from '../../../components/portfolio/MetricGrid';
import { buildBenchmarkMetrics, timeWeightedReturn } from '../../../components/portfolio/metrics/range';
import { xirr } from '../../../components/portfolio/metrics/returns';
import { Footnote } from '../../../components/portfolio/Footnote';
import { RangeControl } from '../../../components/portfolio/RangeControl';
import { Screen, Section } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { combineQueries } from '../../../lib/query';
import { frameOf } from './frame';
import { useEveryRange, useView, type ViewParams } from './useView';

export function ComparisonScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const money = useMoney();
  const query = useEveryRange(view, function useRange(range, options) {
    const request = { query: { ...view.query, range } };
    return combineQueries({
      performance: usePerformance(request, options),
      comparison: useComparison(request, options),
    });
  });

  return (
    <Screen {...frameOf(view)} title="Comparison" query={query}>
      {({ performance, comparison }) => (
        <Columns
          main={
            <>
              <RangeControl performance={performance} onChange={view.setRange} />
              <ComparisonCard comparison={comparison} />
            </>
          }
          side={
            <>
              <Section title="Your returns">
                <MetricGrid
                  metrics={[
                    timeWeightedReturn(performance),
                    { ...xirr(performance), ...(performance.xirrPct && { note: 'Annualized return' }) },
                  ]}
                />
                <Footnote>
                  Time-weighted return judges the funds alone. XIRR also counts when you put money in.
                </Footnote>
              </Section>
              {comparison.status === 'ready' && (
                <Section title="The benchmark" detail={`Since ${formatDate(comparison.start)}`}>
                  <MetricGrid metrics={buildBenchmarkMetrics(comparison, money)} />
                </Section>
              )}
            </>
          }
        />
      )}
    </Screen>
  );
}
