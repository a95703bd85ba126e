import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../../../..');
const FILES = ['apps/server/src', 'apps/app/src', 'e2e', 'faults'].flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(ROOT, folder, file)),
);

function testsNamed(name) {
  const ending = new RegExp(`/${name}(\\.sqlite|\\.postgres)?\\.(test|spec)\\.tsx?$`);
  return FILES.filter((file) => ending.test(file.replaceAll('\\', '/'))).map((file) =>
    readFileSync(file, 'utf8'),
  );
}

test.each(['security.md', 'asvs.md'])('every test that %s cites exists', (page) => {
  const cited = [...readFileSync(join(ROOT, 'docs', page), 'utf8').matchAll(/`([\w/-]+)` “([^”]+)”/g)];
  expect(cited.length).toBeGreaterThan(20);
  const missing = cited.filter(
    ([, name, words]) => !testsNamed(name).some((source) => source.includes(words)),
  );
  expect(missing.map(([citation]) => citation)).toEqual([]);
});
