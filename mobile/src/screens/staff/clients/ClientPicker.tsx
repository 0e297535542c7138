import { type ReactElement, useState } from 'react';
import { useClients } from '../../../api/clients';
import { PickerSheet } from '../../../components/forms';

export function ClientPicker({
  onPick,
  onClose,
}: {
  onPick: (clientId: string) => void;
  onClose: () => void;
}): ReactElement {
  const [q, setQ] = useState('');
  const { data, isFetching } = useClients({ query: { q } }, { keepPrevious: true });
  return (
    <PickerSheet
      title="For which client?"
      options={data?.items.map(({ id, name, email }) => ({ value: id, label: name, detail: email })) ?? []}
      isLoading={isFetching}
      onSearch={setQ}
      onPick={({ value }) => onPick(value)}
      onClose={onClose}
    />
  );
}
