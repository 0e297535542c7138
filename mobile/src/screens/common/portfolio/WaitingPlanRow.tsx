import type { Outlook } from '@shared/contracts/orders';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { usePlanOutlook } from '../../../api/plans';
import { ownRecommendationsRequest, useRecommendations } from '../../../api/recommendations';
import { ListRow } from '../../../components/ui';
import { useNav } from '../../../routing';

/** The plan that the signed-in client has yet to decide, if there is one. Staff have none. */
export function useWaitingPlanId(isClient: boolean): string | undefined {
  const pending = useRecommendations(isClient ? ownRecommendationsRequest('pending') : skip).data?.items;
  return pending?.find(({ planId }) => planId)?.planId ?? undefined;
}

function movesCloser({ allocation }: Outlook): boolean {
  const distance = (when: 'beforePct' | 'afterPct'): number =>
    allocation.reduce((total, share) => total + Math.abs(Number(share[when]) - Number(share.targetPct)), 0);
  return distance('afterPct') < distance('beforePct');
}

export function WaitingPlanRow({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const outlook = usePlanOutlook({ params: { id } }, { isShown: false }).data;
  return (
    <ListRow
      icon={Lightbulb}
      tone="accent"
      title="A plan is waiting for you"
      subtitle={outlook && movesCloser(outlook) ? 'It moves you closer to the target' : 'See what it would change'}
      onPress={() => nav.go('Plan', { id })}
    />
  );
}
