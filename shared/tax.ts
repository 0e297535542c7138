/** The vocabulary of capital gains. */

export const TAX_CLASSES = ['equity', 'debt', 'other'] as const;
export type TaxClass = (typeof TAX_CLASSES)[number];

export const TERMS = ['short', 'long'] as const;
export type Term = (typeof TERMS)[number];

/** Why a lot has no term. */
export const UNCLASSIFIED_REASONS = [
  'no_scheme',
  'no_tax_class',
  'no_purchase_date',
  'no_2018_nav',
  'segregated',
  'oversold',
] as const;
export type UnclassifiedReason = (typeof UNCLASSIFIED_REASONS)[number];

/** Equity units bought up to this day may take its value as their cost. */
export const GRANDFATHERING_DATE = '2018-01-31';
