import { createHash, randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';
import { type _Object, NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { MINUTE_MS, SECOND_MS } from '../core/clock';
import { PRIVATE_FOLDER } from '../core/durable-files';
import { messageOf } from '../core/errors';
import type { S3Settings } from '../core/s3-settings';
import { ABANDONED_AFTER_MS, MissingFileError, type Storage, StorageUnavailableError } from './storage';

const FILES = 'files/';
const INCOMING = 'incoming/';
/** A store fails a request now and then. The SDK tries the others again, but cannot rewind an upload. */
const UPLOAD_RETRY_DELAYS_MS = [100, 1000];
const CHUNK_BYTES = 256 * 1024;

/** Copying and deleting can happen inside a transaction, which every other write is waiting for. */
const briefly = (): { abortSignal: AbortSignal } => ({ abortSignal: AbortSignal.timeout(10 * SECOND_MS) });

function connect({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3 {
  // The SDK's own notices would be the only lines of the log that are not JSON.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const logger = { debug() {}, info() {}, warn() {}, error() {} };
  const agent = { maxSockets: Number.POSITIVE_INFINITY };
  return new S3({
    // With these four given, the SDK asks neither the machine nor a metadata address who or where it is.
    credentials: { accessKeyId, secretAccessKey },
    region,
    logger,
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    ...(endpoint && { endpoint, forcePathStyle: true }),
    // Not every compatible store takes the SDK's newer checksums. All take Content-MD5.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5 * SECOND_MS,
      requestTimeout: MINUTE_MS,
      throwOnRequestTimeout: true,
      // A download goes at its reader's pace, and holds its socket meanwhile.
      socketTimeout: 5 * MINUTE_MS,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });
}

/** It has no name, so nothing is left of it however the process ends. */
async function openScratchFile(folder: string): Promise<FileHandle> {
  await mkdir(folder, PRIVATE_FOLDER);
  const path = join(folder, randomUUID());
  const handle = await open(path, 'wx+', 0o600);
  await rm(path, { force: true });
  return handle;
}

/** The handle's own stream would close it, and it may have to be read again. */
async function* chunksOf(handle: FileHandle, length: number): AsyncIterable<Buffer> {
  for (let position = 0; position < length; position += CHUNK_BYTES) {
    const { buffer, bytesRead } = await handle.read({ buffer: Buffer.allocUnsafe(CHUNK_BYTES), position });
    yield buffer.subarray(0, bytesRead);
  }
}

/** Keeps each file at `files/KEY` in a bucket. It is sent to `incoming/` and then copied, within the store. */
export function s3Storage(settings: S3Settings, dataDir: string): Storage {
  const s3 = connect(settings);
  const Bucket = settings.bucket;

  function fail(cause: unknown): never {
    throw new StorageUnavailableError(`Could not use the bucket “${Bucket}”: ${messageOf(cause)}.`, {
      cause,
    });
  }

  async function removeObject(Key: string): Promise<void> {
    await s3.deleteObject({ Bucket, Key }, briefly()).catch(fail);
  }

  async function* objectsUnder(Prefix: string): AsyncIterable<_Object> {
    try {
      for await (const page of paginateListObjectsV2({ client: s3 }, { Bucket, Prefix })) {
        yield* page.Contents ?? [];
      }
    } catch (error) {
      fail(error);
    }
  }

  /** S3 wants the length first, so the bytes wait on disk and not in memory. */
  async function upload(Key: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
    const scratch = await openScratchFile(join(dataDir, 'incoming'));
    try {
      const md5 = createHash('md5');
      for await (const chunk of bytes) {
        md5.update(chunk);
        await scratch.appendFile(chunk);
      }
      const facts = { ContentLength: (await scratch.stat()).size, ContentMD5: md5.digest('base64') };
      async function send([delayMs, ...later]: number[]): Promise<void> {
        const Body = Readable.from(chunksOf(scratch, facts.ContentLength), { objectMode: false });
        try {
          await s3.putObject({ Bucket, Key, Body, ...facts }).finally(() => Body.destroy());
        } catch (error) {
          if (delayMs === undefined) fail(error);
          await pause(delayMs);
          await send(later);
        }
      }
      await send(UPLOAD_RETRY_DELAYS_MS);
    } finally {
      await scratch.close();
    }
  }

  return {
    async stage(key, bytes) {
      const staged = INCOMING + randomUUID();
      await upload(staged, bytes);
      let removal: Promise<void> | undefined;
      function discard(): Promise<void> {
        // What cannot be deleted now is left to the sweep, so that a kept upload is never reported as failed.
        removal ??= removeObject(staged).catch(() => {});
        return removal;
      }
      return {
        discard,
        async publish() {
          const copy = { Bucket, Key: FILES + key, CopySource: `${Bucket}/${staged}` };
          await s3.copyObject(copy, briefly()).catch(fail);
          void discard();
        },
      };
    },

    async *read(key) {
      try {
        yield* (await s3.getObject({ Bucket, Key: FILES + key })).Body as AsyncIterable<Buffer>;
      } catch (error) {
        if (error instanceof NoSuchKey) throw new MissingFileError(key);
        fail(error);
      }
    },

    async *list() {
      for await (const { Key = '', Size = 0 } of objectsUnder(FILES)) {
        if (!Key.endsWith('/')) yield { key: Key.slice(FILES.length), sizeBytes: Size };
      }
    },

    remove: (key) => removeObject(FILES + key),

    async sweep() {
      for await (const { Key = '', LastModified } of objectsUnder(INCOMING)) {
        if (Date.now() - Number(LastModified) > ABANDONED_AFTER_MS) await removeObject(Key);
      }
    },
  };
}
