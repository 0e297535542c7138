import type { Position } from '@shared/contracts/recommendations';
import { formatPercent } from '@shared/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { navDateText } from '../navs/navDate';
import { Card, gainColor, Icon, Money, ProgressBar, Row, Section, Stack, Text } from '../ui';

interface FundPlaceProps {
  title: string;
  positions: readonly Position[] | undefined;
  onOpenFund: (holdingId: string) => void;
}

/** What the recommended fund is worth to the client now, and how much of their portfolio it is. */
export function FundPlace({ title, positions = [], onOpenFund }: FundPlaceProps): ReactElement | null {
  const [first] = positions;
  if (!first) return null;
  return (
    <Section title={title} detail={navDateText(first) || undefined}>
      {positions.map((position) => (
        <Card key={position.holdingId} onPress={() => onOpenFund(position.holdingId)}>
          <Stack gap="sm">
            <Row>
              <Row grow wrap justify="space-between" style={{ rowGap: 0 }}>
                <Money variant="subheading" amount={position.currentValueInr} />
                <Text variant="label" color={gainColor(position.totalGainInr)}>
                  <Money signed short amount={position.totalGainInr} />
                  {` (${formatPercent(position.absoluteReturnPct, { signed: true })})`}
                </Text>
              </Row>
              <Icon icon={ChevronRight} size={16} />
            </Row>
            <ProgressBar label="Share of the portfolio" value={Number(position.sharePct) / 100} />
            <Text variant="caption" color="muted">
              {`${formatPercent(position.sharePct)} of the portfolio`}
              {positions.length > 1 && position.folio !== null && ` · Folio ${position.folio}`}
            </Text>
          </Stack>
        </Card>
      ))}
    </Section>
  );
}
