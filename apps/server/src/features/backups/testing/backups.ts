import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { runPortal } from '../../../cli/program';
import { type Dependencies, openDependencies } from '../../../core/dependencies';
import { type Env, readSettings } from '../../../core/settings';
import { engineOf } from '../../../core/store';
import { withSnapshot } from '../../../db/snapshot';
import { DEFAULT_NOW, samplePdf, type TestPortalOptions } from '../../../testing';
import { testClock } from '../../../testing/clock';
import { openPortal, temporaryFolder } from '../../../testing/vitest';

/** A data folder with no server on it, which need not exist yet. */
export async function place(env: Env = {}, now = DEFAULT_NOW) {
  const folder = await temporaryFolder();
  const dataDir = join(folder, 'data');
  const clock = testClock(now);
  return {
    folder,
    dataDir,
    clock,
    async run(args: string[], extraEnv: Env = {}, data = dataDir) {
      const written = { stdout: '', stderr: '' };
      const stdout = { write: (text: string) => (written.stdout += text) };
      const stderr = { write: (text: string) => (written.stderr += text) };
      const context = { clock, env: { ...env, ...extraEnv }, stdout, stderr };
      return { exitCode: await runPortal([...args, '--data', data], context), ...written };
    },
    async open() {
      const settings = readSettings({ data: dataDir, port: 0 }, env);
      const deps = await openDependencies(settings, { kind: 'existing', clock, stderr: process.stderr });
      onTestFinished(() => deps.db.destroy());
      return deps;
    },
  };
}

/** A running portal with a client, a deadline and a document, and somewhere to put its backup. */
export async function practice(options?: TestPortalOptions) {
  const portal = await openPortal(options);
  const client = await portal.addClient({ name: 'Zoë “Z” O’Neill 王' });
  const entity = await portal.addEntity({ clientIds: [client.id], utr: '1097172564' });
  const obligation = await portal.addObligation({ entityId: entity.id });
  const bytes = samplePdf('A private receipt');
  const document = await portal.addDocument({ entityId: entity.id, obligationId: obligation.id, bytes });
  await portal.catchUp();
  const folder = await temporaryFolder();
  const keyFile = portal.deps.settings.keyFile;
  const pathOf = ({ storageKey }: { storageKey: string }) => join(portal.dataDir, 'files', storageKey);
  return {
    portal,
    client,
    entity,
    document,
    bytes,
    folder,
    file: join(folder, 'one.backup'),
    keyFile,
    pathOf,
  };
}

/** What a backup or a restore itself changes. */
const BOOKKEEPING = ['auditLog', 'installation', 'dataKeys', 'backupRuns', 'fileHolds', 'sharedState'];

export function recordsOf({ db, settings }: Dependencies): Promise<Record<string, string[]>> {
  return withSnapshot(db, engineOf(settings), async (snapshot) => {
    const records: Record<string, string[]> = {};
    for (const table of await snapshot.tableNames()) {
      if (BOOKKEEPING.includes(table)) continue;
      const rows = await snapshot.db
        .selectFrom(table as 'users')
        .selectAll()
        .execute();
      records[table] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return records;
  });
}

/** Every name under a folder, with a hash for each file. */
export function contentsOf(folder: string): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .map((entry) => {
      const path = join(entry.parentPath, entry.name);
      return entry.isFile()
        ? `${path} ${createHash('sha256').update(readFileSync(path)).digest('hex')}`
        : path;
    })
    .sort();
}
