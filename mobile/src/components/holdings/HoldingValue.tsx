import type { Holding } from '@shared/contracts/holdings';
import { formatDate } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { DoubtNotice } from '../portfolio/DoubtNotice';
import { Card, Headline, IconDisc, Money, Notice, Row, Stack, Text } from '../ui';
import { HOLDING_LOOKS } from './looks';
import { RateNotices } from './RateNotices';
import { NO_RATE } from './wording';

interface HoldingValueProps {
  holding: Holding;
  subtitle: string;
  /** Under the value. */
  note?: string;
}

/** A holding's name and what it is worth, with any reason to doubt the figure. */
export function HoldingValue({ holding, subtitle, note }: HoldingValueProps): ReactElement {
  const { type, name, currentValueInr, fund } = holding;
  const { icon, tone, valueLabel } = HOLDING_LOOKS[type];
  return (
    <>
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} size={44} />
        <Stack gap="none" grow>
          <Headline>{name}</Headline>
          <Text color="muted">{subtitle}</Text>
        </Stack>
      </Row>
      <Card>
        <Stack gap="xs">
          <Text variant="label" color="muted">
            {valueLabel}
          </Text>
          {currentValueInr === null ? (
            <Text variant="figure">{NO_RATE}</Text>
          ) : (
            <Money variant="hero" amount={currentValueInr} />
          )}
          {fund && (
            <Row wrap>
              <Money signed amount={fund.totalGainInr} />
              <Text color="muted">total gain</Text>
            </Row>
          )}
          {note !== undefined && <Text color="muted">{note}</Text>}
        </Stack>
      </Card>
      <RateNotices holdings={[holding]} />
      {fund?.valueInDoubt && <DoubtNotice name="this fund" />}
      {fund?.navStale && !fund.closed && fund.navDate !== null && (
        <Notice icon={Clock}>{`Valued at the NAV of ${formatDate(fund.navDate)}, which is over a week old.`}</Notice>
      )}
    </>
  );
}
