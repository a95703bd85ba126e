import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { readSecret, saveSecret } from './keychain';
import type { Vault } from './vault.types';

const NONCE_AND_TAG_BYTES = 12 + 16;
const DRAFT = '~draft';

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

/** A value is written here first. iOS replaces a file in two steps, and a kill between them leaves only this. */
const draftOf = (name: string): File => new File(folder(), name + DRAFT);

export const vault: Vault = {
  names: async () => [
    ...new Set((folder().exists ? folder().list() : []).map(({ name }) => name.replace(DRAFT, ''))),
  ],

  async get(name) {
    const file = [new File(folder(), name), draftOf(name)].find(({ exists }) => exists);
    if (!file) return null;
    const sealed = await file.bytes();
    const unlocked = await key();
    try {
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), unlocked, boundTo(name));
      // Before Android 10, expo-crypto's result also has the room that was set aside for the tag.
      return plain.subarray(0, sealed.length - NONCE_AND_TAG_BYTES);
    } catch {
      return null;
    }
  },

  async put(name, bytes) {
    const sealed = await (await aesEncryptAsync(bytes, await key(), boundTo(name))).combined();
    folder().create({ idempotent: true });
    const draft = draftOf(name);
    draft.write(sealed);
    draft.moveSync(new File(folder(), name), { overwrite: true });
  },

  async remove(name) {
    for (const file of [draftOf(name), new File(folder(), name)]) if (file.exists) file.delete();
  },

  async wipe() {
    removeFolder();
    await saveSecret('vault-key', undefined);
  },

  // A phone never clears an app's documents.
  askToKeep() {},
};
