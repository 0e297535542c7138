import type { Dashboard } from '@shared/contracts/dashboard';
import { isRateStale } from '@shared/contracts/fx';
import { HOLDING_TYPE_INFO } from '@shared/contracts/holding-details';
import { formatDateTime } from '@shared/format';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { DoubtNotice } from '../portfolio/DoubtNotice';
import { Money, Notice, Row, ShareBar, Stack, Swatch, Text } from '../ui';
import { LinkCard } from './LinkCard';

export function NetWorthCard({ dashboard, onPress }: { dashboard: Dashboard; onPress: () => void }): ReactElement {
  return (
    <LinkCard title="Net worth" onPress={onPress}>
      <Money variant="hero" amount={dashboard.netWorthInr} />
      {dashboard.hasHoldings ? (
        <Breakdown {...dashboard} />
      ) : (
        <Text color="muted" style={styles.nothing}>
          Your advisor has not added holdings yet.
        </Text>
      )}
    </LinkCard>
  );
}

function Breakdown({
  assetsInr,
  liabilitiesInr,
  assetsByType,
  netWorthIncomplete,
  valueInDoubt,
  ratesAsOf,
}: Dashboard): ReactElement {
  const parts = assetsByType.map(({ type, valueInr }) => ({
    label: HOLDING_TYPE_INFO[type].label,
    examples: type === 'other' && ' · PPF, EPF, deposits',
    color: HOLDING_TYPE_INFO[type].color,
    valueInr,
    size: Number(valueInr),
  }));
  const sides = [
    { label: 'Assets', amount: assetsInr, signed: false },
    { label: 'Liabilities', amount: `-${liabilitiesInr}`, signed: true },
  ];
  return (
    <Stack style={styles.breakdown}>
      <Row wrap style={styles.halves}>
        {sides.map(({ label, ...figure }) => (
          <Stack key={label} gap="none" style={styles.half}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Money {...figure} />
          </Stack>
        ))}
      </Row>
      {parts.length > 0 && (
        <>
          <ShareBar parts={parts} />
          <Stack gap="sm">
            {parts.map(({ label, examples, color, valueInr }) => (
              <Row key={label}>
                <Swatch color={color} />
                <Text variant="label" weight="regular" style={styles.keyName}>
                  {label}
                  {examples && (
                    <Text variant="caption" color="muted">
                      {examples}
                    </Text>
                  )}
                </Text>
                <Money short variant="label" amount={valueInr} />
              </Row>
            ))}
          </Stack>
        </>
      )}
      {valueInDoubt && <DoubtNotice />}
      {netWorthIncomplete && (
        <Notice icon={TriangleAlert}>Net worth is incomplete: a forex holding has no rate yet, and is left out.</Notice>
      )}
      {ratesAsOf && isRateStale(ratesAsOf) && (
        <Text variant="caption" color="accent">{`Forex rates as of ${formatDateTime(ratesAsOf)}`}</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  nothing: { marginTop: space.sm },
  breakdown: { marginTop: 10 },
  halves: { columnGap: space.sm, rowGap: 5, justifyContent: 'space-between' },
  half: { minWidth: '47.5%' },
  keyName: { flexGrow: 1 },
});
