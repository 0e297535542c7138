import type { FundSummary } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import { Pill, Row, Text, Touchable } from '../ui';
import { FundTitle } from './FundTitle';
import { displayReturn } from './metrics/metric';

interface FundRowProps {
  fund: FundSummary;
  /** Its holder, and its folio where that tells it from another. */
  note: string;
  onOpen: (id: string) => void;
}

/** Each range's response has its own copy of a fund, which differs only in figures that a row doesn't show. */
const shownPart = ({ rangeGainInr: _gain, twrPct: _return, ...shown }: FundSummary): string => JSON.stringify(shown);

const looksTheSame = (a: FundRowProps, b: FundRowProps): boolean =>
  a.note === b.note && a.onOpen === b.onOpen && (a.fund === b.fund || shownPart(a.fund) === shownPart(b.fund));

/** A closed fund has no value, so it shows what it gained. */
export const FundRow = memo(function FundRow({ fund, note, onOpen }: FundRowProps): ReactElement {
  const returns =
    fund.firstDate === null ? (
      <Text variant="caption" color="muted">
        No transactions yet
      </Text>
    ) : (
      <View style={styles.returns}>
        <Return label="Gain" percent={fund.absoluteReturnPct} />
        <Return label="XIRR" percent={fund.xirrPct} />
      </View>
    );
  const amount = fund.closed ? fund.totalGainInr : fund.currentValueInr;

  return (
    <Touchable onPress={() => onOpen(fund.id)} style={styles.row}>
      <FundTitle whole name={fund.name} note={note} amount={amount} signed={fund.closed} detail={returns} />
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

const RETURN_WIDTH = 96;

function Return({ label, percent }: { label: string; percent: string | null }): ReactElement {
  const { text, color } = displayReturn(percent);
  return (
    <Row gap="xs" justify="space-between" style={{ minWidth: RETURN_WIDTH * useWindowDimensions().fontScale }}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="caption" weight="medium" color={percent === null ? 'muted' : color} tabular>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.md }, returns: { gap: 1 } });
