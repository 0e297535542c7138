import type { SipList } from '@shared/contracts/sips';
import type { ReactElement } from 'react';
import { AddRow } from '../../../components/holdings/AddRow';
import { SipRow } from '../../../components/portfolio/SipList';
import { Card, Section } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';

export function SipSection({ clientId, sips }: { clientId: string; sips: SipList }): ReactElement {
  const nav = useNav();
  const money = useMoney();
  return (
    <Section title="SIPs" detail={sips.items.length > 0 && `${money.rupees(sips.monthlyTotalInr)} a month`}>
      <Card layout="rows">
        {sips.items.map((sip) => (
          <SipRow key={sip.id} sip={sip} onPress={() => nav.go('EditSip', { clientId, id: sip.id })} />
        ))}
        <AddRow label="Add SIP" onPress={() => nav.go('NewSip', { clientId })} />
      </Card>
    </Section>
  );
}
