import { HOLDING_TYPE_INFO, HOLDING_TYPES, type HoldingType } from '@shared/contracts/holding-details';
import type { HoldingList } from '@shared/contracts/holdings';
import type { ReactElement } from 'react';
import { useHolderChoice } from '../../../api/holders';
import { AddRow } from '../../../components/holdings/AddRow';
import { HoldingRow } from '../../../components/holdings/HoldingRow';
import { HOLDING_LOOKS } from '../../../components/holdings/looks';
import { RateNotices } from '../../../components/holdings/RateNotices';
import { Card, Money, Section } from '../../../components/ui';
import { useNav } from '../../../routing';

export function HoldingSections({ clientId, holdings }: { clientId: string; holdings: HoldingList }): ReactElement[] {
  const nav = useNav();
  const { nameOf } = useHolderChoice(clientId);

  function sectionOf(type: HoldingType): ReactElement {
    const items = holdings.items.filter((holding) => holding.type === type);
    const isValued = items.some(({ currentValueInr }) => currentValueInr !== null);
    const total = <Money variant="caption" color="muted" amount={holdings.totalsInr[type] ?? null} />;
    return (
      <Section key={type} title={HOLDING_TYPE_INFO[type].label} detail={isValued && total}>
        <RateNotices holdings={items} onUpdate={() => nav.go('FxRates')} />
        <Card layout="rows">
          {items.map((holding) => (
            <HoldingRow
              key={holding.id}
              holding={holding}
              holderName={nameOf(holding.holderId)}
              onPress={() => nav.go(holding.fund ? 'FundLedger' : 'EditHolding', { clientId, id: holding.id })}
            />
          ))}
          <AddRow label={`Add ${HOLDING_LOOKS[type].noun}`} onPress={() => nav.go('NewHolding', { clientId, type })} />
        </Card>
      </Section>
    );
  }
  return HOLDING_TYPES.map(sectionOf);
}
