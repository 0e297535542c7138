/** A phone app's files are already on the device. */
export function cacheAppFiles(): void {}
