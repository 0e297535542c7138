import { formatDateTime } from '@shared/format';
import { openMoves } from '@shared/moves';
import {
  canStillReopen,
  reopenDeadline,
  REQUEST_CATEGORY_LABELS,
  REQUEST_MOVES,
  type RequestStatus,
} from '@shared/service-requests';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useMoveServiceRequest, useServiceRequest } from '../../../api/service-requests';
import { MoveButtons } from '../../../components/status/MoveButtons';
import { ServiceRequestPill } from '../../../components/service-requests/ServiceRequestRow';
import { Card, confirm, Headline, Notice, Row, Screen, Section, Text, ValueRow } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../store/hooks';
import { ReplySheet } from './ReplySheet';

const MOVE_WORDS = { open: 'Reopened', in_progress: 'Started', resolved: 'Resolved', closed: 'Closed' };

const CLOSING = {
  title: 'Close this request?',
  message: 'A closed request can’t be reopened.',
  action: 'Close request',
};

/** For the client and for staff, each with their own moves. */
export function ServiceRequestScreen({ id }: { id: string }): ReactElement {
  const { role } = useUser();
  const now = useNow();
  const moveRequest = useMoveServiceRequest();
  const [replyingWith, setReplyingWith] = useState<'resolved' | 'open'>();

  async function move(status: RequestStatus): Promise<void> {
    if (status === 'resolved' || status === 'open') return setReplyingWith(status);
    if (status !== 'closed' || (await confirm(CLOSING))) await moveRequest({ params: { id }, body: { status } });
  }

  return (
    <Screen
      title="Service request"
      query={useServiceRequest(id)}
      footer={(request) => {
        const moves = openMoves(REQUEST_MOVES, request, role, now);
        return moves.length > 0 && <MoveButtons moves={moves} forward={['resolved', 'closed']} onMove={move} />;
      }}
    >
      {(request) => (
        <>
          <Row>
            <ServiceRequestPill status={request.status} />
          </Row>
          <Headline>{request.subject}</Headline>
          <Card layout="rows">
            {role !== 'client' && <ValueRow label="Client" value={request.clientName} />}
            <ValueRow label="Category" value={REQUEST_CATEGORY_LABELS[request.category]} />
            <ValueRow label="Raised" value={formatDateTime(request.createdAt)} />
            {request.updatedAt !== request.createdAt && (
              <ValueRow label="Updated" value={formatDateTime(request.updatedAt)} />
            )}
          </Card>
          {request.status === 'resolved' && request.resolvedAt && canStillReopen(request, now) && (
            <Notice tone="info" icon={Clock}>
              {`${role === 'client' ? 'You' : 'The client'} can reopen this until ${formatDateTime(reopenDeadline(request.resolvedAt))}.`}
            </Notice>
          )}
          <Section title="Description">
            <Text variant="prose" selectable>
              {request.description}
            </Text>
          </Section>
          {request.replies.length > 0 && (
            <Section title="Replies">
              {request.replies.map(({ status, note, authorName, at }) => (
                <Card key={at}>
                  <Text
                    variant="caption"
                    color="muted"
                  >{`${MOVE_WORDS[status]} by ${authorName} · ${formatDateTime(at)}`}</Text>
                  <Text variant="prose" selectable>
                    {note}
                  </Text>
                </Card>
              ))}
            </Section>
          )}
          {replyingWith && <ReplySheet id={id} status={replyingWith} onClose={() => setReplyingWith(undefined)} />}
        </>
      )}
    </Screen>
  );
}
