import type { SavedReplies } from './saved-slice';
import type { UserVault } from './user-vault';

const NAME = 'replies';
const PAUSE_MS = 200;

export interface DeviceCache {
  load(): Promise<SavedReplies>;
  /** Writes after a pause, so that a burst of replies costs one write. */
  save(replies: SavedReplies): void;
  stop(): void;
  remove(): Promise<void>;
}

/** Keeps the saved replies on the device. They can all be fetched again, so a failure costs only speed. */
export function deviceCache(vault: UserVault): DeviceCache {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing: Promise<unknown> = Promise.resolve();
  let latest: SavedReplies | undefined;
  return {
    load: async () => (await vault.getJson<SavedReplies>(NAME).catch(() => null)) ?? {},
    save(replies) {
      if (replies === latest) return;
      latest = replies;
      clearTimeout(timer);
      timer = setTimeout(() => {
        writing = writing.then(() => vault.putJson(NAME, replies)).catch(() => undefined);
      }, PAUSE_MS);
    },
    stop: () => clearTimeout(timer),
    async remove() {
      await writing;
      await vault.remove(NAME);
    },
  };
}
