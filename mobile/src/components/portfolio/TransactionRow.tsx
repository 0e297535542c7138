import type { ValuedTransaction } from '@shared/contracts/portfolio';
import { formatDate, formatNav } from '@shared/format';
import { transactionName } from '@shared/ledger';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space, type Tone, useIsSmallPhone } from '../../theme';
import { IconDisc, type IconType, Money, Row, Stack, Text } from '../ui';
import { isZero } from './metrics/metric';

function discOf({ kind, origin, reversedOn }: ValuedTransaction): { icon: IconType; tone: Tone } {
  if (reversedOn) return { icon: Undo, tone: 'neutral' };
  if (kind === 'dividend') return { icon: Coins, tone: 'gain' };
  const tone = kind === 'buy' ? 'info' : 'neutral';
  if (origin === 'switch' || origin === 'transfer') return { icon: ArrowLeftRight, tone };
  return { icon: kind === 'sell' ? Minus : origin === 'sip' ? Repeat : Plus, tone };
}

/** Muted words at the left, and a figure or more words at the right. */
function Line({ label, children }: { label: string; children?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" wrap style={styles.line}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="caption" color="muted" tabular>
        {children}
      </Text>
    </Row>
  );
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: ValuedTransaction;
}): ReactElement {
  const money = useMoney();
  const { kind, date, units, nav, counterpart, reversedOn, realizedGainInr, carriedCostInr, runningUnits } =
    transaction;
  const isSmallPhone = useIsSmallPhone();
  const movesUnits = kind !== 'dividend';
  return (
    <Row gap="md" style={styles.row}>
      {!isSmallPhone && <IconDisc {...discOf(transaction)} />}
      <Stack grow style={styles.lines}>
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="strong">{transactionName(transaction)}</Text>
          <Money
            amount={carriedCostInr ?? transaction.amountInr}
            {...(reversedOn && { color: 'muted', style: styles.cancelled })}
          />
        </Row>
        <Line label={formatDate(date)}>
          {movesUnits &&
            `${money.units(units)} units${isZero(nav) || carriedCostInr !== null ? '' : ` at ${formatNav(nav)}`}`}
        </Line>
        {counterpart && <Line label={`${kind === 'buy' ? 'From' : 'To'} ${counterpart.name}`} />}
        {carriedCostInr !== null && <Line label="Moved at cost, with no gain realized" />}
        {realizedGainInr !== null && (
          <Line label="Realized gain">
            <Money signed amount={realizedGainInr} />
          </Line>
        )}
        {reversedOn ? (
          <Line label={`Reversed on ${formatDate(reversedOn)}, and not counted`} />
        ) : (
          movesUnits && <Line label="Balance">{`${money.units(runningUnits)} units`}</Line>
        )}
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  lines: { gap: 2 },
  line: { rowGap: 0 },
  cancelled: { textDecorationLine: 'line-through' },
});
