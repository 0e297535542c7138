import { type AttentionKind, bookQuery, type BookSort, defaultOrderOf } from '@shared/contracts/book';
import { LONGEST_NAME } from '@shared/contracts/fields';
import { firstCharacters } from '@shared/format';
import { useState } from 'react';
import { useDebounced } from '../../../hooks/useDebounced';
import { useNav } from '../../../routing';

/** The order and the filter live in the URL, so that a reload or a link keeps them. */
export type BookParams = { sort?: string; order?: string; attention?: string };

export interface BookView {
  query: { sort: BookSort; order: 'asc' | 'desc'; attention: AttentionKind | undefined; q: string | undefined };
  typed: string;
  setTyped: (words: string) => void;
  /** Choosing the same column again reverses it. */
  sortBy: (sort: BookSort) => void;
  filterBy: (attention: AttentionKind | undefined) => void;
}

export function useBookView(params: BookParams): BookView {
  const nav = useNav();
  const [typed, setTyped] = useState('');
  const q = useDebounced(firstCharacters(typed.trim(), LONGEST_NAME)) || undefined;
  // A mistyped link shows the whole book.
  const { sort, order = defaultOrderOf(sort), attention } = bookQuery.safeParse(params).data ?? bookQuery.parse({});
  const reversed = order === 'asc' ? 'desc' : 'asc';
  return {
    query: { sort, order, attention, q },
    typed,
    setTyped,
    sortBy: (next) => nav.setParams({ sort: next, order: next === sort ? reversed : undefined }),
    filterBy: (kind) => nav.setParams({ attention: kind }),
  };
}
