import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import { formatCount } from '@shared/format';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { type ReactElement, useState } from 'react';
import { Donut } from '../../../components/charts/Donut';
import { AllocationList } from '../../../components/portfolio/AllocationList';
import { useHasColumns } from '../../../components/portfolio/Columns';
import { Footnote } from '../../../components/portfolio/Footnote';
import { colorOfRank } from '../../../components/portfolio/fundOrder';
import { Card, Money, Row, Screen, Segmented, Stack, Text } from '../../../components/ui';
import { frameOf } from './frame';
import { usePortfolio, useView, type ViewParams } from './view';

type Grouping = keyof PortfolioPerformance['allocation'];

const GROUPINGS = [
  { value: 'assetClass', label: 'Asset class' },
  { value: 'category', label: 'Category' },
  { value: 'fundHouse', label: 'Fund house' },
] as const;

const NOTHING_HELD = {
  icon: ChartPie,
  title: 'Nothing is held',
  message: 'This shows how your money is spread while you hold units.',
};

export function AllocationScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const [grouping, setGrouping] = useState<Grouping>('assetClass');
  const hasColumns = useHasColumns();
  const Layout = hasColumns ? Row : Stack;

  return (
    <Screen
      {...frameOf(view)}
      title="Where it is"
      query={usePortfolio(view)}
      empty={({ allocation }) => allocation.assetClass.length === 0 && NOTHING_HELD}
    >
      {({ allocation, funds, currentValueInr }) => {
        const slices = allocation[grouping];
        return (
          <>
            <Segmented label="Group by" options={GROUPINGS} value={grouping} onChange={setGrouping} />
            <Layout gap="md" align={hasColumns ? 'flex-start' : 'stretch'}>
              <Card style={{ paddingVertical: 24, minWidth: hasColumns ? 340 : 0 }}>
                <Donut
                  parts={slices.map(({ valueInr }, rank) => ({ size: Number(valueInr), color: colorOfRank(rank) }))}
                >
                  <Money short variant="heading" amount={currentValueInr} />
                  <Text variant="caption" color="muted">
                    {`in ${formatCount(slices.flatMap(({ fundIds }) => fundIds).length, 'fund')}`}
                  </Text>
                </Donut>
              </Card>
              <Stack grow={hasColumns} gap="sm">
                <AllocationList key={grouping} slices={slices} funds={funds} onOpenFund={view.openFund} />
                <Footnote>Each fund counts whole, under the heading that AMFI lists it in.</Footnote>
              </Stack>
            </Layout>
          </>
        );
      }}
    </Screen>
  );
}
