/** Sets what a fund's SIPs were to pay beside what its ledger records. */
import { groupBy } from '@shared/collections';
import type { SipKind } from '@shared/contracts/sips';
import { addDays, type IsoDate } from '@shared/dates';
import type { LedgerRow } from '../../valuation';
import { isCounted } from '../../valuation/rows';
import { findLikeliestSip, matchInstalments } from './matching';
import type { StoredSip } from './queries';
import { instalmentsBefore } from './schedule';
import type { Instalment } from './tables';

export interface SipInstalments {
  sip: StoredSip;
  paid: LedgerRow[];
  /** Not recorded, and not marked as never paid. */
  due: Instalment[];
  /** The days of those that bounced or were marked as never paid. */
  missedOn: IsoDate[];
}

/** A fund's SIPs of one kind are read together, since they draw on the same rows. */
export function sortInstalments(
  rows: readonly LedgerRow[],
  kind: SipKind,
  stored: StoredSip[],
  today: IsoDate,
): SipInstalments[] {
  const expected = stored.flatMap((sip) =>
    instalmentsBefore(sip, addDays(today, 1))
      .filter(({ date }) => !sip.skippedDates.includes(date))
      .map((instalment) => ({ ...instalment, sip })),
  );
  const matches = matchInstalments(expected, rows, kind);
  const owners = new Map([...matches].map(([{ sip }, row]) => [row, sip]));
  const paidBySip = groupBy(
    rows.filter((row) => isCounted(row) && ((kind === 'sip' && row.origin === 'sip') || owners.has(row))),
    (row) => owners.get(row) ?? findLikeliestSip(row, stored),
  );

  return stored.map((sip) => {
    const bounced = [...owners].filter(([row, owner]) => owner === sip && !isCounted(row));
    return {
      sip,
      paid: paidBySip.get(sip) ?? [],
      due: expected.filter((instalment) => instalment.sip === sip && !matches.has(instalment)),
      missedOn: [...sip.skippedDates, ...bounced.map(([{ date }]) => date)],
    };
  });
}
