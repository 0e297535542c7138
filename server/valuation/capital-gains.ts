/**
 * One holder's capital gains and dividends in a financial year. Every total is a sum of lots:
 *
 *   Σ gain + Σ (tax cost − cost) − Σ withheld = the FIFO gain of the year's sales
 */
import type {
  CapitalGains,
  GainsGroup,
  SoldLot,
  TaxDividend,
  TaxSale,
  TermCells,
  UnclassifiedGain,
} from '@shared/contracts/capital-gains';
import { financialYearOf, fromDayNumber, toDayNumber } from '@shared/dates';
import { fromPaise, fromPrice, fromUnits, type Paise, sum, totalOf } from '@shared/decimal';
import type { Term } from '@shared/tax';
import type { BookedRow } from './booking';
import { dateOrNull, type Moment } from './period';
import type { FundHistory } from './replay';
import type { LedgerRow } from './rows';
import { classifyResidual, classifySale, type TaxLot, totalByTerm } from './tax-lots';
import { isSale } from './transactions';

interface TaxEvent {
  fundHistory: FundHistory;
  booked: BookedRow;
}

interface ClassifiedSale {
  holdingId: string;
  row: LedgerRow;
  lots: TaxLot[];
}

const grossOf = ({ amount, withheld = 0n }: LedgerRow): Paise => amount + withheld;
const gainOf = (lots: readonly TaxLot[]): Paise => sum(lots.map(({ gain }) => gain));

export function describeTerms(
  lots: readonly TaxLot[],
): Pick<CapitalGains, `${'shortTerm' | 'longTerm' | 'unclassified'}Inr`> {
  const { shortTerm, longTerm, unclassified } = totalByTerm(lots);
  return {
    shortTermInr: fromPaise(shortTerm),
    longTermInr: fromPaise(longTerm),
    unclassifiedInr: fromPaise(unclassified),
  };
}

function describeCells(lots: readonly TaxLot[]): TermCells {
  function cellOf(term: Term): string | null {
    const ofTerm = lots.filter((lot) => lot.term === term);
    return ofTerm.length === 0 ? null : fromPaise(gainOf(ofTerm));
  }
  return { shortTermInr: cellOf('short'), longTermInr: cellOf('long') };
}

function describeGroups(lotsByFund: ReadonlyMap<string, TaxLot[]>): GainsGroup[] {
  return (['equity', 'other'] as const).flatMap((group) => {
    const isInGroup = ({ term, taxClass }: TaxLot): boolean =>
      term !== null && (taxClass === 'equity') === (group === 'equity');
    const funds = [...lotsByFund].filter(([, lots]) => lots.some(isInGroup));
    if (funds.length === 0) return [];
    return {
      group,
      ...describeCells(funds.flatMap(([, lots]) => lots)),
      funds: funds.map(([holdingId, lots]) => ({ holdingId, ...describeCells(lots) })),
    };
  });
}

/** One line for each thing that a fund's lots lack. */
function describeUnclassified(holdingId: string, lots: readonly TaxLot[]): UnclassifiedGain[] {
  const lines = new Map<string, UnclassifiedGain>();
  for (const { unclassified, gain } of lots) {
    if (!unclassified) continue;
    const { reason, fund, rowId = null } = unclassified;
    const key = `${reason} ${fund.id} ${rowId}`;
    lines.set(key, {
      holdingId,
      reason,
      gainInr: totalOf([lines.get(key)?.gainInr ?? null, fromPaise(gain)]),
      lacking: { holdingId: fund.id, name: fund.name, schemeCode: fund.schemeCode, transactionId: rowId },
    });
  }
  return [...lines.values()];
}

const describeSale = ({ holdingId, row, lots }: ClassifiedSale): TaxSale => ({
  id: row.id,
  holdingId,
  soldOn: row.date,
  isSwitch: row.origin === 'switch',
  units: fromUnits(row.units),
  nav: fromPrice(row.nav),
  saleInr: fromPaise(grossOf(row)),
  withheldInr: fromPaise(row.withheld ?? 0n),
  gainInr: fromPaise(gainOf(lots)),
});

const describeLots = ({ holdingId, row, lots }: ClassifiedSale): SoldLot[] =>
  lots.map((lot) => ({
    saleId: row.id,
    holdingId,
    boughtOn: dateOrNull(lot.boughtDay),
    soldOn: row.date,
    units: fromUnits(lot.units),
    saleInr: fromPaise(lot.saleValue),
    costInr: fromPaise(lot.cost),
    value2018Inr: lot.value2018 === null ? null : fromPaise(lot.value2018),
    taxCostInr: fromPaise(lot.taxCost),
    gainInr: fromPaise(lot.gain),
    taxClass: lot.taxClass,
    term: lot.term,
    reason: lot.unclassified?.reason ?? null,
  }));

const describeDividend = ({ fundHistory, booked: { row } }: TaxEvent): TaxDividend => ({
  id: row.id,
  holdingId: fundHistory.fund.id,
  date: row.date,
  amountInr: fromPaise(grossOf(row)),
  tdsInr: fromPaise(row.withheld ?? 0n),
  reinvested: row.origin === 'reinvest',
});

/** Sales and dividends up to a day, by financial year and oldest first. */
function listTaxEvents(fundHistories: readonly FundHistory[], end: number): Map<string, TaxEvent[]> {
  const isTaxEvent = ({ row }: BookedRow): boolean => row.day <= end && (row.kind === 'dividend' || isSale(row));
  const events = fundHistories
    .flatMap((fundHistory) => fundHistory.bookedRows.filter(isTaxEvent).map((booked) => ({ fundHistory, booked })))
    .sort((a, b) => a.booked.row.day - b.booked.row.day);
  const byYear = new Map<string, TaxEvent[]>();
  for (const event of events) {
    const year = financialYearOf(event.booked.row.date);
    if (!byYear.has(year)) byYear.set(year, []);
    byYear.get(year)!.push(event);
  }
  return byYear;
}

/** `all` is every holder's funds, since a gift's lots were once another's. */
export function listCapitalGains(
  all: readonly FundHistory[],
  { holderId, today, asOf, ...query }: Moment & { holderId: string; financialYear?: string },
): CapitalGains {
  const end = toDayNumber(asOf ?? today);
  const own = all.filter(({ fund }) => fund.holderId === holderId);
  const byYear = listTaxEvents(own, end);
  const presentYear = financialYearOf(fromDayNumber(end));
  const financialYear = query.financialYear ?? [...byYear.keys()].at(-1) ?? presentYear;
  const events = byYear.get(financialYear) ?? [];

  const sales = events.flatMap(({ fundHistory, booked: { row, lots } }): ClassifiedSale[] => {
    if (!isSale(row)) return [];
    const { fund } = fundHistory;
    if (row.cause === 'residual') return [{ holdingId: fund.id, row, lots: [classifyResidual(grossOf(row), fund)] }];
    const sale = { day: row.day, units: row.units, value: grossOf(row), lots };
    return [{ holdingId: fund.id, row, lots: classifySale(sale, fundHistory, all) }];
  });
  const dividends = events.filter(({ booked }) => !isSale(booked.row)).map(describeDividend);
  const active = new Set(events.map(({ fundHistory }) => fundHistory));
  const funds = own.filter((fundHistory) => active.has(fundHistory)).map(({ fund }) => fund);
  const lotsByFund = new Map(
    funds.map(({ id }) => [id, sales.flatMap(({ holdingId, lots }) => (holdingId === id ? lots : []))]),
  );
  const lots = [...lotsByFund.values()].flat();

  return {
    holderId,
    financialYear,
    financialYears: [...new Set([presentYear, ...byYear.keys()])].sort().reverse(),
    ...describeTerms(lots),
    totalGainInr: fromPaise(gainOf(lots)),
    dividendsInr: totalOf(dividends.map(({ amountInr }) => amountInr)),
    funds: funds.map(({ id, name, folio }) => ({ id, name, folio })),
    groups: describeGroups(lotsByFund),
    unclassified: [...lotsByFund].flatMap(([holdingId, fundLots]) => describeUnclassified(holdingId, fundLots)),
    sales: sales.map(describeSale),
    lots: sales.flatMap(describeLots),
    dividends,
  };
}
