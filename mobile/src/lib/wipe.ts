const wipers = new Set<() => unknown>();

/** Registers a function that erases a module's data from the device at sign-out. Call it as the module loads. */
export function onWipe(wipe: () => unknown): void {
  wipers.add(wipe);
}

export const runWipers = (): Promise<unknown> => Promise.allSettled([...wipers].map(async (wipe) => wipe()));
