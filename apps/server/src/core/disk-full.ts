/** As the system, SQLite and PostgreSQL each say it. SHMSIZE is SQLite failing to grow its log's index. */
const CODES: readonly unknown[] = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'];

export function isDiskFull(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CODES.includes(error.code);
}

/** For a `catch` on a write that a read need not wait for. */
export function unlessDiskFull(error: unknown): void {
  if (!isDiskFull(error)) throw error;
}
