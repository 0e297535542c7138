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
import { summarizeComparison } from './metrics/range';

const QUESTIONS = [
  { name: 'Changes', title: 'What changed?', icon: Activity },
  { name: 'Comparison', title: 'How does it compare?', icon: Scale },
  { name: 'Allocation', title: 'How is it spread?', icon: ChartPie },
  { name: 'Gains', title: 'What gains have I taken?', icon: ReceiptIndianRupee },
  { name: 'Statement', title: 'Does it match my statement?', icon: CalendarSearch },
] as const;
type Question = (typeof QUESTIONS)[number]['name'];

interface QuestionsProps {
  performance: PortfolioPerformance;
  comparison: BenchmarkComparison | undefined;
  onOpen: (question: Question) => void;
}

/** Links to the detail screens, each worded as a client's question with a one-line summary. */
export function Questions({ performance, comparison, onOpen }: QuestionsProps): ReactElement {
  const money = useMoney();
  const { dayChange, allocation } = performance;
  const signed = (amount: string): string => money.rupees(amount, { signed: true });
  const classes = allocation.assetClass.slice(0, 2).map(({ label, sharePct }) => `${label} ${formatPercent(sharePct)}`);
  const answers: Record<Question, string> = {
    Changes: dayChange
      ? `${signed(dayChange.gainInr)} since ${formatDayMonth(dayChange.since)}`
      : 'Money in, money out and gain',
    Comparison:
      comparison?.status === 'ready'
        ? `${summarizeComparison(comparison, money)} · ${performance.range}`
        : 'Returns, and the benchmark',
    Allocation: classes.join(' · ') || 'Nothing is held',
    Gains: 'Capital gains and dividends, for tax time',
    Statement: 'Units and cost on any earlier day',
  };

  return (
    <Section title="Look closer">
      <Card layout="rows">
        {QUESTIONS.map(({ name, ...row }) => (
          <ListRow key={name} {...row} tone="accent" subtitle={answers[name]} onPress={() => onOpen(name)} />
        ))}
      </Card>
    </Section>
  );
}
