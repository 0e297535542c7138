import { groupBy } from '@shared/collections';
import { financialYearOf } from '@shared/dates';
import type { ReactElement } from 'react';
import { DEFAULT_RANGE, useFundPerformance, useFundTransactions } from '../../../api/portfolio';
import { TransactionRow } from '../../../components/portfolio/TransactionRow';
import { FundName, ListScreen } from '../../../components/ui';
import { fundFrameOf } from './frame';
import { useView, type ViewParams } from './useView';

export function FundHistoryScreen({ id, ...params }: ViewParams & { id: string }): ReactElement {
  const view = useView(params);
  const frame = fundFrameOf(view);
  const name = useFundPerformance({ params: { id }, query: { ...view.scope, range: DEFAULT_RANGE } }).data?.name;
  return (
    <ListScreen
      {...frame}
      title="Transactions"
      width="readable"
      header={
        <>
          {frame.header}
          {name !== undefined && <FundName name={name} variant="subheading" />}
        </>
      }
      query={useFundTransactions({ params: { id }, query: view.scope })}
      sections={(items) =>
        [...groupBy(items, ({ date }) => financialYearOf(date))].map(([year, ofYear]) => ({
          title: `FY ${year}`,
          items: ofYear,
        }))
      }
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
      empty={{ title: 'No transactions yet' }}
    />
  );
}
