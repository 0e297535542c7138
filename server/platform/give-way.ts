import { setTimeout as pause } from 'node:timers/promises';

const PAUSE_MS = 3;

/**
 * For between the steps of long work, where each holds the thread for tens of milliseconds. A request takes several
 * turns of the event loop, so if given only one after each step, it would wait out several steps.
 */
export const giveWay = (): Promise<void> => pause(PAUSE_MS);
