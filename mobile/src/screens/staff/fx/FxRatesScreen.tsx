import { type FxRate, isRateStale } from '@shared/contracts/fx';
import { formatDateTime, groupDigits } from '@shared/format';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useFxRates } from '../../../api/fx';
import { Button, ListRow, ListScreen, Notice, Pill, Text } from '../../../components/ui';
import { FxRateSheet } from './FxRateSheet';

export function FxRatesScreen(): ReactElement {
  const rates = useFxRates();
  const [draft, setDraft] = useState<Partial<FxRate>>();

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
      {draft && <FxRateSheet draft={draft} rates={rates.data?.items ?? []} onClose={() => setDraft(undefined)} />}
    </>
  );
}
