/** The parts of a client's line, which the table and the phone's list share. */
import { ATTENTION_KINDS, type BookClient, type BookSort } from '@shared/contracts/book';
import { daysBetween, today } from '@shared/dates';
import { formatDate, formatPercent, NO_FIGURE } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { gainColor, Icon, type IconType, Pill, Row, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import type { ColorName } from '../../../theme';
import { statePillOf } from '../users/statePill';
import { ATTENTION_LOOKS } from './attentionKinds';

/** A month between instalments, and a few days for the file to come. */
const OLD_RECORDS_DAYS = 35;

interface ClientProps {
  client: BookClient;
}

function Mark({ icon, label, color }: { icon: IconType; label: string; color: ColorName }): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon icon={icon} size={13} color={color} />
    </View>
  );
}

export function ClientXirr({
  client: { xirrPct, xirrPending },
  prefix = '',
}: ClientProps & { prefix?: string }): ReactElement {
  return (
    <Row gap="xs">
      {xirrPending && <Mark icon={RefreshCw} label="Being updated" color="muted" />}
      <Text variant="label" tabular color={xirrPending || xirrPct === null ? 'muted' : gainColor(xirrPct)}>
        {prefix + formatPercent(xirrPct, { signed: true })}
      </Text>
    </Row>
  );
}

export function RecordsUpTo({ client: { recordsUpTo }, prefix = '' }: ClientProps & { prefix?: string }): ReactElement {
  const isOld = recordsUpTo !== null && daysBetween(recordsUpTo, today()) > OLD_RECORDS_DAYS;
  return (
    <Row gap="xs">
      {isOld && <Mark icon={Clock} label="Old" color="accent" />}
      <Text variant="caption" tabular weight={isOld ? 'semibold' : undefined} color={isOld ? 'accent' : 'muted'}>
        {prefix + (recordsUpTo ? formatDate(recordsUpTo) : NO_FIGURE)}
      </Text>
    </Row>
  );
}

/** A list has room for one more figure: the one that it is sorted by, or else the day that records reach. */
export function ClientFact({ client, sort }: ClientProps & { sort: BookSort }): ReactElement {
  const money = useMoney();
  const { monthlySipsInr, lastReviewOn, recordsUpTo } = client;
  const facts: Partial<Record<BookSort, string>> = {
    sips: `SIPs ${money.whole(monthlySipsInr)} a month`,
    review: lastReviewOn ? `Last review ${formatDate(lastReviewOn)}` : 'No review yet',
  };
  if (!facts[sort] && recordsUpTo) return <RecordsUpTo client={client} prefix="Records to " />;
  return (
    <Text variant="caption" color="muted">
      {facts[sort] ?? 'No records yet'}
    </Text>
  );
}

export function ClientMarks({ client }: ClientProps): ReactNode {
  const kinds = ATTENTION_KINDS.filter((kind) => client.attention[kind] > 0);
  const state = statePillOf(client);
  if (kinds.length === 0 && !state) return null;
  return (
    <Row wrap gap="xs" style={{ paddingVertical: 4 }}>
      {kinds.map((kind) => {
        const { tone, describe } = ATTENTION_LOOKS[kind];
        return <Pill key={kind} tone={tone} label={describe(client.attention[kind])} />;
      })}
      {state}
    </Row>
  );
}
