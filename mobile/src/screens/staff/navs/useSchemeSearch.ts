import { LONGEST_NAME } from '@shared/contracts/fields';
import { firstCharacters } from '@shared/format';
import { useState } from 'react';
import { skip } from '../../../api/core';
import { useSchemes } from '../../../api/navs';
import type { PickerOptions } from '../../../components/forms/PickerSheet';
import { type SchemeOption, schemeOption } from '../../../components/navs/schemeOption';

/** The options of a `PickerField` or a `PickerSheet` that searches the stored schemes, for `guess` until words are typed. */
export function useSchemeSearch(guess = ''): Required<PickerOptions<SchemeOption>> & { isSearching: boolean } {
  const [words, setWords] = useState('');
  const q = firstCharacters(words || guess, LONGEST_NAME);
  const { data, error, isFetching } = useSchemes(q ? { query: { q } } : skip, { keepPrevious: true });
  const noMatch = 'No scheme matches. Try fewer words, or upload AMFI’s NAV file under Market data.';
  return {
    options: q && !error ? (data?.items ?? []).map(schemeOption) : [],
    onSearch: setWords,
    isSearching: q !== '',
    isLoading: isFetching,
    emptyText: q ? (error?.message ?? noMatch) : 'Type a scheme’s name, its AMFI code or its ISIN.',
  };
}
