import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { describeInstrument, PER_PERIOD, writeTitle } from '@shared/orders';
import type { ReactElement } from 'react';
import { Money, Text } from '../ui';

/** An order's own title has said the rest already. */
function describeSubject(recommendation: RecommendationSummary): string {
  const { order, title, clientId } = recommendation;
  if (!order) return describeInstrument(recommendation);
  if (title === writeTitle(order)) return order.holderName;
  return order.holderId === clientId ? writeTitle(order) : `${writeTitle(order)} · ${order.holderName}`;
}

/** `₹1,50,000.00 · Chinar Short Duration Fund` */
export function RecommendationLine({ recommendation }: { recommendation: RecommendationSummary }): ReactElement {
  const { amountInr, order } = recommendation;
  const amount = amountInr ?? order?.estimateInr;
  return (
    <Text variant="label" weight="regular" color="muted">
      {amount && (
        <>
          {order?.allUnits && 'about '}
          <Money amount={amount} weight="medium" color="text" />
          {order?.frequency && ` ${PER_PERIOD[order.frequency]}`}
          {' · '}
        </>
      )}
      {describeSubject(recommendation)}
    </Text>
  );
}
