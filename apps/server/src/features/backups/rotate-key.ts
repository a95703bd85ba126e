import { existsSync } from 'node:fs';
import { readFile, realpath } from 'node:fs/promises';
import type { Dependencies } from '../../core/dependencies';
import { nameStamp, replaceSecretFile } from '../../core/durable-files';
import { CommandError, messageOf } from '../../core/errors';
import { rewrapKeys } from '../../core/keys';
import { loadMasterKey, type MasterKey, newMasterKey } from '../../core/master-key';
import { outsideData } from '../../core/settings';
import { databaseKeyFile, engineOf } from '../../core/store';
import { transact } from '../../core/transaction';
import { auditInstallation } from './runs';

/** Leaves every data key wrapped under each of `wrappers`, and under nothing else. */
async function wrapUnder(
  { db, settings }: Dependencies,
  opener: MasterKey,
  wrappers: MasterKey[],
): Promise<void> {
  function rewrap(purpose: string, wrapped: string): string {
    const dataKey = opener.unwrap(purpose, wrapped);
    return wrappers.map((master) => master.wrap(purpose, dataKey)).join(' ');
  }
  await rewrapKeys(db, rewrap);
  if (engineOf(settings) !== 'sqlite') return;
  const file = databaseKeyFile(settings);
  await replaceSecretFile(file, rewrap('database', (await readFile(file, 'utf8')).trim()));
}

export async function keepOldKey(keyFile: string, old: MasterKey, now: Date): Promise<string> {
  const name = `${keyFile}.until-${nameStamp(now)}`;
  let file = name;
  for (let number = 2; existsSync(file); number += 1) file = `${name}-${number}`;
  await replaceSecretFile(file, old.text);
  return file;
}

/**
 * Both keys open everything before the key file changes, and the old one stops working only afterwards.
 * So wherever this is killed, the key in that file opens all the data. With `newKeyPath`, the key in use
 * is left alone, and that file opens all the data from the moment that it exists.
 */
export async function rotateKey(
  deps: Dependencies,
  newKeyPath: string | undefined,
): Promise<{ keyFile: string; oldKeyFile: string | null }> {
  const { settings, clock } = deps;
  if (settings.masterKey && !newKeyPath) {
    throw new CommandError(
      'The key comes from PORTAL_KEY, so name a file for the new one with --new-key-file.',
    );
  }
  if (newKeyPath && existsSync(newKeyPath)) {
    throw new CommandError(`${newKeyPath} already exists. Name a new file.`);
  }
  const keyFile = newKeyPath
    ? outsideData(settings.dataDir, 'The new key', newKeyPath)
    : await realpath(settings.keyFile);
  const [old, next] = [loadMasterKey(settings, true), newMasterKey()];
  const oldKeyFile = newKeyPath
    ? null
    : await keepOldKey(keyFile, old, clock.now()).catch((error: unknown) => {
        throw new CommandError(
          `Could not write beside ${keyFile}, so nothing was changed. Name a file for the new key with --new-key-file. (${messageOf(error)})`,
        );
      });

  await wrapUnder(deps, old, [old, next]);
  await replaceSecretFile(keyFile, next.text);
  await wrapUnder(deps, next, [next]);
  await transact(deps, null, (tx) => auditInstallation(tx, 'key.rotated'));
  return { keyFile, oldKeyFile };
}
