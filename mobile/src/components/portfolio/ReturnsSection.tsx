import type { Figures } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Section } from '../ui';
import { MetricGrid } from './MetricGrid';
import { buildReturnMetrics } from './metrics/returns';
import { Footnote } from './Footnote';

export function ReturnsSection({ figures }: { figures: Figures }): ReactElement {
  return (
    <Section title="Returns" detail={figures.firstDate && `Since ${formatDate(figures.firstDate)}`}>
      <MetricGrid metrics={buildReturnMetrics(figures, useMoney())} />
      <Footnote>Select a figure to see how it is worked out.</Footnote>
    </Section>
  );
}
