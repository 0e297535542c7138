import { and, eq } from 'drizzle-orm';
import { formatTime } from '@shared/format';
import type { Caller } from '../../http/caller';
import { conflict } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { lock } from '../../platform/db/sql';
import { addNews, findNewsReader, wantsNews } from '../news/queue';
import { getRecommendationSummary } from './queries';
import { recommendations } from './tables';

const LEAST_GAP_MS = 60 * 60_000;

/** Emails the client now about advice that is pending, with the rest of its plan, or an action that waits on them. */
export async function remindClient(db: Db, caller: Caller, id: string): Promise<void> {
  const { clientId } = await getRecommendationSummary(db, caller, id);
  await lock(db, `reminder ${clientId}`);
  const { clientName, status, waiting, planId, remindedAt } = await getRecommendationSummary(db, caller, id);
  const isPending = status === 'pending';
  if (!isPending && !waiting) throw conflict('This is no longer waiting on the client.');
  if (remindedAt && Date.now() - Date.parse(remindedAt) < LEAST_GAP_MS) {
    throw conflict(`${clientName} was reminded at ${formatTime(remindedAt)}. Leave an hour between reminders.`);
  }
  if (!(await findNewsReader(db, clientId))) {
    const why = (await wantsNews(db, clientId)) ? 'cannot sign in at present' : 'has turned these emails off';
    throw conflict(`${clientName} ${why}, so no reminder was sent.`);
  }

  // The version stays, so that a client who has the page open can still decide.
  const reminded = await db
    .update(recommendations)
    .set({ remindedAt: NOW })
    .where(
      isPending && planId
        ? and(eq(recommendations.planId, planId), eq(recommendations.status, 'pending'))
        : eq(recommendations.id, id),
    )
    .returning({ id: recommendations.id, clientId: recommendations.clientId });
  await addNews(db, isPending ? 'advice' : 'action', reminded, { isReminder: true });
}
