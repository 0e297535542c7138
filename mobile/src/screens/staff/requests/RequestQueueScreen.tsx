import { REQUEST_STATUS_LABELS, REQUEST_STATUSES, type RequestStatus } from '@shared/service-requests';
import type { ReactElement } from 'react';
import { BADGE_POLL_MS } from '../../../api/badges';
import { useRequestCounts, useRequests } from '../../../api/requests';
import { RequestRow } from '../../../components/requests/RequestRow';
import { StatusTabs } from '../../../components/StatusTabs';
import { ListScreen } from '../../../components/ui';
import { useNav } from '../../../navigation';

const WHEN_EMPTY: Record<RequestStatus, string> = {
  open: 'No open requests',
  in_progress: 'No requests in progress',
  resolved: 'No resolved requests',
  closed: 'No closed requests',
};

export function RequestQueueScreen(params: { status?: RequestStatus }): ReactElement {
  const nav = useNav();
  const status = REQUEST_STATUSES.find((known) => known === params.status) ?? 'open';
  const counts = useRequestCounts().data;
  return (
    <ListScreen
      title="Requests"
      query={useRequests({ query: { status } }, { pollMs: BADGE_POLL_MS })}
      header={<StatusTabs labels={REQUEST_STATUS_LABELS} counts={counts} value={status} onChange={nav.setParams} />}
      renderItem={(request) => (
        <RequestRow inQueue request={request} onPress={() => nav.go('Request', { id: request.id })} />
      )}
      empty={{
        title: WHEN_EMPTY[status],
        message: status === 'open' ? 'What your clients ask for will appear here.' : undefined,
      }}
    />
  );
}
