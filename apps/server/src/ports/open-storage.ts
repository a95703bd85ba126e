import type { Settings } from '../core/settings';
import { diskStorage } from './disk-storage';
import type { Storage } from './storage';

/** The store that the settings name. It needs no database. */
export async function openStorage({ dataDir, databaseUrl, s3 }: Settings): Promise<Storage> {
  if (s3) return (await import('./s3-storage')).s3Storage(s3, dataDir);
  return diskStorage(dataDir, { isShared: databaseUrl !== null });
}
