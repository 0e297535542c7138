/** The registrars' reports, each known by its columns. A DBF cuts its titles to 10 characters. */
import { MAX_FEED_MB, MAX_FEED_ROWS, type ReportName } from '@shared/contracts/feeds';
import type { Layout } from '../../../platform/tabular';
import type { Registrar } from '../tables';

const NO_TITLES = {
  house: [],
  folio: [],
  product: [],
  name: [],
  isin: [],
  investor: [],
  pan: [],
  email: [],
  phone: [],
  date: [],
  /** It only helps to tell whether dates are day or month first. */
  reportDate: [],
  type: [],
  description: [],
  number: [],
  /** On a rejection that has a number of its own, its trade's. */
  rejectedNumber: [],
  units: [],
  nav: [],
  amount: [],
  duty: [],
  stt: [],
  tds: [],
} as const;
export type FeedColumn = keyof typeof NO_TITLES;

export interface Report {
  name: ReportName;
  registrar: Registrar;
  layout: Layout<FeedColumn>;
}

export const FEED_FORMS = {
  maxRows: MAX_FEED_ROWS,
  maxUnpackedMb: MAX_FEED_MB,
  expected: "CAMS's WBR2, WBR9, WBR22 or WBR39, or KFintech's MFSD201 or MFSD203",
};

const report = (
  name: ReportName,
  needs: FeedColumn[],
  titles: Partial<Record<FeedColumn, readonly string[]>>,
): Report => ({
  name,
  registrar: name.startsWith('WBR') ? 'CAMS' : 'KFintech',
  layout: { ...FEED_FORMS, titles: { ...NO_TITLES, ...titles }, needs: needs.map((column) => [column]) },
});

const BALANCE: FeedColumn[] = ['folio', 'product', 'date', 'units'];
const TRANSACTION: FeedColumn[] = [...BALANCE, 'house', 'type', 'number', 'amount'];

const KFINTECH = {
  house: ['Fund', 'TD_FUND'],
  folio: ['Folio Number', 'TD_ACNO'],
  product: ['Product Code', 'FMCODE'],
  name: ['Fund Description', 'FUNDDESC'],
  isin: ['ISIN', 'SchemeISIN'],
  investor: ['Investor Name', 'INVNAME'],
  pan: ['PAN1', 'PAN'],
};

export const REPORTS: Report[] = [
  report('WBR2', TRANSACTION, {
    house: ['AMC_CODE'],
    folio: ['FOLIO_NO'],
    product: ['PRODCODE'],
    name: ['SCHEME'],
    investor: ['INV_NAME'],
    pan: ['PAN'],
    date: ['TRADDATE'],
    reportDate: ['REP_DATE'],
    type: ['TRXN_TYPE_FLAG', 'TRXN_TYPE_'],
    description: ['TRXN_NATURE', 'TRXN_NATUR'],
    number: ['TRXNNO'],
    units: ['UNITS'],
    nav: ['PURPRICE'],
    amount: ['AMOUNT'],
    duty: ['STAMP_DUTY'],
    stt: ['STT'],
    tds: ['TAX'],
  }),
  report('MFSD201', TRANSACTION, {
    ...KFINTECH,
    date: ['Transaction Date', 'TD_TRDT'],
    reportDate: ['Report Date', 'CRDATE'],
    type: ['TD_TRTYPE', 'Transaction Type'],
    description: ['Transaction Description', 'TRDESC'],
    number: ['Transaction Number', 'TD_TRNO'],
    rejectedNumber: ['RejTrnoOrgNo', 'REJTRNOOR2'],
    units: ['Units', 'TD_UNITS'],
    nav: ['Nav', 'TD_NAV', 'Price', 'TD_POP'],
    amount: ['Amount', 'TD_AMT'],
    duty: ['Stamp Duty Charges', 'STAMPDUTY'],
    stt: ['STT'],
    tds: ['TDSAmount'],
  }),
  report('WBR9', BALANCE, {
    house: ['AMC_CODE'],
    folio: ['FOLIOCHK'],
    product: ['PRODUCT'],
    name: ['SCH_NAME'],
    investor: ['INV_NAME'],
    pan: ['PAN_NO'],
    email: ['EMAIL'],
    phone: ['MOBILE_NO'],
    date: ['REP_DATE'],
    units: ['CLOS_BAL'],
  }),
  report('WBR22', BALANCE, {
    folio: ['FOLIO'],
    product: ['PRODUCT'],
    name: ['SCHEME_NAME', 'SCHEME_NAM'],
    investor: ['INV_NAME'],
    date: ['ASSET_DATE'],
    units: ['UNITS'],
    nav: ['NAV'],
  }),
  report('MFSD203', [...BALANCE, 'house'], {
    ...KFINTECH,
    email: ['Email'],
    phone: ['Mobile No', 'MOBILE'],
    date: ['Report Date', 'CRDATE'],
    reportDate: ['Transaction Date'],
    units: ['Balance', 'BALUNITS'],
    nav: ['NAV'],
  }),
  report('WBR39', ['house', 'product', 'isin'], { house: ['AMC_CODE'], product: ['SCH_CODE'], isin: ['ISIN_NO'] }),
];
