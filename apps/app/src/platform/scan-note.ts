import { getPendingResultAsync } from 'expo-image-picker';
import { deviceStorage } from './device-storage';
import { localFile } from './local-file';
import type { LocalFile } from './local-file.types';

/** A note of the scan under way, which outlives the app if the system ends it behind the camera. */
export const scanNote = {
  get: (): string | null => deviceStorage.get('scan'),
  set: (note: string | null): void => deviceStorage.set('scan', note),
};

/** The photo that Android's camera took while the app was not running. */
export async function pendingPhoto(): Promise<LocalFile | null> {
  const result = await getPendingResultAsync();
  const photo = result && 'assets' in result ? result.assets?.[0] : undefined;
  return photo ? localFile(photo.uri, 'Photo') : null;
}
