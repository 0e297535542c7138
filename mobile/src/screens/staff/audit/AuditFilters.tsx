import { type AuditFilter, auditFilter } from '@shared/contracts/audit';
import type { UserProfile } from '@shared/contracts/users';
import { today } from '@shared/dates';
import { formatDate } from '@shared/format';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useClients } from '../../../api/clients';
import { skip } from '../../../api/core';
import { useStaff, useUserById } from '../../../api/users';
import { DateField, FormSheet, type Option, PickerField, useContractForm } from '../../../components/forms';
import { Chip, Row } from '../../../components/ui';

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

const useNameOf = (id: string | undefined): string | undefined =>
  useUserById(id ? { params: { id } } : skip).data?.name;

const optionOf = ({ id, name, email }: UserProfile): Option => ({ value: id, label: name, detail: email });

/** A chip that opens the filters, and one for each filter in force, which removes it. */
export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { clientId, actorId, from, to } = filter;
  const [clientName, actorName] = [useNameOf(clientId), useNameOf(actorId)];
  const labels = {
    clientId: clientId && `For ${clientName ?? 'one client'}`,
    actorId: actorId && `By ${actorName ?? 'one person'}`,
    from: from && `From ${formatDate(from)}`,
    to: to && `To ${formatDate(to)}`,
  };
  return (
    <Row wrap>
      <Chip icon={ListFilter} label="Filter" onPress={() => setIsOpen(true)} />
      {Object.entries(labels).map(
        ([name, label]) =>
          label && (
            <Chip
              key={name}
              icon={X}
              label={label}
              aria-label={`Remove filter: ${label}`}
              onPress={() => onChange({ ...filter, [name]: undefined })}
            />
          ),
      )}
      {isOpen && <FilterSheet filter={filter} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}

function FilterSheet({ filter, onChange, onClose }: AuditFiltersProps & { onClose: () => void }): ReactElement {
  const { clientId = '', actorId = '', from = '', to = '' } = filter;
  const form = useContractForm(auditFilter, { clientId, actorId, from, to });
  const [q, setQ] = useState('');
  const clients = useClients({ query: { q } }, { keepPrevious: true });
  const clientOptions = clients.data?.items.map(optionOf) ?? [];
  const staff = useStaff().data?.items.filter(({ name }) => name.toLowerCase().includes(q.toLowerCase())) ?? [];
  const search = { onSearch: setQ, isLoading: clients.isFetching };
  return (
    <FormSheet
      title="Filter the log"
      form={form}
      submitLabel="Show entries"
      onSubmit={async (chosen) => onChange(chosen)}
      onClose={onClose}
    >
      <PickerField
        {...search}
        form={form}
        name="clientId"
        label="Client"
        valueLabel={useNameOf(clientId)}
        options={[{ value: '', label: 'Any' }, ...clientOptions]}
      />
      <PickerField
        {...search}
        form={form}
        name="actorId"
        label="Done by"
        valueLabel={useNameOf(actorId)}
        options={[{ value: '', label: 'Anyone' }, ...staff.map(optionOf), ...clientOptions]}
      />
      <DateField clearable form={form} name="from" label="From" max={today()} />
      <DateField clearable form={form} name="to" label="To" max={today()} />
    </FormSheet>
  );
}
