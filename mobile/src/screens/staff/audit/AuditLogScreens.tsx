import type { AuditRecord } from '@shared/contracts/audit';
import type { Holding } from '@shared/contracts/holdings';
import { formatDateTime } from '@shared/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useClientLog, useRatesLog } from '../../../api/audit';
import { useHoldings } from '../../../api/holdings';
import { ListRow, ListScreen } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import type { ListQuery } from '../../../lib/query';
import { ForClient } from '../clients/ForClient';
import { describeAuditRecord } from './describeAuditRecord';

const LOOKS = {
  insert: { icon: Plus, tone: 'gain' },
  update: { icon: Pencil, tone: 'info' },
  delete: { icon: Trash, tone: 'loss' },
} as const;

interface LogProps {
  log: ListQuery<{ items: AuditRecord[] }>;
  holdings?: readonly Holding[];
  header?: ReactNode;
}

function Log({ log, holdings, header }: LogProps): ReactElement {
  const { rupees } = useMoney();
  const holdingName = (id: unknown): string | undefined => holdings?.find((holding) => holding.id === id)?.name;
  return (
    <ListScreen
      title="Audit log"
      header={header}
      query={log}
      keyOf={({ id }) => String(id)}
      renderItem={(auditRecord) => {
        const { title, lines } = describeAuditRecord(auditRecord, { rupees, holdingName });
        const signature = `${auditRecord.actorName ?? 'Outside the app'} · ${formatDateTime(auditRecord.at)}`;
        return <ListRow {...LOOKS[auditRecord.operation]} title={title} subtitle={[...lines, signature].join('\n')} />;
      }}
      empty={{ title: 'No changes yet', message: 'Each change is kept here, with who made it and when.' }}
    />
  );
}

export function ClientLogScreen({ clientId }: { clientId: string }): ReactElement {
  const holdings = useHoldings({ query: { clientId } }).data?.items;
  return (
    <Log log={useClientLog({ query: { clientId } })} holdings={holdings} header={<ForClient clientId={clientId} />} />
  );
}

export const RatesLogScreen = (): ReactElement => <Log log={useRatesLog({ query: {} })} />;
