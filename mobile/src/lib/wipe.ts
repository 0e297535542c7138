const wipers = new Set<() => unknown>();

/** Registers, as a module loads, how to erase what it keeps on the device for the signed-in user. */
export function onWipe(wipe: () => unknown): void {
  wipers.add(wipe);
}

export const runWipers = (): Promise<unknown> => Promise.allSettled([...wipers].map(async (wipe) => wipe()));
