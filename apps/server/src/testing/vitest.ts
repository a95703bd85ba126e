import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import type { Env } from '../core/settings';
import { ADMIN_EMAIL, type ApiClient, startTestPortal, type TestPortal, type TestPortalOptions } from '.';

async function runOnCluster(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty database of this test's own, on the engine under test. */
export async function databaseEnv(): Promise<Env> {
  const clusterUrl = inject('postgresUrl');
  if (!clusterUrl) return {};
  const name = `test_${randomBytes(8).toString('hex')}`;
  await runOnCluster(clusterUrl, `create database ${name}`);
  onTestFinished(() => runOnCluster(clusterUrl, `drop database ${name} with (force)`));
  return { DATABASE_URL: `${clusterUrl}/${name}` };
}

export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'portal-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A test portal on the engine under test, which closes when the test ends. */
export async function openPortal(
  options: TestPortalOptions = {},
): Promise<TestPortal & { admin: ApiClient }> {
  const portal = await startTestPortal({ ...options, env: { ...(await databaseEnv()), ...options.env } });
  onTestFinished(portal.close);
  return Object.assign(portal, { admin: portal.as(ADMIN_EMAIL) });
}
