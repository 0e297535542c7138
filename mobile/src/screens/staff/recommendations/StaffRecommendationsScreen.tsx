import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useRecommendations } from '../../../api/recommendations';
import { QUEUE_POLLING } from '../../../api/polling';
import { RecommendationCard } from '../../../components/recommendations/RecommendationCard';
import { Button, ListScreen, Segmented } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';
import { ClientPicker } from '../clients/ClientPicker';
import { RegisterButton } from './RegisterButton';

const VIEWS = {
  pending: { label: 'Waiting', order: 'Longest waiting first', empty: 'Nothing is waiting for a decision' },
  decided: { label: 'Decided', order: 'Latest decision first', empty: 'No decisions yet' },
  rejected: { label: 'Rejected', order: 'Latest decision first', empty: 'Nothing has been rejected' },
};
type View = keyof typeof VIEWS;
const OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value: value as View, label }));

/** An advisor's recommendations: to one client, or to all of them. */
export function StaffRecommendationsScreen({ clientId }: { clientId?: string }): ReactElement {
  const nav = useNav();
  const [status, setStatus] = useState<View>('pending');
  const [isChoosingClient, setIsChoosingClient] = useState(false);
  const recommendTo = (id: string): void => nav.go('NewRecommendation', { clientId: id });

  return (
    <>
      <ListScreen
        title="Recommendations"
        right={<RegisterButton clientId={clientId} />}
        header={
          <>
            {clientId !== undefined && <ForClient clientId={clientId} />}
            <Segmented label="Recommendations" options={OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        query={useRecommendations({ query: { clientId, status } }, QUEUE_POLLING)}
        layout="cards"
        sections={(items) => [{ title: VIEWS[status].order, items }]}
        renderItem={(recommendation) => (
          <RecommendationCard
            recommendation={recommendation}
            view={clientId ? 'advisor' : 'all clients'}
            onPress={() => nav.go('StaffRecommendation', { clientId: recommendation.clientId, id: recommendation.id })}
          />
        )}
        empty={{
          icon: Lightbulb,
          title: VIEWS[status].empty,
          message: 'Clients decide on what you recommend in their own app.',
        }}
        footer={
          <Button
            needsNetwork
            icon={Plus}
            label="New recommendation"
            onPress={() => (clientId ? recommendTo(clientId) : setIsChoosingClient(true))}
          />
        }
      />
      {isChoosingClient && <ClientPicker onPick={recommendTo} onClose={() => setIsChoosingClient(false)} />}
    </>
  );
}
