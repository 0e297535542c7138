import type { BenchmarkSetting } from '@shared/contracts/portfolio';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import {
  useBenchmarkSetting,
  useClientBenchmark,
  useSetBenchmark,
  useSetClientBenchmark,
} from '../../../api/portfolio';
import { PickerSheet } from '../../../components/forms';
import { Button, Card, confirm, ListRow, Screen, Text, toast } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { combineQueries } from '../../../lib/query';
import { useSchemeSearch } from '../navs/useSchemeSearch';

type Save = (edit: { body: { schemeCode: string | null }; was: BenchmarkSetting }) => Promise<unknown>;

export function BenchmarkScreen(): ReactElement {
  const save = useSetBenchmark();
  return (
    <Screen title="Benchmark" query={useBenchmarkSetting()}>
      {(setting) => (
        <BenchmarkChoice
          setting={setting}
          save={save}
          without={{ title: 'No benchmark yet', subtitle: 'Only clients with their own see a comparison' }}
          advice={
            'Each client with no benchmark of their own sees their funds beside the same payments, on the same days, in ' +
            'this scheme. Choose the growth option of an index fund, and upload its NAV history back to your earliest ' +
            'client’s first investment.'
          }
        />
      )}
    </Screen>
  );
}

export function ClientBenchmarkScreen({ clientId }: { clientId: string }): ReactElement {
  const params = { id: clientId };
  const save = useSetClientBenchmark();
  const query = combineQueries({ own: useClientBenchmark({ params }), firms: useBenchmarkSetting() });
  return (
    <Screen title="Client’s benchmark" query={query}>
      {({ own, firms }) => (
        <BenchmarkChoice
          setting={own}
          save={(edit) => save({ params, ...edit })}
          without={
            firms.scheme
              ? { title: firms.scheme.name, subtitle: 'The firm’s benchmark applies' }
              : { title: 'No benchmark yet', subtitle: 'The client sees no comparison' }
          }
          advice={
            'Choose a scheme that takes about as much risk as this client does, such as a hybrid fund for a cautious ' +
            'one. Choose its growth option, and upload its NAV history back to the client’s first investment.'
          }
        />
      )}
    </Screen>
  );
}

interface BenchmarkChoiceProps {
  setting: BenchmarkSetting;
  save: Save;
  /** What holds while no scheme is chosen. */
  without: { title: string; subtitle: string };
  advice: string;
}

function BenchmarkChoice({ setting, save, without, advice }: BenchmarkChoiceProps): ReactElement {
  const { scheme } = setting;
  const search = useSchemeSearch();
  // The setting as it stood when the picker opened. A reload behind the picker has not been seen.
  const [seen, setSeen] = useState<BenchmarkSetting>();
  const [choose, isSaving] = useAsyncPress(async (schemeCode: string, was: BenchmarkSetting) => {
    await save({ body: { schemeCode }, was });
    toast('Benchmark saved');
  });

  async function remove(): Promise<void> {
    if (!(await confirm({ title: 'Remove the benchmark?', message: `${without.subtitle}.`, action: 'Remove' }))) return;
    await save({ body: { schemeCode: null }, was: setting });
    toast('Benchmark removed');
  }

  return (
    <>
      <Card layout="rows">
        <ListRow
          wholeTitle
          icon={Scale}
          tone={scheme ? 'accent' : 'neutral'}
          {...(scheme ? { title: scheme.name, subtitle: `AMFI code ${scheme.schemeCode}` } : without)}
        />
      </Card>
      <Text color="muted">{advice}</Text>
      <Button
        needsNetwork
        busy={isSaving}
        label={scheme ? 'Choose another scheme' : 'Choose a scheme'}
        onPress={() => setSeen(setting)}
      />
      {scheme && <Button needsNetwork variant="danger" label="Remove the benchmark" onPress={remove} />}
      {seen && (
        <PickerSheet
          {...search}
          title="Benchmark"
          value={seen.schemeCode}
          onPick={({ value }) => choose(value, seen)}
          onClose={() => setSeen(undefined)}
        />
      )}
    </>
  );
}
