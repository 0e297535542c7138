import { eq } from 'drizzle-orm';
import type { recommendationRoutes } from '@shared/contracts/recommendations';
import type { ParsedRequestOf } from '@shared/contracts/route';
import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, invalid, notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { isKnownScheme } from '../navs/queries';
import { holdSession } from '../sessions/queries';
import { lockRecommendation, saveNextVersion } from './queries';
import { type RecommendationRow, recommendations } from './tables';

type NewRecommendation = ParsedRequestOf<typeof recommendationRoutes.create>['body'];
type Edit = ParsedRequestOf<typeof recommendationRoutes.update>['body'];

/** Holds a recommendation that is still pending, and still reads as the caller saw it. */
export async function lockPending(db: Db, caller: Caller, id: string, version?: number): Promise<RecommendationRow> {
  const row = await lockRecommendation(db, caller, id);
  if (row.status !== 'pending') throw conflict(`This recommendation was already ${row.status}, and that is final.`);
  if (version !== undefined && version !== row.version) {
    throw conflict('This recommendation has changed since you opened it. Please read it again.');
  }
  return row;
}

async function checkLinks(
  db: Db,
  caller: Caller,
  { clientId, sessionId, schemeCode }: Pick<NewRecommendation, 'clientId' | 'sessionId' | 'schemeCode'>,
): Promise<void> {
  await resolveClient(db, caller, clientId);
  if (sessionId) await holdSession(db, clientId, sessionId);
  if (schemeCode && !(await isKnownScheme(db, schemeCode))) {
    throw invalid({ schemeCode: 'No scheme has this code. Upload a NAV file that lists it.' });
  }
}

async function checkReissue(db: Db, caller: Caller, clientId: string, originalId: string): Promise<void> {
  const original = await lockRecommendation(db, caller, originalId);
  if (original.clientId !== clientId) throw notFound();
  if (original.status === 'pending') throw conflict('This recommendation is still pending. Edit it instead.');
  if (await db.$count(recommendations, eq(recommendations.reissuedFromId, originalId))) {
    throw conflict('This recommendation has already been reissued.');
  }
}

export async function createRecommendation(db: Db, caller: Caller, fields: NewRecommendation): Promise<string> {
  await checkLinks(db, caller, fields);
  if (fields.reissuedFromId) await checkReissue(db, caller, fields.clientId, fields.reissuedFromId);
  const created = await db
    .insert(recommendations)
    .values({ ...fields, advisorId: caller.id })
    .returning({ id: recommendations.id });
  return only(created).id;
}

export async function editRecommendation(db: Db, caller: Caller, id: string, edit: Edit): Promise<void> {
  const { version, ...changes } = edit;
  const row = await lockPending(db, caller, id, version);
  const edited = { ...row, ...changes };
  await checkLinks(db, caller, edited);
  if (row.reissuedFromId && edited.clientId !== row.clientId) {
    throw invalid({ clientId: 'A reissued recommendation stays with its client.' });
  }
  await saveNextVersion(db, row, { ...changes, advisorId: caller.id });
}

export async function deleteRecommendation(db: Db, caller: Caller, id: string): Promise<void> {
  await lockPending(db, caller, id);
  await db.delete(recommendations).where(eq(recommendations.id, id));
}
