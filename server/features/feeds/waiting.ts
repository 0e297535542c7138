/** The folios that wait, as staff see them. */
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import type { feedRoutes, WaitingDetail, WaitingFolio } from '@shared/contracts/feeds';
import type { Scheme } from '@shared/contracts/navs';
import type { ResponseOf } from '@shared/contracts/route';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isOneOf, only } from '../../platform/db/sql';
import { holders } from '../holders/tables';
import { holdings } from '../holdings/tables';
import { findSchemesPricedAt } from '../navs/prices';
import { listSchemesByCode } from '../navs/queries';
import { findCodesByIsin, listSchemeNames } from '../statements/queries';
import { runTask } from '../statements/tasks';
import { users } from '../users/tables';
import { IS_OF_READ_FILE, IS_WAITING, isVisibleTo, listHeads, type PartHead } from './parts';
import { feedImports, feedParts, type Product } from './tables';
import { listPrices } from './ties';

const PRICES_ASKED = 3;

/** `heads` are one folio's, and have all been tried. */
export function describeFolio(heads: readonly PartHead[], clientName?: string): WaitingFolio {
  const { folioId, folio, reason, question, clientId } = heads.at(-1)!;
  const products = new Map(heads.flatMap((head) => head.products.map(({ code, name }) => [code, name])));
  // A file that was uploaded twice counts once.
  const counts = new Map(heads.map(({ digest, rowCount }) => [digest, rowCount]));
  return {
    ...question!,
    id: folioId,
    investorName: heads.findLast((head) => head.investorName)?.investorName ?? `The holder of folio ${folio}`,
    folio,
    reason: reason!,
    rows: [...counts.values()].reduce((total, count) => total + count, 0),
    funds: [...products].map(([productCode, name]) => ({ productCode, name })),
    client: clientId && clientName ? { id: clientId, name: clientName } : null,
  };
}

async function describeFolios(db: Db, heads: readonly PartHead[]): Promise<WaitingFolio[]> {
  const clients = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(isOneOf(users.id, [...new Set(heads.flatMap(({ clientId }) => clientId ?? []))]));
  const names = new Map(clients.map(({ id, name }) => [id, name]));
  return [...groupBy(heads, ({ folioId }) => folioId).values()].map((its) =>
    describeFolio(its, names.get(its.at(-1)!.clientId ?? '')),
  );
}

const IS_IGNORED = sql`(${feedParts.reason} is not null and ${feedParts.isIgnored})`;

export async function listWaiting(db: Db, caller: Caller, isIgnored: boolean): Promise<WaitingFolio[]> {
  const folios = await describeFolios(
    db,
    await listHeads(db, and(isVisibleTo(caller), isIgnored ? IS_IGNORED : IS_WAITING)),
  );
  return folios.sort((a, b) => a.investorName.localeCompare(b.investorName) || a.folio.localeCompare(b.folio));
}

export async function findWaitingHeads(db: Db, caller: Caller, id: string): Promise<PartHead[]> {
  const heads = await listHeads(db, and(eq(feedParts.folioId, id), isVisibleTo(caller), IS_WAITING));
  found(heads);
  return heads;
}

export const listMentions = (heads: readonly PartHead[], code: string | null): Product[] =>
  heads.flatMap(({ products }) => products.filter((product) => product.code === code));

async function suggestSchemes(db: Db, mentions: readonly Product[], clientId: string): Promise<Scheme[]> {
  const [{ name, isin }] = mentions as [Product];
  const sharingIsin = isin && (await findCodesByIsin(db, [isin])).get(isin);
  if (sharingIsin && sharingIsin.length > 0) return listSchemesByCode(db, sharingIsin);

  const pricedAlike: string[][] = [];
  for (const [date, nav] of listPrices(mentions).slice(0, PRICES_ASKED))
    pricedAlike.push(await findSchemesPricedAt(db, { date, nav }));
  const held = await db.select({ code: holdings.schemeCode }).from(holdings).where(eq(holdings.clientId, clientId));
  const [ranked = []] = await runTask('rankSchemes', await listSchemeNames(db), new Set(held.map(({ code }) => code)), [
    { name, pricedAlike },
  ]);
  return listSchemesByCode(db, ranked);
}

export async function findWaitingDetail(db: Db, caller: Caller, id: string): Promise<WaitingDetail> {
  const heads = await findWaitingHeads(db, caller, id);
  const folio = only(await describeFolios(db, heads));
  const mentions = folio.reason === 'scheme' ? listMentions(heads, folio.productCode) : [];
  return {
    ...folio,
    suggestions: folio.client && mentions.length > 0 ? await suggestSchemes(db, mentions, folio.client.id) : [],
  };
}

export async function summarizeWaiting(db: Db, caller: Caller): Promise<ResponseOf<typeof feedRoutes.summary>> {
  const folios = (which: SQL): SQL<number> => sql`count(distinct ${feedParts.folioId}) filter (where ${which})::int`;
  const rows = (which: SQL): SQL<number> => sql`coalesce(sum(${feedParts.rowCount}) filter (where ${which}), 0)::int`;
  return only(
    await db
      .select({
        waitingFolios: folios(IS_WAITING),
        waitingRows: rows(IS_WAITING),
        ignoredFolios: folios(IS_IGNORED),
        pendingRows: rows(sql`${feedParts.reason} is null`),
      })
      .from(feedParts)
      .innerJoin(feedImports, IS_OF_READ_FILE)
      .leftJoin(holders, eq(holders.id, feedParts.holderId))
      .where(isVisibleTo(caller)),
  );
}
