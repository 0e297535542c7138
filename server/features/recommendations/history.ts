import { groupBy } from '@shared/collections';
import { and, desc, eq, inArray, notInArray } from 'drizzle-orm';
import type { HistoryEvent } from '@shared/contracts/recommendations';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { recommendationEvents } from './tables';

type NewEvent = Omit<typeof recommendationEvents.$inferInsert, 'recommendationId' | 'actorId' | 'actorName'>;

export async function addHistoryEvent(db: Db, actor: Caller, recommendationId: string, event: NewEvent): Promise<void> {
  await db
    .insert(recommendationEvents)
    .values({ ...event, recommendationId, actorId: actor.id, actorName: actor.name });
}

/** Who last changed its state. A note or a resent email changes none. */
export async function findLastActorId(db: Db, id: string): Promise<string | null | undefined> {
  const { recommendationId, kind, actorId, seq } = recommendationEvents;
  const [last] = await db
    .select({ actorId })
    .from(recommendationEvents)
    .where(and(eq(recommendationId, id), notInArray(kind, ['noted', 'resent'])))
    .orderBy(desc(seq))
    .limit(1);
  return last?.actorId;
}

/** A client sees every step, but only the notes that were written for them, and nothing of the execution team's mail. */
function asClientSeesIt(event: HistoryEvent): HistoryEvent[] {
  if (event.noteForClient) return [event];
  return ['noted', 'resent', 'referenced'].includes(event.kind) ? [] : [{ ...event, note: null }];
}

/** The only reader of history, so no response can miss the rule for internal notes. */
export async function withHistory<Item extends { id: string }>(
  db: Db,
  reader: Caller,
  items: Item[],
): Promise<(Item & { history: HistoryEvent[] })[]> {
  const events = await db
    .select()
    .from(recommendationEvents)
    .where(
      inArray(
        recommendationEvents.recommendationId,
        items.map(({ id }) => id),
      ),
    )
    .orderBy(recommendationEvents.seq);
  const histories = groupBy(events, ({ recommendationId }) => recommendationId);
  return items.map((item) => {
    const history = histories.get(item.id) ?? [];
    return { ...item, history: reader.role === 'client' ? history.flatMap(asClientSeesIt) : history };
  });
}
