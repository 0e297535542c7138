import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { type ReactElement, useState } from 'react';
import { AllocationCard } from '../../../components/portfolio/AllocationCard';
import { useHasColumns } from '../../../components/portfolio/Columns';
import { Footnote } from '../../../components/portfolio/Footnote';
import { Row, Screen, Section, Segmented, Stack } from '../../../components/ui';
import { frameOf } from './frame';
import { usePortfolio, useView, type ViewParams } from './useView';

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
  const [chosen, setChosen] = useState<Grouping>('assetClass');
  const hasColumns = useHasColumns();

  return (
    <Screen
      {...frameOf(view)}
      title="Allocation"
      query={usePortfolio(view)}
      empty={({ allocation }) => allocation.assetClass.length === 0 && NOTHING_HELD}
    >
      {({ allocation, funds, currentValueInr }) => {
        const cardFor = (grouping: Grouping): ReactElement => (
          <AllocationCard
            key={grouping}
            slices={allocation[grouping]}
            totalInr={currentValueInr}
            funds={funds}
            onOpenFund={view.openFund}
          />
        );
        return (
          <>
            {hasColumns ? (
              <Row align="flex-start" gap="lg">
                {GROUPINGS.map(({ value, label }) => (
                  <Stack key={value} grow>
                    <Section title={label}>{cardFor(value)}</Section>
                  </Stack>
                ))}
              </Row>
            ) : (
              <>
                <Segmented label="Group by" options={GROUPINGS} value={chosen} onChange={setChosen} />
                {cardFor(chosen)}
              </>
            )}
            <Footnote>Each fund is counted in full under one heading, as AMFI lists it.</Footnote>
          </>
        );
      }}
    </Screen>
  );
}
