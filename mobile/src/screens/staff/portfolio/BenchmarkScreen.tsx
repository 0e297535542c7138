import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import { useBenchmarkSetting, useSetBenchmark } from '../../../api/portfolio';
import { PickerSheet } from '../../../components/forms';
import { Button, Card, confirm, ListRow, Screen, Text, toast } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { useSchemeSearch } from '../navs/useSchemeSearch';

export function BenchmarkScreen(): ReactElement {
  const setBenchmark = useSetBenchmark();
  const search = useSchemeSearch();
  const [isPicking, setIsPicking] = useState(false);
  const [choose, isSaving] = useAsyncPress(async (schemeCode: string) => {
    await setBenchmark({ body: { schemeCode } });
    toast('Benchmark saved');
  });

  async function remove(): Promise<void> {
    const message = 'No client will see a comparison until another is chosen.';
    if (!(await confirm({ title: 'Remove the benchmark?', message, action: 'Remove' }))) return;
    await setBenchmark({ body: { schemeCode: null } });
    toast('Benchmark removed');
  }

  return (
    <Screen title="Benchmark" query={useBenchmarkSetting()}>
      {({ scheme }) => (
        <>
          <Card layout="rows">
            <ListRow
              icon={Scale}
              tone={scheme ? 'accent' : 'neutral'}
              title={scheme?.name ?? 'No benchmark yet'}
              subtitle={scheme ? `AMFI code ${scheme.schemeCode}` : 'Clients see no comparison'}
            />
          </Card>
          <Text color="muted">
            Every client of the firm sees their funds beside the same payments, on the same days, in this scheme. Choose
            the growth option of an index fund, and upload its NAV history back to your earliest client’s first
            investment.
          </Text>
          <Button
            needsNetwork
            busy={isSaving}
            label={scheme ? 'Choose another scheme' : 'Choose a scheme'}
            onPress={() => setIsPicking(true)}
          />
          {scheme && <Button needsNetwork variant="danger" label="Remove the benchmark" onPress={remove} />}
          {isPicking && (
            <PickerSheet
              {...search}
              title="Benchmark"
              value={scheme?.schemeCode}
              onPick={({ value }) => choose(value)}
              onClose={() => setIsPicking(false)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
