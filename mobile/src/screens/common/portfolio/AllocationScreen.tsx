import { type Drift, MARKED_DRIFT_POINTS } from '@shared/allocation';
import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import type { Target } from '@shared/contracts/targets';
import { formatDate } from '@shared/format';
import Layers from 'lucide-react-native/icons/layers';
import TargetIcon from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { useHolders } from '../../../api/holders';
import { Columns } from '../../../components/portfolio/Columns';
import { findWorstDrift, listDrifts, overOrUnder } from '../../../components/portfolio/drift';
import { DriftCard } from '../../../components/portfolio/DriftCard';
import { Footnote } from '../../../components/portfolio/Footnote';
import { Card, Headline, ListRow, Screen, Stack, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { combineQueries } from '../../../lib/query';
import { useNav } from '../../../routing';
import { Breakdown, findNothingHeld, useHeldFunds } from './BreakdownScreen';
import { frameOf, fundFrameOf } from './frame';
import { type PortfolioView, useView, type ViewParams } from './useView';
import { useWaitingPlanId, WaitingPlanRow } from './WaitingPlanRow';

/** The actual allocation against the target or, where none applies, by itself. */
export function AllocationScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const query = combineQueries({
    performance: useHeldFunds(view),
    holders: useHolders({ query: { clientId: params.clientId } }),
  });
  const drifts = query.data ? listDrifts(query.data.performance, query.data.holders.target, view.query) : [];
  // The target is for everyone, so its view has no switch, unless that is how it was reached.
  const [hasSwitch] = useState(view.holder.holderId !== undefined);

  return (
    <Screen
      {...(drifts.length > 0 && !hasSwitch ? fundFrameOf(view) : frameOf(view))}
      title="Allocation"
      query={query}
      empty={({ performance }) => findNothingHeld(performance)}
    >
      {({ performance, holders: { target } }) =>
        drifts.length > 0 ? (
          <AgainstTarget performance={performance} target={target} drifts={drifts} view={view} />
        ) : (
          <>
            <Breakdown performance={performance} view={view} startsBy="assetClass" />
            {target.agreedOn && view.holder.holderId && <Footnote>Choose Everyone to see your target.</Footnote>}
            {view.scope.clientId && (
              <Card layout="rows">
                <TargetRow clientId={view.scope.clientId} target={target} />
              </Card>
            )}
          </>
        )
      }
    </Screen>
  );
}

interface AgainstTargetProps {
  performance: PortfolioPerformance;
  target: Target;
  drifts: Drift[];
  view: PortfolioView;
}

function AgainstTarget({ performance: { allocation }, target, drifts, view }: AgainstTargetProps): ReactElement {
  const nav = useNav();
  const money = useMoney();
  const planId = useWaitingPlanId(view.scope.clientId === undefined);
  const worst = findWorstDrift(drifts);
  const whose = view.holder.holders.length > 1 ? 'Everyone · ' : '';
  const unclassified = allocation.assetClass.find((slice) => !drifts.some(({ label }) => label === slice.label));
  const leftOut = unclassified ? `, less ${money.whole(unclassified.valueInr)} that has no asset class` : '';
  const categories = allocation.category.map(({ label }) => label);

  return (
    <>
      <Stack gap="none" style={{ paddingHorizontal: 2 }}>
        <Headline>
          {worst ? `${worst.label} is ${overOrUnder(worst)} your target` : 'You are close to your target'}
        </Headline>
        <Text variant="label" weight="regular" color="muted">
          {`${whose}Target agreed on ${formatDate(target.agreedOn!)}`}
        </Text>
      </Stack>
      <Columns
        hasHeading={false}
        main={
          <>
            <DriftCard drifts={drifts} />
            <Footnote>{`Mutual funds only${leftOut}. Drift of over ${MARKED_DRIFT_POINTS} points is marked.`}</Footnote>
          </>
        }
        side={
          <Card layout="rows">
            {planId && <WaitingPlanRow id={planId} />}
            <ListRow
              icon={Layers}
              title="See it by category"
              subtitle={`${categories.slice(0, 3).join(', ')}${categories.length > 3 ? ' and more' : ''}`}
              onPress={() => nav.go('Breakdown', view.scope)}
            />
            {view.scope.clientId && <TargetRow clientId={view.scope.clientId} target={target} />}
          </Card>
        }
      />
    </>
  );
}

function TargetRow({ clientId, target }: { clientId: string; target: Target }): ReactElement {
  const nav = useNav();
  return (
    <ListRow
      icon={TargetIcon}
      title={target.agreedOn ? 'Change the target' : 'Record a target'}
      subtitle="The client does not see this row"
      onPress={() => nav.go('Target', { clientId })}
    />
  );
}
