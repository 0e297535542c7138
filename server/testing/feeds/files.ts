/** Writes rows as the registrars' reports, with the columns that are read and as many blank ones as real files have. */
import type { ReportName } from '@shared/contracts/feeds';
import type { IsoDate } from '@shared/dates';

export interface FeedFile {
  name: string;
  content: string;
}

/** One row of any report. `type` is CAMS's flag or KFintech's code, and a balance is in `units`. */
export interface FeedLine {
  house: string;
  product: string;
  folio?: string;
  fund?: string;
  isin?: string;
  investor?: string;
  pan?: string;
  email?: string;
  phone?: string;
  date?: IsoDate;
  type?: string;
  number?: string;
  units?: string;
  nav?: string;
  amount?: string;
  duty?: string;
}

const KFINTECH = {
  'Product Code': 'product',
  Fund: 'house',
  'Folio Number': 'folio',
  'Fund Description': 'fund',
  'Investor Name': 'investor',
} as const;

const FORMS: Record<ReportName, [width: number, columns: Record<string, keyof FeedLine>]> = {
  WBR2: [
    80,
    {
      ...{ AMC_CODE: 'house', FOLIO_NO: 'folio', PRODCODE: 'product', SCHEME: 'fund', INV_NAME: 'investor' },
      ...{ TRXNNO: 'number', TRADDATE: 'date', PURPRICE: 'nav', UNITS: 'units', AMOUNT: 'amount', PAN: 'pan' },
      ...{ TRXN_TYPE_FLAG: 'type', STAMP_DUTY: 'duty' },
    },
  ],
  MFSD201: [
    87,
    {
      ...KFINTECH,
      ...{ 'Transaction Number': 'number', 'Transaction Date': 'date', Units: 'units', Amount: 'amount', Nav: 'nav' },
      ...{ 'Transaction Type': 'type', PAN1: 'pan', ISIN: 'isin', 'Stamp Duty Charges': 'duty' },
    },
  ],
  WBR9: [
    101,
    {
      ...{ FOLIOCHK: 'folio', INV_NAME: 'investor', PRODUCT: 'product', SCH_NAME: 'fund', REP_DATE: 'date' },
      ...{ CLOS_BAL: 'units', EMAIL: 'email', PAN_NO: 'pan', MOBILE_NO: 'phone', AMC_CODE: 'house' },
    },
  ],
  WBR22: [
    15,
    {
      PRODUCT: 'product',
      ASSET_DATE: 'date',
      FOLIO: 'folio',
      INV_NAME: 'investor',
      SCHEME_NAM: 'fund',
      UNITS: 'units',
    },
  ],
  MFSD203: [
    37,
    {
      ...KFINTECH,
      ...{
        Balance: 'units',
        Email: 'email',
        'Report Date': 'date',
        PAN: 'pan',
        SchemeISIN: 'isin',
        'Mobile No': 'phone',
      },
    },
  ],
  WBR39: [11, { AMC_CODE: 'house', SCH_CODE: 'product', SCH_NAME: 'fund', ISIN_NO: 'isin' }],
};

export function writeFeed(report: ReportName, lines: readonly FeedLine[]): FeedFile {
  const [width, columns] = FORMS[report];
  const isCams = report.startsWith('WBR');
  const fields = Object.values(columns);
  const others = Array.from({ length: width - fields.length }, (_, at) => (at > 0 ? `OTHER_${at}` : 'TRXNTYPE'));
  const blanks = others.map(() => '');

  function writeCell(line: FeedLine, field: keyof FeedLine): string {
    if (field === 'product' && report === 'WBR39') return line.product.slice(line.house.length);
    if (field !== 'date' || !line.date) return line[field] ?? '';
    const [year, month, day] = line.date.split('-');
    return isCams ? `${Number(month)}/${Number(day)}/${year}  12:00:00 AM` : `${day}/${month}/${year}`;
  }
  const join = (cells: string[]): string => (isCams ? `'${cells.join("','")}'` : cells.join());
  const rows = lines.map((line) => join([...fields.map((field) => writeCell(line, field)), ...blanks]));
  return {
    name: `${report.toLowerCase()}.csv`,
    content: [join([...Object.keys(columns), ...others]), ...rows, ''].join('\r\n'),
  };
}

/** The same table as a dBase file, with its titles cut to 10 characters. */
export function toDbf({ content }: FeedFile): Buffer {
  const split = (line: string): string[] => (line.startsWith("'") ? line.slice(1, -1).split("','") : line.split(','));
  const [titles = [], ...rows] = content.trimEnd().split('\r\n').map(split);
  const widths = titles.map((_, at) => Math.max(1, ...rows.map((cells) => cells[at]!.length)));
  const header = Buffer.alloc(32 * (titles.length + 1) + 1);
  header.set([0x03, 126, 1, 1]);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(
    widths.reduce((total, width) => total + width, 1),
    10,
  );
  for (const [at, title] of titles.entries()) {
    header.write(`${title.slice(0, 10).padEnd(11, '\0')}C`, 32 * (at + 1), 'latin1');
    header[32 * (at + 1) + 16] = widths[at]!;
  }
  header[header.length - 1] = 0x0d;
  const records = rows.map((cells) => ` ${cells.map((cell, at) => cell.padEnd(widths[at]!)).join('')}`);
  return Buffer.concat([header, Buffer.from(`${records.join('')}\x1a`, 'latin1')]);
}
