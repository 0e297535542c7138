import { EVENTS, LEDGER_EVENT_KINDS, type LedgerEventKind } from '@shared/ledger';
import type { Option } from '../../../components/forms';

/** What each event does to the figures. */
export const EVENT_EFFECTS: Record<LedgerEventKind, string> = {
  purchase: 'A lump sum. The amount is what the client paid, with any stamp duty.',
  sip: 'One instalment. The amount is what the client paid, with any stamp duty.',
  redemption: 'A sale. The amount is what the client received.',
  residual: 'More money for units that were already sold. It is a gain, and no dividend.',
  dividend_payout: 'IDCW paid to the client.',
  dividend_reinvest: 'IDCW that bought more units.',
  switch_out: 'Sold here to buy another fund, as in an STP. It realizes gain.',
  switch_in: 'Bought with what another fund’s units were sold for.',
  opening: 'Units held before the records begin, at what they cost.',
  bonus: 'Units allotted for nothing.',
  segregation: 'Units of a side pocket, allotted for nothing.',
  merger_out: 'The scheme merged into another. Its cost moves with it, and no gain is realized.',
  merger_in: 'Units from a scheme that merged into this one, at their old cost.',
  gift_out: 'Units given away. They leave at cost, and no gain is realized.',
  gift_in: 'Units received, at what they cost the giver.',
  transfer_out: 'Units moved to another folio or account, at cost.',
  transfer_in: 'Units moved from another folio or account, at cost.',
  face_value: 'The same holding, restated in larger or smaller units.',
};

export const EVENT_OPTIONS: Option<LedgerEventKind>[] = LEDGER_EVENT_KINDS.map((value) => ({
  value,
  label: EVENTS[value].name,
  detail: EVENT_EFFECTS[value],
}));
