import { defineConfig } from 'vitest/config';

const server = {
  include: ['apps/server/src/**/*.test.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/*/src/**/*.test.ts'] } },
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
