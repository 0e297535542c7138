import type { FundPerformance } from '@shared/contracts/portfolio';
import { groupDigits } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { useHolding } from '../../../api/holdings';
import { DEFAULT_RANGE, useFundPerformance, useFundTransactions } from '../../../api/portfolio';
import { useSips } from '../../../api/sips';
import { RegistrarLine } from '../../../components/feeds/RegistrarLine';
import { Columns, useHasColumns } from '../../../components/portfolio/Columns';
import { DoubtNotice } from '../../../components/portfolio/DoubtNotice';
import { FundSips } from '../../../components/portfolio/FundSips';
import { MetricGrid } from '../../../components/portfolio/MetricGrid';
import { describeFund, buildHoldingMetrics } from '../../../components/portfolio/metrics/holding';
import { MissingHistoryNotice } from '../../../components/portfolio/MissingHistoryNotice';
import { PerformanceCard } from '../../../components/portfolio/PerformanceCard';
import type { RangeChooser } from '../../../components/portfolio/RangeControl';
import { ReturnsSection } from '../../../components/portfolio/ReturnsSection';
import { StaleNavNotice } from '../../../components/portfolio/StaleNavNotice';
import { TransactionRow } from '../../../components/portfolio/TransactionRow';
import {
  Button,
  Card,
  Headline,
  ListRow,
  PlanTag,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';
import { fundFrameOf } from './frame';
import { type PortfolioView, useRanges, useView, type ViewParams } from './useView';

const RECENT_TRANSACTIONS = 5;

export function FundScreen({ id, ...params }: ViewParams & { id: string }): ReactElement {
  const { clientId, asOf } = params;
  const usual = useFundPerformance(
    { params: { id }, query: { clientId, asOf, range: DEFAULT_RANGE } },
    { isShown: false },
  );
  const view = useView(params, usual.data?.closed ? 'All' : DEFAULT_RANGE);
  const query = useRanges(view, function useRange(start, options) {
    return useFundPerformance(start === skip ? skip : { params: { id }, query: { ...view.scope, ...start } }, options);
  });
  return (
    <Screen {...fundFrameOf(view)} title="Fund performance" query={query}>
      {(fund) => <Fund fund={fund} view={view} chooser={query.chooser} />}
    </Screen>
  );
}

function Fund({
  fund,
  view,
  chooser,
}: {
  fund: FundPerformance;
  view: PortfolioView;
  chooser: RangeChooser;
}): ReactElement {
  const money = useMoney();
  const nav = useNav();
  const hasColumns = useHasColumns();
  const isPast = view.scope.asOf !== undefined;
  // A SIP has no history, so an earlier day shows none.
  const sips = useSips(isPast ? skip : { query: { clientId: view.scope.clientId } }).data;
  const holding = useHolding(isPast ? skip : { params: { id: fund.id } }).data;
  const { shortName, plan } = splitFundName(fund.name);
  const description = [view.holder.nameOf(fund.holderId), describeFund(fund)].filter(Boolean).join(' · ');
  const transactions = <RecentTransactions fund={fund} view={view} />;

  return (
    <>
      <Stack gap="xs" style={{ paddingHorizontal: 2 }}>
        <Headline>{shortName}</Headline>
        <Row wrap style={{ rowGap: 2 }}>
          {plan && <PlanTag plan={plan} />}
          <Text variant="label" weight="regular" color="muted">
            {description}
          </Text>
        </Row>
      </Stack>
      <Columns
        main={
          <>
            <PerformanceCard performance={fund} chooser={chooser} isPast={isPast} />
            <MissingHistoryNotice performance={fund} />
            {fund.valueInDoubt && <DoubtNotice name="this fund" />}
            <StaleNavNotice funds={[fund]} />
            {sips && <FundSips fundId={fund.id} sips={sips.items} />}
            {hasColumns && transactions}
          </>
        }
        side={
          <>
            <Section title="Your holding">
              <MetricGrid metrics={buildHoldingMetrics(fund, money)} />
              <RegistrarLine balance={holding?.registrar} />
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
