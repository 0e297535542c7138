import { REQUEST_STATUS_LABELS, REQUEST_STATUSES, type RequestStatus } from '@shared/service-requests';
import type { ReactElement } from 'react';
import { BADGE_POLL_MS } from '../../../api/badges';
import { useRequestCounts, useRequests } from '../../../api/requests';
import { optionsOf } from '../../../components/forms';
import { RequestRow } from '../../../components/requests/RequestRow';
import { ListScreen, Segmented } from '../../../components/ui';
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
  const counts: Partial<Record<RequestStatus, number>> = useRequestCounts().data ?? {};
  const segments = optionsOf(REQUEST_STATUS_LABELS).map((option) => ({
    ...option,
    count: counts[option.value] || undefined,
  }));
  return (
    <ListScreen
      title="Requests"
      query={useRequests({ query: { status } }, { pollMs: BADGE_POLL_MS })}
      header={
        <Segmented
          label="Status"
          options={segments}
          value={status}
          onChange={(next) => nav.setParams({ status: next })}
        />
      }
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
