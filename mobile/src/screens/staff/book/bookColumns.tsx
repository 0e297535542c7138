import type { BookClient, BookSort } from '@shared/contracts/book';
import { formatCount, formatDate, NO_FIGURE } from '@shared/format';
import { type Column, Text } from '../../../components/ui';
import type { MoneyFormat } from '../../../hooks/useMoney';
import { ClientMarks, ClientXirr, RecordsUpTo } from './clientCells';

export const SORT_TITLES: Record<BookSort, string> = {
  name: 'Client',
  value: 'Value',
  xirr: 'XIRR',
  sips: 'Monthly SIPs',
  review: 'Last review',
  records: 'Records up to',
};

type BookColumn = Column<BookClient, BookSort>;

const figureColumn = (sortKey: BookSort, width: number, cell: BookColumn['cell']): BookColumn => ({
  title: SORT_TITLES[sortKey],
  align: 'right',
  sortKey,
  width,
  cell,
});

export const listBookColumns = (money: MoneyFormat): BookColumn[] => [
  {
    title: SORT_TITLES.name,
    sortKey: 'name',
    width: 190,
    grow: 1,
    cell: ({ name, holders, email }) => (
      <>
        <Text variant="label" weight="semibold">
          {name}
          {holders > 1 && <Text variant="caption" color="muted">{` · ${formatCount(holders, 'holder')}`}</Text>}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {email}
        </Text>
      </>
    ),
  },
  figureColumn('value', 124, ({ currentValueInr }) => (
    <Text variant="label" weight="semibold" tabular>
      {money.whole(currentValueInr)}
    </Text>
  )),
  figureColumn('xirr', 92, (client) => <ClientXirr client={client} />),
  figureColumn('sips', 112, ({ monthlySipsInr }) => (
    <Text variant="caption" tabular>
      {Number(monthlySipsInr) > 0 ? money.whole(monthlySipsInr) : NO_FIGURE}
    </Text>
  )),
  figureColumn('review', 108, ({ lastReviewOn }) => (
    <Text variant="caption" tabular>
      {lastReviewOn ? formatDate(lastReviewOn) : NO_FIGURE}
    </Text>
  )),
  figureColumn('records', 124, (client) => <RecordsUpTo client={client} />),
  { title: 'Needs attention', width: 210, grow: 1, inset: true, cell: (client) => <ClientMarks client={client} /> },
];
