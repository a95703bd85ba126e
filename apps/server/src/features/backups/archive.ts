import { randomBytes, subtle, type webcrypto } from 'node:crypto';
import { type FileHandle, open } from 'node:fs/promises';
import { KEY_BYTES } from '../../core/cipher';
import { CommandError } from '../../core/errors';
import type { MasterKey } from '../../core/master-key';

/** In this order: one `start`, the rows, the files, one `end`. */
export type Head =
  | { type: 'start'; runId: string; madeAt: string; migrations: string[] }
  | { type: 'rows'; table: string; columns: string[] }
  | { type: 'file'; key: string }
  | { type: 'end'; rowCount: number; fileCount: number; lostFiles: string[] };

export interface Entry {
  head: Head;
  body: Buffer;
}

interface ArchiveWriter {
  /** One at a time. */
  add(entry: Entry): Promise<void>;
  /** Resolves to the archive's size, once all of it is on the disk. */
  sync(): Promise<number>;
  close(): Promise<void>;
}

const NAME = 'portal-backup';
const FORMAT = 1;
const KEY_PURPOSE = 'backup';
const MAX_FIRST_LINE_BYTES = 256;
const LENGTH_BYTES = 4;
/** Far above the largest file. It keeps a damaged length from filling the memory. */
const MAX_ENTRY_BYTES = 256 * 1024 * 1024;

function importKey(bytes: Buffer): Promise<webcrypto.CryptoKey> {
  return subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Each archive has a key of its own, so an entry's position is its nonce, and it opens nowhere else. */
function cipherAt(position: number): webcrypto.AesGcmParams {
  const iv = Buffer.alloc(12);
  iv.writeUIntBE(position, 6, 6);
  return { name: 'AES-GCM', iv };
}

/**
 * An archive is a line with its format and its wrapped key, then each entry's length and ciphertext.
 * An entry is a line of JSON and a body. Web Crypto does the work off the main thread.
 */
export async function createArchive(file: string, master: MasterKey): Promise<ArchiveWriter> {
  const keyBytes = randomBytes(KEY_BYTES);
  const key = await importKey(keyBytes);
  const firstLine = Buffer.from(`${NAME} ${FORMAT} ${master.wrap(KEY_PURPOSE, keyBytes)}\n`);
  const handle = await open(file, 'wx', 0o600);
  let count = 0;

  return {
    async add({ head, body }) {
      const position = count++;
      const plain = Buffer.concat([Buffer.from(`${JSON.stringify(head)}\n`), body]);
      const sealed = Buffer.from(await subtle.encrypt(cipherAt(position), key, plain));
      if (sealed.length > MAX_ENTRY_BYTES) throw new Error(`a ${head.type} entry is too large`);
      const length = Buffer.alloc(LENGTH_BYTES);
      length.writeUInt32BE(sealed.length);
      await handle.appendFile(Buffer.concat(position === 0 ? [firstLine, length, sealed] : [length, sealed]));
    },
    async sync() {
      await handle.sync();
      return (await handle.stat()).size;
    },
    close: () => handle.close(),
  };
}

async function readAt(handle: FileHandle, offset: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}

function keyIn(firstLine: string, file: string, master: MasterKey): Buffer {
  const [, format, wrapped = ''] = new RegExp(`^${NAME} ([1-9]\\d*) (.*)$`).exec(firstLine) ?? [];
  if (!format) throw new CommandError(`${file} is not a backup of the portal, or its start is damaged.`);
  if (Number(format) > FORMAT) {
    throw new CommandError(`A newer release of the portal made ${file}. Upgrade to restore it.`);
  }
  try {
    return master.unwrap(KEY_PURPOSE, wrapped);
  } catch {
    throw new CommandError(
      `This master key is the wrong one for ${file}, or its start is damaged. Give the key that it was made under with --key-file.`,
    );
  }
}

/** Gives out an entry only once it is proved, and throws unless the archive stops exactly at its `end`. */
export async function* readArchive(file: string, master: MasterKey): AsyncIterable<Entry> {
  const handle = await open(file, 'r');
  try {
    const { size } = await handle.stat();
    const [firstLine = ''] = (await readAt(handle, 0, MAX_FIRST_LINE_BYTES)).toString('latin1').split('\n');
    const key = await importKey(keyIn(firstLine, file, master));
    let offset = firstLine.length + 1;
    const damage = (): CommandError =>
      new CommandError(
        `${file} is damaged or cut short, at or after byte ${offset.toLocaleString('en-GB')}.`,
      );

    for (let position = 0; ; position += 1) {
      if (offset + LENGTH_BYTES > size) throw damage();
      const length = (await readAt(handle, offset, LENGTH_BYTES)).readUInt32BE();
      if (length > Math.min(MAX_ENTRY_BYTES, size - offset)) throw damage();
      const sealed = await readAt(handle, offset + LENGTH_BYTES, length);
      const plain = await subtle.decrypt(cipherAt(position), key, sealed).then(Buffer.from, () => {
        throw damage();
      });
      offset += LENGTH_BYTES + length;
      const headBytes = plain.indexOf('\n');
      const head: Head = JSON.parse(plain.toString('utf8', 0, headBytes));
      if (head.type === 'end' && offset !== size) throw damage();
      yield { head, body: plain.subarray(headBytes + 1) };
      if (head.type === 'end') return;
    }
  } finally {
    await handle.close();
  }
}
