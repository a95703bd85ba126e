import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { announce, ROOT, step, tool } from './programs.mjs';
import { fingerprint, whenStale } from './stamps.mjs';

const INPUTS = ['apps/app', 'packages', 'package-lock.json', 'scripts/lib/build-web.mjs'];
const COMPRESSIBLE = /\.(html|m?js|css|json|svg|ttf|otf|ico|wasm|webmanifest)$/;

/** @param {string} file */
async function compressBeside(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/**
 * Lists every file of the build for the browser to keep, so that the app opens with no connection.
 * A new release takes over once the old one's tabs have closed, so a running app never loses its files.
 * @param {string} folder
 */
async function addServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // In place of the default, which would leave out the fonts for being under a node_modules path.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|demo)\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/**
 * @param {string} title
 * @param {string} app The folder of an Expo app.
 * @param {string} output A folder inside it, since Expo writes nowhere else.
 */
export function exportForWeb(title, app, output) {
  return step(title, [...tool('expo'), 'export', '-p', 'web', '--output-dir', output], {
    cwd: app,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
}

/** @param {string} folder */
export async function compressAll(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => compressBeside(join(folder, file))));
}

async function bundle() {
  const app = join(ROOT, 'apps/app');
  // The old build keeps serving until the new one is whole.
  const draft = join(app, 'dist', `web-${process.pid}`);
  await exportForWeb('Building the web app', app, draft);
  await addServiceWorker(draft);

  announce('Compressing the web app…');
  await compressAll(draft);

  await mkdir(join(ROOT, 'dist'), { recursive: true });
  await rm(join(ROOT, 'dist/web'), { recursive: true, force: true });
  await rename(draft, join(ROOT, 'dist/web'));
}

export async function buildWeb() {
  await whenStale('dist/.web-inputs', fingerprint(INPUTS), bundle, 'dist/web/index.html');
}
