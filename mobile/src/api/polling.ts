/** How often a queue, and its count in the tab bar, look for new work. */
export const QUEUE_POLLING = { pollMs: 30_000 };

/** How soon a colleague's change shows on the board. */
export const ACTION_POLLING = { pollMs: 10_000 };
