import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Card, ListRow, Money, Section, Text } from '../ui';

const SIDES = [
  { side: 'added', title: 'Added most', none: 'No fund gained in this range.', icon: TrendingUp, tone: 'gain' },
  { side: 'cost', title: 'Cost most', none: 'No fund lost in this range.', icon: TrendingDown, tone: 'loss' },
] as const;

interface ContributorsProps {
  contributors: PortfolioPerformance['contributors'];
  onOpenFund: (id: string) => void;
}

export function Contributors({ contributors, onOpenFund }: ContributorsProps): ReactElement[] {
  return SIDES.map(({ side, title, none, ...disc }) => (
    <Section key={side} title={title}>
      {contributors[side].length === 0 ? (
        <Card>
          <Text color="muted">{none}</Text>
        </Card>
      ) : (
        <Card layout="rows">
          {contributors[side].map(({ id, name, gainInr }) => (
            <ListRow
              key={id}
              {...disc}
              title={name}
              value={<Money signed amount={gainInr} />}
              chevron={false}
              onPress={() => onOpenFund(id)}
            />
          ))}
        </Card>
      )}
    </Section>
  ));
}
