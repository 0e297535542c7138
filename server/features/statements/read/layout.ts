import type { StatementColumn } from '@shared/contracts/statement-reading';
import { MAX_STATEMENT_ROWS } from '@shared/contracts/statements';
import { toCsv } from '../../../platform/csv';
import type { Layout, Row } from '../../../platform/tabular';

const TITLES: Layout<StatementColumn>['titles'] = {
  date: ['Date', 'Trade Date', 'Transaction Date', 'Txn Date', 'NAV Date', 'Purchase Date'],
  code: ['Scheme Code', 'AMFI', 'AMFI Code'],
  isin: ['ISIN', 'Scheme ISIN'],
  name: ['Scheme Name', 'Scheme Description', 'Name of the Fund', 'Scheme', 'Symbol', 'Fund Name', 'Fund'],
  productCode: ['Product Code'],
  folio: ['Folio', 'Folio Number', 'Folio No', 'Account Number'],
  // Beside a transaction type, a plain “Type” is the asset class.
  type: [
    'Transaction Type',
    'Transaction Description',
    'Trade Type',
    'Transaction Mode',
    'Order',
    'Type',
    'Transaction',
    'Description',
  ],
  description: ['Transaction Description', 'Description'],
  units: ['Units', 'Quantity'],
  nav: ['NAV', 'Price'],
  amount: ['Amount', 'Amount INR', 'Amount Rs', 'Transaction Amount', 'Net Amount'],
  balance: ['Balance', 'Unit Balance', 'Balance Units'],
  status: ['Order Status', 'Transaction Status', 'Status'],
  transactionNumber: ['Transaction Number', 'Trxn No'],
  investor: ['Investor Name'],
  pan: ['PAN'],
};

export type StatementRow = Row<StatementColumn>;

export const STATEMENT_LAYOUT: Layout<StatementColumn> = {
  titles: TITLES,
  needs: [['date'], ['name', 'code', 'isin'], ['type'], ['units'], ['amount', 'nav']],
  maxRows: MAX_STATEMENT_ROWS,
  expected:
    'the CAS PDF, the Excel or CSV transaction statement from CAMS, KFintech, MF Central or the platform, or our template',
};

/** Titles that only CAMS, KFintech, MF Central and casparser use. */
const REGISTRARS_TITLE = /^(product.?code|transaction.?description|amc)$/i;

export const isRegistrarsHeader = (titles: readonly string[]): boolean =>
  titles.some((it) => REGISTRARS_TITLE.test(it));

export const TEMPLATE = toCsv([['Date', 'Scheme Code', 'Scheme Name', 'Folio', 'Type', 'Units', 'NAV', 'Amount']]);
