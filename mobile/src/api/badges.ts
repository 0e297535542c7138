/** How often a staff queue, and its count in the tab bar, look for new work. */
export const BADGE_POLL_MS = 30_000;
