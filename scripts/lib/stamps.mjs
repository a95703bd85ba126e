import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './programs.mjs';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|expo-env\.d\.ts)$|\.test\.tsx?$/;

/**
 * @param {string} path From the root.
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * A hash of the names and contents of the source under some paths.
 * @param {string[]} paths From the root.
 */
export function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(sourceFiles))
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/**
 * Does some work unless a stamp file shows that it was finished for the same inputs.
 * @param {string} stampFile From the root.
 * @param {string} inputs
 * @param {() => Promise<void>} work
 * @param {string} [output] A file that the work makes, from the root.
 */
export async function whenStale(stampFile, inputs, work, output = stampFile) {
  const path = join(ROOT, stampFile);
  if (existsSync(join(ROOT, output)) && existsSync(path) && readFileSync(path, 'utf8') === inputs) return;
  await work();
  writeFileSync(path, inputs);
}
