import { eq } from 'drizzle-orm';
import type { Session, SessionChange, SessionFields } from '@shared/contracts/sessions';
import { fromIndianTime, inIndia } from '@shared/dates';
import { formatCount } from '@shared/format';
import { isOpenSession, SESSION_MOVES, type SessionStatus } from '@shared/sessions';
import { requireMove } from '../../access/moves';
import type { Caller } from '../../http/caller';
import { conflict, forbidden, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { recommendations } from '../recommendations/tables';
import { getSession, lockSession, takeNextNumber } from './queries';
import { sessions } from './tables';

type SessionRow = typeof sessions.$inferSelect;

/** Staff give the time as India's `date` and `time`, or as the record's own `startsAt`. */
function startOf({ date, time, startsAt }: SessionChange, before?: { date: string; time: string }): string {
  const given = startsAt ? inIndia(startsAt) : { date: date ?? before?.date, time: time ?? before?.time };
  if (!given.date || !given.time) throw invalid({ [given.date ? 'time' : 'date']: 'This is required.' });
  return fromIndianTime(given.date, given.time);
}

export async function addSession(
  db: Db,
  { note, ...fields }: SessionChange & Pick<SessionFields, 'mode'> & { clientId: string; status: SessionStatus },
): Promise<SessionRow> {
  const number = await takeNextNumber(db, fields.clientId);
  const startsAt = startOf(fields);
  return only(
    await db
      .insert(sessions)
      .values({ ...fields, number, startsAt, [fields.status === 'requested' ? 'clientNote' : 'advisorNote']: note })
      .returning(),
  );
}

function checkNewTime(session: SessionRow, startsAt: string): void {
  const isAhead = (moment: string): boolean => Date.parse(moment) > Date.now();
  if (session.status === 'cancelled') throw conflict('This session is cancelled, so it cannot be rescheduled.');
  if (session.status === 'completed' && isAhead(startsAt))
    throw invalid({ date: 'A completed session cannot be in the future.' });
  if (isOpenSession(session.status) && isAhead(session.startsAt) && !isAhead(startsAt))
    throw invalid({ date: 'That time has passed. Choose a later one.' });
}

/** Returns the session as it was before. */
export async function changeSession(db: Db, caller: Caller, id: string, change: SessionChange): Promise<SessionRow> {
  const session = await lockSession(db, caller, id);
  if (caller.role === 'client' && Object.keys(change).some((field) => field !== 'status')) throw forbidden();

  const startsAt = startOf(change, inIndia(session.startsAt));
  if (startsAt !== session.startsAt) checkNewTime(session, startsAt);
  if (change.status) requireMove(SESSION_MOVES, { ...session, startsAt }, change.status, caller.role);
  await db
    .update(sessions)
    .set({ ...change, startsAt, advisorNote: change.note })
    .where(eq(sessions.id, id));
  return session;
}

/** Returns the session as it was. */
export async function deleteSession(db: Db, caller: Caller, id: string): Promise<Session> {
  await lockSession(db, caller, id);
  const session = await getSession(db, caller, id);
  const recommendationCount = await db.$count(recommendations, eq(recommendations.sessionId, id));
  if (recommendationCount > 0)
    throw conflict(
      `This session has ${formatCount(recommendationCount, 'recommendation')}, so it stays on the client's record.`,
    );
  await db.delete(sessions).where(eq(sessions.id, id));
  return session;
}
