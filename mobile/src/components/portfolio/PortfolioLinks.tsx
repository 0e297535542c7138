/** The rows that lead from the portfolio to its other screens. */
import type { Drift } from '@shared/allocation';
import type { AllocationSlice } from '@shared/contracts/portfolio';
import Activity from 'lucide-react-native/icons/activity';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement, ReactNode } from 'react';
import { Card, ListRow, Section } from '../ui';
import { driftPoints, findWorstDrift, overOrUnder, toOneDecimal } from './drift';

function summarizeAllocation(classes: readonly AllocationSlice[], drifts: readonly Drift[]): string {
  const worst = findWorstDrift(drifts);
  if (worst) return `${worst.label} is ${driftPoints(worst)} points ${overOrUnder(worst)} target`;
  if (drifts.length > 0) return 'Close to your target';
  const largest = classes.slice(0, 2).map(({ label, sharePct }) => `${label} ${toOneDecimal(sharePct)}%`);
  return largest.join(' · ') || 'Nothing is held';
}

interface ShortcutsProps {
  classes: readonly AllocationSlice[];
  drifts: readonly Drift[];
  onOpen: (screen: 'Allocation' | 'Gains') => void;
}

/** The two that clients ask for most, straight under the chart. */
export function Shortcuts({ classes, drifts, onOpen }: ShortcutsProps): ReactElement {
  return (
    <Card layout="rows">
      <ListRow
        tone="accent"
        icon={ChartPie}
        title="Allocation"
        subtitle={summarizeAllocation(classes, drifts)}
        onPress={() => onOpen('Allocation')}
      />
      <ListRow
        tone="accent"
        icon={ReceiptText}
        title="Capital gains"
        subtitle="Short-term and long-term, by year"
        onPress={() => onOpen('Gains')}
      />
    </Card>
  );
}

const QUESTIONS = [
  { name: 'Changes', title: 'What changed?', subtitle: 'Money in, money out and gain', icon: Activity },
  { name: 'Comparison', title: 'How does it compare?', subtitle: 'Your returns beside a benchmark', icon: Scale },
  {
    name: 'Statement',
    title: 'Does it match my statement?',
    subtitle: 'Units and cost on any earlier day',
    icon: CalendarSearch,
  },
] as const;

interface LookCloserProps {
  onOpen: (screen: (typeof QUESTIONS)[number]['name']) => void;
  /** Further rows. */
  children?: ReactNode;
}

export function LookCloser({ onOpen, children }: LookCloserProps): ReactElement {
  return (
    <Section title="Look closer">
      <Card layout="rows">
        {QUESTIONS.map(({ name, ...row }) => (
          <ListRow key={name} {...row} tone="accent" onPress={() => onOpen(name)} />
        ))}
        {children}
      </Card>
    </Section>
  );
}
