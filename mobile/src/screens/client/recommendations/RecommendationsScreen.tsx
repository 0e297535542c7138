import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import {
  ownRecommendationsRequest,
  usePendingRecommendationCount,
  useRecommendations,
} from '../../../api/recommendations';
import { ActionProgress } from '../../../components/actions/ActionProgress';
import { RecommendationCard } from '../../../components/recommendations/RecommendationCard';
import { foldWaitingPlans } from '../../../components/recommendations/planSteps';
import { groupBySession } from '../../../components/actions/sessionGroups';
import { ListScreen, Segmented } from '../../../components/ui';
import { useNav } from '../../../routing';

type Tab = 'pending' | 'decided' | 'actions';

const EMPTY = {
  pending: {
    icon: Lightbulb,
    title: 'Nothing to decide',
    message: 'When your advisor recommends something, it will wait for you here.',
  },
  decided: {
    icon: CircleCheck,
    title: 'No decisions yet',
    message: 'Recommendations that you approve or reject are kept here.',
  },
  actions: {
    icon: ListChecks,
    title: 'No actions yet',
    message: 'Approve a recommendation, and you can follow it here until it is done.',
  },
};

export function RecommendationsScreen({ tab: asked }: { tab?: Tab }): ReactElement {
  const nav = useNav();
  const tab = asked === 'decided' || asked === 'actions' ? asked : 'pending';
  const isActions = tab === 'actions';
  const options = [
    { value: 'pending', label: 'Pending', count: usePendingRecommendationCount() },
    { value: 'decided', label: 'Decided' },
    { value: 'actions', label: 'Actions' },
  ] as const;
  const query = useRecommendations(ownRecommendationsRequest(isActions ? 'approved' : tab));

  return (
    <ListScreen
      title="Recommendations"
      query={query}
      header={
        <Segmented
          label="Recommendations"
          options={options}
          value={tab}
          onChange={(next) => nav.setParams({ tab: next })}
        />
      }
      empty={EMPTY[tab]}
      layout={isActions ? 'rows' : 'cards'}
      sections={isActions ? groupBySession : (items) => [{ items: foldWaitingPlans(items) }]}
      renderItem={(recommendation) => {
        const open = (): void => nav.go('Recommendation', { id: recommendation.id });
        return isActions ? (
          <ActionProgress
            action={recommendation}
            onOpen={open}
            onOpenFund={(id) => nav.go('Fund', { id })}
            onContact={() => nav.go('Contacts')}
          />
        ) : (
          <RecommendationCard
            recommendation={recommendation}
            among={query.data?.items ?? []}
            onOpen={open}
            onOpenPlan={(id) => nav.go('Plan', { id })}
          />
        );
      }}
    />
  );
}
