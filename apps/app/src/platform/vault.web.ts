import { clear, createStore, del, get, keys, set, update } from 'idb-keyval';
import type { Vault } from './vault.types';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const KEY_NAME = 'key';
const store = createStore('portal', 'vault');

/** Scripts can use this key but never read it. It is looked up each time, as another tab may have wiped it. */
async function keyForWriting(): Promise<CryptoKey> {
  let key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  await update<CryptoKey>(
    KEY_NAME,
    (stored) => {
      key = stored ?? key;
      return key;
    },
    store,
  );
  return key;
}

function cipher(name: string, iv: Sealed['iv']): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData: new TextEncoder().encode(name) };
}

const encrypted: Vault = {
  names: async () => (await keys<string>(store)).filter((name) => name !== KEY_NAME),

  async get(name) {
    const [key, sealed] = await Promise.all([get<CryptoKey>(KEY_NAME, store), get<Sealed>(name, store)]);
    if (!key || !sealed) return null;
    return crypto.subtle.decrypt(cipher(name, sealed.iv), key, sealed.data).then(
      (plain) => new Uint8Array(plain),
      () => null,
    );
  },

  async put(name, bytes) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt(
      cipher(name, iv),
      await keyForWriting(),
      bytes as Uint8Array<ArrayBuffer>,
    );
    await set(name, { iv, data }, store);
  },

  remove: (name) => del(name, store),
  wipe: () => clear(store),
  askToKeep: () => void navigator.storage.persist(),
};

const values = new Map<string, Uint8Array>();

const inMemory: Vault = {
  names: async () => [...values.keys()],
  get: async (name) => values.get(name) ?? null,
  put: async (name, bytes) => void values.set(name, bytes),
  remove: async (name) => void values.delete(name),
  wipe: async () => values.clear(),
  askToKeep() {},
};

/** A demo served over plain http on a local network has no WebCrypto, so it keeps nothing past a reload. */
export const vault: Vault = isSecureContext ? encrypted : inMemory;
