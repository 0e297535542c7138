import type { Dashboard } from '@shared/contracts/dashboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDashboard } from '../../../api/dashboard';
import { useHolderChoice } from '../../../api/holders';
import { ActionsCard } from '../../../components/dashboard/ActionsCard';
import { CountCard } from '../../../components/dashboard/CountCard';
import { ReportCard, SessionCard } from '../../../components/dashboard/DiaryCards';
import { FundsCard } from '../../../components/dashboard/FundsCard';
import { NetWorthCard } from '../../../components/dashboard/NetWorthCard';
import { HolderChips } from '../../../components/holders/HolderSwitch';
import { Columns } from '../../../components/portfolio/Columns';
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
  const { pendingRecommendations, openTodos, nextSession, actions, latestReport } = dashboard;
  return (
    <Columns
      hasHeading={false}
      main={
        <>
          <NetWorthCard dashboard={dashboard} onPress={() => go('Holdings')} />
          {dashboard.hasFunds && <FundsCard dashboard={dashboard} onPress={() => go('Portfolio')} />}
        </>
      }
      side={
        <>
          <Row wrap gap="md" align="stretch">
            <CountCard
              icon={Lightbulb}
              tone="accent"
              count={`${pendingRecommendations} pending`}
              subject="Recommendations"
              onPress={() => go('Recommendations', { tab: 'pending' })}
            />
            <CountCard
              icon={ListChecks}
              tone="info"
              count={`${openTodos} open`}
              subject="To-dos"
              onPress={() => go('Todos')}
            />
          </Row>
          <SessionCard session={nextSession} onPress={() => go('Sessions')} />
          <ActionsCard actions={actions} onPress={() => go('Recommendations', { tab: 'actions' })} />
          <ReportCard
            report={latestReport}
            onPress={() => (latestReport ? go('Report', { id: latestReport.id }) : go('Reports'))}
          />
        </>
      }
    />
  );
}
