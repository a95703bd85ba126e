import { oneAtATime } from '../turns';
import type { UserVault } from '../user-vault';
import type { Entry } from './entry';

const ENTRY = 'entry.';
const FILE = 'file.';

export interface EntryStore {
  /** In the order they were added. */
  list(): Promise<Entry[]>;
  add(entry: Omit<Entry, 'order'>, bytes?: Uint8Array): Promise<void>;
  /** False, and does nothing, if the entry has gone meanwhile. */
  replace(entry: Entry): Promise<boolean>;
  /** Gives the entry as it last stood. */
  remove(id: string): Promise<Entry | null>;
  fileOf(id: string): Promise<Uint8Array | null>;
}

/** The outbox on the device: one value for each entry, and one for each file. */
export function entryStore(vault: UserVault): EntryStore {
  const inTurn = oneAtATime('entries');

  async function list(): Promise<Entry[]> {
    const names = await vault.names();
    const read = await Promise.all(
      names.filter((name) => name.startsWith(ENTRY)).map((name) => vault.getJson<Entry>(name)),
    );
    const entries = read.filter((entry) => entry !== null).sort((a, b) => a.order - b.order);
    // A file is stored before its entry and removed after it, so a kill can leave one behind.
    for (const name of names.filter((other) => other.startsWith(FILE))) {
      if (!names.includes(name.replace(FILE, ENTRY))) await vault.remove(name);
    }
    return entries;
  }

  return {
    list: () => inTurn(list),
    add: (entry, bytes) =>
      inTurn(async () => {
        const order = ((await list()).at(-1)?.order ?? 0) + 1;
        if (bytes) await vault.putBytes(FILE + entry.id, bytes);
        await vault.putJson(ENTRY + entry.id, { ...entry, order });
      }),
    replace: (entry) =>
      inTurn(async () => {
        const isThere = (await vault.names()).includes(ENTRY + entry.id);
        if (isThere) await vault.putJson(ENTRY + entry.id, entry);
        return isThere;
      }),
    remove: (id) =>
      inTurn(async () => {
        const entry = await vault.getJson<Entry>(ENTRY + id);
        await vault.remove(ENTRY + id);
        await vault.remove(FILE + id);
        return entry;
      }),
    fileOf: (id) => vault.getBytes(FILE + id),
  };
}
