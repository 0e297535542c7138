import {
  type FundSettlement,
  openingBalance,
  type PreviewFund,
  type Settlements,
  transferCost,
} from '@shared/contracts/statements';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { DateField, FormSheet, TextField, useContractForm } from '../forms';
import { Button, Text } from '../ui';

interface SheetProps<Value> {
  entered: Value | undefined;
  /** Passing undefined clears what was entered. */
  onSave: (value: Value | undefined) => Promise<void>;
  onClose: () => void;
}

export function OpeningSheet(
  props: SheetProps<FundSettlement['opening']> & { fund: Pick<PreviewFund, 'name' | 'scheme' | 'missing'> },
): ReactElement {
  const { fund, entered, onSave, onClose } = props;
  const form = useContractForm(openingBalance, {
    units: fund.missing?.units ?? entered?.units ?? '',
    costInr: entered?.costInr ?? '',
    boughtOn: entered?.boughtOn ?? '',
  });
  const before = fund.missing ? formatDate(fund.missing.date) : 'the first row';
  const remove = (): Promise<void> => onSave(undefined).then(onClose);
  return (
    <FormSheet title="Opening balance" form={form} submitLabel="Use this balance" onSubmit={onSave} onClose={onClose}>
      <Text color="muted">
        {`What the client held in ${fund.scheme?.name ?? fund.name} before ${before}. Importing the earlier statement later replaces it.`}
      </Text>
      <TextField
        form={form}
        name="units"
        kind="decimal"
        label="Units held"
        hint={fund.missing ? 'Filled in with the least that fits. The client may have held more.' : undefined}
      />
      <TextField form={form} name="costInr" kind="amount" label="What they cost" />
      <DateField
        form={form}
        name="boughtOn"
        label="Bought on"
        hint="Optional. It says how long the units have been held."
        clearable
      />
      {entered && <Button needsNetwork variant="danger" label="Remove opening balance" onPress={remove} />}
    </FormSheet>
  );
}

export function CostSheet(props: SheetProps<Settlements['transfers'][string]> & { row: number }): ReactElement {
  const { row, entered, onSave, onClose } = props;
  const form = useContractForm(transferCost, { costInr: entered?.costInr ?? '' });
  return (
    <FormSheet title={`Cost of row ${row}`} form={form} submitLabel="Use this cost" onSubmit={onSave} onClose={onClose}>
      <Text color="muted">
        Merged and gifted units keep the cost that they had before. Enter what was first paid for them, not their value
        on the day.
      </Text>
      <TextField form={form} name="costInr" kind="amount" label="What they cost" />
    </FormSheet>
  );
}
