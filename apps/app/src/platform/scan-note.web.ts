import type { LocalFile } from './local-file.types';

const KEY = 'portal.scan';

/** A note of the scan under way in this tab, which outlives a reload. */
export const scanNote = {
  get: (): string | null => sessionStorage.getItem(KEY),
  set(note: string | null): void {
    if (note === null) sessionStorage.removeItem(KEY);
    else sessionStorage.setItem(KEY, note);
  },
};

export async function pendingPhoto(): Promise<LocalFile | null> {
  return null;
}
