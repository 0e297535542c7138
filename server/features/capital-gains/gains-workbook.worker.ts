/** The accountant's workbook: a summary, every lot, Schedule 112A and dividends. */
import writeExcelFile from 'write-excel-file/node';
import type { CapitalGains, GainsFund, SoldLot, TaxDividend } from '@shared/contracts/capital-gains';
import type { IsoDate } from '@shared/dates';
import { totalOf } from '@shared/decimal';
import { formatDate } from '@shared/format';
import { GROUP_NAMES, REASON_SENTENCES, TAX_CLASS_NAMES, TERM_NAMES, TERMS } from '@shared/tax';
import { LAW_AS_OF } from '../../valuation/tax-law';
import {
  type Cell,
  type Column,
  dateCell,
  rupeeCell,
  type Sheet,
  tableSheet,
  textCell,
  titleCell,
  unitCell,
} from './cells';
import { buildSchedule112A } from './schedule-112a';

export interface WorkbookFacts {
  gains: CapitalGains;
  holderName: string;
  upTo: IsoDate;
  /** By holding. */
  isins: Map<string, string | null>;
}

type Named = Omit<GainsFund, 'id'> & { isin: string | null };

const NOT_CLASSIFIED = 'Not classified';

const FUND_COLUMNS: Column<Named>[] = [
  { title: 'Fund', width: 56, cellOf: ({ name }) => textCell(name) },
  { title: 'Folio', width: 16, cellOf: ({ folio }) => textCell(folio) },
  { title: 'ISIN', width: 16, cellOf: ({ isin }) => textCell(isin) },
];

const LOT_COLUMNS: Column<Named & SoldLot>[] = [
  ...FUND_COLUMNS,
  { title: 'Bought on', width: 13, cellOf: (lot) => dateCell(lot.boughtOn) },
  { title: 'Sold on', width: 13, cellOf: (lot) => dateCell(lot.soldOn) },
  { title: 'Units', width: 14, cellOf: (lot) => unitCell(lot.units) },
  { title: 'Cost', width: 16, cellOf: (lot) => rupeeCell(lot.costInr) },
  { title: 'Value on 31 Jan 2018', width: 16, cellOf: (lot) => rupeeCell(lot.value2018Inr) },
  { title: 'Tax cost', width: 16, cellOf: (lot) => rupeeCell(lot.taxCostInr) },
  { title: 'Sale value', width: 16, cellOf: (lot) => rupeeCell(lot.saleInr) },
  { title: 'Gain', width: 16, cellOf: (lot) => rupeeCell(lot.gainInr) },
  { title: 'Class', width: 9, cellOf: ({ taxClass }) => textCell(taxClass && TAX_CLASS_NAMES[taxClass]) },
  { title: 'Term', width: 14, cellOf: ({ term }) => textCell(term ? TERM_NAMES[term] : NOT_CLASSIFIED) },
  { title: 'Why not classified', width: 70, cellOf: ({ reason }) => textCell(reason && REASON_SENTENCES[reason]) },
];

const DIVIDEND_COLUMNS: Column<Named & TaxDividend>[] = [
  ...FUND_COLUMNS,
  { title: 'Date', width: 13, cellOf: ({ date }) => dateCell(date) },
  { title: 'Dividend', width: 16, cellOf: ({ amountInr }) => rupeeCell(amountInr) },
  { title: 'TDS', width: 14, cellOf: ({ tdsInr }) => rupeeCell(tdsInr) },
  {
    title: 'Paid or reinvested',
    width: 18,
    cellOf: ({ reinvested }) => textCell(reinvested ? 'Reinvested' : 'Paid out'),
  },
];

const NOTES = [
  `The rules are those of the Income-tax Act as amended on ${formatDate(LAW_AS_OF)}. The oldest units are sold first.`,
  'Cost includes stamp duty. Sale value includes any STT and TDS on record.',
  'No tax is computed, and no indexation, exemption or set-off is applied. This is not tax advice.',
  'A lot that is not classified counts at its cost. The Lots sheet gives the reason.',
];

function totalRow(label: string, lots: readonly SoldLot[]): Cell[] {
  const fields = ['saleInr', 'costInr', 'taxCostInr', 'gainInr'] as const;
  return [textCell(label), ...fields.map((field) => rupeeCell(totalOf(lots.map((lot) => lot[field]))))];
}

function buildSummary({ gains, holderName, upTo }: WorkbookFacts): Sheet {
  const { lots, dividends, sales } = gains;
  const termRows = (['equity', 'other'] as const).flatMap((group) =>
    TERMS.map((term) =>
      totalRow(
        `${GROUP_NAMES[group]}, ${TERM_NAMES[term].toLowerCase()}`,
        lots.filter((lot) => lot.term === term && (lot.taxClass === 'equity') === (group === 'equity')),
      ),
    ),
  );
  const data: Cell[][] = [
    [titleCell('Capital gains on mutual funds, in rupees')],
    [textCell('Holder'), textCell(holderName)],
    [textCell('Financial year'), textCell(`FY ${gains.financialYear}`)],
    [textCell('Records up to'), { ...dateCell(upTo), align: 'left' }],
    [],
    [
      null,
      ...['Sale value', 'Cost', 'Tax cost', 'Gain'].map((title): Cell => ({ ...titleCell(title), align: 'right' })),
    ],
    ...termRows,
    totalRow(
      NOT_CLASSIFIED,
      lots.filter(({ term }) => term === null),
    ),
    totalRow('Total', lots).map((cell) => ({ ...cell, fontWeight: 'bold' })),
    [],
    [textCell('STT and TDS on sales'), rupeeCell(totalOf(sales.map(({ withheldInr }) => withheldInr)))],
    [textCell('Dividends, before TDS'), rupeeCell(gains.dividendsInr)],
    [textCell('TDS on dividends'), rupeeCell(totalOf(dividends.map(({ tdsInr }) => tdsInr)))],
    [],
    ...NOTES.map((note) => [textCell(note)]),
  ];
  return { sheet: 'Summary', data, columns: [30, 18, 18, 18, 18].map((width) => ({ width })) };
}

export function writeGainsWorkbook(facts: WorkbookFacts): Promise<Uint8Array> {
  const { gains, isins } = facts;
  const funds = new Map(gains.funds.map(({ id, name, folio }) => [id, { name, folio, isin: isins.get(id) ?? null }]));
  const named = <Item extends { holdingId: string }>(item: Item): Named & Item => ({
    ...funds.get(item.holdingId)!,
    ...item,
  });
  const lots = gains.lots.map(named);
  return writeExcelFile([
    buildSummary(facts),
    tableSheet('Lots', LOT_COLUMNS, lots),
    buildSchedule112A(lots),
    tableSheet('Dividends', DIVIDEND_COLUMNS, gains.dividends.map(named)),
  ]).toBuffer();
}
