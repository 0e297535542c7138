import type { Difference } from '@shared/contracts/balances';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useState } from 'react';
import { useAgreement } from '../../../api/feeds';
import { DifferenceRow } from '../../../components/feeds/AgreementCard';
import { ListScreen } from '../../../components/ui';
import { DifferenceSheet } from './DifferenceSheet';

/** The funds whose units are not the registrar's: one client's, or everyone's. */
export function DifferencesScreen({ clientId }: { clientId?: string }): ReactElement {
  const [open, setOpen] = useState<Difference>();
  return (
    <>
      <ListScreen
        title="Differences"
        query={useAgreement({ query: { clientId } })}
        keyOf={({ holdingId }) => holdingId}
        renderItem={(difference) => <DifferenceRow difference={difference} onPress={() => setOpen(difference)} />}
        empty={{
          icon: CheckCheck,
          tone: 'gain',
          title: 'Nothing differs',
          message: 'A fund is listed here when a registrar’s balance is not its units on that day.',
        }}
      />
      {open && <DifferenceSheet difference={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
