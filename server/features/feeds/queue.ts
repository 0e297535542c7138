import { leastBy } from '@shared/collections';
import { toDayNumber } from '@shared/dates';
import type { Failure, HeldPart, Share } from './share';

const dayOf = ({ part }: HeldPart): number => (part.firstDate ? toDayNumber(part.firstDate) : 0);

/**
 * The order in which one folio's parts are stored: transactions from the oldest, and then balances, whatever the order
 * of their uploads. A part that fails holds back the rest, but for any that may have the history that it lacks.
 */
export class FolioQueue {
  parts: HeldPart[];
  private readonly failures = new Map<HeldPart, Failure>();

  constructor(parts: readonly HeldPart[]) {
    this.parts = parts.toSorted(
      (a, b) => Number(a.part.isBalances) - Number(b.part.isBalances) || dayOf(a) - dayOf(b) || a.part.id - b.part.id,
    );
  }

  /** Why the parts that are left wait. */
  get failure(): [HeldPart, Failure] | undefined {
    return [...this.failures][0];
  }

  get next(): HeldPart | undefined {
    const until = this.failure?.[1].date;
    const mayMend = (held: HeldPart): boolean => !held.part.isBalances && dayOf(held) <= toDayNumber(until!);
    return this.parts.find((held) => !this.failures.has(held) && (!until || mayMend(held)));
  }

  noteStored(held: HeldPart): void {
    this.parts = this.parts.filter((other) => other !== held);
    this.failures.clear();
  }

  noteFailure(held: HeldPart, failure: Failure): void {
    this.failures.set(held, failure);
  }
}

/** A client's next parts that are of one file. They are planned together, since units may move between folios. */
export function findNextShare(clientId: string, queues: readonly FolioQueue[]): Share | undefined {
  const waiting = queues.flatMap(({ next }) => next ?? []);
  const first = leastBy(waiting, ({ part }) => Number(part.isBalances), dayOf)?.part;
  return (
    first && {
      clientId,
      parts: waiting.filter(({ part }) => part.importId === first.importId && part.isBalances === first.isBalances),
    }
  );
}
