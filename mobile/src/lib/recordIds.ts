/** The ids of the records that an address names. */
export const recordIdsIn = (url: string): string[] => url.match(/[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
