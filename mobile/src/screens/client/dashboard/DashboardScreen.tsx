import type { Dashboard } from '@shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDashboard } from '../../../api/dashboard';
import { useHolderChoice } from '../../../api/holders';
import { DiaryCard } from '../../../components/dashboard/DiaryCard';
import { FundsCard } from '../../../components/dashboard/FundsCard';
import { NeedsYouCard } from '../../../components/dashboard/NeedsYouCard';
import { NetWorthCard } from '../../../components/dashboard/NetWorthCard';
import { HolderChips } from '../../../components/holders/HolderSwitch';
import { Columns, useHasColumns } from '../../../components/portfolio/Columns';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { Avatar, Row, Screen, Touchable } from '../../../components/ui';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';

export function DashboardScreen(): ReactElement {
  const nav = useNav();
  const holder = useHolderChoice();
  const query = useDashboard({ query: { holderId: holder.holderId } });
  const right = (
    <Row gap="none">
      <HideAmountsButton />
      <Touchable onPress={() => nav.go('More')} style={{ padding: 4, marginRight: -4 }}>
        <View role="img" aria-label="Account and settings">
          <Avatar name={useUser().name} />
        </View>
      </Touchable>
    </Row>
  );
  return (
    <Screen title="Dashboard" width="wide" right={right} header={<HolderChips choice={holder} />} query={query}>
      {(dashboard) => <Cards dashboard={dashboard} />}
    </Screen>
  );
}

function Cards({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { go } = useNav();
  const { latestReport } = dashboard;
  const hasColumns = useHasColumns();
  const openPending = (): void => go('Recommendations', { tab: 'pending' });
  const needsYou = (
    <NeedsYouCard
      dashboard={dashboard}
      onOpenPlan={(id) => go('Plan', { id })}
      onOpenAdvice={(id) => go('Recommendation', { id })}
      onOpenPending={openPending}
    />
  );
  return (
    <Columns
      hasHeading={false}
      main={
        <>
          {!hasColumns && needsYou}
          <NetWorthCard dashboard={dashboard} onPress={() => go('Holdings')} />
          {dashboard.hasFunds && <FundsCard dashboard={dashboard} onPress={() => go('Portfolio')} />}
        </>
      }
      side={
        <>
          {hasColumns && needsYou}
          <DiaryCard
            dashboard={dashboard}
            onOpenSessions={() => go('Sessions')}
            onOpenTodos={() => go('Todos')}
            onOpenPending={openPending}
            onOpenActions={() => go('Recommendations', { tab: 'actions' })}
            onOpenReport={() => (latestReport ? go('Report', { id: latestReport.id }) : go('Reports'))}
          />
        </>
      }
    />
  );
}
