import type { Holder } from '@shared/contracts/holders';
import type { Holding } from '@shared/contracts/holdings';
import { formatCount } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { AddRow } from '../../../components/holdings/AddRow';
import { Avatar, Card, ListRow, Section } from '../../../components/ui';
import { EditHolderSheet, NewHolderSheet } from './HolderSheets';

interface FamilySectionProps {
  clientId: string;
  holders: readonly Holder[];
  holdings: readonly Holding[];
}

/** The holders other than the client. */
export function FamilySection({ clientId, holders, holdings }: FamilySectionProps): ReactElement {
  const [open, setOpen] = useState<Holder | 'new' | null>(null);
  const countOf = ({ id }: Holder): number => holdings.filter(({ holderId }) => holderId === id).length;
  const close = (): void => setOpen(null);
  return (
    <Section title="Family">
      <Card layout="rows">
        {holders
          .filter(({ id }) => id !== clientId)
          .map((holder) => (
            <ListRow
              key={holder.id}
              leading={<Avatar name={holder.name} />}
              title={holder.name}
              subtitle={countOf(holder) > 0 ? formatCount(countOf(holder), 'holding') : 'No holdings yet'}
              onPress={() => setOpen(holder)}
            />
          ))}
        <AddRow label="Add family member" onPress={() => setOpen('new')} />
      </Card>
      {open === 'new' && <NewHolderSheet clientId={clientId} onClose={close} />}
      {open && open !== 'new' && <EditHolderSheet holder={open} canDelete={countOf(open) === 0} onClose={close} />}
    </Section>
  );
}
