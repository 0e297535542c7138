import type { BoardSummary } from '@shared/contracts/actions';
import { formatCount } from '@shared/format';
import type { ReactElement } from 'react';
import { Money, Text } from '../ui';

/** `6 open actions for 5 clients · ₹14.23L` */
export function OpenTotal({ open }: { open: BoardSummary['open'] | undefined }): ReactElement {
  if (!open?.count) return <Text color="muted">{open ? 'No open actions' : ' '}</Text>;
  return (
    <Text color="muted">
      <Text weight="semibold" color="text">
        {formatCount(open.count, 'open action')}
      </Text>
      {` for ${formatCount(open.clients, 'client')} · `}
      <Money short weight="regular" amount={open.amountInr} />
    </Text>
  );
}
