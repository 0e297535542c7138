import { MAX_STATEMENT_ROWS } from '@shared/contracts/statements';
import { toCsv } from '../../../platform/csv';
import type { Layout, Row } from '../../../platform/tabular';

const TITLES = {
  date: ['Date', 'Trade Date', 'Transaction Date', 'Txn Date', 'NAV Date'],
  code: ['Scheme Code', 'AMFI', 'AMFI Code'],
  isin: ['ISIN', 'Scheme ISIN'],
  name: ['Scheme Name', 'Scheme Description', 'Name of the Fund', 'Scheme', 'Symbol', 'Fund Name', 'Fund'],
  productCode: ['Product Code'],
  folio: ['Folio', 'Folio Number', 'Folio No', 'Account Number'],
  // Beside a transaction type, a plain “Type” is the asset class.
  type: ['Transaction Type', 'Transaction Description', 'Trade Type', 'Order', 'Type', 'Transaction', 'Description'],
  description: ['Transaction Description', 'Description'],
  units: ['Units', 'Quantity'],
  nav: ['NAV', 'Price'],
  amount: ['Amount', 'Amount INR', 'Amount Rs', 'Transaction Amount', 'Net Amount'],
  balance: ['Balance', 'Unit Balance', 'Balance Units'],
  investor: ['Investor Name'],
  pan: ['PAN'],
} as const;

export type StatementRow = Row<keyof typeof TITLES>;

export const STATEMENT_LAYOUT: Layout<keyof typeof TITLES> = {
  titles: TITLES,
  needs: [['date'], ['name', 'code', 'isin'], ['type'], ['units'], ['amount', 'nav']],
  maxRows: MAX_STATEMENT_ROWS,
  expected:
    'the Excel or CSV transaction statement from CAMS, KFintech, MF Central or the platform, a CSV from casparser, or our template',
};

export const TEMPLATE = toCsv([['Date', 'Scheme Code', 'Scheme Name', 'Folio', 'Type', 'Units', 'NAV', 'Amount']]);
