/** A phone's renderer is built into the app. */
export async function fetchRendererAhead(): Promise<void> {}
