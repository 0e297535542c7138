import type { AwaitingClients } from '@shared/contracts/reviews';
import { formatCount } from '@shared/format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { skip } from '../../../api/core';
import { useAwaitingClients } from '../../../api/reviews';
import { Button, confirm, Notice, ProgressBar, QueryState, Row, Stack, Text, toast } from '../../../components/ui';
import { reviewFields, toPeriod, useReviewForm } from './reviewForm';
import { type Previewed, ReviewSteps } from './ReviewSteps';
import { type Progress, usePublishToAll } from './usePublishToAll';

const MOST_NAMED = 3;

function describeAwaiting({ items, published }: AwaitingClients): string {
  if (items.length === 0) {
    return published > 0 ? 'All your clients have this period’s review.' : 'None of your clients holds anything yet.';
  }
  const skipped = published > 0 ? ` ${formatCount(published, 'other has', 'others have')} it already.` : '';
  return `${formatCount(items.length, 'client')} will get a review of their own.${skipped}`;
}

function RunState({ progress: { total, published, failures } }: { progress: Progress }): ReactElement {
  const named = failures.slice(0, MOST_NAMED).map(({ name, message }) => `${name}: ${message}`);
  return (
    <Stack gap="sm">
      <Text role="status" variant="strong" tabular>{`Published ${published} of ${total}`}</Text>
      <ProgressBar label="Publishing" value={published / total} />
      {failures.length > 0 && (
        <Notice role="alert" tone="loss" icon={CircleAlert}>
          {[`${formatCount(failures.length, 'review')} failed.`, ...named].join('\n')}
        </Notice>
      )}
    </Stack>
  );
}

function PublishButtons({ draft, onEdit, onDone, items }: Previewed & Pick<AwaitingClients, 'items'>): ReactElement {
  const { progress, start, stop } = usePublishToAll(draft);
  const clients = formatCount(items.length, 'client');

  async function publish(): Promise<void> {
    const message = 'Each gets their own review in Reports, with this note. Keep this screen open until it is done.';
    if (!(await confirm({ title: `Publish to ${clients}?`, message, action: 'Publish' }))) return;
    const { published, total } = await start(items);
    if (published < total) return;
    toast(`${formatCount(total, 'review')} published`);
    onDone();
  }

  return (
    <Stack>
      {progress && <RunState progress={progress} />}
      {progress?.isRunning ? (
        <Button variant="secondary" label="Stop" onPress={stop} />
      ) : (
        <Row>
          <Button variant="secondary" label="Edit" onPress={onEdit} />
          <Button grow needsNetwork disabled={items.length === 0} label={`Publish to ${clients}`} onPress={publish} />
        </Row>
      )}
    </Stack>
  );
}

export function PublishReviewsScreen(): ReactElement {
  const form = useReviewForm();
  const [firstDay, lastDay] = useWatch({ control: form.control, name: ['firstDay', 'lastDay'] });
  const days = reviewFields.safeParse({ firstDay, lastDay, holderId: '' }).data;
  const awaiting = useAwaitingClients(days ? { query: toPeriod(days) } : skip);
  const items = awaiting.data?.items ?? [];
  return (
    <ReviewSteps
      title="Publish reviews"
      form={form}
      clientId={items[0]?.clientId}
      noteHint="Every client reads this same note on their first page. The preview is the first client’s."
      renderActions={(previewed) => <PublishButtons {...previewed} items={items} />}
    >
      {days ? (
        <QueryState query={awaiting}>{(data) => <Notice icon={Users}>{describeAwaiting(data)}</Notice>}</QueryState>
      ) : (
        <Notice icon={CircleAlert}>Choose a first and a last day, in that order and no later than today.</Notice>
      )}
    </ReviewSteps>
  );
}
