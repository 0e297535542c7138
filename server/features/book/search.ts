/** Finds clients by their own name or email, a holder's name, a folio or a fund. */
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Book } from '@shared/contracts/book';
import { folioStem } from '@shared/folio';
import type { Db } from '../../platform/db';
import { contains } from '../../platform/db/sql';
import { holders } from '../holders/tables';
import { folioStemIn, holdings } from '../holdings/tables';
import { schemes } from '../navs/tables';
import { clientProfiles, users } from '../users/tables';

const SCHEMES_OFFERED = 3;

/** In any order, so that "flexi kadamba" and "kadamba direct" both find a fund. */
const hasWords = (column: PgColumn, q: string): SQL | undefined =>
  and(...q.split(/\s+/).map((word) => contains(column, word)));

/** A condition on `users`. */
export function matchesSearch(q: string): SQL | undefined {
  const stem = /^\d[\d\s/]*$/.test(q) ? folioStem(q) : q.toUpperCase();
  const isSoughtFund = or(
    hasWords(holdings.name, q),
    sql`${holdings.schemeCode} in (select code from schemes where ${hasWords(schemes.name, q)} or code = ${q.toUpperCase()})`,
    stem ? sql`strpos(${folioStemIn(holdings.meta)}, ${stem}) > 0` : undefined,
    sql`upper(${holdings.meta} ->> 'folio') = ${q.toUpperCase()}`,
  );
  return or(
    hasWords(users.name, q),
    contains(users.email, q),
    sql`${users.id} in (select client_id from holders where ${hasWords(holders.name, q)})`,
    sql`${users.id} in (select client_id from holdings where type = 'mutual_fund' and ${isSoughtFund})`,
  );
}

/** The schemes that the words name, among those of the clients in `scope`, the most held first. */
export function findSoughtSchemes(db: Db, scope: SQL, q: string): Promise<Book['schemes']> {
  return db
    .select({ schemeCode: schemes.code, name: schemes.name })
    .from(holdings)
    .innerJoin(schemes, eq(schemes.code, holdings.schemeCode))
    .innerJoin(clientProfiles, eq(clientProfiles.userId, holdings.clientId))
    .where(and(scope, or(hasWords(schemes.name, q), eq(schemes.code, q.toUpperCase()))))
    .groupBy(schemes.code)
    .orderBy(sql`count(*) desc`, schemes.name)
    .limit(SCHEMES_OFFERED);
}
