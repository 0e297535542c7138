import type { ReactElement } from 'react';
import { useHolders } from '../../../api/holders';
import { usePublishReview } from '../../../api/reviews';
import { ChipsField } from '../../../components/forms';
import { Button, confirm, Row, toast } from '../../../components/ui';
import { failureOf } from '../../../lib/errors';
import { ForClient } from '../clients/ForClient';
import { EVERYONE, useReviewForm } from './reviewForm';
import { type Previewed, ReviewSteps } from './ReviewSteps';

function PublishButtons({ draft, onEdit, onDone }: Previewed): ReactElement {
  const publish = usePublishReview();

  async function publishOrReplace(): Promise<void> {
    try {
      await publish({ body: draft });
    } catch (error) {
      if (failureOf(error).status !== 409) throw error;
      const replace = await confirm({
        title: 'Replace the earlier review?',
        message: 'The client already has a review of this period. This one would take its place.',
        action: 'Replace',
      });
      if (!replace) return;
      await publish({ body: { ...draft, replace } });
    }
    toast('Review published');
    onDone();
  }

  return (
    <Row>
      <Button grow variant="secondary" label="Edit" onPress={onEdit} />
      <Button grow needsNetwork label="Publish" onPress={publishOrReplace} />
    </Row>
  );
}

export function NewReviewScreen({ clientId }: { clientId: string }): ReactElement {
  const form = useReviewForm();
  const holders = useHolders({ query: { clientId } }).data?.items ?? [];
  const options = [{ id: EVERYONE, name: 'Everyone' }, ...holders].map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ReviewSteps
      title="New review"
      form={form}
      clientId={clientId}
      header={<ForClient clientId={clientId} />}
      noteHint="The client reads this on the first page."
      renderActions={(previewed) => <PublishButtons {...previewed} />}
    >
      {holders.length > 1 && <ChipsField form={form} name="holderId" label="Holder" options={options} />}
    </ReviewSteps>
  );
}
