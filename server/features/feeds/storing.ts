/**
 * Takes parts to their clients' ledgers, in many short transactions so that nobody waits for a long file.
 * A part is deleted in the transaction that stores it, so this can be stopped, repeated or run twice at once.
 */
import { isNull, type SQL, sql } from 'drizzle-orm';
import { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { groupBy } from '@shared/collections';
import type { FeedOutcome, WaitingReason } from '@shared/contracts/feeds';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { clientProfiles } from '../users/tables';
import { type HeldFolio, type Knowledge, storeBatch } from './batch';
import {
  closeParts,
  IS_WAITING,
  listHeads,
  markWaiting,
  type PartHead,
  type Tally,
  type Waiting,
  writeFeeds,
} from './parts';
import type { Wait } from './read/part';
import { findFolioOwners, type Owner } from './routing';
import { feedImports, feedParts, feedWordings } from './tables';
import { tieProducts } from './ties';

/** How long a batch should take. On the embedded database every reader waits for it, and elsewhere only its clients' writes. */
const batchMsOn = (db: Db): number => (db instanceof NodePgDatabase ? 800 : 120);
/** A batch's size is counted in rows, and each client as this many more. */
const ROWS_PER_CLIENT = 4;
const [FIRST_BATCH, LEAST_BATCH, LARGEST_BATCH] = [150, 100, 2500];
const PARTS_AT_ONCE = 500;

const NO_CLIENT: Wait = { reason: 'client', message: 'No client holds this folio. Assign it to one, or ignore it.' };
const SEVERAL_CLIENTS: Wait = {
  reason: 'client',
  message: 'More than one client has this folio. Assign its rows to one, and correct the other’s fund.',
};

let attemptsUnderWay = 0;

interface Sorted {
  held: HeldFolio[];
  closed: Tally[];
  waiting: Waiting[];
}

/** A folio that stays ignored for the same uploader takes its later rows along. */
function waitForClient(heads: readonly PartHead[], wait: Wait, sorted: Sorted): void {
  if (heads.every(({ firstDate }) => firstDate === null)) {
    sorted.closed.push(...heads.map((part) => ({ part })));
    return;
  }
  for (const head of heads) {
    const isLike = (other: PartHead): boolean => other.advisorId === head.advisorId;
    const isIgnored = heads.some((other) => other.isIgnored && isLike(other));
    if (head.question?.message !== wait.message || head.reason === null) {
      sorted.waiting.push({ part: { id: head.id, isIgnored }, holderId: null, wait });
    }
  }
}

/** Balances come every day. While a folio waits, the latest of one uploader's are enough. */
function isSuperseded(head: PartHead, heads: readonly PartHead[]): boolean {
  const replaces = (other: PartHead): boolean =>
    other.isBalances &&
    other.advisorId === head.advisorId &&
    (other.firstDate ?? '') > (head.firstDate ?? '') &&
    head.products.every(({ code }) => other.products.some((product) => product.code === code));
  return head.isBalances && head.reason !== null && !head.isAssigned && heads.some(replaces);
}

async function findAdvisors(db: Db, heads: readonly PartHead[]): Promise<Map<string, string>> {
  const ids = [...new Set(heads.flatMap(({ advisorId }) => advisorId ?? []))];
  if (ids.length === 0) return new Map();
  const rows = await db
    .select({ clientId: clientProfiles.userId, advisorId: clientProfiles.advisorId })
    .from(clientProfiles)
    .where(isOneOf(clientProfiles.advisorId, ids));
  return new Map(rows.map(({ clientId, advisorId }) => [clientId, advisorId]));
}

async function sortFolios(db: Db, all: readonly PartHead[], { schemeOf }: Knowledge): Promise<Sorted> {
  const folios = groupBy(all, ({ folioId }) => folioId);
  const [ownersOf, advisorOf] = [await findFolioOwners(db, folios, schemeOf), await findAdvisors(db, all)];
  const sorted: Sorted = { held: [], closed: [], waiting: [] };
  for (const [folioId, its] of folios) {
    const owners = ownersOf.get(folioId)!;
    const assigned = its.find(({ isAssigned, holderId }) => isAssigned && holderId) as (PartHead & Owner) | undefined;
    const owner = owners.length === 1 ? owners[0] : assigned;
    const isOthers = ({ advisorId, isAssigned }: PartHead): boolean => {
      const clients = owner ? [owner] : owners;
      return (
        advisorId !== null &&
        !isAssigned &&
        clients.length > 0 &&
        clients.every(({ clientId }) => advisorOf.get(clientId) !== advisorId)
      );
    };

    const heads: PartHead[] = [];
    for (const part of its) {
      if (isOthers(part)) sorted.closed.push({ part, ofOtherAdvisors: part.rowCount });
      else if (isSuperseded(part, its) && !part.isIgnored) sorted.closed.push({ part });
      else heads.push(part);
    }
    const open = heads.filter(({ isIgnored }) => !isIgnored);
    if (!owner) waitForClient(heads, owners.length > 1 ? SEVERAL_CLIENTS : NO_CLIENT, sorted);
    else if (open.length > 0) sorted.held.push({ clientId: owner.clientId, holderId: owner.holderId, heads: open });
  }
  return sorted;
}

async function storeInBatches(
  db: Db,
  actorId: string | null,
  folios: readonly HeldFolio[],
  knowledge: Knowledge,
): Promise<Tally[]> {
  const clients = [...groupBy(folios, ({ clientId }) => clientId).values()].reverse();
  const sizeOf = (its: HeldFolio[]): number =>
    its.flatMap(({ heads }) => heads).reduce((size, { rowCount }) => size + rowCount, ROWS_PER_CLIENT);
  const tallies: Tally[] = [];
  for (let limit = FIRST_BATCH; clients.length > 0;) {
    const batch: HeldFolio[] = [];
    let size = 0;
    while (clients.length > 0 && (size === 0 || size + sizeOf(clients.at(-1)!) <= limit)) {
      size += sizeOf(clients.at(-1)!);
      batch.push(...clients.pop()!);
    }
    const start = performance.now();
    for (const { part, ...counts } of await writeFeeds(db, actorId, (tx) => storeBatch(tx, batch, knowledge))) {
      tallies.push({ ...counts, part: { id: part.id, importId: part.importId, rowCount: part.rowCount } });
    }
    const fitting = (size * batchMsOn(db)) / (performance.now() - start);
    limit = Math.max(LEAST_BATCH, Math.min(fitting, 2 * limit, LARGEST_BATCH));
  }
  return tallies;
}

async function loadKnowledge(db: Db, heads: readonly PartHead[]): Promise<Knowledge> {
  const schemeOf = await tieProducts(db, heads);
  const wordings = await db.select().from(feedWordings);
  const uploads = await db
    .select({ id: feedImports.id, fileName: feedImports.fileName })
    .from(feedImports)
    .where(isOneOf(feedImports.id, [...new Set(heads.map(({ importId }) => importId))]));
  return {
    schemeOf,
    wordings: new Map(wordings.map(({ key, meaning }) => [key, meaning])),
    fileNames: new Map(uploads.map(({ id, fileName }) => [id, fileName])),
  };
}

/** Tries every folio that has a part meeting `which`, a condition on `feed_parts`. `db` must not be a transaction. */
export async function storeWhere(db: Db, actorId: string | null, which: SQL): Promise<Tally[]> {
  attemptsUnderWay++;
  try {
    const heads = await listHeads(db, sql`${feedParts.folioId} in (select folio_id from feed_parts where ${which})`);
    if (heads.length === 0) return [];
    const knowledge = await loadKnowledge(db, heads);
    const { held, closed, waiting } = await sortFolios(db, heads, knowledge);
    while (closed.length + waiting.length > 0) {
      await writeFeeds(db, actorId, async (tx) => {
        await closeParts(tx, closed.splice(0, PARTS_AT_ONCE));
        await markWaiting(tx, waiting.splice(0, PARTS_AT_ONCE));
      });
    }
    return await storeInBatches(db, actorId, held, knowledge);
  } finally {
    attemptsUnderWay--;
  }
}

export const waitsFor = (...reasons: WaitingReason[]): SQL =>
  sql`(${IS_WAITING} and ${isOneOf(feedParts.reason, reasons)})`;

/** Tries these folios, and any that wait for one of `alsoFreed`. The counts are of these folios' rows alone. */
export async function storeFolios(
  db: Db,
  actorId: string | null,
  folioIds: readonly string[],
  // Units that arrive in one folio take their cost from the folio that they left.
  alsoFreed: WaitingReason[] = ['cost'],
): Promise<FeedOutcome> {
  const isNamed = isOneOf(feedParts.folioId, folioIds);
  const listParts = (where: SQL): Promise<{ id: number; rowCount: number }[]> =>
    db.select({ id: feedParts.id, rowCount: feedParts.rowCount }).from(feedParts).where(where);
  const named = new Set((await listParts(isNamed)).map(({ id }) => id));
  const tallies = await storeWhere(db, actorId, sql`${isNamed} or ${waitsFor(...alsoFreed)}`);

  const outcome = { added: 0, duplicates: 0, waiting: 0 };
  for (const { added = 0, duplicates = 0 } of tallies.filter(({ part }) => named.has(part.id))) {
    outcome.added += added;
    outcome.duplicates += duplicates;
  }
  for (const { rowCount } of await listParts(sql`${isNamed} and ${IS_WAITING}`)) outcome.waiting += rowCount;
  return outcome;
}

/** Takes up what a stop of the server left half done. */
export async function resumeStoring(db: Db): Promise<void> {
  if (attemptsUnderWay === 0) await storeWhere(db, null, isNull(feedParts.reason));
}

/** A NAV file, a statement or a typed row may have settled what a folio waits for. */
export async function retryWaiting(db: Db): Promise<void> {
  if (attemptsUnderWay === 0) await storeWhere(db, null, waitsFor('client', 'scheme', 'history', 'cost'));
}
