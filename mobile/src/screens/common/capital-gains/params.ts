import type { PortfolioView } from '../portfolio/useView';

/** Which holder and year a screen shows. With neither, the client's own gains in the latest year that has any. */
export type GainsParams = PortfolioView['query'] & { financialYear?: string };

/** Only these are asked of the server, whatever else a link holds. */
export const gainsQueryOf = ({ clientId, asOf, holderId, financialYear }: GainsParams): GainsParams => ({
  clientId,
  asOf,
  holderId,
  financialYear,
});
