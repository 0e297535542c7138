import type { Review } from './review';
import type { Column } from './table';

/** Left out where the review covers one person. */
export const holderColumn = ({ holders }: Review): Column<{ holderId: string | null }> | false =>
  holders.length > 1 && {
    title: 'Holder',
    widest: 84,
    cell: ({ holderId }) => ({ text: holders.find(({ id }) => id === holderId)?.name ?? '', ink: 'muted' }),
  };
