import type { Scheme } from '@shared/contracts/navs';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PickerField } from '../../../components/forms';
import type { FieldProps } from '../../../components/forms/useContractForm';
import { useSchemeSearch } from './useSchemeSearch';

interface SchemeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The name of the scheme that the form starts with. */
  valueLabel?: string | null;
  /** Offers a choice of no scheme, in these words. Its value is blank. */
  noneLabel?: string;
  onPick?: (scheme: Scheme | null) => void;
}

/** A scheme's code, picked by searching. */
export function SchemeField<Values extends FieldValues>(props: SchemeFieldProps<Values>): ReactElement {
  const { noneLabel, onPick, ...field } = props;
  const { options, isSearching, ...search } = useSchemeSearch();
  const none = noneLabel && !isSearching ? [{ value: '', label: noneLabel, scheme: null }] : [];
  return (
    <PickerField
      {...field}
      {...search}
      placeholder="Search the schemes"
      options={[...none, ...options]}
      onPick={({ scheme }) => onPick?.(scheme)}
    />
  );
}
