import type { Dashboard } from '@shared/contracts/dashboard';
import { formatCount } from '@shared/format';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { makeStyles, space } from '../../theme';
import { Quote } from '../recommendations/History';
import { shortDay } from '../recommendations/wording';
import { Button, Card, Divided, ListRow, Text } from '../ui';

interface NeedsYouCardProps {
  dashboard: Dashboard;
  onOpenPlan: (id: string) => void;
  onOpenAdvice: (id: string) => void;
  onOpenPending: () => void;
}

interface Decision {
  key: string;
  title: string;
  subtitle: string;
  open: () => void;
}

/** Each plan has a row, and all other advice shares one, so that the card stays short. */
function listDecisions({
  dashboard: { toDecide },
  onOpenPlan,
  onOpenAdvice,
  onOpenPending,
}: NeedsYouCardProps): Decision[] {
  const plans = toDecide.flatMap(({ id, title, steps }) =>
    steps === null
      ? []
      : {
          key: id,
          title: 'Decide on your plan',
          subtitle: `${title} · ${formatCount(steps, 'step')}`,
          open: () => onOpenPlan(id),
        },
  );
  const [first, ...others] = toDecide.filter(({ steps }) => steps === null);
  if (!first) return plans;
  const advice =
    others.length === 0
      ? { title: 'Decide on new advice', subtitle: first.title, open: () => onOpenAdvice(first.id) }
      : {
          title: `Decide on ${others.length + 1} recommendations`,
          subtitle: `${first.title}, and ${others.length} more`,
          open: onOpenPending,
        };
  return [...plans, { key: first.id, ...advice }];
}

/** What only the client can move on. It is not drawn while nothing waits. */
export function NeedsYouCard(props: NeedsYouCardProps): ReactElement | null {
  const { toDecide, waitingOnClient } = props.dashboard;
  const styles = useStyles();
  const { whole } = useMoney();
  const count = toDecide.length + waitingOnClient.length;
  if (count === 0) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="section" color="accent">{`Needs you · ${count}`}</Text>
      <Divided>
        {listDecisions(props).map(({ key, open, ...words }) => (
          <ListRow
            key={key}
            icon={Lightbulb}
            tone="accent"
            {...words}
            action={<Button small label="Open" aria-label={`Open: ${words.title}`} onPress={open} />}
          />
        ))}
        {waitingOnClient.map(({ id, title, amountInr, note, by, since }) => (
          <View key={id}>
            <ListRow
              icon={Hourglass}
              tone="accent"
              title="An order is waiting on you"
              subtitle={amountInr === null ? title : `${title} · ${whole(amountInr)}`}
              onPress={() => props.onOpenAdvice(id)}
            />
            <View style={styles.note}>
              <Quote text={note}>
                <Text variant="caption" color="muted">{`${by} · ${shortDay(since)}`}</Text>
              </Quote>
            </View>
          </View>
        ))}
      </Divided>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingBottom: space.xs, borderColor: colors.amber },
  note: { marginTop: -space.xs, marginBottom: space.md, marginLeft: 48 },
}));
