import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { Session } from '@shared/contracts/sessions';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecommendations } from '../../../api/recommendations';
import { foldWaitingPlans } from '../../../components/recommendations/planSteps';
import { RecommendationCard } from '../../../components/recommendations/RecommendationCard';
import { Button, Section, Text } from '../../../components/ui';
import { useNav } from '../../../routing';

/** What was advised at a session, for the client or their advisor. */
export function SessionAdvice({ session, forAdvisor }: { session: Session; forAdvisor: boolean }): ReactElement | null {
  const nav = useNav();
  const { id: sessionId, clientId } = session;
  const items = useRecommendations({ query: { sessionId, limit: 200 } }).data?.items;
  if (!items || (items.length === 0 && !forAdvisor)) return null;

  const open = ({ id }: RecommendationSummary): void =>
    forAdvisor ? nav.go('StaffRecommendation', { clientId, id }) : nav.go('Recommendation', { id });
  const openPlan = (id: string): void => (forAdvisor ? nav.go('StaffPlan', { clientId, id }) : nav.go('Plan', { id }));
  const oldestFirst = [...items].sort(
    (a, b) => a.createdAt.localeCompare(b.createdAt) || (a.planStep ?? 0) - (b.planStep ?? 0),
  );
  return (
    <Section title="Advice from this session">
      {items.length === 0 && <Text color="muted">Nothing has been advised yet.</Text>}
      {foldWaitingPlans(oldestFirst).map((item) => (
        <RecommendationCard
          key={item.id}
          recommendation={item}
          among={items}
          view={forAdvisor ? 'advisor' : 'client'}
          onOpen={() => open(item)}
          onOpenPlan={openPlan}
        />
      ))}
      {forAdvisor && (
        <Button
          needsNetwork
          variant="secondary"
          icon={Plus}
          label="New plan"
          onPress={() => nav.go('NewPlan', { clientId, sessionId })}
        />
      )}
    </Section>
  );
}
