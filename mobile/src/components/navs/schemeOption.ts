import type { Scheme } from '@shared/contracts/navs';
import { formatDate, formatNav } from '@shared/format';
import type { Option } from '../forms';

export interface SchemeOption extends Option {
  scheme: Scheme;
}

/** A detail line that tells schemes apart, since hundreds of them share a name. */
export function schemeDetail({ schemeCode, isin, nav, navDate }: Scheme): string {
  const latest = nav && navDate ? `${formatNav(nav)} on ${formatDate(navDate)}` : 'No NAV';
  return [schemeCode, isin, latest].filter(Boolean).join(' · ');
}

export const schemeOption = (scheme: Scheme): SchemeOption => ({
  value: scheme.schemeCode,
  label: scheme.name,
  detail: schemeDetail(scheme),
  scheme,
});
