/** Reads a draft of a client's funds, and stores what changed in it. */
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { type SQL, sql } from 'drizzle-orm';
import {
  AMOUNT_PLACES,
  fromPaise,
  fromPrice,
  fromScaled,
  fromUnits,
  PRICE_PLACES,
  toScaled,
  UNIT_PLACES,
} from '@shared/decimal';
import type { Db } from '../../platform/db';
import { inSlices } from '../../platform/db/sql';
import type { Fund } from '../../valuation';
import { type DraftHolding, type DraftRow, draftStoredRow, ONLY_TYPED, type Provenance } from './draft/rows';
import type { Source } from './draft/sources';

const ROWS_PER_READ = 500;

/** The decimal places of each figure in a source's details. */
const PLACES: Record<string, number | undefined> = {
  units: UNIT_PLACES,
  nav: PRICE_PLACES,
  ...Object.fromEntries(
    ['amount', 'stampDuty', 'stt', 'tds', 'withheld', 'cost'].map((field) => [field, AMOUNT_PLACES]),
  ),
};
const writeFigure = (key: string, value: unknown): unknown =>
  typeof value === 'bigint' ? fromScaled(value, PLACES[key]!, 0) : value;

/** Changes `details` in place. */
function readFigures(details: Record<string, unknown>): void {
  for (const key in details) {
    const places = PLACES[key];
    if (places !== undefined) details[key] = toScaled(details[key] as string, places);
    else if (key === 'trade') readFigures(details[key] as Record<string, unknown>);
  }
}

/** Whether two sources say the same of a row, whichever imports they are of. */
export function isSameReport(a: Source, b: Source): boolean {
  const reportOf = ({ importId, line, ...report }: Source): unknown => JSON.parse(JSON.stringify(report, writeFigure));
  return isDeepStrictEqual(reportOf(a), reportOf(b));
}

type StoredSource = Pick<Source, 'importId' | 'quality'> &
  Pick<Provenance, 'standsAlone'> & { id: string; details: Record<string, unknown> | null };

async function readProvenances(db: Db, ids: readonly string[]): Promise<Map<string, Provenance>> {
  const provenances = new Map<string, Provenance & { sources: Source[] }>();
  for (let start = 0; start < ids.length; start += ROWS_PER_READ) {
    const { rows } = await db.execute<StoredSource>(sql`
      select id, stands_alone as "standsAlone", import_id as "importId", quality, details
      from fund_transactions left join lateral (
        select * from transaction_sources where transaction_id = id offset 0
      ) its on true
      where id = any(${sql.param(ids.slice(start, start + ROWS_PER_READ))}::uuid[]) and (stands_alone or details is not null)
      order by position`);
    for (const { id, standsAlone, importId, quality, details } of rows) {
      if (!provenances.has(id)) provenances.set(id, { standsAlone, sources: [] });
      if (!details) continue;
      readFigures(details);
      provenances.get(id)!.sources.push(Object.assign(details, { importId, quality }));
    }
    await setImmediate();
  }
  return provenances;
}

/** Reads the sources of the funds that are to change, and of any row that one of theirs could be linked to. */
export async function draftLedger(
  db: Db,
  funds: readonly Fund[],
  isOpen: (fund: Fund) => boolean,
): Promise<DraftHolding[]> {
  const wanted = funds.flatMap((fund) =>
    isOpen(fund) ? fund.rows : fund.rows.filter(({ origin }) => origin === 'switch' || origin === 'transfer'),
  );
  const provenances = await readProvenances(
    db,
    wanted.map(({ id }) => id),
  );
  return funds.map((fund) => ({
    ...fund,
    stored: fund,
    isOpen: isOpen(fund),
    rows: fund.rows.map((row) => draftStoredRow(row, provenances.get(row.id) ?? ONLY_TYPED)),
  }));
}

/** Spelt out, as it runs for each of the client's rows on every write. */
function isChanged(row: DraftRow): boolean {
  const { stored } = row;
  return (
    !stored ||
    row.date !== stored.date ||
    row.kind !== stored.kind ||
    row.origin !== stored.origin ||
    row.cause !== stored.cause ||
    row.units !== stored.units ||
    row.nav !== stored.nav ||
    row.amount !== stored.amount ||
    row.linkId !== stored.linkId ||
    row.reversedOn !== stored.reversedOn ||
    row.boughtOn !== stored.boughtOn ||
    row.withheld !== stored.withheld ||
    row.standsAlone !== stored.standsAlone
  );
}

export const hasChanged = ({ rows, stored }: DraftHolding): boolean =>
  rows.length !== stored?.rows.length || rows.some(isChanged);

type Placed = [holdingId: string, row: DraftRow];

function toRecords(rows: readonly Placed[]): SQL {
  const records = rows.map(([holdingId, row]) => {
    const { id, date, kind, origin, cause, linkId, reversedOn, boughtOn, standsAlone } = row;
    const [units, nav, amount] = [fromUnits(row.units), fromPrice(row.nav), fromPaise(row.amount)];
    const withheld = row.withheld ? fromPaise(row.withheld) : null;
    return {
      id,
      holdingId,
      date,
      kind,
      origin,
      cause,
      units,
      nav,
      amount,
      linkId,
      reversedOn,
      boughtOn,
      withheld,
      standsAlone,
    };
  });
  return sql`json_to_recordset(${JSON.stringify(records)}::text::json) as given (
    id uuid, "holdingId" uuid, date date, kind text, origin text, cause text, units numeric, nav numeric, amount numeric,
    "linkId" uuid, "reversedOn" date, "boughtOn" date, withheld numeric, "standsAlone" boolean)`;
}

const COLUMNS = sql`
  id, holding_id, date, kind, origin, cause, units, nav, amount_inr, link_id, reversed_on, bought_on, withheld_inr, stands_alone`;

async function storeSources(db: Db, rows: readonly DraftRow[]): Promise<void> {
  await inSlices(
    db,
    rows.filter(({ stored }) => stored?.sources.length).map(({ id }) => id),
    (ids) => sql`delete from transaction_sources where transaction_id = any(${sql.param(ids)}::uuid[])`,
  );
  const records = rows.flatMap(({ id, sources }) =>
    sources.map(({ importId, quality, line, ...details }, position) => ({ id, position, importId, quality, details })),
  );
  await inSlices(
    db,
    records,
    (slice) => sql`
      insert into transaction_sources (transaction_id, position, import_id, quality, details)
      select * from json_to_recordset(${JSON.stringify(slice, writeFigure)}::text::json)
        as (id uuid, position smallint, "importId" uuid, quality text, details jsonb)`,
  );
}

const hasNewSources = ({ sources, stored }: DraftRow): boolean => sources !== stored?.sources;

/** A holding's revision stands for its rows' sources too. A change to a row replaces it by a trigger. */
async function reviseForSources(db: Db, holdings: readonly DraftHolding[]): Promise<void> {
  await inSlices(
    db,
    holdings.filter((holding) => holding.rows.some(hasNewSources) && !hasChanged(holding)).map(({ id }) => id),
    (ids) => sql`update holdings set revision = gen_random_uuid() where id = any(${sql.param(ids)}::uuid[])`,
  );
}

/** New rows are stored in the order in which they were added. */
export async function storeDraft(db: Db, holdings: readonly DraftHolding[]): Promise<void> {
  const removed = holdings.flatMap(({ rows, stored, isOpen }) => {
    const kept = new Set(isOpen ? rows.map(({ id }) => id) : []);
    return isOpen && stored ? stored.rows.flatMap(({ id }) => (kept.has(id) ? [] : id)) : [];
  });
  const changed = holdings.flatMap(({ id, rows }) => rows.filter(isChanged).map((row): Placed => [id, row]));

  await inSlices(db, removed, (ids) => sql`delete from fund_transactions where id = any(${sql.param(ids)}::uuid[])`);
  await inSlices(
    db,
    changed.filter(([, row]) => row.stored),
    (slice) => sql`
      update fund_transactions set (${COLUMNS}) = row(given.*) from ${toRecords(slice)} where fund_transactions.id = given.id`,
  );
  await inSlices(
    db,
    changed.filter(([, row]) => !row.stored),
    (slice) => sql`insert into fund_transactions (${COLUMNS}) select * from ${toRecords(slice)}`,
  );
  await storeSources(
    db,
    holdings.flatMap(({ rows }) => rows.filter(hasNewSources)),
  );
  await reviseForSources(db, holdings);
}
