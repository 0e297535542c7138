import type { FieldNeeds } from '@shared/contracts/ledger-events';
import type { Holding } from '@shared/contracts/holdings';
import type { ReactElement } from 'react';
import { useNavOn } from '../../../api/navs';
import { TextField } from '../../../components/forms';
import { TradeFields } from '../../../components/ledger/TradeFields';
import { useMoney } from '../../../hooks/useMoney';
import { followSwitchAmount, LEG_FIELDS, type LedgerEventForm } from './eventValues';

interface LegFieldsProps {
  form: LedgerEventForm;
  needs: FieldNeeds;
  leg: keyof typeof LEG_FIELDS;
  fund: Holding;
  date: string;
  labelEnding?: string;
  /** Whether to offer all the units that the fund holds. */
  offersUnits?: boolean;
  /** Whether this is the way out of a switch that names both funds. */
  feedsOtherLeg?: boolean;
}

/** The units, NAV and amount of one leg of a ledger event. */
export function LegFields(props: LegFieldsProps): ReactElement {
  const { form, needs, leg, fund, date, labelEnding, offersUnits, feedsOtherLeg } = props;
  const money = useMoney();
  const names = LEG_FIELDS[leg];
  const isTrade = needs[names.nav] === 'needed';
  const knownNav = useNavOn(isTrade ? fund.schemeCode : null, date);
  const held = offersUnits && fund.fund && Number(fund.fund.units) > 0 ? fund.fund.units : null;

  if (isTrade) {
    return (
      <TradeFields
        form={form}
        names={names}
        labelEnding={labelEnding}
        knownNav={knownNav}
        unitsHeld={held}
        onAmountLeaving={
          feedsOtherLeg ? (amount) => followSwitchAmount(form, leg === 'own' ? 'other' : 'own', amount) : undefined
        }
      />
    );
  }
  const label = (words: string): string => [words, labelEnding].filter(Boolean).join(' ');
  const isCost = needs[names.amount] === 'cost';
  return (
    <>
      {needs[names.units] && (
        <TextField
          form={form}
          name={names.units}
          label={label('Units')}
          kind="decimal"
          hint={held ? `The fund holds ${money.units(held)} now.` : undefined}
        />
      )}
      {needs[names.nav] && (
        <TextField
          form={form}
          name={names.nav}
          label={label('NAV')}
          kind="decimal"
          hint="On the day, if you know it."
        />
      )}
      {needs[names.amount] && (
        <TextField
          form={form}
          name={names.amount}
          label={isCost ? 'Cost' : 'Amount'}
          kind="amount"
          hint={isCost ? 'What was first paid for these units. Gains are measured from it.' : undefined}
        />
      )}
    </>
  );
}
