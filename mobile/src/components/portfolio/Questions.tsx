import type { BenchmarkComparison, PortfolioPerformance } from '@shared/contracts/portfolio';
import { formatDayMonth, formatPercent } from '@shared/format';
import Activity from 'lucide-react-native/icons/activity';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Card, ListRow, Section } from '../ui';
import { standing } from './figures/range';

export type Question = 'Changes' | 'Comparison' | 'Allocation' | 'Gains' | 'Statement';

interface QuestionsProps {
  performance: PortfolioPerformance;
  comparison: BenchmarkComparison | undefined;
  onOpen: (question: Question) => void;
}

/** What a client asks at a review, each with the start of its answer. */
export function Questions({ performance, comparison, onOpen }: QuestionsProps): ReactElement {
  const money = useMoney();
  const { dayChange, allocation, realizedGainInr } = performance;
  const signed = (amount: string): string => money.rupees(amount, { signed: true });
  const classes = allocation.assetClass.slice(0, 2).map(({ label, sharePct }) => `${label} ${formatPercent(sharePct)}`);

  return (
    <Section title="Look closer">
      <Card layout="rows">
        <ListRow
          icon={Activity}
          tone="accent"
          title="What changed?"
          subtitle={
            dayChange
              ? `${signed(dayChange.gainInr)} since ${formatDayMonth(dayChange.since)}`
              : 'Money in, money out and gain'
          }
          onPress={() => onOpen('Changes')}
        />
        <ListRow
          icon={Scale}
          tone="accent"
          title="Is it any good?"
          subtitle={
            comparison?.status === 'ready'
              ? `${standing(comparison, money)} · ${performance.range}`
              : 'Returns, and the benchmark'
          }
          onPress={() => onOpen('Comparison')}
        />
        <ListRow
          icon={ChartPie}
          tone="accent"
          title="Where is it?"
          subtitle={classes.join(' · ') || 'Nothing is held'}
          onPress={() => onOpen('Allocation')}
        />
        <ListRow
          icon={ReceiptIndianRupee}
          tone="accent"
          title="What did I book?"
          subtitle={`${signed(realizedGainInr)} realized, year by year`}
          onPress={() => onOpen('Gains')}
        />
        <ListRow
          icon={CalendarSearch}
          tone="accent"
          title="Does it match my statement?"
          subtitle="Units and cost on any earlier day"
          onPress={() => onOpen('Statement')}
        />
      </Card>
    </Section>
  );
}
