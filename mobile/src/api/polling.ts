/** How soon a colleague's change shows on the board. */
export const ACTION_POLLING = { pollMs: 10_000 };
