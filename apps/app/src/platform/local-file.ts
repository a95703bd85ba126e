import { File } from 'expo-file-system';
import type { LocalFile } from './local-file.types';

/** Pickers may leave out a file's size, so it is measured. */
export function localFile(uri: string, name: string): LocalFile {
  const copy = new File(uri);
  return {
    name,
    sizeBytes: copy.size,
    read: () => copy.bytes(),
    discard(): void {
      if (copy.exists) copy.delete();
    },
  };
}
