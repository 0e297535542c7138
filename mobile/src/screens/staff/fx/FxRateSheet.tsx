import { currency as currencyCode, type FxRate, fxRateFields } from '@shared/contracts/fx';
import { BASE_CURRENCY, HOME_CURRENCY, toRupees } from '@shared/fx';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDeleteFxRate, useSetFxRate } from '../../../api/fx';
import { formatRate } from '../../../components/holdings/wording';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { toast } from '../../../components/ui';

const rateForm = fxRateFields.extend({ currency: currencyCode });

interface FxRateSheetProps {
  draft: Partial<FxRate>;
  rates: readonly FxRate[];
  onClose: () => void;
}

/** People think in rupees, so this shows up a rate that was typed the wrong way round. */
function effectOf(typed: unknown, rates: readonly FxRate[]): string | undefined {
  const rate = rateForm.safeParse(typed).data;
  if (!rate || rate.currency === BASE_CURRENCY) return undefined;
  const foreign = rate.currency === HOME_CURRENCY ? BASE_CURRENCY : rate.currency;
  const withTyped = new Map([...rates, { ...rate, fetchedAt: '' }].map((known) => [known.currency, known]));
  const rateInr = toRupees('1', foreign, withTyped)?.rateInr;
  return rateInr && `1 ${foreign} will be worth ${formatRate(rateInr)}.`;
}

export function FxRateSheet({ draft, rates, onClose }: FxRateSheetProps): ReactElement {
  const { currency = '', perUsd = '' } = draft;
  const [save, remove] = [useSetFxRate(), useDeleteFxRate()];
  const form = useContractForm(rateForm, { currency, perUsd });
  const effect = effectOf(useWatch({ control: form.control }), rates);

  const removal = {
    label: 'Delete rate',
    question: `Delete the ${currency} rate?`,
    run: () => remove({ params: { currency } }),
  };

  return (
    <FormSheet
      title={currency ? `${currency} rate` : 'New rate'}
      form={form}
      record={perUsd ? draft : undefined}
      submitLabel="Save rate"
      onClose={onClose}
      remove={perUsd ? removal : undefined}
      onSubmit={async (rate, { was }) => {
        await save({ params: { currency: rate.currency }, body: { perUsd: rate.perUsd }, was });
        toast('Rate saved');
      }}
    >
      {!currency && <TextField form={form} name="currency" label="Currency" autoCapitalize="characters" />}
      <TextField
        form={form}
        name="perUsd"
        label="Per US dollar"
        kind="decimal"
        hint={effect ?? 'How much of it one dollar buys.'}
      />
    </FormSheet>
  );
}
