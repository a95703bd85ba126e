import { createHmac, randomBytes } from 'node:crypto';
import type { Database } from '../db/schema';
import { decrypt, encrypt, KEY_BYTES } from './cipher';
import type { MasterKey } from './master-key';

const SEALING_PURPOSES = [
  'references',
  'jobs',
  'replies',
  'signing',
  'idChecks',
  'invoices',
  'credentials',
  'bookings',
  'notifications',
  'taxAmounts',
  'imports',
  'checklists',
  'messages',
] as const;
const HASHING_PURPOSES = [
  'referenceIndex',
  'audit',
  'storedSecrets',
  'refreshRotation',
  'requests',
  'checkouts',
  'calls',
] as const;
const PURPOSES = [...SEALING_PURPOSES, ...HASHING_PURPOSES, 'accessTokens', 'files'] as const;

export interface Keys {
  /** The result names its key, and opens only for the same `recordId`. */
  seal(purpose: (typeof SEALING_PURPOSES)[number], recordId: string, text: string): string;
  unseal(recordId: string, sealed: string): string;
  hash(purpose: (typeof HASHING_PURPOSES)[number], text: string): string;
  accessTokenKey: Buffer;
  fileKey: { id: string; bytes: Buffer };
  masterKeyText: string;
}

function required<Key>(key: Key | undefined, name: string): Key {
  if (!key) throw new Error(`There is no data key “${name}”.`);
  return key;
}

/** Unwraps the data keys, and makes one for each purpose that has none yet. */
export async function loadKeys(db: Database, master: MasterKey): Promise<Keys> {
  const keys = await db.transaction().execute(async (tx) => {
    const rows = await tx.selectFrom('dataKeys').selectAll().execute();
    const known = rows.map(({ id, purpose, wrapped }) => ({
      id,
      purpose,
      bytes: master.unwrap(purpose, wrapped),
    }));
    for (const purpose of PURPOSES.filter((wanted) => !rows.some((row) => row.purpose === wanted))) {
      const [id, bytes] = [randomBytes(4).toString('hex'), randomBytes(KEY_BYTES)];
      await tx
        .insertInto('dataKeys')
        .values({ id, purpose, wrapped: master.wrap(purpose, bytes) })
        .execute();
      known.push({ id, purpose, bytes });
    }
    return known;
  });
  const byId = new Map(keys.map((key) => [key.id, key]));
  const byPurpose = new Map(keys.map((key) => [key.purpose, key]));

  return {
    seal(purpose, recordId, text) {
      const key = required(byPurpose.get(purpose), purpose);
      return `${key.id}.${encrypt(key.bytes, recordId, Buffer.from(text))}`;
    },
    unseal(recordId, sealed) {
      const [keyId = '', encrypted = ''] = sealed.split('.');
      return decrypt(required(byId.get(keyId), keyId).bytes, recordId, encrypted).toString();
    },
    hash(purpose, text) {
      return createHmac('sha256', required(byPurpose.get(purpose), purpose).bytes)
        .update(text)
        .digest('base64url');
    },
    accessTokenKey: required(byPurpose.get('accessTokens'), 'accessTokens').bytes,
    fileKey: required(byPurpose.get('files'), 'files'),
    masterKeyText: master.text,
  };
}

/** Replaces the wrapping of every data key, in one transaction. */
export async function rewrapKeys(
  db: Database,
  rewrap: (purpose: string, wrapped: string) => string,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    for (const { id, purpose, wrapped } of await tx.selectFrom('dataKeys').selectAll().execute()) {
      await tx
        .updateTable('dataKeys')
        .set({ wrapped: rewrap(purpose, wrapped) })
        .where('id', '=', id)
        .execute();
    }
  });
}
