/** A phone's renderer is built into the app. */
export async function prefetchRenderer(): Promise<void> {}
