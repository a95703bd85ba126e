import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { readSecret, saveSecret } from './keychain';
import type { Vault } from './vault.types';

// Asked for each time, never stored: iOS moves the app's folder when it updates.
const folder = (): Directory => new Directory(Paths.document, 'vault');

let loadingKey: Promise<AESEncryptionKey> | undefined;

function removeFolder(): void {
  if (folder().exists) folder().delete();
}

async function loadKey(): Promise<AESEncryptionKey> {
  const stored = await readSecret('vault-key');
  if (stored) return AESEncryptionKey.import(stored, 'base64');
  // Files restored without their key can never be read.
  removeFolder();
  const key = await AESEncryptionKey.generate();
  await saveSecret('vault-key', await key.encoded('base64'));
  return key;
}

function key(): Promise<AESEncryptionKey> {
  loadingKey ??= loadKey().finally(() => {
    loadingKey = undefined;
  });
  return loadingKey;
}

function boundTo(name: string): { additionalData: Uint8Array } {
  return { additionalData: new TextEncoder().encode(name) };
}

function remove(file: File): void {
  if (file.exists) file.delete();
}

export const vault: Vault = {
  names: async () => (folder().exists ? folder().list() : []).map((entry) => entry.name),

  async get(name) {
    const file = new File(folder(), name);
    if (!file.exists) return null;
    const sealed = await file.bytes();
    const unlocked = await key();
    try {
      return await aesDecryptAsync(AESSealedData.fromCombined(sealed), unlocked, boundTo(name));
    } catch {
      return null;
    }
  },

  async put(name, bytes) {
    const sealed = await (await aesEncryptAsync(bytes, await key(), boundTo(name))).combined();
    folder().create({ idempotent: true });
    // Written aside and then moved, so that a kill leaves the old value or the new one.
    const draft = new File(folder(), 'draft');
    draft.write(sealed);
    draft.moveSync(new File(folder(), name), { overwrite: true });
  },

  remove: async (name) => remove(new File(folder(), name)),

  async wipe() {
    removeFolder();
    await saveSecret('vault-key', undefined);
  },
};
