import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useRecommendations } from '../../../api/recommendations';
import { RecommendationCard } from '../../../components/recommendations/RecommendationCard';
import { foldWaitingPlans } from '../../../components/recommendations/planSteps';
import { PickerSheet } from '../../../components/forms';
import { Button, ListScreen, Row, Segmented } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';
import { ClientPicker } from '../clients/ClientPicker';
import { useSchemeSearch } from '../navs/useSchemeSearch';
import { RegisterButton } from './RegisterButton';

const VIEWS = {
  pending: { label: 'Waiting', order: 'Longest waiting first', empty: 'Nothing is waiting for a decision' },
  decided: { label: 'Decided', order: 'Latest decision first', empty: 'No decisions yet' },
  rejected: { label: 'Rejected', order: 'Latest decision first', empty: 'Nothing has been rejected' },
};
type View = keyof typeof VIEWS;
const OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value: value as View, label }));

type NewScreen = 'NewRecommendation' | 'NewPlan';

function AdviseManyButton(): ReactElement {
  const nav = useNav();
  const [isChoosing, setIsChoosing] = useState(false);
  const search = useSchemeSearch();
  return (
    <Row>
      <Button
        small
        variant="secondary"
        icon={Users}
        label="Advise the holders of a fund"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PickerSheet
          {...search}
          title="Which fund?"
          onPick={({ value }) => nav.go('SchemeHolders', { schemeCode: value })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Row>
  );
}

/** An advisor's recommendations: to one client, or to all of them. */
export function StaffRecommendationsScreen({ clientId }: { clientId?: string }): ReactElement {
  const nav = useNav();
  const [status, setStatus] = useState<View>('pending');
  const [awaitingClient, setAwaitingClient] = useState<NewScreen>();
  const begin = (screen: NewScreen): void => (clientId ? nav.go(screen, { clientId }) : setAwaitingClient(screen));
  const query = useRecommendations({ query: { clientId, status } });

  return (
    <>
      <ListScreen
        title="Recommendations"
        right={<RegisterButton clientId={clientId} />}
        header={
          <>
            {clientId === undefined ? <AdviseManyButton /> : <ForClient clientId={clientId} />}
            <Segmented label="Recommendations" options={OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        query={query}
        layout="cards"
        sections={(items) => [{ title: VIEWS[status].order, items: foldWaitingPlans(items) }]}
        renderItem={(recommendation) => (
          <RecommendationCard
            recommendation={recommendation}
            view={clientId ? 'advisor' : 'all clients'}
            among={query.data?.items ?? []}
            onOpenPlan={(id) => nav.go('StaffPlan', { clientId: recommendation.clientId, id })}
            onOpen={() => nav.go('StaffRecommendation', { clientId: recommendation.clientId, id: recommendation.id })}
          />
        )}
        empty={{
          icon: Lightbulb,
          title: VIEWS[status].empty,
          message: 'Clients decide on what you recommend in their own app.',
        }}
        footer={
          <Row align="stretch">
            <Button needsNetwork variant="secondary" label="New plan" onPress={() => begin('NewPlan')} />
            <Button
              grow
              needsNetwork
              icon={Plus}
              label="New recommendation"
              onPress={() => begin('NewRecommendation')}
            />
          </Row>
        }
      />
      {awaitingClient && (
        <ClientPicker
          onPick={(id) => nav.go(awaitingClient, { clientId: id })}
          onClose={() => setAwaitingClient(undefined)}
        />
      )}
    </>
  );
}
