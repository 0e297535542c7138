/** The vocabulary of a fund's ledger. */

export const TRANSACTION_KINDS = ['buy', 'sell', 'dividend'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_ORIGINS = ['cash', 'sip', 'switch', 'reinvest', 'transfer'] as const;
export type TransactionOrigin = (typeof TRANSACTION_ORIGINS)[number];

/** Why units moved at cost (the first four) or arrived at none (the last two). */
export const TRANSACTION_CAUSES = ['merger', 'gift', 'face_value', 'opening', 'bonus', 'segregation'] as const;
export type TransactionCause = (typeof TRANSACTION_CAUSES)[number];
