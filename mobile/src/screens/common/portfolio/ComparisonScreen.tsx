import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { useComparison, usePerformance } from '../../../api/portfolio';
import { Columns } from '../../../components/portfolio/Columns';
import { ComparisonCard } from '../../../components/portfolio/ComparisonCard';
import { MetricGrid } from '../../../components/portfolio/MetricGrid';
import { buildBenchmarkMetrics, timeWeightedReturn } from '../../../components/portfolio/metrics/range';
import { xirr } from '../../../components/portfolio/metrics/returns';
import { Footnote } from '../../../components/portfolio/Footnote';
import { RangeControl } from '../../../components/portfolio/RangeControl';
import { Button, Screen, Section } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { combineQueries } from '../../../lib/query';
import { useNav } from '../../../routing';
import { frameOf } from './frame';
import { useRanges, useView, type ViewParams } from './useView';

export function ComparisonScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const { clientId } = params;
  const nav = useNav();
  const money = useMoney();
  const query = useRanges(view, function useRange(start, options) {
    const request = start === skip ? skip : { query: { ...view.query, ...start } };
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
              <RangeControl performance={performance} chooser={query.chooser} />
              <ComparisonCard comparison={comparison} />
            </>
          }
          side={
            <>
              <Section title="Your returns">
                <MetricGrid
                  metrics={[timeWeightedReturn(performance), { ...xirr(performance), note: 'A year, since the start' }]}
                />
                <Footnote>
                  Time-weighted return judges the funds alone. XIRR also counts when you put money in.
                </Footnote>
              </Section>
              {comparison.status === 'ready' && (
                <Section title="The benchmark">
                  <MetricGrid metrics={buildBenchmarkMetrics(comparison, money)} />
                </Section>
              )}
              {clientId && (
                <Button
                  variant="secondary"
                  label="Choose this client’s benchmark"
                  onPress={() => nav.go('ClientBenchmark', { clientId })}
                />
              )}
            </>
          }
        />
      )}
    </Screen>
  );
}
