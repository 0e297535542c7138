import { type Paise, type Units } from '@shared/decimal';

/** What a fund's ledger adds up to, at some point in it. Transfers count at the cost that they carry. */
export interface Balance {
  units: Units;
  cost: Paise;
  fifoCost: Paise;
  realized: Paise;
  dividends: Paise;
  reinvested: Paise;
  /** Purchases and SIP instalments. */
  bought: Paise;
  redeemed: Paise;
  /** Switched or transferred in. */
  movedIn: Paise;
  switchedOut: Paise;
  transferredOut: Paise;
}

export const EMPTY_BALANCE: Readonly<Balance> = {
  units: 0n,
  cost: 0n,
  fifoCost: 0n,
  realized: 0n,
  dividends: 0n,
  reinvested: 0n,
  bought: 0n,
  redeemed: 0n,
  movedIn: 0n,
  switchedOut: 0n,
  transferredOut: 0n,
};

export const netInvestedOf = ({ cost, realized, dividends }: Balance): Paise => cost - realized - dividends;

export const movedOutOf = ({ switchedOut, transferredOut }: Balance): Paise => switchedOut + transferredOut;
