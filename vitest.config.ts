import { defineConfig } from 'vitest/config';

/** Each test has its own portal, so files can share a process and load the server's modules once. */
const shared = { isolate: false, restoreMocks: true, unstubEnvs: true };

const server = {
  ...shared,
  include: ['apps/server/src/**/*.test.ts', 'bench/**/*.test.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      { test: { ...shared, name: 'domain', include: ['packages/*/src/**/*.test.ts'] } },
      {
        test: {
          ...server,
          name: 'sqlite',
          exclude: ['**/*.postgres.test.ts'],
        },
      },
      {
        test: {
          ...server,
          name: 'postgres',
          exclude: ['**/*.sqlite.test.ts'],
          globalSetup: 'apps/server/src/testing/postgres-cluster.ts',
          setupFiles: 'apps/server/src/testing/skip-without-postgres.ts',
        },
      },
    ],
  },
});
