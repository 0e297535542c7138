import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { useSips } from '../../../api/sips';
import { HolderMenu } from '../../../components/holders/HolderSwitch';
import { navDateText } from '../../../components/navs/navDate';
import { Columns, useHasColumns } from '../../../components/portfolio/Columns';
import { DoubtNotice } from '../../../components/portfolio/DoubtNotice';
import { listDrifts } from '../../../components/portfolio/drift';
import { Footnote } from '../../../components/portfolio/Footnote';
import { FundList } from '../../../components/portfolio/FundList';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { netInvestedNote } from '../../../components/portfolio/metrics/returns';
import { MissingHistoryNotice } from '../../../components/portfolio/MissingHistoryNotice';
import { PerformanceCard } from '../../../components/portfolio/PerformanceCard';
import { LookCloser, Shortcuts } from '../../../components/portfolio/PortfolioLinks';
import type { RangeChooser } from '../../../components/portfolio/RangeControl';
import { ReturnsSection } from '../../../components/portfolio/ReturnsSection';
import { SipList } from '../../../components/portfolio/SipList';
import { StaleNavNotice } from '../../../components/portfolio/StaleNavNotice';
import { Row, Screen, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ReviewRow } from '../reviews/ReviewRow';
import { frameOf } from './frame';
import { type PortfolioView, usePortfolio, useView, type ViewParams } from './useView';

export function PortfolioScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const query = usePortfolio(view);
  const isOwn = params.clientId === undefined;
  const navDate = isOwn && query.data && navDateText(query.data);
  const right = (
    <Row gap="none">
      {Boolean(navDate) && (
        <Text variant="caption" color="muted">
          {navDate}
        </Text>
      )}
      <HideAmountsButton />
    </Row>
  );
  const rightWhenScrolled = (
    <>
      <HolderMenu choice={view.holder} />
      <HideAmountsButton />
    </>
  );
  const holderName = view.holder.nameOf(view.holder.holderId);
  const message = params.asOf
    ? 'No fund had been bought by this day.'
    : isOwn
      ? `${holderName ? `${holderName}’s` : 'Your'} funds will show here once your advisor adds them.`
      : 'Add a fund or import a statement, and it will show here.';

  return (
    <Screen
      {...frameOf(view)}
      title="Portfolio"
      right={right}
      rightWhenScrolled={rightWhenScrolled}
      query={query}
      empty={({ funds }) => funds.length === 0 && { icon: TrendingUp, title: 'No mutual funds yet', message }}
    >
      {(performance) => <Portfolio performance={performance} view={view} chooser={query.chooser} />}
    </Screen>
  );
}

interface PortfolioProps {
  performance: PortfolioPerformance;
  view: PortfolioView;
  chooser: RangeChooser;
}

function Portfolio({ performance, view, chooser }: PortfolioProps): ReactElement {
  const { scope, holder, openFund } = view;
  const nav = useNav();
  const hasColumns = useHasColumns();
  const isPast = scope.asOf !== undefined;
  // A SIP has no history, so an earlier day shows none.
  const sips = useSips(isPast ? skip : { query: { clientId: scope.clientId, holderId: holder.holderId } }).data;
  const drifts = listDrifts(performance, holder.target, view.query);

  const funds = (
    <FundList
      funds={performance.funds}
      holderNameOf={(id) => (holder.holderId ? undefined : holder.nameOf(id))}
      onOpen={openFund}
      onOpenClosed={view.openClosedFund}
    />
  );
  return (
    <Columns
      hasHeading={false}
      main={
        <>
          <PerformanceCard
            performance={performance}
            chooser={chooser}
            isPast={isPast}
            showsNavDate={scope.clientId !== undefined}
          />
          <MissingHistoryNotice performance={performance} />
          {performance.funds.map(({ id, name, valueInDoubt }) => valueInDoubt && <DoubtNotice key={id} name={name} />)}
          <StaleNavNotice funds={performance.funds} />
          {hasColumns && funds}
        </>
      }
      side={
        <>
          <Shortcuts
            classes={performance.allocation.assetClass}
            drifts={drifts}
            onOpen={(name) => nav.go(name, scope)}
          />
          <ReturnsSection figures={performance} />
          {!hasColumns && funds}
          {sips && <SipList sips={sips} onOpenFund={openFund} />}
          <LookCloser onOpen={(name) => nav.go(name, { ...scope, ...view.start })}>
            <ReviewRow query={{ ...view.query, ...view.start }} lastDay={performance.asOf} />
          </LookCloser>
          <Footnote>{netInvestedNote(performance)}</Footnote>
        </>
      }
    />
  );
}
