import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { S3 } from '@aws-sdk/client-s3';
import { onTestFailed, onTestFinished, vi } from 'vitest';
import type { Env } from '../apps/server/src/core/settings';
import { freePort } from '../apps/server/src/testing/free-port';
import { temporaryFolder } from '../apps/server/src/testing/vitest';

/** SeaweedFS's one program, if it is on the PATH. */
export const WEED = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'weed'))
  .find((path) => existsSync(path));

const BUCKET = 'portal-files';

/** A real S3 server on loopback with one empty bucket, until the test ends. */
export async function startS3(): Promise<{ env: Env; keys(): Promise<string[]> }> {
  const folder = await temporaryFolder();
  const credentials = { accessKeyId: 'portal', secretAccessKey: randomBytes(16).toString('hex') };
  const pair = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [{ name: 'portal', credentials: [pair], actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const names = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = Object.fromEntries(await Promise.all(names.map(async (name) => [name, await freePort()])));
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn(WEED as string, ['-logtostderr', 'server', ...args], {
    cwd: folder,
    env: {},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const log = text(weed.stderr);
  onTestFailed(async () => void process.stderr.write(`SeaweedFS’s log ends:\n${(await log).slice(-8000)}`));
  const ended = once(weed, 'close');
  onTestFinished(async () => {
    weed.kill('SIGKILL');
    await ended;
  });

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const s3 = new S3({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  const patiently = { timeout: 90_000, interval: 250 };
  await vi.waitFor(() => s3.createBucket({ Bucket: BUCKET }), patiently);
  // It answers before its volume server has joined.
  await vi.waitFor(() => s3.putObject({ Bucket: BUCKET, Key: 'ready', Body: 'ready' }), patiently);
  await s3.deleteObject({ Bucket: BUCKET, Key: 'ready' });

  return {
    env: {
      PORTAL_S3_ENDPOINT: endpoint,
      PORTAL_S3_BUCKET: BUCKET,
      PORTAL_S3_ACCESS_KEY_ID: credentials.accessKeyId,
      PORTAL_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    keys: async () =>
      ((await s3.listObjectsV2({ Bucket: BUCKET })).Contents ?? []).map(({ Key = '' }) => Key),
  };
}
