import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import type { ReactElement } from 'react';
import { space } from '../../theme';
import { SpanBar } from '../charts/SpanBar';
import { Card, Section, Text, Touchable } from '../ui';
import { FundTitle } from './FundTitle';

const SIDES = [
  { side: 'added', title: 'Added most', none: 'No fund gained in this range.', color: 'teal' },
  { side: 'cost', title: 'Lost most', none: 'No fund lost in this range.', color: 'loss' },
] as const;

interface ContributorsProps {
  contributors: PortfolioPerformance['contributors'];
  onOpenFund: (id: string) => void;
}

/** The funds that moved the portfolio most, with gains and losses drawn to one scale. */
export function Contributors({ contributors, onOpenFund }: ContributorsProps): ReactElement[] {
  const sizeOf = ({ gainInr }: { gainInr: string }): number => Math.abs(Number(gainInr));
  const largest = Math.max(...[...contributors.added, ...contributors.cost].map(sizeOf));
  return SIDES.map(({ side, title, none, color }) => (
    <Section key={side} title={title}>
      <Card style={{ paddingVertical: space.sm }}>
        {contributors[side].length === 0 && (
          <Text color="muted" style={{ paddingVertical: space.sm }}>
            {none}
          </Text>
        )}
        {contributors[side].map((fund) => (
          <Touchable key={fund.id} onPress={() => onOpenFund(fund.id)} style={{ gap: 6, paddingVertical: 10 }}>
            <FundTitle whole signed name={fund.name} amount={fund.gainInr} />
            <SpanBar from={0} size={sizeOf(fund) / largest} color={color} />
          </Touchable>
        ))}
      </Card>
    </Section>
  ));
}
