import type { AuditRecord } from '@shared/contracts/audit';
import { formatDate, formatDateTime, formatNav, formatUnits } from '@shared/format';

const RECORDS: Record<string, string> = {
  holders: 'Holder',
  holdings: 'Holding',
  fund_transactions: 'Transaction',
  holding_navs: 'NAV point',
  sips: 'SIP',
  target_allocations: 'Target allocation',
  client_benchmarks: 'Benchmark',
  statement_imports: 'Statement import',
  recommendations: 'Recommendation',
  schemes: 'Scheme',
  scheme_navs: 'NAVs',
  nav_verdicts: 'Answer on a NAV leap',
  fx_rates: 'FX rate',
  users: 'Account',
  client_profiles: 'Assignment',
  reports: 'Report',
  backups: 'Backup',
};
const OPERATIONS = { insert: 'added', update: 'changed', delete: 'deleted', download: 'downloaded' } as const;

/** The columns that identify an added or deleted row to a reader. */
const KEY_COLUMNS = [
  'date',
  'kind',
  'units',
  'nav',
  'verdict',
  'amount_inr',
  'current_value_inr',
  'foreign_amount',
  'per_usd',
  'frequency',
  'navs',
  'first_date',
  'last_date',
  'period_end',
  'shares',
  'role',
  'advisor',
];
/** Links between rows, which mean nothing to a reader, and what has a line of its own: a flag, and an order's terms. */
const UNLISTED_COLUMNS = /(^id|_ids?|^seq|^order_terms|^sip_before|^password_set)$/;

function labelOf(column: string): string {
  const words = column
    .replace(/_inr$/, '')
    .replaceAll('_', ' ')
    .replace(/\b(nav|usd)/, (short) => short.toUpperCase());
  return column === 'meta' ? 'Details' : words.charAt(0).toUpperCase() + words.slice(1);
}

interface Wording {
  rupees: (amount: string) => string;
}

function valueOf(column: string, value: unknown, { rupees }: Wording): string {
  if (value === null || value === undefined) return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (column === 'shares')
    return Object.entries(value)
      .map(([assetClass, share]) => `${assetClass} ${Number(share)}%`)
      .join(', ');
  if (typeof value === 'object')
    return (
      Object.values(value)
        .map((part: unknown) => (part && typeof part === 'object' ? Object.values(part).join(' ') : part))
        .join(', ') || 'none'
    );
  const text = String(value);
  if (column.endsWith('_inr')) return rupees(text);
  if (column.endsWith('_at')) return formatDateTime(text);
  if (/(date|_on|_end)$/.test(column)) return formatDate(text);
  if (column === 'units') return formatUnits(text);
  if (column === 'nav') return formatNav(text);
  return /status$|^verdict$/.test(column) ? text.replaceAll('_', ' ') : text;
}

/** A corrected NAV names its scheme, and a batch of new ones its lowest and highest code. */
function schemesOf({ scheme_code, first_scheme_code, last_scheme_code }: Record<string, unknown>): string {
  const codes = [...new Set([scheme_code, first_scheme_code, last_scheme_code])].filter(Boolean);
  return codes.length === 0 ? '' : `${codes.length > 1 ? 'Schemes' : 'Scheme'} ${codes.join(' to ')}`;
}

/** An audit record in words: a title, its subject, and its key values or each changed column. */
export function describeAuditRecord(auditRecord: AuditRecord, wording: Wording): { title: string; lines: string[] } {
  const { record, operation, before, after, holderName, holdingName } = auditRecord;
  const row = after ?? before ?? {};
  const shown = (column: string, from = row): string => valueOf(column, from[column], wording);
  const columns = Object.keys(row).filter((column) => !UNLISTED_COLUMNS.test(column));
  const subject = row.name ?? row.title ?? row.file_name ?? row.currency ?? holdingName ?? schemesOf(row);

  const changed = before && after && columns.filter((column) => shown(column, before) !== shown(column));
  const figures = KEY_COLUMNS.filter((column) => row[column] != null && !changed?.includes(column))
    .map((column) => `${labelOf(column)} ${shown(column)}`)
    .join(' · ');
  const changes = changed?.map((column) => `${labelOf(column)}: ${shown(column, before!)} → ${shown(column)}`) ?? [];
  if (changed && before.holder_id !== after.holder_id) changes.push(`Given to ${holderName ?? 'a former holder'}`);
  return {
    title: `${RECORDS[record] ?? labelOf(record)} ${OPERATIONS[operation]}`,
    lines: [String(subject), figures, ...changes, row.password_set ? 'Password set' : ''].filter(Boolean),
  };
}
