import type { Role } from './roles';

/** One arrow of a status machine. The server allows, and the app shows a button for, the same ones. */
export interface Move<Item extends { status: string }> {
  from: readonly Item['status'][];
  to: Item['status'];
  by: readonly Role[];
  label: string;
  needsNote?: boolean;
  /** Why the move cannot be made at this time, if it cannot. */
  obstacle?(item: Item, now: number): string | undefined;
}

export function openMoves<Item extends { status: string }>(
  moves: readonly Move<Item>[],
  item: Item,
  role: Role,
  now: number = Date.now(),
): Move<Item>[] {
  return moves.filter(
    (move) => move.by.includes(role) && move.from.includes(item.status) && !move.obstacle?.(item, now),
  );
}
