import sharp from 'sharp';

/** The mean difference of two pictures, from 0 to 255, as their pixels are stored. */
export async function difference(one: Buffer, other: Buffer): Promise<number> {
  const small = (image: Buffer) => sharp(image).resize(24, 24, { fit: 'fill' }).greyscale().raw().toBuffer();
  const [first, second] = [await small(one), await small(other)];
  return first.reduce((total, value, at) => total + Math.abs(value - (second[at] ?? 0)), 0) / first.length;
}
