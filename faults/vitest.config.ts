import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    name: 'faults',
    include: ['faults/*.test.ts'],
    globalSetup: 'apps/server/src/testing/postgres-cluster.ts',
    setupFiles: 'apps/server/src/testing/skip-without-postgres.ts',
    // Each file runs several processes, and its figures should not be another's noise.
    fileParallelism: false,
    testTimeout: 10 * 60_000,
    hookTimeout: 60_000,
  },
});
