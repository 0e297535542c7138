/** The fields of an order: its funds, picked from what the client holds, and its size. */
import type { HeldFund } from '@shared/contracts/orders';
import { aboveZero, amount } from '@shared/contracts/fields';
import { SIP_FREQUENCY_LABELS } from '@shared/contracts/sips';
import { today } from '@shared/dates';
import { totalOf } from '@shared/decimal';
import { formatRupees, formatUnits, formatWholeRupees } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import { type OrderKind, orderTakes, PER_PERIOD } from '@shared/orders';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRedemption } from '../../../api/capital-gains';
import { skip } from '../../../api/core';
import { useHolders } from '../../../api/holders';
import { useHeldFunds } from '../../../api/orders';
import { useSips } from '../../../api/sips';
import { ChipsField, DateField, type Option, optionsOf, PickerField, TextField } from '../../../components/forms';
import { HolderField } from '../../../components/holders/HolderField';
import { describeTerms } from '../../../components/orders/OutlookCard';
import { Notice } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMoney } from '../../../hooks/useMoney';
import { useSchemeSearch } from '../navs/useSchemeSearch';
import { type AdviceForm, isHoldingId } from './adviceForm';

interface PartProps {
  form: AdviceForm;
  clientId: string;
  kind: OrderKind;
}

function describeFund({ holderName, folio, currentValueInr, units, freeUnits, freeValueInr }: HeldFund): string {
  const free =
    freeUnits === units
      ? `${formatUnits(units)} units, all free`
      : `${formatUnits(freeUnits)} of ${formatUnits(units)} units free, worth ${formatWholeRupees(freeValueInr)}`;
  const held = Number(units) > 0 ? [formatWholeRupees(currentValueInr), free] : ['No units now'];
  return `${folio ? `${holderName} · Folio ${folio}` : holderName}\n${held.join(' · ')}`;
}

const shorten = (name: string): string => Object.values(splitFundName(name)).filter(Boolean).join(' · ');

const toOption = (fund: HeldFund): Option & { fundHouse: string | null } => ({
  value: fund.holdingId,
  label: shorten(fund.name),
  detail: describeFund(fund),
  fundHouse: fund.fundHouse,
});

function SourceField({ form, clientId, kind }: PartProps): ReactElement {
  const { data, error, isFetching } = useHeldFunds({ query: { clientId } });
  const chosen = useWatch({ control: form.control, name: 'fromHoldingId' });
  // An STP or SWP may draw on an empty fund that an earlier step of the plan fills.
  const options = (data?.items ?? [])
    .filter(({ units }) => Number(units) > 0 || orderTakes(kind, 'schedule'))
    .map(toOption);
  return (
    <PickerField
      form={form}
      name="fromHoldingId"
      label="From"
      placeholder="Choose a fund that they hold"
      hint={options.find(({ value }) => value === chosen)?.detail}
      options={options}
      isLoading={isFetching}
      emptyText={error?.message ?? 'They hold no such fund.'}
    />
  );
}

function DestinationField({ form, clientId, kind, name }: PartProps & { name: string | undefined }): ReactElement {
  const funds = useHeldFunds({ query: { clientId } }).data?.items ?? [];
  const holders = useHolders({ query: { clientId } }).data?.items ?? [];
  const [fromHoldingId, to] = useWatch({ control: form.control, name: ['fromHoldingId', 'to'] });
  const from = orderTakes(kind, 'from') ? funds.find(({ holdingId }) => holdingId === fromHoldingId) : undefined;
  const [words, setWords] = useState('');
  const search = useSchemeSearch(from?.fundHouse ?? '');

  const mayReceive = (fund: HeldFund): boolean => !from || (fund !== from && fund.holderId === from.holderId);
  const matches = (fund: HeldFund): boolean =>
    words
      ? words.split(/\s+/).every((word) => fund.name.toLowerCase().includes(word.toLowerCase()))
      : !from?.fundHouse || fund.fundHouse === from.fundHouse;
  const schemes = search.options
    .filter(({ value }) => value !== from?.schemeCode)
    .filter(
      ({ value }) => !from || !funds.some((it) => it.schemeCode === value && mayReceive(it) && it.folio === from.folio),
    )
    .map((option) => ({ ...option, fundHouse: option.scheme.fundHouse }));
  const held = funds.find(({ holdingId }) => holdingId === to);
  return (
    <>
      <PickerField
        {...search}
        form={form}
        name="to"
        label="To"
        placeholder="Choose a fund, or search the schemes"
        valueLabel={held?.name ?? name}
        hint={held && describeFund(held)}
        options={[...funds.filter((fund) => mayReceive(fund) && matches(fund)).map(toOption), ...schemes]}
        onSearch={(typed) => {
          setWords(typed);
          search.onSearch(typed);
        }}
        onPick={({ fundHouse }) => {
          form.setValue('toFundHouse', fundHouse);
          if (!form.getValues('holderId')) form.setValue('holderId', clientId, { shouldDirty: true });
        }}
      />
      {to && !isHoldingId(to) && !orderTakes(kind, 'from') ? (
        <HolderField form={form} name="holderId" holders={holders} />
      ) : null}
    </>
  );
}

function SipField({ form, clientId }: PartProps): ReactElement {
  const { data, isFetching } = useSips({ query: { clientId } });
  const funds = useHeldFunds({ query: { clientId } }).data?.items ?? [];
  const chosen = useWatch({ control: form.control, name: 'sipId' });
  const options = (data?.items ?? [])
    .filter(({ status }) => status !== 'stopped')
    .map((sip) => {
      const holder = funds.find(({ holdingId }) => holdingId === sip.holdingId)?.holderName;
      const terms = `${sip.kind.toUpperCase()} of ${formatRupees(sip.amountInr)} ${PER_PERIOD[sip.frequency]}`;
      const detail = [holder, terms, sip.toFundName && `to ${sip.toFundName}`, sip.status === 'paused' && 'Paused'];
      return { value: sip.id, label: shorten(sip.fundName), detail: detail.filter(Boolean).join(' · ') };
    });
  return (
    <PickerField
      form={form}
      name="sipId"
      label="SIP, STP or SWP"
      hint={options.find(({ value }) => value === chosen)?.detail}
      options={options}
      isLoading={isFetching}
      emptyText="They have none running."
    />
  );
}

/** What the sale would realize, as the amount is typed. */
function SaleNotice({ form, clientId }: PartProps): ReactElement | null {
  const money = useMoney();
  const [id, size, typed] = useWatch({ control: form.control, name: ['fromHoldingId', 'size', 'amountInr'] });
  const amountInr = aboveZero(amount).safeParse(useDebounced(typed, 300)).data;
  const query = { clientId, amountInr: size === 'all' ? undefined : amountInr };
  const { data, error } = useRedemption(id && (size === 'all' || amountInr) ? { params: { id }, query } : skip);
  const isLocked = size === 'all' && data && Number(data.lockedUnits) > 0;
  if (error?.status === 422 || isLocked) {
    const message = isLocked
      ? `${formatUnits(data.lockedUnits)} units are locked in, so not all can be sold.`
      : error!.message;
    return (
      <Notice role="status" tone="loss" icon={CircleAlert}>
        {message}
      </Notice>
    );
  }
  if (!data) return null;
  const sold = `${money.units(data.units)} units for ${money.whole(data.amountInr)}`;
  const gain = money.whole(totalOf([data.shortTermInr, data.longTermInr, data.unclassifiedInr]), { signed: true });
  return (
    <Notice role="status" tone="info">{`Sells about ${sold}.\nGain ${gain}. ${describeTerms(data, money)}.`}</Notice>
  );
}

const SIZES = optionsOf({ amount: 'An amount', all: 'All units' });

export function OrderFields({ toName, ...props }: PartProps & { toName: string | undefined }): ReactElement {
  const { form, kind } = props;
  const size = useWatch({ control: form.control, name: 'size' });
  const isAll = orderTakes(kind, 'allUnits') && size === 'all';
  const isScheduled = orderTakes(kind, 'schedule');
  const amountLabel = kind === 'sip_change' ? 'New amount' : isScheduled ? 'Amount of each instalment' : 'Amount';
  return (
    <>
      {orderTakes(kind, 'from') && <SourceField {...props} />}
      {orderTakes(kind, 'to') && <DestinationField {...props} name={toName} />}
      {orderTakes(kind, 'sip') && <SipField {...props} />}
      {orderTakes(kind, 'allUnits') && <ChipsField form={form} name="size" label="How much" options={SIZES} />}
      {orderTakes(kind, 'amount') && !isAll && (
        <TextField form={form} name="amountInr" label={amountLabel} kind="amount" />
      )}
      {orderTakes(kind, 'allUnits') && <SaleNotice {...props} />}
      {isScheduled && (
        <>
          <ChipsField form={form} name="frequency" label="Frequency" options={optionsOf(SIP_FREQUENCY_LABELS)} />
          <DateField form={form} name="startDate" label="First instalment" min={today()} />
        </>
      )}
    </>
  );
}
