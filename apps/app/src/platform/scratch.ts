import { Directory, File, Paths } from 'expo-file-system';
import { randomSecret } from './random';

export const SCRATCH_FOLDER = 'Scratch';

/** A plain copy for a native module that takes only files. Delete its `parentDirectory` after use. */
export function writeScratchFile(name: string, bytes: Uint8Array): File {
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER, randomSecret());
  folder.create({ intermediates: true });
  // expo-file-system leaves these as they are, and then cannot read its own address on Android.
  const file = new File(Paths.join(folder, name).replace(/[[\]|^]/g, encodeURIComponent));
  file.write(bytes);
  return file;
}
