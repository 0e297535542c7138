import { currency as currencyCode, type FxRate, fxRateFields, isRateStale } from '@shared/contracts/fx';
import { formatDateTime, groupDigits } from '@shared/format';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useDeleteFxRate, useFxRates, useSetFxRate } from '../../../api/fx';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { Button, confirm, ListRow, ListScreen, Notice, Pill, Text, toast } from '../../../components/ui';

type Draft = Partial<FxRate>;

const rateForm = fxRateFields.extend({ currency: currencyCode });

export function FxRatesScreen(): ReactElement {
  const rates = useFxRates();
  const [draft, setDraft] = useState<Draft>();

  return (
    <>
      <ListScreen
        title="FX rates"
        query={rates}
        header={
          <>
            <Text color="muted">
              How much of each currency one US dollar buys. Every forex holding needs the INR rate. Clients see a
              warning once a rate is a day old.
            </Text>
            {rates.data?.missing.map((currency) => (
              <Notice
                key={currency}
                icon={TriangleAlert}
                action={{ label: `Enter ${currency}`, needsNetwork: true, onPress: () => setDraft({ currency }) }}
              >
                {`Some holdings have no value until there is a rate for ${currency}.`}
              </Notice>
            ))}
          </>
        }
        footer={<Button needsNetwork icon={Plus} label="Add rate" onPress={() => setDraft({})} />}
        keyOf={({ currency }) => currency}
        renderItem={(rate) => (
          <ListRow
            needsNetwork
            icon={Banknote}
            tone="gain"
            title={rate.currency}
            subtitle={formatDateTime(rate.fetchedAt)}
            value={groupDigits(rate.perUsd)}
            detail={isRateStale(rate.fetchedAt) ? <Pill tone="accent" label="Over a day old" /> : 'per USD'}
            onPress={() => setDraft(rate)}
          />
        )}
        empty={{ icon: Banknote, title: 'No rates yet', message: 'Start with INR: the rupees that a dollar buys.' }}
      />
      {draft && <RateSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}

function RateSheet({ draft, onClose }: { draft: Draft; onClose: () => void }): ReactElement {
  const { currency = '', perUsd = '' } = draft;
  const [save, remove] = [useSetFxRate(), useDeleteFxRate()];
  const form = useContractForm(rateForm, { currency, perUsd });

  async function askAndRemove(): Promise<void> {
    if (!(await confirm({ title: `Delete the ${currency} rate?`, action: 'Delete', destructive: true }))) return;
    await remove({ params: { currency } });
    onClose();
  }

  return (
    <FormSheet
      title={currency ? `${currency} rate` : 'New rate'}
      form={form}
      submitLabel="Save rate"
      onClose={onClose}
      onSubmit={async (rate) => {
        await save({ params: { currency: rate.currency }, body: { perUsd: rate.perUsd } });
        toast('Rate saved');
      }}
    >
      {!currency && (
        <TextField form={form} name="currency" label="Currency" autoCapitalize="characters" maxLength={3} />
      )}
      <TextField form={form} name="perUsd" label="Per US dollar" kind="decimal" hint="Saving dates the rate now." />
      {perUsd !== '' && (
        <Button needsNetwork variant="danger" icon={Trash} label="Delete rate" onPress={askAndRemove} />
      )}
    </FormSheet>
  );
}
