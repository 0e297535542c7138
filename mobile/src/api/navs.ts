import { date } from '@shared/contracts/fields';
import type { NavPoint } from '@shared/contracts/nav-points';
import { navRoutes } from '@shared/contracts/navs';
import { mutation, pagedQuery, query, skip, upload } from './core';

export const useNavStatus = query(navRoutes.status);
export const useImportNavs = upload(navRoutes.import);
export const useNavImports = pagedQuery(navRoutes.imports);
export const useUndoNavImport = mutation(navRoutes.undoImport);
export const useSchemeNavs = pagedQuery(navRoutes.schemeNavs);
export const useSchemes = query(navRoutes.searchSchemes);
export const useScheme = query(navRoutes.scheme);
export const useUpdateScheme = mutation(navRoutes.updateScheme);
export const useAddSchemeNav = mutation(navRoutes.addSchemeNav);
export const useHistoryGaps = query(navRoutes.gaps);

/** A scheme's latest NAV on or before a day, once both are given and it has loaded. */
export function useNavOn(schemeCode: string | null, day: string): NavPoint | null {
  const isAskable = schemeCode && date.safeParse(day).success;
  const scheme = useScheme(isAskable ? { params: { schemeCode }, query: { date: day } } : skip).data;
  return scheme?.nav && scheme.navDate ? { date: scheme.navDate, nav: scheme.nav } : null;
}
