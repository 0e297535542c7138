/** A client's funds, booked and with the market value of each transfer. */
import { type FundHistory as BookedFund, replayFunds as bookFunds } from './fund-history';
import type { Fund } from './rows';
import { type Transfers, valueTransfers } from './transfers';

export interface FundHistory extends BookedFund {
  transfers: Transfers;
}

export function replayFunds(funds: readonly Fund[]): FundHistory[] {
  const booked = bookFunds(funds);
  return valueTransfers(booked).map((transfers, index) => ({ ...booked[index]!, transfers }));
}
