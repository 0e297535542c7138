import type { Order, OrderFund } from '@shared/contracts/orders';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { formatDate } from '@shared/format';
import { describeInstrument, orderLabel, orderTakes, PER_PERIOD } from '@shared/orders';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type MoneyFormat, useMoney } from '../../hooks/useMoney';
import { space } from '../../theme';
import { FundName, IconDisc, Row, Stack, Text } from '../ui';
import { iconOfAdvice } from './icons';

export type Advice = Pick<RecommendationSummary, 'title' | 'instrument' | 'schemeName' | 'amountInr' | 'order'>;

interface OrderSummaryProps {
  recommendation: Advice;
  /** `full` is for confirming and carrying out: it adds the folios and the paise. */
  detail?: 'list' | 'full';
  /** Staff see whole folio numbers, and that the bank account is the client's. */
  forStaff?: boolean;
  /** Stands under the funds. */
  children?: ReactNode;
}

const EVERY = { monthly: 'Every month', quarterly: 'Every quarter' } as const;

function describeFolio({ folio }: OrderFund, isNew: boolean, forStaff?: boolean): string | null {
  if (folio === null) return isNew ? 'New folio' : null;
  // The two digits after a slash are a check, which clients do not know a folio by.
  return forStaff ? `Folio ${folio}` : `Folio ending ${folio.replace(/\s*\/\s*\d\d?$/, '').slice(-4)}`;
}

function describeTerms(order: Order, isFull: boolean, bank: string, money: MoneyFormat): string | null {
  const { estimateInr, previousAmountInr, frequency, startDate } = order;
  if (previousAmountInr) return `In place of ${(isFull ? money.rupees : money.whole)(previousAmountInr)}`;
  if (frequency && startDate) return `${EVERY[frequency]}, from ${formatDate(startDate)}`;
  if (!isFull) return null;
  if (!estimateInr) return order.kind === 'redemption' ? `To ${bank}.` : null;
  return `About ${money.whole(estimateInr)}${order.to ? '' : `, to ${bank}`}. The NAV on the day sets the amount.`;
}

function Size({ advice: { order, amountInr }, isFull }: { advice: Advice; isFull: boolean }): ReactElement | null {
  const money = useMoney();
  const aside = (text: string): ReactElement => (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
  const amount = amountInr ?? order?.estimateInr;
  if (!amount) return null;
  return (
    <Text variant="subheading" tabular style={styles.size}>
      {order?.allUnits && !isFull && aside('about ')}
      {order?.units && isFull ? `${money.units(order.units)} units` : (isFull ? money.rupees : money.whole)(amount)}
      {order?.frequency && !(isFull && order.startDate) && aside(` ${PER_PERIOD[order.frequency]}`)}
    </Text>
  );
}

function Side({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row align="flex-start" gap="xs">
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Stack grow gap="none">
        {children}
      </Stack>
    </Row>
  );
}

function Sides({ order, isFull, forStaff }: { order: Order; isFull: boolean; forStaff?: boolean }): ReactElement {
  const isOfSip = orderTakes(order.kind, 'sip');
  const bank = forStaff ? 'the client’s bank account' : 'your bank account';
  const terms = describeTerms(order, isFull, bank, useMoney());
  const side = (label: string, fund: OrderFund | null, isNew: boolean): ReactNode => {
    if (!fund && (isFull || isOfSip)) return null;
    return (
      <Side label={isOfSip && order.sipKind === 'sip' ? 'In' : label}>
        {fund ? (
          <FundName variant="body" name={fund.name} note={isFull ? describeFolio(fund, isNew, forStaff) : null} />
        ) : (
          <Text>{bank.charAt(0).toUpperCase() + bank.slice(1)}</Text>
        )}
      </Side>
    );
  };
  return (
    <Stack gap="xs">
      {side('From', order.from, false)}
      {side('To', order.to, order.toHoldingId === null)}
      {terms && (
        <Side label="">
          <Text variant="caption" color="muted">
            {terms}
          </Text>
        </Side>
      )}
    </Stack>
  );
}

/** What will be done: the kind, the holder, how much, and from where to where. */
export function OrderSummary({ recommendation, detail, forStaff, children }: OrderSummaryProps): ReactElement {
  const { order } = recommendation;
  const isFull = detail === 'full';
  return (
    <Row align="flex-start" gap="md">
      <IconDisc icon={iconOfAdvice(order)} size={32} />
      <Stack grow gap="sm" style={styles.body}>
        <Row wrap justify="space-between" align="baseline" style={styles.heading}>
          <Text variant="subheading">
            {order ? orderLabel(order) : recommendation.title}
            {order && <Text variant="caption" color="muted">{` · ${order.holderName}`}</Text>}
          </Text>
          <Size advice={recommendation} isFull={isFull} />
        </Row>
        {order ? (
          <Sides order={order} isFull={isFull} forStaff={forStaff} />
        ) : (
          <Text>{describeInstrument(recommendation)}</Text>
        )}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
  size: { marginLeft: 'auto' },
  heading: { rowGap: 0 },
  label: { minWidth: 38, flexShrink: 0 },
});
