import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { decrypt, encrypt, KEY_BYTES } from './cipher';
import { CommandError } from './errors';
import type { Settings } from './settings';

/** It only ever wraps data keys, so replacing it means wrapping those again and nothing more. */
export interface MasterKey {
  /** As the admin saves it, and as PORTAL_KEY and the key file hold it. */
  text: string;
  wrap(purpose: string, dataKey: Buffer): string;
  unwrap(purpose: string, wrapped: string): Buffer;
}

export function writeSecretFile(file: string, text: string): void {
  writeFileSync(file, `${text}\n`, { mode: 0o600, flag: 'wx', flush: true });
}

function masterKeyFrom(text: string, source: string): MasterKey {
  if (!/^[0-9a-f]{64}$/i.test(text)) {
    throw new CommandError(`${source} does not hold a master key, which is 64 hexadecimal digits.`);
  }
  const key = Buffer.from(text, 'hex');
  return {
    text,
    wrap: (purpose, dataKey) => encrypt(key, purpose, dataKey),
    unwrap(purpose, wrapped) {
      try {
        return decrypt(key, purpose, wrapped);
      } catch {
        throw new CommandError(`The master key in ${source} is the wrong one for this data.`);
      }
    },
  };
}

/** Makes a key only when there is no data that another key may have locked. */
export function loadMasterKey(settings: Settings, hasData: boolean): MasterKey {
  if (settings.masterKey) return masterKeyFrom(settings.masterKey, 'PORTAL_KEY');

  const file = settings.keyFile;
  if (!existsSync(file)) {
    if (hasData) {
      throw new CommandError(`The master key is missing. Put the saved copy in ${file}, or set PORTAL_KEY.`);
    }
    writeSecretFile(file, randomBytes(KEY_BYTES).toString('hex'));
  }
  return masterKeyFrom(readFileSync(file, 'utf8').trim(), file);
}
