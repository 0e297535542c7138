import { capitalGainsRoutes } from '@shared/contracts/capital-gains';
import { download, query } from './core';

export const useCapitalGains = query(capitalGainsRoutes.get);
export const useSaveGainsWorkbook = download(capitalGainsRoutes.workbook);
export const useRedemption = query(capitalGainsRoutes.redemption);
