import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/** Everything that the browser stores for the app, as text: storage, IndexedDB as it lies, and what its key opens. */
export function readDevice(page: Page) {
  return page.evaluate(async () => {
    const settled = (request) =>
      new Promise<never>((resolve) => Object.assign(request, { onsuccess: () => resolve(request.result) }));
    const asText = (bytes) => new TextDecoder('latin1').decode(bytes);
    const stored = [JSON.stringify([localStorage, sessionStorage])];
    const opened = [];
    const names = [];
    const fileHashes = [];

    for (const { name } of await indexedDB.databases()) {
      const database: IDBDatabase = await settled(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([settled(store.getAllKeys()), settled(store.getAll())]);
        const key = values.find((value) => value instanceof CryptoKey);
        names.push(...keys);
        for (const [index, value] of values.entries()) {
          stored.push(
            keys[index],
            JSON.stringify(value, (_name, part) => (part?.byteLength ? asText(part) : part)),
          );
          if (value === key || key.extractable) continue;
          const cipher = {
            name: 'AES-GCM',
            iv: value.iv,
            additionalData: new TextEncoder().encode(keys[index]),
          };
          const plain = await crypto.subtle.decrypt(cipher, key, value.data);
          opened.push(asText(plain));
          const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', plain));
          const hash = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
          if (keys[index].includes('.file.')) fileHashes.push(hash);
        }
      }
      database.close();
    }

    const cachedUrls = [];
    for (const name of await caches.keys())
      cachedUrls.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    return { names, fileHashes, stored: stored.join('\n'), opened: opened.join('\n'), cachedUrls };
  });
}

/** Waits until the encrypted cache has been written with these words in it. */
export async function cacheHolds(page: Page, words: string) {
  await expect.poll(async () => (await readDevice(page)).opened).toContain(words);
}

/** Chromium stores the app's files one by one in the background, so only the test's own limit applies. */
export function appIsKept(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 0 });
}
