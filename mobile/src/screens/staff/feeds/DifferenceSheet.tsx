import type { Difference } from '@shared/contracts/balances';
import { formatDate, formatUnits } from '@shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeExcess } from '../../../components/feeds/wording';
import { Button, Divided, FundName, Notice, Sheet, ValueRow } from '../../../components/ui';
import { useNav } from '../../../routing';

export function DifferenceSheet({
  difference,
  onClose,
}: {
  difference: Difference;
  onClose: () => void;
}): ReactElement {
  const { clientId, clientName, holdingId, fundName, folio, date, ourUnits, registrarUnits, explanation } = difference;
  const nav = useNav();
  function openFund(): void {
    onClose();
    nav.go('FundLedger', { clientId, id: holdingId });
  }
  return (
    <Sheet
      title={`${clientName}: ${describeExcess(difference)}`}
      onClose={onClose}
      footer={nav.has('FundLedger') && <Button label="Open the fund’s transactions" onPress={openFund} />}
    >
      <FundName name={fundName} note={folio && `Folio ${folio}`} />
      <View>
        <Divided>
          <ValueRow label={`Ours on ${formatDate(date)}`} value={`${formatUnits(ourUnits)} units`} />
          <ValueRow label="The registrar’s" value={`${formatUnits(registrarUnits)} units`} />
        </Divided>
      </View>
      <Notice tone="info">{explanation}</Notice>
    </Sheet>
  );
}
