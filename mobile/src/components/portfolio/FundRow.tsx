import type { FundSummary } from '@shared/contracts/portfolio';
import { formatDate, formatPercent } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { type ColorName, space } from '../../theme';
import { Sparkline } from '../charts/Trend';
import { gainColor, Money, Pill, Row, Swatch, Text, Touchable } from '../ui';
import { asReturn } from './figures/figure';
import type { FundOrder } from './fundOrder';

interface FundRowProps {
  fund: FundSummary;
  color: ColorName;
  /** The row shows the figure that the list is sorted by. */
  order: FundOrder;
  onPress: () => void;
}

export function FundRow({ fund, color, order, onPress }: FundRowProps): ReactElement {
  const money = useMoney();
  const result =
    order === 'Gain'
      ? { text: money.short(fund.totalGainInr, { signed: true }), color: gainColor(fund.totalGainInr) }
      : asReturn(order === 'XIRR' ? fund.xirrPct : fund.absoluteReturnPct);
  const share = fund.firstDate === null ? 'No transactions yet' : fund.sharePct && formatPercent(fund.sharePct);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row align="flex-start" justify="space-between" gap="md">
        <Text variant="strong" numberOfLines={3}>
          {fund.name}
        </Text>
        <Money amount={fund.currentValueInr} />
      </Row>
      <Row>
        <Swatch color={color} />
        <Text variant="caption" color="muted" style={styles.category}>
          {[fund.category, share].filter(Boolean).join(' · ')}
        </Text>
        {fund.navTrend.length > 1 && <Sparkline values={fund.navTrend} />}
        <Text variant="label" weight="semibold" color={result.color} align="right" tabular style={styles.result}>
          {result.text}
        </Text>
      </Row>
      {fund.navStale && (
        <Row>
          <Pill
            tone="accent"
            icon={Clock}
            label={fund.navDate ? `Old NAV · ${formatDate(fund.navDate)}` : 'No NAV yet'}
          />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  category: { flex: 1 },
  result: { minWidth: 60, flexShrink: 0 },
});
