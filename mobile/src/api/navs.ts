import { navRoutes } from '@shared/contracts/navs';
import { query, upload } from './core';

export const useNavStatus = query(navRoutes.status);
export const useImportNavs = upload(navRoutes.import);
export const useSchemes = query(navRoutes.searchSchemes);
export const useScheme = query(navRoutes.scheme);
export const useHistoryGaps = query(navRoutes.gaps);
