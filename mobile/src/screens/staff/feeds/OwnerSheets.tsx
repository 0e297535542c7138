import type { WaitingInvestor } from '@shared/contracts/feeds';
import { type ReactElement, useState } from 'react';
import { useHolders } from '../../../api/holders';
import type { Owner } from '../../../components/feeds/wording';
import { PickerSheet } from '../../../components/forms';
import { ClientPicker } from '../clients/ClientPicker';

interface OwnerSheetsProps {
  investor: WaitingInvestor;
  onChoose: (investor: WaitingInvestor, owner: Owner) => void;
  onClose: () => void;
}

const NEW_HOLDER = 'new';

function HolderPicker({
  clientId,
  investor,
  onChoose,
  onClose,
}: OwnerSheetsProps & { clientId: string }): ReactElement {
  const { data, error, isFetching } = useHolders({ query: { clientId } });
  const holders = data?.items ?? [];
  const [client] = holders;
  const options = [
    ...holders.map(({ id, name }) => ({ value: id, label: name, detail: id === clientId ? 'The client' : 'Family' })),
    { value: NEW_HOLDER, label: 'A new holder', detail: `Adds ${investor.name} to this account` },
  ];
  return (
    <PickerSheet
      title={`Who is ${investor.name}?`}
      options={client ? options : []}
      isLoading={isFetching}
      emptyText={error?.message}
      onPick={({ value, label }) => {
        const holder =
          value === NEW_HOLDER ? { holderId: null, holderName: null } : { holderId: value, holderName: label };
        onChoose(investor, { ...holder, clientId, clientName: client?.name ?? '', reason: 'chosen', isStrong: true });
      }}
      onClose={onClose}
    />
  );
}

/** Asks for a client, and then which of their holders the investor is. */
export function OwnerSheets(
  props: Omit<OwnerSheetsProps, 'investor'> & { investor: WaitingInvestor | undefined },
): ReactElement | null {
  const { investor, onChoose, onClose } = props;
  const [picked, setPicked] = useState<{ investor: WaitingInvestor; clientId: string }>();
  if (picked) return <HolderPicker {...picked} onChoose={onChoose} onClose={() => setPicked(undefined)} />;
  return investor ? <ClientPicker onPick={(clientId) => setPicked({ investor, clientId })} onClose={onClose} /> : null;
}
