import { existsSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { replaceSecretFile } from '../../../core/durable-files';
import { findFirm } from '../../../core/firm';
import type { Log } from '../../../core/log';
import { loadMasterKey, type MasterKey, readMasterKey } from '../../../core/master-key';
import type { Settings } from '../../../core/settings';
import { connectStore, restoreMarkFile } from '../../../core/store';
import { keepOldKey } from '../rotate-key';

/** A first start makes a key, and only setting up the firm shows it. Throws if the data does not open. */
async function awaitsSetUp(settings: Settings, own: MasterKey, log: Log): Promise<boolean> {
  const db = await connectStore(settings, 'existing', log);
  try {
    const { purpose, wrapped } = await db.selectFrom('dataKeys').selectAll().executeTakeFirstOrThrow();
    own.unwrap(purpose, wrapped);
    return !(await findFirm(db))?.name;
  } finally {
    await db.destroy();
  }
}

/** The portal's own key, unless it has none or nobody has been shown it: later backups would need it. */
export async function keyToRestoreUnder(
  settings: Settings,
  archiveKey: MasterKey,
  log: Log,
): Promise<MasterKey> {
  if (settings.masterKey) return loadMasterKey(settings, true);
  if (!existsSync(settings.keyFile)) return archiveKey;
  const own = readMasterKey(settings.keyFile);
  // Opening a database that is half moved would throw away its write-ahead log.
  if (own.text === archiveKey.text || existsSync(restoreMarkFile(settings))) return own;
  return (await awaitsSetUp(settings, own, log).catch(() => false)) ? archiveKey : own;
}

/** A different key in the key file is kept beside it, for the data that is set aside. */
export async function installKey({ masterKey, keyFile }: Settings, key: MasterKey, now: Date): Promise<void> {
  if (masterKey) return;
  if (!existsSync(keyFile)) return replaceSecretFile(keyFile, key.text);
  const present = readMasterKey(keyFile);
  if (present.text === key.text) return;
  const file = await realpath(keyFile);
  await keepOldKey(file, present, now);
  await replaceSecretFile(file, key.text);
}
