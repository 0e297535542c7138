import type { Holding } from '@shared/contracts/holdings';
import type { HolderChoice } from '../../../api/holders';
import type { Option } from '../../../components/forms';

/** The funds among some holdings, for a picker. The holder and the folio tell two of one scheme apart. */
export const fundOptions = (holdings: readonly Holding[] = [], nameOf?: HolderChoice['nameOf']): Option[] =>
  holdings
    .filter(({ type }) => type === 'mutual_fund')
    .map(({ id, name, holderId, meta }) => ({
      value: id,
      label: name,
      detail: [nameOf?.(holderId), meta.folio && `Folio ${meta.folio}`].filter(Boolean).join(' · ') || undefined,
    }));
