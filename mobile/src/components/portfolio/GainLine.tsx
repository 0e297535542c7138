import { formatPercent } from '@shared/format';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { Money, Pill, Row, Text } from '../ui';
import { isNegative, isZero } from './metrics/metric';

export function ReturnPill({ percent }: { percent: string | null }): ReactElement | null {
  if (percent === null) return null;
  const label = formatPercent(percent);
  if (isZero(percent)) return <Pill label={label} />;
  return isNegative(percent) ? (
    <Pill label={label} tone="loss" icon={ArrowDownRight} />
  ) : (
    <Pill label={label} tone="gain" icon={ArrowUpRight} />
  );
}

/** The total gain and its percentage, as they stand under a value. */
export function GainLine(props: { totalGainInr: string; absoluteReturnPct: string | null }): ReactElement {
  return (
    <Row wrap style={{ columnGap: 6, rowGap: 2 }}>
      <Money signed amount={props.totalGainInr} variant="prose" weight="semibold" />
      <ReturnPill percent={props.absoluteReturnPct} />
      <Text variant="label" color="muted">
        {isNegative(props.totalGainInr) ? 'total loss' : 'total gain'}
      </Text>
    </Row>
  );
}
