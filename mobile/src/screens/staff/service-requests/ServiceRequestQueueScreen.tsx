import { REQUEST_STATUS_LABELS, REQUEST_STATUSES, type RequestStatus } from '@shared/service-requests';
import type { ReactElement } from 'react';
import { useServiceRequestCounts, useServiceRequests } from '../../../api/service-requests';
import { ServiceRequestRow } from '../../../components/service-requests/ServiceRequestRow';
import { StatusTabs } from '../../../components/status/StatusTabs';
import { ListScreen } from '../../../components/ui';
import { useNav } from '../../../routing';

const WHEN_EMPTY: Record<RequestStatus, string> = {
  open: 'No open requests',
  in_progress: 'No requests in progress',
  resolved: 'No resolved requests',
  closed: 'No closed requests',
};

export function ServiceRequestQueueScreen(params: { status?: RequestStatus }): ReactElement {
  const nav = useNav();
  const status = REQUEST_STATUSES.find((known) => known === params.status) ?? 'open';
  const counts = useServiceRequestCounts().data;
  return (
    <ListScreen
      title="Requests"
      query={useServiceRequests({ query: { status } })}
      header={<StatusTabs labels={REQUEST_STATUS_LABELS} counts={counts} value={status} onChange={nav.setParams} />}
      renderItem={(request) => (
        <ServiceRequestRow inQueue request={request} onPress={() => nav.go('ServiceRequest', { id: request.id })} />
      )}
      empty={{
        title: WHEN_EMPTY[status],
        message: status === 'open' ? 'What your clients ask for will appear here.' : undefined,
      }}
    />
  );
}
