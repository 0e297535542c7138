import type { Holder } from '@shared/contracts/holders';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipsField } from '../forms';
import type { FieldProps } from '../forms/useContractForm';

type HolderFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & { holders: readonly Holder[] };

/** Asks whose something is, in an account with several holders. The client's own id is the usual starting value. */
export function HolderField<Values extends FieldValues>(props: HolderFieldProps<Values>): ReactElement | null {
  const { holders, ...field } = props;
  if (holders.length < 2) return null;
  return <ChipsField {...field} label="Holder" options={holders.map(({ id, name }) => ({ value: id, label: name }))} />;
}
