import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { decrypt, encrypt, KEY_BYTES } from './cipher';
import { asCommandError, CommandError } from './errors';
import type { Settings } from './settings';

/** It only ever wraps data keys, so replacing it means wrapping those again and nothing more. */
export interface MasterKey {
  /** As the admin saves it, and as PORTAL_KEY and the key file hold it. */
  text: string;
  wrap(purpose: string, dataKey: Buffer): string;
  /** During a rotation, `wrapped` holds a wrapping under each of the two keys, with a space between. */
  unwrap(purpose: string, wrapped: string): Buffer;
}

export function writeSecretFile(file: string, text: string): void {
  writeFileSync(file, `${text}\n`, { mode: 0o600, flag: 'wx', flush: true });
}

export function masterKeyFrom(text: string, source: string): MasterKey {
  if (!/^[0-9a-f]{64}$/i.test(text)) {
    throw new CommandError(`${source} does not hold a master key, which is 64 hexadecimal digits.`);
  }
  const key = Buffer.from(text, 'hex');
  return {
    text,
    wrap: (purpose, dataKey) => encrypt(key, purpose, dataKey),
    unwrap(purpose, wrapped) {
      for (const wrapping of wrapped.split(' ')) {
        try {
          return decrypt(key, purpose, wrapping);
        } catch {
          // It is another key's.
        }
      }
      throw new CommandError(`The master key in ${source} is the wrong one for this data.`);
    },
  };
}

export function newMasterKey(): MasterKey {
  return masterKeyFrom(randomBytes(KEY_BYTES).toString('hex'), 'the new key');
}

export function readMasterKey(file: string): MasterKey {
  try {
    return masterKeyFrom(readFileSync(file, 'utf8').trim(), file);
  } catch (error) {
    throw asCommandError(error, `Could not read the master key in ${file}`);
  }
}

/** Makes a key only when there is no data that another key may have locked. */
export function loadMasterKey(settings: Settings, hasData: boolean): MasterKey {
  if (settings.masterKey) return masterKeyFrom(settings.masterKey, 'PORTAL_KEY');

  const file = settings.keyFile;
  if (!existsSync(file)) {
    if (hasData) {
      throw new CommandError(`The master key is missing. Put the saved copy in ${file}, or set PORTAL_KEY.`);
    }
    writeSecretFile(file, newMasterKey().text);
  }
  return readMasterKey(file);
}
