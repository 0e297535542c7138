import { type AuditFilter, auditFilter, type AuditRecord } from '@shared/contracts/audit';
import { formatDateTime } from '@shared/format';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useAuditLog, useRatesLog } from '../../../api/audit';
import { ListRow, ListScreen } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import type { ListQuery } from '../../../lib/query';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';
import { AuditFilters } from './AuditFilters';
import { describeAuditRecord } from './describeAuditRecord';

const LOOKS = {
  insert: { icon: Plus, tone: 'gain' },
  update: { icon: Pencil, tone: 'info' },
  delete: { icon: Trash, tone: 'loss' },
  download: { icon: Download, tone: 'accent' },
} as const;

interface LogProps {
  log: ListQuery<{ items: AuditRecord[] }>;
  /** For a log of more than one client. */
  namesClients?: boolean;
  isFiltered?: boolean;
  header?: ReactNode;
}

function Log({ log, namesClients, isFiltered, header }: LogProps): ReactElement {
  const { rupees } = useMoney();
  return (
    <ListScreen
      title="Audit log"
      header={header}
      query={log}
      keyOf={({ id }) => String(id)}
      renderItem={(auditRecord) => {
        const { title, lines } = describeAuditRecord(auditRecord, { rupees });
        const client = namesClients && auditRecord.record !== 'users' && auditRecord.clientName;
        const signature = `${auditRecord.actorName ?? 'Outside the app'} · ${formatDateTime(auditRecord.at)}`;
        return (
          <ListRow
            {...LOOKS[auditRecord.operation]}
            wholeTitle
            title={client ? `${title} for ${client}` : title}
            subtitle={[...lines, signature].join('\n')}
          />
        );
      }}
      empty={
        isFiltered
          ? { title: 'No entry matches', message: 'Remove a filter to see more.' }
          : { title: 'No changes yet', message: 'Each change is kept here, with who made it and when.' }
      }
    />
  );
}

export function ClientLogScreen({ clientId }: { clientId: string }): ReactElement {
  return <Log log={useAuditLog({ query: { clientId } })} header={<ForClient clientId={clientId} />} />;
}

export function FirmLogScreen(params: AuditFilter): ReactElement {
  const nav = useNav();
  const filter = auditFilter.safeParse(params).data ?? {};
  return (
    <Log
      namesClients
      isFiltered={Object.values(filter).some(Boolean)}
      log={useAuditLog({ query: filter })}
      header={<AuditFilters filter={filter} onChange={nav.setParams} />}
    />
  );
}

export const RatesLogScreen = (): ReactElement => <Log log={useRatesLog({ query: {} })} />;
