import { vault } from '@/platform/vault';

export interface UserVault {
  /** The names of this person's values. */
  names(): Promise<string[]>;
  getBytes(name: string): Promise<Uint8Array | null>;
  putBytes(name: string, bytes: Uint8Array): Promise<void>;
  getJson<Value>(name: string): Promise<Value | null>;
  putJson(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes whatever anyone else left on this device. */
  removeOthers(): Promise<void>;
}

/** One person's part of the device's encrypted store. */
export function userVault(userId: string): UserVault {
  const prefix = `${userId}.`;
  return {
    names: async () =>
      (await vault.names()).flatMap((name) => (name.startsWith(prefix) ? [name.slice(prefix.length)] : [])),
    getBytes: (name) => vault.get(prefix + name),
    putBytes: (name, bytes) => vault.put(prefix + name, bytes),
    async getJson(name) {
      const bytes = await vault.get(prefix + name);
      return bytes && JSON.parse(new TextDecoder().decode(bytes));
    },
    putJson: (name, value) => vault.put(prefix + name, new TextEncoder().encode(JSON.stringify(value))),
    remove: (name) => vault.remove(prefix + name),
    async removeOthers() {
      for (const name of await vault.names()) if (!name.startsWith(prefix)) await vault.remove(name);
    },
  };
}
