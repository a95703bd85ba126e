/** Null, since a phone's store does the updating. */
export const updateApp: (() => Promise<void>) | null = null;
