import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce, ROOT } from './programs.mjs';
import { fingerprint, whenStale } from './stamps.mjs';

const SERVER_FILE = 'dist/portal.js';
export const SERVER_PATH = join(ROOT, SERVER_FILE);

const INPUTS = [
  'apps/server',
  'packages',
  'package.json',
  'package-lock.json',
  'scripts/lib/build-server.mjs',
];

/** Every start needs these, and Node is slow to load their hundreds of small modules. */
const BUNDLED = ['jose', 'kysely', 'zod'];

async function bundle() {
  announce('Building the server…');
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const result = await build({
    absWorkingDir: ROOT,
    entryPoints: {
      portal: 'apps/server/src/cli/main.ts',
      'pdf-worker': 'apps/server/src/features/documents/pdf-worker.js',
      'sheet-worker': 'apps/server/src/features/import/sheet/sheet-worker.js',
      'seal-worker': 'apps/server/src/features/letters/sealing/seal-worker.js',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
    // In a single file, the libraries of lazily imported modules would all load at start.
    splitting: true,
    chunkNames: 'portal-[hash]',
    write: false,
  }).catch((error) => {
    if (!error.errors?.length) throw error;
    announce('Building the server failed. The cause is above.');
    process.exit(1);
  });

  // Each file appears whole, the entry last, and old chunks stay for a server that is still running.
  mkdirSync(join(ROOT, 'dist'), { recursive: true });
  const files = result.outputFiles.sort(
    (one, other) => +(one.path === SERVER_PATH) - +(other.path === SERVER_PATH),
  );
  for (const { path, contents } of files) {
    writeFileSync(`${path}.${process.pid}`, contents, { mode: path === SERVER_PATH ? 0o755 : 0o644 });
    renameSync(`${path}.${process.pid}`, path);
  }
}

export async function buildServer() {
  await whenStale('dist/.server-inputs', fingerprint(INPUTS), bundle, SERVER_FILE);
}
