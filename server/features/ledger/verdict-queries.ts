/** Reads what advisors have said of leaps in NAVs, in the numbers that valuation uses. */
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import type { NavVerdict } from '../../valuation';

/** A JSON list of the verdicts, named `v`, that meet the condition. */
export const selectVerdicts = (condition: SQL): SQL => sql`(
  select coalesce(json_agg(json_build_object(
    'id', v.id, 'verdict', v.verdict,
    'previousDay', v.previous_date - date '1970-01-01', 'previousPrice', (v.previous_nav * 1e8)::bigint,
    'day', v.date - date '1970-01-01', 'price', (v.nav * 1e8)::bigint,
    'oldFaceValue', (v.old_face_value * 100)::bigint, 'newFaceValue', (v.new_face_value * 100)::bigint
  ) order by v.date, v.id), '[]') from nav_verdicts v where ${condition})`;

export async function readSchemeVerdicts(db: Db, schemeCode: string): Promise<NavVerdict[]> {
  const { rows } = await db.execute<{ verdicts: NavVerdict[] }>(
    sql`select ${selectVerdicts(sql`v.scheme_code = ${schemeCode}`)} as verdicts`,
  );
  return rows[0]!.verdicts;
}
