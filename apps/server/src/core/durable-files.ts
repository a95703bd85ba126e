import { closeSync, fsyncSync, openSync, renameSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** For `mkdir`: no other user of the machine may look inside. */
export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 } as const;

/** A new name survives a power cut only once its folder is synced. Windows has no such call. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** For use in a transaction, which every request waits for. A busy event loop would make each awaited step slow. */
export function renameDurably(from: string, to: string): void {
  renameSync(from, to);
  if (process.platform === 'win32') return;
  const folder = openSync(dirname(to), 'r');
  try {
    fsyncSync(folder);
  } finally {
    closeSync(folder);
  }
}

/** Whenever it is cut short, the file holds either all of the old text or all of the new. */
export async function replaceSecretFile(file: string, text: string): Promise<void> {
  const next = `${file}.new`;
  await rm(next, { force: true });
  await writeFile(next, `${text}\n`, { mode: 0o600, flag: 'wx', flush: true });
  await rename(next, file);
  await syncFolder(dirname(file));
}

/** Such as 2027-01-15T100000Z, which sorts by time and is safe in any name. */
export function nameStamp(instant: Date): string {
  return instant.toISOString().replace(/:|\.\d+/g, '');
}
