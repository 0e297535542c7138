import {
  type DetailKey,
  DETAILS,
  HOLDING_TYPE_INFO,
  HOLDING_TYPES,
  type HoldingType,
} from '@shared/contracts/holding-details';
import { type Holding, type NewHolding, newHolding } from '@shared/contracts/holdings';
import { today } from '@shared/dates';
import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { useHolderChoice } from '../../../api/holders';
import { useAddHolding, useDeleteHolding, useHolding, useUpdateHolding } from '../../../api/holdings';
import { HOLDING_LOOKS } from '../../../components/holdings/looks';
import { type Edit, FormScreen, useContractForm } from '../../../components/forms';
import { Loaded } from '../../../components/ui';
import { useNav } from '../../../routing';
import { HoldingFields } from './HoldingFields';

const FUND_DELETION =
  'Its transactions, NAV points and SIPs go with it, and its gains leave the portfolio. This can’t be undone.';

const asTyped = (key: DetailKey, value = ''): string => (DETAILS[key].format === 'rupees' ? groupDigits(value) : value);

/** The server dates a new value today, so the day that the form shows goes with it even where it was left as it was. */
function withValuesDay({ body, was }: Edit<NewHolding>, { type, meta }: NewHolding): Edit<NewHolding> {
  const isRevalued = type === 'other' && body.currentValueInr !== undefined;
  return { was, body: isRevalued ? { ...body, meta: { ...body.meta, valuedOn: meta?.valuedOn } } : body };
}

export function NewHoldingScreen({ clientId, type }: { clientId: string; type?: string }): ReactElement {
  return <HoldingForm clientId={clientId} type={HOLDING_TYPES.find((known) => known === type) ?? 'mutual_fund'} />;
}

export function EditHoldingScreen({ id }: { clientId: string; id: string }): ReactElement {
  return (
    <Loaded title="Edit holding" query={useHolding({ params: { id } })}>
      {(holding) => <HoldingForm clientId={holding.clientId} type={holding.type} holding={holding} />}
    </Loaded>
  );
}

interface HoldingFormProps {
  clientId: string;
  type: HoldingType;
  holding?: Holding;
}

function HoldingForm({ clientId, type, holding }: HoldingFormProps): ReactElement {
  const nav = useNav();
  const [add, update, remove] = [useAddHolding(), useUpdateHolding(), useDeleteHolding()];
  const { holders } = useHolderChoice(clientId);
  const { noun } = HOLDING_LOOKS[type];
  const isFund = type === 'mutual_fund';
  const details = holding?.meta ?? { kind: 'deposit', valuedOn: today() };
  const form = useContractForm(newHolding, {
    clientId,
    holderId: holding?.holderId ?? clientId,
    type,
    name: holding?.name ?? '',
    schemeCode: holding?.schemeCode ?? '',
    investedInr: holding && !isFund && Number(holding.investedInr) > 0 ? groupDigits(holding.investedInr) : '',
    currentValueInr: groupDigits((!isFund && type !== 'forex' && holding?.currentValueInr) || ''),
    currency: holding?.currency ?? '',
    foreignAmount: groupDigits(holding?.foreignAmount ?? ''),
    meta: Object.fromEntries(HOLDING_TYPE_INFO[type].details.map((key) => [key, asTyped(key, details[key])])),
  });

  return (
    <FormScreen
      title={`${holding ? 'Edit' : 'New'} ${noun}`}
      form={form}
      record={holding}
      submitLabel={`Save ${noun}`}
      savedMessage="Saved"
      onSubmit={(body, edit) =>
        holding ? update({ params: { id: holding.id }, ...withValuesDay(edit, body) }) : add({ body })
      }
      onSaved={isFund && !holding ? ({ id }) => nav.replace('FundLedger', { clientId, id }) : undefined}
      remove={
        holding && {
          label: `Delete ${noun}`,
          question: `Delete ${holding.name}?`,
          message: isFund ? FUND_DELETION : undefined,
          run: () => remove({ params: { id: holding.id } }),
          onRemoved: () => nav.backTo('Workspace', { clientId }),
        }
      }
    >
      <HoldingFields form={form} type={type} holders={holders} isNew={!holding} />
    </FormScreen>
  );
}
