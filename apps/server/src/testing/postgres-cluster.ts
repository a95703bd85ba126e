import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres-server';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set only in the postgres project, and only when PostgreSQL is installed. */
    postgresUrl?: string;
  }
}

/** Starts the tests' cluster, and returns what removes it. */
export default async function startCluster(project: TestProject): Promise<(() => void) | undefined> {
  const cluster = await startPostgres('-c fsync=off -c full_page_writes=off -c max_connections=300');
  if (cluster) project.provide('postgresUrl', cluster.url);
  return cluster?.remove;
}
