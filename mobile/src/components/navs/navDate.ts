import { formatDate } from '@shared/format';

interface Priced {
  navDate: string | null;
  /** A fund with no recent NAV is valued at the price of its last trade. */
  navFromTrade?: boolean;
}

export const navDateLabel = ({ navFromTrade }: Priced): string =>
  navFromTrade ? 'Price of the trade on' : 'NAV as of';

export const navDateText = (priced: Priced): string =>
  priced.navDate ? `${navDateLabel(priced)} ${formatDate(priced.navDate)}` : '';
