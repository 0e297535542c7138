import type { Move } from '@shared/moves';
import type { Role } from '@shared/roles';
import { conflict, forbidden } from '../http/errors';

const inWords = (status: string): string => status.replaceAll('_', ' ');

/** A 403 for a move that belongs to other roles, and a 409 for one that the record is not ready for. */
export function requireMove<Item extends { status: string }>(
  moves: readonly Move<Item>[],
  item: Item,
  to: Item['status'],
  role: Role,
): void {
  const leadingThere = moves.filter((move) => move.to === to);
  const own = leadingThere.filter((move) => move.by.includes(role));
  if (leadingThere.length > 0 && own.length === 0) throw forbidden();

  const move = own.find(({ from }) => from.includes(item.status));
  if (item.status === to) throw conflict(`This is already ${inWords(to)}.`);
  if (!move) throw conflict(`This is ${inWords(item.status)}, so it cannot be marked ${inWords(to)}.`);
  const obstacle = move.obstacle?.(item, Date.now());
  if (obstacle) throw conflict(obstacle);
}
