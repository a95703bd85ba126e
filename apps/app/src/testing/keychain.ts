const items = new Map<string, { value: string; options: object }>();

/** Stands in for the device's keychain. */
export const keychain = {
  items,
  /** While set, every read throws this. */
  readError: null as Error | null,
  api: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
    async getItemAsync(key: string) {
      if (keychain.readError) throw keychain.readError;
      return items.get(key)?.value ?? null;
    },
    async setItemAsync(key: string, value: string, options: object) {
      items.set(key, { value, options });
    },
    async deleteItemAsync(key: string) {
      items.delete(key);
    },
  },
};
