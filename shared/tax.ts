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
  'residual',
  'oversold',
] as const;
export type UnclassifiedReason = (typeof UNCLASSIFIED_REASONS)[number];

/** Equity units bought up to this day may take its value as their cost. */
export const GRANDFATHERING_DATE = '2018-01-31';

export const TAX_CLASS_NAMES: Record<TaxClass, string> = { equity: 'Equity', debt: 'Debt', other: 'Other' };
export const TERM_NAMES: Record<Term, string> = { short: 'Short-term', long: 'Long-term' };
export const GROUP_NAMES = { equity: 'Equity funds', other: 'Other funds' } as const;

export const REASON_SENTENCES: Record<UnclassifiedReason, string> = {
  no_scheme: 'It has no scheme on record, so we don’t know whether it counts as an equity fund.',
  no_tax_class: 'We don’t know yet whether it counts as an equity fund.',
  no_purchase_date: 'We don’t know when these units were bought.',
  no_2018_nav: 'These units need the NAV of 31 Jan 2018, which is not on record.',
  segregated: 'These are segregated units. An accountant has to work out their cost and term.',
  residual: 'This is a later payment for units that were already sold. An accountant has to place it with that sale.',
  oversold: 'More units were sold than the records show were held.',
};
