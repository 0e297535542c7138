import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { type ReactElement, useState } from 'react';
import { DEFAULT_RANGE, usePerformance } from '../../../api/portfolio';
import { AllocationCard } from '../../../components/portfolio/AllocationCard';
import { useHasColumns } from '../../../components/portfolio/Columns';
import { Footnote } from '../../../components/portfolio/Footnote';
import type { Grouping } from '../../../components/portfolio/slices';
import { Row, Screen, Section, Segmented, Stack } from '../../../components/ui';
import type { Query } from '../../../lib/query';
import { frameOf } from './frame';
import { type PortfolioView, useView, type ViewParams } from './useView';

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

export const findNothingHeld = ({ allocation }: PortfolioPerformance): typeof NOTHING_HELD | false =>
  allocation.assetClass.length === 0 && NOTHING_HELD;

/** Every range has the same allocation, so this asks for the one that is already loaded. */
export const useHeldFunds = (view: PortfolioView): Query<PortfolioPerformance> =>
  usePerformance({ query: { ...view.query, range: DEFAULT_RANGE } });

export function BreakdownScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  return (
    <Screen {...frameOf(view)} title="How it is spread" query={useHeldFunds(view)} empty={findNothingHeld}>
      {(performance) => <Breakdown performance={performance} view={view} startsBy="category" />}
    </Screen>
  );
}

interface BreakdownProps {
  performance: PortfolioPerformance;
  view: PortfolioView;
  startsBy: Grouping;
}

export function Breakdown({ performance, view, startsBy }: BreakdownProps): ReactElement {
  const [chosen, setChosen] = useState(startsBy);
  const cardFor = (grouping: Grouping): ReactElement => (
    <AllocationCard key={grouping} performance={performance} grouping={grouping} onOpenFund={view.openFund} />
  );
  return (
    <>
      {useHasColumns() ? (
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
}
