import type { Action } from '@shared/contracts/actions';
import { describeInstrument, orderLabel } from '@shared/orders';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hash from 'lucide-react-native/icons/hash';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { makeStyles, space } from '../../theme';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconButton,
  type IconType,
  Money,
  Notice,
  Row,
  Stack,
  Text,
  Touchable,
} from '../ui';
import { AgeMark, EmailTrouble, Mark } from './ActionMarks';
import { MatchNotice, MissingTradeNotice, WaitingNotice } from './ActionNotices';
import { FailureNotice } from './ActionProgress';
import { OrderFunds } from './OrderFunds';
import { ORDER_ICONS } from '../orders/icons';
import { timeTaken } from '../recommendations/wording';

export interface Command {
  label: string;
  icon: IconType;
  run: () => unknown;
}

export interface ActionCardProps {
  action: Action;
  /** The usual next move. A card that is done has none. */
  next: Command | undefined;
  /** Offered for a fund action that is done with nothing in the client's ledger. */
  onRecord: (() => void) | undefined;
  onOpen: () => void;
  onMenu: () => void;
  onResend: () => unknown;
}

function Subject({ action }: { action: Action }): ReactElement {
  const { order, title, clientName } = action;
  if (!order) {
    return (
      <View>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {describeInstrument(action)}
        </Text>
      </View>
    );
  }
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Icon icon={ORDER_ICONS[order.kind]} size={15} />
        <Text variant="strong">
          {orderLabel(order)}
          {order.holderName !== clientName && <Text variant="caption" color="muted">{` · ${order.holderName}`}</Text>}
        </Text>
      </Row>
      <OrderFunds order={order} />
    </Stack>
  );
}

export function ActionCard({ action, next, onRecord, onOpen, onMenu, onResend }: ActionCardProps): ReactElement {
  const { title, clientName, amountInr, owner, executed, failureReason, closedAt } = action;
  const styles = useStyles();
  const { rupees } = useMoney();
  return (
    <View role="article" aria-label={`${title}, ${clientName}`}>
      <Card style={[styles.card, action.emailStatus === 'failed' && !closedAt && styles.flagged]}>
        <Stack gap="sm">
          <Touchable role="link" onPress={onOpen} style={styles.summary}>
            <Row wrap style={styles.wraps}>
              <Avatar name={clientName} tone="neutral" size={20} />
              <Text variant="caption" weight="medium" numberOfLines={1} style={styles.grow}>
                {clientName}
              </Text>
              <AgeMark action={action} />
            </Row>
            <Subject action={action} />
            <Row wrap justify="space-between" style={styles.wraps}>
              <Mark icon={UserRound} text={action.handledBy ?? owner?.name ?? 'Unclaimed'} />
              {action.reference !== null && <Mark icon={Hash} text={action.reference} />}
            </Row>
          </Touchable>
          <EmailTrouble action={action} onResend={onResend} />
          <MatchNotice action={action} />
          <WaitingNotice action={action} />
          <MissingTradeNotice action={action} />
          {failureReason !== null && <FailureNotice reason={failureReason} />}
          {executed && <Mark icon={ReceiptIndianRupee} text={`Executed ${rupees(executed.amountInr)}`} />}
          {onRecord && (
            <Notice tone="neutral" action={{ label: 'Record', onPress: onRecord, needsNetwork: true }}>
              No transaction yet
            </Notice>
          )}
        </Stack>
        <Row wrap gap="none">
          {amountInr === null ? (
            <Mark text={action.order?.allUnits ? 'All units' : 'No amount'} />
          ) : (
            <Money variant="label" weight="semibold" tabular={false} amount={amountInr} />
          )}
          <Row gap="none" style={styles.controls}>
            {next ? (
              <Button small needsNetwork variant="secondary" label={next.label} onPress={next.run} />
            ) : (
              closedAt && <Mark text={timeTaken(action.decidedAt, closedAt)} />
            )}
            <IconButton icon={EllipsisVertical} label="More options" onPress={onMenu} style={styles.menu} />
          </Row>
        </Row>
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: space.md, paddingBottom: 6, gap: space.xs },
  flagged: { borderColor: `${colors.loss}99` },
  summary: { gap: 6 },
  wraps: { rowGap: space.xs },
  grow: { flexGrow: 1, flexBasis: 84 },
  controls: { marginLeft: 'auto' },
  // Its tap area runs past the card's edge, so that the dots take little of the row.
  menu: { marginRight: -20 },
}));
