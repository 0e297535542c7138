/** The board as a table: two short lines to a cell, so that a dozen orders fit on a desk's screen. */
import { ACTION_LABELS, isOpen, isOverdue, isTradeMissing } from '@shared/actions';
import type { Action } from '@shared/contracts/actions';
import { today } from '@shared/dates';
import { NO_FIGURE } from '@shared/format';
import { describeInstrument, orderLabel, PER_PERIOD } from '@shared/orders';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { type ColorName, makeStyles, radius, space, TONES } from '../../theme';
import { iconOfAdvice } from '../orders/icons';
import { ACTION_TONES } from '../recommendations/actionStatus';
import { ageOf, shortDay } from '../recommendations/wording';
import { type Column, Icon, Row, Text, Touchable } from '../ui';
import { OrderFunds } from './OrderFunds';
import { SEEN_IN } from './wording';

function Aside({ children, color = 'muted' }: { children: ReactNode; color?: ColorName }): ReactNode {
  if (!children) return null;
  return (
    <Text variant="caption" color={color} numberOfLines={1}>
      {children}
    </Text>
  );
}

function ClientCell({ action: { clientName, order } }: { action: Action }): ReactElement {
  const holder = order?.holderName !== clientName && order?.holderName;
  return (
    <>
      <Text variant="label" weight="semibold" numberOfLines={holder ? 1 : 2}>
        {clientName}
      </Text>
      <Aside>{holder}</Aside>
    </>
  );
}

function OrderCell({ action }: { action: Action }): ReactElement {
  const { order } = action;
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Row style={styles.kind}>
        <Icon icon={iconOfAdvice(order)} size={16} />
        <Text variant="label">{order ? orderLabel(order) : 'Advice'}</Text>
      </Row>
      <View style={styles.funds}>
        {order ? (
          <OrderFunds order={order} />
        ) : (
          <>
            <Aside color="text">{action.title}</Aside>
            <Text variant="micro" color="muted">
              {describeInstrument(action)}
            </Text>
          </>
        )}
      </View>
    </Row>
  );
}

function FolioCell({ action: { order, folios } }: { action: Action }): ReactElement {
  const named = order?.from ?? order?.to;
  const isNew = order !== null && !order.from && !order.toHoldingId;
  return (
    <Text variant="caption" color="muted">
      {(named ? named.folio : folios.join(', ')) || (isNew ? 'New folio' : NO_FIGURE)}
    </Text>
  );
}

function AmountCell({ action: { amountInr, order } }: { action: Action }): ReactElement {
  const { whole } = useMoney();
  const amount = amountInr ?? order?.estimateInr;
  if (!amount) return <Aside>{NO_FIGURE}</Aside>;
  return (
    <>
      <Text variant="label" weight="semibold" tabular>
        {whole(amount)}
      </Text>
      <Aside>{order?.allUnits ? 'estimate' : order?.frequency && PER_PERIOD[order.frequency]}</Aside>
    </>
  );
}

function AgeCell({ action }: { action: Action }): ReactElement {
  if (!isOverdue(action, today())) return <Aside>{ageOf(action.decidedAt)}</Aside>;
  return (
    <>
      <Text variant="caption" weight="semibold" color="accent">
        {ageOf(action.decidedAt)}
      </Text>
      <Aside color="accent">overdue</Aside>
    </>
  );
}

function describeStatus(action: Action): [words: string, color: ColorName] {
  const { actionStatus, matchedTrade, waiting, withdrawnAt, closedAt } = action;
  if (matchedTrade) return [SEEN_IN[matchedTrade.source], 'gain'];
  if (waiting) return ['Waiting on client', 'accent'];
  if (isTradeMissing(action, today())) return ['Done, with no trade', 'loss'];
  const label = withdrawnAt ? 'Withdrawn' : ACTION_LABELS[actionStatus];
  return [closedAt ? `${label} ${shortDay(closedAt)}` : label, TONES[ACTION_TONES[actionStatus]].ink];
}

interface RowCommands {
  onConfirm: (action: Action) => unknown;
  onResend: (action: Action) => unknown;
}

function StatusCell({ action, onConfirm, onResend }: { action: Action } & RowCommands): ReactElement {
  const { matchedTrade, waiting, reference, emailStatus, emailRetrying, actionStatus } = action;
  const styles = useStyles();
  const [words, color] = describeStatus(action);
  const note = (!matchedTrade && waiting?.note) || reference;
  return (
    <>
      <Text variant="caption" weight={color === 'muted' ? 'regular' : 'semibold'} color={color}>
        {words}
      </Text>
      <Row justify="space-between" gap="xs">
        <Aside>{note}</Aside>
        {matchedTrade && (
          <Touchable needsNetwork hitSlop={10} onPress={() => onConfirm(action)} style={styles.confirm}>
            <Text variant="caption" weight="semibold">
              Confirm
            </Text>
          </Touchable>
        )}
      </Row>
      {emailRetrying && isOpen(actionStatus) && <Aside color="accent">Email retrying</Aside>}
      {emailStatus === 'failed' && (
        <Row gap="xs">
          <Aside color="loss">Email failed ·</Aside>
          <Touchable needsNetwork hitSlop={10} onPress={() => onResend(action)} style={styles.resend}>
            <Text variant="caption" weight="semibold" color="loss" style={styles.underlined}>
              Resend
            </Text>
          </Touchable>
        </Row>
      )}
    </>
  );
}

export const listActionColumns = (userId: string, commands: RowCommands): Column<Action, 'age'>[] => [
  {
    title: 'Client and holder',
    width: 126,
    grow: 1,
    cell: (action) => <ClientCell action={action} />,
  },
  { title: 'Order', width: 372, grow: 5, cell: (action) => <OrderCell action={action} /> },
  { title: 'Folio', width: 90, cell: (action) => <FolioCell action={action} /> },
  { title: 'Amount', width: 96, align: 'right', cell: (action) => <AmountCell action={action} /> },
  { title: 'Age', width: 64, align: 'right', sortKey: 'age', cell: (action) => <AgeCell action={action} /> },
  {
    title: 'Owner',
    width: 68,
    grow: 1,
    cell: ({ owner }) => (
      <Text variant="caption" color={owner ? 'text' : 'muted'} numberOfLines={2}>
        {owner?.id === userId ? 'You' : (owner?.name ?? NO_FIGURE)}
      </Text>
    ),
  },
  { title: 'Status and reference', width: 148, cell: (action) => <StatusCell action={action} {...commands} /> },
];

const useStyles = makeStyles((colors) => ({
  kind: { minWidth: 98, columnGap: 6 },
  funds: { flex: 1, paddingVertical: 1 },
  confirm: {
    minHeight: 24,
    justifyContent: 'center',
    marginLeft: 'auto',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control - 2,
    backgroundColor: colors.card,
  },
  resend: { minHeight: 24, justifyContent: 'center', marginVertical: -3 },
  underlined: { textDecorationLine: 'underline' },
}));
