import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { formatDateTime } from '@shared/format';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useRemindClient } from '../../../api/news';
import { Button, Row, Text, toast } from '../../../components/ui';

/** For pending advice, or an action that waits on its client. Reminding of one step reminds of its whole plan. */
export function Reminder({ recommendation }: { recommendation: RecommendationSummary }): ReactElement {
  const { id, clientName, remindedAt } = recommendation;
  const send = useRemindClient();
  async function remind(): Promise<void> {
    await send({ params: { id } });
    toast(`A reminder is on its way to ${clientName}`);
  }
  return (
    <Row wrap justify="space-between" style={{ rowGap: 0 }}>
      <Text variant="caption" color="muted">
        {remindedAt ? `Last reminded ${formatDateTime(remindedAt)}` : 'Not reminded yet'}
      </Text>
      <Button small needsNetwork variant="secondary" icon={BellRing} label="Remind client" onPress={remind} />
    </Row>
  );
}
