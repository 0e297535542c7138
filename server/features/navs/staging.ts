/** Writes a hidden upload's NAVs in many short transactions, since a long one stops everyone on the embedded database. */
import { ne, type SQL, sql } from 'drizzle-orm';
import { fromDayNumber, type IsoDate } from '@shared/dates';
import type { Db } from '../../platform/db';
import { giveWay } from '../../platform/give-way';
import type { NavBatch } from './batch';
import { lockNavs } from './changes';
import { decodeEntries, encodeEntries, findStandingEntry, type NavEntry, withEntry } from './entries';
import { monthOf } from './months';
import { navImports } from './tables';

const ROWS_PER_TURN = 250;
/** The audit log names this many of an upload's corrections, and counts them all. */
const CORRECTIONS_NAMED = 100;

export interface Correction {
  schemeCode: string;
  date: IsoDate;
  before: number;
  after: number;
}

/** What an upload will change once it is shown. */
export interface StagedChanges {
  /** NAVs for days that had none. */
  added: number;
  corrected: number;
  firstCorrections: Correction[];
  firstMonth: IsoDate | null;
}

interface MonthRow {
  code: string;
  month: IsoDate;
  entries: NavEntry[];
}

/** Gives `write` a few rows at a time, each lot in its own transaction, and lets other requests in between. */
export async function writeInTurns<Row>(
  db: Db,
  rows: Iterable<Row>,
  write: (tx: Db, rows: Row[]) => Promise<unknown>,
): Promise<void> {
  const waiting: Row[] = [];
  async function takeTurn(): Promise<void> {
    await db.transaction(async (tx) => {
      await lockNavs(tx);
      await write(tx, waiting.splice(0));
    });
    await giveWay();
  }
  for (const row of rows) if (waiting.push(row) === ROWS_PER_TURN) await takeTurn();
  if (waiting.length > 0) await takeTurn();
}

function* splitByMonth({ codes, ends, days, prices }: NavBatch, upload: number): Generator<MonthRow> {
  const dates = new Map<number, IsoDate>();
  let at = 0;
  for (const [index, code] of codes.entries()) {
    let row: MonthRow | undefined;
    for (; at < ends[index]!; at++) {
      const date = dates.get(days[at]!) ?? fromDayNumber(days[at]!);
      dates.set(days[at]!, date);
      if (row?.month !== monthOf(date)) {
        if (row) yield row;
        row = { code, month: monthOf(date), entries: [] };
      }
      row.entries.push({ dayOfMonth: Number(date.slice(8)), price: prices[at]!, upload });
    }
    if (row) yield row;
  }
}

const keysOf = (rows: MonthRow[]): SQL =>
  sql`${sql.param(rows.map(({ code }) => code))}::text[], ${sql.param(rows.map(({ month }) => month))}::text[]::date[]`;

async function readEntries(tx: Db, rows: MonthRow[]): Promise<NavEntry[][]> {
  const stored = await tx.execute<{ entries: string | null }>(sql`
    select (select encode(entries, 'base64') from nav_months where scheme_code = code and month = given.month) as entries
    from unnest(${keysOf(rows)}) with ordinality as given (code, month, place) order by place`);
  return stored.rows.map(({ entries }) => decodeEntries(Buffer.from(entries ?? '', 'base64')));
}

async function writeEntries(tx: Db, rows: MonthRow[]): Promise<void> {
  const encoded = rows.map(({ entries }) => encodeEntries(entries).toString('base64')).join();
  await tx.execute(sql`
    insert into nav_months (scheme_code, month, entries)
    select code, month, decode(entries, 'base64')
    from unnest(${keysOf(rows)}, string_to_array(${encoded}, ',')) as given (code, month, entries)
    on conflict (scheme_code, month) do update set entries = excluded.entries`);
}

function countChange(changes: StagedChanges, { code, month }: MonthRow, entry: NavEntry, standing?: NavEntry): void {
  if (!standing) changes.added++;
  else if (standing.price !== entry.price && ++changes.corrected <= CORRECTIONS_NAMED) {
    const date = month.slice(0, 8) + String(entry.dayOfMonth).padStart(2, '0');
    changes.firstCorrections.push({ schemeCode: code, date, before: standing.price, after: entry.price });
  }
}

export async function stageNavs(db: Db, upload: number, batch: NavBatch): Promise<StagedChanges> {
  const changes: StagedChanges = { added: 0, corrected: 0, firstCorrections: [], firstMonth: null };
  await writeInTurns(db, splitByMonth(batch, upload), async (tx, rows) => {
    const { seq, status } = navImports;
    const uploads = await tx.select({ seq, status }).from(navImports).where(ne(status, 'stored'));
    const hidden = new Set(uploads.map((other) => other.seq));
    // These can never be shown again, so their entries go whenever a row is rewritten anyway.
    const discarded = new Set(uploads.flatMap((other) => (other.status === 'staged' ? [] : other.seq)));

    const stored = await readEntries(tx, rows);
    const changed = rows.flatMap((row, index) => {
      const before = stored[index]!.filter((entry) => !discarded.has(entry.upload));
      let entries = before;
      for (const entry of row.entries) {
        countChange(changes, row, entry, findStandingEntry(before, entry.dayOfMonth, hidden));
        entries = withEntry(entries, entry, hidden);
      }
      return entries === before ? [] : { ...row, entries };
    });
    for (const { month } of changed) if (!changes.firstMonth || month < changes.firstMonth) changes.firstMonth = month;
    if (changed.length > 0) await writeEntries(tx, changed);
  });
  return changes;
}
