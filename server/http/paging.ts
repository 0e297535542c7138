import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { List } from '@shared/contracts/responses';
import { invalid } from './errors';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

interface Paging<Row> {
  /** The condition for rows past the cursor. */
  after: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page, which shows whether another follows. */
  limit: number;
  toList<Item extends Row>(rows: Item[]): List<Item>;
}

/** A column to sort by, what its values look like, and how to read one from a row. */
export type SortKey<Row> = [column: SQLWrapper, shape: z.ZodType, valueIn: (row: Row) => string | number];

function readCursor(cursor: string, shapes: z.ZodType[]): unknown[] {
  try {
    return z.tuple(shapes as [z.ZodType]).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'This is not a cursor from this list.' });
  }
}

/** Keyset paging: a late page costs the same as the first, and no row is repeated or missed. The last key must be unique. */
export function paging<Row>(
  { cursor, limit }: PageRequest,
  direction: 'asc' | 'desc',
  keys: SortKey<Row>[],
): Paging<Row> {
  const columns = keys.map(([column]) => column);
  const shapes = keys.map(([, shape]) => shape);
  const past = direction === 'asc' ? sql`>` : sql`<`;
  return {
    after: cursor ? sql`${columns} ${past} ${readCursor(cursor, shapes)}` : undefined,
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    limit: limit + 1,
    toList(rows) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const values = last && JSON.stringify(keys.map(([, , valueIn]) => valueIn(last)));
      return { items: rows.slice(0, limit), nextCursor: values ? Buffer.from(values).toString('base64url') : null };
    },
  };
}

/** Pages a table by one of its moments. */
export function pagingByTime<Key extends string>(
  request: PageRequest,
  direction: 'asc' | 'desc',
  table: Record<NoInfer<Key> | 'id', SQLWrapper>,
  moment: Key,
): Paging<Record<Key, string | null> & { id: string }> {
  return paging(request, direction, [
    [table[moment], z.iso.datetime().regex(/^[12]/), (row) => row[moment] ?? ''],
    [table.id, z.guid(), (row) => row.id],
  ]);
}

/** A list that is short by nature. */
export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, nextCursor: null });
