import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, type Picture, type PictureType, shrunk } from './picture.types';
import { writeScratchFile } from './scratch';

/** Draws a picture afresh: upright, within the size limit, and without its tags. Throws if it is damaged. */
export async function redrawPicture(
  bytes: Uint8Array,
  from: PictureType,
  mime: Picture['mime'],
  leastPx: number,
): Promise<Picture> {
  const source = writeScratchFile(from.replace('/', '.'), bytes);
  const context = ImageManipulator.manipulate(source.uri);
  // A decoded photo holds up to hundreds of megabytes that the garbage collector cannot see.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(shrunk(upright, leastPx)).renderAsync();
    held.push(small);
    const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await small.saveAsync({ format, compress: JPEG_QUALITY });
    const saved = new File(uri);
    return { mime, width, height, bytes: await saved.bytes().finally(() => saved.delete()) };
  } finally {
    for (const native of held) native.release();
    source.parentDirectory.delete();
  }
}
