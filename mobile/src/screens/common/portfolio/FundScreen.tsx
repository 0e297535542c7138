import type { FundPerformance } from '@shared/contracts/portfolio';
import { groupDigits } from '@shared/format';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useFundPerformance, useFundTransactions } from '../../../api/portfolio';
import { Columns, useHasColumns } from '../../../components/portfolio/Columns';
import { DoubtNotice } from '../../../components/portfolio/DoubtNotice';
import { MetricGrid } from '../../../components/portfolio/MetricGrid';
import { describeFund, buildHoldingMetrics } from '../../../components/portfolio/metrics/holding';
import { MissingHistoryNotice } from '../../../components/portfolio/MissingHistoryNotice';
import { PerformanceCard } from '../../../components/portfolio/PerformanceCard';
import { ReturnsSection } from '../../../components/portfolio/ReturnsSection';
import { StaleNavNotice } from '../../../components/portfolio/StaleNavNotice';
import { TransactionRow } from '../../../components/portfolio/TransactionRow';
import { Button, Card, Headline, ListRow, QueryState, Screen, Section, Stack, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';
import { fundFrameOf } from './frame';
import { type PortfolioView, useEveryRange, useView, type ViewParams } from './useView';

const RECENT_TRANSACTIONS = 5;

export function FundScreen({ id, ...params }: ViewParams & { id: string }): ReactElement {
  const view = useView(params);
  const query = useEveryRange(view, function useRange(range, options) {
    return useFundPerformance({ params: { id }, query: { ...view.scope, range } }, options);
  });
  return (
    <Screen {...fundFrameOf(view)} title="Fund performance" query={query}>
      {(fund) => <Fund fund={fund} view={view} />}
    </Screen>
  );
}

function Fund({ fund, view }: { fund: FundPerformance; view: PortfolioView }): ReactElement {
  const money = useMoney();
  const nav = useNav();
  const hasColumns = useHasColumns();
  const description = describeFund(fund);
  const transactions = <RecentTransactions fund={fund} view={view} />;

  return (
    <>
      <Stack gap="none" style={{ paddingHorizontal: 2 }}>
        <Headline>{fund.name}</Headline>
        {description !== '' && (
          <Text variant="label" weight="regular" color="muted">
            {description}
          </Text>
        )}
      </Stack>
      <Columns
        main={
          <>
            <PerformanceCard performance={fund} onRange={view.setRange} isPast={view.scope.asOf !== undefined} />
            <MissingHistoryNotice performance={fund} />
            {fund.valueInDoubt && <DoubtNotice name="this fund" />}
            <StaleNavNotice funds={[fund]} />
            {hasColumns && transactions}
          </>
        }
        side={
          <>
            <Section title="Your holding">
              <MetricGrid metrics={buildHoldingMetrics(fund, money)} />
            </Section>
            {!fund.closed && (
              <Card layout="rows">
                <ListRow
                  icon={Calculator}
                  tone="accent"
                  title="If I redeem"
                  subtitle="Short- and long-term gain, and locked units"
                  onPress={() => nav.go('Redeem', { id: fund.id, ...view.scope })}
                />
              </Card>
            )}
            <ReturnsSection figures={fund} />
            {!hasColumns && transactions}
          </>
        }
      />
    </>
  );
}

function RecentTransactions({
  fund: { id, transactionCount },
  view,
}: {
  fund: FundPerformance;
  view: PortfolioView;
}): ReactElement {
  const nav = useNav();
  const query = useFundTransactions({ params: { id }, query: view.scope });
  return (
    <Section title={`Transactions · ${groupDigits(query.data?.total ?? transactionCount)}`} detail="Newest first">
      <QueryState query={query}>
        {({ items, total }) => (
          <Card layout={total === 0 ? 'padded' : 'rows'}>
            {total === 0 && <Text color="muted">No transactions have been recorded yet.</Text>}
            {items.slice(0, RECENT_TRANSACTIONS).map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))}
            {total > RECENT_TRANSACTIONS && (
              <Button
                variant="link"
                label={`Show all ${groupDigits(total)}`}
                onPress={() => nav.go('FundHistory', { id, ...view.scope })}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
