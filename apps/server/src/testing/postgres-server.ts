import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

const DEBIAN_ROOT = '/usr/lib/postgresql';

function findBinaries(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).reverse() : [];
  const onPath = process.env.PATH?.split(delimiter) ?? [];
  return [...onPath, ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin'))].find((folder) =>
    ['initdb', 'pg_ctl', 'postgres'].every((name) => existsSync(join(folder, name))),
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts a throwaway cluster on loopback, with these options of `postgres`. Undefined if it is not installed. */
export async function startPostgres(options = ''): Promise<{ url: string; remove(): void } | undefined> {
  const binaries = findBinaries();
  if (!binaries) return undefined;

  const folder = mkdtempSync(join(tmpdir(), 'portal-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(binaries, program), ['-D', 'cluster', ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  run(
    'initdb',
    '--username=portal',
    '--pwfile=password',
    '--auth=password',
    '-E',
    'UTF8',
    '--locale=C',
    '-N',
  );
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k '' ${options}`;
  run('pg_ctl', '--wait', '--log=log', '-o', settings, 'start');

  return {
    url: `postgres://portal:${password}@127.0.0.1:${port}`,
    remove() {
      run('pg_ctl', '--mode=immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
