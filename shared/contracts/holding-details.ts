/** The kinds of holding, and what each keeps in its `meta`. */
import { z } from 'zod';
import { amount, date, optional, text } from './fields';

export const HOLDING_TYPES = ['mutual_fund', 'insurance', 'forex', 'real_estate', 'other', 'liability'] as const;
export type HoldingType = (typeof HOLDING_TYPES)[number];

export const ASSET_KINDS = {
  deposit: 'Deposit',
  ppf: 'PPF',
  epf: 'EPF',
  nps: 'NPS',
  shares: 'Shares',
  gold: 'Gold',
  bank_balance: 'Bank balance',
  other: 'Other',
};
export type AssetKind = keyof typeof ASSET_KINDS;

export const isAssetKind = (kind: unknown): kind is AssetKind =>
  typeof kind === 'string' && Object.hasOwn(ASSET_KINDS, kind);

const FORMATS = {
  // Only other assets are held to the list: on any other type, `kind` may be a firm's own detail.
  assetKind: text(1, 1000),
  line: text(1, 120),
  paragraph: text(1, 1000),
  rupees: amount,
  percent: amount.refine((value) => Number(value) <= 100, 'Enter at most 100.'),
  date,
};
type DetailFormat = keyof typeof FORMATS;

export const DETAILS = {
  folio: { label: 'Folio', format: 'line' },
  insurer: { label: 'Insurer', format: 'line' },
  policyNumber: { label: 'Policy number', format: 'line' },
  coverInr: { label: 'Cover', format: 'rupees' },
  premiumInr: { label: 'Yearly premium', format: 'rupees' },
  renewalDate: { label: 'Next renewal', format: 'date' },
  maturityDate: { label: 'Matures on', format: 'date' },
  kind: { label: 'Kind', format: 'assetKind' },
  valuedOn: { label: 'Value as of', format: 'date' },
  heldAt: { label: 'Held at', format: 'line' },
  address: { label: 'Address', format: 'paragraph' },
  purchaseDate: { label: 'Bought on', format: 'date' },
  lender: { label: 'Lender', format: 'line' },
  loanNumber: { label: 'Loan number', format: 'line' },
  interestRatePct: { label: 'Interest rate', format: 'percent' },
  emiInr: { label: 'Monthly EMI', format: 'rupees' },
  endDate: { label: 'Last EMI on', format: 'date' },
  nominee: { label: 'Nominee', format: 'line' },
  notes: { label: 'Notes', format: 'paragraph' },
} as const satisfies Record<string, { label: string; format: DetailFormat }>;
export type DetailKey = keyof typeof DETAILS;

interface HoldingTypeInfo {
  label: string;
  /** Whether it adds to net worth or takes from it. */
  countsAs: 'asset' | 'liability';
  /** In net worth's bar, on the Dashboard and in a review. */
  color: 'amber' | 'blue' | 'violet' | 'teal' | 'grey' | 'loss';
  details: readonly DetailKey[];
}

export const HOLDING_TYPE_INFO: Record<HoldingType, HoldingTypeInfo> = {
  mutual_fund: { label: 'Mutual funds', countsAs: 'asset', color: 'amber', details: ['folio', 'nominee', 'notes'] },
  insurance: {
    label: 'Insurance',
    countsAs: 'asset',
    color: 'violet',
    details: ['insurer', 'policyNumber', 'coverInr', 'premiumInr', 'renewalDate', 'maturityDate', 'nominee', 'notes'],
  },
  forex: { label: 'Forex', countsAs: 'asset', color: 'teal', details: ['heldAt', 'notes'] },
  real_estate: {
    label: 'Real estate',
    countsAs: 'asset',
    color: 'blue',
    details: ['address', 'purchaseDate', 'notes'],
  },
  other: {
    label: 'Other assets',
    countsAs: 'asset',
    color: 'grey',
    details: ['kind', 'valuedOn', 'maturityDate', 'heldAt', 'nominee', 'notes'],
  },
  liability: {
    label: 'Liabilities',
    countsAs: 'liability',
    color: 'loss',
    details: ['lender', 'loanNumber', 'interestRatePct', 'emiInr', 'endDate', 'notes'],
  },
};

export type HoldingMeta = Partial<Record<DetailKey, string>> & Record<string, string>;

const MAX_DETAILS = 40;
const knownDetails = Object.entries(DETAILS).map(([key, { format }]) => [key, optional(FORMATS[format])] as const);

/** A blank or null detail is removed. A firm's own details, under other names, are kept as text. */
export const metaInput = z
  .object(Object.fromEntries(knownDetails))
  .catchall(optional(z.union([FORMATS.paragraph, z.number().transform(String)], { error: 'Enter text.' })))
  .refine((meta) => Object.keys(meta).length <= MAX_DETAILS, `Use at most ${MAX_DETAILS} details.`)
  .refine(
    (meta) => Object.keys(meta).every((key) => /^[A-Za-z][\w ]{0,39}$/.test(key)),
    'Name each detail in up to 40 letters and digits.',
  );
