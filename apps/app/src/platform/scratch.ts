import { Directory, File, Paths } from 'expo-file-system';
import { randomSecret } from './random';

export const SCRATCH_FOLDER = 'Scratch';

/** A plain copy for a native module that takes only files. Delete its `parentDirectory` after use. */
export function writeScratchFile(name: string, bytes: Uint8Array): File {
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER, randomSecret());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.write(bytes);
  return file;
}
