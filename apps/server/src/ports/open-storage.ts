import type { Settings } from '../core/settings';
import { diskStorage } from './disk-storage';
import type { Storage } from './storage';

/** The store that the settings name. It needs no database. */
export async function openStorage({ dataDir, databaseUrl }: Settings): Promise<Storage> {
  return diskStorage(dataDir, { isShared: databaseUrl !== null });
}
