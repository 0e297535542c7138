import type { Holding } from '@shared/contracts/holdings';
import type { Option } from '../../../components/forms';

/** The funds among some holdings, for a picker. The folio tells two of one scheme apart. */
export const fundOptions = (holdings: readonly Holding[] = []): Option[] =>
  holdings
    .filter(({ type }) => type === 'mutual_fund')
    .map(({ id, name, meta }) => ({ value: id, label: name, detail: meta.folio && `Folio ${meta.folio}` }));
