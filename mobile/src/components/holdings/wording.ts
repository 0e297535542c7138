import {
  ASSET_KINDS,
  type DetailKey,
  DETAILS,
  HOLDING_TYPE_INFO,
  isAssetKind,
} from '@shared/contracts/holding-details';
import type { Holding } from '@shared/contracts/holdings';
import { fromScaled, toScaled } from '@shared/decimal';
import { formatDate, formatDateTime, formatNav, formatPercent } from '@shared/format';
import type { MoneyFormat } from '../../hooks/useMoney';
import { navDateLabel } from '../navs/navDate';
import { HOLDING_LOOKS } from './looks';

export const NO_RATE = 'No rate yet';

/** `USD 1,000.00` */
export const foreignAmountOf = ({ currency, foreignAmount }: Holding, money: MoneyFormat): string =>
  `${currency} ${money.rupees(foreignAmount ?? '0').replace('₹', '')}`;

/** To four decimals, or all of them for a currency worth under a rupee. */
export const formatRate = (rate: string): string =>
  formatNav(Number(rate) < 1 ? rate : fromScaled(toScaled(rate, 4), 4));

const formatKind = (kind: string): string => (isAssetKind(kind) ? ASSET_KINDS[kind] : kind);

/** The line under a holding's name. */
export function summaryOf(holding: Holding, money: MoneyFormat): string {
  const { type, meta, fetchedAt } = holding;
  const parts = {
    mutual_fund: [meta.folio && `Folio ${meta.folio}`],
    insurance: [meta.insurer, meta.coverInr && `Cover ${money.short(meta.coverInr, { trim: true })}`],
    forex: [fetchedAt && `Rate as of ${formatDateTime(fetchedAt)}`],
    real_estate: [meta.address],
    other: [
      meta.kind !== 'other' && meta.kind && formatKind(meta.kind),
      meta.maturityDate && `Matures ${formatDate(meta.maturityDate)}`,
    ],
    liability: [meta.lender, meta.interestRatePct && formatPercent(meta.interestRatePct)],
  }[type];
  return parts.filter(Boolean).join(' · ');
}

type Fact = [label: string, value: string];
type MaybeFact = [label: string, value: string | false | null | undefined];

const known = (facts: MaybeFact[]): Fact[] => facts.filter((fact): fact is Fact => Boolean(fact[1]));

/** What a holding's value comes from. */
export function figuresOf(holding: Holding, money: MoneyFormat): Fact[] {
  const { type, fund, investedInr, rateInr, fetchedAt } = holding;
  return known([
    ['Foreign amount', type === 'forex' && foreignAmountOf(holding, money)],
    ['Rate', rateInr && `${formatRate(rateInr)} per ${holding.currency}`],
    ['Rate as of', fetchedAt && formatDateTime(fetchedAt)],
    ['Units held', fund && money.units(fund.units)],
    ['NAV', fund?.nav && formatNav(fund.nav)],
    [fund ? navDateLabel(fund) : '', fund?.navDate && formatDate(fund.navDate)],
    [HOLDING_LOOKS[type].investedLabel, Number(investedInr) > 0 && money.rupees(investedInr)],
  ]);
}

/** `branchName` → `Branch name` */
const labelOf = (key: string): string =>
  key.charAt(0).toUpperCase() +
  key
    .slice(1)
    .replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ')
    .toLowerCase();

/** Its type's own details first, then any others that it has. */
export function detailsOf({ type, meta, schemeCode, updatedAt }: Holding, money: MoneyFormat): Fact[] {
  const writers = {
    assetKind: formatKind,
    line: String,
    paragraph: String,
    rupees: money.rupees,
    percent: formatPercent,
    date: formatDate,
  };
  const details = [...new Set([...HOLDING_TYPE_INFO[type].details, ...Object.keys(meta)])].map((key): MaybeFact => {
    const value = meta[key];
    if (!Object.hasOwn(DETAILS, key)) return [labelOf(key), value];
    const { label, format } = DETAILS[key as DetailKey];
    return [label, value && writers[format](value)];
  });
  return known([['Scheme code', schemeCode], ...details, ['Details updated', formatDateTime(updatedAt)]]);
}
