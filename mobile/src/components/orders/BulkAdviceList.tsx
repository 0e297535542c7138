import type { BulkAdviceItem, BulkAdviceOutcome, BulkAdviceRequest } from '@shared/contracts/bulk-advice';
import { formatWholeRupees } from '@shared/format';
import { orderTakes, PER_PERIOD } from '@shared/orders';
import type { ReactElement } from 'react';
import { Card, ListRow, Section } from '../ui';

const describeHolding = ({ clientName, holderName, folio }: BulkAdviceItem): string =>
  [holderName !== clientName && holderName, folio && `Folio ${folio}`].filter(Boolean).join(' · ');

interface BulkAdviceListProps {
  outcome: BulkAdviceOutcome;
  order: BulkAdviceRequest['order'];
}

/** Those whom the advice does not fit come first, with the reason. */
export function BulkAdviceList({ outcome: { items, totalInr }, order }: BulkAdviceListProps): ReactElement {
  const misfits = items.filter(({ problem }) => problem !== null);
  const fitting = items.filter(({ problem }) => problem === null);
  const each = orderTakes(order.kind, 'schedule') && order.frequency ? PER_PERIOD[order.frequency] : undefined;
  return (
    <>
      {misfits.length > 0 && (
        <Section title={`Does not fit · ${misfits.length}`} detail="They get nothing">
          <Card layout="rows">
            {misfits.map((item) => (
              <ListRow
                key={item.holdingId}
                title={item.clientName}
                subtitle={[describeHolding(item), item.problem].filter(Boolean).join('\n')}
              />
            ))}
          </Card>
        </Section>
      )}
      {fitting.length > 0 && (
        <Section title={`Fits · ${fitting.length}`} detail={`${formatWholeRupees(totalInr)} in all`}>
          <Card layout="rows">
            {fitting.map((item) => (
              <ListRow
                key={item.holdingId}
                title={item.clientName}
                subtitle={describeHolding(item)}
                value={`${order.allUnits ? 'about ' : ''}${formatWholeRupees(item.amountInr!)}`}
                detail={item.sale ? `Gain ${formatWholeRupees(item.sale.gain.totalInr, { signed: true })}` : each}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
