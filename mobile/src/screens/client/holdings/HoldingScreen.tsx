import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useHolderChoice } from '../../../api/holders';
import { useHolding, useHoldings } from '../../../api/holdings';
import { HoldingValue } from '../../../components/holdings/HoldingValue';
import { HOLDING_LOOKS } from '../../../components/holdings/looks';
import { detailsOf, figuresOf } from '../../../components/holdings/wording';
import { Button, Card, Screen, Section, ValueRow } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { withListFallback } from '../../../lib/query';
import { useNav } from '../../../routing';

export function HoldingScreen({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const money = useMoney();
  const { holderId, nameOf } = useHolderChoice();
  const query = withListFallback(useHolding({ params: { id } }), useHoldings({ query: { holderId } }), id);

  return (
    <Screen title="Asset detail" query={query}>
      {(holding) => (
        <>
          <HoldingValue
            holding={holding}
            subtitle={[HOLDING_LOOKS[holding.type].kind, nameOf(holding.holderId)].filter(Boolean).join(' · ')}
            note={holding.type === 'insurance' ? 'Your net worth counts this value, not the cover.' : undefined}
          />
          {holding.fund && (
            <Button
              variant="secondary"
              icon={ChartLine}
              label="See performance"
              onPress={() => nav.go('Fund', { id })}
            />
          )}
          <Section title="Details">
            <Card layout="rows">
              {[...figuresOf(holding, money), ...detailsOf(holding, money)].map(([label, value], index) => (
                <ValueRow key={index} label={label} value={value} />
              ))}
            </Card>
          </Section>
        </>
      )}
    </Screen>
  );
}
