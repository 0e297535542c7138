import type { BoardSummary } from '@shared/contracts/actions';
import { formatCount } from '@shared/format';
import type { ReactElement } from 'react';
import { Money, Text } from '../ui';

/** `6 open actions worth ₹14,23,400.00 across 5 clients` */
export function OpenTotal({ open }: { open: BoardSummary['open'] | undefined }): ReactElement {
  if (!open?.count) return <Text color="muted">{open ? 'No open actions' : ' '}</Text>;
  return (
    <Text color="muted">
      <Text weight="semibold" color="text">
        {formatCount(open.count, 'open action')}
      </Text>
      {' worth '}
      <Money amount={open.amountInr} color="text" />
      {` ${open.clients === 1 ? 'for' : 'across'} ${formatCount(open.clients, 'client')}`}
    </Text>
  );
}
