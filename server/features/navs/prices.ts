/** Questions about a day's NAVs across many schemes, answered without loading their histories. */
import { sql } from 'drizzle-orm';
import type { NavPoint } from '@shared/contracts/nav-points';
import { fromDayNumber, type IsoDate, toDayNumber, today } from '@shared/dates';
import { fromPrice, PRICE_PLACES, toPrice } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { decodeEntries, encodeEntries, findStandingEntry } from './entries';
import { HIDDEN_UPLOADS, monthOf, PACKED_MONTHS, type PackedMonths, unpackMonths } from './months';

const SCHEMES_AT_ONCE = 500;
/** How many of a scheme's last months to read: nearly always two are enough. Null is all of them. */
const MONTHS_TO_TRY = [2, null];
const COARSEST_PLACES = 2;
/** An entry's day and the top of its price, which all prices within ₹0.16 of each other share or nearly share. */
const PREFIX_BYTES = 5;

export const toNavPoint = (day: number, price: number): NavPoint => ({
  date: fromDayNumber(day),
  nav: fromPrice(BigInt(price)),
});

async function readLastMonths(
  db: Db,
  codes: readonly string[],
  through: IsoDate,
  count: number | null,
): Promise<(PackedMonths & { code: string })[]> {
  const { rows } = await db.execute<PackedMonths & { code: string }>(sql`
    select code, ${HIDDEN_UPLOADS} as hidden, (
      select ${PACKED_MONTHS} from (
        select month, entries from nav_months
        where scheme_code = code and month <= ${through} order by month desc limit ${count}
      ) last
    ) as months
    from unnest(${sql.param(codes)}::text[]) as code`);
  return rows;
}

/** Each scheme's latest NAV on or before a day. A scheme with none is left out. */
export async function findLatestNavs(
  db: Db,
  codes: readonly string[],
  onOrBefore: IsoDate = today(),
): Promise<Map<string, NavPoint>> {
  const lastDay = toDayNumber(onOrBefore);
  const latest = new Map<string, NavPoint>();
  for (const count of MONTHS_TO_TRY) {
    const unread = codes.filter((code) => !latest.has(code));
    while (unread.length > 0) {
      for (const row of await readLastMonths(db, unread.splice(0, SCHEMES_AT_ONCE), onOrBefore, count)) {
        const { days, prices } = unpackMonths(row);
        const index = days.findLastIndex((day) => day <= lastDay);
        if (index >= 0) latest.set(row.code, toNavPoint(days[index]!, prices[index]!));
      }
    }
  }
  return latest;
}

/** The schemes whose NAV on that very day, rounded or cut to as many places as `nav` has, is `nav`. */
export async function findSchemesPricedAt(db: Db, { date, nav }: NavPoint): Promise<string[]> {
  const places = Math.max(nav.replace(/0+$/, '').split('.')[1]?.length ?? 0, COARSEST_PLACES);
  const step = 10 ** (PRICE_PLACES - places);
  const printed = Number(toPrice(nav));
  const [lowest, highest] = [Math.max(Math.ceil(printed - step / 2), 0), printed + step - 1];
  const dayOfMonth = Number(date.slice(8));
  const [low, high] = [lowest, highest].map((price) =>
    encodeEntries([{ dayOfMonth, price, upload: 0 }]).toString('hex', 0, PREFIX_BYTES),
  );

  const { rows } = await db.execute<{ code: string; entries: string; hidden: number[] }>(sql`
    select scheme_code as code, encode(entries, 'base64') as entries, ${HIDDEN_UPLOADS} as hidden from nav_months
    where month = ${monthOf(date)}
      and (position(decode(${low}, 'hex') in entries) > 0 or position(decode(${high}, 'hex') in entries) > 0)
    order by scheme_code`);
  return rows.flatMap(({ code, entries, hidden }) => {
    const entry = findStandingEntry(decodeEntries(Buffer.from(entries, 'base64')), dayOfMonth, new Set(hidden));
    return entry && entry.price >= lowest && entry.price <= highest ? code : [];
  });
}
