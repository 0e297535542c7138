/** Stores the folios of some clients in one transaction. Each folio stands or waits alone. */
import { groupBy } from '@shared/collections';
import { HttpError } from '../../http/errors';
import type { Db } from '../../platform/db';
import { quote } from '../../platform/tabular';
import { checkBalances, storeBalances } from '../balances/store';
import type { DraftHolding } from '../ledger/draft/rows';
import { openLedgers } from '../ledger/many';
import { checkDraft } from '../ledger/service';
import { loadSchemeNavs } from '../navs/cache';
import { storeCheckedImports } from '../statements/commit';
import { closeParts, markWaiting, type PartHead, readParts, type Tally, type Waiting } from './parts';
import { findNextShare, FolioQueue } from './queue';
import type { Wordings } from './read/meanings';
import { readPart, type Wait } from './read/part';
import type { Owner } from './routing';
import {
  describeNeed,
  type Failure,
  type HeldPart,
  type Market,
  type PlannedShare,
  planShare,
  type Share,
} from './share';
import type { SchemeOf } from './ties';

export interface HeldFolio extends Owner {
  heads: PartHead[];
}

export interface Knowledge {
  schemeOf: SchemeOf;
  wordings: Wordings;
  /** By each upload's id. */
  fileNames: ReadonlyMap<string, string>;
}

/** A product with nothing to store, such as a closed fund's, needs no scheme. */
function findUntied({ part, movements, balances }: HeldPart, schemeOf: SchemeOf): Wait | undefined {
  const isNeeded = (code: string): boolean =>
    movements.has(code) || balances.some(({ product, units }) => product === code && units > 0n);
  const product = part.products.find(({ code }) => isNeeded(code) && !schemeOf(part.registrar, code));
  if (!product) return undefined;
  const remedy = product.isin ? "AMFI's NAV file" : part.registrar === 'CAMS' ? 'WBR39' : 'its NAV history';
  const message = `The scheme of ${quote(product.name)} is not known. Choose it, or upload ${remedy}.`;
  return { reason: 'scheme', productCode: product.code, message };
}

/** Every part of the folio gets the question, which names the one that it is about. */
const waitTogether = (parts: readonly HeldPart[], cause: HeldPart, wait: Wait): Waiting[] =>
  parts.map(({ part, holderId }) => ({ part, holderId, wait: { ...wait, partId: cause.part.id } }));

/** Plans the share without the parts that fail, since those must not hold up the client's other folios. */
async function planWhatStands(
  share: Share,
  ledger: readonly DraftHolding[],
  market: Market,
  fail: (held: HeldPart, failure: Failure) => void,
): Promise<(PlannedShare & Share) | undefined> {
  if (share.parts.length === 0) return undefined;
  const planOf = (parts: HeldPart[]): ReturnType<typeof planWhatStands> =>
    planWhatStands({ ...share, parts }, ledger, market, fail);
  const plan = await planShare(share, ledger, market);
  if (plan instanceof Map) {
    for (const [held, failure] of plan) fail(held, failure);
    return planOf(share.parts.filter((held) => !plan.has(held)));
  }
  try {
    await checkDraft(plan.drafts);
    return { ...share, ...plan };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    // The refusal names no row, so the parts take turns.
    if (share.parts.length > 1) return planOf(share.parts.slice(0, 1));
    const [held] = share.parts as [HeldPart];
    fail(held, { wait: { reason: 'history', message: error.message }, date: held.part.firstDate! });
    return undefined;
  }
}

async function storePlans(
  tx: Db,
  plans: readonly (PlannedShare & Share)[],
  { fileNames }: Knowledge,
): Promise<Tally[]> {
  const isChanged = ({ drafts, importId }: PlannedShare): boolean =>
    drafts.some(
      ({ stored, folio, rows }) =>
        stored?.folio !== folio || rows.some(({ sources }) => sources.some((source) => source.importId === importId)),
    );
  const changes = plans.filter(isChanged);
  await storeCheckedImports(
    tx,
    changes.map(({ clientId, parts, importId, drafts, tallies, funds }) => {
      const feedImportId = parts[0]!.part.importId;
      const added = tallies.reduce((total, tally) => total + tally.added!, 0);
      return {
        importId,
        drafts,
        info: { clientId, fileName: fileNames.get(feedImportId)!, added, funds, feedImportId },
      };
    }),
  );
  await checkBalances(
    tx,
    changes.flatMap(({ drafts }) => drafts.flatMap(({ id, isOpen }) => (isOpen ? id : []))),
  );

  const balances = plans.flatMap((plan) => plan.balances);
  const known = await storeBalances(tx, balances);
  for (const balance of balances) balance.tally[known.has(balance) ? 'duplicates' : 'added']! += balance.rows;
  return plans.flatMap(({ tallies }) => tallies);
}

/** Each turn stores one file's share for every client, until none has a part that could be stored. */
async function storeQueues(
  tx: Db,
  queuesOf: ReadonlyMap<string, FolioQueue[]>,
  knowledge: Knowledge,
): Promise<Tally[]> {
  const queues = [...queuesOf.values()].flat();
  const queueOf = new Map(queues.flatMap((queue) => queue.parts.map((held) => [held, queue])));
  const fail = (held: HeldPart, failure: Failure): void => queueOf.get(held)!.noteFailure(held, failure);
  const tallies: Tally[] = [];
  for (;;) {
    const shares = [...queuesOf].flatMap(([clientId, its]) => findNextShare(clientId, its) ?? []);
    if (shares.length === 0) return tallies;
    const needs = shares.map((share) => describeNeed(share, knowledge.schemeOf));
    const ledgers = await openLedgers(tx, needs);
    const navs = await loadSchemeNavs(tx, [...new Set(needs.flatMap(({ schemeCodes }) => schemeCodes))]);
    const plans: (PlannedShare & Share)[] = [];
    for (const share of shares) {
      const plan = await planWhatStands(share, ledgers.get(share.clientId)!, { ...knowledge, navs }, fail);
      if (plan) plans.push(plan);
    }
    tallies.push(...(await storePlans(tx, plans, knowledge)));
    for (const held of plans.flatMap(({ parts }) => parts)) queueOf.get(held)!.noteStored(held);
  }
}

/** The caller holds the lock of feeds. Gives what became of the parts that were stored. */
export async function storeBatch(tx: Db, folios: readonly HeldFolio[], knowledge: Knowledge): Promise<Tally[]> {
  const partsOf = groupBy(
    await readParts(
      tx,
      folios.flatMap(({ heads }) => heads),
    ),
    ({ folioId }) => folioId,
  );
  const waiting: Waiting[] = [];
  const queuesOf = new Map<string, FolioQueue[]>();
  for (const { heads, clientId, holderId } of folios) {
    const parts = (partsOf.get(heads[0]!.folioId) ?? []).map((part) => ({
      ...readPart(part, knowledge.wordings),
      holderId,
    }));
    const waitOf = (held: HeldPart): Wait | undefined => held.wait ?? findUntied(held, knowledge.schemeOf);
    const cause = parts.find(waitOf);
    if (cause) waiting.push(...waitTogether(parts, cause, waitOf(cause)!));
    else queuesOf.set(clientId, [...(queuesOf.get(clientId) ?? []), new FolioQueue(parts)]);
  }

  const tallies = await storeQueues(tx, queuesOf, knowledge);
  for (const { parts, failure } of [...queuesOf.values()].flat()) {
    if (failure) waiting.push(...waitTogether(parts, failure[0], failure[1].wait));
  }
  await closeParts(tx, tallies);
  await markWaiting(tx, waiting);
  return tallies;
}
