import type { Difference } from '@shared/contracts/balances';
import {
  type ClientSuggestion,
  type FeedImport,
  type FeedOutcome,
  type FeedReport,
  REPORT_CONTENTS,
} from '@shared/contracts/feeds';
import { formatCount, formatDayMonth, formatUnits } from '@shared/format';

function describeReport({ name, date }: FeedReport): string {
  const words = {
    transactions: date ? `Transactions to ${formatDayMonth(date)}` : 'Transactions',
    balances: date ? `Balances on ${formatDayMonth(date)}` : 'Balances',
    products: 'List of schemes',
  };
  return `${words[REPORT_CONTENTS[name]]} (${name})`;
}

export function describeUpload({ reports, status }: FeedImport): string {
  if (reports.length > 0) return reports.map(describeReport).join(', ');
  return status === 'reading' ? 'Being read' : 'A day with no data';
}

export function describeOutcome({ added, duplicates, waiting }: FeedOutcome): string {
  const stored = `${formatCount(added, 'row')} stored`;
  const known = duplicates > 0 && `${formatCount(duplicates, 'was', 'were')} already there`;
  return [stored, known, waiting > 0 && `${formatCount(waiting, 'still waits', 'still wait')}`]
    .filter(Boolean)
    .join(', ');
}

export const describeExcess = ({ excessUnits }: Difference): string =>
  `${formatUnits(excessUnits.replace('-', ''))} units ${excessUnits.startsWith('-') ? 'short' : 'over'}`;

/** Who would get an investor's folios: the suggestion, or what staff chose in its place. */
export type Owner = Omit<ClientSuggestion, 'reason'> & { reason: ClientSuggestion['reason'] | 'chosen' };

const REASONS: Record<Owner['reason'], string> = {
  email: 'Same email',
  phone: 'Same phone',
  name: 'Same name',
  similar_name: 'Similar name',
  chosen: 'Your choice',
};

export function describeOwner({ reason, isStrong, clientId, holderId, holderName }: Owner): string {
  const holder = holderId === null ? 'a new holder' : holderId !== clientId && `holder ${holderName}`;
  const words = [isStrong ? REASONS[reason] : `${REASONS[reason]} only`, holder].filter(Boolean).join(' · ');
  return isStrong ? words : `${words}. Check first.`;
}
