import { ASSET_CLASSES } from '@shared/allocation';
import { type Target, targetFields } from '@shared/contracts/targets';
import { today } from '@shared/dates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRemoveTarget, useSetTarget, useTarget } from '../../../api/targets';
import { DateField, FormScreen, TextField, useContractForm } from '../../../components/forms';
import { Loaded, Row, Stack, Text } from '../../../components/ui';

const TITLE = 'Target allocation';

export function TargetScreen({ clientId }: { clientId: string }): ReactElement {
  return (
    <Loaded title={TITLE} query={useTarget({ params: { id: clientId } })}>
      {(target) => <TargetForm clientId={clientId} target={target} />}
    </Loaded>
  );
}

function TargetForm({ clientId, target }: { clientId: string; target: Target }): ReactElement {
  const [setTarget, removeTarget] = [useSetTarget(), useRemoveTarget()];
  const params = { id: clientId };
  const form = useContractForm(targetFields, {
    shares: Object.fromEntries(ASSET_CLASSES.map((name) => [name, String(Number(target.shares[name]) || '')])),
    agreedOn: target.agreedOn ?? today(),
  });
  const typed = Object.values(useWatch({ control: form.control, name: 'shares' }));
  const total = typed.reduce<number>((sum, share) => sum + (parseFloat(String(share)) || 0), 0);
  const removal = { label: 'Remove the target', question: 'Remove the target?', run: () => removeTarget({ params }) };

  return (
    <FormScreen
      title={TITLE}
      form={form}
      record={target}
      savedMessage="Target saved"
      onSubmit={(body, { was }) => setTarget({ params, body, was })}
      remove={target.agreedOn ? removal : undefined}
      footer={<Text weight="semibold" align="right" tabular>{`Total ${Number(total.toFixed(2))}%`}</Text>}
    >
      <Text color="muted">
        The share of the mutual funds that each asset class should have, for all holders together. The client sees it
        beside the actual one.
      </Text>
      <Row wrap align="flex-start" gap="md">
        {ASSET_CLASSES.map((name) => (
          <Stack key={name} style={HALF}>
            <TextField form={form} name={`shares.${name}`} label={`${name} (%)`} kind="decimal" placeholder="0" />
          </Stack>
        ))}
      </Row>
      <DateField form={form} name="agreedOn" label="Agreed on" max={today()} />
    </FormScreen>
  );
}

const HALF = { flexGrow: 1, flexBasis: '40%' } as const;
