import { HOLDING_TYPE_INFO, HOLDING_TYPES, type HoldingType } from '@shared/contracts/holding-details';
import type { ReactElement } from 'react';
import { useHolderChoice } from '../../../api/holders';
import { useHoldings } from '../../../api/holdings';
import { HolderChips } from '../../../components/holders/HolderSwitch';
import { HoldingRow } from '../../../components/holdings/HoldingRow';
import { HOLDING_LOOKS } from '../../../components/holdings/looks';
import { RateNotices } from '../../../components/holdings/RateNotices';
import { HideAmountsButton } from '../../../components/portfolio/HideAmountsButton';
import { Card, ListScreen, Money, Segmented, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';

const WORDS: Record<HoldingType, { total: string; none: string }> = {
  mutual_fund: { total: 'Value of funds', none: 'No mutual funds' },
  insurance: { total: 'Surrender value of policies', none: 'No insurance policies' },
  forex: { total: 'Forex in rupees', none: 'No foreign currency' },
  real_estate: { total: 'Value of property', none: 'No real estate' },
  other: { total: 'Value of other assets', none: 'No other assets' },
  liability: { total: 'Amount owed', none: 'No liabilities' },
};

const TABS = HOLDING_TYPES.map((value) => ({
  value,
  label: value === 'other' ? 'Other' : HOLDING_TYPE_INFO[value].label,
}));

export function HoldingsScreen({ type: wanted }: { type?: string }): ReactElement {
  const nav = useNav();
  const holder = useHolderChoice();
  const holdings = useHoldings({ query: { holderId: holder.holderId } });
  const type = HOLDING_TYPES.find((known) => known === wanted) ?? 'mutual_fund';
  const shown = holdings.data?.items.filter((holding) => holding.type === type) ?? [];
  const isValued = shown.some(({ currentValueInr }) => currentValueInr !== null);
  const open = shown.filter(({ fund }) => !fund?.closed);

  return (
    <ListScreen
      title="Assets"
      right={<HideAmountsButton />}
      query={holdings}
      header={
        <>
          <HolderChips choice={holder} />
          <Segmented
            label="Type of asset"
            options={TABS}
            value={type}
            onChange={(picked) => nav.setParams({ type: picked })}
          />
          {isValued && (
            <Card>
              <Stack gap="xs">
                <Text variant="label" color="muted">
                  {WORDS[type].total}
                </Text>
                <Money variant="hero" amount={holdings.data?.totalsInr[type] ?? null} />
              </Stack>
            </Card>
          )}
          <RateNotices holdings={shown} />
        </>
      }
      sections={() => [{ items: open }, { title: 'Closed funds', items: shown.filter(({ fund }) => fund?.closed) }]}
      renderItem={(holding) => (
        <HoldingRow
          holding={holding}
          holderName={holder.holderId ? undefined : holder.nameOf(holding.holderId)}
          onPress={() => nav.go('Holding', { id: holding.id })}
        />
      )}
      empty={{
        icon: HOLDING_LOOKS[type].icon,
        title: WORDS[type].none,
        message: 'Your advisor keeps this list. If something is missing, let them know.',
      }}
    />
  );
}
