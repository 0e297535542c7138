/** Records what staff say of waiting folios, in the caller's transaction. `storeFolios` must follow it. */
import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import type { FolioAnswer, FolioOwner, WaitingReason } from '@shared/contracts/feeds';
import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, found, HttpError, invalid, notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { listHolders, requireHolder } from '../holders/queries';
import { addHolder } from '../holders/service';
import { loadSchemeNavs } from '../navs/cache';
import { matchHolder } from '../statements/ownership';
import { isAmong, isVisibleTo, listHeads, lockFeeds, type PartHead } from './parts';
import { wordingKey } from './read/meanings';
import { findFolioOwners } from './routing';
import { feedParts, feedWordings, type PartAnswers } from './tables';
import { comparePrices, listPrices, readTies, rememberTies } from './ties';
import { findWaitingHeads, listMentions } from './waiting';

export type Assignment = FolioOwner & { folioIds: readonly string[] };

/** A 404 unless the caller can see every one of the folios. */
async function lockFolios(tx: Db, caller: Caller, folioIds: readonly string[]): Promise<Map<string, PartHead[]>> {
  await lockFeeds(tx);
  const heads = await listHeads(tx, and(isOneOf(feedParts.folioId, folioIds), isVisibleTo(caller)));
  const folios = groupBy(heads, ({ folioId }) => folioId);
  if (folioIds.some((id) => !folios.has(id))) throw notFound();
  return folios;
}

async function resolveHolder(
  tx: Db,
  caller: Caller,
  { clientId, holderId, newHolderName }: FolioOwner,
): Promise<string> {
  await resolveClient(tx, caller, clientId);
  if (holderId) return (await requireHolder(tx, clientId, holderId)).id;
  if (!newHolderName) return clientId;
  return (matchHolder(await listHolders(tx, clientId), newHolderName) ?? (await addHolder(tx, clientId, newHolderName)))
    .id;
}

export async function assignFolios(tx: Db, caller: Caller, assignments: readonly Assignment[]): Promise<void> {
  const folioIds = assignments.flatMap((assignment) => assignment.folioIds);
  const folios = await lockFolios(tx, caller, folioIds);
  if (folios.size < folioIds.length) throw invalid({ assignments: 'A folio is named twice.' });
  const ownersOf = await findFolioOwners(tx, folios, await readTies(tx, [...folios.values()].flat()));

  const records: { id: number; holderId: string }[] = [];
  for (const assignment of assignments) {
    const holderId = await resolveHolder(tx, caller, assignment);
    for (const id of assignment.folioIds) {
      const [owners, heads] = [ownersOf.get(id)!, folios.get(id)!];
      if (owners.length > 0 && owners.every(({ clientId }) => clientId !== assignment.clientId)) {
        throw conflict(
          `Another client holds folio ${heads[0]!.folio}. If that is a mistake, correct their fund first.`,
        );
      }
      records.push(...heads.map((head) => ({ id: head.id, holderId })));
    }
  }
  await tx.execute(sql`
    update feed_parts set holder_id = given."holderId", is_assigned = true, is_ignored = false, reason = null
    from json_to_recordset(${JSON.stringify(records)}::text::json) as given (id bigint, "holderId" uuid)
    where feed_parts.id = given.id`);
}

export async function setIgnored(
  tx: Db,
  caller: Caller,
  folioIds: readonly string[],
  isIgnored: boolean,
): Promise<void> {
  const heads = [...(await lockFolios(tx, caller, folioIds)).values()].flat();
  const tried = heads.filter(({ reason }) => reason !== null);
  await tx.update(feedParts).set({ isIgnored }).where(isAmong(tried));
}

async function tieProduct(
  tx: Db,
  part: PartHead,
  heads: readonly PartHead[],
  { schemeCode, confirmPrices }: FolioAnswer,
): Promise<void> {
  const navs = (await loadSchemeNavs(tx, [schemeCode!])).get(schemeCode!);
  if (!navs) throw invalid({ schemeCode: 'No scheme has this code. Upload a NAV file that lists it first.' });
  const code = part.question!.productCode!;
  const { far, compared } = comparePrices(navs, listPrices(listMentions(heads, code)));
  if (far * 2 > compared && !confirmPrices) {
    const message = 'This scheme’s NAVs are over 1% from the file’s prices. Check the plan and option.';
    throw new HttpError(409, message, { confirmPrices: message });
  }
  await rememberTies(tx, [{ importId: part.importId, registrar: part.registrar, house: part.house, code, schemeCode }]);
}

async function addAnswer(tx: Db, { id }: PartHead, add: (answers: PartAnswers) => PartAnswers): Promise<void> {
  const { answers } = found(
    await tx.select({ answers: feedParts.answers }).from(feedParts).where(eq(feedParts.id, id)),
  );
  await tx
    .update(feedParts)
    .set({ answers: { ...answers, ...add(answers) } })
    .where(eq(feedParts.id, id));
}

const ANSWER_FIELDS: Record<WaitingReason, keyof FolioAnswer | 'clientId'> = {
  client: 'clientId',
  scheme: 'schemeCode',
  wording: 'meaning',
  row: 'skipRow',
  history: 'opening',
  cost: 'costInr',
};

/** Gives the reason that was answered. */
export async function answerFolio(tx: Db, caller: Caller, id: string, answer: FolioAnswer): Promise<WaitingReason> {
  await lockFeeds(tx);
  const heads = await findWaitingHeads(tx, caller, id);
  const part = heads.find((head) => head.id === heads.at(-1)!.question?.partId) ?? heads.at(-1)!;
  const [reason, { row, productCode, wording, message }] = [part.reason!, part.question!];
  const { schemeCode, meaning, opening, costInr, skipRow } = answer;

  if (skipRow !== undefined && skipRow === row) {
    await addAnswer(tx, part, ({ skippedLines = [] }) => ({ skippedLines: [...skippedLines, row] }));
  } else if (reason === 'scheme' && schemeCode) {
    await tieProduct(tx, part, heads, answer);
  } else if (wording && meaning) {
    const said = { importId: part.importId, meaning };
    const key = wordingKey(part.registrar, wording);
    await tx
      .insert(feedWordings)
      .values({ key, ...said })
      .onConflictDoUpdate({ target: feedWordings.key, set: said });
  } else if (reason === 'history' && productCode && opening) {
    await addAnswer(tx, part, ({ openings }) => ({ openings: { ...openings, [productCode]: opening } }));
  } else if (reason === 'cost' && costInr !== undefined) {
    await addAnswer(tx, part, ({ costs }) => ({ costs: { ...costs, [row!]: { costInr } } }));
  } else {
    throw invalid({ [ANSWER_FIELDS[reason]]: `This does not answer what the folio waits for. ${message}` });
  }
  return reason;
}
