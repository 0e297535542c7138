import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { tidyPrice } from '@shared/decimal';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { databaseForTest } from '../../testing/empty-database';
import { loadSchemeNavs } from './cache';
import { undoImport } from './imports';
import { toNavPoint } from './prices';
import { countSchemes } from './queries';
import { storeNavs } from './store';

const FIRST_RELEASE = 4;

test('every NAV of 0.1.0 is kept exactly, under whatever is uploaded and undone later', async () => {
  const { db } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, FIRST_RELEASE)));
  await db.execute(
    sql`insert into schemes (code, name, described_on) values ('1', 'A', '2026-01-05'), ('20', 'B', null)`,
  );
  await db.execute(sql`
    insert into scheme_navs
    select code, date '2023-12-20' + n, 10 + n * 0.12345678 + code::int from schemes, generate_series(400, 0, -1) n
    union all values ('1', date '1960-01-01', 0.00000001), ('20', date '2062-12-31', 9999999.99999999)`);
  const { rows } = await db.execute(
    sql`select scheme_code as code, date::text, nav::text from scheme_navs order by 1, 2`,
  );
  const expected = rows.map((row) => ({ ...row, nav: tidyPrice(row.nav) }));
  const readAll = async () =>
    [...(await loadSchemeNavs(db, ['1', '20']))].flatMap(([code, { days, prices }]) =>
      [...days].map((day, at) => ({ code, ...toNavPoint(day, prices[at]) })),
    );

  await db.transaction((tx) => migrate(tx));
  expect(await readAll()).toEqual(expected);
  expect(await countSchemes(db)).toEqual({ schemes: 2, latestDate: '2026-01-05' });

  const id = await storeNavs(db, [{ schemeCode: '1', date: '2024-02-29', nav: '5' }]);
  expect(await readAll()).toContainEqual({ code: '1', date: '2024-02-29', nav: '5.00' });
  await db.transaction((tx) => undoImport(tx, id, null));
  expect(await readAll()).toEqual(expected);
});
