import type { FundSummary } from '@shared/contracts/portfolio';
import { formatDate, formatPercent } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { type ColorName, space } from '../../theme';
import { Sparkline } from '../charts/Trend';
import { gainColor, Pill, Row, Swatch, Text, Touchable } from '../ui';
import { displayReturn } from './metrics/metric';
import { FundTitle } from './FundTitle';
import type { FundOrder } from './fundOrder';

interface FundRowProps {
  fund: FundSummary;
  color: ColorName;
  /** The row shows the figure that the list is sorted by. */
  order: FundOrder;
  onOpen: (id: string) => void;
}

/** Each range's response has its own copy of a fund, which differs only in figures that a row doesn't show. */
const shownPart = ({ rangeGainInr: _gain, twrPct: _return, ...shown }: FundSummary): string => JSON.stringify(shown);

const looksTheSame = (a: FundRowProps, b: FundRowProps): boolean =>
  a.color === b.color &&
  a.order === b.order &&
  a.onOpen === b.onOpen &&
  (a.fund === b.fund || shownPart(a.fund) === shownPart(b.fund));

export const FundRow = memo(function FundRow({ fund, color, order, onOpen }: FundRowProps): ReactElement {
  const money = useMoney();
  const result =
    order === 'Gain'
      ? { text: money.short(fund.totalGainInr, { signed: true }), color: gainColor(fund.totalGainInr) }
      : displayReturn(order === 'XIRR' ? fund.xirrPct : fund.absoluteReturnPct);
  const isUnused = fund.firstDate === null;

  return (
    <Touchable onPress={() => onOpen(fund.id)} style={styles.row}>
      <FundTitle name={fund.name} amount={fund.currentValueInr} />
      <Row>
        <Swatch color={color} />
        <Row grow gap="none">
          <Text variant="caption" color="muted" numberOfLines={1}>
            {isUnused ? 'No transactions yet' : fund.category}
          </Text>
          {!isUnused && (
            <Text
              variant="caption"
              color="muted"
              style={styles.share}
            >{`${fund.category ? '\u00a0· ' : ''}${formatPercent(fund.sharePct)}`}</Text>
          )}
        </Row>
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
}, looksTheSame);

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  share: { flexShrink: 0 },
  result: { minWidth: 60, flexShrink: 0 },
});
