import { JPEG_QUALITY, type Picture, type PictureType, shrunk } from './picture.types';

async function decode(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    if (blob.type !== 'image/heic') throw error;
    // Only Safari reads HEIC by itself.
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob, type: 'bitmap' });
  }
}

/** Draws a picture afresh: upright, within the size limit, and without its tags. Throws if it is damaged. */
export async function redrawPicture(
  bytes: Uint8Array,
  from: PictureType,
  mime: Picture['mime'],
  leastPx: number,
): Promise<Picture> {
  const upright = await decode(new Blob([bytes as BlobPart], { type: from }));
  const { width, height } = shrunk(upright, leastPx);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  if (mime === 'image/jpeg') {
    // JPEG has no transparency, and would turn it black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  }
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const blob = await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
  return { mime, width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}
